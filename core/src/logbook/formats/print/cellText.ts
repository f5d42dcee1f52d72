import { CELL_INSET_MM, FONT_SIZE_MM } from './printStyles';

const NARROW_CHARACTERS = " .,:;!'/()-fijlrtI";
const WIDE_CHARACTERS = 'mwMW@%';

/** Upper bounds for Helvetica, Arial and Roboto. Page totals need the page breaks before any layout runs. */
function estimateWidthEm(character: string): number {
  if (character > '\u052f') return 1.3;
  if (character > '\u00ff' || WIDE_CHARACTERS.includes(character)) return 1.02;
  if (NARROW_CHARACTERS.includes(character)) return 0.38;
  return character === character.toLowerCase() ? 0.59 : 0.78;
}

export interface FittedText {
  /** The start of the text that fits. */
  text: string;
  lineCount: number;
}

/** Estimates how `text`, whose only white space is single spaces, wraps in a cell of at most `maxLineCount` lines. */
export function fitText(text: string, cellWidthMm: number, maxLineCount: number): FittedText {
  const maxWidthEm = (cellWidthMm - CELL_INSET_MM) / FONT_SIZE_MM;
  let lineCount = 1;
  let lineWidthEm = 0;
  let wordWidthEm = 0;
  let wordStartIndex = 0;
  let index = 0;
  for (const character of text) {
    const widthEm = estimateWidthEm(character);
    if (character !== ' ' && lineWidthEm + widthEm > maxWidthEm) {
      const breaksInsideWord = wordWidthEm === lineWidthEm;
      if (lineCount === maxLineCount) {
        return { text: text.slice(0, breaksInsideWord ? index : wordStartIndex).trimEnd(), lineCount };
      }
      if (breaksInsideWord) wordWidthEm = 0;
      lineWidthEm = wordWidthEm;
      lineCount++;
    }
    index += character.length;
    lineWidthEm += widthEm;
    wordWidthEm = character === ' ' ? 0 : wordWidthEm + widthEm;
    if (character === ' ') wordStartIndex = index;
  }
  return { text, lineCount };
}
