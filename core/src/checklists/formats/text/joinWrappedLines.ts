import { isPhaseName } from '@chockmark/core/checklists/formats/proposePhase';

import { isNextNumber, isUpperCase, type TextLine } from './parseLine';
import { endsWithLeader, isFigureResponse, MAX_LINE_LENGTH } from './scanLines';
import { collapseWhitespace, hasLongLeader } from './splitChallenge';
import { hasOpenEnding, isCondition, isInstruction, startsInLowerCase } from './wording';

const MIN_WRAPPED_LINE_LENGTH = 35;
const MIN_PROSE_LENGTH = 70;

/** Rejoins items that were wrapped over several lines. */
export function joinWrappedLines(lines: readonly TextLine[]): TextLine[] {
  const joinedLines: TextLine[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const item = joinedLines.at(-1);
    const extendItem = item?.kind === 'check' ? extendCheck : extendNotice;
    const joinedItem = item && canContinue(item, line) && extendItem(item, line, lines[lineIndex + 1]);
    if (joinedItem)
      joinedLines[joinedLines.length - 1] = { ...joinedItem, text: `${joinedItem.text} ${line.text}` };
    else joinedLines.push(line);
  }
  return joinedLines;
}

export function appendText(text: string, continuation: string): string {
  return text === '' || /\w-$/.test(text) ? text + continuation : `${text} ${continuation}`;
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
function extendNotice(notice: TextLine, line: TextLine): TextLine | null {
  const text = line.marker === '' ? collapseWhitespace(line.text) : line.challenge;
  const isProse =
    line.response === '' &&
    !isUpperCase(text) &&
    (text.length >= MIN_PROSE_LENGTH || /\.$|\. [A-Z]/.test(text));
  const isBody = notice.challenge === '' || isProse || continuesSentence(notice, line);
  return isBody && !hasLongLeader(text) ? { ...notice, challenge: appendText(notice.challenge, text) } : null;
}

/** Returns `check` extended by `line`, or null if `line` stands alone. */
function extendCheck(check: TextLine, line: TextLine, next?: TextLine): TextLine | null {
  const text = collapseWhitespace(line.text);
  if (line.challenge === '') return { ...check, response: appendText(check.response, line.response) };
  if (check.response !== '') {
    const isRemainder =
      isNextNumber(check, next) &&
      line.response === '' &&
      isUpperCase(text) &&
      isUpperCase(check.response) &&
      !isInstruction(text) &&
      !isCondition(text) &&
      check.text.length >= MIN_WRAPPED_LINE_LENGTH &&
      !isPhaseName(text);
    return isRemainder || continuesSentence(check, line)
      ? { ...check, response: appendText(check.response, text) }
      : null;
  }
  if (line.response === '' && isFigureResponse(check, text)) return { ...check, response: text };
  if (endsWithLeader(check)) return null;
  // In a list without responses, a lower-case line is more often a new item than a continuation.
  const completesCheck =
    startsMidSentence(check, line) &&
    (line.response !== '' || hasLongLeader(text) || check.marker !== '' || text.endsWith('.'));
  return hasOpenEnding(check.text) ||
    (completesCheck && !isPhaseName(check.challenge) && (check.marker !== '' || !check.followsBlankLine))
    ? { ...check, challenge: appendText(check.challenge, line.challenge), response: line.response }
    : null;
}

function continuesSentence(item: TextLine, line: TextLine): boolean {
  if (line.response !== '') return startsMidSentence(item, line) && hasOpenEnding(item.text);
  return startsMidSentence(item, line) || (hasOpenEnding(item.text) && !isPhaseName(line.challenge));
}

function startsMidSentence(item: TextLine, { challenge }: TextLine): boolean {
  return challenge.startsWith('(') || (startsInLowerCase(challenge) && !startsInLowerCase(item.challenge));
}
