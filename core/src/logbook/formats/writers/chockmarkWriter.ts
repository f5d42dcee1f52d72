import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { getFieldValue } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, type FieldName, getField } from '@chockmark/core/logbook/fields/logbookFields';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import type { LogColumn } from '@chockmark/core/logbook/formats/logColumns';
import type { DurationFormat } from '@chockmark/core/time/duration';

import {
  type Columns,
  formatDistanceNm,
  formatOptionalClockTime,
  formatOptionalDuration,
  getArrivalText,
  getDepartureText,
} from './columns';

function createFieldColumn(name: FieldName, format: DurationFormat): Columns[string] {
  const field = getField(name);
  return (flight) => {
    const value = getFieldValue(flight, name);
    if (value === null) return null;
    if (field.kind === 'choice') return field.choices[value] ?? null;
    return field.kind === 'duration' ? formatOptionalDuration(Number(value), format) : value;
  };
}

export function createChockmarkColumns(format: DurationFormat): Record<LogColumn, Columns[string]> {
  return {
    Date: (flight) => flight.date,
    'Tail number': (flight) => flight.tailNumber,
    From: getDepartureText,
    To: getArrivalText,
    'Off block': (flight) => formatOptionalClockTime(flight.blockOff),
    'Take-off': (flight) => formatOptionalClockTime(flight.takeOff),
    Landing: (flight) => formatOptionalClockTime(flight.landing),
    'On block': (flight) => formatOptionalClockTime(flight.blockOn),
    'Block time': (flight) => formatOptionalDuration(getBlockMinutes(flight), format),
    'Flight time': (flight) => formatOptionalDuration(getFlightMinutes(flight), format),
    Landings: (flight) => flight.landingCount,
    'Time zone': () => 'UTC',
    'Aircraft type': (flight) => flight.aircraftType,
    Via: (flight) => flight.viaIdents.join(' '),
    'Go-arounds': (flight) => flight.goAroundCount,
    'Distance (nm)': formatDistanceNm,
    Remarks: (flight) => flight.remarks,
    ...Object.fromEntries(
      FIELD_NAMES.map((name) => [getField(name).column, createFieldColumn(name, format)]),
    ),
    'From name': (flight) => flight.depName,
    'To name': (flight) => flight.arrName,
    'Aircraft class': ({ aircraftClass }) => aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label,
    Tailwheel: (flight) => (flight.tailwheel ? 'Yes' : 'No'),
    'Local offset (minutes)': (flight) => flight.utcOffsetMinutes,
  };
}
