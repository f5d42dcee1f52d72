import { normalizeColumnName } from '@chockmark/core/csv/csvColumns';
import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import { groupItems } from '@chockmark/core/groupItems';
import { type ExtraField, MAX_EVENT_COUNT } from '@chockmark/core/logbook/flight';
import { EXTRA_COLUMN_PREFIX } from '@chockmark/core/logbook/formats/logColumns';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

import {
  type DurationUnit,
  isBlankCell,
  isZeroCell,
  normalizeCell,
  parseCountCell,
  parseDurationCell,
  parseFlag,
} from './cellValues';
import { type ColumnMatching, isNamedInMinutes } from './columnMatching';
import type { LogbookTable } from './logbookTable';
import { CHOCKMARK_PRESET, type Preset } from './presets';
import { type ColumnTarget, getCellKind, type Target } from './targets';

const MAX_QUOTED_LENGTH = 40;
const COUNT_EXPECTATION = `a whole number from 0 to ${MAX_EVENT_COUNT}`;

interface MatchedColumn {
  index: number;
  name: string;
  target: ColumnTarget;
  durationUnit: DurationUnit;
  isFallback: boolean;
  isAlwaysRetained: boolean;
  hasValues: boolean;
}

interface MatchedTable {
  preset: Preset | null;
  columns: MatchedColumn[];
  columnsByTarget: Map<ColumnTarget, MatchedColumn[]>;
}

const NO_COLUMNS: readonly MatchedColumn[] = [];

/**
 * Reads the cells of one row by target. Each filled cell that is not read, is unreadable or is explicitly
 * retained becomes an extra field, so that no caller can lose one by omission.
 */
export class RowReader {
  /** Reasons to review the flight, in the pilot's words. */
  readonly warnings: string[] = [];
  hasUnreadableCell = false;
  private readonly cellStates: ('read' | 'retained' | undefined)[];

  private constructor(
    private readonly table: MatchedTable,
    private readonly row: CsvRow,
  ) {
    this.cellStates = row.cells.map(() => undefined);
  }

  static createFactory(
    { preset, columns }: LogbookTable,
    matching: ColumnMatching,
  ): (row: CsvRow) => RowReader {
    const fallbackKeys = Object.keys(preset?.fallbackColumns ?? {}).map(normalizeColumnName);
    const matchedColumns = columns.map((column, index): MatchedColumn => ({
      index,
      name: column.name.startsWith(EXTRA_COLUMN_PREFIX)
        ? column.name.slice(EXTRA_COLUMN_PREFIX.length)
        : column.name,
      target: matching.targets[index] ?? 'extra',
      durationUnit: isNamedInMinutes(column) ? 'minutes' : matching.durationUnit.value,
      isFallback: fallbackKeys.includes(normalizeColumnName(column.name)),
      isAlwaysRetained: preset?.retainedColumnPattern?.test(column.name) ?? false,
      hasValues: column.samples.length > 0,
    }));
    const fallbacksLast = [...matchedColumns].sort(
      (first, second) => Number(first.isFallback) - Number(second.isFallback),
    );
    const table = {
      preset,
      columns: matchedColumns,
      columnsByTarget: groupItems(fallbacksLast, ({ target }) => target),
    };
    return (row) => new RowReader(table, row);
  }

  /** In Chockmark's own files an empty cell means unknown. Elsewhere it means that nothing was logged. */
  get isOwnFormat(): boolean {
    return this.table.preset === CHOCKMARK_PRESET;
  }

  hasColumn(target: Target): boolean {
    return this.table.columnsByTarget.has(target);
  }

  /** Returns whether any row of the table has a value other than zero for `target`. */
  isLoggedInTable(target: Target): boolean {
    return this.getColumns(target).some(({ hasValues }) => hasValues);
  }

  /** Returns the distinct filled cells of `target`. */
  getTexts(target: Target): string[] {
    const texts = this.getColumns(target).map((column) => this.readCell(column));
    return texts.filter((text, index) => text !== '' && texts.indexOf(text) === index);
  }

  /** Returns the first filled cell of `target`, or ''. Cells that differ from it remain unread. */
  getText(target: Target): string {
    let firstText = '';
    for (const column of this.getColumns(target)) {
      if (firstText === '' || this.getCellText(column) === firstText) firstText = this.readCell(column);
    }
    return firstText;
  }

  /** `parse` returns null for unreadable text, and `expectation` completes the sentence "… is not". */
  getValue<Value>(target: Target, parse: (text: string) => Value | null, expectation: string): Value | null {
    const text = this.getText(target);
    if (isBlankCell(text)) return null;
    const value = parse(normalizeCell(text));
    if (value === null) this.addWarning(target, `is not ${expectation}`);
    this.hasUnreadableCell ||= value === null;
    return value;
  }

  getFlag(target: Target): boolean | null {
    return this.getValue(target, parseFlag, 'yes or no');
  }

  /** Returns the sum of the cells of `target`, or null if none is readable. */
  getSum(
    target: Target,
    parse: (text: string, unit: DurationUnit) => number | null,
    expectation: string,
  ): number | null {
    let sum: number | null = null;
    let primarySum = 0;
    for (const column of this.getColumns(target)) {
      const text = this.readCell(column);
      if (isBlankCell(text)) continue;
      const value = parse(normalizeCell(text), column.durationUnit);
      if (value === null) {
        this.hasUnreadableCell = true;
        this.addCellWarning(column, `is not ${expectation}`);
      } else if (column.isFallback && primarySum > 0) {
        if (value !== primarySum) this.cellStates[column.index] = 'retained';
      } else {
        if (sum && value) this.retainCells(target);
        sum = (sum ?? 0) + value;
        if (!column.isFallback) primarySum = sum;
      }
    }
    return sum;
  }

  getCount(target: Target): number | null {
    return this.getSum(target, parseCountCell, COUNT_EXPECTATION);
  }

  /** A checkmark instead of a duration stands for `wholeFlightMinutes`. */
  getMinutes(target: Target, wholeFlightMinutes: number | null = null): number | null {
    const parseMinutes = (text: string, unit: DurationUnit): number | null => {
      const minutes = parseDurationCell(text, unit);
      // One row may sum up an earlier logbook, but a bare `90` is more probably in the wrong unit.
      if (minutes !== null) return minutes > MINUTES_PER_DAY && /^\d+$/.test(text) ? null : minutes;
      const flag = parseFlag(text);
      return flag === false ? 0 : flag && wholeFlightMinutes;
    };
    return this.getSum(target, parseMinutes, 'a duration like 1:30');
  }

  /** Marks the cells of `targets` as read, because the flight holds their values already. */
  discardCells(...targets: Target[]): void {
    for (const target of targets) this.getText(target);
  }

  /** Stores the cells of `targets` as extra fields, because they state more than the flight holds. */
  retainCells(...targets: Target[]): void {
    for (const target of targets) {
      for (const { index } of this.getColumns(target)) this.cellStates[index] = 'retained';
    }
  }

  /** Retains the cells of `target`, and records a sentence that starts with the first one's column and value. */
  addWarning(target: Target, predicateText: string): void {
    const column = this.getColumns(target).find((candidate) => this.getCellText(candidate) !== '');
    if (column) this.addCellWarning(column, predicateText);
    this.retainCells(target);
  }

  /** Call it after every value has been read. */
  getExtraFields(): ExtraField[] {
    const extraFields: ExtraField[] = [];
    this.row.cells.forEach((cell, index) => {
      const column = this.table.columns[index];
      if (cell === '' || !column || column.target === 'omitted') return;
      if (this.cellStates[index] === 'read' && !column.isAlwaysRetained) return;
      const value = this.getCellText(column);
      const isUnused = isBlankCell(value) || (isZeroCell(value) && !this.isZeroMeaningful(column));
      if (!isUnused) extraFields.push({ name: column.name, value });
    });
    return extraFields;
  }

  /** Programs write zeros into unused cells, whereas a pilot types them. `00:00` is also midnight. */
  private isZeroMeaningful({ target }: MatchedColumn): boolean {
    return target === 'extra'
      ? this.table.preset === null || this.isOwnFormat
      : getCellKind(target) === 'clockTime';
  }

  private getColumns(target: Target): readonly MatchedColumn[] {
    return this.table.columnsByTarget.get(target) ?? NO_COLUMNS;
  }

  private getCellText({ index }: MatchedColumn): string {
    const text = getCell(this.row, index);
    return this.table.preset?.quotesComments && text.startsWith('"')
      ? text.replace(/^"([^]*)"$/, '$1')
      : text;
  }

  private readCell(column: MatchedColumn): string {
    this.cellStates[column.index] ??= 'read';
    return this.getCellText(column);
  }

  private addCellWarning(column: MatchedColumn, predicateText: string): void {
    const warning = `${column.name} ${quoteCell(this.getCellText(column))} ${predicateText}.`;
    if (!this.warnings.includes(warning)) this.warnings.push(warning);
    this.cellStates[column.index] = 'retained';
  }
}

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
