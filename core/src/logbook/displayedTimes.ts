import type { Settings } from '@chockmark/core/settings/settings';
import { getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';

import type { Flight } from './flight';
import { getStartTime } from './flightTimes';

export type TimeReference = Settings['timeReference'];

/** In chronological order. */
export const CLOCK_TIME_FIELDS = ['blockOff', 'takeOff', 'landing', 'blockOn'] as const;
export type ClockTimeField = (typeof CLOCK_TIME_FIELDS)[number];

export interface DisplayedTime {
  /** `13:42` */
  clockTime: string;
  /** Days after the flight's displayed date: 1 after midnight. */
  dayOffset: number;
}

/** Local times use the flight's own offset, so they do not change with the device's time zone. */
export function getDisplayOffsetMinutes(flight: Flight, timeReference: TimeReference): number {
  return timeReference === 'local' ? flight.utcOffsetMinutes : 0;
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
  const offsetMinutes = getDisplayOffsetMinutes(flight, timeReference);
  return {
    clockTime: formatClockTime(instant, offsetMinutes),
    dayOffset: getDaysBetween(getDisplayedDate(flight, timeReference), getDateAt(instant, offsetMinutes)),
  };
}
