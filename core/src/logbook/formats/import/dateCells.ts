import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import { InputError } from '@chockmark/core/errors';
import { CLOCK_TIME_FIELDS } from '@chockmark/core/logbook/displayedTimes';
import { DATE_ORDERS, type DateOrder, parseDate } from '@chockmark/core/time/parseDate';

import { normalizeCell, splitTimestamp } from './cellValues';
import type { ColumnTarget } from './targets';

/** Spreadsheets may append a time of midnight to a date. */
export function parseDateCell(text: string, order: DateOrder, maxShortYear?: number): string | null {
  return parseDate(splitTimestamp(text)?.dateText ?? text, order, maxShortYear);
}

export function isDateCell(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDateCell(text, order) !== null);
}

/** Returns a function that gives a row's date: its date cell, with separate year and month cells, or a timestamp. */
export function createDateTextReader(targets: readonly ColumnTarget[]): (row: CsvRow) => string {
  const dateIndex = targets.indexOf('date');
  const yearIndex = targets.indexOf('year');
  const monthIndex = targets.indexOf('month');
  const alternativeIndices = (['simulatorDate', ...CLOCK_TIME_FIELDS, 'engineStart'] as const).map((target) =>
    targets.indexOf(target),
  );
  return (row) => {
    const text = normalizeCell(getCell(row, dateIndex));
    if (text === '')
      return alternativeIndices.map((index) => normalizeCell(getCell(row, index))).find(isDateCell) ?? '';
    if (yearIndex === -1 || isDateCell(text)) return text;
    const year = getCell(row, yearIndex);
    return monthIndex === -1 ? `${text} ${year}` : `${text}.${getCell(row, monthIndex)}.${year}`;
  };
}

export type DateOrderEvidence = { order: DateOrder } | { ambiguousText: string };

/**
 * Determines the order of day and month from the dates that exist in only one order.
 * Dotted dates need no such evidence, because every locale that writes them puts the day first.
 */
export function detectDateOrder(
  rows: readonly CsvRow[],
  targets: readonly ColumnTarget[],
): DateOrderEvidence {
  const getDateText = createDateTextReader(targets);
  let dayFirstEvidence: string | null = null;
  let monthFirstEvidence: string | null = null;
  let ambiguousText: string | null = null;
  for (const row of rows) {
    const text = getDateText(row);
    // Such a file has lost its cell formats, so its durations may be fractions of a day that read as hours.
    if (row === rows[0] && /^\d{5}(?:[.,]\d+)?$/.test(text)) {
      throw new InputError(
        `The date “${text}” on line ${row.lineNumber} is a spreadsheet’s serial number. Format the columns as dates and times, and save the file again.`,
      );
    }
    if (!/^\D{0,12}\d\d?[\s,./-]{1,3}\d/.test(text)) continue;
    const dayFirstDate = parseDateCell(text, 'day-first');
    const monthFirstDate = parseDateCell(text, 'month-first');
    if (dayFirstDate === monthFirstDate) continue;
    if (monthFirstDate === null) dayFirstEvidence ??= `“${text}” on line ${row.lineNumber}`;
    else if (dayFirstDate === null) monthFirstEvidence ??= `“${text}” on line ${row.lineNumber}`;
    else if (!/^\D*\d+\./.test(text)) ambiguousText ??= text;
  }
  if (dayFirstEvidence && monthFirstEvidence) {
    throw new InputError(
      `The file mixes two date orders: ${dayFirstEvidence} has the day first, and ${monthFirstEvidence} has the month first. Write all dates the same way.`,
    );
  }
  if (monthFirstEvidence) return { order: 'month-first' };
  return ambiguousText && !dayFirstEvidence ? { ambiguousText } : { order: 'day-first' };
}
