import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { ReportProgress } from '@chockmark/core/progress';
import { addMonths, getMonth } from '@chockmark/core/time/calendarDate';

import { getMonthRange } from '@/components/dates/dateRanges';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { type DateRange, listMonths } from '@/storage/flightRepository';
import { isInDateRange, readSelectedFlights } from '@/storage/flightSelection';
import { createFlightMatcher } from './logSearch';

export interface LogFilter {
  query: string;
  range: DateRange;
  timeReference: TimeReference;
}

/** The matching entries whose displayed date lies in `month`, newest first. */
export interface LogMonth {
  month: string;
  entries: { flight: Flight; displayedDate: string }[];
}

export interface LogPage {
  /** Newest first. */
  months: LogMonth[];
  /** True if no older month can match. */
  isComplete: boolean;
}

interface PageRequest {
  filter: LogFilter;
  minFlightCount: number;
  reportProgress?: ReportProgress;
}

/** Returns the months in which an entry may be displayed, newest first. A local date can lie in a neighbouring month. */
function listDisplayedMonths(storedMonths: readonly string[], { range, timeReference }: LogFilter): string[] {
  const monthOffsets = timeReference === 'local' ? [1, 0, -1] : [0];
  const months = storedMonths.flatMap((month) =>
    monthOffsets.map((offset) => (offset === 0 ? month : addMonths(month, offset))),
  );
  const monthRange = {
    firstDate: range.firstDate && getMonth(range.firstDate),
    lastDate: range.lastDate && getMonth(range.lastDate),
  };
  return [...new Set(months)].filter((month) => isInDateRange(month, monthRange));
}

/** Reads whole months, newest first, until they hold `minFlightCount` entries that match `filter`. */
export async function readLogPage(
  { database, airfields }: Pick<BaseRuntime, 'database' | 'airfields'>,
  { filter, minFlightCount, reportProgress }: PageRequest,
): Promise<LogPage> {
  const { query, range, timeReference } = filter;
  const matchesQuery = query === '' ? () => true : createFlightMatcher(query, await airfields.loadIndex());
  const months: LogMonth[] = [];
  let entryCount = 0;
  const displayedMonths = listDisplayedMonths(listMonths(database), filter);
  for (const [monthIndex, month] of displayedMonths.entries()) {
    if (entryCount >= minFlightCount) return { months, isComplete: false };
    await reportProgress?.(monthIndex / displayedMonths.length);
    const entries = (await readSelectedFlights(database, getMonthRange(month), timeReference))
      .filter(matchesQuery)
      .map((flight) => ({ flight, displayedDate: getDisplayedDate(flight, timeReference) }))
      .filter(({ displayedDate }) => isInDateRange(displayedDate, range))
      .sort((first, second) => Date.parse(second.displayedDate) - Date.parse(first.displayedDate));
    if (entries.length > 0) months.push({ month, entries });
    entryCount += entries.length;
  }
  return { months, isComplete: true };
}
