import type { Flight } from '@chockmark/core/logbook/flight';
import {
  type ColumnMatching,
  matchColumns,
  type MatchingChoices,
} from '@chockmark/core/logbook/formats/import/columnMatching';
import { readLogbookTable } from '@chockmark/core/logbook/formats/import/logbookTable';
import { type LogbookFile, readLogbook } from '@chockmark/core/logbook/formats/import/readLogbook';
import {
  type ImportContext,
  type LogbookImportPlan,
  planLogbookImport,
  selectNewFlights,
} from '@chockmark/core/logbook/formats/importPlan';
import { getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';

/** Reads `csv` on 1 January 2027, on a device at UTC+2. */
export async function readLogbookText(
  csv: string,
  choices?: MatchingChoices,
): Promise<LogbookFile & { presetLabel: string | null; matching: ColumnMatching }> {
  const table = readLogbookTable(new TextEncoder().encode(csv));
  const matching = matchColumns(table, choices);
  const file = await readLogbook(table, matching, { today: '2027-01-01', getUtcOffsetMinutes: () => 120 });
  return { ...file, presetLabel: table.preset?.label ?? null, matching };
}

/** Plans the import of `csv` into an empty app that knows no airfields, unless `context` says otherwise. */
export async function planCsvImport(
  csv: string,
  context: Partial<ImportContext> = {},
): Promise<LogbookImportPlan & { newFlights: Flight[]; totals: Totals }> {
  let idCount = 0;
  const plan = await planLogbookImport(await readLogbookText(csv), {
    existingFlights: [],
    existingAircraft: [],
    findByIdent: () => null,
    createId: () => `id-${++idCount}`,
    now: '2027-01-01T00:00:00.000Z',
    ...context,
  });
  const newFlights = selectNewFlights(plan);
  return { ...plan, newFlights, totals: sumTotals(newFlights.map(getFlightTotals)) };
}
