import type { GpsFix } from '@chockmark/core/geo/fix';
import { getDestination } from '@chockmark/core/geo/position';
import { METERS_PER_NM } from '@chockmark/core/geo/units';

export interface ReceiverOptions {
  seed: number;
  intervalS?: number;
  /** 1 is a typical phone: 3 m of altitude drift, 2 m of position noise and 0.3 m/s of speed noise. */
  noiseLevel?: number;
  altitudeOffsetM?: number;
  reportsSpeed?: boolean;
}

const ALTITUDE_DRIFT_TIME_CONSTANT_S = 60;

/** Returns a seeded generator (linear congruential) of uniform noise with mean 0 and standard deviation 1. */
function createNoiseGenerator(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state / 2 ** 32 - 0.5) * Math.sqrt(12);
  };
}

/** Returns what a real receiver would report for the exact 1 Hz `fixes`. */
export function degradeFixes(fixes: readonly GpsFix[], options: ReceiverOptions): GpsFix[] {
  const { seed, intervalS = 1, noiseLevel = 1, altitudeOffsetM = 0, reportsSpeed = true } = options;
  const getUnitNoise = createNoiseGenerator(seed);
  const getNoise = (standardDeviation: number): number => standardDeviation * noiseLevel * getUnitNoise();
  const decay = Math.exp(-intervalS / ALTITUDE_DRIFT_TIME_CONSTANT_S);
  let driftM = 0;
  return fixes
    .filter((_fix, index) => index % intervalS === 0)
    .map((fix) => {
      driftM = decay * driftM + Math.sqrt(1 - decay ** 2) * getNoise(3);
      return {
        ...fix,
        ...getDestination(fix, 180 * getUnitNoise(), getNoise(2) / METERS_PER_NM),
        altitudeM: fix.altitudeM === null ? null : fix.altitudeM + altitudeOffsetM + driftM,
        speedMps: reportsSpeed && fix.speedMps !== null ? Math.max(0, fix.speedMps + getNoise(0.3)) : null,
      };
    });
}
