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

/** Returns the time of which night, IFR and similar times are a part, or null if there is none. */
export function getLoggedMinutes(flight: Flight): number | null {
  return isSimulatorSession(flight)
    ? flight.details.simulatorMinutes
    : (getBlockMinutes(flight) ?? getFlightMinutes(flight));
}

/** A simulator session counts for no flight time, landing total or recency. */
export function isSimulatorSession(flight: Flight): boolean {
  return Boolean(flight.details.simulatorMinutes) && !getBlockMinutes(flight) && !getFlightMinutes(flight);
}

/** Returns the earliest known clock time of `flight`. */
export function getStartTime(flight: DetectedFlight): string | null {
  return flight.blockOff ?? flight.takeOff ?? flight.landing ?? flight.blockOn;
}

/** Returns the latest known clock time of `flight`. */
export function getEndTime(flight: DetectedFlight): string | null {
  return flight.blockOn ?? flight.landing ?? flight.takeOff ?? flight.blockOff;
}

type SortableFlight = DetectedFlight & Partial<Pick<Flight, 'sequenceNumber'>>;

/** Comparator that orders flights by date, then start time, then `sequenceNumber`, descending. */
export function compareFlightsNewestFirst(first: SortableFlight, second: SortableFlight): number {
  const firstKey = first.date + (getStartTime(first) ?? '');
  const secondKey = second.date + (getStartTime(second) ?? '');
  if (firstKey === secondKey) return (second.sequenceNumber ?? 0) - (first.sequenceNumber ?? 0);
  return firstKey < secondKey ? 1 : -1;
}
