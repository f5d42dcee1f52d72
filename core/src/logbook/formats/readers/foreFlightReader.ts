import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { parseFaaClass } from '@chockmark/core/aircraft/aircraftClasses';
import { hasColumn } from '@chockmark/core/csv/csvColumns';
import { type CsvTable, findCsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';

import { type FlightTimes, readFlightTimes } from './clockTimeCells';
import { createFaaNight, createFunctionDetails, readMeters } from './detailCells';
import { type ForeFlightCounts, readForeFlightCounts } from './foreFlightCounts';
import {
  type FormatReader,
  GROUND_LESSON_SKIP_REASON,
  isSimulatorSession,
  type ParsedRow,
  type RowParser,
  SIMULATOR_SKIP_REASON,
  type StatedAircraft,
} from './formatReader';
import { readRoute } from './routeCells';
import { RowReader } from './rowReader';

type AircraftProfile = Omit<StatedAircraft, 'tailNumber'> & { isSimulator: boolean };

const UNLISTED_AIRCRAFT: AircraftProfile = {
  type: '',
  aircraftClass: null,
  tailwheel: false,
  complex: false,
  isSimulator: false,
};
const PERSON_COLUMNS = ['Person1', 'Person2', 'Person3', 'Person4', 'Person5', 'Person6'];

/** The alternative column names belong to different versions of the format. */
function readAircraftProfile(row: RowReader): AircraftProfile {
  const classText = row.getFirstText(
    'aircraftClass (FAA)',
    'aircraftClass',
    'Category/Class',
    'Class',
    'Category/Class (EASA)',
  );
  return {
    type: row.getFirstText('TypeCode', 'Model'),
    aircraftClass: parseFaaClass(classText, row.getText('EngineType')),
    tailwheel: /tailwheel|^[fr]c$/i.test(row.getText('GearType')),
    complex: row.getBoolean('complexAircraft (FAA)', 'complexAircraft', 'Complex'),
    isSimulator: /sim|ffs|ftd|atd|fnpt|bitd/i.test(
      row.getFirstText('equipType (FAA)', 'equipType', 'EquipmentType', 'equipType (EASA)'),
    ),
  };
}

function readAircraftTable(flightTable: CsvTable): Map<string, AircraftProfile> {
  const table = findCsvTable(flightTable.preambleRows, (columns) => hasColumn(columns, 'AircraftID'));
  const rows = table?.rows.map(RowReader.createFactory(table)) ?? [];
  return new Map(
    rows.map((row) => [normalizeTailNumber(row.getText('AircraftID')), readAircraftProfile(row)]),
  );
}

/** A person is `name;role;email;phone`. */
function findPersonName(row: RowReader, lowerCaseRole: string): string {
  for (const column of PERSON_COLUMNS) {
    const [name = '', role = ''] = row.getText(column).split(';');
    if (role.trim().toLowerCase() === lowerCaseRole) return name.trim();
  }
  return '';
}

function readDetails(
  row: RowReader,
  times: FlightTimes,
  counts: ForeFlightCounts,
): ParsedRow['fields']['details'] {
  const minutesByFunction = {
    pic: row.getMinutes('PIC') || row.getMinutes('PICUS') || row.getMinutes('Solo'),
    dual: row.getMinutes('DualReceived'),
    instructor: row.getMinutes('DualGiven'),
    'co-pilot': row.getMinutes('SIC'),
  };
  const instructorName = minutesByFunction.dual
    ? row.getText('InstructorName') || findPersonName(row, 'instructor')
    : '';
  const manualNight = createFaaNight(row, counts.nightTakeOffCount, counts.nightFullStopCount);
  if (counts.nightTouchAndGoCount > 0)
    manualNight.landingCount = counts.nightFullStopCount + counts.nightTouchAndGoCount;
  return {
    ...createFunctionDetails(minutesByFunction, times),
    ...readMeters(row),
    picName: findPersonName(row, 'pic') || instructorName,
    ifrMinutes: row.getMinutes('IFR') || null,
    manualTakeOffCount: counts.takeOffCount,
    manualFullStopCount: counts.fullStopCount,
    manualNight,
  };
}

function createRowParser(table: CsvTable): RowParser {
  const profilesByTailNumber = readAircraftTable(table);
  return (row, date) => {
    const tailNumber = row.getText('AircraftID');
    const { isSimulator, ...aircraft } =
      profilesByTailNumber.get(normalizeTailNumber(tailNumber)) ?? UNLISTED_AIRCRAFT;
    const blockMinutes = row.getMinutes('TotalTime');
    if (isSimulator || isSimulatorSession(blockMinutes, row.getMinutes('SimulatedFlight')))
      throw new InputError(SIMULATOR_SKIP_REASON);
    const times = readFlightTimes(row, date, {
      clockColumns: ['TimeOut', 'TimeOff', 'TimeOn', 'TimeIn'],
      blockMinutes,
      flightMinutes: row.getMinutes('[Hours]Airborne Time'),
    });
    if (
      !getBlockMinutes(times) &&
      (row.getMinutes('GroundTraining') || row.getMinutes('GroundTrainingGiven'))
    ) {
      throw new InputError(GROUND_LESSON_SKIP_REASON);
    }
    const counts = readForeFlightCounts(row);
    return {
      aircraft: { ...aircraft, tailNumber },
      fields: {
        ...times,
        ...readRoute(row),
        landingCount: counts.landingCount,
        distanceNm: row.getDecimal('Distance') ?? 0,
        // The export encloses comments in a second, literal pair of quotation marks.
        remarks: row.getText('PilotComments').replace(/^"([^]*)"$/, '$1'),
        details: readDetails(row, times, counts),
      },
    };
  };
}

export const foreFlightReader: FormatReader = {
  requiredColumnsText: 'Date, AircraftID and TotalTime',
  isHeader: (columns) =>
    hasColumn(columns, 'Date') &&
    hasColumn(columns, 'AircraftID') &&
    hasColumn(columns, 'TotalTime', 'TimeOut') &&
    // MyFlightbook's export has an `Aircraft ID` column too.
    !hasColumn(columns, 'Total Flight Time'),
  createRowParser,
};
