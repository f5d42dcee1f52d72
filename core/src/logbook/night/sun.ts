import type { Position } from '@chockmark/core/geo/position';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import { getPosition } from 'suncalc';

/** suncalc adds this constant refraction to every altitude below the horizon. Twilight is defined without it. */
const HORIZON_REFRACTION_DEG = 0.484;
const CIVIL_TWILIGHT_DEPRESSION_DEG = 6;
/** The upper limb touches the horizon: solar radius plus standard refraction. */
const SUNSET_DEPRESSION_DEG = 0.833;

export type NightPredicate = (timestamp: number, position: Position) => boolean;

/** Unlike the times of sunset and dusk, the angle below the horizon also exists in polar day and night. */
function getSunDepressionDeg(timestamp: number, { lat, lon }: Position): number {
  return HORIZON_REFRACTION_DEG - getPosition(new Date(timestamp), lat, lon).altitude;
}

/** Returns how far the sun is below the limit of civil twilight: positive at night, negative by day. */
export function getNightMarginDeg(timestamp: number, position: Position): number {
  return getSunDepressionDeg(timestamp, position) - CIVIL_TWILIGHT_DEPRESSION_DEG;
}

/** Returns whether `timestamp` is between the end of evening and the start of morning civil twilight. */
export function isNight(timestamp: number, position: Position): boolean {
  return getNightMarginDeg(timestamp, position) > 0;
}

/** Returns whether it is night, at least one hour after sunset and at least one hour before sunrise. */
export function isFaaRecencyNight(timestamp: number, position: Position): boolean {
  return (
    isNight(timestamp, position) &&
    getSunDepressionDeg(timestamp - MS_PER_HOUR, position) > SUNSET_DEPRESSION_DEG &&
    getSunDepressionDeg(timestamp + MS_PER_HOUR, position) > SUNSET_DEPRESSION_DEG
  );
}
