import { completeJob } from '@chockmark/core/logbook/formats/batchJob';
import { writeLogbook } from '@chockmark/core/logbook/formats/writeLogbook';

export function exportCsv(...parameters: Parameters<typeof writeLogbook>): string {
  return completeJob(writeLogbook(...parameters));
}
