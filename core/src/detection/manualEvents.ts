import { getAirfieldProximity, isOnAirfield, UNOBSERVED_LOCATION } from './airfieldProximity';
import type { DetectorState, EventLocation, FlightState, Sample } from './detectorState';
import { getCurrentSample } from './gaps';
import { addRunwayEvent } from './leg';
import { closeLeg, recordFullStop, recordTakeOff, startTaxi } from './legLifecycle';
import { UNOBSERVED_LIFT_OFF } from './liftOff';
import { isLookupDue } from './sampleHistory';
import {
  type DetectionContext,
  type DetectorResult,
  offerPhase,
  runTransition,
  type Transition,
} from './transition';

export const MANUAL_EVENT_TYPES = ['block-off', 'take-off', 'landing', 'block-on'] as const;
export type ManualEventType = (typeof MANUAL_EVENT_TYPES)[number];

/** The buttons that make sense in each state, the most probable first. */
export const EXPECTED_MANUAL_EVENTS: Record<FlightState, readonly ManualEventType[]> = {
  idle: ['block-off', 'take-off'],
  taxiOut: ['take-off'],
  airborne: ['landing'],
  taxiIn: ['block-on', 'take-off'],
  closed: ['block-off'],
};

/** A tap and a detection this close in time are the same event. A circuit takes longer. */
const SAME_EVENT_TOLERANCE_MS = 90_000;

export function isManualEventRecent({ state, nowMs }: Transition): boolean {
  return nowMs - (state.lastManualEventMs ?? -Infinity) <= SAME_EVENT_TOLERANCE_MS;
}

/** Fills in the airfield of a landing that was tapped without GPS, once a fix arrives during the taxi. */
export function locateManualLanding(transition: Transition, sample: Sample): void {
  const { flightState, leg, samples } = transition.state;
  const landing = leg.events.at(-1);
  if (flightState !== 'taxiIn' || leg.arrPosition || !landing || !isLookupDue(samples)) return;
  const airfieldProximity = getAirfieldProximity(transition, sample);
  if (!isOnAirfield(airfieldProximity)) return;
  leg.arrPosition = airfieldProximity.location.position;
  leg.events = [...leg.events.slice(0, -1), { ...landing, ident: airfieldProximity.location.ident }];
}

function locateTap(transition: Transition): EventLocation {
  const { state, settings, nowMs } = transition;
  // An aircraft that has stayed on the ground is still at the airfield of its last fix.
  const sample = state.airborne ? getCurrentSample(state, nowMs) : state.samples.at(-1);
  if (!sample) return UNOBSERVED_LOCATION;
  // The altitude of an aircraft at flying speed need not be the runway's.
  const altitudeFt = sample.speedKt < settings.landingSpeedKt ? sample.altitudeFt : null;
  return getAirfieldProximity(transition, { ...sample, altitudeFt }).location;
}

/** Gives the tap's time to the newest runway event, if that was detected without one. */
function fillUnobservedTime({ state: { leg }, nowMs }: Transition): void {
  const event = leg.events.at(-1);
  if (event?.time !== null) return;
  leg.events = leg.events.slice(0, -1);
  addRunwayEvent(leg, { ...event, timeMs: nowMs });
}

function applyBlockOff(transition: Transition): void {
  const { state, nowMs } = transition;
  startTaxi(transition, nowMs, true);
  if (state.flightState === 'taxiOut') state.leg.blockOffMs ??= nowMs;
  state.motion = { ...state.motion, stopMs: nowMs };
}

function applyTakeOff(transition: Transition): void {
  const { state, nowMs } = transition;
  const wasAirborne = state.flightState === 'airborne';
  if (wasAirborne) {
    fillUnobservedTime(transition);
  } else {
    const location = locateTap(transition);
    const groundAltitudeFt = location.position?.elevationFt ?? null;
    recordTakeOff(transition, {
      timeMs: nowMs,
      location,
      groundAltitudeFt,
      origin: 'certain',
      needsReview: false,
    });
  }
  if (!state.airborne) return;
  state.airborne.evidence = null;
  if (wasAirborne) return;
  state.airborne.isAwaitingRoll = true;
  // No fix may follow to trigger a delayed offer.
  state.airborne.isAfterTakeOffPending = false;
  offerPhase(transition, 'afterTakeoff');
}

function applyLanding(transition: Transition): void {
  const { state, nowMs } = transition;
  if (state.flightState === 'taxiIn') fillUnobservedTime(transition);
  if (state.flightState === 'taxiIn' || state.flightState === 'closed') return;
  const last = state.leg.events.at(-1);
  if (last?.type === 'touch-and-go' && last.time && nowMs - Date.parse(last.time) <= SAME_EVENT_TOLERANCE_MS)
    return;

  if (!state.airborne) recordTakeOff(transition, UNOBSERVED_LIFT_OFF);
  recordFullStop(transition, nowMs, locateTap(transition));
  // Without the approach in the history, a climb-out after the tap is a take-off and not a second landing.
  state.samples = [];
  state.motion = { movement: null, stopMs: nowMs, isStopObserved: true };
}

function applyBlockOn(transition: Transition): void {
  const { state, nowMs } = transition;
  if (state.leg.events.length === 0 || (state.flightState === 'closed' && state.leg.blockOnMs !== null))
    return;
  if (state.airborne) recordFullStop(transition, null, locateTap(transition));
  closeLeg(transition, nowMs, null);
  state.motion = { movement: null, stopMs: nowMs, isStopObserved: true };
}

const MANUAL_EVENT_HANDLERS: Record<ManualEventType, (transition: Transition) => void> = {
  'block-off': applyBlockOff,
  'take-off': applyTakeOff,
  landing: applyLanding,
  'block-on': applyBlockOn,
};

/** Records an event that the pilot tapped. One already detected is not added again; skipped ones get no time. */
export function applyManualEvent(
  state: DetectorState,
  type: ManualEventType,
  timeMs: number,
  context: DetectionContext,
): DetectorResult {
  return runTransition(state, timeMs, context, (transition) => {
    transition.state.isOnRoad = false;
    MANUAL_EVENT_HANDLERS[type](transition);
    transition.state.lastManualEventMs = timeMs;
  });
}
