import { BYTE_ORDER_MARK } from '@chockmark/core/text/lines';
import Papa from 'papaparse';

import { FORMULA_PATTERN } from './formulaEscaping';

/** A negative quantity must be a number, because a string with a leading minus sign is escaped. */
export type CsvValue = string | number | null;

const LINE_ENDING = '\r\n';

/** Returns comma-separated text in which no string is a formula. Excel needs the byte order mark for UTF-8. */
export function writeCsv(rows: readonly (readonly CsvValue[])[]): string {
  const csv = Papa.unparse([...rows], {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice by default also splits unquoted cells at semicolons and tabs.
    quotes: (value: CsvValue) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return BYTE_ORDER_MARK + csv + LINE_ENDING;
}
