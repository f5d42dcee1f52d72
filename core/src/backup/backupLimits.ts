import { InputError } from '@chockmark/core/errors';
import { BYTES_PER_MEGABYTE, formatMegabytes } from '@chockmark/core/text/fileSize';

/** The writer and the reader apply the same limits. `fileSize` and `entryCount` keep the archive below ZIP64. */
export const BACKUP_LIMITS = {
  fileSize: { max: 2000 * BYTES_PER_MEGABYTE, label: 'size', format: formatMegabytes },
  decompressedSize: { max: 8000 * BYTES_PER_MEGABYTE, label: 'unpacked size', format: formatMegabytes },
  entrySize: { max: 32 * BYTES_PER_MEGABYTE, label: 'largest part', format: formatMegabytes },
  /** Unlike photos and tracks, all records are in memory at once. */
  recordsSize: { max: 128 * BYTES_PER_MEGABYTE, label: 'size of the records', format: formatMegabytes },
  entryCount: { max: 65_000, label: 'number of parts', format: String },
  recordCount: { max: 200_000, label: 'number of records', format: String },
  /** A recorded flight has about 50 values. */
  valueCount: { max: 5_000_000, label: 'number of values', format: String },
  /** The largest record is the history, with one value per record version. */
  recordValueCount: { max: 260_000, label: 'number of values in one record', format: String },
  /** Each merge of a flight adds 3 levels. */
  nestingDepth: { max: 500, label: 'depth of nesting', format: String },
  /** Each month of flights and each aircraft's checklists is one storage document. */
  documentCount: { max: 2000, label: 'number of months and aircraft', format: String },
} as const;

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const { max, label, format } = BACKUP_LIMITS[limitName];
  if (value > max) {
    throw new InputError(`This backup is too large (${label}: ${format(value)}, limit: ${format(max)}).`);
  }
}

/** Returns a function that adds to a running sum, and throws once the sum exceeds the limit. */
export function createLimitCounter(limitName: keyof typeof BACKUP_LIMITS): (increment: number) => void {
  let sum = 0;
  return (increment) => assertWithinLimit(limitName, (sum += increment));
}
