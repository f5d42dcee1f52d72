import { getDistanceNm } from '@chockmark/core/geo/position';
import { MS_PER_HOUR, MS_PER_SECOND } from '@chockmark/core/time/units';

import { getAirfieldProximity, isOnAirfield } from './airfieldProximity';
import type { Sample } from './detectorState';
import type { Gap } from './gaps';
import { addUnobservedInterval } from './leg';
import { closeLeg, recordTakeOff, startTaxi } from './legLifecycle';
import { detectLiftOff, type LiftOff, UNOBSERVED_LIFT_OFF } from './liftOff';
import { isManualEventRecent, locateManualLanding } from './manualEvents';
import { getStopDurationMs, isParked, MIN_MOVING_SPEED_KT } from './motion';
import { MAX_AIRFIELD_EXTENT_NM, updateRoadTravel } from './roadTravel';
import { getMeanSpeedKt } from './sampleHistory';
import { requestStop, type Transition } from './transition';

const MAX_PARKED_DURATION_MS = 2 * MS_PER_HOUR;
/** A car averages less than this along the straight line between two airfields. */
const MIN_MEAN_FLIGHT_SPEED_KT = 50;

/** Returns the take-off that `gap` hid, if the phone was on an airfield before it and is on another one now. */
function detectFlightInGap(transition: Transition, sample: Sample, { previous }: Gap): LiftOff | null {
  if (!previous || getDistanceNm(previous, sample) <= MAX_AIRFIELD_EXTENT_NM) return null;
  const wasDeparting = transition.state.flightState === 'taxiOut';
  if (!wasDeparting && getMeanSpeedKt(previous, sample) < MIN_MEAN_FLIGHT_SPEED_KT) return null;
  const isBetweenAirfields = [previous, sample].every((point) =>
    isOnAirfield(getAirfieldProximity(transition, point)),
  );
  return isBetweenAirfields && !transition.state.isOnRoad ? UNOBSERVED_LIFT_OFF : null;
}

/** An unobserved take-off was from the airfield where the aircraft was last seen on the ground. */
function locateLiftOff(transition: Transition, liftOff: LiftOff, sample: Sample): LiftOff {
  const { groundOrigin, isOnRoad } = transition.state;
  if (liftOff.location.position || !groundOrigin?.isAirfield || isOnRoad) return liftOff;
  const origin = { ...sample, lat: groundOrigin.lat, lon: groundOrigin.lon, altitudeFt: null };
  return { ...liftOff, location: getAirfieldProximity(transition, origin).location };
}

function updateTakeOff(transition: Transition, sample: Sample, gap: Gap | null): void {
  const detected = (gap && detectFlightInGap(transition, sample, gap)) ?? detectLiftOff(transition, sample);
  // A pilot who taps "Landing" on short final is still in the air, but not on another flight.
  if (!detected || (detected.timeMs === null && isManualEventRecent(transition))) return;
  const liftOff = locateLiftOff(transition, detected, sample);
  recordTakeOff(transition, liftOff);
  const { position } = liftOff.location;
  if (liftOff.timeMs === null && position) transition.state.leg.distanceNm += getDistanceNm(position, sample);
}

function getReopenDeadlineMs({ settings }: Transition, stopMs: number): number {
  return stopMs + (settings.blockOnDurationS + settings.reopenDurationS) * MS_PER_SECOND;
}

/** Handles a gap that began before the aircraft had been seen parked. */
function closeLegAfterGap(transition: Transition, gap: Gap): void {
  const { state, settings } = transition;
  const parkedMs = (state.leg.blockOnMs ?? -Infinity) + settings.blockOnDurationS * MS_PER_SECOND;
  const wasClosedByClock =
    state.flightState === 'closed' && state.reopenDeadlineMs !== null && gap.startMs < parkedMs;
  const reopenDeadlineMs = getReopenDeadlineMs(transition, gap.startMs);
  if (!wasClosedByClock && !(state.flightState === 'taxiIn' && gap.endMs > reopenDeadlineMs)) return;
  const blockOnMs = wasClosedByClock ? null : state.leg.blockOnMs;
  if (blockOnMs === null) addUnobservedInterval(state.leg, gap);
  closeLeg(transition, blockOnMs, reopenDeadlineMs);
}

export function closeLegIfParked(transition: Transition): void {
  const { state } = transition;
  const { stopMs, isStopObserved, movement } = state.motion;
  if (state.flightState !== 'taxiIn' || stopMs === null) return;
  // An aircraft found standing after a long gap may have been parked since the start of that gap.
  const earliestStopMs = isStopObserved ? stopMs : (state.lastGap?.startMs ?? stopMs);
  const reopenDeadlineMs = getReopenDeadlineMs(transition, earliestStopMs);
  if (!isParked(transition) && (movement || transition.nowMs <= reopenDeadlineMs)) return;
  if (!isStopObserved) addUnobservedInterval(state.leg, state.lastGap);
  closeLeg(transition, isStopObserved ? stopMs : null, reopenDeadlineMs);
}

export function requestStopIfParked(transition: Transition): void {
  if (getStopDurationMs(transition) >= MAX_PARKED_DURATION_MS) requestStop(transition, 'parked');
}

export function reduceGroundSample(transition: Transition, sample: Sample, gap: Gap | null): void {
  const { state } = transition;
  locateManualLanding(transition, sample);
  if (gap) closeLegAfterGap(transition, gap);
  updateTakeOff(transition, sample, gap);
  if (state.airborne) return;

  updateRoadTravel(transition, sample, gap !== null);
  const { movement } = state.motion;
  if (sample.speedKt <= MIN_MOVING_SPEED_KT) requestStopIfParked(transition);
  else if (movement?.isVehicle && !state.isOnRoad)
    startTaxi(transition, movement.startMs, movement.isStartObserved);
  closeLegIfParked(transition);
}
