import { type ReportProgress } from '@chockmark/core/progress';
import { useRef, useState } from 'react';

import { createProgressReporter } from './progressReporter';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export interface ProgressAction<Arguments extends unknown[]> extends AsyncAction<Arguments> {
  /** Null unless the operation has run long enough to need a `ProgressDialog`. */
  fraction: number | null;
  /** Aborts the operation by making `reportProgress` throw. It sets no `errorMessage`. */
  cancelAction: () => void;
}

/** Like `useAsyncAction`, for an operation that reports its progress. */
export function useProgressAction<Arguments extends unknown[]>(
  operation: (reportProgress: ReportProgress, ...operationArguments: Arguments) => Promise<unknown>,
): ProgressAction<Arguments> {
  const [fraction, setFraction] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const action = useAsyncAction(async (...operationArguments: Arguments) => {
    const { signal } = (abortControllerRef.current = new AbortController());
    const reportProgress = createProgressReporter({ onProgress: setFraction, signal });
    try {
      await operation(reportProgress, ...operationArguments);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setFraction(null);
    }
  });
  const cancelAction = (): void => {
    abortControllerRef.current?.abort();
  };
  return { ...action, fraction, cancelAction };
}
