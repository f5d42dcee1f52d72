import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { convertLocation } from './convertLocation';

jest.mock('@chockmark/core/geo/geoid', () => ({
  convertEllipsoidalToMsl: (_position, heightM) => heightM - 45,
}));

function createLocation(coords = {}) {
  const defaults = {
    latitude: 48.35,
    longitude: 11.79,
    altitude: 498.2,
    speed: 40,
    heading: 82,
    accuracy: 5,
    altitudeAccuracy: 8,
  };
  return { timestamp: 1777712400000.4, coords: { ...defaults, ...coords } };
}

describe('convertLocation', () => {
  it('maps every measurement and rounds the fractional iOS timestamp', () => {
    expect(convertLocation(createLocation(), 'ios', 'watch')).toEqual({
      lat: 48.35,
      lon: 11.79,
      altitudeM: 498.2,
      speedMps: 40,
      courseDegTrue: 82,
      hAccM: 5,
      vAccM: 8,
      timestamp: 1777712400000,
    });
  });

  it.each([
    ['android', 'watch', 498.2],
    ['android', 'task', 498.2],
    ['ios', 'task', 498.2],
    ['ios', 'watch', 453.2],
  ] as const)('gives 1,487 ft MSL for the %s %s altitude %d m', (platform, api, altitude) => {
    const fix = convertLocation(createLocation({ altitude }), platform, api);
    expect(Math.round(fix!.altitudeM! / METERS_PER_FOOT)).toBe(1487);
  });

  it('maps the negative values of iOS to null', () => {
    const location = createLocation({ speed: -1, heading: -1, altitude: 0, altitudeAccuracy: -1 });
    expect(convertLocation(location, 'ios', 'task')).toMatchObject({
      speedMps: null,
      courseDegTrue: null,
      altitudeM: null,
      vAccM: null,
    });
  });

  it('rejects a position that iOS marks as invalid', () => {
    expect(convertLocation(createLocation({ accuracy: -1 }), 'ios', 'task')).toBeNull();
  });

  it('maps the missing values of Android to null, and keeps a speed of 0', () => {
    const location = createLocation({ speed: 0, heading: 0, altitude: 0, altitudeAccuracy: 0, accuracy: 0 });
    expect(convertLocation(location, 'android', 'task')).toMatchObject({
      speedMps: 0,
      courseDegTrue: null,
      altitudeM: null,
      hAccM: null,
      vAccM: null,
    });
  });

  it('keeps an Android course due north and a measured ellipsoidal height of 0', () => {
    const location = createLocation({ heading: 0, altitude: 0 });
    expect(convertLocation(location, 'android', 'task')).toMatchObject({ courseDegTrue: 0, altitudeM: -45 });
  });

  it('keeps the altitude on Android 7, which reports no vertical accuracy', () => {
    const location = createLocation({ altitude: 545, altitudeAccuracy: null });
    expect(convertLocation(location, 'android', 'watch')).toMatchObject({ altitudeM: 500, vAccM: null });
  });
});

describe('altitude datum in the installed expo-location', () => {
  const packageDirectory = path.dirname(require.resolve('expo-location/package.json'));

  it.each([
    ['ios/EXLocation.m', '@"altitude": @(location.ellipsoidalAltitude)'],
    ['ios/LocationUtils.swift', '"altitude": location.altitude'],
    [
      'android/src/main/java/expo/modules/location/records/LocationResults.kt',
      'altitude = location.altitude,',
    ],
  ])('is unchanged in %s', (sourcePath, expectedLine) => {
    expect(readFileSync(path.join(packageDirectory, sourcePath), 'utf8')).toContain(expectedLine);
  });
});
