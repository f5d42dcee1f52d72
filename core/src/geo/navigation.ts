import type { FindNearestAirfields, NearbyAirfield } from '@chockmark/core/airfields/airfield';
import { MS_PER_DAY } from '@chockmark/core/time/units';

import { convertTrueToMagnetic, getDeclinationDeg } from './declination';
import { type GpsFix, isFixAccurate } from './fix';
import { getDistanceNm, getTrueBearingDeg } from './position';
import { METERS_PER_FOOT, MPS_PER_KT } from './units';

export interface AirfieldBearing extends NearbyAirfield {
  /** From the fix to the airfield, with the declination at the fix. */
  magneticBearingDeg: number;
}

/** Unrounded values. A value that the fix does not provide is null. */
export interface NavigationValues {
  /** False if the horizontal error is so large that the values are displayed greyed. */
  isAccurate: boolean;
  groundSpeedKt: number | null;
  magneticTrackDeg: number | null;
  altitudeFt: number | null;
  nearestAirfields: AirfieldBearing[];
}

export type GetNavigationValues = (fix: GpsFix, airfieldCount: number) => NavigationValues;

/** Below this speed, the course that a receiver reports is position noise. */
const MIN_TRACK_SPEED_KT = 2;

/** Outside the polar regions, declination changes by a small fraction of a degree within these bounds. */
const DECLINATION_REUSE_DISTANCE_NM = 2;
const DECLINATION_REUSE_DURATION_MS = MS_PER_DAY;

/** Evaluating the magnetic model is the most expensive step per fix, so its last result is cached. */
function createDeclinationCache(): (fix: GpsFix) => number {
  let cached: { fix: GpsFix; declinationDeg: number } | undefined;
  return (fix) => {
    if (
      cached === undefined ||
      getDistanceNm(cached.fix, fix) > DECLINATION_REUSE_DISTANCE_NM ||
      Math.abs(fix.timestamp - cached.fix.timestamp) > DECLINATION_REUSE_DURATION_MS
    ) {
      cached = { fix, declinationDeg: getDeclinationDeg(fix, fix.altitudeM ?? 0, fix.timestamp) };
    }
    return cached.declinationDeg;
  };
}

/**
 * Returns the function that derives the displayed values from a fix. Keep it across fixes, because it
 * caches the declination. `findNearest` is null while the airfield table is still loading.
 */
export function createNavigationCalculator(findNearest: FindNearestAirfields | null): GetNavigationValues {
  const getCachedDeclinationDeg = createDeclinationCache();
  return (fix, airfieldCount) => {
    const declinationDeg = getCachedDeclinationDeg(fix);
    const groundSpeedKt = fix.speedMps === null ? null : fix.speedMps / MPS_PER_KT;
    const isStationary = groundSpeedKt !== null && groundSpeedKt < MIN_TRACK_SPEED_KT;
    return {
      isAccurate: isFixAccurate(fix),
      groundSpeedKt,
      magneticTrackDeg:
        fix.courseDegTrue === null || isStationary
          ? null
          : convertTrueToMagnetic(fix.courseDegTrue, declinationDeg),
      altitudeFt: fix.altitudeM === null ? null : fix.altitudeM / METERS_PER_FOOT,
      nearestAirfields: (findNearest?.(fix, airfieldCount) ?? []).map(({ airfield, distanceNm }) => ({
        airfield,
        distanceNm,
        magneticBearingDeg: convertTrueToMagnetic(getTrueBearingDeg(fix, airfield), declinationDeg),
      })),
    };
  };
}

/** Formats a direction in [0, 360) as pilots read it: three digits, with north as `360°`. */
export function formatDirection(directionDeg: number): string {
  return `${String(Math.round(directionDeg) || 360).padStart(3, '0')}°`;
}
