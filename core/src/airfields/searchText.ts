import { foldText } from '@chockmark/core/text/foldText';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ə: 'a',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHES_AND_SOFT_HYPHENS = /['`´‘’ʻ\u00ad]/g;
const WORD = /[\p{L}\p{N}]+/gu;
/** A shorter last word of a query is more likely incomplete than a word of its own. */
const MIN_WHOLE_WORD_LENGTH = 3;

/** Splits `text` into lower-case words without accents: `Łódź-Lublinek` gives `lodz` and `lublinek`. */
export function getSearchWords(text: string): string[] {
  const foldedText = foldText(text.replace(APOSTROPHES_AND_SOFT_HYPHENS, '')).replace(
    REPLACED_LETTERS,
    (letter) => LETTER_REPLACEMENTS[letter] ?? letter,
  );
  return [...new Set(foldedText.match(WORD))];
}

/**
 * Marks the start of `word` with a capital, or with `^` if it has none. A leading space would do too, but
 * `indexOf` is several times slower when the first character of its pattern is frequent.
 */
function markWordStart(word: string): string {
  return /^[a-z]/.test(word) ? word.charAt(0).toUpperCase() + word.slice(1) : `^${word}`;
}

function markWholeWord(word: string): string {
  return `${markWordStart(word)} `;
}

export function createSearchLine(words: readonly string[]): string {
  return `${words.map(markWholeWord).join('')}\n`;
}

/**
 * Returns the substrings that a search line must contain, per rank: whole words, then word starts, then
 * the first word inside another word (`hafen` in `Friedrichshafen`).
 */
export function getRankedPatterns(words: readonly string[]): string[][] {
  if (words.length === 0) return [];
  const isIncomplete = (word: string): boolean =>
    word === words.at(-1) && word.length < MIN_WHOLE_WORD_LENGTH;
  return [
    words.map((word) => (isIncomplete(word) ? markWordStart(word) : markWholeWord(word))),
    words.map(markWordStart),
    words.map((word, index) => (index === 0 ? word : markWordStart(word))),
  ];
}

/**
 * Returns the offsets of the first `maxCount` lines of `text` that contain all `patterns`. Each pattern in
 * turn advances one cursor to its next line, so `text` is scanned about once for any number of patterns.
 */
function findMatchingLines(text: string, patterns: readonly string[], maxCount: number): number[] {
  const lineOffsets: number[] = [];
  let lineOffset = 0;
  while (lineOffsets.length < maxCount) {
    const candidateOffset = lineOffset;
    for (const pattern of patterns) {
      const matchOffset = text.indexOf(pattern, lineOffset);
      if (matchOffset < 0) return lineOffsets;
      lineOffset = text.lastIndexOf('\n', matchOffset) + 1;
    }
    if (lineOffset === candidateOffset) {
      lineOffsets.push(lineOffset);
      lineOffset = text.indexOf('\n', lineOffset) + 1;
    }
  }
  return lineOffsets;
}

/** Returns the matching lines per rank of `getRankedPatterns`, in at most two scans of `text`. */
export function findRankedLines(
  text: string,
  rankedPatterns: readonly string[][],
  maxCount: number,
): number[][] {
  const [wholeWords, wordStarts, substrings] = rankedPatterns;
  if (!wholeWords || !wordStarts || !substrings) return [];
  const wordStartLines = findMatchingLines(text, wordStarts, maxCount);
  if (wordStartLines.length >= maxCount)
    return [findMatchingLines(text, wholeWords, maxCount), wordStartLines];
  // Every whole word is also a word start, and `wordStartLines` is complete.
  const wholeWordLines = wordStartLines.filter((offset) =>
    containsPatterns(text.slice(offset, text.indexOf('\n', offset)), wholeWords),
  );
  return [wholeWordLines, wordStartLines, findMatchingLines(text, substrings, maxCount)];
}

export function containsPatterns(line: string, patterns: readonly string[]): boolean {
  return patterns.every((pattern) => line.includes(pattern));
}
