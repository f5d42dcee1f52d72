import {
  createCorruptBackupError,
  createForeignFileError,
  createTruncatedFileError,
} from '@chockmark/core/backup/backupErrors';
import { assertWithinLimit, createLimitCounter } from '@chockmark/core/backup/backupLimits';
import { decodeLatin1 } from '@chockmark/core/text/decodeText';
import { describeBinaryFile } from '@chockmark/core/text/fileType';

export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  /** Signed, as the `crc-32` package returns it. */
  crc: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
}

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const FILE_TYPE_PREFIX_SIZE = 4096;

export async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  const availableLength = Math.min(length, source.sizeBytes - offset);
  const bytes = availableLength > 0 ? await source.readBytes(offset, availableLength) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function hasRecordAt(
  view: DataView,
  offset: number,
  record: { signature: number; size: number },
): boolean {
  return offset + record.size <= view.byteLength && view.getUint32(offset, true) === record.signature;
}

function getBytes(view: DataView, offset: number, length: number): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(offset, offset + length);
}

async function locateDirectory(
  source: ByteSource,
): Promise<{ entryCount: number; size: number; offset: number }> {
  const tailSize = Math.min(source.sizeBytes, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await readView(source, source.sizeBytes - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset--) {
    if (!hasRecordAt(tail, offset, END_RECORD)) continue;
    return {
      entryCount: tail.getUint16(offset + 10, true),
      size: tail.getUint32(offset + 12, true),
      offset: tail.getUint32(offset + 16, true),
    };
  }
  const prefix = await source.readBytes(0, FILE_TYPE_PREFIX_SIZE);
  throw 'PK\x03\x04'.startsWith(decodeLatin1(prefix.subarray(0, 4)))
    ? createTruncatedFileError()
    : createForeignFileError(describeBinaryFile(prefix));
}

function parseDirectory(directory: DataView, entryCount: number): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let offset = 0; entries.length < entryCount;) {
    if (!hasRecordAt(directory, offset, DIRECTORY_HEADER)) {
      throw createCorruptBackupError('its table of contents cannot be read');
    }
    const nameLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    entries.push({
      name: decoder.decode(getBytes(directory, offset + DIRECTORY_HEADER.size, nameLength)),
      isCompressed: directory.getUint16(offset + 10, true) !== 0,
      crc: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      localHeaderOffset: directory.getUint32(offset + 42, true),
    });
    offset += DIRECTORY_HEADER.size + nameLength + extraLength + commentLength;
  }
  return entries;
}

/**
 * Reads the central directory, for random access to the entries. fflate's streaming `Unzip`
 * is unsuitable: it verifies no CRC, and ends an entry at any four content bytes that equal a signature.
 */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  assertWithinLimit('fileSize', source.sizeBytes);
  const { entryCount, size, offset } = await locateDirectory(source);
  assertWithinLimit('entryCount', entryCount);
  assertWithinLimit('entrySize', size);
  return parseDirectory(await readView(source, offset, size), entryCount);
}

/** Applies the size limits to the declared sizes, to which `readZipEntry` then holds the content. */
export function assertEntrySizes(entries: readonly ZipEntry[]): void {
  // Entries can overlap, so the size of the file does not bound this sum.
  const addCompressedSize = createLimitCounter('fileSize');
  const addDecompressedSize = createLimitCounter('decompressedSize');
  for (const { size, compressedSize } of entries) {
    assertWithinLimit('entrySize', Math.max(size, compressedSize));
    addCompressedSize(compressedSize);
    addDecompressedSize(size);
  }
}
