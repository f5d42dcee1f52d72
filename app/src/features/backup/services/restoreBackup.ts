import { type Backup, readBackup } from '@chockmark/core/backup/readBackup';
import {
  type BackupComparison,
  compareBackup,
  type RestorePlan,
} from '@chockmark/core/backup/restore/restorePlan';
import { InputError } from '@chockmark/core/errors';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import isEqual from 'fast-deep-equal/es6';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { recordingDocument } from '@/runtime/recorder/recordingPersistence';
import type { PickedFile } from '@/services/fileExchange';
import type { FileStore } from '@/services/fileStore';
import { updateBackupReminder } from '@/storage/backupReminderRepository';
import { type Transaction, WRITE_FAILURE_MESSAGE } from '@/storage/database';
import { createSnapshot, readAllRecords } from '@/storage/snapshot';
import {
  createNeededFilePredicate,
  getReferencedPaths,
  listStoredFiles,
  removeFiles,
} from '@/storage/storedFiles';
import { readHistory, writeHistory } from './backupHistory';
import { writeRestoredRecords } from './restoreRecords';

export const ACTIVE_RECORDING_MESSAGE =
  'End the running flight first: a restore can change its checklists and entries.';

type RestoreRuntime = Pick<BaseRuntime, 'database' | 'services'>;

export interface OpenedBackup {
  backup: Backup;
  comparison: BackupComparison;
  /** Files that the local records refer to and that only the backup still has. */
  recoverableFileCount: number;
}

/** Verifies all of `file` and compares it with the local data. Changes nothing. */
export async function openBackup(
  { database, services }: RestoreRuntime,
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<OpenedBackup> {
  const backup = await readBackup(file, scaleProgress(reportProgress, 0, 0.75));
  const local = await createSnapshot(database, scaleProgress(reportProgress, 0.75, 0.85));
  const comparison = await compareBackup(
    { local, backup: backup.data },
    { local: await readHistory(database), backup: backup.history },
    scaleProgress(reportProgress, 0.85, 1),
  );
  const referencedPaths = getReferencedPaths(local);
  const absentPaths = await listAbsentFiles(services.fileStore, backup);
  return {
    backup,
    comparison,
    recoverableFileCount: absentPaths.filter((path) => referencedPaths.has(path)).length,
  };
}

/** A file's content never changes, so one that is already stored is not written again. */
async function listAbsentFiles(fileStore: FileStore, backup: Backup): Promise<string[]> {
  const storedPaths = new Set(await listStoredFiles(fileStore));
  return backup.filePaths.filter((path) => !storedPaths.has(path));
}

async function assertRestorable(transaction: Transaction, { local }: BackupComparison): Promise<void> {
  if ((await transaction.readRecords(recordingDocument)).length > 0)
    throw new InputError(ACTIVE_RECORDING_MESSAGE);
  if (!isEqual(await readAllRecords(transaction), local)) {
    throw new InputError('Your data has changed since this preview. Cancel, and choose the backup again.');
  }
}

/** Applies all of `plan` or nothing: the new files are written first, then one commit makes records refer to them. */
export async function restoreBackup(
  { database, services: { fileStore } }: RestoreRuntime,
  { backup, comparison }: OpenedBackup,
  plan: RestorePlan,
  reportProgress?: ReportProgress,
): Promise<void> {
  const isNeeded = createNeededFilePredicate(plan.result);
  const replacedPaths = [...getReferencedPaths(comparison.local)].filter((path) => !isNeeded(path));
  const reportFileProgress = scaleProgress(reportProgress, 0, 0.8);
  const writtenPaths: string[] = [];

  const applyPlan = async (transaction: Transaction): Promise<void> => {
    await assertRestorable(transaction, comparison);
    const newPaths = (await listAbsentFiles(fileStore, backup)).filter(isNeeded);
    for (const path of newPaths) {
      writtenPaths.push(path);
      await fileStore.writeFile(path, await backup.readFile(path)).catch((cause: unknown) => {
        throw new InputError(WRITE_FAILURE_MESSAGE, { cause });
      });
      await reportFileProgress(writtenPaths.length / newPaths.length);
    }
    await writeRestoredRecords(transaction, plan, scaleProgress(reportProgress, 0.8, 1));
    await writeHistory(transaction, comparison.mergedHistory);
    const addedCount = plan.result.flights.length - comparison.local.flights.length;
    await updateBackupReminder(transaction, ({ backedUpCount }) => ({
      backedUpCount: backedUpCount + addedCount,
    }));
    transaction.addCleanup(() => removeFiles(fileStore, replacedPaths));
  };
  try {
    await database.runTransaction(applyPlan, { onWriteFailure: 'reject' });
  } catch (error) {
    await removeFiles(fileStore, writtenPaths);
    throw error;
  }
}
