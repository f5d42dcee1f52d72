import { MISSING_VALUE } from '@chockmark/core/text/formatValues';

import { formatDirection } from './navigation';
import { convertFromNm, type DistanceUnit } from './units';

type OptionalNumber = number | null | undefined;

/** From this distance on, a decimal place is noise. */
const MIN_WHOLE_DISTANCE = 99.95;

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
