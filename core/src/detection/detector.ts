import type { GpsFix } from '@chockmark/core/geo/fix';
import { MS_PER_HOUR } from '@chockmark/core/time/units';

import { reduceAirborneSample } from './airborneReducer';
import { createDetectorState, createLeg, type DetectorState, type Sample } from './detectorState';
import { endLeg, MAX_OBSERVATION_AGE_MS } from './endDetection';
import { findGap, getLastObservationMs } from './gaps';
import { closeLegIfParked, reduceGroundSample, requestStopIfParked } from './groundReducer';
import { getNextMotion, MAX_STOPPING_SPEED_KT, MAX_TAXI_SPEED_KT } from './motion';
import { isPositionJump, normalizeFix } from './normalizeFix';
import { offerAfterTakeOffIfDue } from './phases';
import { appendSample, MAX_CONTINUOUS_INTERVAL_MS, MAX_SAMPLE_INTERVAL_MS } from './sampleHistory';
import {
  type DetectionContext,
  type DetectorResult,
  requestStop,
  runTransition,
  type Transition,
} from './transition';

/** Exceeds the endurance of a light aircraft, so a fix after a longer silence belongs to another flight. */
export const LEG_TIMEOUT_MS = 10 * MS_PER_HOUR;
/** The start of the year 10000, which an ISO 8601 date cannot represent. */
const MAX_TIMESTAMP_MS = 253_402_300_800_000;

function endExpiredLeg(transition: Transition): void {
  const { state, nowMs } = transition;
  if (nowMs - (getLastObservationMs(state) ?? nowMs) <= LEG_TIMEOUT_MS) return;
  endLeg(transition);
  requestStop(transition, 'parked');
  if (state.leg.events.length > 0) return;
  state.flightState = 'idle';
  state.leg = createLeg(state.leg.number, nowMs);
}

/** Discards the history that `sample` disproves. Returns false if `sample` itself is the outlier. */
function reconcileHistory({ state }: Transition, sample: Sample): boolean {
  const previous = state.samples.at(-1);
  if (!previous) return true;
  const intervalMs = sample.timeMs - previous.timeMs;
  const isJump = isPositionJump(previous, sample);
  if (isJump && intervalMs <= MAX_CONTINUOUS_INTERVAL_MS) return false;
  // The first fix may be cached from another day and airfield, or lack a speed although taken in flight.
  const isDiscontinuous =
    intervalMs > MAX_SAMPLE_INTERVAL_MS || (previous.speedKt === 0 && sample.speedKt > MAX_TAXI_SPEED_KT);
  const isRestart = state.flightState === 'idle' && state.samples.length === 1 && isDiscontinuous;
  if (isJump || isRestart) {
    state.samples = [];
    state.groundOrigin = null;
    state.reopenDeadlineMs = null;
  }
  if (isRestart) {
    state.motion = createDetectorState().motion;
    state.leg.createdMs = sample.timeMs;
  }
  return true;
}

function reduceSample(transition: Transition, sample: Sample): void {
  const { state } = transition;
  state.lastFixTimeMs = sample.timeMs;
  if (!reconcileHistory(transition, sample)) return;
  endExpiredLeg(transition);
  const gap = findGap(state, sample);
  if (gap) state.lastGap = { startMs: gap.startMs, endMs: gap.endMs };
  state.samples = appendSample(state.samples, sample);
  state.motion = getNextMotion(transition, sample, gap !== null);
  if (state.airborne) reduceAirborneSample(transition, state.airborne, sample, gap);
  else reduceGroundSample(transition, sample, gap);
}

/** Advances the detector by one fix. A fix older than the newest fix or manual event is ignored. */
export function reduceFix(state: DetectorState, fix: GpsFix, context: DetectionContext): DetectorResult {
  const { timestamp } = fix;
  const isNew = timestamp > (state.lastFixTimeMs ?? -1) && timestamp < MAX_TIMESTAMP_MS;
  if (!isNew) return { state, events: [] };
  const sample = timestamp < (state.lastManualEventMs ?? 0) ? null : normalizeFix(state.samples, fix);
  if (!sample) return { state: { ...state, lastFixTimeMs: timestamp }, events: [] };
  return runTransition(state, timestamp, context, (transition) => reduceSample(transition, sample));
}

/**
 * Advances the detector without a fix; call it every few seconds while recording. It closes the leg of a
 * parked aircraft whose source omits stationary fixes. Later fixes correct a wrong conclusion.
 */
export function reduceClockTick(
  state: DetectorState,
  nowMs: number,
  context: DetectionContext,
): DetectorResult {
  const result = runTransition(state, nowMs, context, (transition) => {
    if (state.flightState !== 'idle') endExpiredLeg(transition);
    const { airborne, samples, flightState } = transition.state;
    const lastSample = samples.at(-1);
    const hasStopped =
      lastSample?.timeMs === getLastObservationMs(state) &&
      lastSample.speedKt <= MAX_STOPPING_SPEED_KT &&
      nowMs - lastSample.timeMs <= MAX_OBSERVATION_AGE_MS;
    if (airborne) offerAfterTakeOffIfDue(transition, airborne);
    else if (flightState === 'closed') requestStopIfParked(transition);
    else if (hasStopped) closeLegIfParked(transition);
  });
  return result.events.length > 0 ? result : { state, events: [] };
}
