import type { RestorePlan } from '@chockmark/core/backup/restore/restorePlan';
import type { ReportProgress } from '@chockmark/core/progress';

import { CHECKLISTS_DOCUMENT_PREFIX, FLIGHTS_DOCUMENT_PREFIX } from '@/constants/storageKeys';
import { aircraftDocument, getChecklistsDocument } from '@/storage/aircraftRepository';
import { userAirfieldsDocument } from '@/storage/airfieldRepository';
import type { Transaction } from '@/storage/database';
import { changeFlights, getFlightsDocument } from '@/storage/flightRepository';
import type { DocumentDefinition } from '@/storage/recordCodec';
import { settingsDocument } from '@/storage/settingsRepository';

function getDocumentByName(name: string): DocumentDefinition<unknown> {
  const document = [
    settingsDocument,
    aircraftDocument,
    userAirfieldsDocument,
    getChecklistsDocument(name.slice(CHECKLISTS_DOCUMENT_PREFIX.length)),
    getFlightsDocument(name.slice(FLIGHTS_DOCUMENT_PREFIX.length)),
  ].find((candidate) => candidate.name === name);
  if (!document) throw new RangeError(`name must be a backed-up document, got ${JSON.stringify(name)}`);
  return document;
}

export async function writeRestoredRecords(
  transaction: Transaction,
  { result, flightChanges }: RestorePlan,
  reportProgress: ReportProgress,
): Promise<void> {
  await transaction.writeRecords(settingsDocument, [result.settings]);
  await transaction.writeRecords(aircraftDocument, result.aircraft);
  await transaction.writeRecords(userAirfieldsDocument, result.userAirfields);
  for (const [aircraftId, checklists] of result.checklistsByAircraftId) {
    await transaction.writeRecords(getChecklistsDocument(aircraftId), checklists);
  }
  await changeFlights(transaction, flightChanges, reportProgress);
  for (const [name, lines] of result.unreadableLinesByDocument) {
    await transaction.addUnreadableLines(getDocumentByName(name), lines);
  }
}
