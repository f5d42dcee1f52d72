import { useRef, useState } from 'react';

import { createProgressReporter, type ReportProgress } from '@/utils/progress';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export interface ProgressAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Null unless the operation has run long enough to need a `ProgressDialog`. */
  fraction: number | null;
  /** Aborts the operation by making `reportProgress` throw. It sets no `errorMessage`. */
  cancel: () => void;
}

/** Like `useAsyncAction`, for an operation that reports its progress. */
export function useProgressAction<Arguments extends unknown[]>(
  operation: (reportProgress: ReportProgress, ...operationArguments: Arguments) => Promise<unknown>,
): ProgressAction<Arguments> {
  const [fraction, setFraction] = useState<number | null>(null);
  const isCancelledRef = useRef(false);
  const action = useAsyncAction(async (...operationArguments: Arguments) => {
    const cancellation = new Error('operation was cancelled');
    const reportProgress = createProgressReporter((completedFraction) => {
      if (isCancelledRef.current) throw cancellation;
      setFraction(completedFraction);
    });
    isCancelledRef.current = false;
    try {
      await operation(reportProgress, ...operationArguments);
    } catch (error) {
      if (error !== cancellation) throw error;
    } finally {
      setFraction(null);
    }
  });
  const cancel = (): void => {
    isCancelledRef.current = true;
  };
  return { ...action, fraction, cancel };
}
