import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import type { CsvValue } from '@chockmark/core/csv/writeCsv';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, isSimulatorSession } from '@chockmark/core/logbook/flightTimes';
import {
  getFunctionMinutes,
  getPilotLandingCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';

import {
  type Columns,
  createRows,
  type FileLayout,
  createExtraColumns,
  formatOptionalDuration,
  getUtcDate,
  formatDistanceNm,
  formatOptionalClockTime,
  formatRoute,
  getArrivalText,
  getDepartureText,
  getFaaDayFullStopCount,
} from './columns';

const MARKER_ROW = [
  'ForeFlight Logbook Import',
  'This row is required for importing into ForeFlight. Do not delete or modify.',
];

const ENGINE_TYPES = { piston: 'Piston', turbine: 'Turboprop' };

/** Extra fields that return to their own column. The others become user-defined text columns. */
const NATIVE_COLUMN_PATTERN =
  /^(?:\[\w+\].*|InstructorComments|O(?:n|ff)Duty|Holds|Examiner|GroundTraining(?:Given)?|.* \(FAA\))$/;

function formatDecimalHours(minutes: number | null): string {
  return formatOptionalDuration(minutes, 'decimal');
}

function formatPerson(name: string, role: string): string {
  return name && `${name.replace(/;/g, ',')};${role};;`;
}

const AIRCRAFT_COLUMNS: Columns = {
  AircraftID: (flight) => flight.tailNumber,
  TypeCode: (flight) => flight.aircraftType,
  Year: () => null,
  Make: () => null,
  Model: (flight) => flight.aircraftType,
  GearType: (flight) => (flight.tailwheel ? 'fixed_tailwheel' : null),
  EngineType: ({ aircraftClass }) =>
    aircraftClass && ENGINE_TYPES[AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].engineKind],
  'equipType (FAA)': (flight) => (isSimulatorSession(flight) ? null : 'aircraft'),
  'aircraftClass (FAA)': ({ aircraftClass }) =>
    aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].faaClass.foreFlightCode,
};

/** The counts use ForeFlight's older set of names, which its exports contain and other logbooks read too. */
const FLIGHT_COLUMNS: Columns = {
  Date: getUtcDate,
  AircraftID: (flight) => flight.tailNumber,
  From: getDepartureText,
  To: getArrivalText,
  Route: (flight) => (flight.viaIdents.length > 0 ? formatRoute(flight) : null),
  TimeOut: (flight) => formatOptionalClockTime(flight.blockOff),
  TimeOff: (flight) => formatOptionalClockTime(flight.takeOff),
  TimeOn: (flight) => formatOptionalClockTime(flight.landing),
  TimeIn: (flight) => formatOptionalClockTime(flight.blockOn),
  TotalTime: (flight) => formatDecimalHours(getBlockMinutes(flight)),
  PIC: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'pic')),
  SIC: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'co-pilot')),
  Night: (_, night) => formatDecimalHours(night.minutes),
  IFR: ({ details }) => formatDecimalHours(details.ifrMinutes),
  Solo: ({ details }) => formatDecimalHours(details.soloMinutes),
  CrossCountry: ({ details }) => formatDecimalHours(details.crossCountryMinutes),
  PICUS: ({ details }) => formatDecimalHours(details.picusMinutes),
  MultiPilot: ({ details }) => formatDecimalHours(details.multiPilotMinutes),
  ActualInstrument: ({ details }) => formatDecimalHours(details.actualInstrumentMinutes),
  SimulatedInstrument: ({ details }) => formatDecimalHours(details.simulatedInstrumentMinutes),
  SimulatedFlight: ({ details }) => formatDecimalHours(details.simulatorMinutes),
  Approach1: ({ details }) => (details.approachCount ? `${details.approachCount};;;;` : null),
  Distance: formatDistanceNm,
  HobbsStart: ({ details }) => details.hobbsStart,
  HobbsEnd: ({ details }) => details.hobbsEnd,
  TachStart: ({ details }) => details.tachStart,
  TachEnd: ({ details }) => details.tachEnd,
  DualGiven: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'instructor')),
  DualReceived: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'dual')),
  Person1: ({ details }) => formatPerson(details.picName, 'PIC'),
  Person2: ({ details }) => formatPerson(details.otherPersonName, ''),
  // Readers remove one pair of enclosing quotation marks, which ForeFlight's export adds.
  PilotComments: ({ remarks }) =>
    remarks.startsWith('"') && remarks.endsWith('"') ? `"${remarks}"` : remarks,
  DayTakeoffs: (flight, night) => getPilotTakeOffCount(flight) - (night.faaTakeOffCount ?? 0),
  DayLandingsFullStop: getFaaDayFullStopCount,
  NightTakeoffs: (_, night) => night.faaTakeOffCount,
  NightLandingsFullStop: (_, night) => night.faaFullStopCount,
  AllLandings: getPilotLandingCount,
};

/** ForeFlight has no column for airborne time. This custom field carries one that the clock times do not give. */
const MANUAL_FLIGHT_TIME_COLUMN: Columns = {
  '[Hours]Airborne Time': (flight) => formatDecimalHours(flight.manualFlightMinutes),
};

export function createForeFlightLayout(flights: readonly Flight[]): FileLayout {
  const lastFlightsByTailNumber = new Map(flights.map((flight) => [flight.tailNumber, flight]));
  lastFlightsByTailNumber.delete('');
  const hasManualFlightTime = flights.some((flight) => flight.manualFlightMinutes !== null);
  const columns = {
    ...FLIGHT_COLUMNS,
    ...(hasManualFlightTime && MANUAL_FLIGHT_TIME_COLUMN),
    ...createExtraColumns(flights, (name) => (NATIVE_COLUMN_PATTERN.test(name) ? name : `[Text]${name}`)),
  };
  const padRow = (row: CsvValue[]): CsvValue[] => Object.keys(columns).map((_, index) => row[index] ?? null);
  const preambleRows = [
    MARKER_ROW,
    [],
    ['Aircraft Table'],
    Object.keys(AIRCRAFT_COLUMNS),
    ...createRows(AIRCRAFT_COLUMNS, [...lastFlightsByTailNumber.values()]),
    [],
    ['Flights Table'],
  ].map(padRow);
  // The file starts with the marker text itself, as ForeFlight's own files do.
  return { preambleRows, columns, omitsByteOrderMark: true };
}
