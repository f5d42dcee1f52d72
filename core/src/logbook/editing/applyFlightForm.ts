import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { AIRCRAFT_CLASSES } from '@chockmark/core/aircraft/aircraftClasses';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import {
  CLOCK_TIME_FIELDS,
  getDisplayedDate,
  getDisplayedTime,
  getDisplayOffsetMinutes,
} from '@chockmark/core/logbook/displayedTimes';
import { mapFields } from '@chockmark/core/logbook/fields/fieldValues';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getLoggedMinutes } from '@chockmark/core/logbook/flightTimes';

import {
  createFlightForm,
  type FlightFormContext,
  type FlightFormErrors,
  type FlightFormField,
  type FlightForm,
  findAircraftByTailNumber,
  isSimulatorForm,
} from './flightForm';
import { FormReader } from './formReader';
import { readDetails, validateDetails } from './readDetails';
import { clearResolvedReasons, confirmReviewReasons } from './review';
import { getEventCounts, synchronizeEvents } from './runwayEvents';
import { findTimeOrderError } from './timeOrder';
import { parseTypedDate } from './typedDate';
import { type ResolvedTimes, resolveFlightTimes, shiftFlightTimes } from './typedTimes';

const MISSING_TAIL_NUMBER_MESSAGE = 'Enter the tail number.';
const TIME_FIELDS = [...CLOCK_TIME_FIELDS, 'manualBlockMinutes', 'manualFlightMinutes'] as const;

export interface FlightFormResult {
  /** With errors, this is only a preview in which each unreadable field is empty. */
  flight: Flight;
  errors: FlightFormErrors;
  /** How far a changed date moved the flight. */
  timeShiftMs: number;
}

/** An unchanged tail number keeps the flight's aircraft, even a deleted one. Any other may be typed in. */
function applyAircraft(reader: FormReader, flight: Flight, { aircraftList }: FlightFormContext): Flight {
  const tailNumber = reader.readText('tailNumber').toUpperCase();
  const ownAircraft = findAircraftByTailNumber(aircraftList, tailNumber);
  const typedDescription = {
    aircraftType: reader.readText('aircraftType'),
    aircraftClass: reader.readChoice('aircraftClass', AIRCRAFT_CLASSES),
  };
  if (normalizeTailNumber(tailNumber) === normalizeTailNumber(flight.tailNumber)) {
    return ownAircraft
      ? { ...flight, aircraftClass: flight.aircraftClass ?? typedDescription.aircraftClass }
      : { ...flight, ...typedDescription };
  }
  if (tailNumber === '' && !isSimulatorForm(reader.form))
    reader.rejectField('tailNumber', MISSING_TAIL_NUMBER_MESSAGE);
  const snapshot = ownAircraft
    ? createAircraftSnapshot(ownAircraft)
    : { ...typedDescription, aircraftId: null, tailNumber, tailwheel: false };
  return confirmReviewReasons({ ...flight, ...snapshot }, ['aircraft-unconfirmed']);
}

function readTimes(reader: FormReader, flight: Flight, context: FlightFormContext): ResolvedTimes {
  const { timeReference } = context;
  const typedDate = parseTypedDate(reader.readText('date'));
  if (typedDate.date === null) reader.rejectField('date', typedDate.errorMessage);
  const date = typedDate.date ?? getDisplayedDate(flight, timeReference);
  const utcFlags = CLOCK_TIME_FIELDS.map((field) => reader.isUtcTime(field));
  const resolveAt = (utcOffsetMinutes: number): ResolvedTimes => {
    const offsetMinutes = getDisplayOffsetMinutes({ utcOffsetMinutes, clockChange: null }, timeReference);
    const minutesOfDay = CLOCK_TIME_FIELDS.map((field) => reader.readClockTime(field, offsetMinutes));
    return resolveFlightTimes(flight, { date, minutesOfDay, utcFlags }, context);
  };
  // A time typed in UTC needs the offset on the typed date, which the first pass determines.
  const resolved = resolveAt(resolveAt(flight.utcOffsetMinutes).times.utcOffsetMinutes);

  const orderError = findTimeOrderError(resolved.times);
  if (orderError) {
    const { earlierField, laterField, message } = orderError;
    const isEarlierKept =
      getDisplayedTime(flight, earlierField, timeReference)?.clockTime === reader.readText(earlierField);
    reader.rejectField(isEarlierKept ? laterField : earlierField, message);
  }
  return resolved;
}

function readFlightForm(flight: Flight, form: FlightForm, context: FlightFormContext): FlightFormResult {
  const reader = new FormReader(
    isSimulatorForm(form) ? { ...form, ...mapFields(TIME_FIELDS, () => '') } : form,
  );
  const { times, timeShiftMs } = readTimes(reader, flight, context);
  const timedFlight = {
    ...shiftFlightTimes(applyAircraft(reader, flight, context), timeShiftMs),
    ...times,
  };
  const events = synchronizeEvents(timedFlight);
  const eventCounts = getEventCounts(events);
  const editedFlight = clearResolvedReasons({
    ...timedFlight,
    events,
    manualBlockMinutes: reader.readDuration('manualBlockMinutes'),
    manualFlightMinutes: reader.readDuration('manualFlightMinutes'),
    landingCount: reader.readCount('landingCount') ?? eventCounts.landingCount,
    goAroundCount: reader.readCount('goAroundCount') ?? eventCounts.goAroundCount,
    remarks: reader.readText('remarks'),
    details: readDetails(reader, flight.details),
  });
  if (isSimulatorForm(form) && !editedFlight.details.simulatorMinutes)
    reader.rejectField('simulatorMinutes', 'Enter the duration of the session.');
  validateDetails(reader, editedFlight);
  return { flight: editedFlight, errors: reader.errors, timeShiftMs };
}

/**
 * Returns `flight` with the values of `form`. An inconsistency that `flight` already has, such as an
 * imported IFR time that rounding made longer than the block time, does not block corrections that
 * leave it no worse.
 */
export function applyFlightForm(
  flight: Flight,
  form: FlightForm,
  context: FlightFormContext,
): FlightFormResult {
  const result = readFlightForm(flight, form, context);
  const errorEntries = Object.entries(result.errors) as [FlightFormField, string][];
  const hasLowerLimits =
    (getLoggedMinutes(result.flight) ?? 0) < (getLoggedMinutes(flight) ?? 0) ||
    result.flight.landingCount < flight.landingCount;
  if (errorEntries.length === 0 || hasLowerLimits) return result;
  const storedForm = createFlightForm(flight, context);
  const storedErrors = readFlightForm(flight, storedForm, context).errors;
  const newErrorEntries = errorEntries.filter(
    ([field, message]) => form[field] !== storedForm[field] || message !== storedErrors[field],
  );
  return { ...result, errors: Object.fromEntries(newErrorEntries) };
}

/** Returns an error for each value without which `form` cannot be added to the log. */
export function validateNewFlight(form: FlightForm): FlightFormErrors {
  const reader = new FormReader(form);
  if (isSimulatorForm(form)) return {};
  if (reader.readText('tailNumber') === '') reader.rejectField('tailNumber', MISSING_TAIL_NUMBER_MESSAGE);
  if (TIME_FIELDS.every((field) => reader.readText(field) === ''))
    reader.rejectField('blockOff', 'Enter the times, or a block or flight time below.');
  return reader.errors;
}
