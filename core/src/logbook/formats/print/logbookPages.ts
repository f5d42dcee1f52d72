import type { Flight } from '@chockmark/core/logbook/flight';
import { isSimulatorSession } from '@chockmark/core/logbook/flightTimes';
import { sortOldestFirst } from '@chockmark/core/logbook/formats/sortFlights';
import type { StartingTotals } from '@chockmark/core/logbook/totals';
import { type ReportProgress, forEachInBatches } from '@chockmark/core/progress';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';

import { fitText, type FittedText } from './cellText';
import { createPrintLayout, type PrintColumn, type PrintLayout, type TextColumn } from './printColumns';
import { ROW_AREA_HEIGHT_MM, LINE_HEIGHT_MM, MIN_ROW_LINE_COUNT, ROW_INSET_MM } from './printStyles';

/** Longer text continues in a note after the last page. */
const MAX_CELL_LINE_COUNT = 6;
/** Dates, times and codes of this length fit the minimum row height. */
const MAX_UNMEASURED_LENGTH = 8;

export interface PrintOptions {
  /** The whole log. Flights before the first printed one are brought forward. */
  allFlights: readonly Flight[];
  startingTotals: StartingTotals;
  durationFormat: DurationFormat;
  pilotName: string;
  licenceNumber: string;
}

/**
 * One number per column; 0 for a text column. Decimal hours are counted in hundredths, rounded per
 * flight, so that each total is the sum of the printed values.
 */
type ColumnTotals = readonly number[];

export interface LogbookPage {
  flights: Flight[];
  /** Cell texts by flight and column. */
  rows: string[][];
  pageTotals: ColumnTotals;
  previousTotals: ColumnTotals;
  usedHeightMm: number;
}

export interface LogbookNote {
  title: string;
  text: string;
}

export interface PrintedLogbook extends PrintLayout {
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
  if (column.kind === 'count') return String(value);
  return durationFormat === 'decimal' ? (value / 100).toFixed(2) : formatDuration(value);
}

function toPrintedUnit(column: PrintColumn, value: number, durationFormat: DurationFormat): number {
  return column.kind === 'duration' && durationFormat === 'decimal'
    ? Math.round((value * 100) / MINUTES_PER_HOUR)
    : value;
}

function isFilledFor(flight: Flight, column: PrintColumn): boolean {
  return column.appliesToSessions ?? !isSimulatorSession(flight);
}

function getColumnValues(
  flight: Flight,
  columns: readonly PrintColumn[],
  durationFormat: DurationFormat,
): ColumnTotals {
  return columns.map((column) =>
    column.kind !== 'text' && isFilledFor(flight, column)
      ? toPrintedUnit(column, column.getValue(flight) ?? 0, durationFormat)
      : 0,
  );
}

function addColumnTotals(totals: ColumnTotals, values: ColumnTotals): ColumnTotals {
  return totals.map((total, index) => total + (values[index] ?? 0));
}

export function getCumulativeTotals(page: LogbookPage): ColumnTotals {
  return addColumnTotals(page.previousTotals, page.pageTotals);
}

function createPage(previousTotals: ColumnTotals): LogbookPage {
  const pageTotals = previousTotals.map(() => 0);
  return { flights: [], rows: [], pageTotals, previousTotals, usedHeightMm: 0 };
}

/** Appends the full text to `notes` if it does not fit. */
function layOutTextCell(flight: Flight, column: TextColumn, notes: LogbookNote[]): FittedText {
  const fullText = isFilledFor(flight, column) ? column.getText(flight) : '';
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
  { columns, notes }: PrintedLogbook,
): FittedText[] {
  return columns.map((column, index) => {
    if (column.kind === 'text') return layOutTextCell(flight, column, notes);
    const value = values[index];
    const text = value
      ? formatColumnValue(column, value, durationFormat) + (column.getMark?.(flight) ?? '')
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
  const values = getColumnValues(flight, logbook.columns, durationFormat);
  const cells = layOutRow(flight, values, durationFormat, logbook);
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
  page.flights.push(flight);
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
  const { durationFormat, startingTotals } = options;
  const layout = createPrintLayout(log, startingTotals);
  const startingValues = layout.columns.map((column) =>
    column.kind !== 'text' && column.startingField
      ? toPrintedUnit(column, startingTotals[column.startingField], durationFormat)
      : 0,
  );
  let page = createPage(startingValues);
  let remainingCount = flights.length;
  const logbook: PrintedLogbook = { ...layout, pages: [page], notes: [], omittedCount: 0 };
  await forEachInBatches(log, reportProgress, (flight) => {
    if (selectedIds.has(flight.id)) {
      page = appendFlight(logbook, page, flight, durationFormat);
      remainingCount--;
    } else if (remainingCount === flights.length) {
      page.previousTotals = addColumnTotals(
        page.previousTotals,
        getColumnValues(flight, logbook.columns, durationFormat),
      );
    } else if (remainingCount > 0) {
      logbook.omittedCount++;
    }
  });
  return logbook;
}
