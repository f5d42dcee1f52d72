/** WGS 84 coordinates in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

const EARTH_MEAN_RADIUS_NM = 3440.0695;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(angleDeg: number): number {
  return angleDeg * RADIANS_PER_DEGREE;
}

/** Maps `angleDeg` to the range [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in the range [-180, 180). */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the great-circle distance (haversine formula). */
export function getDistanceNm(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLatProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_MEAN_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing in degrees true, in the range [0, 360). */
export function getTrueBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position `distanceNm` from `origin` on the great circle with initial `trueBearingDeg`. */
export function getDestination(origin: Position, trueBearingDeg: number, distanceNm: number): Position {
  const arc = distanceNm / EARTH_MEAN_RADIUS_NM;
  const bearing = toRadians(trueBearingDeg);
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: getAngleDifferenceDeg(0, origin.lon + deltaLon / RADIANS_PER_DEGREE),
  };
}
