import type { PdfPage } from '@chockmark/core/checklists/formats/pdf/pdfPage';
import { isPhaseName, recognizeCategory } from '@chockmark/core/checklists/formats/proposePhase';
import { isPageNumber, isRevisionLabel } from '@chockmark/core/checklists/formats/text/scanLines';
import { groupItems } from '@chockmark/core/groupItems';
import { getQuantile } from '@chockmark/core/statistics';

import { groupRows, isMarkerCell, joinRunTexts, type Row } from './rows';

export interface PageBody extends PdfPage {
  /** The text of the running header, row by row. */
  headerTexts: string[];
  footerTexts: string[];
}

const MAX_MARGIN_ROW_COUNT = 4;
/** The rest of a running header may name the chapter. */
const MIN_RECURRING_FRACTION = 0.3;
const MIN_MARGIN_GAP_EM = 1.7;

/** Separates running headers, footers and page numbers from the body of each page. */
export function removeMargins(pages: readonly PdfPage[]): PageBody[] {
  const rowsByPage = pages.map(({ phrases }) => groupRows(phrases));
  const edgePhrases = rowsByPage.flatMap((rows, pageIndex) =>
    rows
      .filter((_, index) => Math.min(index, rows.length - 1 - index) < MAX_MARGIN_ROW_COUNT)
      .flatMap(({ phrases }) => phrases.map(({ text, baseline }) => ({ text, baseline, pageIndex }))),
  );
  const phrasesByText = groupItems(edgePhrases, ({ text }) => maskDigits(text));
  const minPageCount = Math.max(2, Math.min(4, pages.length / 2));
  const isRecurring = ({ text, baseline }: Row['phrases'][number]): boolean => {
    const matches = phrasesByText
      .get(maskDigits(text))
      ?.filter((candidate) => Math.abs(candidate.baseline - baseline) < 3);
    return new Set(matches?.map(({ pageIndex }) => pageIndex)).size >= minPageCount;
  };
  const countMarginRows = (rows: readonly Row[]): number => {
    let marginRowCount = 0;
    for (const [index, row] of rows.slice(0, MAX_MARGIN_ROW_COUNT).entries()) {
      const text = joinRunTexts(row.phrases);
      const isLabel = isPageNumber(text) || row.phrases.some((phrase) => isRevisionLabel(phrase.text));
      const recurringPhrases = row.phrases.filter(isRecurring);
      const recurringFraction = joinRunTexts(recurringPhrases).length / text.length;
      // Of numbered titles at the top of several pages, only the number recurs.
      if (!isLabel && recurringFraction < 1 && recurringPhrases.every(isMarkerCell)) break;
      if (!isLabel && (recurringFraction < MIN_RECURRING_FRACTION || mayBeContent(row, text))) break;
      // Checks recur too, but no gap sets them apart from the next row.
      const gap = Math.abs((rows[index + 1]?.baseline ?? Infinity) - row.baseline);
      const isDetached = gap > MIN_MARGIN_GAP_EM * row.size && gap > 1.2 * getRowPitch(rows);
      if (isDetached || (recurringFraction === 1 && (minPageCount > 3 || row.phrases.length === 1)))
        marginRowCount = index + 1;
    }
    return marginRowCount;
  };
  return pages.map((page, pageIndex) => {
    const rows = rowsByPage[pageIndex] ?? [];
    const headerRows = rows.splice(0, countMarginRows(rows));
    const footerRows = rows.splice(rows.length - countMarginRows([...rows].reverse()));
    return {
      ...page,
      phrases: rows.flatMap(({ phrases }) => phrases),
      headerTexts: headerRows.map(({ phrases }) => joinRunTexts(phrases)),
      footerTexts: footerRows.map(({ phrases }) => joinRunTexts(phrases)),
    };
  });
}

function mayBeContent(row: Row, text: string): boolean {
  return (
    row.phrases.some(({ isLeader, text: leader }) => isLeader && /[.…]/.test(leader)) ||
    (isPhaseName(text) && recognizeCategory(text) === null)
  );
}

function getRowPitch(rows: readonly Row[]): number {
  return getQuantile(
    rows.slice(1).map((row, index) => Math.abs(row.baseline - (rows[index]?.baseline ?? 0))),
    0.4,
  );
}

function maskDigits(text: string): string {
  return text.replace(/\d+/g, '#');
}
