import { InputError } from '@chockmark/core/errors';
import { getDistanceNm } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { splitDetails } from '@chockmark/core/logbook/fields/splitDetails';
import {
  type Flight,
  type GroundPosition,
  type ReviewReason,
  type RunwayEvent,
} from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import type { Interval } from '@chockmark/core/logbook/night/flightPath';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { END_REASONS, getPartReviewReasons, START_REASONS } from './review';
import { getEventCounts } from './runwayEvents';
import { findTimeOrderError } from './timeOrder';

/** Above the apparent speed that position noise gives a parked aircraft, and below taxi speed. */
const MAX_PARKED_SPEED_KT = 3;

/**
 * Returns the longest standstill in the chronological `groundPoints`. If the aircraft kept
 * moving, it is the instant halfway through them. Returns null if there are no points.
 */
function findParkedInterval(groundPoints: readonly TrackPoint[]): Interval | null {
  const middlePoint = groundPoints[Math.floor(groundPoints.length / 2)];
  if (!middlePoint) return null;
  let longest = { startMs: middlePoint.timestamp, endMs: middlePoint.timestamp };
  let startMs = 0;
  for (const [index, point] of groundPoints.entries()) {
    const previous = groundPoints[index - 1];
    const endMs = point.timestamp;
    const hasMoved =
      !previous ||
      getDistanceNm(previous, point) > (MAX_PARKED_SPEED_KT * (endMs - previous.timestamp)) / MS_PER_HOUR;
    if (hasMoved) startMs = endMs;
    else if (endMs - startMs > longest.endMs - longest.startMs) longest = { startMs, endMs };
  }
  return longest;
}

export interface FlightWithTrack {
  flight: Flight;
  trackPoints: readonly TrackPoint[];
}

export interface SplitOptions {
  /** Index of the full stop that ends the first flight. */
  eventIndex: number;
  secondId: string;
  /** Position of the full stop's airfield, if it is listed. */
  airfieldPosition: GroundPosition | null;
}

/** The stay on the ground at which a flight is split. */
interface Stop {
  fullStop: RunwayEvent;
  takeOff: RunwayEvent;
  position: GroundPosition | null;
  /** Null unless the track covers the stop. */
  blockOn: string | null;
  blockOff: string | null;
}

/** True if the event at `eventIndex` is a full stop that a take-off follows. */
export function canSplitAt({ events }: Flight, eventIndex: number): boolean {
  return events[eventIndex]?.type === 'full-stop' && events[eventIndex + 1]?.type === 'take-off';
}

function getGroundPosition({ lat, lon, altitudeM }: TrackPoint): GroundPosition {
  return { lat, lon, elevationFt: altitudeM === null ? null : Math.round(altitudeM / METERS_PER_FOOT) };
}

function findStop(
  { flight, trackPoints }: FlightWithTrack,
  { eventIndex, airfieldPosition }: SplitOptions,
): Stop {
  const [fullStop, takeOff] = flight.events.slice(eventIndex);
  if (!fullStop || !takeOff || !canSplitAt(flight, eventIndex))
    throw new InputError('An entry can be split only at a full stop before another take-off.');
  // An unobserved event has no time, and NaN then selects no point.
  const [startMs, endMs] = [Date.parse(fullStop.time ?? ''), Date.parse(takeOff.time ?? '')];
  const groundPoints = trackPoints.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
  const parked = findParkedInterval(groundPoints);
  return {
    fullStop,
    takeOff,
    position: airfieldPosition ?? (groundPoints[0] ? getGroundPosition(groundPoints[0]) : null),
    blockOn: parked && new Date(parked.startMs).toISOString(),
    blockOff: parked && new Date(parked.endMs).toISOString(),
  };
}

function splitTrack(
  trackPoints: readonly TrackPoint[],
  first: Flight,
  second: Flight,
): [TrackPoint[], TrackPoint[]] {
  const secondStart = getStartTime(second);
  const secondStartMs = secondStart === null ? Infinity : Date.parse(secondStart);
  const firstEndMs = first.blockOn === null ? secondStartMs : Date.parse(first.blockOn);
  return [
    trackPoints.filter(({ timestamp }) => timestamp <= firstEndMs),
    trackPoints.filter(({ timestamp }) => timestamp >= secondStartMs),
  ];
}

function getTrackLengthNm(points: readonly TrackPoint[]): number {
  return points.reduce((sumNm, point, index) => sumNm + getDistanceNm(points[index - 1] ?? point, point), 0);
}

/** The second flight gets the counts of its events, and the first the rest, so that the totals stay the same. */
function cutFlight(flight: Flight, stop: Stop, { eventIndex, secondId }: SplitOptions): [Flight, Flight] {
  const secondEvents = flight.events.slice(eventIndex + 1);
  const secondCounts = getEventCounts(secondEvents);
  const landingCount = Math.min(flight.landingCount, secondCounts.landingCount);
  const goAroundCount = Math.min(flight.goAroundCount, secondCounts.goAroundCount);
  const shared = {
    ...flight,
    manualBlockMinutes: null,
    manualFlightMinutes: null,
    mergedIds: [],
    editedByHand: true,
  };
  const first = {
    ...shared,
    arrIdent: stop.fullStop.ident,
    arrName: null,
    arrPosition: stop.position,
    landing: stop.fullStop.time,
    blockOn: stop.blockOn,
    events: flight.events.slice(0, eventIndex + 1),
    landingCount: flight.landingCount - landingCount,
    goAroundCount: flight.goAroundCount - goAroundCount,
  };
  const second = {
    ...shared,
    id: secondId,
    depIdent: stop.takeOff.ident ?? stop.fullStop.ident,
    depName: null,
    depPosition: stop.position,
    blockOff: stop.blockOff,
    takeOff: stop.takeOff.time,
    events: secondEvents,
    landingCount,
    goAroundCount,
  };
  return [first, { ...second, date: getDateAt(getStartTime(second) ?? flight.date) }];
}

function completePart(
  flight: Flight,
  trackPoints: readonly TrackPoint[],
  timeReasons: readonly ReviewReason[],
): FlightWithTrack {
  if (findTimeOrderError(flight)) throw new InputError('This full stop lies outside the times of the entry.');
  const reviewReasons = getPartReviewReasons(flight, timeReasons);
  const reviewed = { ...flight, reviewReasons, viaIdents: getViaIdents(flight.events) };
  return { flight: applyNightCalculation(reviewed, trackPoints), trackPoints };
}

/**
 * Splits a flight at a full stop. Typed durations, night values and full-stop counts cannot be divided, so
 * they are calculated again. Both results keep `trackPath`. Throws an InputError if there is no such stop.
 */
export function splitFlight(
  source: FlightWithTrack,
  options: SplitOptions,
): [FlightWithTrack, FlightWithTrack] {
  const { distanceNm, details } = source.flight;
  const [first, second] = cutFlight(source.flight, findStop(source, options), options);
  const [firstPoints, secondPoints] = splitTrack(source.trackPoints, first, second);
  const [firstDetails, secondDetails] = splitDetails(details, first);
  const trackLengthNm = getTrackLengthNm(source.trackPoints);
  const getDistanceShareNm = (points: readonly TrackPoint[]): number =>
    trackLengthNm === 0 ? 0 : (distanceNm * getTrackLengthNm(points)) / trackLengthNm;
  return [
    completePart(
      { ...first, details: firstDetails, distanceNm: getDistanceShareNm(firstPoints) },
      firstPoints,
      END_REASONS,
    ),
    completePart(
      { ...second, details: secondDetails, distanceNm: getDistanceShareNm(secondPoints) },
      secondPoints,
      START_REASONS,
    ),
  ];
}
