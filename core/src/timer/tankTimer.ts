import type { Settings } from '@chockmark/core/settings/settings';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { z } from 'zod';

export const TIMER_MINUTES_RANGE = { min: 5, max: 120, step: 5 } as const;

export const tankTimerSchema = z.object({
  startMs: z.number(),
  /** The latest acknowledgement, which came `delayMs` after its reminder, with the interval that was set then. */
  lastSwitch: z.object({ timeMs: z.number(), delayMs: z.number(), intervalMs: z.number() }).nullable(),
});
export type TankTimer = z.infer<typeof tankTimerSchema>;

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
  return { startMs, lastSwitch: null };
}

export function shiftTankTimer({ startMs, lastSwitch }: TankTimer, shiftMs: number): TankTimer {
  return {
    startMs: startMs + shiftMs,
    lastSwitch: lastSwitch && { ...lastSwitch, timeMs: lastSwitch.timeMs + shiftMs },
  };
}

/**
 * Returns the time of the first unacknowledged reminder, which is in the past while it is due. A late
 * switch does not move the following reminders, but a changed interval counts from the switch itself.
 */
export function getPendingReminderMs({ startMs, lastSwitch }: TankTimer, schedule: TankSchedule): number {
  if (!lastSwitch) return startMs + schedule.firstDelayMs;
  const delayMs = lastSwitch.intervalMs === schedule.intervalMs ? lastSwitch.delayMs : 0;
  return lastSwitch.timeMs - delayMs + schedule.intervalMs;
}

/** Returns the time of the latest reminder that is due at `nowMs`, or null if none is. */
export function getDueReminderMs(timer: TankTimer, schedule: TankSchedule, nowMs: number): number | null {
  const overdueMs = nowMs - getPendingReminderMs(timer, schedule);
  return overdueMs < 0 ? null : nowMs - (overdueMs % schedule.intervalMs);
}

/** Returns `timer` itself unless a reminder is due. */
export function acknowledgeReminders(timer: TankTimer, schedule: TankSchedule, nowMs: number): TankTimer {
  const dueMs = getDueReminderMs(timer, schedule, nowMs);
  if (dueMs === null) return timer;
  return { ...timer, lastSwitch: { timeMs: nowMs, delayMs: nowMs - dueMs, intervalMs: schedule.intervalMs } };
}

/** Returns `count` consecutive unacknowledged reminder times, of which only the first can be due at `nowMs`. */
export function listReminderTimesMs(
  timer: TankTimer,
  schedule: TankSchedule,
  nowMs: number,
  count: number,
): number[] {
  const firstMs = getDueReminderMs(timer, schedule, nowMs) ?? getPendingReminderMs(timer, schedule);
  return Array.from({ length: count }, (_, index) => firstMs + index * schedule.intervalMs);
}
