import { getGeoidHeightM } from '@chockmark/core/geo/geoid';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { createRuntime } from './src/runtime/runtime';
import { readFlights } from './src/storage/flightRepository';
import { createDatabase } from './src/storage/openDatabase';
import { readTrack } from './src/storage/trackRepository';

const BATCH_SIZE = 5;
const mockDefineTask = jest.fn();
const mockScheduleNotification = jest.fn();
let mockKeyValueStore;

jest.mock('./src/navigation/AppRoot', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => mockKeyValueStore);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: mockDefineTask }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  setNotificationCategoryAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: {},
  scheduleNotificationAsync: mockScheduleNotification,
  setNotificationChannelAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

/** Both platforms report ellipsoidal height to the task. A missing course is -1 on iOS and 0 on Android. */
function createTaskLocation(fix, platform) {
  const missingValue = platform === 'ios' ? -1 : 0;
  const coords = {
    latitude: fix.lat,
    longitude: fix.lon,
    altitude: fix.altitudeM + getGeoidHeightM(fix),
    speed: fix.speedMps,
    heading: fix.speedMps > 0 ? fix.courseDegTrue : missingValue,
    accuracy: 5,
    altitudeAccuracy: 8,
  };
  return { coords, timestamp: fix.timestamp };
}

/** Evaluates the production entry in a new module registry, and returns the executor of its task. */
function startHeadless(platform) {
  jest.resetModules();
  const { AppState, Platform } = jest.requireActual('react-native');
  AppState.currentState = 'background';
  Platform.OS = platform;
  jest.requireActual('./index');
  return mockDefineTask.mock.lastCall[1];
}

// With a cold cache, the first test also transforms every module of the entry.
jest.setTimeout(120_000);
afterEach(() => jest.useRealTimers());

it.each(['ios', 'android'])(
  'logs a whole flight that the %s task delivers with no view mounted',
  async (platform) => {
    const aircraft = createTestAircraft();
    mockKeyValueStore = await createSeededStore({ aircraft: [aircraft] });
    mockScheduleNotification.mockClear();
    const services = createFakeServices({ keyValueStore: mockKeyValueStore });
    await createRuntime(services).recorder.startRecording(aircraft.id);
    const startTimeMs = services.clock.getNowMs();
    const { fixes } = createCircuitScenario({ startTimeMs, touchAndGoCount: 1 });

    jest.useFakeTimers({ now: startTimeMs });
    const executeTask = startHeadless(platform);
    for (let index = 0; index < fixes.length; index += BATCH_SIZE) {
      const locations = fixes
        .slice(index, index + BATCH_SIZE)
        .map((fix) => createTaskLocation(fix, platform));
      jest.setSystemTime(locations.at(-1).timestamp);
      await executeTask({ data: { locations }, error: null });
    }

    const database = createDatabase(mockKeyValueStore, services.clock);
    await database.loadManifest();
    const flights = await readFlights(database);
    expect(flights).toMatchObject([
      { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2, goAroundCount: 0, reviewReasons: [] },
    ]);
    const { expoFileStore } = jest.requireActual('./src/services/fileStore');
    const track = await readTrack({ fileStore: expoFileStore }, flights[0].trackPath);
    expect(track![0].altitudeM).toBe(Math.round(EDMA.elevationFt * METERS_PER_FOOT));
    expect(JSON.stringify(mockScheduleNotification.mock.calls)).toMatch(/after take-off.*before landing/i);
  },
);
