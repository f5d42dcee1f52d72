import { createCorruptBackupError } from '@chockmark/core/backup/backupErrors';
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { type ByteSource, hasRecordAt, LOCAL_HEADER, readView, type ZipEntry } from './zipDirectory';

/** Deflate expands at most 1,032 times, which bounds the output of one step to 17 MB. */
const INFLATE_STEP_SIZE = 16_384;
/**
 * A stored block yields its 64 KiB only when complete. Further steps without output are trailing
 * garbage, which the inflater would copy again at every step.
 */
const MAX_IDLE_STEP_COUNT = 5;

/** Returns null if `compressed` is invalid, or as soon as its output exceeds `maxSize`. */
function inflateBytes(compressed: Uint8Array, maxSize: number): Uint8Array | null {
  const output = new Uint8Array(maxSize);
  let outputSize = 0;
  let idleStepCount = 0;
  const inflater = new Inflate((chunk) => {
    idleStepCount = chunk.length === 0 ? idleStepCount + 1 : 0;
    output.set(chunk, outputSize);
    outputSize += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_STEP_SIZE) {
      const end = offset + INFLATE_STEP_SIZE;
      inflater.push(compressed.subarray(offset, end), end >= compressed.length);
      if (idleStepCount > MAX_IDLE_STEP_COUNT) return null;
    }
    return output.subarray(0, outputSize);
  } catch {
    return null;
  }
}

async function readEntryContent(source: ByteSource, entry: ZipEntry): Promise<Uint8Array | null> {
  const header = await readView(source, entry.localHeaderOffset, LOCAL_HEADER.size);
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) return null;
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const contentOffset = entry.localHeaderOffset + LOCAL_HEADER.size + nameLength + extraLength;
  const bytes = await source.readBytes(contentOffset, entry.compressedSize);
  return entry.isCompressed ? inflateBytes(bytes, entry.size) : bytes;
}

/** Returns the content of `entry` after verifying its size and CRC. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await readEntryContent(source, entry);
  if (bytes?.length !== entry.size || CRC32.buf(bytes) !== entry.crc) {
    throw createCorruptBackupError(`${entry.name} has changed since it was saved`);
  }
  return bytes;
}
