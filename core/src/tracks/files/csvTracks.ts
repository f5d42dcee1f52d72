import { type CsvColumns, findColumnIndex, hasColumn, indexColumns } from '@chockmark/core/csv/csvColumns';
import { CSV_DELIMITERS } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { parseTypedDate } from '@chockmark/core/logbook/editing/typedDate';
import type { ReportProgress } from '@chockmark/core/progress';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';
import Papa from 'papaparse';

import {
  appendFix,
  parseMeasurement,
  parsePosition,
  parseUtcOffsetMs,
  readTextChunks,
  type TrackFile,
} from './trackValues';

type MeasuredField = Exclude<keyof GpsFix, 'timestamp' | 'lat' | 'lon'>;

interface CsvLayout {
  positionColumns: [lat: string, lon: string];
  timeColumns: string[];
  /** Tell the layout from other loggers' files, which have the same position columns in other units. */
  signatureColumns: string[];
  /** The parser receives the cells of `timeColumns`, and returns NaN if they hold no time. */
  createTimeParser(): (...texts: string[]) => number;
  /** Of several column names, the first that exists is read. */
  measurements: [field: MeasuredField, unitFactor: number, ...columnNames: string[]][];
}

const MAX_PREAMBLE_ROW_COUNT = 20;
/** A G3X row has about 700 characters. */
const MAX_ROW_LENGTH = 200_000;
const TIME_OF_DAY_PATTERN = /^(\d\d?):(\d\d):(\d\d(?:\.\d+)?)\s*(?:([ap])m)?$/i;
const GARMIN_TAIL_NUMBER_PATTERN = /aircraft_ident="*([\w-]+)/;

function parseTimeOfDayMs(text: string): number {
  const [, hours, minutes, seconds, halfOfDay] = TIME_OF_DAY_PATTERN.exec(text) ?? [];
  const hour = halfOfDay ? (Number(hours) % 12) + (/p/i.test(halfOfDay) ? 12 : 0) : Number(hours);
  return hour * MS_PER_HOUR + Number(minutes) * MS_PER_MINUTE + Math.round(Number(seconds) * MS_PER_SECOND);
}

function createGarminTimeParser(): (...texts: string[]) => number {
  let day = { text: '', midnightMs: NaN };
  return (dateText = '', timeText = '', offsetText = '') => {
    if (dateText !== day.text)
      day = { text: dateText, midnightMs: Date.parse(parseTypedDate(dateText).date ?? '') };
    return day.midnightMs + parseTimeOfDayMs(timeText) - parseUtcOffsetMs(offsetText);
  };
}

function createEpochLayout(msPerUnit: number): Pick<CsvLayout, 'timeColumns' | 'createTimeParser'> {
  return {
    timeColumns: ['Timestamp'],
    createTimeParser: () => (text) => Math.round(parseMeasurement(text, msPerUnit) ?? NaN),
  };
}

/** The columns are the fields of `GpsFix`. */
export const FIX_LAYOUT: CsvLayout = {
  ...createEpochLayout(1),
  positionColumns: ['lat', 'lon'],
  signatureColumns: [],
  measurements: (['altitudeM', 'speedMps', 'courseDegTrue', 'hAccM', 'vAccM'] as const).map((field) => [
    field,
    1,
    field,
  ]),
};

const FOREFLIGHT_LAYOUT: CsvLayout = {
  ...createEpochLayout(MS_PER_SECOND),
  signatureColumns: ['Altitude', 'Course', 'Speed'],
  positionColumns: ['Latitude', 'Longitude'],
  measurements: [
    ['altitudeM', METERS_PER_FOOT, 'Altitude'],
    ['speedMps', MPS_PER_KT, 'Speed'],
    ['courseDegTrue', 1, 'Course'],
    ['hAccM', 1, 'Horizontal Error'],
    ['vAccM', 1, 'Vertical Error'],
  ],
};

const GARMIN_LAYOUT: CsvLayout = {
  timeColumns: ['Lcl Date', 'Lcl Time', 'UTCOfst'],
  createTimeParser: createGarminTimeParser,
  signatureColumns: ['GndSpd'],
  positionColumns: ['Latitude', 'Longitude'],
  measurements: [
    // A G1000 has both, and its AltGPS is ellipsoidal.
    ['altitudeM', METERS_PER_FOOT, 'AltMSL', 'AltGPS'],
    ['speedMps', MPS_PER_KT, 'GndSpd'],
  ],
};

const LAYOUTS: readonly CsvLayout[] = [
  FIX_LAYOUT,
  FOREFLIGHT_LAYOUT,
  GARMIN_LAYOUT,
  { ...GARMIN_LAYOUT, timeColumns: ['UTC Date', 'UTC Time'] },
];

export interface CsvTrackHeader {
  layout: CsvLayout;
  delimiter: string;
  columns: CsvColumns;
  tailNumber: string | null;
}

function parseCells(line: string, delimiter: string): string[] {
  return line.includes('"')
    ? (Papa.parse<string[]>(line, { delimiter }).data[0] ?? [])
    : line.split(delimiter);
}

/** Garmin states it in the first row, and ForeFlight in a table of one row above the header. */
function findTailNumber(preambleLines: readonly string[], delimiter: string): string | null {
  const rows = preambleLines.map((line) => parseCells(line, delimiter));
  const tableValues = rows.map((cells, rowIndex) =>
    rows[rowIndex + 1]?.[findColumnIndex(indexColumns(cells), 'Tail Number') ?? -1]?.trim(),
  );
  return tableValues.find(Boolean) ?? GARMIN_TAIL_NUMBER_PATTERN.exec(preambleLines.join())?.[1] ?? null;
}

/** Returns the header of a known layout among the first rows of `leadingText`, or null. */
export function findCsvTrackHeader(leadingText: string): CsvTrackHeader | null {
  const lines = leadingText.split(/[\r\n]+/, MAX_PREAMBLE_ROW_COUNT).filter((line) => /\w/.test(line));
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of CSV_DELIMITERS) {
      const columns = indexColumns(parseCells(line, delimiter));
      const layout = LAYOUTS.find(({ positionColumns, timeColumns, signatureColumns }) =>
        [...positionColumns, ...timeColumns, ...signatureColumns].every((name) => hasColumn(columns, name)),
      );
      if (layout)
        return {
          layout,
          delimiter,
          columns,
          tailNumber: findTailNumber(lines.slice(0, lineIndex), delimiter),
        };
    }
  }
  return null;
}

/** Reads every row that has a position. Headers, and the rows before the receiver's first fix, have none. */
export async function readCsvTrack(
  bytes: Uint8Array,
  { layout, delimiter, columns, tailNumber }: CsvTrackHeader,
  reportProgress?: ReportProgress,
): Promise<TrackFile> {
  const getIndex = (...names: string[]): number => findColumnIndex(columns, ...names) ?? -1;
  const [latIndex = -1, lonIndex = -1] = layout.positionColumns.map((name) => getIndex(name));
  const timeIndexes = layout.timeColumns.map((name) => getIndex(name));
  const measurements = layout.measurements
    .map(([field, unitFactor, ...names]) => ({ field, unitFactor, index: getIndex(...names) }))
    .filter(({ index }) => index >= 0);
  const parseTime = layout.createTimeParser();
  const fixes: GpsFix[] = [];
  let lastRow = { cellCount: 0, timeTexts: [''] };

  function readRow(line: string, minCellCount: number): void {
    const cells = parseCells(line, delimiter);
    const fix = parsePosition(cells[latIndex], cells[lonIndex]);
    if (Number.isNaN(fix.lat + fix.lon) || cells.length < minCellCount) return;
    lastRow = { cellCount: cells.length, timeTexts: timeIndexes.map((index) => cells[index]?.trim() ?? '') };
    fix.timestamp = parseTime(...lastRow.timeTexts);
    for (const { field, unitFactor, index } of measurements)
      fix[field] = parseMeasurement(cells[index], unitFactor);
    appendFix(fixes, fix);
  }

  let incompleteLine = '';
  await readTextChunks(bytes, reportProgress, (chunk) => {
    // A logger that loses power leaves the rest of its file filled with NUL bytes.
    const lines = (incompleteLine + chunk.replace(/\0+/g, '')).split(/[\r\n]+/);
    incompleteLine = lines.pop() ?? '';
    if (incompleteLine.length > MAX_ROW_LENGTH)
      throw new InputError('This file is damaged: a row has no end.');
    for (const line of lines) readRow(line, 0);
  });
  // It also cuts off the last row, possibly within a number.
  readRow(incompleteLine, lastRow.cellCount);

  if (fixes.length === 0)
    throw new InputError('No row of this track log has a readable latitude and longitude.');
  const timeText = lastRow.timeTexts.join(' ').trim();
  if (timeText !== '' && fixes.every(({ timestamp }) => Number.isNaN(timestamp))) {
    throw new InputError(
      `The time “${timeText.slice(0, 40)}” cannot be read with certainty. Use the original file, not one saved by a spreadsheet.`,
    );
  }
  return { fixes, tailNumber };
}
