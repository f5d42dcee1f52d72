import { MS_PER_DAY, MS_PER_MINUTE } from './units';

// A date is a `YYYY-MM-DD` string and a month a `YYYY-MM` string, so both sort as text.

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** Returns the date, or null if it does not exist. `monthNumber` is 1 for January. */
export function createDate(year: number, monthNumber: number, day: number): string | null {
  const midnight = new Date(Date.UTC(year, monthNumber - 1, day));
  const exists =
    midnight.getUTCFullYear() === year &&
    midnight.getUTCMonth() === monthNumber - 1 &&
    midnight.getUTCDate() === day;
  return exists ? midnight.toISOString().slice(0, 10) : null;
}

/** Returns the date of `instant` (ISO string or epoch milliseconds) at `utcOffsetMinutes`. */
export function getDateAt(instant: string | number, utcOffsetMinutes = 0): string {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return getDateAt(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns `endDate` minus `startDate` in days. */
export function getDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  return getMonth(getDateAt(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

export function getLastDateOfMonth(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

function getMonthName(dateOrMonth: string): string {
  const name = MONTH_NAMES[Number(dateOrMonth.slice(5, 7)) - 1];
  if (!name) throw new RangeError(`dateOrMonth must start with YYYY-MM, got ${dateOrMonth}`);
  return name;
}

/** Formats `2027-01` or `2027-01-03` as `Jan`. */
export function formatShortMonth(dateOrMonth: string): string {
  return getMonthName(dateOrMonth).slice(0, 3);
}

/** Formats `2027-01` or `2027-01-03` as `January 2027`. */
export function formatMonth(dateOrMonth: string): string {
  return `${getMonthName(dateOrMonth)} ${dateOrMonth.slice(0, 4)}`;
}

/** Formats `2027-01-03` as `3 Jan`. */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8, 10))} ${formatShortMonth(date)}`;
}

/** Formats `2027-01-03` as `3 Jan 2027`. */
export function formatDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** Returns `3 Jan 2027 to 9 Feb 2027` for the earliest and latest of `dates`, a single date, or '' for none. */
export function formatDateRange(dates: readonly string[]): string {
  const sortedDates = [...new Set(dates)].sort();
  return sortedDates
    .filter((_, index) => index === 0 || index === sortedDates.length - 1)
    .map(formatDate)
    .join(' to ');
}
