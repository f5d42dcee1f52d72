/**
 * Matches text that a spreadsheet may evaluate. The writer prefixes it with an apostrophe.
 * Text that already looks escaped matches too, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@])/;

/** Removes the apostrophe that `writeCsv` adds to formula-like text. Other apostrophes are retained. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
