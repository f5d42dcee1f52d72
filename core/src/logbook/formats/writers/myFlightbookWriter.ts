import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { getFunctionMinutes, getPilotLandingCount } from '@chockmark/core/logbook/logbookDetailsValues';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';

import {
  type Columns,
  formatDecimalHours,
  formatRoute,
  getArrivalText,
  getDepartureText,
  getFaaDayFullStopCount,
} from './columns';

function formatTimestamp(instant: string | null): string {
  return instant === null ? '' : `${getDateAt(instant)} ${formatClockTime(instant)}:00Z`;
}

// Two columns are omitted on purpose. MyFlightbook's importer reads `IFR` as time in cloud,
// and `Flight ID` as a request to overwrite an existing flight.
export const MYFLIGHTBOOK_COLUMNS: Columns = {
  Date: (flight) => flight.date,
  'Tail Number': (flight) => flight.tailNumber,
  Model: (flight) => flight.aircraftType,
  'Total Flight Time': (flight) => formatDecimalHours(getBlockMinutes(flight)),
  Landings: getPilotLandingCount,
  'FS Day Landings': getFaaDayFullStopCount,
  'FS Night Landings': (_, night) => night.faaFullStopCount,
  'Takeoffs - Night': (_, night) => night.faaTakeOffCount,
  'Go-arounds': (flight) => flight.goAroundCount,
  Night: (_, night) => formatDecimalHours(night.minutes),
  'Dual Received': (flight) => formatDecimalHours(getFunctionMinutes(flight, 'dual')),
  CFI: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'instructor')),
  SIC: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'co-pilot')),
  PIC: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'pic')),
  From: getDepartureText,
  To: getArrivalText,
  Route: formatRoute,
  Comments: (flight) => flight.remarks,
  'Block Out Time': (flight) => formatTimestamp(flight.blockOff),
  'Flight Start': (flight) => formatTimestamp(flight.takeOff),
  'Flight End': (flight) => formatTimestamp(flight.landing),
  'Block In Time': (flight) => formatTimestamp(flight.blockOn),
  'Flying Time': (flight) => formatDecimalHours(getFlightMinutes(flight)),
  'Hobbs Start': ({ details }) => details.hobbsStart,
  'Hobbs End': ({ details }) => details.hobbsEnd,
  'Tach Start': ({ details }) => details.tachStart,
  'Tach End': ({ details }) => details.tachEnd,
  'Name of PIC': ({ details }) => details.picName,
  'Category/Class': ({ aircraftClass }) =>
    aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].faaClass.abbreviation,
  Tailwheel: (flight) => (flight.tailwheel ? 'Yes' : null),
  Turbine: ({ aircraftClass }) =>
    aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].engineKind === 'turbine' ? 'Turbine' : null,
};
