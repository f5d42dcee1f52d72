import { useState } from 'react';

import { createProgressReporter, type ReportProgress } from '../utils/progress';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export interface ProgressAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Null unless the operation has run long enough to need a `ProgressDialog`. */
  fraction: number | null;
}

/** Like `useAsyncAction`, for an operation that reports its progress. */
export function useProgressAction<Arguments extends unknown[]>(
  operation: (reportProgress: ReportProgress, ...operationArguments: Arguments) => Promise<unknown>,
): ProgressAction<Arguments> {
  const [fraction, setFraction] = useState<number | null>(null);
  const action = useAsyncAction((...operationArguments: Arguments) =>
    operation(createProgressReporter(setFraction), ...operationArguments).finally(() => setFraction(null)),
  );
  return { ...action, fraction };
}
