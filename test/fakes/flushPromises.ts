/** Waits for pending work. The fakes use no timers, so one turn of the event loop suffices. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
