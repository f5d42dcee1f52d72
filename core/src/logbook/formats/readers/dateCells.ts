import { findColumnIndex } from '@chockmark/core/csv/csvColumns';
import { getCell } from '@chockmark/core/csv/csvRows';
import type { CsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import { AmbiguousDateOrderError } from '@chockmark/core/logbook/formats/ambiguousDateOrderError';
import { type DateOrder, parseDate } from '@chockmark/core/time/parseDate';

import type { RowReader } from './rowReader';

const TIMESTAMP_PATTERN = /^(.{6,40}?)[T\s](\d\d?:\d\d.{0,20})$/i;
const ORDER_DEPENDENT_PATTERN = /^\D{0,12}\d\d?[\s,./-]{1,3}\d/;

/** Splits `2026-08-14 10:14:00Z` into its date and its time. Returns null unless `text` has both. */
export function splitTimestamp(text: string): { dateText: string; timeText: string } | null {
  const [, dateText, timeText] = TIMESTAMP_PATTERN.exec(text) ?? [];
  return dateText && timeText ? { dateText, timeText } : null;
}

/** Spreadsheets may append a time of midnight to a date. */
function parseDateCell(text: string, order: DateOrder): string | null {
  return parseDate(splitTimestamp(text)?.dateText ?? text, order);
}

export function readDate(row: RowReader, order: DateOrder): string {
  const date = row.getValue('Date', (text) => parseDateCell(text, order), 'a calendar date like 2026-05-31');
  if (date === null) throw new InputError('The date is missing.');
  return date;
}

/** Such a file has lost its cell formats, so its durations may be fractions of a day that read as hours. */
export function assertNoSerialDates({ columns, rows: [firstRow] }: CsvTable): void {
  const text = firstRow ? getCell(firstRow, findColumnIndex(columns, 'Date')) : '';
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    throw new InputError(
      `The date “${text}” on line ${firstRow?.lineNumber} is a spreadsheet’s serial number. Format the columns as dates and times, and save the file again.`,
    );
  }
}

/**
 * Determines the order of day and month from the dates that exist in only one order.
 * Dotted dates need no such evidence, because every locale that writes them puts the day first.
 */
export function detectDateOrder(table: CsvTable): DateOrder {
  const columnIndex = findColumnIndex(table.columns, 'Date');
  let dayFirstEvidence: string | null = null;
  let monthFirstEvidence: string | null = null;
  let ambiguity: AmbiguousDateOrderError | null = null;
  for (const row of table.rows) {
    const text = getCell(row, columnIndex);
    if (!ORDER_DEPENDENT_PATTERN.test(text)) continue;
    const dayFirstDate = parseDateCell(text, 'day-first');
    const monthFirstDate = parseDateCell(text, 'month-first');
    if (dayFirstDate === monthFirstDate) continue;
    if (monthFirstDate === null) dayFirstEvidence ??= `“${text}” on line ${row.lineNumber}`;
    else if (dayFirstDate === null) monthFirstEvidence ??= `“${text}” on line ${row.lineNumber}`;
    else if (!/^\d+\./.test(text)) {
      ambiguity ??= new AmbiguousDateOrderError(row.lineNumber, text, {
        'day-first': dayFirstDate,
        'month-first': monthFirstDate,
      });
    }
  }
  if (dayFirstEvidence && monthFirstEvidence) {
    throw new InputError(
      `The file mixes two date orders: ${dayFirstEvidence} has the day first, and ${monthFirstEvidence} has the month first. Write all dates the same way.`,
    );
  }
  if (monthFirstEvidence) return 'month-first';
  if (ambiguity && !dayFirstEvidence) throw ambiguity;
  return 'day-first';
}
