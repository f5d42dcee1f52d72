import { getDistanceNm } from '../geo/position';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';
import { classifyLowPass, type PassClassification } from './classifyLowPass';
import type { AirborneState, RollOut, Sample } from './detectorState';
import type { Gap } from './gaps';
import { addRunwayEvent, addUnobservedInterval } from './leg';
import { recordFullStop, recordTakeOff, retractTakeOff } from './legLifecycle';
import { type LowPass, trackLowPass } from './lowPass';
import { MAX_STOPPING_SPEED_KT } from './motion';
import { offerAfterTakeOffIfDue, updatePhase } from './phases';
import { trackRollOut } from './rollOut';
import { type AltitudeSample, hasAltitude, hasClimbed, MAX_CONTINUOUS_INTERVAL_MS } from './sampleHistory';
import { isClimbingSteadily } from './liftOff';
import {
  addHeightEvidence,
  addValleyEvidence,
  hasFailedToClimb,
  isCertainFlight,
  isCompletedFlight,
} from './takeOffEvidence';
import { emitEvent, offerPhase, type Transition } from './transition';

/** The wheels touch after the flare, and leave before the climb shows: this share of the level time at each end. */
const AIRBORNE_LEVEL_RATIO = 0.2;
/** From cruise, a descent, a touch-and-go and the climb back take longer than this. */
const MAX_HARMLESS_GAP_MS = 4 * MS_PER_MINUTE;

function recordRollingLanding(
  transition: Transition,
  airborne: AirborneState,
  pass: LowPass,
  { type, location, needsReview }: PassClassification,
): void {
  const marginMs = Math.round((pass.levelEndMs - pass.levelStartMs) * AIRBORNE_LEVEL_RATIO);
  const [touchdownMs, liftOffMs] = [pass.levelStartMs + marginMs, pass.levelEndMs - marginMs];
  const groundAltitudeFt = pass.lowest.altitudeFt;
  if (type === 'stop-and-go' && (airborne.evidence?.hasAircraftClimb ?? true)) {
    recordFullStop(transition, touchdownMs, location, needsReview);
    const { distanceNm } = transition.state.leg;
    recordTakeOff(transition, {
      timeMs: liftOffMs,
      location,
      groundAltitudeFt,
      origin: 'certain',
      needsReview: false,
    });
    // The climb-out is already part of the distance.
    transition.state.leg.distanceNm = distanceNm;
    return;
  }
  addRunwayEvent(transition.state.leg, {
    type: 'touch-and-go',
    timeMs: touchdownMs,
    ident: location.ident,
    needsReview,
  });
  airborne.groundAltitudeFt = groundAltitudeFt;
  airborne.afterTakeOffDueMs = liftOffMs + transition.settings.afterTakeOffDelayS * MS_PER_SECOND;
  airborne.pendingGoAround = null;
  airborne.approach = null;
  emitEvent(transition, { type: 'lift-off', isTouchAndGo: true });
}

function updateLowPass(transition: Transition, airborne: AirborneState, sample: AltitudeSample): void {
  const pass = trackLowPass(airborne, transition.state.samples, sample.altitudeFt);
  if (!pass) return;
  const { timeMs, altitudeFt } = pass.lowest;
  const classification = classifyLowPass(transition, pass);
  if (!classification) {
    airborne.evidence &&= addValleyEvidence(airborne.evidence, altitudeFt - (airborne.groundAltitudeFt ?? 0));
  } else if (classification.type === 'go-around') {
    const { location, needsReview } = classification;
    airborne.pendingGoAround = { timeMs, altitudeFt, ident: location.ident, needsReview };
  } else {
    recordRollingLanding(transition, airborne, pass, classification);
  }
}

function confirmGoAround(transition: Transition, airborne: AirborneState): void {
  const { state, settings } = transition;
  const goAround = airborne.pendingGoAround;
  if (!goAround || !hasClimbed(state.samples, goAround.altitudeFt, settings.goAroundClimbFt)) return;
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
  if (gap) {
    const mayHideLanding = state.phase === 'approach' || gap.endMs - gap.startMs > MAX_HARMLESS_GAP_MS;
    state.leg.hasAirborneGap ||= isFast && mayHideLanding;
    airborne.extremum = null;
    airborne.pendingRollOut = sample.speedKt <= MAX_STOPPING_SPEED_KT ? airborne.pendingRollOut : null;
  }
  updateEvidence(airborne, previous, sample);
  updateGroundContact(transition, airborne, sample);
  if (state.airborne && hasAltitude(sample)) updateLowPass(transition, airborne, sample);
  // A full stop, a stop-and-go or a retraction has ended this airborne segment.
  if (state.airborne !== airborne) return;
  confirmGoAround(transition, airborne);
  offerAfterTakeOffIfDue(transition, airborne);
  if (hasAltitude(sample)) updatePhase(transition, airborne, sample);
}
