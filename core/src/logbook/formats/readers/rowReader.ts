import { findColumnIndex } from '@chockmark/core/csv/csvColumns';
import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import type { CsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import { MAX_EVENT_COUNT } from '@chockmark/core/logbook/flight';
import { parseClockTime } from '@chockmark/core/time/parseClockTime';
import { parseDuration } from '@chockmark/core/time/parseDuration';
import { parseCount, parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

const MAX_QUOTED_LENGTH = 40;
/** People type a dash for "none", and accounting formats display zero as one. */
const DASHES = ['-', '–', '—'];

/** Converts the full-width digits and letters of East Asian keyboards. ASCII text skips the platform call. */
export function normalizeWidth(text: string): string {
  return /[\uff01-\uff5e]/.test(text) ? text.normalize('NFKC') : text;
}

/** Converts a spreadsheet's scientific notation: `6.5E-01` becomes `0.65`. */
function expandExponent(text: string): string {
  return /^\d(?:[.,]\d+)?e[+-]\d\d$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

/** A spreadsheet may take `0:30` for a time of day, and save it as `12:30:00 AM`. */
function parseDurationCell(text: string): number | null {
  return parseDuration(text) ?? (/[ap]m$/i.test(text) ? parseClockTime(text) : null);
}

function parseCountCell(text: string): number | null {
  const count = parseCount(text);
  return count !== null && count <= MAX_EVENT_COUNT ? count : null;
}

/**
 * Reads typed cells of one row by column name. An empty cell and a missing column are both null.
 * An unreadable cell throws an InputError that names the column and the value.
 */
export class RowReader<Column extends string = string> {
  private constructor(
    private readonly row: CsvRow,
    private readonly getColumnIndex: (column: string) => number | null,
  ) {}

  /** Returns a factory for the rows of `table`, which resolves each column name only once. */
  static createFactory(table: CsvTable): (row: CsvRow) => RowReader {
    const columnIndices = new Map<string, number | null>();
    const getColumnIndex = (column: string): number | null => {
      let columnIndex = columnIndices.get(column);
      if (columnIndex === undefined) {
        columnIndex = findColumnIndex(table.columns, column);
        columnIndices.set(column, columnIndex);
      }
      return columnIndex;
    };
    return (row) => new RowReader(row, getColumnIndex);
  }

  hasColumn(column: Column): boolean {
    return this.getColumnIndex(column) !== null;
  }

  getText(column: Column): string {
    return getCell(this.row, this.getColumnIndex(column));
  }

  /** Returns the first non-empty cell of `columns`, or ''. */
  getFirstText(...columns: Column[]): string {
    return columns.map((column) => this.getText(column)).find(Boolean) ?? '';
  }

  getBoolean(...columns: Column[]): boolean {
    return /^(?:true|t|yes|y|x|1)$/i.test(this.getFirstText(...columns));
  }

  /** `parse` returns null for unreadable text, and `expectation` completes the sentence "… is not". */
  getValue<Value>(column: Column, parse: (text: string) => Value | null, expectation: string): Value | null {
    const text = this.getText(column);
    if (text === '' || DASHES.includes(text)) return null;
    return parse(expandExponent(normalizeWidth(text))) ?? this.rejectCell(column, `is not ${expectation}`);
  }

  getMinutes(column: Column): number | null {
    const minutes = this.getValue(column, parseDurationCell, 'a duration like 1:30 or 1.5');
    return minutes !== null && minutes > MINUTES_PER_DAY
      ? this.rejectCell(column, 'is more than 24 hours')
      : minutes;
  }

  getCount(column: Column): number | null {
    return this.getValue(column, parseCountCell, `a whole number from 0 to ${MAX_EVENT_COUNT}`);
  }

  getDecimal(column: Column): number | null {
    return this.getValue(column, parseDecimal, 'a number');
  }

  rejectCell(column: Column, errorDescription: string): never {
    const text = this.getText(column);
    const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    throw new InputError(`${column} “${quotedText}” ${errorDescription}.`);
  }
}
