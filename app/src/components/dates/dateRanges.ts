import { getRecencyStartDate } from '@chockmark/core/logbook/recency/recency';
import {
  addMonths,
  formatDate,
  formatDateRange,
  getLastDateOfMonth,
  getMonth,
} from '@chockmark/core/time/calendarDate';

import { ALL_DATES, type DateRange } from '@/storage/flightRepository';

export interface DateRangePreset {
  title: string;
  range: DateRange;
}

export function getMonthRange(month: string): DateRange {
  return { firstDate: `${month}-01`, lastDate: getLastDateOfMonth(month) };
}

function getYearRange(year: number): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** Returns the dates that count for passenger recency. */
export function getLast90Days(today: string): { firstDate: string; lastDate: string } {
  return { firstDate: getRecencyStartDate(today), lastDate: today };
}

export function getDateRangePresets(today: string): DateRangePreset[] {
  const month = getMonth(today);
  const year = Number(today.slice(0, 4));
  return [
    { title: 'All dates', range: ALL_DATES },
    { title: 'Today', range: { firstDate: today, lastDate: today } },
    { title: 'This month', range: getMonthRange(month) },
    { title: 'Last month', range: getMonthRange(addMonths(month, -1)) },
    { title: 'Last 90 days', range: getLast90Days(today) },
    { title: 'This year', range: getYearRange(year) },
    { title: 'Last year', range: getYearRange(year - 1) },
  ];
}

export function findDateRangePreset(range: DateRange, today: string): DateRangePreset | undefined {
  return getDateRangePresets(today).find(
    (preset) => preset.range.firstDate === range.firstDate && preset.range.lastDate === range.lastDate,
  );
}

/** Returns the title of the equal preset, or else the bounds in words. */
export function describeDateRange(range: DateRange, today: string): string {
  const { firstDate, lastDate } = range;
  const preset = findDateRangePreset(range, today);
  if (preset) return preset.title;
  if (firstDate && !lastDate) return `From ${formatDate(firstDate)}`;
  if (lastDate && !firstDate) return `Until ${formatDate(lastDate)}`;
  return formatDateRange([firstDate, lastDate].filter((date) => date !== null));
}
