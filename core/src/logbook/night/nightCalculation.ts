import type { Flight } from '@chockmark/core/logbook/flight';
import { type ComputedNight, DEFAULT_COMPUTED_NIGHT } from '@chockmark/core/logbook/logbookDetails';
import { getElapsedMinutes } from '@chockmark/core/time/duration';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { createFlightPath, type FlightPath, type Interval, type TimedPosition } from './flightPath';
import { countNightEvents, type NightCounts } from './nightCounts';
import { getNightMarginDeg, isFaaRecencyNight, isNight, type NightPredicate } from './sun';

/** Upper bound: 0.25° from the earth's rotation plus 0.25° from 900 kt of ground speed. */
const MAX_SUN_RATE_DEG_PER_MINUTE = 0.5;

function createInterval(start: string | null, end: string | null): Interval | null {
  return start === null || end === null ? null : { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Classifies each clock minute by its midpoint, and skips ahead while the sun is far from the limit. */
function countNightMinutes({ startMs, endMs }: Interval, path: FlightPath): number {
  const endMinute = Math.floor(endMs / MS_PER_MINUTE);
  let minute = Math.floor(startMs / MS_PER_MINUTE);
  let nightMinutes = 0;
  while (minute < endMinute) {
    const timestamp = (minute + 0.5) * MS_PER_MINUTE;
    const marginDeg = getNightMarginDeg(timestamp, path(timestamp));
    const stableMinutes = Math.max(1, Math.floor(Math.abs(marginDeg) / MAX_SUN_RATE_DEG_PER_MINUTE));
    if (marginDeg > 0) nightMinutes += Math.min(stableMinutes, endMinute - minute);
    minute += stableMinutes;
  }
  return nightMinutes;
}

function computeNight(flight: Flight, trackPoints: readonly TimedPosition[]): ComputedNight {
  const block = createInterval(flight.blockOff ?? flight.takeOff, flight.blockOn ?? flight.landing);
  const airborne = createInterval(flight.takeOff ?? flight.blockOff, flight.landing ?? flight.blockOn);
  const path = airborne && createFlightPath(flight, airborne, trackPoints);
  if (!block || !path) return DEFAULT_COMPUTED_NIGHT;
  const minutes = countNightMinutes(block, path);
  if (minutes === 0) return { ...DEFAULT_COMPUTED_NIGHT, minutes };

  const isEntirelyNight =
    countNightMinutes(airborne, path) === getElapsedMinutes(airborne.startMs, airborne.endMs);
  const countEvents = (predicate: NightPredicate): NightCounts =>
    countNightEvents(flight, {
      airborne,
      isEntirelyNight,
      isNightAt: (timestamp) => predicate(timestamp, path(timestamp)),
    });
  const faaCounts = countEvents(isFaaRecencyNight);
  return {
    minutes,
    ...countEvents(isNight),
    faaTakeOffCount: faaCounts.takeOffCount,
    faaFullStopCount: faaCounts.fullStopCount,
  };
}

/**
 * Returns `flight` with a new `details.computedNight`; manual values are retained. Call it on every save.
 * It follows the chronological `trackPoints`, or else the great circle between the two airfields.
 */
export function applyNightCalculation(flight: Flight, trackPoints: readonly TimedPosition[] | null): Flight {
  return {
    ...flight,
    details: { ...flight.details, computedNight: computeNight(flight, trackPoints ?? []) },
  };
}
