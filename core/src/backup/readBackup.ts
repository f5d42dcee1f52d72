import { groupItems } from '@chockmark/core/groupItems';
import { migrateDocuments } from '@chockmark/core/migrations/migrateDocuments';
import type { StoredDocuments } from '@chockmark/core/migrations/migrationStep';
import type { ReportProgress } from '@chockmark/core/progress';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { getMonth } from '@chockmark/core/time/calendarDate';
import { z } from 'zod';

import type { BackupData } from './backupData';
import { createCorruptBackupError } from './backupErrors';
import { BACKUP_RECORD_SCHEMAS, isBackupFilePath, RECORDS_ENTRY_PATTERN } from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import { createJsonValidator } from './jsonLimits';
import { parseEntryValue, readBackupIndex, readJsonEntry } from './readBackupIndex';
import { readZipEntry } from './zip/readZipEntry';
import type { ByteSource, ZipEntry } from './zip/zipDirectory';

/** A backup whose every entry has been verified. Photos and tracks stay in the archive until they are read. */
export interface Backup {
  createdAt: string;
  data: BackupData;
  history: string[];
  filePaths: string[];
  readFile(path: string): Promise<Uint8Array>;
}

type RecordKind = keyof typeof BACKUP_RECORD_SCHEMAS;

/** The records of each entry, by the aircraft id or month in its name. An entry without one has the key ''. */
type RecordsByKind = { [Kind in RecordKind]: Map<string, z.infer<(typeof BACKUP_RECORD_SCHEMAS)[Kind]>[]> };

async function readDocuments(
  source: ByteSource,
  entries: readonly [name: string, entry: ZipEntry][],
  completeStep: () => Promise<void>,
): Promise<StoredDocuments> {
  assertWithinLimit('documentCount', entries.length);
  assertWithinLimit(
    'recordsSize',
    entries.reduce((sum, [, { size }]) => sum + size, 0),
  );
  const validateJson = createJsonValidator();
  const documents = new Map<string, unknown[]>();
  for (const [name, entry] of entries) {
    const documentName = RECORDS_ENTRY_PATTERN.exec(name)?.[1];
    if (!documentName) throw createCorruptBackupError(`${name} does not belong in a backup`);
    const values = parseEntryValue(
      name,
      await readJsonEntry(source, entry, validateJson),
      z.array(z.unknown()),
    );
    documents.set(documentName, values);
    await completeStep();
  }
  return documents;
}

async function parseDocuments(
  documents: StoredDocuments,
  completeStep: () => Promise<void>,
): Promise<RecordsByKind> {
  const records = {
    settings: new Map(),
    aircraft: new Map(),
    airfields: new Map(),
    checklists: new Map(),
    flights: new Map(),
    history: new Map(),
    unreadable: new Map(),
  };
  for (const [name, values] of documents) {
    const [kind, key = ''] = name.split('/') as [RecordKind, string?];
    records[kind].set(
      key,
      values.map((value) => parseEntryValue<unknown>(`${name}.json`, value, BACKUP_RECORD_SCHEMAS[kind])),
    );
    await completeStep();
  }
  return records;
}

function createBackupData(records: RecordsByKind): BackupData {
  const unreadableRecords = groupItems(records.unreadable.get('') ?? [], ({ documentName }) => documentName);
  return {
    settings: records.settings.get('')?.[0] ?? DEFAULT_SETTINGS,
    aircraft: records.aircraft.get('') ?? [],
    checklistsByAircraftId: records.checklists,
    userAirfields: records.airfields.get('') ?? [],
    flights: [...records.flights.values()].flat(),
    unreadableLinesByDocument: new Map(
      [...unreadableRecords].map(([documentName, group]) => [documentName, group.map(({ line }) => line)]),
    ),
  };
}

function validateBackupData(data: BackupData): void {
  assertWithinLimit('documentCount', new Set(data.flights.map(({ date }) => getMonth(date))).size);
  assertWithinLimit('documentCount', data.unreadableLinesByDocument.size);
  for (const records of [
    data.aircraft,
    data.userAirfields,
    data.flights,
    ...data.checklistsByAircraftId.values(),
  ]) {
    if (new Set(records.map(({ id }) => id)).size < records.length) {
      throw createCorruptBackupError('it contains a record twice');
    }
  }
}

/** Reads the records and verifies every file. Throws an InputError with the reason if anything is wrong. */
export async function readBackup(source: ByteSource, reportProgress?: ReportProgress): Promise<Backup> {
  const { formatVersion, createdAt, entriesByName } = await readBackupIndex(source);
  const fileEntries = new Map([...entriesByName].filter(([name]) => isBackupFilePath(name)));
  const recordsEntries = [...entriesByName].filter(([name]) => !fileEntries.has(name));
  // A records entry counts twice: it is read, then parsed.
  const stepCount = entriesByName.size + recordsEntries.length;
  let completedCount = 0;
  const completeStep = async (): Promise<void> => reportProgress?.(++completedCount / stepCount);

  const documents = await readDocuments(source, recordsEntries, completeStep);
  const records = await parseDocuments(migrateDocuments(documents, formatVersion), completeStep);
  const data = createBackupData(records);
  validateBackupData(data);
  for (const entry of fileEntries.values()) {
    await readZipEntry(source, entry);
    await completeStep();
  }
  return {
    createdAt,
    data,
    history: records.history.get('')?.[0] ?? [],
    filePaths: [...fileEntries.keys()],
    async readFile(path) {
      const entry = fileEntries.get(path);
      if (!entry) throw new RangeError(`path must be one of filePaths, got ${JSON.stringify(path)}`);
      return readZipEntry(source, entry);
    },
  };
}
