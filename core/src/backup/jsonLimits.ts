import { assertWithinLimit, BACKUP_LIMITS, createLimitCounter } from './backupLimits';

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

/**
 * Returns a function that applies the limits on structure to each JSON entry of one backup. It scans the
 * bytes, because `JSON.parse` cannot be interrupted and its result takes up to 30 times their size.
 */
export function createJsonValidator(): (bytes: Uint8Array) => void {
  const addRecordCount = createLimitCounter('recordCount');
  const addValueCount = createLimitCounter('valueCount');
  const maxDepth = BACKUP_LIMITS.nestingDepth.max;
  const maxRecordValueCount = BACKUP_LIMITS.recordValueCount.max;
  return (bytes) => {
    const { length } = bytes;
    let depth = 0;
    let recordValueCount = 0;
    for (let index = 0; index < length; index++) {
      const byte = bytes[index];
      if (byte === QUOTE) {
        for (index++; index < length && bytes[index] !== QUOTE; index++) {
          if (bytes[index] === BACKSLASH) index++;
        }
      } else if (byte === OPENING_BRACKET || byte === OPENING_BRACE) {
        recordValueCount++;
        if (++depth > maxDepth) assertWithinLimit('nestingDepth', depth);
      } else if (byte === COMMA || byte === CLOSING_BRACKET || byte === CLOSING_BRACE) {
        if (recordValueCount > maxRecordValueCount) assertWithinLimit('recordValueCount', recordValueCount);
        if (depth === 1) {
          addRecordCount(1);
          addValueCount(recordValueCount);
          recordValueCount = 0;
        }
        if (byte === COMMA) recordValueCount++;
        else depth--;
      }
    }
  };
}
