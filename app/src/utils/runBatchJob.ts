import type { BatchJob } from '@chockmark/core/logbook/formats/batchJob';

import type { ReportProgress } from './progress';

/** Runs `job` to its end, awaiting `reportProgress` between batches. */
export async function runBatchJob<Result>(
  job: BatchJob<Result>,
  reportProgress?: ReportProgress,
): Promise<Result> {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    await reportProgress?.(step.value);
  }
}
