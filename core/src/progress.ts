/**
 * Reports the completed `fraction` (0 to 1) of a long task. Awaiting it lets the caller render, and
 * it rejects once the task is cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 250;

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress | undefined,
  start: number,
  end: number,
): ReportProgress {
  return async (fraction) => reportProgress?.(start + fraction * (end - start));
}

export async function processBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress | undefined,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress?.(startIndex / items.length);
    processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

export function forEachInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress | undefined,
  processItem: (item: Item) => void,
): Promise<void> {
  return processBatches(items, reportProgress, (batch) => batch.forEach(processItem));
}
