import type { AircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  type ColumnMatching,
  matchColumns,
  type MatchingChoices,
} from '@chockmark/core/logbook/formats/import/columnMatching';
import {
  type LogbookTable,
  MAX_LOGBOOK_BYTE_COUNT,
  readLogbookTable,
} from '@chockmark/core/logbook/formats/import/logbookTable';
import { readLogbook } from '@chockmark/core/logbook/formats/import/readLogbook';
import {
  type LogbookImportPlan,
  planLogbookImport,
  supplementFlight,
} from '@chockmark/core/logbook/formats/importPlan';
import { getFlightTotals, reduceStartingTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import { assertFileSize } from '@chockmark/core/text/fileSize';
import { getDateAt } from '@chockmark/core/time/calendarDate';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { aircraftDocument } from '@/storage/aircraftRepository';
import type { Database } from '@/storage/database';
import { ALL_DATES, changeFlights, readFlights } from '@/storage/flightRepository';
import { readReferencedFlights } from '@/storage/flightSelection';
import { updateRecords } from '@/storage/records';
import { selectSettings, updateSettings } from '@/storage/settingsRepository';

export interface ImportChoices extends MatchingChoices {
  classesByType?: ReadonlyMap<string, AircraftClass>;
}

export interface LogbookPreview {
  table: LogbookTable;
  choices: ImportChoices;
  matching: ColumnMatching;
  plan: LogbookImportPlan;
}

export async function openLogbookFile(file: PickedFile): Promise<LogbookTable> {
  assertFileSize(file.sizeBytes, MAX_LOGBOOK_BYTE_COUNT);
  return readLogbookTable(await file.readBytes(0, file.sizeBytes));
}

/** Returns what importing `table` would add, and changes nothing. */
export async function previewLogbookImport(
  { airfields, database, services: { clock, createId } }: BaseRuntime,
  table: LogbookTable,
  choices: ImportChoices,
  reportProgress?: ReportProgress,
): Promise<LogbookPreview> {
  const matching = matchColumns(table, choices);
  const nowMs = clock.getNowMs();
  const { getUtcOffsetMinutes } = clock;
  const readContext = { today: getDateAt(nowMs, getUtcOffsetMinutes(nowMs)), getUtcOffsetMinutes };
  const file = await readLogbook(table, matching, readContext, scaleProgress(reportProgress, 0, 0.5));
  const context = {
    existingFlights: await readFlights(database, ALL_DATES, scaleProgress(reportProgress, 0.5, 0.6)),
    existingAircraft: await database.readRecords(aircraftDocument),
    findByIdent: (await airfields.loadIndex()).findByIdent,
    createId,
    now: new Date(nowMs).toISOString(),
    classesByType: choices.classesByType,
  };
  return {
    table,
    choices,
    matching,
    plan: await planLogbookImport(file, context, scaleProgress(reportProgress, 0.6, 1)),
  };
}

export interface LogbookImport extends Pick<LogbookImportPlan, 'newAircraft' | 'supplements'> {
  newFlights: readonly Flight[];
  /** Deducts `newFlights` from the starting totals. */
  isInStartingTotals: boolean;
}

/** Stores everything or nothing, and of `newAircraft` only those that are flown. Returns a function that reverts it. */
export function applyLogbookImport(
  database: Database,
  { newFlights, newAircraft, supplements, isInStartingTotals }: LogbookImport,
  reportProgress?: ReportProgress,
): Promise<() => Promise<void>> {
  const flownAircraftIds = new Set(newFlights.map(({ aircraftId }) => aircraftId));
  const addedAircraft = newAircraft.filter(({ id }) => flownAircraftIds.has(id));
  const addedAircraftIds = new Set(addedAircraft.map(({ id }) => id));
  const importedById = new Map(
    supplements.map(({ storedFlight, importedFlight }) => [storedFlight.id, importedFlight]),
  );
  const settings = selectSettings(database.store.getState());
  const deductedTotals = sumTotals(isInStartingTotals ? newFlights.map(getFlightTotals) : []);
  return database.runTransaction(
    async (transaction) => {
      const storedFlights = await readReferencedFlights(
        transaction,
        supplements.map(({ storedFlight }) => storedFlight),
      );
      const supplemented = storedFlights.map((flight) =>
        supplementFlight(flight, importedById.get(flight.id) ?? flight),
      );
      await updateRecords(transaction, aircraftDocument, (aircraftList) => [
        ...aircraftList,
        ...addedAircraft,
      ]);
      await changeFlights(transaction, { added: [...newFlights, ...supplemented] }, reportProgress);
      await updateSettings(transaction, reduceStartingTotals(settings, deductedTotals));
      return () =>
        database.runTransaction(async (undoTransaction) => {
          await changeFlights(undoTransaction, { removed: newFlights, added: storedFlights });
          await updateRecords(undoTransaction, aircraftDocument, (aircraftList) =>
            aircraftList.filter(({ id }) => !addedAircraftIds.has(id)),
          );
          await updateSettings(undoTransaction, reduceStartingTotals(settings, sumTotals([])));
        });
    },
    { onWriteFailure: 'reject' },
  );
}
