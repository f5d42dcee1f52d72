import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';
import fc from 'fast-check';

import {
  acknowledgeReminders,
  getDueReminderMs,
  getPendingReminderMs,
  getTankSchedule,
  listReminderTimesMs,
  startTankTimer,
} from './tankTimer';

const delayArbitrary = fc.integer({ min: 1, max: 120 }).map((minutes) => minutes * MS_PER_MINUTE);
const scheduleArbitrary = fc.record({ firstDelayMs: delayArbitrary, intervalMs: delayArbitrary });
// Whole minutes hit the reminder times exactly.
const elapsedArbitrary = fc.oneof(fc.nat(MS_PER_DAY), delayArbitrary);
const START_MS = Date.UTC(2026, 4, 2, 9, 0, 17);

function enumerateReminders({ firstDelayMs, intervalMs }) {
  return Array.from({ length: 1500 }, (_, index) => START_MS + firstDelayMs + index * intervalMs);
}

describe('getTankSchedule', () => {
  it.each([
    [{}, true, [30, 60, 90]],
    [{ timerMode: 'alternating' }, true, [15, 45, 75]],
    [{ timerForcedOn: true, timerIntervalMinutes: 20 }, false, [20, 40, 60]],
  ])('with %j and lowWing %s reminds after %j minutes', (settings, isLowWing, expectedMinutes) => {
    const schedule = getTankSchedule({ ...DEFAULT_SETTINGS, ...settings }, isLowWing);
    const timesMs = listReminderTimesMs(startTankTimer(0), schedule, 0, 3);
    expect(timesMs.map((timeMs) => timeMs / MS_PER_MINUTE)).toEqual(expectedMinutes);
  });

  it('returns null for a high-wing aircraft, and when the mode is off', () => {
    expect(getTankSchedule(DEFAULT_SETTINGS, false)).toBeNull();
    expect(getTankSchedule({ ...DEFAULT_SETTINGS, timerMode: 'off', timerForcedOn: true }, true)).toBeNull();
  });
});

it('is due exactly if a reminder time has passed since the latest acknowledgement', () => {
  fc.assert(
    fc.property(
      scheduleArbitrary,
      fc.array(elapsedArbitrary),
      elapsedArbitrary,
      (schedule, tapOffsetsMs, elapsedMs) => {
        const tapTimesMs = tapOffsetsMs.map((offsetMs) => START_MS + offsetMs);
        const timer = tapTimesMs.reduce(
          (previous, timeMs) => acknowledgeReminders(previous, schedule, timeMs),
          startTankTimer(START_MS),
        );
        const expectedMs = enumerateReminders(schedule).find((timeMs) => timeMs > Math.max(...tapTimesMs));
        expect(getPendingReminderMs(timer, schedule)).toBe(expectedMs);
        expect(getDueReminderMs(timer, schedule, START_MS + elapsedMs) !== null).toBe(
          START_MS + elapsedMs >= expectedMs,
        );
      },
    ),
  );
});

it.each([
  [30, 60],
  [40, 72],
  [20, 52],
])(
  'after a switch at 0:32, an interval of %i minutes is next due at minute %i',
  (intervalMinutes, expectedMinute) => {
    const getSchedule = (timerIntervalMinutes) =>
      getTankSchedule({ ...DEFAULT_SETTINGS, timerIntervalMinutes }, true);
    const timer = acknowledgeReminders(startTankTimer(0), getSchedule(30), 32 * MS_PER_MINUTE);
    expect(getPendingReminderMs(timer, getSchedule(intervalMinutes))).toBe(expectedMinute * MS_PER_MINUTE);
  },
);

it('lists the latest due reminder and the following ones', () => {
  fc.assert(
    fc.property(scheduleArbitrary, elapsedArbitrary, (schedule, elapsedMs) => {
      const nowMs = START_MS + elapsedMs;
      const timesMs = enumerateReminders(schedule);
      const firstIndex = Math.max(0, timesMs.findIndex((timeMs) => timeMs > nowMs) - 1);
      expect(listReminderTimesMs(startTankTimer(START_MS), schedule, nowMs, 4)).toEqual(
        timesMs.slice(firstIndex, firstIndex + 4),
      );
    }),
  );
});
