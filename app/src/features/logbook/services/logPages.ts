import { groupItems } from '@chockmark/core/groupItems';
import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { addMonths, getMonth } from '@chockmark/core/time/calendarDate';

import { getMonthRange } from '@/components/dates/dateRanges';
import type { DatabaseReader } from '@/storage/database';
import { type DateRange, listMonths } from '@/storage/flightRepository';
import { isInDateRange, readSelectedFlights } from '@/storage/flightSelection';
import type { IndexedFlight } from './logSearch';

/** The matching flights that are displayed on `date`, newest first. */
export interface LogDay {
  date: string;
  flights: Flight[];
}

export interface LogMonth {
  month: string;
  /** Newest first. */
  days: LogDay[];
}

/** The newest whole months of a result. */
export interface LogPage {
  months: LogMonth[];
  /** True if no older month can match. */
  isComplete: boolean;
}

function groupByMonth(flights: readonly Flight[], timeReference: TimeReference): LogMonth[] {
  const allDays = [...groupItems(flights, (flight) => getDisplayedDate(flight, timeReference))]
    .map(([date, dayFlights]) => ({ date, flights: dayFlights }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
  return [...groupItems(allDays, ({ date }) => getMonth(date))].map(([month, days]) => ({ month, days }));
}

/** Returns the months in which an entry may be displayed, newest first. A local date can lie in a neighbouring month. */
function listDisplayedMonths(
  reader: DatabaseReader,
  range: DateRange,
  timeReference: TimeReference,
): string[] {
  const monthOffsets = timeReference === 'local' ? [1, 0, -1] : [0];
  const months = listMonths(reader).flatMap((month) =>
    monthOffsets.map((offset) => (offset === 0 ? month : addMonths(month, offset))),
  );
  const monthRange = {
    firstDate: range.firstDate && getMonth(range.firstDate),
    lastDate: range.lastDate && getMonth(range.lastDate),
  };
  return [...new Set(months)].filter((month) => isInDateRange(month, monthRange));
}

/** Reads months, newest first, until they hold `minFlightCount` flights in `range`. */
export async function readLogPage(
  reader: DatabaseReader,
  range: DateRange,
  timeReference: TimeReference,
  minFlightCount: number,
): Promise<LogPage> {
  const months: LogMonth[] = [];
  let flightCount = 0;
  for (const month of listDisplayedMonths(reader, range, timeReference)) {
    if (flightCount >= minFlightCount) return { months, isComplete: false };
    const flights = (await readSelectedFlights(reader, getMonthRange(month), timeReference)).filter(
      (flight) => isInDateRange(getDisplayedDate(flight, timeReference), range),
    );
    months.push(...groupByMonth(flights, timeReference));
    flightCount += flights.length;
  }
  return { months, isComplete: true };
}

/** Returns the months of `matches` that hold the newest `minFlightCount`. */
export function createSearchPage(
  matches: readonly IndexedFlight[],
  timeReference: TimeReference,
  minFlightCount: number,
): LogPage {
  const oldestMonth = getMonth(matches[minFlightCount - 1]?.displayedDates[timeReference] ?? '');
  const flights = matches
    .filter(({ displayedDates }) => displayedDates[timeReference] >= oldestMonth)
    .map(({ flight }) => flight);
  return { months: groupByMonth(flights, timeReference), isComplete: flights.length === matches.length };
}
