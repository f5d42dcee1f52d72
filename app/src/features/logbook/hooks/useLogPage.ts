import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { type MainTotals, sumMainTotals } from '@chockmark/core/logbook/summary/loggedTime';
import { useIsFocused } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';

import { createSearchPage, type LogPage, readLogPage } from '@/features/logbook/services/logPages';
import {
  type LogFilter,
  readSearchIndex,
  type SearchIndex,
  searchLog,
} from '@/features/logbook/services/logSearch';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { selectUserAirfields } from '@/storage/airfieldRepository';
import { isInDateRange, readRangeTotals } from '@/storage/flightSelection';
import { createProgressReporter } from '@/utils/progressReporter';

const FIRST_PAGE_FLIGHT_COUNT = 30;
/** A pilot who stays on the log this long may search it, so the index is built before the first keystroke. */
const INDEXING_DELAY_MS = 1500;
/** Indexing leaves half of each frame to scrolling and typing. */
const MAX_BLOCKING_MS = 8;
/** An earlier search shows the matches of these months while the older ones are indexed. */
const RECENT_MONTH_COUNT = 3;

interface FilteredLog {
  /** Null until the first month is read. */
  page: LogPage | null;
  /** Of every match, on the page or not. Null until all are known. */
  totals: MainTotals | null;
  /** Null without a query. */
  listMatches: (() => Flight[]) | null;
  /** Returns those of `flights` that the filter does not hide. */
  selectVisible: (flights: readonly Flight[]) => Flight[];
}

function useSearchIndex(monthCount: number, isEnabled: boolean): SearchIndex | null {
  const runtime = useRuntime();
  const userAirfields = useDatabaseState(selectUserAirfields);
  return useFlightQuery(
    ['searchIndex', monthCount, userAirfields],
    (_database, signal) =>
      readSearchIndex(
        runtime,
        monthCount,
        createProgressReporter({ signal, maxBlockingMs: MAX_BLOCKING_MS }),
      ),
    { isEnabled },
  );
}

/** Returns null without a query, and until the recent months are indexed. */
function useSearchedLog(filter: LogFilter, minFlightCount: number): FilteredLog | null {
  const isFocused = useIsFocused();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = isFocused ? setTimeout(() => setHasDelayElapsed(true), INDEXING_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isFocused]);
  const hasQuery = filter.query !== '';
  const fullIndex = useSearchIndex(Infinity, hasQuery || hasDelayElapsed);
  const recentIndex = useSearchIndex(RECENT_MONTH_COUNT, hasQuery && !fullIndex);

  return useMemo(() => {
    const index = fullIndex ?? recentIndex;
    if (!index || filter.query === '') return null;
    const matches = searchLog(index, filter);
    const listMatches = (): Flight[] => matches.map(({ flight }) => flight);
    return {
      page: createSearchPage(matches, filter.timeReference, minFlightCount),
      totals: fullIndex && sumMainTotals(matches),
      listMatches,
      selectVisible(flights) {
        const ids = new Set(flights.map(({ id }) => id));
        return listMatches().filter(({ id }) => ids.has(id));
      },
    };
  }, [fullIndex, recentIndex, filter, minFlightCount]);
}

/** Returns the newest flights that match the memoised `filter` and the totals of all, and keeps them current. */
export function useLogPage(filter: LogFilter): FilteredLog & { loadMore: () => void } {
  const { query, range, timeReference } = filter;
  const [request, setRequest] = useState({ filter, minFlightCount: FIRST_PAGE_FLIGHT_COUNT });
  const minFlightCount = request.filter === filter ? request.minFlightCount : FIRST_PAGE_FLIGHT_COUNT;
  const rangeLog = useFlightQuery(
    ['logPage', range, timeReference, minFlightCount],
    async (database) => ({
      range,
      page: await readLogPage(database, range, timeReference, minFlightCount),
      totals: await readRangeTotals(database, range, timeReference),
    }),
    { isEnabled: query === '', keepsPreviousResult: true },
  );
  const log: FilteredLog = useSearchedLog(filter, minFlightCount) ?? {
    page: query === '' && rangeLog ? rangeLog.page : null,
    totals: query === '' && rangeLog && isDeepEqual(rangeLog.range, range) ? rangeLog.totals : null,
    listMatches: null,
    selectVisible: (flights) =>
      flights.filter(
        (flight) => query === '' && isInDateRange(getDisplayedDate(flight, timeReference), range),
      ),
  };

  const loadMore = (): void => {
    if (!log.page || log.page.isComplete) return;
    // Doubling keeps the cost of scrolling linear, although each page starts at the newest month.
    const days = log.page.months.flatMap((month) => month.days);
    const flightCount = days.reduce((count, { flights }) => count + flights.length, 0);
    setRequest({ filter, minFlightCount: Math.max(minFlightCount, 2 * flightCount) });
  };
  return { ...log, loadMore };
}
