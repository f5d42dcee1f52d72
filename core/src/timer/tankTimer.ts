import type { Settings } from '@chockmark/core/settings/settings';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { z } from 'zod';

export const TIMER_MINUTES_RANGE = { min: 5, max: 120, step: 5 } as const;

export const tankTimerSchema = z.object({
  startMs: z.number(),
  /** Every reminder up to and including this time has been acknowledged. */
  acknowledgedMs: z.number(),
});
export type TankTimer = z.infer<typeof tankTimerSchema>;

/** Reminder times depend on the start alone, so a late acknowledgement does not shift the later ones. */
export interface TankSchedule {
  firstDelayMs: number;
  intervalMs: number;
}

export type TimerSettings = Pick<
  Settings,
  'timerMode' | 'timerIntervalMinutes' | 'firstSwitchMinutes' | 'timerForcedOn'
>;

/** Returns null if the timer is off or does not apply to the aircraft. */
export function getTankSchedule(settings: TimerSettings, isLowWing: boolean): TankSchedule | null {
  const { timerMode, timerIntervalMinutes, firstSwitchMinutes, timerForcedOn } = settings;
  if (timerMode === 'off' || !(isLowWing || timerForcedOn)) return null;
  return {
    firstDelayMs: (timerMode === 'alternating' ? firstSwitchMinutes : timerIntervalMinutes) * MS_PER_MINUTE,
    intervalMs: timerIntervalMinutes * MS_PER_MINUTE,
  };
}

export function startTankTimer(startMs: number): TankTimer {
  return { startMs, acknowledgedMs: startMs };
}

export function acknowledgeReminders(timer: TankTimer, nowMs: number): TankTimer {
  return { ...timer, acknowledgedMs: Math.max(timer.acknowledgedMs, nowMs) };
}

function getFirstReminderAfterMs({ startMs }: TankTimer, schedule: TankSchedule, timeMs: number): number {
  const firstMs = startMs + schedule.firstDelayMs;
  const elapsedCount = Math.max(0, Math.floor((timeMs - firstMs) / schedule.intervalMs) + 1);
  return firstMs + elapsedCount * schedule.intervalMs;
}

/** Returns the time of the first unacknowledged reminder, which is in the past while it is due. */
export function getPendingReminderMs(timer: TankTimer, schedule: TankSchedule): number {
  return getFirstReminderAfterMs(timer, schedule, timer.acknowledgedMs);
}

export function isReminderDue(timer: TankTimer, schedule: TankSchedule, nowMs: number): boolean {
  return nowMs >= getPendingReminderMs(timer, schedule);
}

/** Returns `count` consecutive unacknowledged reminder times, of which only the first can be due at `nowMs`. */
export function listReminderTimesMs(
  timer: TankTimer,
  schedule: TankSchedule,
  nowMs: number,
  count: number,
): number[] {
  const afterMs = Math.max(timer.acknowledgedMs, nowMs - schedule.intervalMs);
  const firstMs = getFirstReminderAfterMs(timer, schedule, afterMs);
  return Array.from({ length: count }, (_, index) => firstMs + index * schedule.intervalMs);
}
