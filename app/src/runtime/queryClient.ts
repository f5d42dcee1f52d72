import { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/storage/database';
import { selectMonthlyTotals } from '@/storage/flightRepository';

export const FLIGHTS_QUERY_KEY = 'flights';

/** Results are not retained after their last observer unmounts, because `database` is the cache. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        staleTime: Infinity,
        retry: false,
        networkMode: 'always',
        structuralSharing: false,
      },
    },
  });
  database.store.subscribe((state, previousState) => {
    if (selectMonthlyTotals(state) === selectMonthlyTotals(previousState)) return;
    const filter = { queryKey: [FLIGHTS_QUERY_KEY] };
    // Invalidation alone does not restart a first fetch, which may have read the previous flights.
    void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  });
  return queryClient;
}
