import { getDistanceNm } from '@chockmark/core/geo/position';

import { getAirfieldProximity, isOnAirfield, MIN_AIR_WORK_HEIGHT_FT } from './airfieldProximity';
import { createLeg, type Sample } from './detectorState';
import { addUnobservedInterval } from './leg';
import { closeLeg } from './legLifecycle';
import { isParked, MAX_STOPPING_SPEED_KT } from './motion';
import { hasAltitude, hasHeldFor, isLookupDue } from './sampleHistory';
import { MAX_ROAD_SPEED_KT } from './takeOffEvidence';
import { requestStop, type Transition } from './transition';

/** No taxi leads further from its start, even at the largest airport. */
export const MAX_AIRFIELD_EXTENT_NM = 4;
/** No taxi on an unlisted strip leads further from its start. */
const MAX_STRIP_EXTENT_NM = 1.2;
const MIN_ROAD_DURATION_MS = 20_000;

/** A wrong answer would stop the recording in flight, so speed and height must fit a car too. */
function hasLeftOrigin(transition: Transition, sample: Sample, distanceNm: number): boolean {
  const { state, settings } = transition;
  if (distanceNm <= MAX_STRIP_EXTENT_NM || !isLookupDue(state.samples)) return false;
  const isFar = distanceNm > MAX_AIRFIELD_EXTENT_NM;
  // Only a movement that was observed from its start is known to contain no take-off.
  const isObserved = isFar && hasAltitude(sample) && state.motion.movement?.isStartObserved === true;
  const maxSpeedKt = isObserved ? MAX_ROAD_SPEED_KT : settings.landingSpeedKt;
  if (!hasHeldFor(state.samples, MIN_ROAD_DURATION_MS, ({ speedKt }) => speedKt < maxSpeedKt)) return false;
  const { proximity, heightFt } = getAirfieldProximity(transition, sample);
  const mayBeAirborne = sample.speedKt > MAX_STOPPING_SPEED_KT && (heightFt ?? 0) >= MIN_AIR_WORK_HEIGHT_FT;
  return !mayBeAirborne && (isFar || proximity === 'elsewhere');
}

/** Removes the drive from the leg: it is neither a taxi to the runway nor one to the parking position. */
function discardRoadMovement(transition: Transition): void {
  const { state, nowMs } = transition;
  if (state.flightState === 'taxiOut') {
    state.flightState = 'idle';
    state.leg = createLeg(state.leg.number, nowMs);
  } else if (state.flightState === 'taxiIn') {
    const isStopInGap = state.leg.blockOnMs === null && !state.motion.isStopObserved;
    if (isStopInGap) addUnobservedInterval(state.leg, state.lastGap);
    closeLeg(transition, state.leg.blockOnMs, null);
  }
}

function leaveOrigin(transition: Transition): void {
  transition.state.groundOrigin = null;
  transition.state.reopenDeadlineMs = null;
  discardRoadMovement(transition);
}

/** A phone that reappears on another airfield precedes a flight, so the displacement is no road travel. */
function relocateOrigin(transition: Transition, sample: Sample): void {
  const { state } = transition;
  if (!state.groundOrigin || getDistanceNm(state.groundOrigin, sample) <= MAX_AIRFIELD_EXTENT_NM) return;
  if (isOnAirfield(getAirfieldProximity(transition, sample))) leaveOrigin(transition);
}

/** Recognises that the phone travels on the ground outside an airfield, until it is parked again. */
export function updateRoadTravel(transition: Transition, sample: Sample, isAfterGap: boolean): void {
  const { state, settings } = transition;
  if (isAfterGap) relocateOrigin(transition, sample);
  const { groundOrigin } = state;
  if (groundOrigin && hasLeftOrigin(transition, sample, getDistanceNm(groundOrigin, sample))) {
    state.isOnRoad = true;
    leaveOrigin(transition);
    // A drive that began elsewhere may be the way to the airfield.
    if (groundOrigin.isAirfield) requestStop(transition, 'left-by-road');
  } else if (state.isOnRoad) {
    discardRoadMovement(transition);
    state.isOnRoad = !isParked(transition);
  } else if (!groundOrigin && sample.speedKt < settings.landingSpeedKt) {
    const isAirfield = getAirfieldProximity(transition, sample).proximity === 'runway';
    state.groundOrigin = { lat: sample.lat, lon: sample.lon, isAirfield };
  }
}
