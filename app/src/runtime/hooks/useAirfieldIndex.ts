import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { useCallback, useSyncExternalStore } from 'react';

import { logServiceFailure } from '@/utils/errors';
import { useRuntime } from './useRuntime';

/** Returns the airfield index, or null while the bundled table loads. Loading starts after the first paint. */
export function useAirfieldIndex(): AirfieldIndex | null {
  const { airfields, database } = useRuntime();
  const subscribeToIndex = useCallback(
    (listener: () => void) => {
      let timer = setTimeout(() => {
        // The render gets a task of its own, because the recorder resumes when the table has loaded too.
        airfields.loadIndex().then(
          () => (timer = setTimeout(listener)),
          (error: unknown) => logServiceFailure('Loading the airfield table', error),
        );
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
