/** The changes of `flightState`, shared by automatic detection, manual events and "End flight". */
import { createLeg, type EventLocation, type TakeOffEvidence } from './detectorState';
import { addRunwayEvent, addUnobservedInterval, clampToLeg, getCurrentFlight } from './leg';
import type { LiftOff } from './liftOff';
import { getDistanceSinceNm } from './sampleHistory';
import { emitEvent, offerPhase, type Transition } from './transition';

const MAX_VISITED_RUNWAY_COUNT = 6;

/** Leaves `idle` or `closed` for a movement that began at `startMs`. Does nothing in the other states. */
export function startTaxi(transition: Transition, startMs: number, isStartObserved: boolean): void {
  const { state } = transition;
  if (state.flightState !== 'idle' && state.flightState !== 'closed') return;
  state.isStopRequested = false;
  if (state.flightState === 'closed' && startMs <= (state.reopenDeadlineMs ?? -Infinity)) {
    state.flightState = 'taxiIn';
    emitEvent(transition, { type: 'leg-reopened' });
    return;
  }
  const blockOffMs = Math.max(startMs, state.leg.blockOnMs ?? startMs);
  state.leg = createLeg(state.leg.number + (state.leg.events.length > 0 ? 1 : 0), blockOffMs);
  state.flightState = 'taxiOut';
  if (isStartObserved) state.leg.blockOffMs = blockOffMs;
  else addUnobservedInterval(state.leg, state.lastGap);
}

function createEvidence({ state, nowMs }: Transition, liftOff: LiftOff): TakeOffEvidence | null {
  const { origin, timeMs, groundAltitudeFt } = liftOff;
  if (origin === 'certain') return null;
  const altitudeFt = state.samples.at(-1)?.altitudeFt ?? null;
  const heightFt = altitudeFt === null || groundAltitudeFt === null ? 0 : altitudeFt - groundAltitudeFt;
  return {
    previousEventCount: state.leg.events.length,
    previousDistanceNm: state.leg.distanceNm,
    hadAirborneGap: state.leg.hasAirborneGap,
    origin,
    observedDurationMs: timeMs === null || groundAltitudeFt === null ? 0 : nowMs - timeMs,
    heightFt,
    maxHeightFt: heightFt,
    hasAircraftClimb: false,
    hasFollowedTerrain: false,
  };
}

export function recordTakeOff(transition: Transition, liftOff: LiftOff): void {
  const { state, nowMs } = transition;
  const { timeMs, location, needsReview } = liftOff;
  const movement = state.isOnRoad ? null : state.motion.movement;
  startTaxi(transition, movement?.startMs ?? nowMs, timeMs !== null && movement?.isStartObserved === true);

  const { leg } = state;
  state.flightState = 'airborne';
  state.airborne = {
    departure: location.position,
    groundAltitudeFt: liftOff.groundAltitudeFt,
    climbStartMs: timeMs ?? nowMs,
    isAfterTakeOffPending: timeMs !== null,
    evidence: createEvidence(transition, liftOff),
    isAwaitingRoll: false,
    extremum: null,
    pendingGoAround: null,
    pendingRollOut: null,
    approach: null,
  };
  if (leg.events.length === 0) leg.depPosition = location.position;
  if (timeMs !== null) leg.distanceNm += getDistanceSinceNm(state.samples, timeMs);
  else if (leg.events.length === 0) addUnobservedInterval(leg, state.lastGap);
  addRunwayEvent(leg, { type: 'take-off', timeMs, ident: location.ident, needsReview });
  emitEvent(transition, { type: 'lift-off', isTouchAndGo: false });
}

function returnToGround(transition: Transition): void {
  const { state } = transition;
  state.airborne = null;
  state.flightState = state.leg.events.length > 0 ? 'taxiIn' : 'taxiOut';
  if (state.phase !== 'ground') offerPhase(transition, 'ground');
}

export function recordFullStop(
  transition: Transition,
  timeMs: number | null,
  { ident, position }: EventLocation,
  needsReview = false,
): void {
  const { state } = transition;
  const runways = [position, state.airborne?.departure ?? null, ...state.visitedRunways];
  state.visitedRunways = runways.filter((runway) => runway !== null).slice(0, MAX_VISITED_RUNWAY_COUNT);
  state.groundOrigin = position && { lat: position.lat, lon: position.lon, isAirfield: true };
  state.isOnRoad = false;
  state.leg.arrPosition = position;
  state.leg.blockOnMs = null;
  addRunwayEvent(state.leg, { type: 'full-stop', timeMs, ident, needsReview });
  returnToGround(transition);
  emitEvent(transition, { type: 'full-stop' });
}

export function retractTakeOff(transition: Transition, evidence: TakeOffEvidence): void {
  const { state } = transition;
  state.leg.events = state.leg.events.slice(0, evidence.previousEventCount);
  state.leg.distanceNm = evidence.previousDistanceNm;
  state.leg.hasAirborneGap = evidence.hadAirborneGap;
  returnToGround(transition);
  const flight = evidence.previousEventCount > 0 ? getCurrentFlight(state) : null;
  emitEvent(transition, { type: 'take-off-retracted', flight });
}

/** `blockOnMs` is null if unobserved; `reopenDeadlineMs` is null if the leg is final. */
export function closeLeg(
  transition: Transition,
  blockOnMs: number | null,
  reopenDeadlineMs: number | null,
): void {
  const { state } = transition;
  returnToGround(transition);
  state.flightState = 'closed';
  state.reopenDeadlineMs = reopenDeadlineMs;
  state.leg.blockOnMs = blockOnMs === null ? null : clampToLeg(state.leg, blockOnMs);
  const flight = getCurrentFlight(state);
  if (flight && flight.events.length > 0) emitEvent(transition, { type: 'leg-closed', flight });
}
