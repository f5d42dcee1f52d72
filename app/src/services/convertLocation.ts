import type { GpsFix } from '@chockmark/core/geo/fix';
import { convertEllipsoidalToMsl } from '@chockmark/core/geo/geoid';
import type { LocationObject, LocationObjectCoords } from 'expo-location';

/** `watch` is `watchPositionAsync`, and `task` is `startLocationUpdatesAsync`. */
export type LocationApi = 'watch' | 'task';

type Measurements = Omit<GpsFix, 'lat' | 'lon' | 'timestamp'>;

function readNonNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function readPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** Core Location marks an invalid value as negative, and an invalid altitude by its accuracy. */
function readIosMeasurements(coords: LocationObjectCoords): Measurements {
  const vAccM = readPositive(coords.altitudeAccuracy);
  return {
    altitudeM: vAccM === null ? null : coords.altitude,
    speedMps: readNonNegative(coords.speed),
    courseDegTrue: readNonNegative(coords.heading),
    hAccM: coords.accuracy,
    vAccM,
  };
}

/**
 * expo-location reports every missing Android value as 0. A speed of 0 is kept, because it is also
 * what a parked aircraft reports; detection checks it against the change of position.
 */
function readAndroidMeasurements(coords: LocationObjectCoords): Measurements {
  const vAccM = readPositive(coords.altitudeAccuracy);
  return {
    altitudeM: coords.altitude === 0 && vAccM === null ? null : coords.altitude,
    speedMps: coords.speed,
    courseDegTrue: coords.heading === 0 && coords.speed === 0 ? null : coords.heading,
    hAccM: readPositive(coords.accuracy),
    vAccM,
  };
}

/** Returns null for a location whose position iOS marks as invalid. */
export function convertLocation(
  { coords, timestamp }: LocationObject,
  platform: string,
  api: LocationApi,
): GpsFix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  const fix: GpsFix = {
    lat: coords.latitude,
    lon: coords.longitude,
    timestamp: Math.round(timestamp),
    ...(platform === 'ios' ? readIosMeasurements(coords) : readAndroidMeasurements(coords)),
  };
  // Contrary to expo-location's type docs, the iOS watch reports MSL (ios/LocationUtils.swift), while
  // the iOS task (ios/EXLocation.m) and Android report ellipsoidal height. A test checks both files.
  const isMsl = platform === 'ios' && api === 'watch';
  if (isMsl || fix.altitudeM === null) return fix;
  return { ...fix, altitudeM: convertEllipsoidalToMsl(fix, fix.altitudeM) };
}
