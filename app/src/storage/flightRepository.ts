import { compactFlight } from '@chockmark/core/logbook/compactFlight';
import { type Flight, flightSchema } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst } from '@chockmark/core/logbook/flightTimes';
import { getEntryTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import { getMonth } from '@chockmark/core/time/calendarDate';

import { FLIGHTS_DOCUMENT_PREFIX } from '../constants/storageKeys';
import type { ReportProgress } from '../utils/progress';
import type { DatabaseReader, DatabaseState, Transaction } from './database';
import type { DocumentDefinition } from './recordCodec';
import { updateRecords } from './records';

/** Identifies a stored flight; `date` selects its month. */
export type FlightReference = Pick<Flight, 'id' | 'date'>;

/** Inclusive bounds as `YYYY-MM-DD`. Null is unbounded. */
export interface DateRange {
  firstDate: string | null;
  lastDate: string | null;
}

export const ALL_DATES: DateRange = { firstDate: null, lastDate: null };

export interface MonthTotals extends Totals {
  /** `YYYY-MM` */
  month: string;
}

/** The flights dated in `month` (`YYYY-MM`), newest first. */
export function getFlightsDocument(month: string): DocumentDefinition<Flight> {
  return {
    name: FLIGHTS_DOCUMENT_PREFIX + month,
    schema: flightSchema,
    compactRecord: compactFlight,
    getTotals: (flights) => sumTotals(flights.map(getEntryTotals)),
  };
}

/** Returns the stored months, newest first. */
export function listMonths(reader: DatabaseReader): string[] {
  return reader
    .listDocumentNames()
    .filter((name) => name.startsWith(FLIGHTS_DOCUMENT_PREFIX))
    .map((name) => name.slice(FLIGHTS_DOCUMENT_PREFIX.length))
    .sort()
    .reverse();
}

/** Returns the totals of each month that has entries, newest first. */
export function getMonthlyTotals(subtotals: DatabaseState['subtotals']): MonthTotals[] {
  return Object.entries(subtotals)
    .filter(([, totals]) => totals.entryCount > 0)
    .map(([name, totals]) => ({ ...totals, month: name.slice(FLIGHTS_DOCUMENT_PREFIX.length) }))
    .sort((first, second) => (first.month < second.month ? 1 : -1));
}

/** Returns the flights whose stored `date` is in `range`, newest first. Reads only the months in `range`. */
export async function readFlights(
  reader: DatabaseReader,
  range = ALL_DATES,
  reportProgress?: ReportProgress,
): Promise<Flight[]> {
  const firstDate = range.firstDate ?? '0000-01-01';
  const lastDate = range.lastDate ?? '9999-12-31';
  const months = listMonths(reader).filter(
    (month) => month >= getMonth(firstDate) && month <= getMonth(lastDate),
  );
  const flightsByMonth: (readonly Flight[])[] = [];
  for (const month of months) {
    flightsByMonth.push(await reader.readRecords(getFlightsDocument(month)));
    await reportProgress?.(flightsByMonth.length / months.length);
  }
  return flightsByMonth.flat().filter(({ date }) => date >= firstDate && date <= lastDate);
}

/** Looks in the month of `reference.date` first, then in the others, because the date may have been edited. */
export async function findFlight(reader: DatabaseReader, reference: FlightReference): Promise<Flight | null> {
  for (const month of new Set([getMonth(reference.date), ...listMonths(reader)])) {
    const flight = (await reader.readRecords(getFlightsDocument(month))).find(
      ({ id }) => id === reference.id,
    );
    if (flight) return flight;
  }
  return null;
}

export interface FlightChanges {
  /** An edited flight is listed here with its stored date, and in `added` with its new one. */
  removed?: readonly FlightReference[];
  /** Each replaces a flight with the same id in its month. */
  added?: readonly Flight[];
}

export async function changeFlights(
  transaction: Transaction,
  { removed = [], added = [] }: FlightChanges,
  reportProgress?: ReportProgress,
): Promise<void> {
  const affected = [...removed, ...added];
  const affectedIds = new Set(affected.map(({ id }) => id));
  const addedByMonth = new Map<string, Flight[]>(affected.map(({ date }) => [getMonth(date), []]));
  for (const flight of added) addedByMonth.get(getMonth(flight.date))?.push(flight);

  let writtenMonthCount = 0;
  for (const [month, addedFlights] of addedByMonth) {
    await updateRecords(transaction, getFlightsDocument(month), (flights) =>
      [...flights.filter(({ id }) => !affectedIds.has(id)), ...addedFlights].sort(compareFlightsNewestFirst),
    );
    await reportProgress?.(++writtenMonthCount / addedByMonth.size);
  }
}
