import type { BackupData } from '@chockmark/core/backup/backupData';

import {
  DOCUMENT_NAMES,
  FLIGHTS_DOCUMENT_PREFIX,
  PHOTO_DIRECTORY,
  TRACK_DIRECTORY,
} from '@/constants/storageKeys';
import type { FileStore } from '@/services/fileStore';

/** Returns the paths of all photos and tracks. The running flight and the outbox have directories of their own. */
export async function listStoredFiles(fileStore: FileStore): Promise<string[]> {
  return [...(await fileStore.listFiles(PHOTO_DIRECTORY)), ...(await fileStore.listFiles(TRACK_DIRECTORY))];
}

export function getReferencedPaths({ aircraft, flights }: BackupData): Set<string> {
  return new Set([
    ...aircraft.flatMap(({ photoPath }) => photoPath ?? []),
    ...flights.flatMap(({ trackPath }) => trackPath ?? []),
  ]);
}

/** The path in an unreadable record may be its damaged part, so such a record needs every file of its kind. */
export function createNeededFilePredicate(data: BackupData): (path: string) => boolean {
  const referencedPaths = getReferencedPaths(data);
  const corruptDocumentNames = [...data.unreadableLinesByDocument.keys()];
  const needsAllPhotos = corruptDocumentNames.includes(DOCUMENT_NAMES.aircraft);
  const needsAllTracks = corruptDocumentNames.some((name) => name.startsWith(FLIGHTS_DOCUMENT_PREFIX));
  return (path) =>
    referencedPaths.has(path) || (path.startsWith(PHOTO_DIRECTORY) ? needsAllPhotos : needsAllTracks);
}

/** A failure is ignored, because a later sweep finds the file again. */
export async function removeFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) await fileStore.removeFile(path).catch(() => undefined);
}
