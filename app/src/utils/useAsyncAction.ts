import { useRef, useState } from 'react';

import { describeError } from './errors';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the operation, unless it is already running. Never throws. */
  runAction: (...operationArguments: Arguments) => void;
  isRunning: boolean;
  /** Why the last run failed, in the pilot's words. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks an operation that a tap starts, so that a double tap runs it once and its failure can be shown. */
export function useAsyncAction<Arguments extends unknown[]>(
  operation: (...operationArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction = async (...operationArguments: Arguments): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await operation(...operationArguments);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };
  return { runAction, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
}
