import { parseFaaClass } from '@chockmark/core/aircraft/aircraftClasses';
import { hasColumn } from '@chockmark/core/csv/csvColumns';
import { InputError } from '@chockmark/core/errors';

import { type FlightTimes, readFlightTimes } from './clockTimeCells';
import { createFaaNight, createFunctionDetails, readMeters } from './detailCells';
import {
  type FormatReader,
  GROUND_LESSON_SKIP_REASON,
  isSimulatorSession,
  type ParsedRow,
  SIMULATOR_SKIP_REASON,
  type StatedAircraft,
} from './formatReader';
import { readRoute } from './routeCells';
import type { RowReader } from './rowReader';

function readAircraft(row: RowReader): StatedAircraft {
  const engineText = row.getBoolean('Turbine') ? 'turbine' : row.getText('Turbine');
  return {
    tailNumber: row.getText('Tail Number'),
    type: row.getFirstText('ICAO Model', 'Model'),
    aircraftClass: parseFaaClass(row.getText('Category/Class'), engineText),
    tailwheel: row.getBoolean('Tailwheel'),
    complex: row.getBoolean('Complex'),
  };
}

function readTimes(row: RowReader, date: string, blockMinutes: number | null): FlightTimes {
  // Engine times substitute for missing block times, but only beside a stated total: engine time is not logged time.
  const usesEngineTimes = blockMinutes !== null && row.getFirstText('Block Out Time', 'Block In Time') === '';
  return readFlightTimes(row, date, {
    clockColumns: usesEngineTimes
      ? ['Engine Start', 'Flight Start', 'Flight End', 'Engine End']
      : ['Block Out Time', 'Flight Start', 'Flight End', 'Block In Time'],
    blockMinutes,
    flightMinutes: row.getMinutes('Flying Time'),
  });
}

function parseRow(row: RowReader, date: string): ParsedRow {
  const blockMinutes = row.getMinutes('Total Flight Time') ?? row.getMinutes('Total Flight Time (HH:MM)');
  if (isSimulatorSession(blockMinutes, row.getMinutes('Ground Simulator')))
    throw new InputError(SIMULATOR_SKIP_REASON);
  if (!blockMinutes && row.getMinutes('Ground Instruction Received'))
    throw new InputError(GROUND_LESSON_SKIP_REASON);
  const times = readTimes(row, date, blockMinutes);
  const nightFullStopCount = row.getCount('FS Night Landings') ?? row.getCount('Night Landings') ?? 0;
  const fullStopCount =
    nightFullStopCount + (row.getCount('FS Day Landings') ?? row.getCount('Day Landings') ?? 0);
  const minutesByFunction = {
    pic: row.getMinutes('PIC') || row.getMinutes('Solo Time'),
    dual: row.getMinutes('Dual Received'),
    instructor: row.getMinutes('CFI'),
    'co-pilot': row.getMinutes('SIC'),
  };
  return {
    aircraft: readAircraft(row),
    fields: {
      ...times,
      ...readRoute(row),
      landingCount: row.getCount('Landings') || fullStopCount,
      goAroundCount: row.getCount('Go-arounds') ?? 0,
      remarks: row.getFirstText('Comments', 'Remarks'),
      details: {
        ...createFunctionDetails(minutesByFunction, times),
        ...readMeters(row),
        picName: row.getText('Name of PIC') || (minutesByFunction.dual ? row.getText('Instructor Name') : ''),
        manualFullStopCount: fullStopCount,
        manualNight: createFaaNight(row, row.getCount('Takeoffs - Night') ?? 0, nightFullStopCount),
      },
    },
  };
}

export const myFlightbookReader: FormatReader = {
  requiredColumnsText: 'Date, Tail Number and Total Flight Time',
  isHeader: (columns) =>
    hasColumn(columns, 'Date') &&
    hasColumn(columns, 'Tail Number') &&
    hasColumn(columns, 'Total Flight Time'),
  createRowParser: () => parseRow,
};
