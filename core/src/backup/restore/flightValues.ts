import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import { CLOCK_TIME_FIELDS } from '@chockmark/core/logbook/displayedTimes';
import { getLocationText } from '@chockmark/core/logbook/editing/locations';
import { countEvents } from '@chockmark/core/logbook/editing/runwayEvents';
import { CLOCK_TIME_LABELS } from '@chockmark/core/logbook/editing/timeOrder';
import {
  DEFAULT_DETAILS,
  formatFieldValue,
  getStoredValue,
} from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, getField } from '@chockmark/core/logbook/fields/logbookFields';
import { type Flight, needsReview } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { formatOptionalDuration } from '@chockmark/core/logbook/formats/writers/columns';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import type { DurationFormat } from '@chockmark/core/time/duration';

import { formatSwitch, type ValueTexts } from './differenceText';

/** Returns every value of `flight` that the pilot can enter or correct. */
export function describeFlightValues(flight: Flight, durationFormat: DurationFormat): ValueTexts {
  const { aircraftClass, events, details } = flight;
  const texts: ValueTexts = {
    Date: formatDate(flight.date),
    Aircraft: flight.tailNumber,
    Type: flight.aircraftType,
    Class: aircraftClass ? AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label : '',
    Tailwheel: formatSwitch(flight.tailwheel),
    From: getLocationText(flight, 'departure') ?? '',
    Via: flight.viaIdents.map(formatIdent).join(', '),
    To: getLocationText(flight, 'arrival') ?? '',
    ...Object.fromEntries(
      CLOCK_TIME_FIELDS.map((field) => [
        CLOCK_TIME_LABELS[field],
        flight[field] ? `${formatClockTime(flight[field])} UTC` : '',
      ]),
    ),
    'Block time': formatOptionalDuration(getBlockMinutes(flight), durationFormat),
    'Flight time': formatOptionalDuration(getFlightMinutes(flight), durationFormat),
    Landings: String(flight.landingCount),
    'Go-arounds': String(flight.goAroundCount),
    'Recorded full stops': events.length > 0 ? String(countEvents(events, 'full-stop')) : '',
    Track: flight.trackPath ? 'Recorded' : '',
    Remarks: flight.remarks,
    Review: needsReview(flight) ? 'Needed' : 'Done',
  };
  for (const name of FIELD_NAMES) {
    const value = getStoredValue(details, name);
    if (value !== getStoredValue(DEFAULT_DETAILS, name))
      texts[getField(name).label] = formatFieldValue(name, value, durationFormat);
  }
  for (const { name, value } of flight.extraFields) texts[`${name} (extra field)`] = value;
  return texts;
}
