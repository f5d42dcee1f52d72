import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import type { SkippedLine, SourceLine } from '@chockmark/core/checklists/formats/checklistImport';
import { isChecklistHeader } from '@chockmark/core/checklists/formats/csv/checklistColumns';
import { isPhaseName } from '@chockmark/core/checklists/formats/proposePhase';
import { indexColumns } from '@chockmark/core/csv/csvColumns';

import { getMarkerNumber, parseLine, type TextLine, TITLE_LEVELS } from './parseLine';
import { collapseWhitespace, hasAdjacentItems, hasLongLeader, splitChallenge } from './splitChallenge';

export interface ScannedText {
  lines: TextLine[];
  skippedLines: SkippedLine[];
}

export const MAX_LINE_LENGTH = CHECKLIST_LIMITS.maxChallengeLength + CHECKLIST_LIMITS.maxResponseLength;
/** How many lines on each side of a page break may be a running header or footer. */
const PAGE_MARGIN_LINE_COUNT = 3;

const RULE_PATTERN = /^[-–—=_*~#+|:.\s\u2500-\u257F]+$/;
const UNDERLINE_PATTERN = /^[-=_~─═]{3,}$/;
const PAGE_NUMBER_PATTERN =
  /^(?:[-–] )?(?:(?:page|seite|p[aá]gina|p\.) ?)?\d{1,3}(?:(?:[-–/]| (?:\/|of|von|sur|de) )\d{1,3})?(?: [-–])?$/i;
/** A page number beside a manual's part number: `3-6 U.S. 123ABCDE-00`. */
const MANUAL_FOOTER_PATTERN = /^(?=\d-\d+ |.* \d-\d+$)(?=.*\b(?=[A-Z]{0,8}\d)[A-Z\d-]{9})[A-Z\d. -]{1,40}$/;
export const PAGE_HEADER_PATTERN = /\b(?:section|model|procedures|handbook)\b/i;
const CONTINUATION_PATTERN =
  /\((?:continued|cont['’]?d?\.?|fortsetzung|suite|continuaci[oó]n)\)$|^\(?continued\b.{0,20}$/i;
const REVISION_PATTERN =
  /^(?:\d+-\d+ )?(?:revision|rev\.?|original issue|version|updated|printed|exported)[ :-]+\d/i;

/** Parses `sourceLines`, and sets aside those that belong to the page layout and not to a checklist. */
export function scanLines(sourceLines: readonly SourceLine[]): ScannedText {
  const lines: TextLine[] = [];
  const skippedLines: SkippedLine[] = [];
  const pageBreakIndices = new Set<number>();
  let followsBlankLine = true;
  let numberMarker = '';
  for (const source of sourceLines) {
    const text = collapseWhitespace(source.text);
    const previous = followsBlankLine ? undefined : lines.at(-1);
    const skipLine = (reason: string): void => void skippedLines.push({ ...source, text, reason });
    if (source.text.includes('\f')) pageBreakIndices.add(lines.length);
    if (text === '') {
      followsBlankLine = true;
    } else if (source.text.length > MAX_LINE_LENGTH) {
      skipLine(`Longer than ${MAX_LINE_LENGTH} characters`);
    } else if (previous?.followsBlankLine && previous.response === '' && UNDERLINE_PATTERN.test(text)) {
      if (previous.kind === 'check')
        previous.titleLevel = /[=═]/.test(text) ? TITLE_LEVELS.doubleUnderline : TITLE_LEVELS.underline;
    } else if (RULE_PATTERN.test(text)) {
      skipLine('A dividing line');
      followsBlankLine = true;
    } else if (isPageNumber(text) && !(previous && endsWithLeader(previous))) {
      skipLine('A page number');
      pageBreakIndices.add(lines.length);
    } else {
      const line = parseLine(source, followsBlankLine, numberMarker);
      const reason = findSkipReason(line, text);
      if (reason !== null) {
        skipLine(reason);
        continue;
      }
      lines.push(line);
      followsBlankLine = false;
      if (getMarkerNumber(line.marker) !== null) numberMarker = line.marker;
    }
  }
  return removeRunningHeaders({ lines, skippedLines }, pageBreakIndices);
}

/** Returns whether `line` ends in a dot leader, so that its response is on the next line. */
export function endsWithLeader(line: TextLine): boolean {
  // Underscores are a blank to fill in: `QNH ____`.
  return (
    line.kind === 'check' && line.response === '' && hasLongLeader(line.text) && !line.text.includes('_')
  );
}

function isPageNumber(text: string): boolean {
  return (
    PAGE_NUMBER_PATTERN.test(text) || (MANUAL_FOOTER_PATTERN.test(text) && splitChallenge(text) === null)
  );
}

function findSkipReason(line: TextLine, text: string): string | null {
  if (REVISION_PATTERN.test(text) || (line.response === '' && CONTINUATION_PATTERN.test(text))) {
    return 'A page header or footer';
  }
  if (line.response === '') return null;
  if (hasAdjacentItems(text)) return 'Two items side by side. Copy one column at a time';
  return isChecklistHeader(indexColumns([line.challenge, line.response])) ? 'Column names' : null;
}

/** A running header or footer is an unnumbered line that recurs at page breaks and nowhere else. */
function removeRunningHeaders(scanned: ScannedText, pageBreakIndices: ReadonlySet<number>): ScannedText {
  if (pageBreakIndices.size === 0) return scanned;
  const marginLines = new Set(
    [0, ...pageBreakIndices].flatMap((index) =>
      scanned.lines.slice(Math.max(0, index - PAGE_MARGIN_LINE_COUNT), index + PAGE_MARGIN_LINE_COUNT),
    ),
  );
  const marginCounts = new Map<string, number>();
  const bodyTexts = new Set<string>();
  for (const line of scanned.lines) {
    const text = collapseWhitespace(line.text);
    if (marginLines.has(line) && canBeRunningHeader(line))
      marginCounts.set(text, (marginCounts.get(text) ?? 0) + 1);
    else bodyTexts.add(text);
  }
  const result: ScannedText = { lines: [], skippedLines: scanned.skippedLines };
  for (const line of scanned.lines) {
    const text = collapseWhitespace(line.text);
    if (bodyTexts.has(text) || marginCounts.get(text) === 1) result.lines.push(line);
    else result.skippedLines.push({ lineNumber: line.lineNumber, text, reason: 'A page header or footer' });
  }
  return result;
}

function canBeRunningHeader({ kind, marker, response, text }: TextLine): boolean {
  if (kind !== 'check' || marker !== '' || hasLongLeader(text) || isPhaseName(text)) return false;
  return response === '' || PAGE_HEADER_PATTERN.test(text);
}
