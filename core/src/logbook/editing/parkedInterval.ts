import { getDistanceNm } from '@chockmark/core/geo/position';
import type { Interval } from '@chockmark/core/logbook/night/flightPath';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

/** Above the apparent speed that position noise gives a parked aircraft, and below taxi speed. */
const MAX_PARKED_SPEED_KT = 3;

/**
 * Returns the longest standstill in the chronological `groundPoints`. If the aircraft kept
 * moving, it is the instant halfway through them. Returns null if there are no points.
 */
export function findParkedInterval(groundPoints: readonly TrackPoint[]): Interval | null {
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
