declare module 'magvar' {
  /** Returns the east-positive declination in degrees. `when` is a date or a decimal year. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date | number): number;
  /** Decimal years that bound the validity of the model. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
}
