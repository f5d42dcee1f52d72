import { formatDate } from '@chockmark/core/time/calendarDate';
import { parseDate } from '@chockmark/core/time/parseDate';

export type TypedDate = { date: string; errorMessage?: undefined } | { date: null; errorMessage: string };

/** Reads a date in any spelling. Points mean day first; `3/1/2027` has two readings and is rejected. */
export function parseTypedDate(text: string): TypedDate {
  const dayFirstDate = parseDate(text, 'day-first');
  const monthFirstDate = text.includes('.') ? null : parseDate(text, 'month-first');
  if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate) {
    return {
      date: null,
      errorMessage: `Type the month's name: ${formatDate(dayFirstDate)} or ${formatDate(monthFirstDate)}?`,
    };
  }
  const date = dayFirstDate ?? monthFirstDate;
  return date ? { date } : { date: null, errorMessage: 'Enter a date like 3 Jan 2027.' };
}
