import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logServiceFailure } from '@/services/logServiceFailure';
import type { Haptics } from './haptics';

export const expoHaptics: Haptics = {
  playWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch((error: unknown) =>
      logServiceFailure('Haptics.notificationAsync', error),
    );
  },
};
