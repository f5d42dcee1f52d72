import { aircraftDocument } from './aircraftRepository';
import { userAirfieldsDocument } from './airfieldRepository';
import type { Database } from './database';
import { getFlightsDocument, listMonths } from './flightRepository';
import { updateRecords } from './records';
import { settingsDocument } from './settingsRepository';

/** Recomputes the subtotals that a rebuilt manifest lacks. */
async function restoreSubtotals(database: Database): Promise<void> {
  const { subtotals } = database.store.getState();
  const documents = listMonths(database)
    .map(getFlightsDocument)
    .filter(({ name }) => !subtotals[name]);
  await database.runTransaction(async (transaction) => {
    for (const document of documents) await updateRecords(transaction, document, (flights) => flights);
  });
}

/** Reads the manifest and the small documents whose selectors are synchronous. Reads no flights. */
export async function openDatabase(database: Database): Promise<void> {
  await database.loadManifest();
  await Promise.all([
    database.readRecords(settingsDocument),
    database.readRecords(aircraftDocument),
    database.readRecords(userAirfieldsDocument),
    restoreSubtotals(database),
  ]);
}
