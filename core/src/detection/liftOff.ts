import { MS_PER_SECOND } from '@chockmark/core/time/units';

import { getAirfieldProximity, isOnAirfield, UNOBSERVED_LOCATION } from './airfieldProximity';
import type { EventLocation, Sample, TakeOffEvidence } from './detectorState';
import { MAX_STOPPING_SPEED_KT } from './motion';
import {
  type AltitudeSample,
  findLastSample,
  getRecentSamples,
  getVerticalSpeedsFpm,
  hasAltitude,
  hasClimbed,
  hasHeldFor,
  interpolateTimeMs,
  isLookupDue,
} from './sampleHistory';
import { isCertainFlight, MAX_ROAD_SPEED_KT } from './takeOffEvidence';
import type { Transition } from './transition';

export interface LiftOff {
  /** Null if the aircraft was first seen in the air. */
  timeMs: number | null;
  location: EventLocation;
  groundAltitudeFt: number | null;
  /** `certain` rules out a retraction. */
  origin: TakeOffEvidence['origin'] | 'certain';
  needsReview: boolean;
}

export const UNOBSERVED_LIFT_OFF: LiftOff = {
  timeMs: null,
  location: UNOBSERVED_LOCATION,
  groundAltitudeFt: null,
  origin: 'certain',
  needsReview: false,
};

/** "Altitude rising" is this gain, which exceeds the altitude drift during a take-off roll. */
const MIN_INITIAL_GAIN_FT = 50;
/** A steady climb replaces the speed condition in a strong headwind, and the airfield at an unlisted strip. */
const STEADY_CLIMB_DURATION_MS = 30_000;
const MIN_STEADY_CLIMB_FPM = 200;
/** The runway altitude is the lowest within this time before the climb is recognised. */
const RUNWAY_SEARCH_DURATION_MS = 45_000;
/** No aircraft lifts off below this share of its initial climb speed. */
const MIN_LIFT_OFF_SPEED_RATIO = 0.5;
/** An aircraft passes this height, which stands out from the noise, about this long after lift-off. */
const LIFT_OFF_HEIGHT_FT = 25;
const LIFT_OFF_DELAY_MS = 4000;
/** No take-off roll lasts longer, so a climb after more time at speed is a hill. */
const MAX_ROLL_DURATION_MS = 75_000;
/** Heights that suggest flight when the take-off was not recorded. Terrain varies more away from an airfield. */
const MIN_AIRBORNE_HEIGHT_AT_AIRFIELD_FT = 250;
const MIN_AIRBORNE_HEIGHT_ELSEWHERE_FT = 400;

/** Returns the lift-off point, at runway altitude, of a climb that is under way. */
function findClimbStart(samples: readonly Sample[]): AltitudeSample | null {
  // Altitude drifts, so the runway is measured only in the part of the roll that can contain the lift-off.
  const minSpeedKt = (samples.at(-1)?.speedKt ?? 0) * MIN_LIFT_OFF_SPEED_RATIO;
  const roll = getRecentSamples(samples, RUNWAY_SEARCH_DURATION_MS)
    .filter(hasAltitude)
    .filter((sample, index, all) => (all[index + 1] ?? sample).speedKt > minSpeedKt);
  const runwayFt = Math.min(...roll.map(({ altitudeFt }) => altitudeFt));
  if (!hasClimbed(samples, runwayFt, MIN_INITIAL_GAIN_FT)) return null;
  const below = findLastSample(roll, ({ altitudeFt }) => altitudeFt <= runwayFt + LIFT_OFF_HEIGHT_FT);
  const above = below && roll[roll.indexOf(below) + 1];
  if (!below || !above) return null;
  const timeMs = interpolateTimeMs(below, above, runwayFt + LIFT_OFF_HEIGHT_FT) - LIFT_OFF_DELAY_MS;
  return { ...below, timeMs: Math.max(timeMs, roll[0]?.timeMs ?? timeMs), altitudeFt: runwayFt };
}

export function isClimbingSteadily(samples: readonly Sample[]): boolean {
  const verticalSpeedsFpm = getVerticalSpeedsFpm(samples, STEADY_CLIMB_DURATION_MS);
  return verticalSpeedsFpm !== null && Math.min(...verticalSpeedsFpm) >= MIN_STEADY_CLIMB_FPM;
}

function detectClimbOut(transition: Transition, hasTakeOffSpeed: boolean): LiftOff | null {
  const { state, settings } = transition;
  const isSteady = isClimbingSteadily(state.samples);
  const start = isSteady || (hasTakeOffSpeed && !state.isOnRoad) ? findClimbStart(state.samples) : null;
  if (!start) return null;

  const history = getRecentSamples(state.samples, Infinity);
  const roll = history.filter(({ timeMs }) => timeMs >= start.timeMs - MAX_ROLL_DURATION_MS);
  const hasAccelerated = roll.some(({ speedKt }) => speedKt < settings.landingSpeedKt);
  const startsDuringRoll = roll.length === history.length;
  if (!hasAccelerated && !startsDuringRoll) return null;

  const airfieldProximity = getAirfieldProximity(transition, start);
  const hasTaxied = hasAccelerated && !state.isOnRoad && state.motion.movement?.isStartObserved === true;
  const isNearAirfield = airfieldProximity.location.ident !== null;
  if (!isOnAirfield(airfieldProximity) && !(hasTaxied && (isNearAirfield || isSteady))) return null;
  return {
    timeMs: start.timeMs,
    location: airfieldProximity.location,
    groundAltitudeFt: start.altitudeFt,
    origin: airfieldProximity.proximity === 'runway' && !state.isOnRoad ? 'runway' : 'elsewhere',
    needsReview: false,
  };
}

/** Without any altitude, only an acceleration from a runway to more than road speed shows a take-off. */
function detectAcceleration(transition: Transition, sample: Sample): LiftOff | null {
  const { state, settings } = transition;
  if (sample.speedKt <= MAX_ROAD_SPEED_KT || state.isOnRoad) return null;
  const history = getRecentSamples(state.samples, Infinity);
  const start = findLastSample(history, ({ speedKt }) => speedKt <= settings.takeOffSpeedKt);
  if (!start || getRecentSamples(history, RUNWAY_SEARCH_DURATION_MS).some(hasAltitude)) return null;
  const { proximity, location } = getAirfieldProximity(transition, start);
  if (proximity !== 'runway') return null;
  return { timeMs: start.timeMs, location, groundAltitudeFt: null, origin: 'runway', needsReview: true };
}

function detectFlightInProgress(transition: Transition, sample: AltitudeSample): LiftOff | null {
  const isStartObserved = transition.state.motion.movement?.isStartObserved === true;
  if (isStartObserved && sample.speedKt <= MAX_ROAD_SPEED_KT) return null;
  const { proximity, heightFt } = getAirfieldProximity(transition, sample);
  if (heightFt === null) return null;
  const minHeightFt =
    proximity === 'elsewhere' ? MIN_AIRBORNE_HEIGHT_ELSEWHERE_FT : MIN_AIRBORNE_HEIGHT_AT_AIRFIELD_FT;
  const isProbable = !isStartObserved && !transition.state.isOnRoad && heightFt >= minHeightFt;
  if (!isProbable && !isCertainFlight(sample.speedKt, heightFt)) return null;
  return { ...UNOBSERVED_LIFT_OFF, groundAltitudeFt: sample.altitudeFt - heightFt, origin: 'unobserved' };
}

/** Returns the lift-off that the newest `sample` reveals while the detector is in a ground state. */
export function detectLiftOff(transition: Transition, sample: Sample): LiftOff | null {
  if (sample.speedKt <= MAX_STOPPING_SPEED_KT) return null;
  const { state, settings } = transition;
  const hasTakeOffSpeed = hasHeldFor(
    state.samples,
    settings.takeOffDurationS * MS_PER_SECOND,
    ({ speedKt }) => speedKt > settings.takeOffSpeedKt,
  );
  if (!hasAltitude(sample)) return hasTakeOffSpeed ? detectAcceleration(transition, sample) : null;
  const climbOut = detectClimbOut(transition, hasTakeOffSpeed);
  if (climbOut || !hasTakeOffSpeed || !isLookupDue(state.samples)) return climbOut;
  return detectFlightInProgress(transition, sample);
}
