import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logServiceFailure } from '@/utils/errors';

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

function logFailure(error: unknown): void {
  logServiceFailure('KeepAwake', error);
}

export function createExpoScreenWakeLock(): ScreenWakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `screen-${++lockCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(logFailure);
      // A release that overtook its activation would leave the screen on.
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    },
  };
}
