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
