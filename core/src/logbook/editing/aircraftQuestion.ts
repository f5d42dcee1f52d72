import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { MS_PER_HOUR } from '@chockmark/core/time/units';

/** Legs whose starts are further apart are taken to be of different recordings. */
const MAX_START_INTERVAL_MS = 10 * MS_PER_HOUR;

/** True if the pilot has answered the recording's aircraft question with another aircraft. */
export function isAircraftRejected(stored: Flight, edited: Flight): boolean {
  return stored.reviewReasons.includes('aircraft-unconfirmed') && edited.tailNumber !== stored.tailNumber;
}

/**
 * A recording asks for its aircraft on one leg only, and assumes the answer for the later ones. Returns the
 * leg of `flights` that follows `rejectedLeg` on that assumption, if any.
 */
export function findDependentLeg(rejectedLeg: Flight, flights: readonly Flight[]): Flight | null {
  const nextLeg = flights
    .filter((flight) => compareFlightsNewestFirst(flight, rejectedLeg) < 0)
    .sort(compareFlightsNewestFirst)
    .at(-1);
  if (!nextLeg || nextLeg.events.length === 0 || nextLeg.tailNumber !== rejectedLeg.tailNumber) return null;
  const intervalMs = Date.parse(getStartTime(nextLeg) ?? '') - Date.parse(getStartTime(rejectedLeg) ?? '');
  return intervalMs <= MAX_START_INTERVAL_MS ? nextLeg : null;
}

export function addAircraftQuestion(flight: Flight): Flight {
  return {
    ...flight,
    reviewReasons: [...new Set([...flight.reviewReasons, 'aircraft-unconfirmed' as const])],
  };
}
