export const SPEED_NAMES = ['rotate', 'climb', 'approach', 'flapLimit', 'bestGlide'] as const;
export type SpeedName = (typeof SPEED_NAMES)[number];

export const SPEED_LABELS: Record<SpeedName, string> = {
  rotate: 'Rotate',
  climb: 'Climb',
  approach: 'Approach',
  flapLimit: 'Flap limit',
  bestGlide: 'Best glide',
};

export const AIRSPEED_UNITS = ['kt', 'mph', 'km/h'] as const;
export type AirspeedUnit = (typeof AIRSPEED_UNITS)[number];

export interface AircraftSpeeds {
  /** Indicated airspeeds in `speedUnit`. A speed that the pilot has not entered is absent. */
  speeds: Partial<Record<SpeedName, number>>;
  speedUnit: AirspeedUnit;
}

/** Returns `68 kt`, or null if the speed is not set. */
export function formatAircraftSpeed(
  { speeds, speedUnit }: AircraftSpeeds,
  speedName: SpeedName,
): string | null {
  const speed = speeds[speedName];
  return speed === undefined ? null : `${speed} ${speedUnit}`;
}
