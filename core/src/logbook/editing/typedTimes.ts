import {
  CLOCK_TIME_FIELDS,
  type ClockTimeField,
  getDisplayedDate,
  getDisplayOffsetMinutes,
  type TimeReference,
} from '@chockmark/core/logbook/displayedTimes';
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
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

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
}

export interface ResolvedTimes {
  times: Pick<Flight, 'date' | 'utcOffsetMinutes' | ClockTimeField>;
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

/** Returns the stored instant of each time whose displayed minute is unchanged. */
function getKeptTimesMs(flight: Flight, typed: TypedTimes, offsetMinutes: number): OptionalTimesMs {
  return CLOCK_TIME_FIELDS.map((field, index) => {
    const instant = flight[field];
    const isKept =
      instant && parseClockTime(formatClockTime(instant, offsetMinutes)) === typed.minutesOfDay[index];
    return isKept ? Date.parse(instant) : null;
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

/** A flight from the device's time zone follows that zone's daylight saving time; any other keeps its offset. */
function getOffsetAtTypedTimes(flight: Flight, typed: TypedTimes, context: TimeZoneContext): number {
  const { timeReference, getUtcOffsetMinutes } = context;
  const startTime = getStartTime(flight);
  const storedStartMs = startTime === null ? getNoonMs(flight.date) : Date.parse(startTime);
  if (getUtcOffsetMinutes(storedStartMs) !== flight.utcOffsetMinutes) return flight.utcOffsetMinutes;
  const typedStartMs =
    Date.parse(typed.date) + (omitMissing(typed.minutesOfDay)[0] ?? NOON_MINUTE) * MS_PER_MINUTE;
  const approximateOffsetMinutes = timeReference === 'local' ? getUtcOffsetMinutes(typedStartMs) : 0;
  return getUtcOffsetMinutes(typedStartMs - approximateOffsetMinutes * MS_PER_MINUTE);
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
  const keptTimesMs = getKeptTimesMs(flight, typed, displayOffsetMinutes);
  const timesMs = resolveTimes(flight, typed, keptTimesMs, timeReference);
  const [startMs] = omitMissing(timesMs);

  const isAnchored = typed.date === displayedDate && omitMissing(keptTimesMs).length > 0;
  const utcOffsetMinutes = isAnchored
    ? flight.utcOffsetMinutes
    : getOffsetAtTypedTimes(flight, typed, context);
  const startDate = startMs === undefined ? displayedDate : getDateAt(startMs, displayOffsetMinutes);
  const offsetChangeMinutes = timeReference === 'local' ? utcOffsetMinutes - displayOffsetMinutes : 0;
  const timeShiftMs = isAnchored
    ? 0
    : getDaysBetween(startDate, typed.date) * MS_PER_DAY - offsetChangeMinutes * MS_PER_MINUTE;

  const [blockOff = null, takeOff = null, landing = null, blockOn = null] = timesMs.map((timeMs) =>
    timeMs === null ? null : new Date(timeMs + timeShiftMs).toISOString(),
  );
  const utcDate = startMs === undefined ? typed.date : getDateAt(startMs + timeShiftMs);
  // An imported flight may state its local date beside UTC times.
  const keepsDate = isAnchored && utcDate === getDateAt(getStartTime(flight) ?? flight.date);
  const date = keepsDate ? flight.date : utcDate;
  return { times: { date, utcOffsetMinutes, blockOff, takeOff, landing, blockOn }, timeShiftMs };
}

/** Returns `flight` with its recorded events and gap moved by `timeShiftMs`. */
export function shiftRecordedTimes(flight: Flight, timeShiftMs: number): Flight {
  if (timeShiftMs === 0) return flight;
  const shiftInstant = (instant: string): string => new Date(Date.parse(instant) + timeShiftMs).toISOString();
  const interval = flight.unobservedInterval;
  return {
    ...flight,
    events: flight.events.map((event) => ({ ...event, time: event.time && shiftInstant(event.time) })),
    unobservedInterval: interval && {
      start: shiftInstant(interval.start),
      end: interval.end && shiftInstant(interval.end),
    },
  };
}

export function shiftTrackPoints(points: readonly TrackPoint[], timeShiftMs: number): readonly TrackPoint[] {
  return timeShiftMs === 0
    ? points
    : points.map((point) => ({ ...point, timestamp: point.timestamp + timeShiftMs }));
}
