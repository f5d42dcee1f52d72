import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { getFunctionMinutes, getPilotLandingCount } from '@chockmark/core/logbook/logbookDetailsValues';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';

import {
  type Columns,
  createExtraColumns,
  type FileLayout,
  formatOptionalDuration,
  formatRoute,
  getArrivalText,
  getDepartureText,
  getFaaDayFullStopCount,
} from './columns';

function formatTimestamp(instant: string | null): string {
  return instant === null ? '' : `${getDateAt(instant)} ${formatClockTime(instant)}:00Z`;
}

/** MyFlightbook parses numbers in the browser's locale, where `1.50` can be 150. H:MM is the same in all. */
function formatHours(minutes: number | null): string {
  return formatOptionalDuration(minutes, 'hoursMinutes');
}

/** Avoids a decimal separator too: H:MM where that is exact, else an exponent, as in `175263E-2`. */
function formatMeterReading(hours: number | null): string {
  if (hours === null) return '';
  const hundredths = Math.round(hours * 100);
  const minutes = (hundredths * MINUTES_PER_HOUR) / 100;
  return Number.isInteger(minutes) ? formatHours(minutes) : `${hundredths}E-2`;
}

// Two columns are omitted on purpose. MyFlightbook's importer reads `IFR` as time in cloud,
// and `Flight ID` as a request to overwrite an existing flight.
const COLUMNS: Columns = {
  Date: (flight) => flight.date,
  'Tail Number': (flight) => flight.tailNumber,
  Model: (flight) => flight.aircraftType,
  'Total Flight Time': (flight) => formatHours(getBlockMinutes(flight)),
  Landings: getPilotLandingCount,
  'FS Day Landings': getFaaDayFullStopCount,
  'FS Night Landings': (_, night) => night.faaFullStopCount,
  'Takeoffs - Night': (_, night) => night.faaTakeOffCount,
  'Go-arounds': (flight) => flight.goAroundCount,
  Night: (_, night) => formatHours(night.minutes),
  'Dual Received': (flight) => formatHours(getFunctionMinutes(flight, 'dual')),
  CFI: (flight) => formatHours(getFunctionMinutes(flight, 'instructor')),
  SIC: (flight) => formatHours(getFunctionMinutes(flight, 'co-pilot')),
  PIC: (flight) => formatHours(getFunctionMinutes(flight, 'pic')),
  'X-Country': ({ details }) => formatHours(details.crossCountryMinutes),
  IMC: ({ details }) => formatHours(details.actualInstrumentMinutes),
  'Simulated Instrument': ({ details }) => formatHours(details.simulatedInstrumentMinutes),
  'Ground Simulator': ({ details }) => formatHours(details.simulatorMinutes),
  'IFR Time': ({ details }) => formatHours(details.ifrMinutes),
  'Solo Time': ({ details }) => formatHours(details.soloMinutes),
  'Multi-Pilot Time': ({ details }) => formatHours(details.multiPilotMinutes),
  'Supervised PIC Time (PICUS)': ({ details }) => formatHours(details.picusMinutes),
  Approaches: ({ details }) => details.approachCount,
  From: getDepartureText,
  To: getArrivalText,
  Route: formatRoute,
  Comments: (flight) => flight.remarks,
  'Block Out Time': (flight) => formatTimestamp(flight.blockOff),
  'Flight Start': (flight) => formatTimestamp(flight.takeOff),
  'Flight End': (flight) => formatTimestamp(flight.landing),
  'Block In Time': (flight) => formatTimestamp(flight.blockOn),
  'Flying Time': (flight) => formatHours(getFlightMinutes(flight)),
  'Hobbs Start': ({ details }) => formatMeterReading(details.hobbsStart),
  'Hobbs End': ({ details }) => formatMeterReading(details.hobbsEnd),
  'Tachometer Start': ({ details }) => formatMeterReading(details.tachStart),
  'Tachometer End': ({ details }) => formatMeterReading(details.tachEnd),
  'Name of PIC': ({ details }) => details.picName,
  'Passenger Names': ({ details }) => details.otherPersonName,
  'Category/Class': ({ aircraftClass }) =>
    aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].faaClass.abbreviation,
  Tailwheel: (flight) => (flight.tailwheel ? 'Yes' : null),
  Turbine: ({ aircraftClass }) =>
    aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].engineKind === 'turbine' ? 'Turbine' : null,
};

export function createMyFlightbookLayout(flights: readonly Flight[]): FileLayout {
  return { columns: { ...COLUMNS, ...createExtraColumns(flights) } };
}
