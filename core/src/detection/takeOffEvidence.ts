/**
 * A car on a motorway gradient climbs as fast as a trainer, so the start of a climb cannot tell them apart.
 * A take-off therefore collects evidence until it is certain or the movement ends.
 */
import type { RollOut, TakeOffEvidence } from './detectorState';

/** 148 km/h. */
export const MAX_ROAD_SPEED_KT = 80;
/** Roads rarely rise this far above their starting point without a stop. */
const MAX_HILL_HEIGHT_FT = 1000;
/** Recorded take-offs gain at least 390 ft in 60 s and 702 ft in 120 s; cars at most 332 ft and 459 ft. */
const SHORT_CLIMB_DURATION_MS = 60_000;
const SHORT_CLIMB_GAIN_FT = 360;
const LONG_CLIMB_DURATION_MS = 120_000;
const LONG_CLIMB_GAIN_FT = 580;
/** Even a bad-weather circuit is higher, and any aircraft gets there within the timeout. */
const MIN_FLIGHT_HEIGHT_FT = 250;
const MIN_FLIGHT_HEIGHT_TIMEOUT_MS = 180_000;

export function isCertainFlight(speedKt: number, heightFt: number): boolean {
  return speedKt > MAX_ROAD_SPEED_KT && heightFt >= MAX_HILL_HEIGHT_FT;
}

/** Adds an observation at `heightFt` above the lift-off point, made `intervalMs` after the previous one. */
export function addHeightEvidence(
  evidence: TakeOffEvidence,
  heightFt: number,
  intervalMs: number,
): TakeOffEvidence {
  const observedDurationMs = evidence.observedDurationMs + intervalMs;
  const hasShortClimb = observedDurationMs <= SHORT_CLIMB_DURATION_MS && heightFt >= SHORT_CLIMB_GAIN_FT;
  const hasLongClimb = observedDurationMs <= LONG_CLIMB_DURATION_MS && heightFt >= LONG_CLIMB_GAIN_FT;
  const hasAircraftClimb =
    evidence.hasAircraftClimb ||
    (evidence.origin !== 'unobserved' && hasLongClimb) ||
    (evidence.origin === 'runway' && (hasShortClimb || heightFt >= MAX_HILL_HEIGHT_FT));
  // A departure from a mountain strip may descend into the valley, so the height counts in both directions.
  const maxHeightFt = Math.max(evidence.maxHeightFt, Math.abs(heightFt));
  return { ...evidence, observedDurationMs, heightFt, maxHeightFt, hasAircraftClimb };
}

/** Adds a low point away from a runway. A road returns to its starting altitude between hills. */
export function addAltitudeMinimum(evidence: TakeOffEvidence, minHeightFt: number): TakeOffEvidence {
  return minHeightFt < MIN_FLIGHT_HEIGHT_FT ? { ...evidence, hasFollowedTerrain: true } : evidence;
}

function isTerrainFollowing({ hasFollowedTerrain, maxHeightFt }: TakeOffEvidence): boolean {
  return hasFollowedTerrain && maxHeightFt < MAX_HILL_HEIGHT_FT;
}

export function hasFailedToClimb({ observedDurationMs, maxHeightFt }: TakeOffEvidence): boolean {
  return observedDurationMs > MIN_FLIGHT_HEIGHT_TIMEOUT_MS && maxHeightFt < MIN_FLIGHT_HEIGHT_FT;
}

/** Judges a movement whose end was not observed. Missing fixes are no evidence of ground travel. */
export function isPlausibleFlight(evidence: TakeOffEvidence): boolean {
  const { origin, observedDurationMs, heightFt, maxHeightFt } = evidence;
  if (isTerrainFollowing(evidence)) return false;
  if (origin === 'unobserved') return maxHeightFt >= MAX_HILL_HEIGHT_FT;
  if (evidence.hasAircraftClimb) return true;
  const climbProgress = observedDurationMs / LONG_CLIMB_DURATION_MS;
  if (origin === 'runway') return heightFt >= MIN_FLIGHT_HEIGHT_FT * Math.min(1, climbProgress);
  return climbProgress <= 1 && heightFt >= LONG_CLIMB_GAIN_FT * climbProgress;
}

/** Judges a movement that has ended in `rollOut`. */
export function isCompletedFlight(evidence: TakeOffEvidence, rollOut: RollOut): boolean {
  const isOnRunway = rollOut.proximity === 'runway';
  if (rollOut.heightFt === null) return isOnRunway || evidence.hasAircraftClimb;
  if (rollOut.touchdownMs === null) return isOnRunway || isPlausibleFlight(evidence);
  const { origin, heightFt, maxHeightFt } = evidence;
  // In a strong headwind the final can be too shallow to show, unlike the descent from cruise.
  const hasDescended =
    rollOut.hasFinalDescent || (origin === 'runway' && maxHeightFt - heightFt >= MAX_HILL_HEIGHT_FT);
  if (evidence.hasAircraftClimb && !isTerrainFollowing(evidence)) return isOnRunway || hasDescended;
  const minHeightFt = origin === 'elsewhere' ? LONG_CLIMB_GAIN_FT : MIN_FLIGHT_HEIGHT_FT;
  return isOnRunway && rollOut.hasFinalDescent && maxHeightFt >= minHeightFt;
}
