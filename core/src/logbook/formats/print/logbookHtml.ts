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
  type PrintedLogbook,
} from './logbookPages';
import { describeMissingValues, type PrintLayout, UNKNOWN_TIME_OF_DAY_MARK } from './printColumns';
import { FONT_SIZE_MM, PRINT_STYLES, TABLE_WIDTH_MM } from './printStyles';

const MAX_FULL_SIZE_TOTAL_LENGTH = '999:59'.length;

/** Returns the table up to its body. */
function renderTableStart(layout: PrintLayout): string {
  const totalWidthMm = layout.columns.reduce((sum, { widthMm }) => sum + widthMm, 0);
  const fontSizeMm = (FONT_SIZE_MM * TABLE_WIDTH_MM) / totalWidthMm;
  const widths = layout.columns.map(
    ({ widthMm }) => `<col style="width:${((100 * widthMm) / totalWidthMm).toFixed(2)}%">`,
  );
  const groupCells = layout.groups.map(
    ({ title, columns }) =>
      `<th colspan="${columns.length}" rowspan="${columns[0]?.title ? 1 : 2}">${title}</th>`,
  );
  const columnCells = layout.columns.filter(({ title }) => title).map(({ title }) => `<th>${title}</th>`);
  return `<table style="font-size:${fontSizeMm.toFixed(2)}mm"><colgroup>${widths.join('')}</colgroup><thead><tr>${groupCells.join('')}</tr><tr>${columnCells.join('')}</tr></thead>`;
}

function renderFlightRow(cellTexts: readonly string[]): string {
  return `<tr>${cellTexts.map((text) => `<td>${escapeHtml(text)}</td>`).join('')}</tr>`;
}

function renderTotals(page: LogbookPage, layout: PrintLayout, { durationFormat }: PrintOptions): string {
  const labelColumnCount = layout.columns.findIndex((column) => column.kind !== 'text');
  const renderRow = (label: string, totals: readonly number[]): string => {
    const cells = layout.columns.map((column, index) => {
      const text = formatColumnValue(column, totals[index] ?? 0, durationFormat);
      return `<td${text.length > MAX_FULL_SIZE_TOTAL_LENGTH ? ' class="long"' : ''}>${text}</td>`;
    });
    return `<tr><th colspan="${labelColumnCount}">${label}</th>${cells.slice(labelColumnCount).join('')}</tr>`;
  };
  return (
    renderRow('Total this page', page.pageTotals) +
    renderRow('Total from previous pages', page.previousTotals) +
    renderRow('Total time', getCumulativeTotals(page))
  );
}

function getFootnotes(
  page: LogbookPage,
  { columns, hasOtherTime, omittedCount }: PrintedLogbook,
  { startingTotals: { baseBlockMinutes, baseLandingCount }, durationFormat }: PrintOptions,
): string[] {
  const markedIndex = columns.findIndex((column) => 'getMark' in column);
  return [
    baseBlockMinutes + baseLandingCount > 0 &&
      `Starting totals of ${formatDuration(baseBlockMinutes, durationFormat)} and ${formatCount(baseLandingCount, 'landing')} are brought forward, the landings under day.`,
    hasOtherTime && 'Other is time in another or an unrecorded class.',
    durationFormat === 'decimal' && 'Totals are sums of the rounded hours.',
    page.rows.some((row) => row[markedIndex]?.endsWith(UNKNOWN_TIME_OF_DAY_MARK)) &&
      `${UNKNOWN_TIME_OF_DAY_MARK} The entry does not show whether it was day or night.`,
    ...describeMissingValues(page.flights),
    omittedCount > 0 &&
      `This extract and its totals leave out ${formatCount(omittedCount, 'flight')} of the same period.`,
  ].filter((footnote) => footnote !== false);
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
  const logbook = await paginateLogbook(flights, options, reportProgress);
  const { pages, notes } = logbook;
  const holder = `Holder: <b>${escapeHtml(options.pilotName)}</b>Licence number: <b>${escapeHtml(options.licenceNumber)}</b>`;
  const dateRange = formatDateRange(flights.map((flight) => flight.date));
  const tableStart = renderTableStart(logbook);
  const sections = pages.map((page, pageIndex) => {
    const footnotes = getFootnotes(page, logbook, options);
    return `<section>
<header><div><h1>Pilot logbook</h1>${dateRange}</div><div class="holder">${holder}</div><div>Chockmark · Page ${pageIndex + 1} of ${pages.length}</div></header>
${tableStart}<tbody>${page.rows.map(renderFlightRow).join('')}</tbody><tfoot>${renderTotals(page, logbook, options)}</tfoot></table>
<footer><p>${footnotes.join(' ')}</p><p class="signature">I certify that the entries in this log are true. Pilot’s signature:</p></footer>
</section>`;
  });
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Pilot logbook</title><style>${PRINT_STYLES}</style></head>
<body>${sections.join('')}${renderNotes(notes)}</body></html>`;
}
