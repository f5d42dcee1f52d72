import { useCallback } from 'react';

import { showSnackbar } from '@/components/screen/snackbarStore';
import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { describeError } from '@/utils/errors';

/** Returns to the flight view if it is in the stack, so that the stack never holds two. */
export function useOpenCockpit(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => navigation.navigate('Flight', undefined, { pop: true }), [navigation]);
}

/** Returns a function that starts a recording, unless one is running, and opens the flight view. */
export function useStartRecording(): (aircraftId: string) => void {
  const { recorder } = useRuntime();
  const openCockpit = useOpenCockpit();
  return useCallback(
    (aircraftId) => {
      recorder
        .startRecording(aircraftId)
        .then(openCockpit, (error: unknown) => showSnackbar(describeError(error)));
    },
    [recorder, openCockpit],
  );
}
