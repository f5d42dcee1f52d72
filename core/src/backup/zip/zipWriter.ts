import CRC32 from 'crc-32';
import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { assertWithinLimit, createLimitCounter } from '../backupLimits';
import { COMPRESSION_METHODS } from './zipDirectory';

/** The fastest level, because compression runs in the JavaScript interpreter. */
const DEFLATE_LEVEL = 1;

export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array, method: keyof typeof COMPRESSION_METHODS): void;
  finishArchive(): void;
}

/** Passes each entry to `writeChunk` as it is added, and retains only its directory record. */
export function createZipWriter(writeChunk: (bytes: Uint8Array) => void, modifiedMs: number): ZipWriter {
  const addFileSize = createLimitCounter('fileSize');
  const addDecompressedSize = createLimitCounter('decompressedSize');
  const addEntryCount = createLimitCounter('entryCount');
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    addFileSize(chunk.length);
    writeChunk(chunk);
  });
  return {
    addEntry(name, bytes, method) {
      assertWithinLimit('entrySize', bytes.length);
      addDecompressedSize(bytes.length);
      addEntryCount(1);
      // `Zip` retains every field of an input until the end, which for `ZipDeflate` includes its compressor.
      const input: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: CRC32.buf(bytes),
        compression: COMPRESSION_METHODS[method],
        mtime: modifiedMs,
      };
      zip.add(input);
      const content = method === 'deflate' ? deflateSync(bytes, { level: DEFLATE_LEVEL }) : bytes.slice();
      input.ondata?.(null, content, true);
    },
    finishArchive: () => zip.end(),
  };
}
