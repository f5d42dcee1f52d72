import { type Aircraft, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import {
  type ClockTimeField,
  getDisplayedDate,
  getDisplayedTime,
} from '@chockmark/core/logbook/displayedTimes';
import { DEFAULT_DETAILS, getStoredValue, mapFields } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, type FieldName, getField } from '@chockmark/core/logbook/fields/logbookFields';
import type { Flight } from '@chockmark/core/logbook/flight';
import { isSimulatorSession } from '@chockmark/core/logbook/flightTimes';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

import { getEventCounts, lacksFinalLanding } from './runwayEvents';
import type { TimeZoneContext } from './typedTimes';

export type FlightKind = 'flight' | 'simulator';

export type FlightFormField =
  | 'kind'
  | 'date'
  | 'tailNumber'
  | 'aircraftType'
  | 'aircraftClass'
  | ClockTimeField
  | 'manualBlockMinutes'
  | 'manualFlightMinutes'
  | 'landingCount'
  | 'goAroundCount'
  | 'remarks'
  | FieldName;

/** The text of each field. An empty duration or count is calculated. */
export type FlightForm = Record<FlightFormField, string>;
export type FlightFormErrors = Partial<FlightForm>;

export interface FlightFormContext extends TimeZoneContext {
  durationFormat: DurationFormat;
  aircraftList: readonly Aircraft[];
}

export function findAircraftByTailNumber(
  aircraftList: readonly Aircraft[],
  tailNumber: string,
): Aircraft | undefined {
  const key = normalizeTailNumber(tailNumber);
  return aircraftList.find((aircraft) => normalizeTailNumber(aircraft.tailNumber) === key);
}

function formatMinutes(minutes: number | null, durationFormat: DurationFormat): string {
  return minutes === null ? '' : formatDuration(minutes, durationFormat);
}

function formatStoredValue({ details }: Flight, name: FieldName, durationFormat: DurationFormat): string {
  const value = getStoredValue(details, name);
  if (value === getStoredValue(DEFAULT_DETAILS, name)) return '';
  return getField(name).kind === 'duration' ? formatDuration(Number(value), durationFormat) : String(value);
}

/** Returns the texts for which `applyFlightForm` reproduces `flight`. */
export function createFlightForm(flight: Flight, context: FlightFormContext): FlightForm {
  const { timeReference, durationFormat, aircraftList } = context;
  const formatTime = (field: ClockTimeField): string =>
    getDisplayedTime(flight, field, timeReference)?.clockTime ?? '';
  // The type and class of an own aircraft must not pass to another tail number that is typed over it.
  const isOwnAircraft = findAircraftByTailNumber(aircraftList, flight.tailNumber) !== undefined;
  // While empty, the count includes the final landing as soon as its time is typed.
  const awaitsLanding =
    lacksFinalLanding(flight) && flight.landingCount === getEventCounts(flight.events).landingCount;
  return {
    kind: (isSimulatorSession(flight) ? 'simulator' : 'flight') satisfies FlightKind,
    date: formatDate(getDisplayedDate(flight, timeReference)),
    tailNumber: flight.tailNumber,
    aircraftType: isOwnAircraft ? '' : flight.aircraftType,
    aircraftClass: isOwnAircraft ? '' : (flight.aircraftClass ?? ''),
    blockOff: formatTime('blockOff'),
    takeOff: formatTime('takeOff'),
    landing: formatTime('landing'),
    blockOn: formatTime('blockOn'),
    manualBlockMinutes: formatMinutes(flight.manualBlockMinutes, durationFormat),
    manualFlightMinutes: formatMinutes(flight.manualFlightMinutes, durationFormat),
    landingCount: awaitsLanding ? '' : String(flight.landingCount),
    goAroundCount: String(flight.goAroundCount),
    remarks: flight.remarks,
    ...mapFields(FIELD_NAMES, (name) => formatStoredValue(flight, name, durationFormat)),
  };
}

export function isSimulatorForm(form: FlightForm): boolean {
  return form.kind === ('simulator' satisfies FlightKind);
}
