import { AIRCRAFT_CLASSES } from '@chockmark/core/aircraft/aircraftClasses';
import { hasColumn, normalizeColumnName } from '@chockmark/core/csv/csvColumns';
import type { FieldValue, LogbookField } from '@chockmark/core/logbook/fields/fieldDefinition';
import { DEFAULT_DETAILS, mapFields, setFieldValues } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, getField } from '@chockmark/core/logbook/fields/logbookFields';
import type { LogColumn } from '@chockmark/core/logbook/formats/logColumns';
import type { LogbookDetails } from '@chockmark/core/logbook/logbookDetails';
import { parseCount } from '@chockmark/core/time/parseNumber';

import { type FlightTimes, readFlightTimes } from './clockTimeCells';
import { createFunctionDetails } from './detailCells';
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

const parseUtcName = createOptionParser(['UTC', 'GMT', 'Z']);
const parseAircraftClass = createOptionParser(AIRCRAFT_CLASSES);

function parseOffsetMinutes(text: string): number | null {
  const unsignedText = text.replace(/^[-−+]/, '');
  const magnitude = parseCount(unsignedText);
  if (magnitude === null || magnitude > MAX_UTC_OFFSET_MINUTES) return null;
  return /^[-−]/.test(text) ? -magnitude : magnitude;
}

function createFieldReader(field: LogbookField): (row: RowReader) => FieldValue {
  switch (field.kind) {
    case 'duration':
      return (row) => row.getMinutes(field.column);
    case 'count':
      return (row) => row.getCount(field.column);
    case 'meter':
      return (row) => row.getDecimal(field.column) || null;
    case 'text':
      return (row) => row.getText(field.column);
    case 'choice': {
      const parseChoice = createOptionParser(Object.keys(field.choices));
      const expectation = Object.values(field.choices)
        .join(', ')
        .replace(/, ([^,]*)$/, ' or $1');
      return (row) => row.getValue(field.column, parseChoice, expectation);
    }
  }
}

const FIELD_READERS = mapFields(FIELD_NAMES, (name) => createFieldReader(getField(name)));

function readDetails(row: RowReader, times: FlightTimes, landingCount: number): LogbookDetails {
  const details = setFieldValues(
    DEFAULT_DETAILS,
    mapFields(FIELD_NAMES, (name) => FIELD_READERS[name](row)),
  );
  if (details.otherPilotLandingCount > landingCount)
    row.rejectCell(getField('otherPilotLandingCount').column, 'is more than Landings');
  return {
    ...details,
    ...createFunctionDetails(details.manualFunctionMinutes ?? {}, times, details.pilotFunction),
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
