import {
  type ImportContext,
  type LogbookImportPlan,
  planLogbookImport,
} from '@chockmark/core/logbook/formats/importPlan';
import { type LogbookFile, readLogbook } from '@chockmark/core/logbook/formats/readLogbook';
import type { DateOrder } from '@chockmark/core/time/parseDate';

export function readLogbookText(csv: string, dateOrder?: DateOrder): Promise<LogbookFile> {
  return readLogbook(new TextEncoder().encode(csv), dateOrder);
}

/** Plans the import of `csv` into an empty app that knows no airfields, unless `context` says otherwise. */
export async function planCsvImport(
  csv: string,
  context: Partial<ImportContext> = {},
): Promise<LogbookImportPlan> {
  let idCount = 0;
  return planLogbookImport(await readLogbookText(csv), {
    existingFlights: [],
    existingAircraft: [],
    findByIdent: () => null,
    createId: () => `id-${++idCount}`,
    now: '2027-01-01T00:00:00.000Z',
    ...context,
  });
}
