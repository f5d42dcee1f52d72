import { completeJob } from '@chockmark/core/logbook/formats/batchJob';
import {
  type ImportContext,
  type ImportPlan,
  planLogbookImport,
} from '@chockmark/core/logbook/formats/importPlan';
import { type LogbookFile, readLogbook } from '@chockmark/core/logbook/formats/readLogbook';
import type { DateOrder } from '@chockmark/core/time/parseDate';

export function readLogbookText(csv: string, dateOrder?: DateOrder): LogbookFile {
  return completeJob(readLogbook(new TextEncoder().encode(csv), dateOrder));
}

/** Plans the import of `csv` into an empty app that knows no airfields, unless `context` says otherwise. */
export function planCsvImport(csv: string, context: Partial<ImportContext> = {}): ImportPlan {
  let idCount = 0;
  return completeJob(
    planLogbookImport(readLogbookText(csv), {
      existingFlights: [],
      existingAircraft: [],
      findByIdent: () => null,
      createId: () => `id-${++idCount}`,
      now: '2027-01-01T00:00:00.000Z',
      ...context,
    }),
  );
}
