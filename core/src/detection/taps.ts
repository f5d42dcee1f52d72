/** Tapped times. They are facts of their own, so undoing one leaves what the fixes have shown. */
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { getAirfieldProximity } from './airfieldProximity';
import type { FlightState } from './detectorState';
import { getCurrentSample, getLastObservationMs } from './gaps';
import { type EventLocation, type TapType, UNOBSERVED_LOCATION } from './timeline';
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
  if (tapType === 'take-off') {
    const timeMs = getLastObservationMs(state) ?? nowMs;
    if (nowMs - timeMs > MAX_TAXI_BACK_DURATION_MS)
      addFact(transition, { type: 'gap', timeMs, endMs: nowMs, odometerNm, mayHideLanding: false });
    // No fix may follow to trigger a delayed offer.
    transition.events.push({ type: 'phase-offered', phase: 'afterTakeoff' });
  }
  if (tapType === 'landing' && state.airborne) state.airborne.evidence = null;
  addFact(transition, { type: 'tap', tapType, timeMs: nowMs, odometerNm, ...location });
}
