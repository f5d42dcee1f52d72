/** Reports the completed `fraction` (0 to 1) of a long task. Awaiting it lets the screen update. */
export type ReportProgress = (fraction: number) => Promise<void>;

const MAX_BLOCKING_MS = 100;

/** Returns a reporter that calls `listener` and yields to the event loop at most every `MAX_BLOCKING_MS`. */
export function createProgressReporter(listener: (fraction: number) => void): ReportProgress {
  let nextYieldMs = performance.now() + MAX_BLOCKING_MS;
  return async (fraction) => {
    if (performance.now() < nextYieldMs) return;
    listener(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    nextYieldMs = performance.now() + MAX_BLOCKING_MS;
  };
}

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress | undefined,
  start: number,
  end: number,
): ReportProgress {
  return async (fraction) => reportProgress?.(start + fraction * (end - start));
}
