import { type CsvValue, writeCsv } from '../../../csv/writeCsv';
import { BYTE_ORDER_MARK } from '../../../text/lines';
import type { Flight } from '../../flight';
import { getBlockMinutes } from '../../flightTimes';
import {
  getFunctionMinutes,
  getNightValues,
  getPilotLandingCount,
  getPilotTakeOffCount,
} from '../../logbookDetailsValues';
import { isMultiEngine, isTurbine } from '../aircraftClasses';
import {
  type Columns,
  createTableRows,
  formatDecimalHours,
  formatDistanceNm,
  formatOptionalClockTime,
  formatRoute,
  getArrivalText,
  getDepartureText,
  getFaaDayFullStopCount,
  getFaaNightFullStopCount,
} from './columns';

const MARKER_ROW = [
  'ForeFlight Logbook Import',
  'This row is required for importing into ForeFlight. Do not delete or modify.',
];

const AIRCRAFT_COLUMNS: Columns = {
  AircraftID: (flight) => flight.tailNumber,
  TypeCode: (flight) => flight.aircraftType,
  Year: () => null,
  Make: () => null,
  Model: (flight) => flight.aircraftType,
  GearType: (flight) => (flight.tailwheel ? 'fixed_tailwheel' : null),
  EngineType: ({ aircraftClass }) => aircraftClass && (isTurbine(aircraftClass) ? 'Turboprop' : 'Piston'),
  'equipType (FAA)': () => 'aircraft',
  'aircraftClass (FAA)': ({ aircraftClass }) =>
    aircraftClass && `airplane_${isMultiEngine(aircraftClass) ? 'multi' : 'single'}_engine_land`,
};

/** The counts use ForeFlight's older set of names, which its exports contain and other logbooks read too. */
const FLIGHT_COLUMNS: Columns = {
  Date: (flight) => flight.date,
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
  Night: (flight) => formatDecimalHours(getNightValues(flight).minutes),
  IFR: ({ details }) => formatDecimalHours(details.ifrMinutes),
  Distance: formatDistanceNm,
  HobbsStart: ({ details }) => details.hobbsStart,
  HobbsEnd: ({ details }) => details.hobbsEnd,
  TachStart: ({ details }) => details.tachStart,
  TachEnd: ({ details }) => details.tachEnd,
  DualGiven: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'instructor')),
  DualReceived: (flight) => formatDecimalHours(getFunctionMinutes(flight, 'dual')),
  Person1: ({ details }) => details.picName && `${details.picName.replace(/;/g, ',')};PIC;;`,
  // Readers remove one pair of enclosing quotation marks, which ForeFlight's export adds.
  PilotComments: ({ remarks }) =>
    remarks.startsWith('"') && remarks.endsWith('"') ? `"${remarks}"` : remarks,
  DayTakeoffs: (flight) => getPilotTakeOffCount(flight) - (getNightValues(flight).faaTakeOffCount ?? 0),
  DayLandingsFullStop: getFaaDayFullStopCount,
  NightTakeoffs: (flight) => getNightValues(flight).faaTakeOffCount,
  NightLandingsFullStop: getFaaNightFullStopCount,
  AllLandings: getPilotLandingCount,
};

/** ForeFlight has no column for airborne time. This custom field carries one that the clock times do not give. */
const MANUAL_FLIGHT_TIME_COLUMN: Columns = {
  '[Hours]Airborne Time': (flight) => formatDecimalHours(flight.manualFlightMinutes),
};

export function writeForeFlightCsv(flights: readonly Flight[]): string {
  const lastFlightsByTailNumber = new Map(flights.map((flight) => [flight.tailNumber, flight]));
  lastFlightsByTailNumber.delete('');
  const hasManualFlightTime = flights.some((flight) => flight.manualFlightMinutes !== null);
  const flightColumns = hasManualFlightTime
    ? { ...FLIGHT_COLUMNS, ...MANUAL_FLIGHT_TIME_COLUMN }
    : FLIGHT_COLUMNS;
  const padRow = (row: CsvValue[]): CsvValue[] =>
    Object.keys(flightColumns).map((_, index) => row[index] ?? null);
  const aircraftRows = createTableRows(AIRCRAFT_COLUMNS, [...lastFlightsByTailNumber.values()]);
  const preambleRows = [MARKER_ROW, [], ['Aircraft Table'], ...aircraftRows, [], ['Flights Table']];
  // The file must start with the marker text, as ForeFlight's own files do.
  return writeCsv([...preambleRows.map(padRow), ...createTableRows(flightColumns, flights)]).slice(
    BYTE_ORDER_MARK.length,
  );
}
