import { FORMAT_VERSION, migrateDocuments } from '@chockmark/core/migrations/migrateDocuments';
import { z } from 'zod';

import { FLIGHTS_DOCUMENT_PREFIX } from '@/constants/storageKeys';
import type { KeyValueStore } from '@/services/appServices';
import type { Clock } from '@/services/clock';
import { aircraftDocument } from './aircraftRepository';
import { userAirfieldsDocument } from './airfieldRepository';
import { Database } from './database';
import type { DocumentChange, DocumentChanges, DocumentStore } from './documentStore';
import { getFlightsDocument } from './flightRepository';
import { type DocumentContent, parseDocument, serializeDocument } from './recordCodec';
import { settingsDocument } from './settingsRepository';

/** Accepts the records of any document in any format version. */
const UNTYPED_DOCUMENT = { name: 'untyped', schema: z.unknown() };

function createChange(name: string, text: string | null): DocumentChange {
  if (text === null || !name.startsWith(FLIGHTS_DOCUMENT_PREFIX)) return { text };
  const document = getFlightsDocument(name.slice(FLIGHTS_DOCUMENT_PREFIX.length));
  return { text, summary: document.getSummary?.(parseDocument(document, text).records) };
}

/** Returns the changes that bring the store to `FORMAT_VERSION` and give every month its totals. */
async function planMigration(documentStore: DocumentStore): Promise<DocumentChanges> {
  const formatVersion = documentStore.getFormatVersion();
  const contents = new Map<string, DocumentContent>();
  for (const [name, { summary }] of Object.entries(documentStore.getEntries())) {
    if (formatVersion < FORMAT_VERSION || (name.startsWith(FLIGHTS_DOCUMENT_PREFIX) && !summary))
      contents.set(name, parseDocument(UNTYPED_DOCUMENT, (await documentStore.readText(name)) ?? ''));
  }
  const documents = migrateDocuments(
    new Map([...contents].map(([name, { records }]) => [name, records])),
    formatVersion,
  );
  return new Map(
    [...contents].map(([name, { unreadableLines }]) => [
      name,
      createChange(
        name,
        serializeDocument(UNTYPED_DOCUMENT, { records: documents.get(name) ?? [], unreadableLines }),
      ),
    ]),
  );
}

export function createDatabase(keyValueStore: KeyValueStore, clock: Clock): Database {
  return new Database(keyValueStore, clock, planMigration);
}

/** Reads the small documents whose selectors are synchronous. Reads no flights unless the store needs a migration. */
export async function openDatabase(database: Database): Promise<void> {
  await Promise.all([
    database.readRecords(settingsDocument),
    database.readRecords(aircraftDocument),
    database.readRecords(userAirfieldsDocument),
  ]);
}
