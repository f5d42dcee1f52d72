import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

import { type LogFilter, type LogPage, readLogPage } from '@/features/logbook/services/logPages';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { createProgressReporter } from '@/utils/progressReporter';

const FIRST_PAGE_FLIGHT_COUNT = 30;
/** A long search lets the pilot type at this interval. */
const MAX_BLOCKING_MS = 16;

interface LoadedPage extends LogPage {
  filter: LogFilter;
}

interface LogPageState {
  /** Null until the first month is read. After a change of filter, it is the previous page for a moment. */
  page: LoadedPage | null;
  /** True while `page` belongs to the previous filter. */
  isSearching: boolean;
  loadMore: () => void;
}

/** Returns the newest flights that match the memoised `filter`, and keeps them current. */
export function useLogPage(filter: LogFilter): LogPageState {
  const runtime = useRuntime();
  const [request, setRequest] = useState({ filter, minFlightCount: FIRST_PAGE_FLIGHT_COUNT });
  const minFlightCount = request.filter === filter ? request.minFlightCount : FIRST_PAGE_FLIGHT_COUNT;
  const page = useFlightQuery(
    ['logPage', filter, minFlightCount],
    async (_database, signal) => {
      const reportProgress = createProgressReporter({ signal, maxBlockingMs: MAX_BLOCKING_MS });
      return { filter, ...(await readLogPage(runtime, { filter, minFlightCount, reportProgress })) };
    },
    { keepsPreviousResult: true },
  );

  const isSearching = page !== null && !isDeepEqual(page.filter, filter);
  const loadMore = (): void => {
    if (!page || page.isComplete || isSearching) return;
    // Doubling keeps the cost of scrolling linear, although each page starts at the newest month.
    const flightCount = page.months.reduce((count, { entries }) => count + entries.length, 0);
    setRequest({ filter, minFlightCount: Math.max(minFlightCount, 2 * flightCount) });
  };
  return { page, isSearching, loadMore };
}
