import { normalizeLineEndings } from '@chockmark/core/text/lines';
import Papa from 'papaparse';

import { type CsvColumns, indexColumns } from './csvColumns';
import { type CsvRow, readCsvRows } from './csvRows';

export interface CsvTable {
  /** Rows above the header: titles, metadata or another table. */
  preambleRows: CsvRow[];
  header: CsvRow;
  columns: CsvColumns;
  /** All non-blank rows below the header. */
  rows: CsvRow[];
}

export type HeaderPredicate = (columns: CsvColumns, cells: readonly string[]) => boolean;

export const CSV_DELIMITERS = [',', ';', '\t', '|'] as const;

/** Leaves room for a career's aircraft table above the flight table of a logbook. */
const MAX_PREAMBLE_ROW_COUNT = 5000;
const DEFAULT_HEADER_SEARCH_LENGTH = 200 * MAX_PREAMBLE_ROW_COUNT;
/** How far below a matching row another delimiter may still find a wider header. */
const LOOKAHEAD_ROW_COUNT = 20;

/**
 * Reads the table below the first row that satisfies `isHeader`, or returns null if no row does.
 * The delimiter is the one that yields the header. Counting delimiters instead would be misled by
 * title rows and decimal commas. The header must lie within the first `headerSearchLength` characters:
 * a row limit alone is no bound, because a stray quotation mark turns the rest of a file into one row.
 */
export function readCsvTable(
  text: string,
  isHeader: HeaderPredicate,
  headerSearchLength = DEFAULT_HEADER_SEARCH_LENGTH,
): CsvTable | null {
  const source = normalizeLineEndings(text);
  const delimiter = detectDelimiter(source.slice(0, headerSearchLength), isHeader);
  return delimiter === null ? null : findCsvTable(readCsvRows(source, delimiter), isHeader);
}

/** Splits `rows` at the first one that satisfies `isHeader`, or returns null if none does. */
export function findCsvTable(rows: readonly CsvRow[], isHeader: HeaderPredicate): CsvTable | null {
  for (const [rowIndex, header] of rows.entries()) {
    const columns = indexColumns(header.cells);
    if (isHeader(columns, header.cells)) {
      return { preambleRows: rows.slice(0, rowIndex), header, columns, rows: rows.slice(rowIndex + 1) };
    }
  }
  return null;
}

/** Returns the delimiter with which a row of `source`, whose lines end in LF, satisfies `isHeader`, or null. */
export function detectDelimiter(source: string, isHeader: HeaderPredicate): string | null {
  let bestDelimiter: string | null = null;
  let maxCellCount = 0;
  let maxRowCount = MAX_PREAMBLE_ROW_COUNT;
  const candidates = CSV_DELIMITERS.filter((delimiter) => source.includes(delimiter));
  for (const delimiter of candidates.length > 0 ? candidates : [',']) {
    let rowCount = 0;
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole input before it reports the first row.
      fastMode: false,
      step: ({ data: cells }, parser) => {
        const isMatch = isHeader(indexColumns(cells), cells);
        if (isMatch && cells.length > maxCellCount) {
          bestDelimiter = delimiter;
          maxCellCount = cells.length;
          maxRowCount = rowCount + LOOKAHEAD_ROW_COUNT;
        }
        if (isMatch || ++rowCount > maxRowCount) parser.abort();
      },
    });
  }
  return bestDelimiter;
}
