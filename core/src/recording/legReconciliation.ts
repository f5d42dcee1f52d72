/** Reconciles a leg that has closed again with its stored flight, which the pilot may have edited since. */
import {
  clearResolvedReasons,
  getPartReviewReasons,
  START_REASONS,
} from '@chockmark/core/logbook/editing/review';
import {
  createFlight,
  type DetectedFlight,
  detectedFlightSchema,
  type Flight,
} from '@chockmark/core/logbook/flight';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import isDeepEqual from 'fast-deep-equal';

import type { LoggedLeg } from './recordingState';

/** Three-way merge: `storedFlight` was written from `previous`, and keeps every field in which it differs from it. */
export function mergeDetection(storedFlight: Flight, previous: DetectedFlight, next: DetectedFlight): Flight {
  const uneditedFields = detectedFlightSchema
    .keyof()
    .options.filter((name) => isDeepEqual(storedFlight[name], previous[name]))
    .map((name) => [name, next[name]]);
  const newReasons = next.reviewReasons.filter((reason) => !previous.reviewReasons.includes(reason));
  const events = [...storedFlight.events, ...next.events.slice(previous.events.length)];
  return clearResolvedReasons({
    ...storedFlight,
    viaIdents: events.length > storedFlight.events.length ? getViaIdents(events) : storedFlight.viaIdents,
    distanceNm: Math.max(0, storedFlight.distanceNm + next.distanceNm - previous.distanceNm),
    landingCount: Math.max(0, storedFlight.landingCount + next.landingCount - previous.landingCount),
    goAroundCount: Math.max(0, storedFlight.goAroundCount + next.goAroundCount - previous.goAroundCount),
    events,
    reviewReasons: [...new Set([...storedFlight.reviewReasons, ...newReasons])],
    ...(Object.fromEntries(uneditedFields) as Partial<DetectedFlight>),
  });
}

/** Returns whether the pilot has stated how the flight ended, which further flying would contradict. */
export function hasEditedArrival(storedFlight: Flight, previous: DetectedFlight): boolean {
  return (
    (['landing', 'blockOn', 'arrIdent', 'date'] as const).some(
      (name) => storedFlight[name] !== previous[name],
    ) ||
    (storedFlight.arrName ?? storedFlight.manualBlockMinutes ?? storedFlight.manualFlightMinutes) !== null
  );
}

/** Returns the part of the leg `flight` that follows `split`, or the whole leg if `split` is null. */
export function getLegPart(flight: DetectedFlight, split: LoggedLeg['split']): DetectedFlight {
  if (!split) return flight;
  const { earlierFlight, blockOffMs } = split;
  const events = flight.events.slice(earlierFlight.events.length);
  const takeOff = events[0]?.time ?? null;
  const blockOff = blockOffMs === null ? takeOff : new Date(blockOffMs).toISOString();
  const part = {
    ...flight,
    date: blockOff === null ? flight.date : getDateAt(blockOff),
    // The pilot may have added the airfield during the stop.
    depIdent: events[0]?.ident ?? earlierFlight.arrIdent,
    depPosition: earlierFlight.arrPosition,
    viaIdents: flight.viaIdents
      .slice(earlierFlight.viaIdents.length)
      .filter((ident, index) => index > 0 || ident !== earlierFlight.arrIdent),
    blockOff,
    takeOff,
    landingCount: flight.landingCount - earlierFlight.landingCount,
    goAroundCount: flight.goAroundCount - earlierFlight.goAroundCount,
    distanceNm: Math.max(0, flight.distanceNm - earlierFlight.distanceNm),
    events,
  };
  const uneditedFlight = createFlight({ ...part, id: 'part', tailNumber: '' });
  return { ...part, reviewReasons: getPartReviewReasons(uneditedFlight, START_REASONS) };
}
