import {
  getAngleDifferenceDeg,
  getDistanceNm,
  getTrueBearingDeg,
  type Position,
  toRadians,
} from '@chockmark/core/geo/position';

import type { RunwayAxis, Sample } from './detectorState';
import { getSamplesBetween } from './sampleHistory';

/** An aircraft follows the centre line for at least this long before and after a runway event. */
const ALIGNED_DURATION_MS = 10_000;

/** Returns the runway that the aircraft was on at `timeMs`, or null without samples around that time. */
export function measureRunwayAxis(samples: readonly Sample[], timeMs: number): RunwayAxis | null {
  const aligned = getSamplesBetween(samples, timeMs - ALIGNED_DURATION_MS, timeMs + ALIGNED_DURATION_MS);
  const [first, middle, last] = [aligned[0], aligned[Math.floor(aligned.length / 2)], aligned.at(-1)];
  if (!first || !middle || !last || first === last) return null;
  return { lat: middle.lat, lon: middle.lon, courseDeg: Math.round(getTrueBearingDeg(first, last)) };
}

/** Returns how far `position` lies ahead of the point of `axis`, and its unsigned distance from the centre line. */
export function getRunwayOffset(
  axis: RunwayAxis,
  position: Position,
): { aheadNm: number; lateralNm: number } {
  const distanceNm = getDistanceNm(axis, position);
  const angle = toRadians(getAngleDifferenceDeg(axis.courseDeg, getTrueBearingDeg(axis, position)));
  return { aheadNm: distanceNm * Math.cos(angle), lateralNm: Math.abs(distanceNm * Math.sin(angle)) };
}
