import type { DetectedFlight } from '@chockmark/core/logbook/flight';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { completeRollOut } from './airborneReducer';
import { UNOBSERVED_LOCATION } from './airfieldProximity';
import type { AirborneState, DetectorState } from './detectorState';
import { getCurrentSample, getLastObservationMs } from './gaps';
import { addUnobservedInterval, getCurrentFlight } from './leg';
import { closeLeg, recordFullStop, retractTakeOff } from './legLifecycle';
import { MAX_STOPPING_SPEED_KT, MAX_TAXI_SPEED_KT, MIN_MOVING_SPEED_KT } from './motion';
import { findFinalRollOut } from './rollOut';
import { isPlausibleFlight } from './takeOffEvidence';
import { type DetectionContext, type DetectorResult, runTransition, type Transition } from './transition';

export interface EndDetectionResult extends DetectorResult {
  /** The last leg if it has no take-off, for the pilot to keep or discard. It gets no `leg-closed` event. */
  unflownFlight: DetectedFlight | null;
}

/** After a longer time without observations, the app was not running and the aircraft may have moved. */
export const MAX_OBSERVATION_AGE_MS = 15 * MS_PER_MINUTE;

function markUnobservedEnd({ state, nowMs }: Transition): void {
  addUnobservedInterval(state.leg, { startMs: getLastObservationMs(state) ?? nowMs, endMs: null });
}

function endAirborneSegment(transition: Transition, airborne: AirborneState): void {
  const { state, nowMs } = transition;
  const lastSample = state.samples.at(-1);
  const rollOut =
    lastSample && !airborne.isAwaitingRoll ? findFinalRollOut(transition, airborne, lastSample) : null;
  if (rollOut) {
    completeRollOut(transition, airborne, rollOut);
  } else if (airborne.evidence && !isPlausibleFlight(airborne.evidence)) {
    retractTakeOff(transition, airborne.evidence);
    state.isOnRoad = true;
  } else {
    markUnobservedEnd(transition);
    // Unless a current fix shows it in the air, the aircraft has landed, at an unknown time and airfield.
    if (!getCurrentSample(state, nowMs)) recordFullStop(transition, null, UNOBSERVED_LOCATION);
    closeLeg(transition, null, null);
  }
}

function getFinalBlockOnMs({ state, nowMs }: Transition): number | null {
  const parkedMs = state.leg.blockOnMs ?? Infinity;
  const hasDrivenOff = state.samples.some(
    ({ timeMs, speedKt }) => timeMs > parkedMs && speedKt > MAX_TAXI_SPEED_KT,
  );
  if (state.isOnRoad || hasDrivenOff) return state.leg.blockOnMs;
  const observationMs = getLastObservationMs(state) ?? -Infinity;
  const isRecent = nowMs - observationMs <= MAX_OBSERVATION_AGE_MS;
  const lastSample = state.samples.at(-1);
  if (lastSample?.timeMs !== observationMs) return isRecent ? nowMs : null;
  const { stopMs, isStopObserved } = state.motion;
  // A source that omits stationary fixes falls silent at low speed.
  const hasStopped = lastSample.speedKt <= (isRecent ? MAX_STOPPING_SPEED_KT : MIN_MOVING_SPEED_KT);
  if (hasStopped) return isStopObserved ? stopMs : null;
  return isRecent ? nowMs : state.leg.blockOnMs;
}

/** Closes the current leg for good with what has been observed. */
export function endLeg(transition: Transition): void {
  const { state } = transition;
  if (state.airborne) endAirborneSegment(transition, state.airborne);
  state.reopenDeadlineMs = null;
  if (state.flightState === 'closed' || state.flightState === 'idle') return;
  const blockOnMs = getFinalBlockOnMs(transition);
  if (blockOnMs === null && state.motion.isStopObserved) markUnobservedEnd(transition);
  else if (blockOnMs === null) addUnobservedInterval(state.leg, state.lastGap);
  closeLeg(transition, blockOnMs, null);
}

/** Handles "End flight" at `nowMs`, which may be days after the last fix. */
export function endDetection(
  state: DetectorState,
  nowMs: number,
  context: DetectionContext,
): EndDetectionResult {
  const result = runTransition(state, nowMs, context, endLeg);
  const { leg, flightState, isOnRoad } = result.state;
  const isDriveAfterFlight = leg.number > 1 && (flightState === 'idle' || isOnRoad);
  const isUnflown = leg.events.length === 0 && !isDriveAfterFlight;
  return { ...result, unflownFlight: isUnflown ? getCurrentFlight(result.state) : null };
}
