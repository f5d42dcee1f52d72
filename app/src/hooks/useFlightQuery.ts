import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useRuntime } from '@/runtime/RuntimeContext';
import type { Database } from '@/storage/database';
import { useDatabaseState } from '@/storage/hooks';

type FlightQuery<Value> = (database: Database) => Promise<Value>;

/** Returns the result of the memoised `runQuery`, or null until it has one. Any change to a flight runs it again. */
export function useFlightQuery<Value>(runQuery: FlightQuery<Value>): Value | null {
  const { database } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const subtotals = useDatabaseState((state) => state.subtotals);
  const [result, setResult] = useState<{ runQuery: FlightQuery<Value>; value: Value } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    runQuery(database).then((value) => {
      if (isCurrent) setResult({ runQuery, value });
    }, showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [database, runQuery, subtotals, showBoundary]);

  return result?.runQuery === runQuery ? result.value : null;
}
