import { BACKUP_MIME_TYPE } from '@chockmark/core/backup/backupFormat';
import { writeBackup } from '@chockmark/core/backup/writeBackup';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import { getDateAt } from '@chockmark/core/time/calendarDate';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { createSnapshot } from '@/storage/snapshot';
import { createNeededFilePredicate, listStoredFiles } from '@/storage/storedFiles';

export async function shareBackup(
  { database, services }: Pick<BaseRuntime, 'database' | 'services'>,
  reportProgress?: ReportProgress,
): Promise<void> {
  const { clock, fileExchange, fileStore } = services;
  const data = await createSnapshot(database, scaleProgress(reportProgress, 0, 0.1));
  const filePaths = (await listStoredFiles(fileStore)).filter(createNeededFilePredicate(data));
  const createdMs = clock.getNowMs();
  const content = { data, createdMs, filePaths, readFile: (path: string) => fileStore.readFile(path) };
  await fileExchange.shareFile({
    name: `chockmark-backup-${getDateAt(createdMs, clock.getUtcOffsetMinutes(createdMs))}.zip`,
    mimeType: BACKUP_MIME_TYPE,
    writeContent: (writeChunk) => writeBackup(content, writeChunk, scaleProgress(reportProgress, 0.1, 1)),
  });
}
