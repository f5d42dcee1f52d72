/** Each function takes the chronological samples that end at a touchdown, or at the lowest point of a go-around. */
import { getAngleDifferenceDeg, getDistanceNm } from '@chockmark/core/geo/position';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { findQuantile, type HeightSample, MAX_POINT_SPACING_MS, selectTrailing } from './trackSamples';

/** The aircraft is established on final at the top, and has not begun to flare at the bottom. */
export const FINAL_BAND = { topFt: 300, bottomFt: 100 };
export const PROFILE_LENGTH_NM = 1.5;

/** A go-around from above the band's bottom is measured down to this height above its lowest point. */
const LEVEL_OFF_HEIGHT_FT = 20;
const MIN_BAND_HEIGHT_FT = 100;
const MIN_BAND_SAMPLE_COUNT = 4;
/** A step between two samples beyond the noise plus the rate is a receiver fault. */
const ALTITUDE_STEP_LIMIT = { noiseFt: 30, rateFpm: 2500 };
const DOWNWIND = {
  maxCourseErrorDeg: 30,
  minDurationMs: 15_000,
  maxAgeMs: 5 * MS_PER_MINUTE,
  minHeightFt: 200,
  maxHeightFt: 2000,
  /** A track has more points near the ground, which would otherwise outweigh the higher ones. */
  minSpacingMs: 4500,
};

export interface FinalFigures {
  groundSpeedKt: number;
  sinkRateFpm: number;
}

export interface ProfilePoint {
  /** Along the flown path to its end. */
  distanceNm: number;
  heightFt: number;
}

function isContinuous(earlier: HeightSample, later: HeightSample): boolean {
  const intervalMs = later.timestamp - earlier.timestamp;
  const maxStepFt = ALTITUDE_STEP_LIMIT.noiseFt + (ALTITUDE_STEP_LIMIT.rateFpm * intervalMs) / MS_PER_MINUTE;
  return intervalMs <= MAX_POINT_SPACING_MS && Math.abs(later.heightFt - earlier.heightFt) <= maxStepFt;
}

function getCrossingMs(above: HeightSample, below: HeightSample, heightFt: number): number {
  const fraction = (above.heightFt - heightFt) / (above.heightFt - below.heightFt);
  return above.timestamp + fraction * (below.timestamp - above.timestamp);
}

/** Returns the means over the last descent through `FINAL_BAND`, or null if the samples do not cover one. */
export function measureFinal(samples: readonly HeightSample[]): FinalFigures | null {
  const lowSampleCount = selectTrailing(samples, ({ heightFt }) => heightFt < FINAL_BAND.topFt).length;
  if (lowSampleCount === samples.length) return null;
  const descent = samples.slice(-lowSampleCount - 1);
  const lowestFt =
    findQuantile(
      descent.map(({ heightFt }) => heightFt),
      0,
    ) ?? 0;
  const bottomFt = Math.max(FINAL_BAND.bottomFt, lowestFt + LEVEL_OFF_HEIGHT_FT);
  const band = descent.slice(0, descent.findIndex(({ heightFt }) => heightFt < bottomFt) + 1);
  const [first, second, beforeLast, last] = [0, 1, -2, -1].map((index) => band.at(index));
  const isSupported =
    FINAL_BAND.topFt - bottomFt >= MIN_BAND_HEIGHT_FT &&
    band.length >= MIN_BAND_SAMPLE_COUNT &&
    band.every((sample, index) => isContinuous(band[index - 1] ?? sample, sample));
  if (!first || !second || !beforeLast || !last || !isSupported) return null;

  const durationMs =
    getCrossingMs(beforeLast, last, bottomFt) - getCrossingMs(first, second, FINAL_BAND.topFt);
  const speedsKt = band.slice(1, -1).map(({ speedKt }) => speedKt);
  return {
    groundSpeedKt: speedsKt.reduce((sum, speedKt) => sum + speedKt) / speedsKt.length,
    sinkRateFpm: ((FINAL_BAND.topFt - bottomFt) * MS_PER_MINUTE) / durationMs,
  };
}

/**
 * Returns the height of the last downwind leg, or null after a straight-in approach or a base join. The upper
 * quartile excludes the end of the climb and the start of the descent.
 */
export function measureCircuitHeightFt(
  samples: readonly HeightSample[],
  finalCourseDeg: number,
): number | null {
  const startMs = (samples.at(-1)?.timestamp ?? 0) - DOWNWIND.maxAgeMs;
  let leg: HeightSample[] = [];
  let lastDownwind: HeightSample[] = [];
  for (const sample of samples.filter(({ timestamp }) => timestamp >= startMs)) {
    const courseErrorDeg = Math.abs(getAngleDifferenceDeg(finalCourseDeg + 180, sample.courseDeg));
    if (courseErrorDeg > DOWNWIND.maxCourseErrorDeg || sample.heightFt < DOWNWIND.minHeightFt) leg = [];
    else if (sample.timestamp - (leg.at(-1)?.timestamp ?? 0) >= DOWNWIND.minSpacingMs) leg.push(sample);
    if (sample.timestamp - (leg[0] ?? sample).timestamp >= DOWNWIND.minDurationMs) lastDownwind = leg;
  }
  const downwindHeightFt = findQuantile(
    lastDownwind.map(({ heightFt }) => heightFt),
    0.75,
  );
  return downwindHeightFt !== null && downwindHeightFt <= DOWNWIND.maxHeightFt ? downwindHeightFt : null;
}

/** Returns the heights over the last `PROFILE_LENGTH_NM`, from the end back to the first gap or altitude jump. */
export function getApproachProfile(samples: readonly HeightSample[], endDistanceNm: number): ProfilePoint[] {
  const profile: ProfilePoint[] = [];
  let distanceNm = endDistanceNm;
  let later: HeightSample | undefined;
  for (const sample of [...samples].reverse()) {
    distanceNm += getDistanceNm(sample, later ?? sample);
    if (distanceNm > PROFILE_LENGTH_NM || !isContinuous(sample, later ?? sample)) break;
    profile.push({ distanceNm, heightFt: sample.heightFt });
    later = sample;
  }
  return profile;
}
