import { AIRCRAFT_CLASSES } from '@chockmark/core/aircraft/aircraftClasses';
import { hasColumn, normalizeColumnName } from '@chockmark/core/csv/csvColumns';
import type { LogColumn } from '@chockmark/core/logbook/formats/logColumns';
import { PILOT_FUNCTIONS } from '@chockmark/core/logbook/logbookDetails';
import { parseCount } from '@chockmark/core/time/parseNumber';

import { type FlightTimes, readFlightTimes } from './clockTimeCells';
import { createFunctionDetails, readMeters } from './detailCells';
import type { FormatReader, ParsedRow } from './formatReader';
import { parseLocation, parseViaIdents } from './routeCells';
import type { RowReader } from './rowReader';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Each label equals its option apart from case and punctuation. */
function createOptionParser<Option extends string>(
  options: readonly Option[],
): (text: string) => Option | null {
  const optionsByKey = new Map(options.map((option) => [normalizeColumnName(option), option]));
  return (text) => optionsByKey.get(normalizeColumnName(text)) ?? null;
}

const parsePilotFunction = createOptionParser(PILOT_FUNCTIONS);
const parseUtcName = createOptionParser(['UTC', 'GMT', 'Z']);
const parseAircraftClass = createOptionParser(AIRCRAFT_CLASSES);

function parseOffsetMinutes(text: string): number | null {
  const unsignedText = text.replace(/^[-−+]/, '');
  const magnitude = parseCount(unsignedText);
  if (magnitude === null || magnitude > MAX_UTC_OFFSET_MINUTES) return null;
  return /^[-−]/.test(text) ? -magnitude : magnitude;
}

function readDetails(
  row: RowReader<LogColumn>,
  times: FlightTimes,
  landingCount: number,
): ParsedRow['fields']['details'] {
  const otherPilotLandingCount = row.getCount('Landings by other pilot') ?? 0;
  if (otherPilotLandingCount > landingCount)
    row.rejectCell('Landings by other pilot', 'is more than Landings');
  const minutesByFunction = {
    pic: row.getMinutes('PIC time'),
    dual: row.getMinutes('Dual time'),
    instructor: row.getMinutes('Instructor time'),
    'co-pilot': row.getMinutes('Co-pilot time'),
  };
  const statedFunction = row.getValue('Function', parsePilotFunction, 'PIC, Dual, Instructor or Co-pilot');
  return {
    ...createFunctionDetails(minutesByFunction, times, statedFunction),
    ...readMeters(row),
    picName: row.getText('PIC name'),
    ifrMinutes: row.getMinutes('IFR time'),
    otherPilotLandingCount,
    manualTakeOffCount: row.getCount('Take-offs'),
    manualFullStopCount: row.getCount('Full stops'),
    manualNight: {
      minutes: row.getMinutes('Night time'),
      takeOffCount: row.getCount('Night take-offs'),
      landingCount: row.getCount('Night landings'),
      fullStopCount: row.getCount('Night full stops'),
      faaTakeOffCount: row.getCount('FAA night take-offs'),
      faaFullStopCount: row.getCount('FAA night full stops'),
    },
  };
}

function parseRow(row: RowReader<LogColumn>, date: string): ParsedRow {
  row.getValue('Time zone', parseUtcName, 'UTC');
  const times = readFlightTimes(row, date, {
    clockColumns: ['Off block', 'Take-off', 'Landing', 'On block'],
    blockMinutes: row.getMinutes('Block time'),
    flightMinutes: row.getMinutes('Flight time'),
  });
  const departure = parseLocation(row.getText('From'), row.getText('From name'));
  const arrival = parseLocation(row.getText('To'), row.getText('To name'));
  const landingCount = row.getCount('Landings');
  return {
    aircraft: {
      tailNumber: row.getText('Tail number'),
      type: row.getText('Aircraft type'),
      aircraftClass: row.getValue('Aircraft class', parseAircraftClass, 'a class like Single-engine piston'),
      tailwheel: row.getBoolean('Tailwheel'),
      complex: false,
    },
    fields: {
      ...times,
      depIdent: departure.ident,
      depName: departure.name,
      arrIdent: arrival.ident,
      arrName: arrival.name,
      viaIdents: parseViaIdents(row.getText('Via')),
      landingCount: landingCount ?? 0,
      reviewReasons: landingCount === null ? ['incomplete-import'] : [],
      goAroundCount: row.getCount('Go-arounds') ?? 0,
      distanceNm: row.getDecimal('Distance (nm)') ?? 0,
      utcOffsetMinutes:
        row.getValue('Local offset (minutes)', parseOffsetMinutes, 'a number of minutes') ?? 0,
      remarks: row.getText('Remarks'),
      details: readDetails(row, times, landingCount ?? 0),
    },
  };
}

export const chockmarkReader: FormatReader = {
  requiredColumnsText: 'Date, Tail number and Block time',
  isHeader: (columns) =>
    hasColumn(columns, 'Date') &&
    hasColumn(columns, 'Tail number') &&
    hasColumn(columns, 'Block time', 'Flight time', 'Off block', 'Take-off') &&
    !hasColumn(columns, 'Total Flight Time'),
  createRowParser: () => parseRow,
};
