import type { NavigationValues } from '@chockmark/core/geo/navigation';
import { METERS_PER_FOOT, METERS_PER_NM } from '@chockmark/core/geo/units';

/** The length of `nearestAirfields` that gives an elevation for an airfield without one. */
export const GLIDE_AIRFIELD_COUNT = 5;

/** A microlight can be this slow in a headwind, but then is not also this low. */
const MAX_GROUND_SPEED_KT = 25;
const MAX_GROUND_HEIGHT_FT = 300;

/** An unknown elevation counts as the lowest known one nearby, else as sea level, which favours a long glide. */
function getHeightAboveNearestFt({ altitudeFt, nearestAirfields }: NavigationValues): number | null {
  if (altitudeFt === null) return null;
  const knownElevationsFt = nearestAirfields.flatMap(({ airfield }) => airfield.elevationFt ?? []);
  const lowestElevationFt = knownElevationsFt.length > 0 ? Math.min(...knownElevationsFt) : 0;
  return altitudeFt - (nearestAirfields[0]?.airfield.elevationFt ?? lowestElevationFt);
}

export function isAircraftOnGround(values: NavigationValues): boolean {
  return (
    (values.groundSpeedKt ?? Infinity) < MAX_GROUND_SPEED_KT &&
    (getHeightAboveNearestFt(values) ?? Infinity) < MAX_GROUND_HEIGHT_FT
  );
}

/**
 * True if a straight glide in still air ends before the nearest airfield. False does not mean that the
 * airfield can be reached, because wind, terrain and turns are unknown.
 */
export function isNearestBeyondGlide(values: NavigationValues, glideRatio: number | null): boolean {
  const [nearest] = values.nearestAirfields;
  const heightFt = getHeightAboveNearestFt(values);
  if (!nearest || glideRatio === null || heightFt === null || isAircraftOnGround(values)) return false;
  return nearest.distanceNm * METERS_PER_NM > heightFt * METERS_PER_FOOT * glideRatio;
}
