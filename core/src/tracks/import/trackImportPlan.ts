import { InputError } from '@chockmark/core/errors';
import { groupItems } from '@chockmark/core/groupItems';
import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  compareFlightsNewestFirst,
  getLoggedMinutes,
  getStartTime,
} from '@chockmark/core/logbook/flightTimes';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { completeFlight } from './completeFlight';
import {
  getClockDifferencesMinutes,
  hasSameRoute,
  indexByDate,
  isSimultaneous,
  matchTrackedFlights,
  TYPED_TIME_TOLERANCE_MINUTES,
} from './matchTrackedFlights';

/** A flight that was detected in a file. */
export interface TrackedLeg {
  flight: Flight;
  trackPoints: readonly TrackPoint[];
}

/** `flight` is what the log will hold, and `trackPoints` are added to its track. */
export interface TrackImportItem extends TrackedLeg {
  /** A `likely-duplicate` resembles a stored flight whose local times were typed as UTC. */
  outcome: 'new' | 'likely-duplicate' | 'completed' | 'logged';
  stored: Flight | null;
  addedValues: string[];
  /** May differ from a count that the pilot stated. */
  trackedLandingCount: number;
  /** A match without clock times is a guess. These replace the item if the pilot rejects it. */
  alternativeItems?: TrackImportItem[];
}

const ROUTE_END_FIELDS = ['depIdent', 'arrIdent'] as const;

/** An unknown airfield differs from none. */
function countDifferentRouteEnds(first: Flight, second: Flight): number {
  return ROUTE_END_FIELDS.filter((field) => first[field] && second[field] && first[field] !== second[field])
    .length;
}

/** Of the files that show one flight, keeps the one with the fewest open questions. Returns the legs chronologically. */
export function removeRepeatedLegs(legs: readonly TrackedLeg[]): TrackedLeg[] {
  const getNearbyFlights = indexByDate(legs.map(({ flight }) => flight));
  const keptFlights = new Set<Flight>();
  return [...legs]
    .sort((first, second) => first.flight.reviewReasons.length - second.flight.reviewReasons.length)
    .filter(({ flight }) => {
      const isRepeated = getNearbyFlights(flight).some(
        (nearby) =>
          keptFlights.has(nearby) &&
          isSimultaneous(nearby, flight) &&
          countDifferentRouteEnds(nearby, flight) < ROUTE_END_FIELDS.length,
      );
      return !isRepeated && keptFlights.add(flight);
    })
    .sort((first, second) => compareFlightsNewestFirst(second.flight, first.flight));
}

/** Returns null if the chronological `legs` cannot be one flight. */
function joinLegs(legs: readonly TrackedLeg[]): Flight | null {
  try {
    return legs
      .map(({ flight }) => flight)
      .reduce((first, second) => mergeFlights(first, second, [], { includesStop: false }));
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/** False if one of the flights is only a part of the other, whose times and airfields would then be wrong for it. */
function hasSameExtent(stored: Flight, tracked: Flight): boolean {
  const errorsMinutes =
    getStartTime(stored) === null
      ? [((getLoggedMinutes(stored) || NaN) - (getLoggedMinutes(tracked) ?? NaN)) / 2]
      : getClockDifferencesMinutes(stored, tracked);
  const hasOtherAirfield = countDifferentRouteEnds(stored, tracked) > 0;
  return (
    !hasOtherAirfield && !errorsMinutes.some((minutes) => Math.abs(minutes) > TYPED_TIME_TOLERANCE_MINUTES)
  );
}

function planCompletion(stored: Flight, legs: readonly TrackedLeg[], isOnlyMatch: boolean): TrackImportItem {
  const unchanged = {
    stored,
    flight: stored,
    trackPoints: [],
    addedValues: [],
    trackedLandingCount: stored.landingCount,
  };
  const tracked = isOnlyMatch ? joinLegs(legs) : null;
  if (!tracked || !hasSameExtent(stored, tracked)) return { ...unchanged, outcome: 'logged' };
  const { flight, addedValues, takesTrack } = completeFlight(stored, tracked);
  const trackedLandingCount = tracked.landingCount;
  if (addedValues.length === 0) return { ...unchanged, outcome: 'logged', trackedLandingCount };
  const trackPoints = takesTrack ? legs.flatMap((leg) => leg.trackPoints) : [];
  return { outcome: 'completed', stored, flight, trackPoints, addedValues, trackedLandingCount };
}

/** Returns, chronologically, what importing `legs` does. `storedFlights` must include those within a day of any leg. */
export function planTrackImport(
  allLegs: readonly TrackedLeg[],
  storedFlights: readonly Flight[],
): TrackImportItem[] {
  const legs = removeRepeatedLegs(allLegs);
  const matches = matchTrackedFlights(
    legs.map(({ flight }) => flight),
    storedFlights,
  );
  const matchedFlights = new Set([...matches.values()].flat());
  const getTypedFlights = indexByDate(
    storedFlights.filter((stored) => !stored.trackPath && !matchedFlights.has(stored)),
  );

  function planAddition({ flight, trackPoints }: TrackedLeg): TrackImportItem {
    const similar = getTypedFlights(flight).find(
      (typed) =>
        hasSameRoute(typed, flight) &&
        getClockDifferencesMinutes(typed, flight).some(
          (minutes) => Math.abs(minutes - flight.utcOffsetMinutes) <= TYPED_TIME_TOLERANCE_MINUTES,
        ),
    );
    const outcome = similar ? 'likely-duplicate' : 'new';
    return {
      outcome,
      stored: similar ?? null,
      flight,
      trackPoints,
      addedValues: [],
      trackedLandingCount: flight.landingCount,
    };
  }

  function planGroup(stored: Flight | undefined, group: readonly TrackedLeg[]): TrackImportItem[] {
    if (!stored) return group.map(planAddition);
    const isOnlyMatch = group.every(({ flight }) => matches.get(flight)?.length === 1);
    const alternativeItems = getStartTime(stored) === null ? group.map(planAddition) : undefined;
    return [{ ...planCompletion(stored, group, isOnlyMatch), alternativeItems }];
  }

  return [...groupItems(legs, ({ flight }) => matches.get(flight)?.[0])]
    .flatMap(([stored, group]) => planGroup(stored, group))
    .sort((first, second) => compareFlightsNewestFirst(second.flight, first.flight));
}
