import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { useCallback, useSyncExternalStore } from 'react';

import { logServiceFailure } from '@/utils/errors';
import { useRuntime } from './useRuntime';

/** Returns the airfield index, or null while the bundled table loads. Loading starts after the first paint. */
export function useAirfieldIndex(): AirfieldIndex | null {
  const { airfields, database } = useRuntime();
  const subscribeToIndex = useCallback(
    (listener: () => void) => {
      const timer = setTimeout(() => {
        airfields
          .loadIndex()
          .then(listener, (error: unknown) => logServiceFailure('Loading the airfield table', error));
      });
      const unsubscribe = database.store.subscribe(listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [airfields, database],
  );
  return useSyncExternalStore(subscribeToIndex, airfields.getIndex);
}
