export const METERS_PER_NM = 1852;
export const METERS_PER_FOOT = 0.3048;
export const MPS_PER_KT = METERS_PER_NM / 3600;

export const DISTANCE_UNITS = ['nm', 'sm', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const SPEED_UNIT_LABELS: Record<DistanceUnit, string> = { nm: 'kt', sm: 'mph', km: 'km/h' };

const UNITS_PER_NM: Record<DistanceUnit, number> = { nm: 1, sm: 1.15078, km: 1.852 };

/** Converts nautical miles to `unit`, or knots to `unit` per hour. */
export function convertFromNm(valueNm: number, unit: DistanceUnit): number {
  return valueNm * UNITS_PER_NM[unit];
}
