import {
  type LogbookImportPlan,
  planLogbookImport,
  reduceStartingTotals,
} from '@chockmark/core/logbook/formats/importPlan';
import { MAX_LOGBOOK_BYTE_COUNT, readLogbook } from '@chockmark/core/logbook/formats/readLogbook';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import { assertFileSize } from '@chockmark/core/text/fileSize';
import type { DateOrder } from '@chockmark/core/time/parseDate';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { aircraftDocument } from '@/storage/aircraftRepository';
import type { Database } from '@/storage/database';
import { ALL_DATES, changeFlights, readFlights } from '@/storage/flightRepository';
import { updateRecords } from '@/storage/records';
import { selectSettings, updateSettings } from '@/storage/settingsRepository';

/** Returns what importing `file` would add, and changes nothing. */
export async function previewLogbookImport(
  { airfields, database, services }: BaseRuntime,
  file: PickedFile,
  dateOrder?: DateOrder,
  reportProgress?: ReportProgress,
): Promise<LogbookImportPlan> {
  assertFileSize(file.sizeBytes, MAX_LOGBOOK_BYTE_COUNT);
  const bytes = await file.readBytes(0, file.sizeBytes);
  const logbookFile = await readLogbook(bytes, dateOrder, scaleProgress(reportProgress, 0, 0.4));
  const context = {
    existingFlights: await readFlights(database, ALL_DATES, scaleProgress(reportProgress, 0.4, 0.5)),
    existingAircraft: await database.readRecords(aircraftDocument),
    findByIdent: (await airfields.loadIndex()).findByIdent,
    createId: services.createId,
    now: new Date(services.clock.getNowMs()).toISOString(),
  };
  return planLogbookImport(logbookFile, context, scaleProgress(reportProgress, 0.5, 1));
}

/** Stores all of `plan` or nothing. With `isInStartingTotals`, its flights are deducted from the starting totals. */
export function applyLogbookImport(
  database: Database,
  plan: LogbookImportPlan,
  { isInStartingTotals }: { isInStartingTotals: boolean },
  reportProgress?: ReportProgress,
): Promise<void> {
  return database.runTransaction(
    async (transaction) => {
      await updateRecords(transaction, aircraftDocument, (aircraftList) => [
        ...aircraftList,
        ...plan.newAircraft,
      ]);
      await changeFlights(transaction, { added: plan.newFlights }, reportProgress);
      if (isInStartingTotals) {
        await updateSettings(
          transaction,
          reduceStartingTotals(selectSettings(database.store.getState()), plan.totals),
        );
      }
    },
    { onWriteFailure: 'reject' },
  );
}
