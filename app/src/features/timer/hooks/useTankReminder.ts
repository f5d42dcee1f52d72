import { getPendingReminderMs, getTankSchedule } from '@chockmark/core/timer/tankTimer';

import { useRunValue } from '@/features/flight/hooks/useRun';
import { useSettings } from '@/storage/hooks';

/** `reminderMs` is the time of the first unacknowledged reminder, or null while the timer is not running. */
export function useTankReminder(isLowWing: boolean): { isEnabled: boolean; reminderMs: number | null } {
  const schedule = getTankSchedule(useSettings(), isLowWing);
  const reminderMs = useRunValue(
    ({ tankTimer }) => tankTimer && schedule && getPendingReminderMs(tankTimer, schedule),
  );
  return { isEnabled: schedule !== null, reminderMs };
}
