import type { Clock } from '@/services/clock';
import { createObservableValue } from './observableValue';

export interface ManualClock extends Clock {
  utcOffsetMinutes: number;
  /** Moves the time forward and emits one tick. */
  advanceTime(durationMs: number): void;
  /** Sets the time without a tick, as happens while JavaScript is suspended. */
  setNowMs(timeMs: number): void;
  emitTick(): void;
}

export const DEFAULT_START_TIME_MS = Date.UTC(2026, 4, 2, 9);

export function createManualClock(startTimeMs = DEFAULT_START_TIME_MS): ManualClock {
  const tickCount = createObservableValue(0);
  let nowMs = startTimeMs;
  const clock: ManualClock = {
    utcOffsetMinutes: 0,
    getNowMs: () => nowMs,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
    subscribeToTicks: (listener) => tickCount.subscribe(() => listener()),
    advanceTime(durationMs) {
      nowMs += durationMs;
      clock.emitTick();
    },
    setNowMs(timeMs) {
      nowMs = timeMs;
    },
    emitTick: () => tickCount.setValue(tickCount.getValue() + 1),
  };
  return clock;
}
