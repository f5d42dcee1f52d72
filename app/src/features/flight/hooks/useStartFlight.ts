import { useCallback } from 'react';

import { showSnackbar } from '@/components/screen/snackbarStore';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { describeError } from '@/utils/describeError';

/** Returns to the flight view if it is in the stack, so that the stack never holds two. */
export function useOpenFlightView(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => navigation.navigate('Flight', undefined, { pop: true }), [navigation]);
}

/** Returns a function that starts a flight, unless one is running, and opens the flight view. */
export function useStartFlight(): (aircraftId: string) => void {
  const { recorder } = useRuntime();
  const openFlightView = useOpenFlightView();
  return useCallback(
    (aircraftId) => {
      recorder
        .startFlight(aircraftId)
        .then(openFlightView, (error: unknown) => showSnackbar(describeError(error)));
    },
    [recorder, openFlightView],
  );
}
