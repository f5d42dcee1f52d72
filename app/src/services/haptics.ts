import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { logServiceFailure } from '@/utils/errors';

/** A `prompt` is one pulse, and an `alarm` three long ones. */
export type VibrationKind = 'prompt' | 'alarm';

export interface Haptics {
  /** Confirms a checkmark to the finger, so that the pilot need not look. */
  playImpact(): void;
  playVibration(kind: VibrationKind): void;
}

/** Alternating pauses and pulses in milliseconds. */
export const ANDROID_VIBRATION_PATTERNS: Record<VibrationKind, number[]> = {
  prompt: [0, 400],
  alarm: [0, 700, 200, 700, 200, 700],
};

/** An iOS pulse has a fixed length of 400 ms, so a pattern lists only the delay before each. */
const IOS_VIBRATION_PATTERNS: Record<VibrationKind, number[]> = { prompt: [0], alarm: [0, 600, 600] };

export const expoHaptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Heavy).catch((error: unknown) =>
      logServiceFailure('Haptics.impactAsync', error),
    );
  },
  // expo-haptics' longest pulse lasts 60 ms, which is not felt beside an engine.
  playVibration: (kind) =>
    Vibration.vibrate((Platform.OS === 'ios' ? IOS_VIBRATION_PATTERNS : ANDROID_VIBRATION_PATTERNS)[kind]),
};
