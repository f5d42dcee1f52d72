import { getExtent, type Phrase } from '@chockmark/core/checklists/formats/pdf/pdfPage';
import {
  isPhaseName,
  recognizeCategory,
  recognizePhase,
} from '@chockmark/core/checklists/formats/proposePhase';
import { groupItems } from '@chockmark/core/groupItems';
import { getFraction, getQuantile } from '@chockmark/core/statistics';

import { groupRows, isMarkerCell, joinRunTexts, type Row, splitCells } from './rows';

/** A vertical line between two columns, from the baseline `top` to the baseline `bottom`. */
interface Gutter {
  x: number;
  top: number;
  bottom: number;
}

const MIN_ALIGNED_ROW_COUNT = 3;
/** How far a column's items may be indented against its titles. */
const MAX_INDENT_EM = 4;
const MIN_RESPONSE_FRACTION = 0.35;
const MAX_RESPONSE_LENGTH = 18;
const MIN_PROSE_LENGTH = 45;
const MAX_CANDIDATE_COUNT = 40;
const INLINE_SEPARATOR_PATTERN = /\S ?(?:[–—:]| -|- ) ?\S/;
const LIST_MARKER_PATTERN = /^(?:\d{1,2}[.)](?!\d)|[•▪■-◿☐-☒\uF000-\uF0FF])/;

/**
 * Returns the columns of a page in reading order. The gap between challenges and their responses looks like
 * a gutter too, so a gap counts only if the text on each side of it is complete.
 */
export function findColumns(phrases: readonly Phrase[]): Phrase[][] {
  const rows = groupRows(phrases);
  const gutters: Gutter[] = [];
  for (const x of findCandidates(phrases)) {
    // Candidates are in ascending order, so the left side extends to the nearest gutter found so far.
    const getLeftLimit = ({ baseline }: Row): number =>
      Math.max(
        ...gutters
          .filter(({ top, bottom }) => top <= baseline && baseline <= bottom)
          .map((gutter) => gutter.x),
      );
    for (const band of splitAtCrossings(rows, x)) {
      const leftRows = cropRows(band, getLeftLimit, x);
      const rightRows = cropRows(band, () => x, Infinity);
      if (!areIndependent(leftRows, rightRows, x)) continue;
      const baselines = band.flatMap((row) => row.phrases.map(({ baseline }) => baseline));
      gutters.push({ x, top: Math.min(...baselines), bottom: Math.max(...baselines) });
    }
  }
  return cutAtGutters(phrases, gutters);
}

/** Returns the least covered position to the left of each edge at which several phrases start. */
function findCandidates(phrases: readonly Phrase[]): number[] {
  const { left: origin, right } = getExtent(phrases);
  if (phrases.length === 0) return [];
  const size = getQuantile(
    phrases.map(({ style }) => style.size),
    0.5,
  );
  const binWidth = Math.max(size / 8, (right - origin) / 2000);
  const getBin = (x: number): number => Math.round((x - origin) / binWidth);
  const coverage = new Uint16Array(getBin(right) + 1);
  for (const phrase of phrases) {
    for (let bin = getBin(phrase.left), endBin = getBin(phrase.right); bin < endBin; bin++)
      coverage[bin] = (coverage[bin] ?? 0) + 1;
  }
  const edges = [
    ...groupItems(
      phrases.filter(({ isLeader }) => !isLeader),
      ({ left }) => getBin(left) >> 2,
    ).values(),
  ]
    .filter((alignedPhrases) => alignedPhrases.length >= MIN_ALIGNED_ROW_COUNT - 1)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);
  const bins = edges.map((alignedPhrases) => {
    const edgeBin = getBin(getExtent(alignedPhrases).left);
    const startBin = Math.max(0, edgeBin - Math.round((MAX_INDENT_EM * size) / binWidth));
    const counts = coverage.subarray(startBin, edgeBin);
    return startBin + counts.lastIndexOf(Math.min(...counts));
  });
  return [...new Set(bins)]
    .map((bin) => origin + (bin + 0.5) * binWidth)
    .filter((x) => x > origin + MAX_INDENT_EM * size)
    .sort((first, second) => first - second);
}

/** Returns the sequences of `rows` in which no text crosses `x`. */
function splitAtCrossings(rows: readonly Row[], x: number): Row[][] {
  const bands: Row[][] = [[]];
  for (const row of rows) {
    if (row.phrases.some(({ left, right }) => left < x && right > x)) bands.push([]);
    else bands.at(-1)?.push(row);
  }
  return bands.filter((band) => band.length >= MIN_ALIGNED_ROW_COUNT);
}

function cropRows(rows: readonly Row[], getLeftLimit: (row: Row) => number, rightLimit: number): Row[] {
  const croppedRows: Row[] = [];
  for (const row of rows) {
    const leftLimit = getLeftLimit(row);
    const phrases = row.phrases.filter(({ left }) => left >= leftLimit && left < rightLimit);
    if (phrases.length > 0) croppedRows.push({ baseline: row.baseline, size: row.size, phrases });
  }
  return croppedRows;
}

function areIndependent(leftRows: readonly Row[], rightRows: readonly Row[], x: number): boolean {
  const edgeRows = rightRows.filter(
    ({ phrases, size }) => (phrases[0]?.left ?? x) - x < 1.5 * MAX_INDENT_EM * size,
  );
  if (Math.min(leftRows.length, rightRows.length) < MIN_ALIGNED_ROW_COUNT || edgeRows.length < 2)
    return false;
  const isLeftOpen = ({ phrases }: Row): boolean =>
    phrases.at(-1)?.isLeader === true || phrases.every(isMarkerCell);
  if (getFraction(leftRows, isLeftOpen) > 0.4) return false;

  if (edgeRows.filter(isListItem).length >= Math.max(MIN_ALIGNED_ROW_COUNT, edgeRows.length / 2)) return true;
  const isProse = ({ phrases }: Row): boolean => (phrases[0]?.text.length ?? 0) > MIN_PROSE_LENGTH;
  if (Math.min(getFraction(leftRows, isProse), getFraction(edgeRows, isProse)) >= 0.25 && hasTitle(rightRows))
    return true;
  const leftBaselines = new Set(leftRows.map(({ baseline }) => baseline));
  const pairedRows = edgeRows.filter(({ baseline }) => leftBaselines.has(baseline));
  if (getFraction(leftRows, hasResponse) >= MIN_RESPONSE_FRACTION) {
    const isRightComplete =
      getFraction(edgeRows, (row) => isListItem(row) || hasResponse(row)) >= MIN_RESPONSE_FRACTION;
    // A column of remarks fills few of the rows.
    if (edgeRows.length >= rightRows.length / 5 && (isRightComplete || hasTitle(rightRows))) return true;
    if (isDrawnSeparately(leftRows, edgeRows)) return true;
  } else if (pairedRows.length < 0.8 * edgeRows.length && isDrawnSeparately(leftRows, edgeRows)) {
    const isSelfContained = ({ phrases: [first, second] }: Row): boolean =>
      first !== undefined &&
      (first.text.length > MAX_RESPONSE_LENGTH || second?.streamIndex === first.streamIndex + 1);
    if (hasTitle(edgeRows) || getFraction(edgeRows, isSelfContained) >= MIN_RESPONSE_FRACTION) return true;
  }
  // Lists without responses are aligned with their titles. A title further right belongs to the next column.
  const getLeft = ({ phrases }: Row): number => phrases[0]?.left ?? x;
  const itemLeft = getQuantile(rightRows.map(getLeft), 0.25);
  return hasTitle(
    pairedRows.filter((row) => getLeft(row) < itemLeft + row.size / 2),
    isPhaseName,
  );
}

function hasResponse({ phrases }: Row): boolean {
  const cells = splitCells(phrases).filter(
    (cell, index) => (index > 0 && /\d/.test(cell.text)) || !isMarkerCell(cell),
  );
  return cells.length > 1 || INLINE_SEPARATOR_PATTERN.test(cells[0]?.text ?? '');
}

function isListItem({ phrases: [first, second] }: Row): boolean {
  if (!first || !LIST_MARKER_PATTERN.test(first.text)) return false;
  return !isMarkerCell(first) || (second !== undefined && second.left - first.right < 2 * first.style.size);
}

/** A table is drawn row by row, and flowing text one column after the other. */
function isDrawnSeparately(leftRows: readonly Row[], rightRows: readonly Row[]): boolean {
  const sides = [leftRows, rightRows]
    .flatMap((rows, side) => rows.map(({ phrases }) => ({ side, streamIndex: phrases[0]?.streamIndex ?? 0 })))
    .sort((first, second) => first.streamIndex - second.streamIndex);
  const switchCount = sides.filter(({ side }, index) => index > 0 && side !== sides[index - 1]?.side).length;
  return switchCount <= 0.4 * Math.min(leftRows.length, rightRows.length);
}

/** A response may read `TAKE-OFF`, but has the style of the other responses. */
function hasTitle(
  rows: readonly Row[],
  isKnownTitle = (text: string): boolean => recognizePhase(text) !== null,
): boolean {
  const phrases = rows.flatMap((row) => row.phrases[0] ?? []);
  const phrasesByStyle = groupItems(
    phrases,
    ({ style }) => `${style.font.id} ${style.color} ${Math.round(style.size)}`,
  );
  return [...phrasesByStyle.values()].some(
    (group) =>
      group.length < phrases.length / 3 &&
      getFraction(group, ({ text }) => text.length > 3 && isKnownTitle(text)) >= 0.4,
  );
}

/** Cuts recursively at the gutter that has the most text beside it. */
function cutAtGutters(phrases: readonly Phrase[], gutters: readonly Gutter[]): Phrase[][] {
  let bestParts: Phrase[][] | undefined;
  let maxPhraseCount = 0;
  for (const { x, top, bottom } of gutters) {
    const band = phrases.filter(({ baseline }) => baseline >= top && baseline <= bottom);
    const leftPart = band.filter(({ left }) => left < x);
    if (leftPart.length === 0 || leftPart.length === band.length || band.length <= maxPhraseCount) continue;
    maxPhraseCount = band.length;
    bestParts = [
      phrases.filter(({ baseline }) => baseline < top),
      leftPart,
      band.filter(({ left }) => left >= x),
      phrases.filter(({ baseline }) => baseline > bottom),
    ];
  }
  if (!bestParts) return phrases.length > 0 ? [[...phrases]] : [];
  return (splitHorizontally(phrases, gutters) ?? bestParts).flatMap((part) => cutAtGutters(part, gutters));
}

/**
 * Cuts across all columns where their number changes at a wide gap, or above a short `EMERGENCIES`
 * with no text beside it, which applies to all columns below although it crosses no gutter.
 */
function splitHorizontally(phrases: readonly Phrase[], gutters: readonly Gutter[]): Phrase[][] | undefined {
  const rows = groupRows(phrases);
  const cutIndex = rows.findIndex(({ phrases: rowPhrases, baseline, size }, index) => {
    const upperBaseline = rows[index - 1]?.baseline ?? baseline;
    const lowerBaseline = rows[index + 1]?.baseline ?? baseline;
    if (
      baseline - upperBaseline > 2 * size &&
      gutters.some(({ bottom }) => bottom >= upperBaseline && bottom < lowerBaseline) &&
      rows.length - index > MIN_ALIGNED_ROW_COUNT
    )
      return true;
    const clearance = Math.min(baseline - upperBaseline, lowerBaseline - baseline);
    return (
      rowPhrases.length === 1 &&
      clearance > 1.2 * size &&
      recognizeCategory(joinRunTexts(rowPhrases)) !== null
    );
  });
  if (cutIndex === -1) return undefined;
  return [rows.slice(0, cutIndex), rows.slice(cutIndex)].map((part) => part.flatMap((row) => row.phrases));
}
