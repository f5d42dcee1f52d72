import { findColumnIndex, hasColumn } from '@chockmark/core/csv/csvColumns';
import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import { type CsvTable, readCsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { convertEllipsoidalToMsl } from '@chockmark/core/geo/geoid';

export const ALTITUDE_DATUMS = ['msl', 'ellipsoidal'] as const;
export type AltitudeDatum = (typeof ALTITUDE_DATUMS)[number];

const REQUIRED_COLUMNS = ['timestamp', 'lat', 'lon'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'altitudeM', 'speedMps', 'courseDegTrue', 'hAccM', 'vAccM'] as const;

function createFixParser({ columns }: CsvTable): (row: CsvRow) => GpsFix {
  const columnIndexes = new Map(COLUMNS.map((name) => [name, findColumnIndex(columns, name)]));

  function parseOptional(row: CsvRow, name: keyof GpsFix): number | null {
    const cell = getCell(row, columnIndexes.get(name) ?? null);
    if (cell === '') return null;
    const value = Number(cell.replace(',', '.'));
    if (!Number.isFinite(value))
      throw new InputError(`Line ${row.lineNumber}: ${name} is "${cell}", not a number.`);
    return value;
  }

  function parseRequired(row: CsvRow, name: keyof GpsFix): number {
    const value = parseOptional(row, name);
    if (value === null) throw new InputError(`Line ${row.lineNumber}: ${name} is missing.`);
    return value;
  }

  return (row) => ({
    timestamp: parseRequired(row, 'timestamp'),
    lat: parseRequired(row, 'lat'),
    lon: parseRequired(row, 'lon'),
    altitudeM: parseOptional(row, 'altitudeM'),
    speedMps: parseOptional(row, 'speedMps'),
    courseDegTrue: parseOptional(row, 'courseDegTrue'),
    hAccM: parseOptional(row, 'hAccM'),
    vAccM: parseOptional(row, 'vAccM'),
  });
}

/** Parses a CSV whose columns are the fields of `GpsFix`. An empty cell or absent column is an unreported value. */
export function parseTrackCsv(text: string, altitudeDatum: AltitudeDatum): GpsFix[] {
  const table = readCsvTable(text, (columns) => REQUIRED_COLUMNS.every((name) => hasColumn(columns, name)));
  if (!table)
    throw new InputError(`This is not a GPS track. It needs the columns ${REQUIRED_COLUMNS.join(', ')}.`);
  // A recorder writes rows without a position until the receiver has its first fix.
  const positionIndexes = ['lat', 'lon'].map((name) => findColumnIndex(table.columns, name));
  const rows = table.rows.filter((row) =>
    positionIndexes.some((columnIndex) => getCell(row, columnIndex) !== ''),
  );
  const fixes = rows.map(createFixParser(table));
  if (altitudeDatum === 'msl') return fixes;
  return fixes.map((fix) =>
    fix.altitudeM === null ? fix : { ...fix, altitudeM: convertEllipsoidalToMsl(fix, fix.altitudeM) },
  );
}
