import { type GpsFix, isFixAccurate } from '@chockmark/core/geo/fix';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

import type { Sample } from './detectorState';
import {
  findLastSample,
  getMeanSpeedKt,
  getMedian,
  getRecentSamples,
  getSamplesBetween,
  getVerticalSpeedFpm,
  hasAltitude,
  mapIntervals,
  MAX_CONTINUOUS_INTERVAL_MS,
  roundToFraction,
  type TimedPoint,
} from './sampleHistory';

/** Keeps every second fix of a 1 Hz receiver despite jitter. The shortest runway event lasts 10 s. */
export const MIN_SAMPLE_INTERVAL_MS = 1750;
/** With the new interval this covers three, whose median is immune to one wrong position or timestamp. */
const SPEED_MEDIAN_DURATION_MS = 3500;
/** Some recorders stamp a fix up to 1 s late. Over this baseline, that changes a speed by less than a landing does. */
const FLYING_SPEED_BASELINE_MS = 7500;
const MIN_FLYING_SPEED_KT = 30;
/** Android reports a missing speed as 0. It is false if the position moves faster than jitter can. */
const ZERO_SPEED_KT = 1;
const MAX_JITTER_SPEED_KT = 8;
const JITTER_DURATION_MS = 11_000;
/** A real stop shows as a latest interval below this share of the median speed, and at taxi speed. */
const MAX_BRAKING_SPEED_RATIO = 0.6;
const MAX_BRAKING_SPEED_KT = 15;
/** Android reports a missing altitude as 0 too. It is credible only after an altitude this near sea level. */
const SEA_LEVEL_TOLERANCE_FT = 100;
/** A manoeuvre deviates from the extrapolated altitude by less than the noise plus the rate times the interval. */
const ALTITUDE_NOISE_FT = 40;
const MAX_ALTITUDE_DEVIATION_FT_PER_S = 35;
/** A spike decays within this time, so an altitude that persists longer is accepted. */
const MAX_SPIKE_DURATION_MS = 12_000;
/** Values beyond these bounds are receiver faults. */
const MAX_SPEED_MPS = 500;
const MAX_ALTITUDE_M = 30_000;

function isAltitudeSpike(samples: readonly Sample[], timeMs: number, altitudeFt: number): boolean {
  const recent = getRecentSamples(samples, MAX_SPIKE_DURATION_MS).filter(hasAltitude);
  const [beforeLast, last] = [recent.at(-2), recent.at(-1)];
  if (!beforeLast || !last || timeMs - last.timeMs > MAX_SPIKE_DURATION_MS) return false;
  // An interval this long may contain an accepted jump, which is no trend to extrapolate.
  if (last.timeMs - beforeLast.timeMs > MAX_SPIKE_DURATION_MS) return false;
  const trendFt = (getVerticalSpeedFpm(beforeLast, last) * (timeMs - last.timeMs)) / MS_PER_MINUTE;
  const changeFt = altitudeFt - last.altitudeFt;
  const intervalS = (timeMs - (samples.at(-1) ?? last).timeMs) / MS_PER_SECOND;
  const deviationFt = Math.min(Math.abs(changeFt), Math.abs(changeFt - trendFt));
  return deviationFt > ALTITUDE_NOISE_FT + MAX_ALTITUDE_DEVIATION_FT_PER_S * intervalS;
}

function getAltitudeFt(samples: readonly Sample[], { altitudeM, vAccM, timestamp }: GpsFix): number | null {
  if (altitudeM === null || !(Math.abs(altitudeM) < MAX_ALTITUDE_M) || (vAccM ?? 0) < 0) return null;
  if (altitudeM === 0) {
    const lastAltitudeFt = findLastSample(samples, hasAltitude)?.altitudeFt ?? Infinity;
    if (Math.abs(lastAltitudeFt) > SEA_LEVEL_TOLERANCE_FT) return null;
  }
  const altitudeFt = roundToFraction(altitudeM / METERS_PER_FOOT, 1);
  return isAltitudeSpike(samples, timestamp, altitudeFt) ? null : altitudeFt;
}

function deriveSpeedKt(samples: readonly Sample[], previous: Sample, point: TimedPoint): number {
  const baselineStart = findLastSample(
    samples,
    ({ timeMs }) => point.timeMs - timeMs >= FLYING_SPEED_BASELINE_MS,
  );
  const flyingSpeedKt =
    baselineStart && point.timeMs - baselineStart.timeMs <= MAX_CONTINUOUS_INTERVAL_MS
      ? getMeanSpeedKt(baselineStart, point)
      : 0;
  if (flyingSpeedKt >= MIN_FLYING_SPEED_KT) return flyingSpeedKt;

  const isDense = point.timeMs - previous.timeMs <= SPEED_MEDIAN_DURATION_MS;
  const earlierSamples = isDense ? getRecentSamples(samples, SPEED_MEDIAN_DURATION_MS) : [];
  const speedKt = getMedian([
    ...mapIntervals(earlierSamples, getMeanSpeedKt),
    getMeanSpeedKt(previous, point),
  ]);
  if (speedKt > MAX_JITTER_SPEED_KT) return speedKt;
  // Jitter moves the position from fix to fix, but yields little displacement over a longer time.
  const origin = getSamplesBetween(
    getRecentSamples(samples, JITTER_DURATION_MS),
    point.timeMs - JITTER_DURATION_MS,
    Infinity,
  )[0];
  return Math.min(speedKt, getMeanSpeedKt(origin ?? previous, point));
}

function getSpeedKt(samples: readonly Sample[], point: TimedPoint, speedMps: number | null): number {
  const reportedKt =
    speedMps !== null && speedMps >= 0 && speedMps < MAX_SPEED_MPS ? speedMps / MPS_PER_KT : null;
  const previous = samples.at(-1);
  if (!previous || (reportedKt !== null && reportedKt >= ZERO_SPEED_KT)) return reportedKt ?? 0;
  const meanSpeedKt = getMeanSpeedKt(previous, point);
  if (point.timeMs - previous.timeMs > MAX_CONTINUOUS_INTERVAL_MS) return reportedKt ?? meanSpeedKt;
  const derivedKt = deriveSpeedKt(samples, previous, point);
  const hasBraked = meanSpeedKt <= Math.min(derivedKt * MAX_BRAKING_SPEED_RATIO, MAX_BRAKING_SPEED_KT);
  const isMoving = derivedKt > MAX_JITTER_SPEED_KT && !hasBraked;
  return reportedKt === null || isMoving ? derivedKt : reportedKt;
}

/** Returns the sample that `fix` adds to `samples`, or null if it is inaccurate or too soon. */
export function normalizeFix(samples: readonly Sample[], fix: GpsFix): Sample | null {
  if (fix.timestamp - (samples.at(-1)?.timeMs ?? -Infinity) < MIN_SAMPLE_INTERVAL_MS) return null;
  if (!isFixAccurate(fix)) return null;
  const point = {
    lat: roundToFraction(fix.lat, 1e6),
    lon: roundToFraction(fix.lon, 1e6),
    timeMs: fix.timestamp,
    altitudeFt: getAltitudeFt(samples, fix),
  };
  return { ...point, speedKt: roundToFraction(getSpeedKt(samples, point, fix.speedMps), 10) };
}
