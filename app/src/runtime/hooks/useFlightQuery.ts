import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { FLIGHTS_QUERY_KEY } from '@/runtime/queryClient';
import type { Database } from '@/storage/database';
import { useRuntime } from './useRuntime';

interface FlightQueryOptions {
  isEnabled?: boolean;
  /** Returns the previous result while that of a changed `queryKey` is read. */
  keepsPreviousResult?: boolean;
}

/**
 * Returns the result of `runQuery`, or null until it has one. `queryKey` is a name followed by every
 * input of `runQuery`. Any change to a flight runs it again, and a failure reaches the error boundary.
 */
export function useFlightQuery<Value>(
  queryKey: readonly [name: string, ...inputs: unknown[]],
  runQuery: (database: Database, signal: AbortSignal) => Promise<Value | null | undefined>,
  { isEnabled = true, keepsPreviousResult = false }: FlightQueryOptions = {},
): Value | null {
  const { database } = useRuntime();
  const { data } = useQuery({
    queryKey: [FLIGHTS_QUERY_KEY, ...queryKey],
    queryFn: async ({ signal }) => ({ value: await runQuery(database, signal) }),
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data?.value ?? null;
}
