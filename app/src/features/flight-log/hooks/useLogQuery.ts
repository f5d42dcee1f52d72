import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useRuntime } from '../../../runtime/RuntimeContext';
import type { DatabaseReader } from '../../../storage/database';
import { useDatabaseState } from '../../../storage/hooks';

/**
 * Returns the latest result of the memoised `readValue`, which runs again whenever the log changes.
 * Returns undefined until the first result.
 */
export function useLogQuery<Value>(readValue: (reader: DatabaseReader) => Promise<Value>): Value | undefined {
  const { database } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const subtotals = useDatabaseState((state) => state.subtotals);
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let isCurrent = true;
    readValue(database).then((result) => isCurrent && setValue(result), showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [database, readValue, showBoundary, subtotals]);
  return value;
}
