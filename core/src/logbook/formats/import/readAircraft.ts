import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { parseAircraftClass, type StatedAircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import { findColumnIndex, hasColumn } from '@chockmark/core/csv/csvColumns';
import { type CsvRow, getCell } from '@chockmark/core/csv/csvRows';
import { type CsvTable, findCsvTable } from '@chockmark/core/csv/csvTable';

import { isZeroCell, parseFlag } from './cellValues';
import type { RowReader } from './rowReader';

const SIMULATOR_NAME_PATTERN = /\b(?:sim(?:u|ulator|ulateur)?|fnpt|fstd|ffs|ftd|[ab]atd|alsim|redbird)\b/i;

export interface StatedAircraft {
  tailNumber: string;
  type: string;
  aircraftClass: StatedAircraftClass;
  tailwheel: boolean;
  complex: boolean;
  isSimulator: boolean;
  /** The aircraft table's cells, one `name: value` per line. */
  notes: string;
}

/** The alternative column names belong to different versions of ForeFlight. */
function readListedAircraft({ columns, header }: CsvTable, row: CsvRow): StatedAircraft {
  const getText = (...names: string[]): string =>
    names.map((name) => getCell(row, findColumnIndex(columns, name))).find(Boolean) ?? '';
  const classText = getText(
    'aircraftClass (FAA)',
    'aircraftClass',
    'Category/Class',
    'Class',
    'Category/Class (EASA)',
  );
  const tailNumber = getText('AircraftID');
  const type = getText('TypeCode', 'Model');
  const noteLines = header.cells.flatMap((name, index) => {
    const text = getCell(row, index);
    return ['', tailNumber, type, classText].includes(text) || isZeroCell(text)
      ? []
      : `${name.trim()}: ${text}`;
  });
  return {
    tailNumber,
    type,
    aircraftClass: parseAircraftClass(classText, getText('EngineType')),
    tailwheel: /tailwheel|^[fr]c$/i.test(getText('GearType')),
    complex: parseFlag(getText('complexAircraft (FAA)', 'complexAircraft', 'Complex')) ?? false,
    isSimulator: /sim|ffs|ftd|atd|fnpt|bitd/i.test(
      getText('equipType (FAA)', 'equipType', 'EquipmentType', 'equipType (EASA)'),
    ),
    notes: noteLines.join('\n'),
  };
}

/** Returns a reader of each row's aircraft, which also uses an aircraft table in `preambleRows`. */
export function createAircraftReader(preambleRows: readonly CsvRow[]): (row: RowReader) => StatedAircraft {
  const table = findCsvTable(preambleRows, (columns) => hasColumn(columns, 'AircraftID'));
  const listedAircraft = table?.rows.map((row) => readListedAircraft(table, row)) ?? [];
  const aircraftByKey = new Map(
    listedAircraft.map((aircraft) => [normalizeTailNumber(aircraft.tailNumber), aircraft]),
  );
  aircraftByKey.delete('');
  return (row) => {
    const tailNumber = row.getText('tailNumber');
    const listed = aircraftByKey.get(normalizeTailNumber(tailNumber));
    const engineText = row.getText('engineType');
    const aircraftClass = parseAircraftClass(
      row.getText('aircraftClass'),
      parseFlag(engineText) ? 'turbine' : engineText,
    );
    if (aircraftClass === null || aircraftClass === 'unsupported')
      row.retainCells('aircraftClass', 'engineType');
    row.retainCells('isComplex');
    const type = row.getText('aircraftType') || (listed?.type ?? '');
    // A registration such as VH-SIM is no simulator.
    const hasSimulatorName =
      !row.isOwnFormat && SIMULATOR_NAME_PATTERN.test(`${tailNumber.replace(/^\w\w?-\w+$/, '')} ${type}`);
    return {
      tailNumber,
      type,
      aircraftClass: aircraftClass ?? listed?.aircraftClass ?? null,
      tailwheel: row.getFlag('isTailwheel') ?? listed?.tailwheel ?? false,
      complex: row.getFlag('isComplex') ?? listed?.complex ?? false,
      isSimulator: row.getFlag('isSimulator') ?? listed?.isSimulator ?? hasSimulatorName,
      notes: listed?.notes ?? '',
    };
  };
}
