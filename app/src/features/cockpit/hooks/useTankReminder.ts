import { getPendingReminderMs, getTankSchedule } from '@chockmark/core/timer/tankTimer';

import { useSettings } from '@/runtime/hooks/useDatabase';
import { useRecordingValue } from '@/runtime/hooks/useRecording';

/** `reminderMs` is the time of the first unacknowledged reminder, or null while the timer is not running. */
export function useTankReminder(isLowWing: boolean): { isEnabled: boolean; reminderMs: number | null } {
  const schedule = getTankSchedule(useSettings(), isLowWing);
  const reminderMs = useRecordingValue(
    ({ tankTimer }) => tankTimer && schedule && getPendingReminderMs(tankTimer, schedule),
  );
  return { isEnabled: schedule !== null, reminderMs };
}
