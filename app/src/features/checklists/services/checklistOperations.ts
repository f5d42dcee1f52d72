import {
  CHECKLIST_LIMITS,
  type ChecklistContent,
  createChecklist,
} from '@chockmark/core/checklists/checklist';
import { type Library, type LibraryChange, revertChange } from '@chockmark/core/checklists/editing/library';
import { type ChecklistImportMode, mergeImport } from '@chockmark/core/checklists/editing/mergeImport';
import { InputError } from '@chockmark/core/errors';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { getChecklistsDocument, readAircraft } from '@/storage/aircraftRepository';
import type { Database, TransactionOptions } from '@/storage/database';

const { maxChecklistCount } = CHECKLIST_LIMITS;

/** Throws an InputError if the aircraft no longer exists, or `update` exceeds `maxChecklistCount`. */
export function updateChecklists(
  database: Database,
  aircraftId: string,
  update: (library: Library) => Library,
  options?: TransactionOptions,
): Promise<LibraryChange> {
  return database.runTransaction(async (transaction) => {
    await readAircraft(transaction, aircraftId);
    const document = getChecklistsDocument(aircraftId);
    const before = await transaction.readRecords(document);
    const after = update(before);
    if (after.length > Math.max(maxChecklistCount, before.length)) {
      throw new InputError(
        `That would make ${after.length} checklists. The limit is ${maxChecklistCount} per aircraft.`,
      );
    }
    await transaction.writeRecords(document, after);
    return { before, after };
  }, options);
}

/** Stores independent copies of `contents`, completely or not at all. */
export function importChecklists(
  { database, services }: Pick<BaseRuntime, 'database' | 'services'>,
  aircraftId: string,
  contents: readonly ChecklistContent[],
  mode: ChecklistImportMode,
): Promise<LibraryChange> {
  const nowMs = services.clock.getNowMs();
  const imported = contents.map((content) => createChecklist(content, services.createId, nowMs));
  return updateChecklists(database, aircraftId, (library) => mergeImport(library, imported, mode), {
    onWriteFailure: 'reject',
  });
}

export function undoLibraryChange(
  database: Database,
  aircraftId: string,
  change: LibraryChange,
): Promise<LibraryChange> {
  return updateChecklists(database, aircraftId, (library) => revertChange(library, change));
}
