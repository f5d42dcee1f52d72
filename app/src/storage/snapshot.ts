import type { BackupData } from '@chockmark/core/backup/backupData';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { ReportProgress } from '@chockmark/core/progress';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';

import { CHECKLISTS_DOCUMENT_PREFIX } from '@/constants/storageKeys';
import { aircraftDocument, getChecklistsDocument } from './aircraftRepository';
import { userAirfieldsDocument } from './airfieldRepository';
import type { Database, DatabaseReader, Transaction } from './database';
import { readFlights } from './flightRepository';
import { settingsDocument } from './settingsRepository';

async function readAllChecklists(reader: DatabaseReader): Promise<BackupData['checklistsByAircraftId']> {
  const checklistsByAircraftId = new Map<string, readonly Checklist[]>();
  for (const name of reader.listDocumentNames().sort()) {
    if (!name.startsWith(CHECKLISTS_DOCUMENT_PREFIX)) continue;
    const aircraftId = name.slice(CHECKLISTS_DOCUMENT_PREFIX.length);
    checklistsByAircraftId.set(aircraftId, await reader.readRecords(getChecklistsDocument(aircraftId)));
  }
  return checklistsByAircraftId;
}

export async function readAllRecords(transaction: Transaction): Promise<BackupData> {
  const unreadableLinesByDocument = new Map<string, readonly string[]>();
  const reader: DatabaseReader = {
    ...transaction,
    async readRecords(document) {
      const { records, unreadableLines } = await transaction.readContent(document);
      if (unreadableLines.length > 0) unreadableLinesByDocument.set(document.name, unreadableLines);
      return records;
    },
  };
  return {
    settings: (await reader.readRecords(settingsDocument))[0] ?? DEFAULT_SETTINGS,
    aircraft: await reader.readRecords(aircraftDocument),
    checklistsByAircraftId: await readAllChecklists(reader),
    userAirfields: await reader.readRecords(userAirfieldsDocument),
    flights: await readFlights(reader),
    unreadableLinesByDocument,
  };
}

/** Returns the pilot's records as of one instant, including changes whose write has failed so far. */
export async function createSnapshot(
  database: Database,
  reportProgress?: ReportProgress,
): Promise<BackupData> {
  // Filling the cache first keeps the transaction short, so that it does not delay a running flight's writes.
  await readFlights(database, undefined, reportProgress);
  return database.runTransaction(readAllRecords);
}
