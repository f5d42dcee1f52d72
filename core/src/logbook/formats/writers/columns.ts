import type { CsvValue } from '@chockmark/core/csv/writeCsv';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { NightValues } from '@chockmark/core/logbook/logbookDetails';
import { getNightValues, getPilotFullStopCount } from '@chockmark/core/logbook/logbookDetailsValues';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

/** Cell functions by column name, in column order. */
export type Columns = Record<string, (flight: Flight, night: NightValues) => CsvValue>;

export interface FileLayout {
  /** Rows above the header. */
  preambleRows?: CsvValue[][];
  columns: Columns;
  omitsByteOrderMark?: boolean;
}

export function createRows(columns: Columns, flights: readonly Flight[]): CsvValue[][] {
  const cellFunctions = Object.values(columns);
  return flights.map((flight) => {
    const night = getNightValues(flight);
    return cellFunctions.map((getValue) => getValue(flight, night));
  });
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

/**
 * ForeFlight and MyFlightbook derive FAA night recency from their night counts, so their day ends
 * one hour after sunset, not at the end of civil twilight.
 */
export function getFaaDayFullStopCount(flight: Flight, night: NightValues): number {
  return Math.max(0, getPilotFullStopCount(flight) - (night.faaFullStopCount ?? 0));
}
