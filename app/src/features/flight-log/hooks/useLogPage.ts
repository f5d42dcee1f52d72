import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import {
  type LogFilter,
  type LogMonth,
  type LogPage,
  readLogPage,
} from '@/features/flight-log/services/logPages';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useDatabaseState } from '@/storage/hooks';

const FIRST_PAGE_ENTRY_COUNT = 30;
/** A long search shows its matches, and lets the pilot type, at this interval. */
const MAX_BLOCKING_MS = 16;

interface LoadedPage extends LogPage {
  filter: LogFilter;
  /** True while older months are being searched. */
  isPartial: boolean;
}

interface LogPageState {
  /** Null until the first month is read. After a change of filter, it is the previous page for a moment. */
  page: LoadedPage | null;
  loadMore: () => void;
}

/** Returns the newest entries that match the memoised `filter`, and keeps them current. */
export function useLogPage(filter: LogFilter): LogPageState {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const subtotals = useDatabaseState((state) => state.subtotals);
  const [page, setPage] = useState<LoadedPage | null>(null);
  const [request, setRequest] = useState({ filter, minEntryCount: FIRST_PAGE_ENTRY_COUNT });
  const minEntryCount = request.filter === filter ? request.minEntryCount : FIRST_PAGE_ENTRY_COUNT;

  useEffect(() => {
    let isCurrent = true;
    let yieldTimeMs = performance.now() + MAX_BLOCKING_MS;
    const onProgress = async (months: LogMonth[]): Promise<boolean> => {
      if (!isCurrent || performance.now() < yieldTimeMs) return isCurrent;
      const partialPage = { filter, months: [...months], isComplete: false, isPartial: true };
      // A list that is read again must not shrink under the scroll position, and no new match needs no render.
      setPage((shown) =>
        shown?.filter === filter && (!shown.isPartial || shown.months.length === partialPage.months.length)
          ? shown
          : partialPage,
      );
      await new Promise((resolve) => setTimeout(resolve, 0));
      yieldTimeMs = performance.now() + MAX_BLOCKING_MS;
      return isCurrent;
    };
    readLogPage(runtime, { filter, minEntryCount, onProgress }).then(
      (result) => isCurrent && setPage({ ...result, filter, isPartial: false }),
      showBoundary,
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, filter, minEntryCount, subtotals, showBoundary]);

  const loadMore = (): void => {
    if (page?.filter !== filter || page.isComplete) return;
    // Doubling keeps the cost of scrolling linear, although each page starts at the newest month.
    const entryCount = page.months.reduce((count, { entries }) => count + entries.length, 0);
    setRequest({ filter, minEntryCount: Math.max(minEntryCount, 2 * entryCount) });
  };
  return { page, loadMore };
}
