import { getDistanceNm } from '@chockmark/core/geo/position';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

import type { AirfieldCandidate } from './airfieldProximity';
import {
  findArrivalAirfield,
  findCircuitAhead,
  hasDescendedOnBase,
  isOnFinal,
  MAX_CIRCUIT_DISTANCE_NM,
  MAX_CIRCUIT_HEIGHT_FT,
  measureFlightPath,
  type RecentPath,
} from './arrival';
import type { AirborneState, Sample } from './detectorState';
import { isClimbingSteadily } from './liftOff';
import { MAX_TAXI_SPEED_KT } from './motion';
import { type AltitudeSample, getVerticalSpeedsFpm, hasClimbed, isLookupDue } from './sampleHistory';
import { findLastFact } from './timeline';
import { offerPhase, type Transition } from './transition';

/** An older offer is repeated, because the pilot may have moved on to another checklist. */
const OFFER_TIMEOUT_MS = 8 * MS_PER_MINUTE;
/** Joining a circuit adds no more than this to the distance at which the approach was offered. */
const JOINING_MARGIN_NM = 1;
/** A smaller change of altitude is a correction or an avoidance of cloud, and no new phase. */
const MIN_PHASE_ALTITUDE_CHANGE_FT = 700;

function isLevel({ state, settings }: Transition): boolean {
  const verticalSpeedsFpm = getVerticalSpeedsFpm(state.samples, settings.cruiseDurationS * MS_PER_SECOND);
  return (
    verticalSpeedsFpm?.every((speedFpm) => Math.abs(speedFpm) <= settings.cruiseVerticalSpeedFpm) ?? false
  );
}

/** Forgets the approach that has ended in a touch-and-go or go-around at `timeMs`. */
export function restartCircuit(airborne: AirborneState, timeMs: number): void {
  airborne.climbStartMs = timeMs;
  airborne.pendingGoAround = null;
  airborne.approach = null;
  airborne.phaseAltitudeFt = null;
}

export function offerAfterTakeOffIfDue(transition: Transition, airborne: AirborneState): void {
  const dueMs = airborne.climbStartMs + transition.settings.afterTakeOffDelayS * MS_PER_SECOND;
  if (!airborne.isAfterTakeOffPending || transition.nowMs < dueMs) return;
  airborne.isAfterTakeOffPending = false;
  offerPhase(transition, 'afterTakeoff');
}

/** Covers a go-around that is too high or too far from the runway to be logged as one. */
function hasClimbedFromApproach(
  { state, settings }: Transition,
  airborne: AirborneState,
  recentPath: RecentPath,
): boolean {
  const { phaseAltitudeFt, pendingGoAround } = airborne;
  if (phaseAltitudeFt === null || pendingGoAround) return false;
  return (
    hasClimbed(state.samples, phaseAltitudeFt, settings.goAroundClimbFt) &&
    (state.phase === 'final' || hasDescendedOnBase(state.samples, recentPath, phaseAltitudeFt))
  );
}

/** Leaving clears the pilot's checkmarks, so neither a climb to circuit height nor a wide circuit counts. */
function hasLeftApproach(
  { state }: Transition,
  airborne: AirborneState,
  { sample, heightFt }: RecentPath,
): boolean {
  const { approach, phaseAltitudeFt } = airborne;
  if (!approach || phaseAltitudeFt === null || airborne.pendingGoAround) return false;
  const maxDistanceNm = Math.max(MAX_CIRCUIT_DISTANCE_NM, approach.distanceNm + JOINING_MARGIN_NM);
  if (getDistanceNm(approach, sample) > maxDistanceNm) return true;
  return (
    heightFt > MAX_CIRCUIT_HEIGHT_FT &&
    hasClimbed(state.samples, phaseAltitudeFt, MIN_PHASE_ALTITUDE_CHANGE_FT)
  );
}

/** The gap that `sample` ends may hide a touch-and-go or go-around, which invalidates the checkmarks. */
export function abandonApproachAfterGap(
  transition: Transition,
  airborne: AirborneState,
  sample: Sample,
): void {
  const { state } = transition;
  const mayHideLanding = findLastFact(state.timeline, 'gap')?.mayHideLanding;
  if (!airborne.approach || !mayHideLanding || sample.speedKt <= MAX_TAXI_SPEED_KT) return;
  airborne.approach = null;
  airborne.phaseAltitudeFt = null;
  state.phase = 'approach';
  transition.events.push({ type: 'approach-abandoned' });
}

function createApproach(
  { lat, lon, distanceNm }: AirfieldCandidate,
  offeredMs: number,
): AirborneState['approach'] {
  return { lat, lon, distanceNm, offeredMs };
}

function updateApproach(transition: Transition, airborne: AirborneState, recentPath: RecentPath): void {
  const { state, nowMs } = transition;
  const { approach } = airborne;
  const { altitudeFt } = recentPath.sample;
  const hasGoneAround = approach !== null && hasClimbedFromApproach(transition, airborne, recentPath);
  if (approach && (hasGoneAround || hasLeftApproach(transition, airborne, recentPath))) {
    // The aircraft may have passed one airfield on its way to a neighbouring one.
    const airfield = hasGoneAround || state.phase === 'final' ? undefined : findCircuitAhead(recentPath);
    airborne.approach = airfield ? createApproach(airfield, approach.offeredMs) : null;
    airborne.phaseAltitudeFt = altitudeFt;
    state.phase = 'approach';
    if (!airfield) transition.events.push({ type: 'approach-abandoned' });
  } else if (approach && state.phase === 'approach' && isOnFinal(recentPath)) {
    airborne.phaseAltitudeFt = altitudeFt;
    offerPhase(transition, 'final');
  } else if (state.phase !== 'final' && nowMs - (approach?.offeredMs ?? -Infinity) >= OFFER_TIMEOUT_MS) {
    const airfield = findArrivalAirfield(transition, recentPath);
    if (!airfield) return;
    airborne.approach = createApproach(airfield, nowMs);
    airborne.phaseAltitudeFt = altitudeFt;
    offerPhase(transition, 'approach');
  }
}

function findEnRoutePhase(
  transition: Transition,
  airborne: AirborneState,
  recentPath: RecentPath,
): 'afterTakeoff' | 'cruise' | 'descent' | null {
  const { state, settings } = transition;
  const { altitudeFt } = recentPath.sample;
  const changeFt = altitudeFt - (airborne.phaseAltitudeFt ?? altitudeFt);
  // The take-off was not observed.
  if (state.phase === 'ground') return isClimbingSteadily(state.samples) ? 'afterTakeoff' : 'cruise';
  if (state.phase === 'descent')
    return changeFt >= MIN_PHASE_ALTITUDE_CHANGE_FT && isLevel(transition) ? 'cruise' : null;
  if (-changeFt >= MIN_PHASE_ALTITUDE_CHANGE_FT && recentPath.descentFpm >= settings.approachDescentFpm)
    return 'descent';
  if (state.phase === 'cruise') return null;
  const hasLeftCircuit =
    state.phase === 'afterTakeoff'
      ? altitudeFt - (airborne.groundAltitudeFt ?? 0) > settings.cruiseHeightFt
      : recentPath.airfields.every(
          ({ distanceNm, heightFt }) =>
            distanceNm > MAX_CIRCUIT_DISTANCE_NM || heightFt > MAX_CIRCUIT_HEIGHT_FT,
        );
  return hasLeftCircuit && isLevel(transition) ? 'cruise' : null;
}

/** Offers the phases that follow the after-take-off offer of each lift-off. */
export function updatePhase(transition: Transition, airborne: AirborneState, sample: AltitudeSample): void {
  const { state } = transition;
  if (airborne.isAfterTakeOffPending || !isLookupDue(state.samples)) return;
  const recentPath = measureFlightPath(transition, sample);
  const selectAltitude = airborne.approach || state.phase === 'descent' ? Math.min : Math.max;
  airborne.phaseAltitudeFt = selectAltitude(airborne.phaseAltitudeFt ?? sample.altitudeFt, sample.altitudeFt);
  airborne.heightFt = recentPath.heightFt;
  if (state.runwayAxis && getDistanceNm(state.runwayAxis, sample) > MAX_CIRCUIT_DISTANCE_NM)
    state.runwayAxis = null;
  updateApproach(transition, airborne, recentPath);
  const phase = airborne.approach ? null : findEnRoutePhase(transition, airborne, recentPath);
  if (!phase) return;
  airborne.phaseAltitudeFt = sample.altitudeFt;
  offerPhase(transition, phase);
}
