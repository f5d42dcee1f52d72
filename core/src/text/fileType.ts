import { decodeLatin1 } from './decodeText';

/** Long enough for the name of the first entry of a ZIP archive, and usually of several. */
const SIGNATURE_BYTE_COUNT = 4096;

/** Patterns for the leading bytes, read as Latin-1. The first match applies. */
const FILE_SIGNATURES = [
  [
    'a photo',
    /^(?:\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei[cx]|mif1|avif)|II\*\0|MM\0\*)/s,
  ],
  ['a PDF', /^%PDF-/],
  ['a spreadsheet workbook', /^PK\x03\x04.*(?:xl\/|opendocument\.spreadsheet)/s],
  ['a word processor document', /^(?:PK\x03\x04.*(?:word\/|opendocument\.text)|\{\\rtf)/s],
  ['an office document', /^(?:\xD0\xCF\x11\xE0|PK\x03\x04.*(?:\[Content_Types\]|docProps\/|\.iwa))/s],
  ['a compressed archive', /^(?:PK\x03\x04|\x1F\x8B)/],
] as const;

export type BinaryFileDescription = (typeof FILE_SIGNATURES)[number][0];

/** Returns a phrase that completes "This file is …" for a file type that is chosen by mistake, or null. */
export function describeBinaryFile(bytes: Uint8Array): BinaryFileDescription | null {
  const signature = decodeLatin1(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return FILE_SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0] ?? null;
}
