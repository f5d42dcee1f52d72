import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { MIN_VEHICLE_SPEED_KT } from '@chockmark/core/detection/motion';
import { type Fact, getFactDurationMs, LEG_TIMEOUT_MS } from '@chockmark/core/detection/timeline';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { getDistanceNm } from '@chockmark/core/geo/position';
import { METERS_PER_NM, MPS_PER_KT } from '@chockmark/core/geo/units';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';

import { getTimelineTimeMs } from './fixClock';
import type { RecordingCore } from './recordingCore';

const IDLE_TIMEOUT_MS = 3 * MS_PER_HOUR;
/** A pilot who works through a checklist taxis within this time. */
const MAX_PREPARATION_DURATION_MS = 45 * MS_PER_MINUTE;
/** In a running app, a longer time without fixes may be a jump of the clock, so it restarts the timeout. */
export const MAX_IDLE_FIX_INTERVAL_MS = 30 * MS_PER_MINUTE;
/** An inaccurate fix, as received indoors, shows the phone on the ground if it places it within this radius. */
const MAX_REST_RADIUS_NM = 0.5;
const MIN_REST_DURATION_MS = 2 * MS_PER_MINUTE;

/** Returns the latest time at which the aircraft may have moved, given that the phone has rested since `restStartMs`. */
function findLastMovementMs(timeline: readonly Fact[], restStartMs: number): number {
  // A drive before the first flight is the way to the airfield.
  const hasFlown = timeline.some(({ type }) => type === 'runway' || type === 'tap');
  let movementEndMs = restStartMs;
  let isRoadTravel = false;
  for (const fact of timeline.slice().reverse()) {
    // An unobserved landing lies in the gap before it.
    if (fact.type === 'clock-change' || (fact.type === 'runway' && !fact.isObserved)) continue;
    if (fact.type === 'tap' || fact.type === 'runway') return Math.max(movementEndMs, fact.timeMs);
    if (fact.type === 'gap' && !isRoadTravel)
      return Math.max(movementEndMs, fact.timeMs + Math.min(getFactDurationMs(fact), LEG_TIMEOUT_MS));
    if (fact.type === 'road' ? !hasFlown : fact.type === 'movement' && !isRoadTravel) break;
    movementEndMs = fact.timeMs;
    if (fact.type !== 'standstill') isRoadTravel = fact.type === 'road';
  }
  return movementEndMs;
}

/** Returns true if `fix` shows the phone at rest on the ground, and the aircraft has not moved for the timeout. */
export function isStopDue(detector: DetectorState, idleStartMs: number, fix: GpsFix): boolean {
  const { airborne, motion, samples, timeline } = detector;
  const lastSample = samples.at(-1);
  const deadlineMs = fix.timestamp - IDLE_TIMEOUT_MS;
  if (idleStartMs > deadlineMs || airborne || !lastSample || motion.stopMs === null) return false;
  const isAtRest =
    (fix.speedMps ?? 0) < MIN_VEHICLE_SPEED_KT * MPS_PER_KT &&
    getDistanceNm(lastSample, fix) + Math.abs(fix.hAccM ?? 0) / METERS_PER_NM <= MAX_REST_RADIUS_NM &&
    fix.timestamp - motion.stopMs >= MIN_REST_DURATION_MS &&
    (motion.isStopObserved || motion.movement === null);
  return isAtRest && findLastMovementMs(timeline, motion.stopMs) <= deadlineMs;
}

/** Keeps the recording running for a pilot who has used the flight view at `systemTimeMs`. */
export function postponeStop<Recording extends RecordingCore>(
  recording: Recording,
  systemTimeMs: number,
): Recording {
  const earliestStopMs = getTimelineTimeMs(recording.clock, systemTimeMs) + MAX_PREPARATION_DURATION_MS;
  return { ...recording, idleStartMs: Math.max(recording.idleStartMs, earliestStopMs - IDLE_TIMEOUT_MS) };
}
