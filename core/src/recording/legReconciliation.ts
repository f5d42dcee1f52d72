/** Reconciles the derived legs with their stored flights, which the pilot may have edited since. */
import { findLastFact, replaceFact } from '@chockmark/core/detection/timeline';
import { clearResolvedReasons } from '@chockmark/core/logbook/editing/review';
import {
  type DetectedFlight,
  detectedFlightSchema,
  type Flight,
  type RunwayEvent,
} from '@chockmark/core/logbook/flight';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import isDeepEqual from 'fast-deep-equal';

import { buildEventSequence } from './eventSequence';
import { getLegs, type Leg } from './legs';
import type { RecordingState } from './recordingState';

/** Returns the closed legs that are not in the log as they now are. A leg before the last logged one is settled. */
export function listUnloggedLegs(recording: RecordingState): Leg[] {
  const lastIndex = recording.loggedFlights.length - 1;
  return getLegs(recording).flownLegs.filter(
    ({ index, flightState, flight }) =>
      flightState === 'closed' &&
      (index > lastIndex || (index === lastIndex && !isDeepEqual(flight, recording.lastLoggedLeg))),
  );
}

/** Returns true if the pilot has undone the taps of the last logged leg. */
export function hasUndoneLeg(recording: RecordingState): boolean {
  return recording.loggedFlights.length > getLegs(recording).flownLegs.length;
}

/** Returns true if the aircraft has taken off again within the last logged leg. */
export function hasLoggedLegFlownOn(recording: RecordingState): boolean {
  const leg = getLegs(recording).flownLegs[recording.loggedFlights.length - 1];
  return (leg?.flight.events.length ?? 0) > (recording.lastLoggedLeg?.events.length ?? Infinity);
}

/** Makes the logged block-on final, so that further flying is another leg. */
export function finalizeLoggedLeg(recording: RecordingState): RecordingState {
  const { detector, loggedFlights, lastLoggedLeg } = recording;
  const eventCount = getLegs(recording)
    .flownLegs.slice(0, loggedFlights.length - 1)
    .reduce((count, { flight }) => count + flight.events.length, lastLoggedLeg?.events.length ?? 0);
  const landing = buildEventSequence(detector.timeline).events[eventCount - 1];
  const standstill = findLastFact(landing?.laterFacts ?? [], 'standstill');
  if (!standstill) return recording;
  const timeline = replaceFact(detector.timeline, standstill, { ...standstill, isFinal: true });
  return { ...recording, detector: { ...detector, timeline } };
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

/** Applies to `stored` the removals and additions that lead from `previous` to `next`. */
function mergeList<Item>(
  stored: Item[],
  previous: Item[],
  next: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const [previousKeys, nextKeys] = [new Set(previous.map(getKey)), new Set(next.map(getKey))];
  return [
    ...stored.filter((item) => nextKeys.has(getKey(item)) || !previousKeys.has(getKey(item))),
    ...next.filter((item) => !previousKeys.has(getKey(item))),
  ];
}

/** Three-way merge: `storedFlight` was written from `previous`, and keeps every field in which it differs from it. */
export function mergeDetection(storedFlight: Flight, previous: DetectedFlight, next: DetectedFlight): Flight {
  const uneditedFields = detectedFlightSchema
    .keyof()
    .options.filter((name) => isDeepEqual(storedFlight[name], previous[name]))
    .map((name) => [name, next[name]]);
  const mergeNumber = (name: 'distanceNm' | 'landingCount' | 'goAroundCount'): number =>
    Math.max(0, storedFlight[name] + next[name] - previous[name]);
  const events = mergeList(
    storedFlight.events,
    previous.events,
    next.events,
    ({ type, time }: RunwayEvent) => `${type} ${time}`,
  );
  return clearResolvedReasons({
    ...storedFlight,
    viaIdents: isDeepEqual(events, storedFlight.events) ? storedFlight.viaIdents : getViaIdents(events),
    distanceNm: mergeNumber('distanceNm'),
    landingCount: mergeNumber('landingCount'),
    goAroundCount: mergeNumber('goAroundCount'),
    events,
    reviewReasons: [
      ...new Set(mergeList(storedFlight.reviewReasons, previous.reviewReasons, next.reviewReasons, String)),
    ],
    ...(Object.fromEntries(uneditedFields) as Partial<DetectedFlight>),
  });
}
