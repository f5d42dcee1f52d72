import type { FindNearestAirfields } from '@chockmark/core/airfields/airfield';

import type { DetectionSettings } from './detectionSettings';
import type { DetectorState, FlightPhase, FlightState } from './detectorState';
import { getDistanceSinceNm, roundToFraction } from './sampleHistory';
import type { Fact } from './timeline';

export interface DetectionContext {
  findNearestAirfields: FindNearestAirfields;
  settings: DetectionSettings;
}

/** The prompts that do not follow from a change of the leg's state. */
export type DetectorEvent =
  | { type: 'phase-offered'; phase: Exclude<FlightPhase, 'ground'> }
  | { type: 'runway-contact'; hasStopped: boolean }
  | { type: 'go-around' }
  | { type: 'approach-abandoned' }
  | { type: 'taxi-back' };

/**
 * The working copy of one reducer call. Fields of `state` and `state.airborne` may be assigned.
 * Anything deeper is shared with the caller's state and must be replaced instead of mutated.
 */
export interface Transition extends DetectionContext {
  state: DetectorState;
  events: DetectorEvent[];
  nowMs: number;
  /** As it was before this transition. A tapped time makes it differ from what the fixes show. */
  flightState: FlightState;
}

export function createTransition(
  state: DetectorState,
  flightState: FlightState,
  nowMs: number,
  { findNearestAirfields, settings }: DetectionContext,
): Transition {
  const draft = { ...state, airborne: state.airborne && { ...state.airborne } };
  return { state: draft, events: [], nowMs, flightState, findNearestAirfields, settings };
}

export function addFact({ state }: Transition, fact: Fact): void {
  state.timeline = [...state.timeline, fact];
}

/** Returns the odometer at `timeMs`, which must lie within the sample history. */
export function getOdometerNm({ state }: Transition, timeMs: number): number {
  return roundToFraction(state.odometerNm - getDistanceSinceNm(state.samples, timeMs), 100);
}

export function offerPhase({ state, events }: Transition, phase: Exclude<FlightPhase, 'ground'>): void {
  state.phase = phase;
  events.push({ type: 'phase-offered', phase });
}
