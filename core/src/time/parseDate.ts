import { foldText } from '@chockmark/core/text/foldText';

import { createDate, MONTH_NAMES } from './calendarDate';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const DEFAULT_MAX_SHORT_YEAR = 2059;
const MAX_DATE_LENGTH = 40;

const WEEKDAY_PATTERN =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[a-z]+(?:tag|di)|mittwoch|dimanche|[dm][io]|fr|s[ao]|lun|mer|jeu|ven|sam|dim|mar(?=\W+\w+\W+\w+\W+\d))\b/;
/** German and French names, without accents. */
const TRANSLATED_MONTH_NAMES = [
  'januar februar marz april mai juni juli august september oktober november dezember',
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
].flatMap((names) => names.split(' '));
const ALL_MONTH_NAMES = [...MONTH_NAMES.map(foldText), ...TRANSLATED_MONTH_NAMES];
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th|er)\b/;
const SEPARATOR_PATTERN = /[\s,./-]+/;

function parseYear(text: string, maxShortYear: number): number {
  const year = Number(text);
  if (/^\d\d$/.test(text)) return maxShortYear - ((maxShortYear - year) % 100);
  return /^\d{4}$/.test(text) && year >= MIN_YEAR && year <= MAX_YEAR ? year : NaN;
}

function parseDayOrMonthNumber(text: string): number {
  return /^\d\d?$/.test(text) ? Number(text) : NaN;
}

/** Returns the number of the month that starts with lower-case `text`, or 0. */
function findMonthByName(text: string): number {
  return /^[a-z]{3}/.test(text)
    ? (ALL_MONTH_NAMES.findIndex((name) => name.startsWith(text.replace('mrz', 'marz'))) % 12) + 1
    : 0;
}

function parseDateFields(
  year: string,
  month: string,
  day: string,
  maxShortYear = DEFAULT_MAX_SHORT_YEAR,
): string | null {
  return createDate(
    parseYear(year, maxShortYear),
    findMonthByName(month) || parseDayOrMonthNumber(month),
    parseDayOrMonthNumber(day),
  );
}

/**
 * Parses `2027-01-03`, `20270103`, `3 Jan 2027`, `Jan 3, 2027`, `03.01.2027` or `1/3/27` to `YYYY-MM-DD`.
 * `order` applies only to numeric dates that end in the year. A two-digit year is the latest one up to
 * `maxShortYear`. Returns null if the date does not exist.
 */
export function parseDate(text: string, order: DateOrder, maxShortYear?: number): string | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_LENGTH) return null;
  if (/^\d{8}$/.test(trimmedText)) {
    return parseDateFields(trimmedText.slice(0, 4), trimmedText.slice(4, 6), trimmedText.slice(6));
  }
  const [first, second, third, extraField] = foldText(trimmedText)
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(/^(\d\d?)([a-z]{3})(?=\d)/, '$1 $2 ')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  if (!first || !second || !third || extraField) return null;
  if (/^\d{4}$/.test(first)) return parseDateFields(first, second, third);
  const isMonthFirst =
    findMonthByName(first) > 0 || (order === 'month-first' && findMonthByName(second) === 0);
  return isMonthFirst
    ? parseDateFields(third, first, second, maxShortYear)
    : parseDateFields(third, second, first, maxShortYear);
}
