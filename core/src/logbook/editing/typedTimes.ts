import {
  CLOCK_TIME_FIELDS,
  type ClockTimeField,
  getDisplayedDate,
  getDisplayOffsetMinutes,
  getTimeZoneFields,
  type TimeZoneFields,
  type TimeReference,
} from '@chockmark/core/logbook/displayedTimes';
import { mapFields } from '@chockmark/core/logbook/fields/fieldValues';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';
import {
  DEFAULT_MAX_ROLLOVER_MINUTES,
  formatClockTime,
  resolveClockTimes,
} from '@chockmark/core/time/clockTime';
import { getElapsedMinutes } from '@chockmark/core/time/duration';
import { parseClockTime } from '@chockmark/core/time/parseClockTime';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { changeWithMergedParts } from './mergedParts';

/** Longer than any daylight saving shift. */
const CLOCK_CHANGE_MARGIN_MS = 3 * MS_PER_HOUR;
const NOON_MINUTE = MINUTES_PER_DAY / 2;

export interface TimeZoneContext {
  timeReference: TimeReference;
  /** Returns local time minus UTC at `timeMs` in the device's time zone. */
  getUtcOffsetMinutes: (timeMs: number) => number;
}

/** The date, and the minutes since midnight in the order of `CLOCK_TIME_FIELDS`, as the editor displays them. */
export interface TypedTimes {
  date: string;
  minutesOfDay: readonly (number | null)[];
  /** True for each time that was typed in UTC. It is stated at the offset of the flight's start. */
  utcFlags: readonly boolean[];
}

export interface ResolvedTimes {
  times: TimeZoneFields & Pick<Flight, 'date' | ClockTimeField>;
  /** How far a changed date moves the flight. Its events and track move with it. */
  timeShiftMs: number;
}

type OptionalTimesMs = readonly (number | null)[];

function omitMissing(values: OptionalTimesMs): number[] {
  return values.filter((value) => value !== null);
}

export function getNoonMs(date: string): number {
  return Date.parse(date) + NOON_MINUTE * MS_PER_MINUTE;
}

function getMinuteOfDay(timeMs: number, offsetMinutes: number): number | null {
  return parseClockTime(formatClockTime(timeMs, offsetMinutes));
}

/** Returns the stored instant of each time whose displayed minute is unchanged. */
function getKeptTimesMs(flight: Flight, typed: TypedTimes, timeReference: TimeReference): OptionalTimesMs {
  return CLOCK_TIME_FIELDS.map((field, index) => {
    const instant = flight[field];
    if (instant === null) return null;
    const timeMs = Date.parse(instant);
    const offsetMinutes = getDisplayOffsetMinutes(
      flight,
      timeReference,
      typed.utcFlags[index] ? undefined : timeMs,
    );
    return getMinuteOfDay(timeMs, offsetMinutes) === typed.minutesOfDay[index] ? timeMs : null;
  });
}

/** Resolves a changed time to the day of the nearest kept one, or across midnight within the rollover limit. */
function resolveChangedTime(
  minuteOfDay: number,
  index: number,
  keptTimesMs: OptionalTimesMs,
  offsetMinutes: number,
): number {
  const earlierTimesMs = omitMissing(keptTimesMs.slice(0, index)).reverse();
  const direction = earlierTimesMs.length > 0 ? 1 : -1;
  const neighborsMs = direction > 0 ? earlierTimesMs : omitMissing(keptTimesMs);
  const nearestMs = neighborsMs[0] ?? NaN;
  const sameDayMs =
    Date.parse(getDateAt(nearestMs, offsetMinutes)) + (minuteOfDay - offsetMinutes) * MS_PER_MINUTE;
  if (direction * getElapsedMinutes(nearestMs, sameDayMs) >= 0) return sameDayMs;
  const adjacentDayMs = sameDayMs + direction * MS_PER_DAY;
  const spanMinutes = Math.abs(getElapsedMinutes(neighborsMs.at(-1) ?? NaN, adjacentDayMs));
  return spanMinutes <= DEFAULT_MAX_ROLLOVER_MINUTES ? adjacentDayMs : sameDayMs;
}

/** Returns the typed times as instants around the stored date of `flight`. */
function resolveTimes(
  flight: Flight,
  typed: TypedTimes,
  keptTimesMs: OptionalTimesMs,
  timeReference: TimeReference,
): OptionalTimesMs {
  const utcOffsetMinutes = getDisplayOffsetMinutes(flight, timeReference);
  if (omitMissing(keptTimesMs).length === 0) {
    return resolveClockTimes(getDisplayedDate(flight, timeReference), typed.minutesOfDay, {
      utcOffsetMinutes,
    }).map((instant) => (instant === null ? null : Date.parse(instant)));
  }
  let previousMs = -Infinity;
  return typed.minutesOfDay.map((minuteOfDay, index) => {
    if (minuteOfDay === null) return null;
    const timeMs =
      keptTimesMs[index] ?? resolveChangedTime(minuteOfDay, index, keptTimesMs, utcOffsetMinutes);
    // A typed time has no seconds, and must not precede a kept time in the same minute.
    previousMs = getElapsedMinutes(previousMs, timeMs) === 0 ? Math.max(previousMs, timeMs) : timeMs;
    return previousMs;
  });
}

type TimeZone = TimeZoneContext['getUtcOffsetMinutes'];

/** A flight from the device's time zone follows that zone's daylight saving time; any other keeps its offsets. */
function getFlightTimeZone(flight: Flight, { getUtcOffsetMinutes }: TimeZoneContext): TimeZone {
  const startTime = getStartTime(flight);
  const storedStartMs = startTime === null ? getNoonMs(flight.date) : Date.parse(startTime);
  const isFromDeviceZone =
    getUtcOffsetMinutes(storedStartMs) === flight.utcOffsetMinutes &&
    (!flight.clockChange ||
      getUtcOffsetMinutes(Date.parse(flight.clockChange.time)) === flight.clockChange.utcOffsetMinutes);
  return isFromDeviceZone
    ? getUtcOffsetMinutes
    : (timeMs) => getDisplayOffsetMinutes(flight, 'local', timeMs);
}

/** Returns `flight` with the clock change that its time zone has between its times, if it has any times. */
export function applyClockChange(flight: Flight, context: TimeZoneContext): Flight {
  return getStartTime(flight) === null
    ? flight
    : { ...flight, ...getTimeZoneFields(flight, getFlightTimeZone(flight, context)) };
}

/** Returns the instants around `nearMs` at which `timeZone` displays `minuteOfDay`, ascending. */
function findOccurrencesMs(minuteOfDay: number, nearMs: number, timeZone: TimeZone): number[] {
  return [nearMs - CLOCK_CHANGE_MARGIN_MS, nearMs + CLOCK_CHANGE_MARGIN_MS]
    .map(timeZone)
    .flatMap((offsetMinutes) => {
      const epochDayMs = (minuteOfDay - offsetMinutes) * MS_PER_MINUTE;
      const timeMs =
        epochDayMs + Math.round((nearMs - epochDayMs) / MS_PER_DAY) * MS_PER_DAY + (nearMs % MS_PER_MINUTE);
      return timeZone(timeMs) === offsetMinutes ? timeMs : [];
    });
}

/**
 * Corrects `timesMs`, which assume one offset, so that `timeZone` displays each non-null `minutesOfDay`.
 * A time in the hour that occurs twice is the first occurrence that keeps the times in order.
 */
function correctForClockChange(
  timesMs: OptionalTimesMs,
  minutesOfDay: TypedTimes['minutesOfDay'],
  timeZone: TimeZone,
): OptionalTimesMs {
  let previousMs = -Infinity;
  return timesMs.map((timeMs, index) => {
    if (timeMs === null) return null;
    const minuteOfDay = minutesOfDay[index] ?? null;
    const candidatesMs = minuteOfDay === null ? [] : findOccurrencesMs(minuteOfDay, timeMs, timeZone);
    const orderedMs = candidatesMs.filter((candidateMs) => candidateMs >= previousMs);
    previousMs = orderedMs.includes(timeMs) ? timeMs : (orderedMs[0] ?? candidatesMs[0] ?? timeMs);
    return previousMs;
  });
}

function getOffsetAtTypedStart(typed: TypedTimes, timeReference: TimeReference, timeZone: TimeZone): number {
  const typedStartMs =
    Date.parse(typed.date) + (omitMissing(typed.minutesOfDay)[0] ?? NOON_MINUTE) * MS_PER_MINUTE;
  if (timeReference === 'utc') return timeZone(typedStartMs);
  return timeZone(typedStartMs - timeZone(typedStartMs - MS_PER_DAY) * MS_PER_MINUTE);
}

/**
 * Converts `typed` to instants. An unchanged time keeps its stored instant, seconds included, and a
 * changed date moves the whole flight so that it begins on that date. The order is not validated.
 */
export function resolveFlightTimes(
  flight: Flight,
  typed: TypedTimes,
  context: TimeZoneContext,
): ResolvedTimes {
  const { timeReference } = context;
  const displayOffsetMinutes = getDisplayOffsetMinutes(flight, timeReference);
  const displayedDate = getDisplayedDate(flight, timeReference);
  const keptTimesMs = getKeptTimesMs(flight, typed, timeReference);
  const timesMs = resolveTimes(flight, typed, keptTimesMs, timeReference);
  const [startMs] = omitMissing(timesMs);

  const timeZone = getFlightTimeZone(flight, context);
  const isAnchored = typed.date === displayedDate && omitMissing(keptTimesMs).length > 0;
  const utcOffsetMinutes = isAnchored
    ? flight.utcOffsetMinutes
    : getOffsetAtTypedStart(typed, timeReference, timeZone);
  const startDate = startMs === undefined ? displayedDate : getDateAt(startMs, displayOffsetMinutes);
  const offsetChangeMinutes = timeReference === 'local' ? utcOffsetMinutes - displayOffsetMinutes : 0;
  const timeShiftMs = isAnchored
    ? 0
    : getDaysBetween(startDate, typed.date) * MS_PER_DAY - offsetChangeMinutes * MS_PER_MINUTE;

  // A recording moves as a whole, whereas a typed flight keeps its local times on any date.
  const keepsInstants = timeShiftMs === 0 || flight.events.length > 0;
  const localMinutesOfDay = typed.minutesOfDay.map((minuteOfDay, index) =>
    timeReference === 'utc' || typed.utcFlags[index] || (keepsInstants && keptTimesMs[index] !== null)
      ? null
      : minuteOfDay,
  );
  const [blockOff = null, takeOff = null, landing = null, blockOn = null] = correctForClockChange(
    timesMs.map((timeMs) => (timeMs === null ? null : timeMs + timeShiftMs)),
    localMinutesOfDay,
    timeZone,
  ).map((timeMs) => (timeMs === null ? null : new Date(timeMs).toISOString()));
  const clockTimes = { blockOff, takeOff, landing, blockOn };
  const startTime = getStartTime({ ...flight, ...clockTimes });
  const timeZoneFields =
    startTime === null
      ? { utcOffsetMinutes, clockChange: null }
      : getTimeZoneFields({ ...flight, ...clockTimes }, timeZone);
  const utcDate = getDateAt(startTime ?? typed.date);
  // An imported flight may state its local date beside UTC times.
  const keepsDate = isAnchored && utcDate === getDateAt(getStartTime(flight) ?? flight.date);
  const date = keepsDate ? flight.date : utcDate;
  return { times: { date, ...timeZoneFields, ...clockTimes }, timeShiftMs };
}

/** Returns `flight` with its times, events and gap moved by `timeShiftMs`, and likewise its merged parts. */
export function shiftFlightTimes(flight: Flight, timeShiftMs: number): Flight {
  if (timeShiftMs === 0) return flight;
  const shiftInstant = (instant: string): string => new Date(Date.parse(instant) + timeShiftMs).toISOString();
  const shiftOptional = (instant: string | null): string | null => instant && shiftInstant(instant);
  return changeWithMergedParts(flight, ({ unobservedInterval: interval, ...part }) => ({
    ...part,
    ...mapFields(CLOCK_TIME_FIELDS, (field) => shiftOptional(part[field])),
    events: part.events.map((event) => ({ ...event, time: shiftOptional(event.time) })),
    unobservedInterval: interval && { start: shiftInstant(interval.start), end: shiftOptional(interval.end) },
  }));
}

export function shiftTrackPoints(points: readonly TrackPoint[], timeShiftMs: number): readonly TrackPoint[] {
  return timeShiftMs === 0
    ? points
    : points.map((point) => ({ ...point, timestamp: point.timestamp + timeShiftMs }));
}
