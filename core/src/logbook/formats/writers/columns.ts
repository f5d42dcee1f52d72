import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import type { CsvValue } from '@chockmark/core/csv/writeCsv';
import { groupItems } from '@chockmark/core/groupItems';
import type { ExtraField, Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { EXTRA_COLUMN_PREFIX } from '@chockmark/core/logbook/formats/logColumns';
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

/** Returns one column for each extra field that occurs in `flights`. */
export function createExtraColumns(
  flights: readonly Flight[],
  getColumnName = (fieldName: string): string => EXTRA_COLUMN_PREFIX + fieldName,
): Columns {
  const fieldNames = new Set(flights.flatMap(({ extraFields }) => extraFields.map(({ name }) => name)));
  // Grouping once per flight keeps a row linear in its number of cells.
  let groupedFlight: Flight | undefined;
  let fieldsByColumn = new Map<string, ExtraField[]>();
  const columns: Columns = {};
  for (const columnName of Array.from(fieldNames, (name) => getColumnName(name))) {
    columns[columnName] = (flight) => {
      if (flight !== groupedFlight)
        fieldsByColumn = groupItems(flight.extraFields, ({ name }) => getColumnName(name));
      groupedFlight = flight;
      return (
        fieldsByColumn
          .get(columnName)
          ?.map(({ value }) => value)
          .join('\n') ?? null
      );
    };
  }
  return columns;
}

/** The date that belongs beside bare UTC clock times. An imported flight's own date may be the local one. */
export function getUtcDate(flight: Flight): string {
  return getStartTime(flight)?.slice(0, 10) ?? flight.date;
}

export function formatOptionalDuration(minutes: number | null, format: DurationFormat): string {
  return minutes === null ? '' : formatDuration(minutes, format);
}

export function formatOptionalClockTime(instant: string | null): string {
  return instant === null ? '' : formatClockTime(instant);
}

export function getDepartureText(flight: Flight): string {
  return flight.depIdent === null ? (flight.depName ?? '') : formatIdent(flight.depIdent);
}

export function getArrivalText(flight: Flight): string {
  return flight.arrIdent === null ? (flight.arrName ?? '') : formatIdent(flight.arrIdent);
}

/** Lists every airfield. ZZZZ, the flight plan code for an unnamed airfield, keeps the positions unambiguous. */
export function formatRoute(flight: Flight): string {
  const airfields = [getDepartureText(flight), ...flight.viaIdents.map(formatIdent), getArrivalText(flight)];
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
