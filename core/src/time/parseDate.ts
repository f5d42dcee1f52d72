import { createDate, MONTH_NAMES } from './calendarDate';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** Two-digit years below this value belong to the 21st century. */
const CENTURY_PIVOT_YEAR = 60;
const MAX_DATE_LENGTH = 40;

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const SEPARATOR_PATTERN = /[\s,./-]+/;

function parseYear(text: string): number {
  const year = Number(text);
  if (/^\d\d$/.test(text)) return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
  return /^\d{4}$/.test(text) && year >= MIN_YEAR && year <= MAX_YEAR ? year : NaN;
}

function parseDayOrMonthNumber(text: string): number {
  return /^\d\d?$/.test(text) ? Number(text) : NaN;
}

/** Returns the number of the English month that starts with lower-case `text`, or 0. */
function findMonthByName(text: string): number {
  return /^[a-z]{3}/.test(text)
    ? MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1
    : 0;
}

function parseDateFields(year: string, month: string, day: string): string | null {
  return createDate(
    parseYear(year),
    findMonthByName(month) || parseDayOrMonthNumber(month),
    parseDayOrMonthNumber(day),
  );
}

/**
 * Parses `2027-01-03`, `20270103`, `3 Jan 2027`, `Jan 3, 2027`, `03.01.2027` or `1/3/27` to `YYYY-MM-DD`.
 * `order` applies only to numeric dates that end in the year. Returns null if the date does not exist.
 */
export function parseDate(text: string, order: DateOrder): string | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_LENGTH) return null;
  if (/^\d{8}$/.test(trimmedText)) {
    return parseDateFields(trimmedText.slice(0, 4), trimmedText.slice(4, 6), trimmedText.slice(6));
  }
  const [first, second, third, extraField] = trimmedText
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  if (!first || !second || !third || extraField) return null;
  if (/^\d{4}$/.test(first)) return parseDateFields(first, second, third);
  const isMonthFirst =
    findMonthByName(first) > 0 || (order === 'month-first' && findMonthByName(second) === 0);
  return isMonthFirst ? parseDateFields(third, first, second) : parseDateFields(third, second, first);
}
