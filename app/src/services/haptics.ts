import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logServiceFailure } from '@/utils/errors';

export interface Haptics {
  /** Plays one short warning vibration. */
  playWarning(): void;
}

export const expoHaptics: Haptics = {
  playWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch((error: unknown) =>
      logServiceFailure('Haptics.notificationAsync', error),
    );
  },
};
