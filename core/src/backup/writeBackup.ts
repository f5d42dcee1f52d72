import { groupItems } from '@chockmark/core/groupItems';
import { compactFlight } from '@chockmark/core/logbook/compactFlight';
import { FORMAT_VERSION } from '@chockmark/core/migrations/migrateDocuments';
import type { ReportProgress } from '@chockmark/core/progress';
import { getMonth } from '@chockmark/core/time/calendarDate';

import type { BackupData } from './backupData';
import { INDEX_ENTRY_NAME, isBackupFilePath } from './backupFormat';
import { createLimitCounter } from './backupLimits';
import { createJsonValidator } from './jsonLimits';
import { createZipWriter } from './zip/zipWriter';

export interface BackupContent {
  data: BackupData;
  history: readonly string[];
  createdMs: number;
  filePaths: readonly string[];
  /** Returns null for a file that no longer exists, which is left out. */
  readFile(path: string): Promise<Uint8Array | null>;
}

/** The records are produced on demand, so that no step handles the whole log. */
type RecordsEntry = [name: string, getRecords: () => readonly unknown[]];

function listRecordsEntries(data: BackupData, history: readonly string[]): RecordsEntry[] {
  const flightsByMonth = groupItems(data.flights, ({ date }) => getMonth(date));
  const unreadableRecords = [...data.unreadableLinesByDocument].flatMap(([documentName, lines]) =>
    lines.map((line) => ({ documentName, line })),
  );
  return [
    ['settings.json', () => [data.settings]],
    ['aircraft.json', () => data.aircraft],
    ['airfields.json', () => data.userAirfields],
    ['history.json', () => [history]],
    ['unreadable.json', () => unreadableRecords],
    ...[...data.checklistsByAircraftId].map(([aircraftId, checklists]): RecordsEntry => [
      `checklists/${aircraftId}.json`,
      () => checklists,
    ]),
    ...[...flightsByMonth].map(([month, flights]): RecordsEntry => [
      `flights/${month}.json`,
      () => flights.map(compactFlight),
    ]),
  ];
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Streams a backup to `writeChunk`, holding one photo or track in memory at a time. */
export async function writeBackup(
  { data, history, createdMs, filePaths, readFile }: BackupContent,
  writeChunk: (bytes: Uint8Array) => void,
  reportProgress?: ReportProgress,
): Promise<void> {
  const zip = createZipWriter(writeChunk, createdMs);
  const recordsEntries = listRecordsEntries(data, history);
  const entryNames: string[] = [];
  const addEntry = async (name: string, bytes: Uint8Array): Promise<void> => {
    zip.addEntry(name, bytes);
    entryNames.push(name);
    await reportProgress?.(entryNames.length / (recordsEntries.length + filePaths.length));
  };

  const addDocumentCount = createLimitCounter('documentCount');
  const validateJson = createJsonValidator();
  const addRecordsSize = createLimitCounter('recordsSize');
  for (const [name, getRecords] of recordsEntries) {
    const bytes = encodeJson(getRecords());
    addDocumentCount(1);
    validateJson(bytes);
    addRecordsSize(bytes.length);
    await addEntry(name, bytes);
  }
  for (const path of filePaths.filter(isBackupFilePath)) {
    const bytes = await readFile(path);
    if (bytes) await addEntry(path, bytes);
  }
  const createdAt = new Date(createdMs).toISOString();
  zip.addEntry(INDEX_ENTRY_NAME, encodeJson({ formatVersion: FORMAT_VERSION, createdAt, entryNames }));
  zip.finishArchive();
}
