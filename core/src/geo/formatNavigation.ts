import { MISSING_VALUE } from '@chockmark/core/text/formatValues';

import { formatDirection } from './navigation';
import type { Position } from './position';
import { convertFromNm, type DistanceUnit } from './units';

type OptionalNumber = number | null | undefined;

/** From this distance on, a decimal place is noise. */
const MIN_WHOLE_DISTANCE = 99.95;
const MINUTE_TENTHS_PER_DEGREE = 600;

/** Rounds `value` and groups its thousands: `3,150`. */
export function formatWholeNumber(value: OptionalNumber): string {
  return typeof value === 'number'
    ? String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',')
    : MISSING_VALUE;
}

export function formatDistance(distanceNm: OptionalNumber, unit: DistanceUnit): string {
  if (typeof distanceNm !== 'number') return MISSING_VALUE;
  const distance = convertFromNm(distanceNm, unit);
  return distance < MIN_WHOLE_DISTANCE ? distance.toFixed(1) : formatWholeNumber(distance);
}

export function formatSpeed(speedKt: OptionalNumber, unit: DistanceUnit): string {
  return formatWholeNumber(speedKt && convertFromNm(speedKt, unit));
}

export function formatBearing(directionDeg: OptionalNumber): string {
  return typeof directionDeg === 'number' ? formatDirection(directionDeg) : MISSING_VALUE;
}

/** Rounds before it splits off the degrees, so that the minutes never read 60.0. */
function formatCoordinate(valueDeg: number, hemispheres: string, degreeDigitCount: number): string {
  const minuteTenths = Math.round(Math.abs(valueDeg) * MINUTE_TENTHS_PER_DEGREE);
  const degrees = String(Math.floor(minuteTenths / MINUTE_TENTHS_PER_DEGREE)).padStart(degreeDigitCount, '0');
  const minutes = ((minuteTenths % MINUTE_TENTHS_PER_DEGREE) / 10).toFixed(1).padStart(4, '0');
  return `${hemispheres.charAt(valueDeg < 0 ? 1 : 0)}\u00a0${degrees}°${minutes}'`;
}

/** Returns degrees and decimal minutes: `N 48°27.1' E 011°01.7'`. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatCoordinate(lat, 'NS', 2)} ${formatCoordinate(lon, 'EW', 3)}`;
}
