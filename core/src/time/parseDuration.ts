import { MINUTES_PER_HOUR } from './units';

// Spreadsheets append seconds to H:MM cells.
const HOURS_MINUTES_PATTERN = /^(\d{1,6}(?=[:+h])|(?=:))(?:[:+]|h ?)([0-5]\d)(?::[0-5]\d)?\s?(?:h|m|min)?$/i;
const DECIMAL_HOURS_PATTERN = /^(\d{1,6}(?:[.,]\d{0,20})?|[.,]\d{1,20})\s?(?:h|hrs?|hours?|std)?$/i;
const MINUTES_PATTERN = /^(?:(\d{1,6}) ?h ?)?(\d{1,4}) ?m(?:ins?)?$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/;

/**
 * Parses `1:30`, `1+30`, `1h30`, `90 min`, `1.5` or `1,5` to whole minutes. A bare number is hours.
 * Returns null for any other text, negative values included.
 */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  const decimalHours = DECIMAL_HOURS_PATTERN.exec(trimmedText)?.[1];
  if (decimalHours) return Math.round(Number(decimalHours.replace(',', '.')) * MINUTES_PER_HOUR);
  const match = HOURS_MINUTES_PATTERN.exec(trimmedText) ?? MINUTES_PATTERN.exec(trimmedText);
  return match ? Number(match[1] ?? 0) * MINUTES_PER_HOUR + Number(match[2]) : null;
}

/** Parses a career total such as `1312:45`. Returns null for `1,312`, which is either 1312 or 1.312 hours. */
export function parseTotalDuration(text: string): number | null {
  return THOUSANDS_PATTERN.test(text.trim()) ? null : parseDuration(text);
}
