import type { Settings } from '@chockmark/core/settings/settings';
import { getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';

import type { DetectedFlight, Flight } from './flight';
import { getEndTime, getStartTime } from './flightTimes';

export type TimeReference = Settings['timeReference'];

export type TimeZoneFields = Pick<Flight, 'utcOffsetMinutes' | 'clockChange'>;

/** In chronological order. */
export const CLOCK_TIME_FIELDS = ['blockOff', 'takeOff', 'landing', 'blockOn'] as const;
export type ClockTimeField = (typeof CLOCK_TIME_FIELDS)[number];

export interface DisplayedTime {
  /** `13:42` */
  clockTime: string;
  /** Days after the flight's displayed date: 1 after midnight. */
  dayOffset: number;
}

/**
 * Returns the offset at `instant`, by default at the start of `flight`. Local times use the flight's own
 * offsets, so they do not change with the device's time zone.
 */
export function getDisplayOffsetMinutes(
  { utcOffsetMinutes, clockChange }: TimeZoneFields,
  timeReference: TimeReference,
  instant?: string | number,
): number {
  if (timeReference === 'utc') return 0;
  const isAfterChange =
    clockChange && instant !== undefined && new Date(instant) >= new Date(clockChange.time);
  return isAfterChange ? clockChange.utcOffsetMinutes : utcOffsetMinutes;
}

/** Formats `instant`, which lies within `flight`, as `13:42`. */
export function formatFlightTime(
  flight: Flight,
  instant: string | number,
  timeReference: TimeReference,
): string {
  return formatClockTime(instant, getDisplayOffsetMinutes(flight, timeReference, instant));
}

/** Returns the offsets during `flight` in the time zone that `getUtcOffsetMinutes` describes. */
export function getTimeZoneFields(
  flight: DetectedFlight,
  getUtcOffsetMinutes: (timeMs: number) => number,
): TimeZoneFields {
  let beforeMs = Date.parse(getStartTime(flight) ?? flight.date);
  let afterMs = Date.parse(getEndTime(flight) ?? flight.date);
  const utcOffsetMinutes = getUtcOffsetMinutes(beforeMs);
  const endOffsetMinutes = getUtcOffsetMinutes(afterMs);
  if (endOffsetMinutes === utcOffsetMinutes) return { utcOffsetMinutes, clockChange: null };
  while (afterMs - beforeMs > 1) {
    const middleMs = Math.floor((beforeMs + afterMs) / 2);
    if (getUtcOffsetMinutes(middleMs) === utcOffsetMinutes) beforeMs = middleMs;
    else afterMs = middleMs;
  }
  const time = new Date(afterMs).toISOString();
  return { utcOffsetMinutes, clockChange: { time, utcOffsetMinutes: endOffsetMinutes } };
}

/** Returns the date on which `flight` began. It is at most one day from the stored `flight.date`. */
export function getDisplayedDate(flight: Flight, timeReference: TimeReference): string {
  const startTime = getStartTime(flight);
  const offsetMinutes = getDisplayOffsetMinutes(flight, timeReference);
  return startTime === null || offsetMinutes === 0 ? flight.date : getDateAt(startTime, offsetMinutes);
}

/** Returns null if `flight` has no time in `field`. */
export function getDisplayedTime(
  flight: Flight,
  field: ClockTimeField,
  timeReference: TimeReference,
): DisplayedTime | null {
  const instant = flight[field];
  if (instant === null) return null;
  const offsetMinutes = getDisplayOffsetMinutes(flight, timeReference, instant);
  return {
    clockTime: formatClockTime(instant, offsetMinutes),
    dayOffset: getDaysBetween(getDisplayedDate(flight, timeReference), getDateAt(instant, offsetMinutes)),
  };
}
