import { aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { airfieldSchema } from '@chockmark/core/airfields/airfield';
import { checklistSchema } from '@chockmark/core/checklists/checklist';
import { flightSchema } from '@chockmark/core/logbook/flight';
import { settingsSchema } from '@chockmark/core/settings/settings';
import { decodeLatin1 } from '@chockmark/core/text/decodeText';
import { z } from 'zod';

import { BACKUP_LIMITS } from './backupLimits';

export const BACKUP_MIME_TYPE = 'application/zip';
export const INDEX_ENTRY_NAME = 'chockmark-backup.json';
const MAX_ENTRY_NAME_LENGTH = 200;

export const backupVersionSchema = z.object({ formatVersion: z.int().positive() });

export const backupIndexSchema = backupVersionSchema.extend({
  createdAt: z.iso.datetime(),
  /** Every other entry, so that one that is missing from the archive is noticed. */
  entryNames: z
    .array(z.unknown())
    .max(BACKUP_LIMITS.entryCount.max)
    .pipe(z.array(z.string().max(MAX_ENTRY_NAME_LENGTH))),
});

/** True for a ZIP archive whose `leadingBytes` name an entry of a backup. */
export function isBackupFile(leadingBytes: Uint8Array): boolean {
  return /^PK\x03\x04.*(?:chockmark-backup|(?:settings|aircraft|flights\/\d{4}-\d\d)\.json|tracks\/[\w-]+\.track)/s.test(
    decodeLatin1(leadingBytes),
  );
}

/** Admits one file name in `photos/` or `tracks/`, and therefore no path traversal. */
const FILE_PATH_PATTERN = /^(?:photos|tracks)\/[\w-][\w.-]{0,127}$/;

export function isBackupFilePath(path: string): boolean {
  return FILE_PATH_PATTERN.test(path);
}

/** An aircraft id becomes part of a storage key. */
const AIRCRAFT_ID_SOURCE = '[\\w-]{1,64}';
const DOCUMENT_NAME_SOURCE = `settings|aircraft|airfields|checklists/${AIRCRAFT_ID_SOURCE}|flights/\\d{4}-\\d\\d`;

export const RECORDS_ENTRY_PATTERN = new RegExp(`^(${DOCUMENT_NAME_SOURCE}|history|unreadable)\\.json$`);

const filePathSchema = z.string().regex(FILE_PATH_PATTERN).nullable();

/** The one record of the history document; see history.ts. */
export const historySchema = z.array(z.string().max(16));

/** The schemas of the stored records, restricted in every field that becomes a path or a key. */
export const BACKUP_RECORD_SCHEMAS = {
  settings: settingsSchema,
  aircraft: aircraftSchema.extend({
    id: z.string().regex(new RegExp(`^${AIRCRAFT_ID_SOURCE}$`)),
    photoPath: filePathSchema,
  }),
  airfields: airfieldSchema,
  checklists: checklistSchema,
  flights: flightSchema.extend({ trackPath: filePathSchema.default(null) }),
  history: historySchema,
  unreadable: z.object({
    documentName: z.string().regex(new RegExp(`^(?:${DOCUMENT_NAME_SOURCE})$`)),
    line: z.string(),
  }),
};
