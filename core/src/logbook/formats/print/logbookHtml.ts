import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReportProgress } from '@chockmark/core/progress';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDateRange } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import escapeHtml from 'escape-html';

import {
  formatColumnValue,
  getCumulativeTotals,
  type LogbookNote,
  type LogbookPage,
  paginateLogbook,
  type PrintOptions,
  UNKNOWN_TIME_OF_DAY_MARK,
} from './logbookPages';
import { COLUMN_GROUPS, DAY_LANDINGS_COLUMN, PRINT_COLUMNS, REMARKS_COLUMN } from './printColumns';
import { PRINT_STYLES } from './printStyles';

function renderTableHead(): string {
  const totalWidthMm = PRINT_COLUMNS.reduce((sum, column) => sum + column.widthMm, 0);
  const widths = PRINT_COLUMNS.map(
    ({ widthMm }) => `<col style="width:${((100 * widthMm) / totalWidthMm).toFixed(2)}%">`,
  );
  const groupCells = COLUMN_GROUPS.map(
    ({ title, columns }) =>
      `<th colspan="${columns.length}" rowspan="${columns[0]?.title ? 1 : 2}">${title}</th>`,
  );
  const columnCells = PRINT_COLUMNS.filter(({ title }) => title).map(({ title }) => `<th>${title}</th>`);
  return `<colgroup>${widths.join('')}</colgroup><thead><tr>${groupCells.join('')}</tr><tr>${columnCells.join('')}</tr></thead>`;
}

function renderFlightRow(cellTexts: readonly string[]): string {
  const cells = cellTexts.map(
    (text, index) =>
      `<td${PRINT_COLUMNS[index] === REMARKS_COLUMN ? ' class="remarks"' : ''}>${escapeHtml(text)}</td>`,
  );
  return `<tr>${cells.join('')}</tr>`;
}

function renderTotals(page: LogbookPage, { durationFormat }: PrintOptions): string {
  const labelColumnCount = PRINT_COLUMNS.findIndex((column) => column.kind !== 'text');
  const renderRow = (label: string, totals: readonly number[]): string => {
    const cells = PRINT_COLUMNS.map(
      (column, index) => `<td>${formatColumnValue(column, totals[index] ?? 0, durationFormat)}</td>`,
    );
    return `<tr><th colspan="${labelColumnCount}">${label}</th>${cells.slice(labelColumnCount).join('')}</tr>`;
  };
  return (
    renderRow('Total this page', page.pageTotals) +
    renderRow('Total from previous pages', page.previousTotals) +
    renderRow('Total time', getCumulativeTotals(page))
  );
}

function getFootnotes(page: LogbookPage, omittedCount: number, options: PrintOptions): string[] {
  const { baseBlockMinutes, baseLandingCount } = options.startingTotals;
  const dayLandingsIndex = PRINT_COLUMNS.indexOf(DAY_LANDINGS_COLUMN);
  const footnotes: string[] = [];
  if (baseBlockMinutes > 0 || baseLandingCount > 0) {
    footnotes.push(
      `Starting totals of ${formatDuration(baseBlockMinutes, options.durationFormat)} and ${formatCount(baseLandingCount, 'landing')} are brought forward under total time and day landings only.`,
    );
  }
  if (page.rows.some((row) => row[dayLandingsIndex]?.endsWith(UNKNOWN_TIME_OF_DAY_MARK))) {
    footnotes.push(`${UNKNOWN_TIME_OF_DAY_MARK} The entry does not show whether it was day or night.`);
  }
  if (page.missingBlockTimeCount > 0) {
    footnotes.push(
      `Block time is missing for ${formatCount(page.missingBlockTimeCount, 'flight')} on this page.`,
    );
  }
  if (omittedCount > 0) {
    footnotes.push(
      `This extract and its totals leave out ${formatCount(omittedCount, 'flight')} of the same period.`,
    );
  }
  return footnotes;
}

function renderNotes(notes: readonly LogbookNote[]): string {
  const items = notes.map(({ title, text }) => `<h2>${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p>`);
  return notes.length > 0
    ? `<section class="notes"><header><h1>Notes</h1></header>${items.join('')}</section>`
    : '';
}

/** Returns `flights` as a printable logbook in EASA column order, with the three total rows on each page. */
export async function renderLogbookHtml(
  flights: readonly Flight[],
  options: PrintOptions,
  reportProgress?: ReportProgress,
): Promise<string> {
  const { pages, notes, omittedCount } = await paginateLogbook(flights, options, reportProgress);
  const dateRange = formatDateRange(flights.map((flight) => flight.date));
  const tableHead = renderTableHead();
  const sections = pages.map((page, pageIndex) => {
    const footnotes = getFootnotes(page, omittedCount, options).map((footnote) => `<p>${footnote}</p>`);
    return `<section>
<header><div><h1>Pilot logbook</h1>${dateRange}</div><div>Chockmark · Page ${pageIndex + 1} of ${pages.length}</div></header>
<table>${tableHead}<tbody>${page.rows.map(renderFlightRow).join('')}</tbody><tfoot>${renderTotals(page, options)}</tfoot></table>
<footer><div>${footnotes.join('')}</div><p class="signature">I certify that the entries in this log are true. Pilot’s signature:</p></footer>
</section>`;
  });
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Pilot logbook</title><style>${PRINT_STYLES}</style></head>
<body>${sections.join('')}${renderNotes(notes)}</body></html>`;
}
