import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

import { getAirfieldProximity, getTurnAngleDeg } from './airfieldProximity';
import type { AirborneState } from './detectorState';
import { isClimbingSteadily } from './liftOff';
import {
  type AltitudeSample,
  getRecentSamples,
  getVerticalSpeedsFpm,
  hasClimbed,
  isLookupDue,
} from './sampleHistory';
import { emitEvent, offerPhase, type Transition } from './transition';

/** Position relative to the nearby airfields, in order of increasing certainty that a landing follows. */
type ApproachZone = 'outside' | 'outbound' | 'inbound' | 'circuit' | 'final' | 'shortFinal';

/** A descent towards an airfield is an approach from about the height at which a glide path is joined. */
const MAX_INBOUND_HEIGHT_FT = 2500;
const MAX_INBOUND_TURN_DEG = 15;
/** Half of a 3° glide path. An aircraft below it is cruising at low level. */
const MIN_INBOUND_SLOPE_FT_PER_NM = 160;
const COURSE_DURATION_MS = 10_000;
const CIRCUIT_RADIUS_NM = 2.5;
const MAX_CIRCUIT_HEIGHT_FT = 1500;
/** Just outside the circuit, only an aircraft that closes on the airfield is joining; the others may be leaving. */
const JOINING_RADIUS_NM = 3.5;
const MAX_JOINING_TURN_DEG = 90;
/** Below circuit height, a descent at this share of the approach rate is enough. */
const MAX_FINAL_HEIGHT_FT = 700;
const FINAL_DESCENT_RATIO = 0.5;
/** Below this height a repeated offer would only distract. */
const MIN_REPEAT_HEIGHT_FT = 350;
/** An older offer is repeated on final, because the pilot may have moved on to another checklist. */
const OFFER_TIMEOUT_MS = 7 * MS_PER_MINUTE;
/** Joining a circuit can lead away from the airfield for this long. */
const MIN_APPROACH_DURATION_MS = 4 * MS_PER_MINUTE;

function getApproachZone(transition: Transition, sample: AltitudeSample): ApproachZone {
  const airfieldProximity = getAirfieldProximity(transition, sample);
  const candidates = airfieldProximity.candidates.map((airfield) => ({
    ...airfield,
    heightFt: airfield.heightFt ?? airfieldProximity.heightFt ?? 0,
  }));
  const isWithin = (maxDistanceNm: number, maxHeightFt: number): boolean =>
    candidates.some(({ distanceNm, heightFt }) => distanceNm <= maxDistanceNm && heightFt <= maxHeightFt);
  if (isWithin(CIRCUIT_RADIUS_NM, MIN_REPEAT_HEIGHT_FT)) return 'shortFinal';
  if (isWithin(CIRCUIT_RADIUS_NM, MAX_FINAL_HEIGHT_FT)) return 'final';
  if (isWithin(CIRCUIT_RADIUS_NM, MAX_CIRCUIT_HEIGHT_FT)) return 'circuit';

  const courseOrigin = getRecentSamples(transition.state.samples, COURSE_DURATION_MS)[0] ?? sample;
  const isInbound = candidates.some((airfield) => {
    const turnDeg = getTurnAngleDeg(courseOrigin, sample, airfield);
    if (airfield.distanceNm <= JOINING_RADIUS_NM && airfield.heightFt <= MAX_CIRCUIT_HEIGHT_FT) {
      return turnDeg <= MAX_JOINING_TURN_DEG;
    }
    return (
      airfield.distanceNm <= transition.settings.approachDistanceNm &&
      airfield.heightFt <= MAX_INBOUND_HEIGHT_FT &&
      airfield.heightFt >= airfield.distanceNm * MIN_INBOUND_SLOPE_FT_PER_NM &&
      turnDeg <= MAX_INBOUND_TURN_DEG
    );
  });
  if (isInbound) return 'inbound';
  return isWithin(JOINING_RADIUS_NM, MAX_CIRCUIT_HEIGHT_FT) ? 'outbound' : 'outside';
}

/** Returns the mean rate of a descent that has lasted `approachDurationS`, or 0. */
function getDescentFpm({ state, settings }: Transition): number {
  const [firstFpm, secondFpm] = getVerticalSpeedsFpm(
    state.samples,
    settings.approachDurationS * MS_PER_SECOND,
  ) ?? [0, 0];
  return firstFpm < 0 && secondFpm < 0 ? -(firstFpm + secondFpm) / 2 : 0;
}

function isLevel({ state, settings }: Transition): boolean {
  const verticalSpeedsFpm = getVerticalSpeedsFpm(state.samples, settings.cruiseDurationS * MS_PER_SECOND);
  return (
    verticalSpeedsFpm?.every((speedFpm) => Math.abs(speedFpm) <= settings.cruiseVerticalSpeedFpm) ?? false
  );
}

function isApproachDue(transition: Transition, { approach }: AirborneState, sample: AltitudeSample): boolean {
  if (approach && sample.timeMs - approach.offeredMs < OFFER_TIMEOUT_MS) return false;
  const descentRatio = getDescentFpm(transition) / transition.settings.approachDescentFpm;
  if (descentRatio < FINAL_DESCENT_RATIO) return false;
  const zone = getApproachZone(transition, sample);
  if (approach) return zone === 'final';
  return (
    zone === 'final' ||
    zone === 'shortFinal' ||
    (descentRatio >= 1 && zone !== 'outside' && zone !== 'outbound')
  );
}

function isCruiseDue(transition: Transition, airborne: AirborneState, sample: AltitudeSample): boolean {
  const { state, settings } = transition;
  if (state.phase === 'afterTakeoff') {
    return (
      sample.altitudeFt - (airborne.groundAltitudeFt ?? 0) > settings.cruiseHeightFt && isLevel(transition)
    );
  }
  const isOfferRecent =
    airborne.approach && sample.timeMs - airborne.approach.offeredMs < MIN_APPROACH_DURATION_MS;
  return (
    state.phase === 'approach' &&
    !isOfferRecent &&
    isLevel(transition) &&
    getApproachZone(transition, sample) === 'outside'
  );
}

function abandonApproach(transition: Transition, airborne: AirborneState): void {
  if (airborne.approach) emitEvent(transition, { type: 'approach-abandoned' });
  airborne.approach = null;
}

export function offerAfterTakeOffIfDue(transition: Transition, airborne: AirborneState): void {
  const dueMs = airborne.climbStartMs + transition.settings.afterTakeOffDelayS * MS_PER_SECOND;
  if (!airborne.isAfterTakeOffPending || transition.nowMs < dueMs) return;
  airborne.isAfterTakeOffPending = false;
  offerPhase(transition, 'afterTakeoff');
}

/** Offers the cruise and approach phases, which follow the after-take-off offer of each lift-off. */
export function updatePhase(transition: Transition, airborne: AirborneState, sample: AltitudeSample): void {
  const { state, settings } = transition;
  const { approach } = airborne;
  if (approach && sample.altitudeFt < approach.minAltitudeFt) {
    airborne.approach = { ...approach, minAltitudeFt: sample.altitudeFt };
  } else if (approach && hasClimbed(state.samples, approach.minAltitudeFt, settings.goAroundClimbFt)) {
    abandonApproach(transition, airborne);
  }
  if (airborne.isAfterTakeOffPending || !isLookupDue(state.samples)) return;

  if (isApproachDue(transition, airborne, sample)) {
    airborne.approach = { offeredMs: sample.timeMs, minAltitudeFt: sample.altitudeFt };
    offerPhase(transition, 'approach');
  } else if (state.phase === 'ground') {
    // The take-off was not observed.
    offerPhase(transition, isClimbingSteadily(state.samples) ? 'afterTakeoff' : 'cruise');
  } else if (isCruiseDue(transition, airborne, sample)) {
    abandonApproach(transition, airborne);
    offerPhase(transition, 'cruise');
  }
}
