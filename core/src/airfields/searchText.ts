/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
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
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻ\u00ad]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Splits `text` into lower-case words without accents: `Łódź-Lublinek` gives `lodz` and `lublinek`. */
export function getSearchWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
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

/** Returns the substrings that a search line must contain, per rank: whole words, word starts, anywhere. */
export function getRankedPatterns(query: string): string[][] {
  const words = getSearchWords(query);
  return words.length === 0 ? [] : [words.map(markWholeWord), words.map(markWordStart), words];
}

/**
 * Returns the offsets of the first `maxCount` lines of `text` that contain all `patterns`. Each pattern in
 * turn advances one cursor to its next line, so `text` is scanned about once for any number of patterns.
 */
export function findMatchingLines(text: string, patterns: readonly string[], maxCount: number): number[] {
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
