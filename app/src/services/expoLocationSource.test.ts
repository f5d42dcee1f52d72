import * as Location from 'expo-location';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { createExpoLocationSource, LOCATION_TASK_NAME } from './expoLocationSource';

jest.mock('@/utils/errors');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => mockSystem.areServicesEnabled,
  getForegroundPermissionsAsync: async () => mockSystem.permission,
  requestForegroundPermissionsAsync: async () => (mockSystem.permission = { status: 'granted' }),
  hasStartedLocationUpdatesAsync: async () => mockSystem.isTaskStarted,
  stopLocationUpdatesAsync: async () => (mockSystem.isTaskStarted = false),
  startLocationUpdatesAsync: jest.fn(async () => (mockSystem.isTaskStarted = true)),
  watchPositionAsync: jest.fn(async (_options, onLocation, onError) => {
    const watch = { onLocation, onError };
    mockSystem.watches.push(watch);
    return { remove: () => mockSystem.watches.splice(mockSystem.watches.indexOf(watch), 1) };
  }),
}));

let mockSystem;

function createSource(systemOverrides = {}) {
  mockSystem = {
    areServicesEnabled: true,
    permission: { status: 'granted' },
    isTaskStarted: false,
    watches: [],
    ...systemOverrides,
  };
  const source = createExpoLocationSource();
  const listener = jest.fn().mockResolvedValue(undefined);
  source.setFixListener(listener);
  return { source, listener };
}

/** At EDDM, where the geoid is about 45 m above the ellipsoid. */
function createLocation(timestamp) {
  const coords = {
    latitude: 48.3538,
    longitude: 11.7861,
    altitude: 498,
    speed: 0,
    heading: 0,
    accuracy: 5,
    altitudeAccuracy: 8,
  };
  return { timestamp, coords };
}

beforeEach(() => jest.clearAllMocks());

describe('access', () => {
  it.each([
    ['granted', { permission: { status: 'granted', ios: { scope: 'whenInUse', accuracy: 'full' } } }],
    ['granted', { permission: { status: 'granted', android: { accuracy: 'fine' } } }],
    ['approximate', { permission: { status: 'granted', ios: { scope: 'whenInUse', accuracy: 'reduced' } } }],
    ['approximate', { permission: { status: 'granted', android: { accuracy: 'coarse' } } }],
    ['undetermined', { permission: { status: 'undetermined', android: { accuracy: 'none' } } }],
    ['denied', { permission: { status: 'denied' } }],
    ['services-disabled', { permission: { status: 'denied' }, areServicesEnabled: false }],
  ])('is %s for %j', async (expectedAccess, system) => {
    const { source } = createSource(system);
    expect(await source.getAccess()).toBe(expectedAccess);
    expect(await source.setMode('background')).toBe(expectedAccess === 'granted' ? 'background' : 'off');
  });

  it('returns the answer to the prompt', async () => {
    const { source } = createSource({ permission: { status: 'undetermined' } });
    expect(await source.requestAccess()).toBe('granted');
  });
});

describe('setMode', () => {
  it('starts the task with options that keep fixes coming for a parked aircraft', async () => {
    await createSource().source.setMode('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Airborne,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
  });

  it('leaves exactly the last requested source active after concurrent calls', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom('off', 'foreground', 'background'), { minLength: 1 }),
        fc.boolean(),
        async (modes, isTaskStarted) => {
          const { source } = createSource({ isTaskStarted });
          expect(await Promise.all(modes.map((mode) => source.setMode(mode)))).toEqual(modes);
          expect(mockSystem.isTaskStarted).toBe(modes.at(-1) === 'background');
          expect(mockSystem.watches).toHaveLength(modes.at(-1) === 'foreground' ? 1 : 0);
        },
      ),
    ));

  it('does not restart a running task', async () => {
    const { source } = createSource();
    await source.setMode('background');
    await source.setMode('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('falls back to the watch if the task cannot start, and retries at the next call', async () => {
    const { source } = createSource();
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('not allowed'));
    expect(await source.setMode('background')).toBe('foreground');
    expect(await source.setMode('background')).toBe('background');
    expect(mockSystem.watches).toHaveLength(0);
  });

  it('keeps the running task when Android rejects a start from a headless process', async () => {
    const { source } = createSource({ isTaskStarted: true });
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('not allowed'));
    expect(await source.setMode('background')).toBe('background');
    expect(mockSystem).toMatchObject({ isTaskStarted: true, watches: [] });
  });

  it('starts a restored task once more, so that it regains its foreground service', async () => {
    const { source } = createSource({ isTaskStarted: true });
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('not allowed'));
    for (let callCount = 0; callCount < 3; callCount++) await source.setMode('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  it('returns off instead of rejecting if the watch cannot start', async () => {
    const { source } = createSource();
    jest.mocked(Location.watchPositionAsync).mockRejectedValueOnce(new Error('unavailable'));
    expect(await source.setMode('foreground')).toBe('off');
  });

  it('replaces a watch that has reported an error', async () => {
    const { source } = createSource();
    await source.setMode('foreground');
    mockSystem.watches[0].onError('Location is unavailable');
    await source.setMode('foreground');
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
    expect(mockSystem.watches).toHaveLength(1);
  });
});

describe('delivery', () => {
  it.each([
    ['ios', 498],
    ['android', 453],
  ] as const)('converts a watch altitude on %s to %d m MSL', async (platform, expectedAltitudeM) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { source, listener } = createSource();
    await source.setMode('foreground');
    mockSystem.watches[0].onLocation(createLocation(1000));
    expect(Math.abs(listener.mock.calls[0][0][0].altitudeM - expectedAltitudeM)).toBeLessThan(1);
  });

  it('delivers a task batch in timestamp order without setMode, and waits for the listener', async () => {
    const { source } = createSource();
    const timestamps = [];
    source.setFixListener(async (fixes) => {
      await new Promise(setImmediate);
      timestamps.push(...fixes.map((fix) => fix.timestamp));
    });
    await source.handleTaskEvent({
      data: { locations: [3000, 1000, 2000].map(createLocation) },
      error: null,
    });
    expect(timestamps).toEqual([1000, 2000, 3000]);
  });

  it('ignores a task event that has only an error', async () => {
    const { source, listener } = createSource();
    await source.handleTaskEvent({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    expect(listener).not.toHaveBeenCalled();
  });
});
