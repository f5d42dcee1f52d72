import type { Position } from './position';

/** One GPS measurement. A value that the receiver did not report is null. */
export interface GpsFix extends Position {
  /** Measurement time in epoch milliseconds. */
  timestamp: number;
  /** Altitude above mean sea level; adapters convert ellipsoidal heights. */
  altitudeM: number | null;
  speedMps: number | null;
  courseDegTrue: number | null;
  hAccM: number | null;
  vAccM: number | null;
}

/** A larger horizontal error pauses detection and greys the navigation values. */
const MAX_HORIZONTAL_ERROR_M = 50;

export function isFixAccurate(fix: GpsFix): boolean {
  return fix.hAccM === null || (fix.hAccM >= 0 && fix.hAccM <= MAX_HORIZONTAL_ERROR_M);
}
