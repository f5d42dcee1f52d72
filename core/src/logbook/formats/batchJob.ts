/** A computation that yields its progress, in 0..1, between batches. The caller may render or cancel there. */
export type BatchJob<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 250;

export function* processBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
): BatchJob<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield startIndex / items.length;
    processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

export function forEachInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): BatchJob<void> {
  return processBatches(items, (batch) => batch.forEach(processItem));
}

/** Runs `job` to its end without pausing. */
export function completeJob<Result>(job: BatchJob<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
