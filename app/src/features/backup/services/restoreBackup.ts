import { type Backup, readBackup } from '@chockmark/core/backup/readBackup';
import {
  type BackupComparison,
  compareBackup,
  type RestorePlan,
} from '@chockmark/core/backup/restore/restorePlan';
import { InputError } from '@chockmark/core/errors';
import isEqual from 'fast-deep-equal/es6';

import { runDocument } from '@/features/flight/services/runPersistence';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { PickedFile } from '@/services/files/fileExchange';
import type { FileStore } from '@/services/files/fileStore';
import { type Transaction, WRITE_FAILURE_MESSAGE } from '@/storage/database';
import { createSnapshot, readAllRecords } from '@/storage/snapshot';
import {
  createNeededFilePredicate,
  getReferencedPaths,
  listStoredFiles,
  removeFiles,
} from '@/storage/storedFiles';
import { type ReportProgress, scaleProgress } from '@/utils/progress';
import { runBatchJob } from '@/utils/runBatchJob';
import { writeRestoredRecords } from './restoreRecords';

export const RUNNING_FLIGHT_MESSAGE =
  'End the running flight first: a restore can change its checklists and entries.';

type RestoreRuntime = Pick<BaseRuntime, 'database' | 'services'>;

export interface OpenedBackup {
  backup: Backup;
  comparison: BackupComparison;
  /** Files that the phone's records refer to and that only the backup still has. */
  recoverableFileCount: number;
}

/** Verifies all of `file` and compares it with the phone. Changes nothing. */
export async function openBackup(
  { database, services }: RestoreRuntime,
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<OpenedBackup> {
  const backup = await readBackup(file, scaleProgress(reportProgress, 0, 0.85));
  const phone = await createSnapshot(database, scaleProgress(reportProgress, 0.85, 0.95));
  const comparison = await runBatchJob(
    compareBackup(phone, backup.data),
    scaleProgress(reportProgress, 0.95, 1),
  );
  const referencedPaths = getReferencedPaths(phone);
  const absentPaths = await listAbsentFiles(services.fileStore, backup);
  return {
    backup,
    comparison,
    recoverableFileCount: absentPaths.filter((path) => referencedPaths.has(path)).length,
  };
}

/** A file's content never changes, so one that the phone already has is not written again. */
async function listAbsentFiles(fileStore: FileStore, backup: Backup): Promise<string[]> {
  const storedPaths = new Set(await listStoredFiles(fileStore));
  return backup.filePaths.filter((path) => !storedPaths.has(path));
}

async function assertRestorable(transaction: Transaction, { phone }: BackupComparison): Promise<void> {
  if ((await transaction.readRecords(runDocument)).length > 0) throw new InputError(RUNNING_FLIGHT_MESSAGE);
  if (!isEqual(await readAllRecords(transaction), phone)) {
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
  const replacedPaths = [...getReferencedPaths(comparison.phone)].filter((path) => !isNeeded(path));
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
    transaction.addCleanup(() => removeFiles(fileStore, replacedPaths));
  };
  try {
    await database.runTransaction(applyPlan, { onWriteFailure: 'reject' });
  } catch (error) {
    await removeFiles(fileStore, writtenPaths);
    throw error;
  }
}
