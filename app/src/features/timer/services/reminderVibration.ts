import type { AppServices } from '@/services/appServices';

const VIBRATION_INTERVAL_MS = 3000;

/** Returns a function to call on every tick while a reminder is due. It vibrates once per interval. */
export function createReminderVibration({
  clock,
  haptics,
}: Pick<AppServices, 'clock' | 'haptics'>): () => void {
  let lastVibrationMs = -Infinity;
  return () => {
    if (Math.abs(clock.getNowMs() - lastVibrationMs) < VIBRATION_INTERVAL_MS) return;
    lastVibrationMs = clock.getNowMs();
    haptics.playWarning();
  };
}
