import { InputError } from '@chockmark/core/errors';
import { FORMAT_VERSION } from '@chockmark/core/migrations/migrateDocuments';
import type { z } from 'zod';

import { createCorruptBackupError, createForeignFileError } from './backupErrors';
import { backupIndexSchema, backupVersionSchema, INDEX_ENTRY_NAME } from './backupFormat';
import { createJsonValidator } from './jsonLimits';
import { readZipEntry } from './zip/readZipEntry';
import { assertEntrySizes, type ByteSource, readZipDirectory, type ZipEntry } from './zip/zipDirectory';

export interface BackupIndex {
  formatVersion: number;
  createdAt: string;
  /** The archive's entry for each name that the index lists. Other entries are ignored. */
  entriesByName: ReadonlyMap<string, ZipEntry>;
}

export async function readJsonEntry(
  source: ByteSource,
  entry: ZipEntry,
  validateJson = createJsonValidator(),
): Promise<unknown> {
  const bytes = await readZipEntry(source, entry);
  validateJson(bytes);
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw createCorruptBackupError(`${entry.name} cannot be read`);
  }
}

export function parseEntryValue<Value>(entryName: string, value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldName = result.error.issues[0]?.path[0] ?? 'content';
  throw createCorruptBackupError(`${entryName} has an invalid ${String(fieldName)}`);
}

export async function readBackupIndex(source: ByteSource): Promise<BackupIndex> {
  const entries = await readZipDirectory(source);
  // A backup that a file manager unpacked and compressed again lies in a directory.
  const indexEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${INDEX_ENTRY_NAME}`));
  if (!indexEntry) throw createForeignFileError(null);
  assertEntrySizes(entries);

  const index = await readJsonEntry(source, indexEntry);
  if (parseEntryValue(INDEX_ENTRY_NAME, index, backupVersionSchema).formatVersion > FORMAT_VERSION) {
    throw new InputError(
      'This backup was made by a newer version of Chockmark. Update the app to restore it.',
    );
  }
  const { formatVersion, createdAt, entryNames } = parseEntryValue(
    INDEX_ENTRY_NAME,
    index,
    backupIndexSchema,
  );

  const directoryPrefix = indexEntry.name.slice(0, -INDEX_ENTRY_NAME.length);
  const archiveEntries = new Map(entries.map((entry) => [entry.name, entry]));
  const entriesByName = new Map<string, ZipEntry>();
  for (const name of entryNames) {
    const entry = archiveEntries.get(directoryPrefix + name);
    if (!entry) throw createCorruptBackupError(`${name} is missing`);
    entriesByName.set(name, entry);
  }
  return { formatVersion, createdAt, entriesByName };
}
