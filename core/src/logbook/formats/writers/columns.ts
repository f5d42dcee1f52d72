import type { CsvValue } from '../../../csv/writeCsv';
import { formatClockTime } from '../../../time/clockTime';
import { type DurationFormat, formatDuration } from '../../../time/duration';
import type { Flight } from '../../flight';
import { getNightValues, getPilotFullStopCount } from '../../logbookDetailsValues';

/** Cell functions by column name, in column order. */
export type Columns = Record<string, (flight: Flight) => CsvValue>;

/** Returns the header row and one row per flight. */
export function createTableRows(columns: Columns, flights: readonly Flight[]): CsvValue[][] {
  const cellFunctions = Object.values(columns);
  return [
    Object.keys(columns),
    ...flights.map((flight) => cellFunctions.map((getValue) => getValue(flight))),
  ];
}

export function formatOptionalDuration(minutes: number | null, format: DurationFormat): string {
  return minutes === null ? '' : formatDuration(minutes, format);
}

export function formatDecimalHours(minutes: number | null): string {
  return formatOptionalDuration(minutes, 'decimal');
}

export function formatOptionalClockTime(instant: string | null): string {
  return instant === null ? '' : formatClockTime(instant);
}

export function getDepartureText(flight: Flight): string {
  return flight.depIdent ?? flight.depName ?? '';
}

export function getArrivalText(flight: Flight): string {
  return flight.arrIdent ?? flight.arrName ?? '';
}

/** Lists every airfield. ZZZZ, the flight plan code for an unnamed airfield, keeps the positions unambiguous. */
export function formatRoute(flight: Flight): string {
  const airfields = [getDepartureText(flight), ...flight.viaIdents, getArrivalText(flight)];
  return airfields.some(Boolean) ? airfields.map((text) => text || 'ZZZZ').join(' ') : '';
}

export function formatDistanceNm(flight: Flight): string {
  return flight.distanceNm > 0 ? flight.distanceNm.toFixed(1) : '';
}

// ForeFlight and MyFlightbook derive FAA night recency from their night counts, so these two functions
// put the boundary at one hour after sunset, not at the end of civil twilight.

export function getFaaNightFullStopCount(flight: Flight): number | null {
  return getNightValues(flight).faaFullStopCount;
}

export function getFaaDayFullStopCount(flight: Flight): number {
  return Math.max(0, getPilotFullStopCount(flight) - (getFaaNightFullStopCount(flight) ?? 0));
}
