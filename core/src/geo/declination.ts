import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import { normalizeDegrees, type Position } from './position';

const METERS_PER_KM = 1000;

/** The bundled World Magnetic Model. Outside its validity, values are extrapolated. */
export const MAGNETIC_MODEL = { name: `WMM${MODEL_EPOCH}`, lastValidYear: MODEL_VALID_UNTIL - 1 } as const;

/** Returns the magnetic declination (variation): positive where magnetic north lies east of true north. */
export function getDeclinationDeg(position: Position, altitudeM: number, timeMs: number): number {
  return magvar(position.lat, position.lon, altitudeM / METERS_PER_KM, new Date(timeMs));
}

/** Returns the magnetic direction in [0, 360). `declinationDeg` is east-positive, so it is subtracted. */
export function convertTrueToMagnetic(trueDeg: number, declinationDeg: number): number {
  return normalizeDegrees(trueDeg - declinationDeg);
}
