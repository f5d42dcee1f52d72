import { MS_PER_SECOND } from '@chockmark/core/time/units';

import type { Motion, Sample } from './detectorState';
import { getMedianSpeedKt, getRecentSamples, hasHeldFor } from './sampleHistory';
import type { Transition } from './transition';

/** Block times are backdated to the first and last sample above this speed. */
export const MIN_MOVING_SPEED_KT = 2;
/** An aircraft this slow is on the ground, unless the headwind almost equals its stall speed. */
export const MAX_STOPPING_SPEED_KT = 8;
/** A brisk walk is 3.5 kt. Every taxi sustains this speed at some point. */
const MIN_VEHICLE_SPEED_KT = 4.2;
/** Anything faster is a take-off roll, a landing roll or a car. */
export const MAX_TAXI_SPEED_KT = 22;
/** A shorter pause does not end a movement. Boarding and starting the engine take longer. */
const MAX_PAUSE_MS = 25_000;

function isTaxiing({ state: { samples }, settings }: Transition): boolean {
  const durationMs = settings.taxiDurationS * MS_PER_SECOND;
  return (
    hasHeldFor(samples, durationMs, ({ speedKt }) => speedKt > settings.taxiSpeedKt) &&
    getMedianSpeedKt(getRecentSamples(samples, durationMs)) >= MIN_VEHICLE_SPEED_KT
  );
}

/** Returns the motion state after `sample`, which is already the newest element of the history. */
export function getNextMotion(transition: Transition, sample: Sample, isAfterGap: boolean): Motion {
  const { timeMs, speedKt } = sample;
  const isFirstSample = transition.state.motion.stopMs === null;
  const motion =
    isAfterGap || isFirstSample
      ? { movement: null, stopMs: timeMs, isStopObserved: false }
      : transition.state.motion;
  const ongoing = motion.movement && timeMs - motion.movement.lastMs <= MAX_PAUSE_MS ? motion.movement : null;
  if (speedKt <= MIN_MOVING_SPEED_KT) return { ...motion, movement: ongoing };

  const movement = {
    startMs: ongoing?.startMs ?? timeMs,
    lastMs: timeMs,
    isStartObserved:
      ongoing?.isStartObserved ?? !(isAfterGap || (isFirstSample && speedKt > MAX_TAXI_SPEED_KT)),
    isVehicle: ongoing?.isVehicle === true || isTaxiing(transition),
  };
  return movement.isVehicle ? { movement, stopMs: timeMs, isStopObserved: true } : { ...motion, movement };
}

export function getStopDurationMs({ state, nowMs }: Transition): number {
  return nowMs - (state.motion.stopMs ?? nowMs);
}

export function isParked(transition: Transition): boolean {
  return getStopDurationMs(transition) >= transition.settings.blockOnDurationS * MS_PER_SECOND;
}
