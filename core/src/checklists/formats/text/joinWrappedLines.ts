import { isPhaseName, recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';

import { isNextNumber, isUpperCase, type TextLine } from './parseLine';
import { endsWithLeader, MAX_LINE_LENGTH } from './scanLines';
import { collapseWhitespace, hasLongLeader, splitChallenge } from './splitChallenge';

/** Omits "on" and "in", which end many responses. */
const OPEN_ENDING_PATTERN = /(?:[,&]|\b(?:and|AND|or|OR|for|to|of|the|with|und|oder|et|ou))$/;
const LOWER_CASE_START_PATTERN = /^[a-zà-ÿ]/;
/** The column width is estimated from this many lines on each side, because it varies within a document. */
const NEIGHBOR_LINE_COUNT = 6;
const MIN_COLUMN_LENGTH = 30;
const MIN_PROSE_LENGTH = 70;

/** Rejoins items that a page layout wrapped over several lines. */
export function joinWrappedLines(lines: readonly TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  lines.forEach((line, lineIndex) => {
    const item = joinedLines.at(-1);
    const extendItem = item?.kind === 'check' ? extendCheck : extendNotice;
    const joinedItem =
      item &&
      canContinue(item, line) &&
      extendItem(item, line, followsUnfinishedLine(lines, line, lineIndex));
    if (joinedItem)
      joinedLines[joinedLines.length - 1] = { ...joinedItem, text: `${joinedItem.text} ${line.text}` };
    else joinedLines.push(line);
  });
  return joinedLines;
}

function canContinue(item: TextLine, line: TextLine): boolean {
  if (item.titleLevel !== null || line.titleLevel !== null || line.kind !== 'check') return false;
  if (item.challenge.length + item.response.length > MAX_LINE_LENGTH) return false;
  const isLabelOnly = item.kind !== 'check' && item.challenge === '';
  return isLabelOnly
    ? line.marker === '' || line.response === ''
    : line.marker === '' && !line.followsBlankLine;
}

/** Returns `notice` extended by `line`, or null if `line` stands alone. */
function extendNotice(notice: TextLine, line: TextLine, isUnfinished: boolean): TextLine | null {
  const text = line.marker === '' ? collapseWhitespace(line.text) : line.challenge;
  const isProse =
    line.response === '' &&
    !isUpperCase(text) &&
    (text.length >= MIN_PROSE_LENGTH || /\.$|\. [A-Z]/.test(text));
  const isBody = notice.challenge === '' || isProse || continuesSentence(notice, line, isUnfinished);
  return isBody && !hasLongLeader(text) ? { ...notice, challenge: appendText(notice.challenge, text) } : null;
}

/** Returns `check` extended by `line`, or null if `line` stands alone. */
function extendCheck(check: TextLine, line: TextLine, isUnfinished: boolean): TextLine | null {
  const text = collapseWhitespace(line.text);
  if (line.challenge === '') return { ...check, response: appendText(check.response, line.response) };
  if (check.response !== '') {
    return continuesSentence(check, line, isUnfinished)
      ? { ...check, response: appendText(check.response, text) }
      : null;
  }
  if (endsWithLeader(check) || (isUnfinished && hasSeparator(check))) {
    return hasSeparator(line) ? null : { ...check, response: text };
  }
  // In a list without responses, a lower-case line is more often a new item than a continuation.
  return isUnfinished
    ? { ...check, challenge: appendText(check.challenge, line.challenge), response: line.response }
    : null;
}

function continuesSentence(item: TextLine, line: TextLine, isUnfinished: boolean): boolean {
  const startsMidSentence =
    line.challenge.startsWith('(') || (startsInLowerCase(line) && !startsInLowerCase(item));
  if (line.response !== '') return startsMidSentence && isUnfinished;
  return startsMidSentence || (isUnfinished && !isPhaseName(line.challenge));
}

/** Returns whether the line above `line` stops in mid-phrase or at the edge of its column. */
function followsUnfinishedLine(lines: readonly TextLine[], line: TextLine, lineIndex: number): boolean {
  const previousText = lines[lineIndex - 1]?.text.trim() ?? '';
  if (OPEN_ENDING_PATTERN.test(previousText) || previousText.lastIndexOf('(') > previousText.lastIndexOf(')'))
    return true;

  const neighbors = lines.slice(
    Math.max(0, lineIndex - NEIGHBOR_LINE_COUNT),
    lineIndex + NEIGHBOR_LINE_COUNT,
  );
  const mayBeWrapped = hasWrappedLine(neighbors) || isNextNumber(lines[lineIndex - 1], lines[lineIndex + 1]);
  // A dot leader fills every line, wrapped or not.
  if (!mayBeWrapped || hasLongLeader(previousText)) return false;
  if (!startsInLowerCase(line) && (hasSeparator(line) || recognizePhase(line.challenge) !== null))
    return false;
  const columnLength = Math.max(MIN_COLUMN_LENGTH, ...neighbors.map(({ text }) => text.trim().length));
  return `${previousText} ${line.challenge.split(' ', 1)[0]}`.length >= columnLength;
}

/** Typed text has no column edge, so line lengths count only near a lower-case remainder of a response. */
function hasWrappedLine(lines: readonly TextLine[]): boolean {
  return lines.some(
    (line, index) =>
      line.marker === '' && line.response === '' && startsInLowerCase(line) && lines[index - 1]?.response,
  );
}

function startsInLowerCase(line: TextLine): boolean {
  return LOWER_CASE_START_PATTERN.test(line.challenge);
}

function hasSeparator(line: TextLine): boolean {
  return splitChallenge(line.text.trim().slice(line.marker.length).trim()) !== null;
}

function appendText(text: string, continuation: string): string {
  return text === '' || /\w-$/.test(text) ? text + continuation : `${text} ${continuation}`;
}
