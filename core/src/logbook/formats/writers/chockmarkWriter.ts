import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { isDatabaseKey } from '@chockmark/core/airfields/airfield';
import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import { getFieldValue } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, type FieldName, getField } from '@chockmark/core/logbook/fields/logbookFields';
import type { Flight } from '@chockmark/core/logbook/flight';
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
  getUtcDate,
  createExtraColumns,
  type FileLayout,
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

/** A bare clock time would be a day out if the flight did not begin on its stated date in UTC. */
function formatTime(flight: Flight, instant: string | null): string {
  const clockTime = formatOptionalClockTime(instant);
  return instant === null || getUtcDate(flight) === flight.date
    ? clockTime
    : `${instant.slice(0, 10)} ${clockTime}`;
}

function formatAirfieldKeys({ depIdent, viaIdents, arrIdent }: Flight): string {
  const idents = [depIdent ?? 'ZZZZ', ...viaIdents, arrIdent ?? 'ZZZZ'];
  return idents.some(isDatabaseKey) ? idents.join(' ') : '';
}

function createColumns(format: DurationFormat): Record<LogColumn, Columns[string]> {
  return {
    Date: (flight) => flight.date,
    'Tail number': (flight) => flight.tailNumber,
    From: getDepartureText,
    To: getArrivalText,
    'Off block': (flight) => formatTime(flight, flight.blockOff),
    'Take-off': (flight) => formatTime(flight, flight.takeOff),
    Landing: (flight) => formatTime(flight, flight.landing),
    'On block': (flight) => formatTime(flight, flight.blockOn),
    'Block time': (flight) => formatOptionalDuration(getBlockMinutes(flight), format),
    'Flight time': (flight) => formatOptionalDuration(getFlightMinutes(flight), format),
    Landings: (flight) => flight.landingCount,
    'Time zone': () => 'UTC',
    'Aircraft type': (flight) => flight.aircraftType,
    Via: (flight) => flight.viaIdents.map(formatIdent).join(' '),
    'Go-arounds': (flight) => flight.goAroundCount,
    'Distance (nm)': formatDistanceNm,
    Remarks: (flight) => flight.remarks,
    ...Object.fromEntries(
      FIELD_NAMES.map((name) => [getField(name).column, createFieldColumn(name, format)]),
    ),
    'From name': (flight) => flight.depName,
    'To name': (flight) => flight.arrName,
    'Airfield keys': formatAirfieldKeys,
    'Aircraft class': ({ aircraftClass }) => aircraftClass && AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label,
    Tailwheel: (flight) => (flight.tailwheel ? 'Yes' : 'No'),
    'Local offset (minutes)': (flight) => flight.utcOffsetMinutes,
  };
}

export function createChockmarkLayout(flights: readonly Flight[], format: DurationFormat): FileLayout {
  return { columns: { ...createColumns(format), ...createExtraColumns(flights) } };
}
