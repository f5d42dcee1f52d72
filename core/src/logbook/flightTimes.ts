import { getElapsedMinutes } from '@chockmark/core/time/duration';

import type { DetectedFlight, Flight } from './flight';

function getMinutesBetween(start: string | null, end: string | null): number | null {
  return start === null || end === null ? null : getElapsedMinutes(Date.parse(start), Date.parse(end));
}

/** Returns the manual block time, else block-on minus block-off, else null. */
export function getBlockMinutes(
  flight: Pick<Flight, 'manualBlockMinutes' | 'blockOff' | 'blockOn'>,
): number | null {
  return flight.manualBlockMinutes ?? getMinutesBetween(flight.blockOff, flight.blockOn);
}

/** Returns the manual flight time, else last landing minus first take-off, else null. */
export function getFlightMinutes(
  flight: Pick<Flight, 'manualFlightMinutes' | 'takeOff' | 'landing'>,
): number | null {
  return flight.manualFlightMinutes ?? getMinutesBetween(flight.takeOff, flight.landing);
}

/** Returns the earliest known clock time of `flight`. */
export function getStartTime(flight: DetectedFlight): string | null {
  return flight.blockOff ?? flight.takeOff ?? flight.landing ?? flight.blockOn;
}

/** Returns the latest known clock time of `flight`. */
export function getEndTime(flight: DetectedFlight): string | null {
  return flight.blockOn ?? flight.landing ?? flight.takeOff ?? flight.blockOff;
}

/** Comparator that orders flights by date, then start time, descending. */
export function compareFlightsNewestFirst(first: DetectedFlight, second: DetectedFlight): number {
  const firstKey = first.date + (getStartTime(first) ?? '');
  const secondKey = second.date + (getStartTime(second) ?? '');
  return Number(firstKey < secondKey) - Number(firstKey > secondKey);
}
