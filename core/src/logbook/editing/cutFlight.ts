import { getDistanceNm } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { DEFAULT_DETAILS } from '@chockmark/core/logbook/fields/fieldValues';
import type { Flight, GroundPosition } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import type { Interval } from '@chockmark/core/logbook/night/flightPath';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { FlightPair } from './mergedParts';
import { END_REASONS, getPartReviewReasons, START_REASONS } from './review';
import { getEventCounts } from './runwayEvents';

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

function getGroundPosition({ lat, lon, altitudeM }: TrackPoint): GroundPosition {
  return { lat, lon, elevationFt: altitudeM === null ? null : Math.round(altitudeM / METERS_PER_FOOT) };
}

/** Two flights, and the flight that they are together. */
export interface Partition {
  parts: FlightPair;
  whole: Flight;
}

export interface CutOptions {
  /** Index of the full stop that ends the first part. A take-off must follow it. */
  eventIndex: number;
  secondId: string;
  /** Position of the full stop's airfield, if it is listed. */
  airfieldPosition: GroundPosition | null;
}

/** Partitions what the events and `trackPoints` state about `flight`. Its typed amounts are in no result. */
export function cutFlight(
  flight: Flight,
  trackPoints: readonly TrackPoint[],
  { eventIndex, secondId, airfieldPosition }: CutOptions,
): Partition {
  const [fullStop, takeOff] = flight.events.slice(eventIndex);
  // An unobserved event has no time, and NaN then selects no point.
  const [startMs, endMs] = [Date.parse(fullStop?.time ?? ''), Date.parse(takeOff?.time ?? '')];
  const groundPoints = trackPoints.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
  const parked = findParkedInterval(groundPoints);
  const position = airfieldPosition ?? (groundPoints[0] ? getGroundPosition(groundPoints[0]) : null);
  const selectEvents = (startIndex: number, endIndex?: number): Flight => {
    const events = flight.events.slice(startIndex, endIndex);
    return {
      ...flight,
      ...getEventCounts(events),
      events,
      viaIdents: getViaIdents(events),
      manualBlockMinutes: null,
      manualFlightMinutes: null,
      distanceNm: 0,
      clockChange: null,
      mergedFrom: null,
      extraFields: [],
      editedByHand: true,
      details: DEFAULT_DETAILS,
    };
  };
  const first = {
    ...selectEvents(0, eventIndex + 1),
    arrIdent: fullStop?.ident ?? null,
    arrName: null,
    arrPosition: position,
    landing: fullStop?.time ?? null,
    blockOn: parked && new Date(parked.startMs).toISOString(),
    mergedIds: [],
  };
  const second = {
    ...selectEvents(eventIndex + 1),
    id: secondId,
    depIdent: takeOff?.ident ?? first.arrIdent,
    depName: null,
    depPosition: position,
    blockOff: parked && new Date(parked.endMs).toISOString(),
    takeOff: takeOff?.time ?? null,
  };
  return {
    parts: [
      { ...first, reviewReasons: getPartReviewReasons(first, END_REASONS) },
      {
        ...second,
        date: getDateAt(getStartTime(second) ?? flight.date),
        reviewReasons: getPartReviewReasons(second, START_REASONS),
      },
    ],
    whole: selectEvents(0),
  };
}
