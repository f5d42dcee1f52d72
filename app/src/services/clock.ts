import { MS_PER_SECOND } from '@chockmark/core/time/units';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getNowMs(): number;
  /** Returns local time minus UTC at the instant `timeMs`, in the device's current time zone. */
  getUtcOffsetMinutes(timeMs: number): number;
  /**
   * Calls `listener` at least once per second while JavaScript runs, and returns the function that
   * unsubscribes it. Ticks only trigger a new reading of `getNowMs`; they are never counted.
   */
  subscribeToTicks(listener: () => void): () => void;
}

export function getSystemUtcOffsetMinutes(timeMs: number): number {
  // Subtraction from 0 avoids the -0 that negation yields in UTC.
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** All subscribers share one timer, which runs only while there is a subscriber. */
export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Aligned to whole seconds, because a drifting interval makes displayed seconds skip.
  function scheduleTick(): void {
    timer = setTimeout(emitTick, MS_PER_SECOND - (Date.now() % MS_PER_SECOND));
  }

  function emitTick(): void {
    scheduleTick();
    [...listeners].forEach((listener) => listener());
  }

  return {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: getSystemUtcOffsetMinutes,
    subscribeToTicks(listener) {
      if (listeners.size === 0) scheduleTick();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}

export function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  const endMs = clock.getNowMs() + durationMs;
  return new Promise((resolve) => {
    const unsubscribe = clock.subscribeToTicks(() => {
      if (clock.getNowMs() < endMs) return;
      unsubscribe();
      resolve();
    });
  });
}
