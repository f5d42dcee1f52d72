import {
  getDestination,
  getDistanceNm,
  getTrueBearingDeg,
  type Position,
} from '@chockmark/core/geo/position';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';

export interface TimedPosition extends Position {
  /** Epoch milliseconds. */
  timestamp: number;
}

/** Returns the aircraft's position at `timestamp`. */
export type FlightPath = (timestamp: number) => Position;

export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns the index of the first of the chronological `points` later than `timestamp`. */
function findNextIndex(points: readonly TimedPosition[], timestamp: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((points[middleIndex]?.timestamp ?? Infinity) > timestamp) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Interpolates on great circles between chronological `points`, and holds the first and last position. */
function createInterpolatedPath(points: readonly TimedPosition[]): FlightPath | null {
  const firstPoint = points[0];
  if (!firstPoint) return null;
  return (timestamp) => {
    const nextIndex = findNextIndex(points, timestamp);
    const previous = points[nextIndex - 1];
    const next = points[nextIndex];
    if (!previous || !next) return previous ?? firstPoint;
    const fraction = (timestamp - previous.timestamp) / (next.timestamp - previous.timestamp);
    return getDestination(
      previous,
      getTrueBearingDeg(previous, next),
      fraction * getDistanceNm(previous, next),
    );
  };
}

/**
 * Returns the path along `trackPoints`, extended to the airfields where the track is incomplete.
 * Without a track it needs both airfields, and returns null otherwise.
 */
export function createFlightPath(
  { depPosition, arrPosition }: DetectedFlight,
  { startMs, endMs }: Interval,
  trackPoints: readonly TimedPosition[],
): FlightPath | null {
  const airbornePoints = trackPoints.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
  if (airbornePoints.length === 0 && !(depPosition && arrPosition)) return null;
  return createInterpolatedPath([
    ...(depPosition ? [{ ...depPosition, timestamp: startMs }] : []),
    ...airbornePoints,
    ...(arrPosition ? [{ ...arrPosition, timestamp: endMs }] : []),
  ]);
}
