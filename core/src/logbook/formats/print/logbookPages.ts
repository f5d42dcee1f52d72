import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import { sortOldestFirst } from '@chockmark/core/logbook/formats/sortFlights';
import { getNightValues } from '@chockmark/core/logbook/logbookDetailsValues';
import type { StartingTotals } from '@chockmark/core/logbook/totals';
import { type ReportProgress, forEachInBatches } from '@chockmark/core/progress';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

import { fitText, type FittedText } from './cellText';
import { DAY_LANDINGS_COLUMN, PRINT_COLUMNS, type PrintColumn, type TextColumn } from './printColumns';
import { ROW_AREA_HEIGHT_MM, LINE_HEIGHT_MM, MIN_ROW_LINE_COUNT, ROW_INSET_MM } from './printStyles';

/** Longer text continues in a note after the last page. */
const MAX_CELL_LINE_COUNT = 6;
/** Dates, times and codes of this length fit the minimum row height. */
const MAX_UNMEASURED_LENGTH = 8;

/** Marks a day landing count whose time of day is unknown. */
export const UNKNOWN_TIME_OF_DAY_MARK = '*';

export interface PrintOptions {
  /** The whole log. Flights before the first printed one are brought forward. */
  allFlights: readonly Flight[];
  startingTotals: StartingTotals;
  durationFormat: DurationFormat;
}

/** One number per column of PRINT_COLUMNS; 0 for a text column. */
type ColumnTotals = readonly number[];

export interface LogbookPage {
  /** Cell texts, in the order of PRINT_COLUMNS. */
  rows: string[][];
  pageTotals: ColumnTotals;
  previousTotals: ColumnTotals;
  usedHeightMm: number;
  missingBlockTimeCount: number;
}

export interface LogbookNote {
  title: string;
  text: string;
}

export interface PrintedLogbook {
  pages: LogbookPage[];
  notes: LogbookNote[];
  /** Flights between the first and the last printed one that were not selected, and are in no total. */
  omittedCount: number;
}

export function formatColumnValue(
  column: PrintColumn,
  value: number,
  durationFormat: DurationFormat,
): string {
  if (column.kind === 'text') return '';
  return column.kind === 'count' ? String(value) : formatDuration(value, durationFormat);
}

function getColumnValues(flight: Flight): ColumnTotals {
  return PRINT_COLUMNS.map((column) => (column.kind === 'text' ? 0 : (column.getValue(flight) ?? 0)));
}

function addColumnTotals(totals: ColumnTotals, values: ColumnTotals): ColumnTotals {
  return totals.map((total, index) => total + (values[index] ?? 0));
}

export function getCumulativeTotals(page: LogbookPage): ColumnTotals {
  return addColumnTotals(page.previousTotals, page.pageTotals);
}

function createPage(previousTotals: ColumnTotals): LogbookPage {
  const pageTotals = PRINT_COLUMNS.map(() => 0);
  return { rows: [], pageTotals, previousTotals, usedHeightMm: 0, missingBlockTimeCount: 0 };
}

/** Appends the full text to `notes` if it does not fit. */
function layOutTextCell(flight: Flight, column: TextColumn, notes: LogbookNote[]): FittedText {
  const fullText = column.getText(flight);
  if (fullText.length <= MAX_UNMEASURED_LENGTH) return { text: fullText, lineCount: MIN_ROW_LINE_COUNT };
  const singleLineText = fullText.replace(/\s+/g, ' ');
  const fitted = fitText(singleLineText, column.widthMm, MAX_CELL_LINE_COUNT);
  if (fitted.text === singleLineText) return fitted;
  const noteNumber = notes.length + 1;
  notes.push({
    title: `Note ${noteNumber}: ${formatDate(flight.date)}, ${flight.tailNumber}`,
    text: fullText,
  });
  const excerpt = fitText(singleLineText, column.widthMm, MIN_ROW_LINE_COUNT).text;
  return fitText(`${excerpt} … (see note ${noteNumber})`, column.widthMm, Infinity);
}

function layOutRow(
  flight: Flight,
  values: ColumnTotals,
  durationFormat: DurationFormat,
  notes: LogbookNote[],
): FittedText[] {
  return PRINT_COLUMNS.map((column, index) => {
    if (column.kind === 'text') return layOutTextCell(flight, column, notes);
    const value = values[index];
    const isMarked = column === DAY_LANDINGS_COLUMN && getNightValues(flight).landingCount === null;
    const text = value
      ? formatColumnValue(column, value, durationFormat) + (isMarked ? UNKNOWN_TIME_OF_DAY_MARK : '')
      : '';
    return { text, lineCount: 1 };
  });
}

/** Appends `flight` to `lastPage`, or to a new page if it does not fit, and returns that page. */
function appendFlight(
  logbook: PrintedLogbook,
  lastPage: LogbookPage,
  flight: Flight,
  durationFormat: DurationFormat,
): LogbookPage {
  const values = getColumnValues(flight);
  const cells = layOutRow(flight, values, durationFormat, logbook.notes);
  const heightMm =
    Math.max(MIN_ROW_LINE_COUNT, ...cells.map((cell) => cell.lineCount)) * LINE_HEIGHT_MM + ROW_INSET_MM;
  const page =
    lastPage.usedHeightMm + heightMm > ROW_AREA_HEIGHT_MM
      ? createPage(getCumulativeTotals(lastPage))
      : lastPage;
  if (page !== lastPage) logbook.pages.push(page);
  page.usedHeightMm += heightMm;
  page.rows.push(cells.map((cell) => cell.text));
  page.pageTotals = addColumnTotals(page.pageTotals, values);
  page.missingBlockTimeCount += Number(getBlockMinutes(flight) === null);
  return page;
}

/** Distributes `flights`, which are elements of `options.allFlights`, over pages in chronological order. */
export async function paginateLogbook(
  flights: readonly Flight[],
  options: PrintOptions,
  reportProgress?: ReportProgress,
): Promise<PrintedLogbook> {
  const selectedIds = new Set(flights.map((flight) => flight.id));
  const log = sortOldestFirst([
    ...options.allFlights.filter((flight) => !selectedIds.has(flight.id)),
    ...flights,
  ]);
  const startingValues = PRINT_COLUMNS.map((column) =>
    column.kind !== 'text' && column.startingField ? options.startingTotals[column.startingField] : 0,
  );
  let page = createPage(startingValues);
  let remainingCount = flights.length;
  const logbook: PrintedLogbook = { pages: [page], notes: [], omittedCount: 0 };
  await forEachInBatches(log, reportProgress, (flight) => {
    if (selectedIds.has(flight.id)) {
      page = appendFlight(logbook, page, flight, options.durationFormat);
      remainingCount--;
    } else if (remainingCount === flights.length) {
      page.previousTotals = addColumnTotals(page.previousTotals, getColumnValues(flight));
    } else if (remainingCount > 0) {
      logbook.omittedCount++;
    }
  });
  return logbook;
}
