import type { ReportProgress } from '@chockmark/core/progress';

interface ProgressOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  maxBlockingMs?: number;
}

/** Returns a reporter that calls `onProgress` and yields to the event loop once per `maxBlockingMs`. */
export function createProgressReporter({
  onProgress,
  signal,
  maxBlockingMs = 100,
}: ProgressOptions = {}): ReportProgress {
  let nextYieldMs = performance.now() + maxBlockingMs;
  return async (fraction) => {
    if (performance.now() >= nextYieldMs) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = performance.now() + maxBlockingMs;
    }
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal?.aborted) throw new Error(`task was cancelled at fraction ${fraction}`);
  };
}
