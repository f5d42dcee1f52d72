import {
  type DetectedFlight,
  REVIEW_REASONS,
  type ReviewReason,
  type RunwayEvent,
} from '@chockmark/core/logbook/flight';
import { isLandingEvent } from '@chockmark/core/logbook/logbookDetailsValues';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import { getDateAt } from '@chockmark/core/time/calendarDate';

import type { DetectorState, Leg } from './detectorState';

const UNOBSERVED_TIME_REASONS: readonly ReviewReason[] = [
  'block-off-unobserved',
  'take-off-unobserved',
  'landing-unobserved',
  'block-on-unobserved',
  'recording-gap',
];

function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function formatOptionalInstant(timeMs: number | null): string | null {
  return timeMs === null ? null : formatInstant(timeMs);
}

/** Returns `timeMs`, or the latest time in `leg` if that is later, so that backdating cannot reorder times. */
export function clampToLeg(leg: Leg, timeMs: number): number {
  const eventTimesMs = leg.events.map(({ time }) => (time === null ? -Infinity : Date.parse(time)));
  return Math.max(timeMs, leg.blockOffMs ?? -Infinity, ...eventTimesMs);
}

export function addRunwayEvent(
  leg: Leg,
  { type, timeMs, ident, needsReview }: Omit<RunwayEvent, 'time'> & { timeMs: number | null },
): void {
  const time = timeMs === null ? null : formatInstant(clampToLeg(leg, timeMs));
  leg.events = [...leg.events, { type, time, ident, needsReview }];
}

/** Extends the leg's unobserved interval to include `interval`. */
export function addUnobservedInterval(leg: Leg, interval: Leg['unobservedInterval']): void {
  if (!interval) return;
  leg.unobservedInterval = {
    startMs: leg.unobservedInterval?.startMs ?? interval.startMs,
    endMs: interval.endMs,
  };
}

function getReviewReasons(
  { leg, flightState }: DetectorState,
  flight: Omit<DetectedFlight, 'reviewReasons'>,
): ReviewReason[] {
  if (leg.events.length === 0) return [];
  const isClosed = flightState === 'closed';
  const conditions: Partial<Record<ReviewReason, boolean>> = {
    'block-off-unobserved': flight.blockOff === null,
    'take-off-unobserved': flight.takeOff === null,
    'landing-unobserved': flightState !== 'airborne' && flight.landing === null,
    'block-on-unobserved': isClosed && flight.blockOn === null,
    'airfield-unobserved': flight.depPosition === null || (isClosed && flight.arrPosition === null),
    'recording-gap': leg.hasAirborneGap || leg.events.slice(1, -1).some(({ time }) => time === null),
    'doubtful-event': leg.events.some((event) => event.needsReview),
    'unlisted-airfield':
      (flight.depPosition !== null && flight.depIdent === null) ||
      (flight.arrPosition !== null && flight.arrIdent === null),
    'aircraft-unconfirmed': leg.number > 1,
  };
  return REVIEW_REASONS.filter((reason) => conditions[reason]);
}

/** Returns the current leg as far as it is known, or null before the first fix or manual event. */
export function getCurrentFlight(state: DetectorState): DetectedFlight | null {
  const { leg } = state;
  if (leg.createdMs === null) return null;
  const { events, unobservedInterval } = leg;
  const departure = events[0];
  const arrival = events.at(-1)?.type === 'full-stop' ? events.at(-1) : undefined;
  const blockOff = formatOptionalInstant(leg.blockOffMs);
  const flight = {
    date: getDateAt(blockOff ?? departure?.time ?? leg.createdMs),
    depIdent: departure?.ident ?? null,
    arrIdent: arrival?.ident ?? null,
    depPosition: departure ? leg.depPosition : null,
    arrPosition: arrival ? leg.arrPosition : null,
    viaIdents: getViaIdents(events),
    blockOff,
    takeOff: departure?.time ?? null,
    landing: arrival?.time ?? null,
    blockOn: state.flightState === 'closed' ? formatOptionalInstant(leg.blockOnMs) : null,
    landingCount: events.filter(isLandingEvent).length,
    goAroundCount: events.filter(({ type }) => type === 'go-around').length,
    distanceNm: Math.round(leg.distanceNm * 100) / 100,
    events,
    unobservedInterval: unobservedInterval && {
      start: formatInstant(unobservedInterval.startMs),
      end: formatOptionalInstant(unobservedInterval.endMs),
    },
  };
  const reviewReasons = getReviewReasons(state, flight);
  // A later tap or taxi may have supplied every time that the gap hid.
  const hasUnobservedTime = reviewReasons.some((reason) => UNOBSERVED_TIME_REASONS.includes(reason));
  return {
    ...flight,
    reviewReasons,
    unobservedInterval: hasUnobservedTime ? flight.unobservedInterval : null,
  };
}
