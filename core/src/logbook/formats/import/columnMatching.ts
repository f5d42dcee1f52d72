import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import type { TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { DateOrder } from '@chockmark/core/time/parseDate';
import { parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

import { type DurationUnit, normalizeCell, parseClockTimeCell, parseDurationCell } from './cellValues';
import { detectDateOrder } from './dateCells';
import type { LogbookTable, TableColumn } from './logbookTable';
import { proposeTargets } from './proposeTargets';
import { type CellKind, type ColumnTarget, getCellKind } from './targets';

/** The pilot's corrections. Whatever is absent is proposed. */
export interface MatchingChoices {
  /** One for each column. */
  targets?: readonly ColumnTarget[];
  dateOrder?: DateOrder;
  durationUnit?: DurationUnit;
  timeReference?: TimeReference;
}

export interface Interpretation<Value> {
  value: Value;
  /** A cell whose meaning depends on `value`, or null if the file has none. */
  exampleText: string | null;
  /** True if the file does not determine the value, so that the pilot is asked. */
  isAmbiguous: boolean;
}

export interface ColumnMatching {
  targets: readonly ColumnTarget[];
  dateOrder: Interpretation<DateOrder>;
  durationUnit: Interpretation<DurationUnit>;
  /** The zone of clock times that name none. */
  timeReference: Interpretation<TimeReference>;
}

/** Few flights last this many hours, and few last fewer minutes. */
const MAX_USUAL_FLIGHT_HOURS = 12;
/** This many fractions without one of .60 or above are improbable in decimal hours. */
const MIN_DOT_MINUTES_SAMPLE_COUNT = 12;
const MAX_COMPARED_ROW_COUNT = 200;

export function isNamedInMinutes({ name }: TableColumn): boolean {
  return /(?:\b|_)min(?:s|ute[ns])?\b|minute[ns]$|(?:^| )m[mn]$/i.test(name);
}

function selectColumns(table: LogbookTable, targets: readonly ColumnTarget[], kind: CellKind): TableColumn[] {
  return table.columns.filter((_, index) => getCellKind(targets[index]) === kind);
}

function interpretDates(table: LogbookTable, targets: readonly ColumnTarget[]): Interpretation<DateOrder> {
  const evidence = detectDateOrder(table.rows, targets);
  if ('order' in evidence) return { value: evidence.order, exampleText: null, isAmbiguous: false };
  const isUsRegistered = /^N\d/i.test(table.columns[targets.indexOf('tailNumber')]?.samples[0] ?? '');
  const value = table.preset?.dateOrder ?? (isUsRegistered ? 'month-first' : 'day-first');
  return { value, exampleText: evidence.ambiguousText, isAmbiguous: true };
}

/** Returns a positive number if the clock times agree better with `unit` than with hours, negative if worse, else 0. */
function compareWithClockTimes(
  rows: readonly CsvRow[],
  targets: readonly ColumnTarget[],
  unit: DurationUnit,
): number {
  const findIndex = (...alternatives: ColumnTarget[]): number =>
    alternatives.map((target) => targets.indexOf(target)).find((index) => index !== -1) ?? -1;
  const startIndex = findIndex('blockOff', 'takeOff');
  const endIndex = findIndex('blockOn', 'landing');
  const durationIndex = findIndex('blockMinutes', 'flightMinutes', 'picMinutes');
  let score = 0;
  for (const row of rows.slice(0, MAX_COMPARED_ROW_COUNT)) {
    const start = parseClockTimeCell(getCell(row, startIndex));
    const end = parseClockTimeCell(getCell(row, endIndex));
    if (!start || !end) continue;
    const elapsedMinutes = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const getErrorMinutes = (candidate: DurationUnit): number =>
      Math.abs(
        (parseDurationCell(normalizeCell(getCell(row, durationIndex)), candidate) ?? 0) - elapsedMinutes,
      );
    score += Math.sign(getErrorMinutes('hours') - getErrorMinutes(unit));
  }
  return score;
}

function interpretDurations(
  table: LogbookTable,
  targets: readonly ColumnTarget[],
): Interpretation<DurationUnit> {
  const texts = selectColumns(table, targets, 'duration')
    .filter((column) => !isNamedInMinutes(column))
    .flatMap(({ samples }) => samples.filter((text) => parseDecimal(text) !== null));
  const fractionalTexts = texts.filter((text) => /[.,]\d*[1-9]/.test(text));
  const exampleText = fractionalTexts[0] ?? texts[0] ?? null;
  const isFractional = fractionalTexts.length > 0;
  const mayBeDotMinutes =
    fractionalTexts.every((text) => /[.,][0-5]\d?$/.test(text)) &&
    fractionalTexts.some((text) => /[.,]\d\d$/.test(text));
  if (exampleText === null || (isFractional && (table.preset || !mayBeDotMinutes))) {
    return { value: 'hours', exampleText: null, isAmbiguous: false };
  }
  if (table.preset) return { value: table.preset.durationUnit, exampleText, isAmbiguous: false };

  const alternativeUnit = isFractional ? 'hoursDotMinutes' : 'minutes';
  const score = compareWithClockTimes(table.rows, targets, alternativeUnit);
  const isAlternativeLikely = isFractional
    ? new Set(fractionalTexts).size >= MIN_DOT_MINUTES_SAMPLE_COUNT
    : texts.filter((text) => parseInt(text, 10) > MAX_USUAL_FLIGHT_HOURS).length * 2 >= texts.length;
  const value = score > 0 || (score === 0 && isAlternativeLikely) ? alternativeUnit : 'hours';
  return { value, exampleText, isAmbiguous: score === 0 };
}

function interpretClockTimes(
  table: LogbookTable,
  targets: readonly ColumnTarget[],
): Interpretation<TimeReference> {
  const columns = selectColumns(table, targets, 'clockTime').filter(
    ({ name }) => !/utc|gmt|zulu|\bz\b/i.test(name),
  );
  const zonelessText = columns
    .flatMap(({ samples }) => samples)
    .find((text) => parseClockTimeCell(text)?.utcOffsetMinutes === null);
  const exampleText = targets.includes('timeZone') ? null : (zonelessText ?? null);
  const isLocal = columns.some(({ name }) => /lo[ck]al|\blt\b/i.test(name));
  return {
    value: isLocal ? 'local' : 'utc',
    exampleText,
    isAmbiguous: exampleText !== null && !table.preset,
  };
}

function applyChoice<Value>(
  interpretation: Interpretation<Value>,
  choice: Value | undefined,
): Interpretation<Value> {
  return choice && interpretation.exampleText !== null
    ? { ...interpretation, value: choice }
    : interpretation;
}

/** Decides how to read `table`. Throws an InputError if its dates are inconsistent. */
export function matchColumns(table: LogbookTable, choices: MatchingChoices = {}): ColumnMatching {
  const targets = choices.targets ?? proposeTargets(table);
  return {
    targets,
    dateOrder: applyChoice(interpretDates(table, targets), choices.dateOrder),
    durationUnit: applyChoice(interpretDurations(table, targets), choices.durationUnit),
    timeReference: applyChoice(interpretClockTimes(table, targets), choices.timeReference),
  };
}
