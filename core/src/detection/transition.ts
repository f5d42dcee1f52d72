import type { FindNearestAirfields } from '@chockmark/core/airfields/airfield';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';

import type { DetectionSettings } from './detectionSettings';
import type { DetectorState, FlightPhase } from './detectorState';

export interface DetectionContext {
  findNearestAirfields: FindNearestAirfields;
  settings: DetectionSettings;
}

export type StopReason = 'parked' | 'left-by-road';

type DetectorEventBody =
  /** The checklist of `phase` is due. `phase` equals the previous phase when the offer is repeated. */
  | { type: 'phase-offered'; phase: FlightPhase }
  | { type: 'lift-off'; isTouchAndGo: boolean }
  | { type: 'go-around' }
  | { type: 'approach-abandoned' }
  | { type: 'full-stop' }
  /** `flight` is the leg without the false take-off, or null if the leg has no other take-off. */
  | { type: 'take-off-retracted'; flight: DetectedFlight | null }
  /** Can repeat for one `legNumber`; the later `flight` replaces the earlier one. */
  | { type: 'leg-closed'; flight: DetectedFlight }
  | { type: 'leg-reopened' }
  /** Advisory: the detector keeps working if fixes continue. */
  | { type: 'stop-requested'; reason: StopReason };

/** `timeMs` is the time of detection. The backdated times are in the leg. */
export type DetectorEvent = DetectorEventBody & { legNumber: number; timeMs: number };

export interface DetectorResult {
  state: DetectorState;
  events: DetectorEvent[];
}

/**
 * The working copy of one reducer call. Fields of `state`, `state.leg` and `state.airborne` may be assigned.
 * Anything deeper is shared with the caller's state and must be replaced instead of mutated.
 */
export interface Transition extends DetectorResult, DetectionContext {
  nowMs: number;
}

export function runTransition(
  state: DetectorState,
  nowMs: number,
  { findNearestAirfields, settings }: DetectionContext,
  applyChanges: (transition: Transition) => void,
): DetectorResult {
  const draft = {
    ...state,
    leg: { ...state.leg, createdMs: state.leg.createdMs ?? nowMs },
    airborne: state.airborne && { ...state.airborne },
  };
  const events: DetectorEvent[] = [];
  applyChanges({ state: draft, events, nowMs, findNearestAirfields, settings });
  return { state: draft, events };
}

export function emitEvent({ state, events, nowMs }: Transition, body: DetectorEventBody): void {
  events.push({ ...body, legNumber: state.leg.number, timeMs: nowMs });
}

export function offerPhase(transition: Transition, phase: FlightPhase): void {
  transition.state.phase = phase;
  emitEvent(transition, { type: 'phase-offered', phase });
}

export function requestStop(transition: Transition, reason: StopReason): void {
  if (!transition.state.isStopRequested) emitEvent(transition, { type: 'stop-requested', reason });
  transition.state.isStopRequested = true;
}
