// At most two zero decimals, so that `1,000` is rejected instead of being read as 1.
const COUNT_PATTERN = /^(\d{1,9})(?:[.,]0{1,2})?$/;
const DECIMAL_PATTERN = /^(?:\d{1,9}(?:[.,]\d{0,20})?|[.,]\d{1,20})$/;
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}([.,'’\s])\d{3}(?!\1)(?:[.,]\d{1,20})?$/;

/** Parses a non-negative integer, also as a spreadsheet formats it (`3.00`). Returns null for any other text. */
export function parseCount(text: string): number | null {
  const match = COUNT_PATTERN.exec(text.trim());
  return match ? Number(match[1]) : null;
}

/**
 * Parses a non-negative number such as `1752.6`, `1752,6` or `1,752.6`. A single point or comma is
 * the decimal separator. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (DECIMAL_PATTERN.test(trimmedText)) return Number(trimmedText.replace(',', '.'));
  const groupSeparator = GROUPED_DECIMAL_PATTERN.exec(trimmedText)?.[1];
  return groupSeparator ? parseDecimal(trimmedText.replace(groupSeparator, '')) : null;
}
