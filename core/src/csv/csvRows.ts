import { InputError } from '@chockmark/core/errors';
import { countLineBreaks, normalizeLineEndings } from '@chockmark/core/text/lines';
import Papa from 'papaparse';

import { unescapeFormula } from './formulaEscaping';

export interface CsvRow {
  /** One-based number of the source line on which the row starts. */
  lineNumber: number;
  /** Raw cells. `getCell` returns them unescaped and trimmed. */
  cells: string[];
}

/** Excel's optional first line that declares the delimiter. */
const DELIMITER_DECLARATION_PATTERN = /^"?sep=.*/i;

/** Returns the rows of `text` that have a non-blank cell. `readCsvTable` also detects the delimiter. */
export function readCsvRows(text: string, delimiter: string): CsvRow[] {
  const source = normalizeLineEndings(text).replace(DELIMITER_DECLARATION_PATTERN, '');
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let rowStartIndex = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta }) => {
      const quoteError = errors[0];
      if (quoteError) {
        const lineOffset = countLineBreaks(source, rowStartIndex, quoteError.index ?? rowStartIndex);
        throw new InputError(
          `Line ${lineNumber + lineOffset} has a cell that starts with a quotation mark (") but does not end with one. Close or remove the quotation mark.`,
        );
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells });
      lineNumber += countLineBreaks(source, rowStartIndex, meta.cursor);
      rowStartIndex = meta.cursor;
    },
  });
  return rows;
}

/** Returns the trimmed text of a cell, or '' if `columnIndex` is null or beyond the end of `row`. */
export function getCell(row: CsvRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : unescapeFormula(row.cells[columnIndex] ?? '').trim();
}
