import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst } from '@chockmark/core/logbook/flightTimes';
import { getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import type { ReportProgress } from '@chockmark/core/progress';
import { addDays, getMonth } from '@chockmark/core/time/calendarDate';

import type { Database, DatabaseReader } from './database';
import {
  type DateRange,
  type FlightReference,
  getFlightsDocument,
  listMonths,
  readFlights,
  selectMonthlyTotals,
} from './flightRepository';

/** Chosen entries, or a range of displayed dates. */
export type FlightSelection = readonly FlightReference[] | DateRange;

/** Returns only the identifying fields, for a route parameter. */
export function getFlightReference({ id, date }: FlightReference): FlightReference {
  return { id, date };
}

export function isInDateRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return date >= (firstDate ?? date) && date <= (lastDate ?? date);
}

/** Returns the range of stored dates that contains every flight displayed within `range`. */
function getStoredDateRange(range: DateRange, timeReference: TimeReference): DateRange {
  if (timeReference === 'utc') return range;
  return {
    firstDate: range.firstDate && addDays(range.firstDate, -1),
    lastDate: range.lastDate && addDays(range.lastDate, 1),
  };
}

/** Returns the flights that still exist, newest first. Other months are read only if a flight has moved. */
export async function readReferencedFlights(
  reader: DatabaseReader,
  references: readonly FlightReference[],
): Promise<Flight[]> {
  const missingIds = new Set(references.map(({ id }) => id));
  const flights: Flight[] = [];
  for (const month of new Set([...references.map(({ date }) => getMonth(date)), ...listMonths(reader)])) {
    if (missingIds.size === 0) break;
    for (const flight of await reader.readRecords(getFlightsDocument(month))) {
      if (missingIds.delete(flight.id)) flights.push(flight);
    }
  }
  return flights.sort(compareFlightsNewestFirst);
}

/** Returns the flights of `selection`, newest first. A range applies to the dates that the log displays. */
export async function readSelectedFlights(
  reader: DatabaseReader,
  selection: FlightSelection,
  timeReference: TimeReference,
  reportProgress?: ReportProgress,
): Promise<Flight[]> {
  if (!('firstDate' in selection)) return readReferencedFlights(reader, selection);
  const flights = await readFlights(reader, getStoredDateRange(selection, timeReference), reportProgress);
  return flights.filter((flight) => isInDateRange(getDisplayedDate(flight, timeReference), selection));
}

/** Returns the totals of the flights displayed in `range`. Only the months at its ends are read. */
export async function readRangeTotals(
  database: Database,
  range: DateRange,
  timeReference: TimeReference,
): Promise<Totals> {
  const dayOffsets = timeReference === 'local' ? [-1, 0, 1] : [0];
  const boundaryMonths = new Set(
    [range.firstDate, range.lastDate].flatMap((date) =>
      date === null ? [] : dayOffsets.map((offset) => getMonth(addDays(date, offset))),
    ),
  );
  const monthlyTotals = selectMonthlyTotals(database.store.getState());
  const subtotals: Totals[] = [];
  for (const month of listMonths(database)) {
    const isBoundary = boundaryMonths.has(month);
    if (!isBoundary && !isInDateRange(`${month}-01`, range)) continue;
    const document = getFlightsDocument(month);
    const storedTotals = monthlyTotals[document.name];
    if (storedTotals && !isBoundary) subtotals.push(storedTotals);
    else {
      const flights = await database.readRecords(document);
      const inRange = flights.filter((flight) =>
        isInDateRange(getDisplayedDate(flight, timeReference), range),
      );
      subtotals.push(sumTotals(inRange.map(getFlightTotals)));
    }
  }
  return sumTotals(subtotals);
}
