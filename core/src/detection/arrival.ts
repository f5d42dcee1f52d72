/** Recognises from the flight path that the pilot is about to land. */
import { getAngleDifferenceDeg, getTrueBearingDeg } from '@chockmark/core/geo/position';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

import { type AirfieldCandidate, getAirfieldProximity } from './airfieldProximity';
import type { Sample } from './detectorState';
import { getSpeedBeforeKt } from './lowPass';
import { getRunwayOffset } from './runwayAxis';
import {
  type AltitudeSample,
  findLastSample,
  getAltitudesFt,
  getMedianSpeedKt,
  getRecentSamples,
  getSamplesBetween,
  getVerticalSpeedsFpm,
} from './sampleHistory';
import type { Transition } from './transition';

/** `offCourseDeg` is the unsigned angle between the aircraft's course and the bearing to the airfield. */
type RelativeAirfield = AirfieldCandidate & { heightFt: number; offCourseDeg: number };

export interface RecentPath {
  sample: AltitudeSample;
  courseDeg: number;
  /** The mean rate of a descent that has lasted `approachDurationS`, or 0. */
  descentFpm: number;
  /** Above the nearest airfield that has an elevation. */
  heightFt: number;
  airfields: RelativeAirfield[];
}

const COURSE_DURATION_MS = 8000;
export const MAX_CIRCUIT_HEIGHT_FT = 1500;
const CIRCUIT_RADIUS_NM = 2.5;
/** Not even an extended downwind leg leads further from its airfield. */
export const MAX_CIRCUIT_DISTANCE_NM = 5;
/** A downwind leg is level, opposite to the runway's course, and this close to its centre line. */
const MAX_DOWNWIND_OFFSET_NM = 2;
const MAX_DOWNWIND_ANGLE_DEG = 30;
const MAX_DOWNWIND_CLIMB_FPM = 300;
const DOWNWIND_LEVEL_DURATION_MS = 20_000;
/** The checks are due from abeam the upwind end of the runway. */
const MAX_DOWNWIND_AHEAD_NM = 0.5;
/** Low-level cruise varies by less than this, whereas joining a circuit from above loses more. */
const MIN_JOINING_DESCENT_FT = 400;
/** Flaps and gear come out below this share of the speed of the last minutes. */
const MAX_ARRIVAL_SPEED_RATIO = 0.85;
/** With a margin above the usual 1,000 ft. Passing traffic keeps higher than this. */
const MAX_JOINED_HEIGHT_FT = 1300;
/** A straight-in approach is offered this long before the airfield, which leaves time for the checks. */
const STRAIGHT_IN_LEAD_MS = 120_000;
const MAX_STRAIGHT_IN_HEIGHT_FT = 2000;
const MAX_STRAIGHT_IN_ANGLE_DEG = 25;
/** 2° and 6°. An aircraft below is cruising at low level, and one above will pass overhead. */
const MIN_GLIDE_PATH_FT_PER_NM = 210;
const MAX_GLIDE_PATH_FT_PER_NM = 640;
/** Below circuit height, a descent at this share of the approach rate is enough. */
const MAX_BASE_HEIGHT_FT = 750;
const BASE_DESCENT_RATIO = 0.5;
/** A base leg loses this height within a minute. An arrival at low level climbs to the circuit without it. */
const MIN_BASE_DESCENT_FT = 200;
/** The height is looked up every 50 ft or so, which centres the offer on 500 ft. */
const MAX_FINAL_HEIGHT_FT = 550;
const MAX_FINAL_ANGLE_DEG = 45;

export function measureFlightPath(transition: Transition, sample: AltitudeSample): RecentPath {
  const { state, settings } = transition;
  const proximity = getAirfieldProximity(transition, sample);
  const heightFt = proximity.heightFt ?? sample.altitudeFt - (state.airborne?.groundAltitudeFt ?? 0);
  const courseDeg = getTrueBearingDeg(
    getRecentSamples(state.samples, COURSE_DURATION_MS)[0] ?? sample,
    sample,
  );
  const [firstFpm, secondFpm] = getVerticalSpeedsFpm(
    state.samples,
    settings.approachDurationS * MS_PER_SECOND,
  ) ?? [0, 0];
  return {
    sample,
    courseDeg,
    descentFpm: firstFpm < 0 && secondFpm < 0 ? -(firstFpm + secondFpm) / 2 : 0,
    heightFt,
    airfields: proximity.candidates.map((airfield) => ({
      ...airfield,
      heightFt: airfield.heightFt ?? heightFt,
      offCourseDeg: Math.abs(getAngleDifferenceDeg(courseDeg, getTrueBearingDeg(sample, airfield))),
    })),
  };
}

function isClimbing(samples: readonly Sample[]): boolean {
  return (getVerticalSpeedsFpm(samples, DOWNWIND_LEVEL_DURATION_MS)?.[1] ?? 0) > MAX_DOWNWIND_CLIMB_FPM;
}

function isOnDownwind(
  { state: { runwayAxis, samples } }: Transition,
  { sample, courseDeg, heightFt }: RecentPath,
): boolean {
  if (!runwayAxis || heightFt > MAX_CIRCUIT_HEIGHT_FT) return false;
  const { aheadNm, lateralNm } = getRunwayOffset(runwayAxis, sample);
  return (
    Math.abs(getAngleDifferenceDeg(runwayAxis.courseDeg + 180, courseDeg)) <= MAX_DOWNWIND_ANGLE_DEG &&
    lateralNm <= MAX_DOWNWIND_OFFSET_NM &&
    aheadNm <= MAX_DOWNWIND_AHEAD_NM &&
    aheadNm >= -CIRCUIT_RADIUS_NM &&
    !isClimbing(samples)
  );
}

export function isOnFinal({ airfields, descentFpm }: RecentPath): boolean {
  return (
    descentFpm > 0 &&
    airfields.some(
      ({ heightFt, distanceNm, radiusNm, offCourseDeg }) =>
        heightFt <= MAX_FINAL_HEIGHT_FT &&
        distanceNm <= Math.max(CIRCUIT_RADIUS_NM, radiusNm) &&
        offCourseDeg <= MAX_FINAL_ANGLE_DEG,
    )
  );
}

/** Returns true if the aircraft descended to the altitude `lowestFt` on base or final. */
export function hasDescendedOnBase(
  samples: readonly Sample[],
  { sample, heightFt }: RecentPath,
  lowestFt: number,
): boolean {
  const lowest = findLastSample(samples, ({ altitudeFt }) => (altitudeFt ?? Infinity) <= lowestFt);
  if (!lowest || heightFt - (sample.altitudeFt - lowestFt) > MAX_BASE_HEIGHT_FT) return false;
  const descent = getSamplesBetween(samples, lowest.timeMs - MS_PER_MINUTE, lowest.timeMs);
  return Math.max(...getAltitudesFt(descent)) - lowestFt >= MIN_BASE_DESCENT_FT;
}

function isStraightIn(
  { settings }: Transition,
  { speedKt }: AltitudeSample,
  { distanceNm, heightFt, offCourseDeg }: RelativeAirfield,
): boolean {
  return (
    offCourseDeg <= MAX_STRAIGHT_IN_ANGLE_DEG &&
    distanceNm <= Math.min(settings.approachDistanceNm, (speedKt * STRAIGHT_IN_LEAD_MS) / MS_PER_HOUR) &&
    heightFt >= distanceNm * MIN_GLIDE_PATH_FT_PER_NM &&
    heightFt <= Math.min(MAX_STRAIGHT_IN_HEIGHT_FT, distanceNm * MAX_GLIDE_PATH_FT_PER_NM)
  );
}

/** Returns the airfield at which the aircraft will probably land within a few minutes. */
export function findArrivalAirfield(
  transition: Transition,
  recentPath: RecentPath,
): RelativeAirfield | undefined {
  const { state, settings } = transition;
  const { sample, descentFpm, airfields } = recentPath;
  if (isOnDownwind(transition, recentPath)) return airfields[0];
  const descentRatio = descentFpm / settings.approachDescentFpm;
  return airfields.find((airfield) => {
    const isAligned = isStraightIn(transition, sample, airfield);
    const isJoined = airfield.heightFt <= MAX_JOINED_HEIGHT_FT;
    if (!isAligned && !(isJoined && airfield.distanceNm <= CIRCUIT_RADIUS_NM)) return false;
    const hasDescended =
      Math.max(...getAltitudesFt(state.samples)) - sample.altitudeFt >= MIN_JOINING_DESCENT_FT;
    if (descentRatio >= 1 && (hasDescended || (isAligned && isJoined))) return true;

    const hasSlowed =
      getSpeedBeforeKt(state.samples, sample) <= getMedianSpeedKt(state.samples) * MAX_ARRIVAL_SPEED_RATIO;
    if (airfield.heightFt <= MAX_BASE_HEIGHT_FT && descentRatio >= BASE_DESCENT_RATIO)
      return hasDescended || hasSlowed || state.runwayAxis !== null;
    // A circuit that is joined level, after an earlier descent.
    return (
      hasSlowed &&
      !state.runwayAxis &&
      airfield.distanceNm <= MAX_DOWNWIND_OFFSET_NM &&
      !isClimbing(state.samples)
    );
  });
}

/** Returns an airfield whose circuit the aircraft is closing on. */
export function findCircuitAhead({ airfields }: RecentPath): RelativeAirfield | undefined {
  return airfields.find(
    ({ distanceNm, heightFt, offCourseDeg }) =>
      heightFt <= MAX_CIRCUIT_HEIGHT_FT &&
      distanceNm <= MAX_CIRCUIT_DISTANCE_NM &&
      offCourseDeg <= MAX_FINAL_ANGLE_DEG,
  );
}
