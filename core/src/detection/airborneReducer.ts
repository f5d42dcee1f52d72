import { getDistanceNm } from '@chockmark/core/geo/position';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { getAirfieldProximity } from './airfieldProximity';
import { classifyLowPass } from './classifyLowPass';
import { detectContactBySpeed, type RunwayContact } from './contactBySpeed';
import type { AirborneState, RollOut, Sample } from './detectorState';
import type { Gap } from './gaps';
import { addRunwayEvent, addUnobservedInterval } from './leg';
import { recordFullStop, recordTakeOff, retractTakeOff } from './legLifecycle';
import { isClimbingSteadily } from './liftOff';
import { trackLowPass } from './lowPass';
import { MAX_STOPPING_SPEED_KT } from './motion';
import { offerAfterTakeOffIfDue, updatePhase } from './phases';
import { trackRollOut } from './rollOut';
import { hasAltitude, hasClimbed, MAX_CONTINUOUS_INTERVAL_MS } from './sampleHistory';
import {
  addHeightEvidence,
  addAltitudeMinimum,
  hasFailedToClimb,
  isCertainFlight,
  isCompletedFlight,
} from './takeOffEvidence';
import { emitEvent, offerPhase, type Transition } from './transition';

/** The wheels touch after the flare, and leave before the climb shows: this share of the level time at each end. */
const AIRBORNE_LEVEL_RATIO = 0.2;
/** From cruise, a descent, a touch-and-go and the climb back take longer than this. */
const MAX_IGNORED_GAP_MS = 2 * MS_PER_MINUTE;
/** A later climb is unrelated to the low pass. */
const GO_AROUND_CLIMB_TIMEOUT_MS = 3 * MS_PER_MINUTE;

function recordRunwayContact(transition: Transition, airborne: AirborneState, contact: RunwayContact): void {
  const { leg } = transition.state;
  const { touchdownMs, liftOffMs, location, needsReview } = contact;
  const groundAltitudeFt = location.position?.elevationFt ?? airborne.groundAltitudeFt;
  // A full stop cannot be retracted, so it needs a take-off that is beyond doubt.
  if (contact.hasStopped && (airborne.evidence?.hasAircraftClimb ?? true)) {
    const { distanceNm } = leg;
    recordFullStop(transition, touchdownMs, location, needsReview);
    recordTakeOff(transition, {
      timeMs: liftOffMs,
      location,
      groundAltitudeFt,
      origin: 'certain',
      needsReview: false,
    });
    // The climb-out is already part of the distance.
    leg.distanceNm = distanceNm;
    return;
  }
  addRunwayEvent(leg, { type: 'touch-and-go', timeMs: touchdownMs, ident: location.ident, needsReview });
  airborne.groundAltitudeFt = groundAltitudeFt;
  airborne.climbStartMs = liftOffMs;
  airborne.isAfterTakeOffPending = true;
  airborne.pendingGoAround = null;
  airborne.approach = null;
  emitEvent(transition, { type: 'lift-off', isTouchAndGo: true });
}

function updateLowPass(
  transition: Transition,
  airborne: AirborneState,
  sample: Sample,
): RunwayContact | null {
  const pass = hasAltitude(sample)
    ? trackLowPass(airborne, transition.state.samples, sample.altitudeFt)
    : null;
  if (!pass) return null;
  const { timeMs, altitudeFt } = pass.lowest;
  const airfieldProximity = getAirfieldProximity(transition, pass.lowest);
  if (airborne.evidence && airfieldProximity.proximity !== 'runway') {
    airborne.evidence = addAltitudeMinimum(airborne.evidence, altitudeFt - (airborne.groundAltitudeFt ?? 0));
  }
  const classification = classifyLowPass(pass, airfieldProximity, transition.settings);
  if (!classification) return null;
  const { type, needsReview } = classification;
  const { location } = airfieldProximity;
  if (type === 'go-around') {
    airborne.pendingGoAround = { timeMs, altitudeFt, ident: location.ident, needsReview };
    return null;
  }
  const marginMs = Math.round((pass.levelEndMs - pass.levelStartMs) * AIRBORNE_LEVEL_RATIO);
  const [touchdownMs, liftOffMs] = [pass.levelStartMs + marginMs, pass.levelEndMs - marginMs];
  return { touchdownMs, liftOffMs, location, hasStopped: type === 'stop-and-go', needsReview };
}

function confirmGoAround(transition: Transition, airborne: AirborneState): void {
  const { state, settings } = transition;
  const goAround = airborne.pendingGoAround;
  if (!goAround || transition.nowMs - goAround.timeMs > GO_AROUND_CLIMB_TIMEOUT_MS) {
    airborne.pendingGoAround = null;
    return;
  }
  if (!hasClimbed(state.samples, goAround.altitudeFt, settings.goAroundClimbFt)) return;
  airborne.climbStartMs = goAround.timeMs;
  airborne.pendingGoAround = null;
  airborne.approach = null;
  addRunwayEvent(state.leg, { type: 'go-around', ...goAround });
  emitEvent(transition, { type: 'go-around' });
  offerPhase(transition, 'approach');
}

function updateEvidence(airborne: AirborneState, previous: Sample, sample: Sample): void {
  const { evidence, groundAltitudeFt } = airborne;
  const intervalMs = sample.timeMs - previous.timeMs;
  if (!evidence || groundAltitudeFt === null || intervalMs > MAX_CONTINUOUS_INTERVAL_MS) return;
  if (!hasAltitude(previous) || !hasAltitude(sample) || sample.speedKt <= MAX_STOPPING_SPEED_KT) return;
  // The lower of two samples ignores a single outlier.
  const heightFt = Math.min(previous.altitudeFt, sample.altitudeFt) - groundAltitudeFt;
  const isCertain = isCertainFlight(Math.min(previous.speedKt, sample.speedKt), heightFt);
  airborne.evidence = isCertain ? null : addHeightEvidence(evidence, heightFt, intervalMs);
}

/** Ends the airborne state with a full stop, or with a retraction if the movement was ground travel. */
export function completeRollOut(transition: Transition, { evidence }: AirborneState, rollOut: RollOut): void {
  const { state } = transition;
  if (evidence && !isCompletedFlight(evidence, rollOut)) {
    retractTakeOff(transition, evidence);
    state.isOnRoad ||= rollOut.proximity !== 'runway';
    return;
  }
  state.leg.distanceNm = rollOut.distanceNm;
  if (rollOut.touchdownMs === null) addUnobservedInterval(state.leg, state.lastGap);
  recordFullStop(transition, rollOut.touchdownMs, rollOut.location);
}

function updateGroundContact(transition: Transition, airborne: AirborneState, sample: Sample): void {
  const rollOut = trackRollOut(transition, airborne, sample);
  const { evidence, pendingRollOut } = airborne;
  // A car stops at a junction only briefly, so a retraction does not wait for the confirmation of a landing.
  const isRoadStop =
    evidence?.hasAircraftClimb === false &&
    pendingRollOut !== null &&
    pendingRollOut.minSpeedKt <= MAX_STOPPING_SPEED_KT &&
    !isCompletedFlight(evidence, pendingRollOut);
  const finalRollOut = rollOut ?? (isRoadStop ? pendingRollOut : null);
  if (finalRollOut) {
    completeRollOut(transition, airborne, finalRollOut);
  } else if (evidence && hasFailedToClimb(evidence)) {
    retractTakeOff(transition, evidence);
    transition.state.isOnRoad = true;
  }
}

/** Also true shortly after the gap, because the first sample after it may lack a speed or be on the runway. */
function mayGapHideLanding(
  { state: { lastGap, phase }, nowMs }: Transition,
  airborne: AirborneState,
): boolean {
  if (!lastGap || lastGap.startMs < airborne.climbStartMs) return false;
  const isGapIgnored = phase === 'cruise' && lastGap.endMs - lastGap.startMs <= MAX_IGNORED_GAP_MS;
  return !isGapIgnored && nowMs - lastGap.endMs <= MAX_CONTINUOUS_INTERVAL_MS;
}

export function reduceAirborneSample(
  transition: Transition,
  airborne: AirborneState,
  sample: Sample,
  gap: Gap | null,
): void {
  const { state, settings } = transition;
  const previous = state.samples.at(-2) ?? sample;
  const isFast = sample.speedKt >= settings.landingSpeedKt;
  airborne.isAwaitingRoll &&= !gap && !isFast && !isClimbingSteadily(state.samples);
  if (airborne.isAwaitingRoll) return;

  state.leg.distanceNm += getDistanceNm(previous, sample);
  state.leg.hasAirborneGap ||= isFast && mayGapHideLanding(transition, airborne);
  if (gap) {
    airborne.extremum = null;
    airborne.pendingRollOut = sample.speedKt <= MAX_STOPPING_SPEED_KT ? airborne.pendingRollOut : null;
  }
  updateEvidence(airborne, previous, sample);
  updateGroundContact(transition, airborne, sample);
  if (!state.airborne) return;
  const contact =
    updateLowPass(transition, airborne, sample) ?? detectContactBySpeed(transition, airborne, sample);
  if (contact) recordRunwayContact(transition, airborne, contact);
  // A stop-and-go replaces the airborne state.
  if (state.airborne !== airborne) return;
  confirmGoAround(transition, airborne);
  offerAfterTakeOffIfDue(transition, airborne);
  if (hasAltitude(sample)) updatePhase(transition, airborne, sample);
}
