import { foldText } from '@chockmark/core/text/foldText';

/** Column indices by normalised column name. */
export type CsvColumns = ReadonlyMap<string, number>;

/** Removes case, accents, spacing and punctuation: `Tail Number`, `tail_number` and `TailNumber` are equal. */
export function normalizeColumnName(name: string): string {
  return foldText(name).replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/g, '');
}

/** Indexes the cells of a header row. Of columns with equal names, the first is used. */
export function indexColumns(headerCells: readonly string[]): CsvColumns {
  const columns = new Map<string, number>();
  headerCells.forEach((cell, columnIndex) => {
    const name = cell && normalizeColumnName(cell);
    if (name !== '' && !columns.has(name)) columns.set(name, columnIndex);
  });
  return columns;
}

/** Returns the index of the first of `names` that is a column, or null. Call it once per table, not per row. */
export function findColumnIndex(columns: CsvColumns, ...names: readonly string[]): number | null {
  for (const name of names) {
    const columnIndex = columns.get(normalizeColumnName(name));
    if (columnIndex !== undefined) return columnIndex;
  }
  return null;
}

/** Returns whether any of `names` is a column. */
export function hasColumn(columns: CsvColumns, ...names: readonly string[]): boolean {
  return findColumnIndex(columns, ...names) !== null;
}
