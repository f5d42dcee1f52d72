import { assertWithinLimit, createLimitCounter } from '@chockmark/core/backup/backupLimits';
import { Zip, ZipPassThrough } from 'fflate';

export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array): void;
  finishArchive(): void;
}

/**
 * Passes each entry to `writeChunk` as it is added, and retains only its directory record. Entries are
 * not compressed, because deflate in a JavaScript interpreter would take minutes for a career's tracks.
 */
export function createZipWriter(writeChunk: (bytes: Uint8Array) => void, modifiedMs: number): ZipWriter {
  const addFileSize = createLimitCounter('fileSize');
  const addFlightCount = createLimitCounter('entryCount');
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    addFileSize(chunk.length);
    writeChunk(chunk);
  });
  return {
    addEntry(name, bytes) {
      assertWithinLimit('entrySize', bytes.length);
      addFlightCount(1);
      const entry = new ZipPassThrough(name);
      entry.mtime = modifiedMs;
      zip.add(entry);
      entry.push(bytes, true);
    },
    finishArchive: () => zip.end(),
  };
}
