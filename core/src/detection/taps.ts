/** Tapped times. They are facts of their own, so undoing one leaves what the fixes have shown. */
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { getAirfieldProximity } from './airfieldProximity';
import type { FlightState } from './detectorState';
import { getCurrentSample, getLastObservationMs } from './gaps';
import {
  type EventLocation,
  type Fact,
  type FactOf,
  findLastFact,
  LEG_TIMEOUT_MS,
  MIN_CIRCUIT_DURATION_MS,
  replaceFact,
  SAME_EVENT_TOLERANCE_MS,
  type TapType,
  UNOBSERVED_LOCATION,
} from './timeline';
import { addFact, getOdometerNm, type Transition } from './transition';

/** The taps that make sense in each state, the most probable first. */
export const EXPECTED_TAPS: Record<FlightState, readonly TapType[]> = {
  idle: ['block-off', 'take-off'],
  taxiOut: ['take-off'],
  airborne: ['landing'],
  taxiIn: ['block-on', 'take-off'],
  closed: ['block-off', 'take-off'],
};

/** The longest recorded time from a landing to the next take-off of the same leg is 619 s. */
const MAX_TAXI_BACK_DURATION_MS = 15 * MS_PER_MINUTE;

function locateTap(transition: Transition, tapType: TapType): EventLocation {
  const { state } = transition;
  // An aircraft that has not flown since its last fix is still at that airfield.
  const lastSample = state.samples.at(-1);
  const hasFlownSince =
    state.airborne ||
    state.timeline.some(
      (fact) =>
        fact.type === 'tap' && fact.tapType === 'take-off' && fact.timeMs >= (lastSample?.timeMs ?? 0),
    );
  const sample = tapType === 'take-off' && !hasFlownSince ? lastSample : getCurrentSample(transition);
  return sample
    ? getAirfieldProximity(transition, { ...sample, altitudeFt: null }).location
    : UNOBSERVED_LOCATION;
}

/** Does nothing if a detection has overtaken the tap. */
export function recordTap(transition: Transition, tapType: TapType): void {
  const { state, nowMs, flightState } = transition;
  if (!EXPECTED_TAPS[flightState].includes(tapType)) return;
  const odometerNm = getOdometerNm(transition, nowMs);
  const location = locateTap(transition, tapType);
  const timeMs = getLastObservationMs(state) ?? nowMs;
  // A pilot who relied on the fixes may have missed their loss.
  const mayHideLanding =
    state.airborne !== null &&
    timeMs === state.samples.at(-1)?.timeMs &&
    nowMs - timeMs >= MIN_CIRCUIT_DURATION_MS;
  if (
    mayHideLanding ||
    nowMs - timeMs > (tapType === 'take-off' ? MAX_TAXI_BACK_DURATION_MS : LEG_TIMEOUT_MS)
  )
    addFact(transition, { type: 'gap', timeMs, endMs: nowMs, odometerNm, mayHideLanding });
  // No fix may follow to trigger a delayed offer.
  if (tapType === 'take-off') transition.events.push({ type: 'phase-offered', phase: 'afterTakeoff' });
  if (tapType === 'landing' && state.airborne) state.airborne.evidence = null;
  addFact(transition, { type: 'tap', tapType, timeMs: nowMs, odometerNm, ...location });
}

/** Returns the newest tap, until the fixes have observed a runway event after it. */
export function findUndoableTap(timeline: readonly Fact[]): FactOf<'tap'> | null {
  const tap = findLastFact(timeline, 'tap');
  if (!tap) return null;
  return timeline.slice(timeline.indexOf(tap)).some((fact) => fact.type === 'runway' && fact.isObserved)
    ? null
    : tap;
}

/** Returns `timeline` with `replacements` instead of `tap`, and without the gap that `recordTap` added before it. */
function replaceTap(timeline: readonly Fact[], tap: Fact, ...replacements: Fact[]): Fact[] {
  return timeline.flatMap((fact) => {
    if (fact === tap) return replacements;
    return fact.type === 'gap' && fact.endMs === tap.timeMs && !fact.mayHideLanding ? [] : fact;
  });
}

export function undoTap({ state }: Transition): void {
  const tap = findUndoableTap(state.timeline);
  if (tap) state.timeline = replaceTap(state.timeline, tap);
}

/**
 * Adds `changeMs` to the taps that were made on a wrong system clock. If that clock `hasJumped`, they are the
 * taps whose time is impossible. Otherwise it was wrong from the start.
 */
export function correctTapTimes({ state, nowMs }: Transition, changeMs: number, hasJumped: boolean): void {
  let earliestMs = -Infinity;
  for (const fact of state.timeline) {
    const isImpossible = Math.max(earliestMs - fact.timeMs, fact.timeMs - nowMs) > SAME_EVENT_TOLERANCE_MS;
    if (fact.type === 'tap' && (isImpossible || !hasJumped))
      state.timeline = replaceTap(state.timeline, fact, { ...fact, timeMs: fact.timeMs + changeMs });
    else earliestMs = fact.timeMs;
  }
  // A gap that `recordTap` added ends on the same wrong clock.
  for (const fact of state.timeline) {
    if (fact.type !== 'gap' || fact.endMs - nowMs <= SAME_EVENT_TOLERANCE_MS) continue;
    const endMs = fact.endMs + changeMs;
    const replacements = endMs - fact.timeMs >= MIN_CIRCUIT_DURATION_MS ? [{ ...fact, endMs }] : [];
    state.timeline = replaceFact(state.timeline, fact, ...replacements);
  }
}
