import { getGeoidHeightM } from '@chockmark/core/geo/geoid';
import { getDestination } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { createManualClock, DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createNativeNotifications } from '@chockmark/test/fakes/nativeNotifications';
import { EDMA, EDML } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, driveTo, flyLeg } from '@chockmark/test/scenarios/scenarios';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { readFlights } from './src/storage/flightRepository';
import { createDatabase } from './src/storage/openDatabase';
import { readTrack } from './src/storage/trackRepository';

const BATCH_SIZE = 5;
const CLUB_CHECKLISTS = `BEFORE START
Brakes ..... SET
Beacon ..... ON

AFTER TAKE-OFF
Flaps ..... UP
Fuel pump ..... OFF
Landing light ..... OFF

BEFORE LANDING
Mixture ..... RICH
Carburettor heat ..... ON`;
const INCOMING_FILE_URIS = {
  ios: 'file:///mock/document/Inbox/club.txt',
  android: 'content://mail/attachments/1',
};

let mockDevice;
let mockFileSystem;

jest.mock('@react-native-async-storage/async-storage', () => mockDevice.keyValueStore);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: (component) => (mockDevice.App = component),
}));
jest.mock('expo-audio', () => mockDevice.audio);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// Its own mock keeps the files in module state, which must outlive a module registry.
jest.mock('expo-file-system', () => (mockFileSystem ??= jest.requireActual('expo-file-system')));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasStartedLocationUpdatesAsync: async () => mockDevice.isTaskStarted,
  startLocationUpdatesAsync: async () => (mockDevice.isTaskStarted = true),
  stopLocationUpdatesAsync: async () => (mockDevice.isTaskStarted = false),
}));
jest.mock('expo-notifications', () => mockDevice.notifications.module);
jest.mock('expo-speech', () => ({
  async speak(text, { onStart, onDone }) {
    mockDevice.spokenTexts.push(text);
    await onStart();
    onDone();
  },
  stop: async () => undefined,
}));
jest.mock('expo-task-manager', () => ({ defineTask: (_name, task) => (mockDevice.executeTask = task) }));
// Loads the views at the first render, which saves that time in a headless start.
jest.mock('./src/navigation/AppRoot', () => ({
  AppRoot: () => jest.requireActual('./src/navigation/AppRoot').AppRoot(),
}));

/** Both platforms report ellipsoidal height to the task. A missing course is -1 on iOS and 0 on Android. */
function createTaskLocation(fix) {
  const missingValue = mockDevice.platform === 'ios' ? -1 : 0;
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

/** Evaluates the production entry in a new module registry. */
function startProcess(appState) {
  jest.resetModules();
  const { AppState, Platform } = jest.requireActual('react-native');
  AppState.currentState = appState;
  Platform.OS = mockDevice.platform;
  jest.requireActual('./index');
}

function killProcess(downtimeMs) {
  const restartMs = Date.now() + downtimeMs;
  jest.clearAllTimers();
  jest.setSystemTime(restartMs);
  mockDevice.notifications.removeListeners();
}

/** Launches the app with a checklist file from another app, imports it, starts a flight and leaves the app. */
async function importChecklistsAndStartFlight() {
  startProcess('active');
  const { AppState, Linking } = jest.requireActual('react-native');
  const { act, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
  // Loading the testing library reinstalls the fake timers.
  jest.setSystemTime(DEFAULT_START_TIME_MS);
  const file = new mockFileSystem.File(INCOMING_FILE_URIS[mockDevice.platform]);
  file.create({ intermediates: true });
  file.write(CLUB_CHECKLISTS);
  Linking.getInitialURL.mockResolvedValue(file.uri);

  const view = render(jest.requireActual('react').createElement(mockDevice.App));
  const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));
  await advanceTimers();
  for (const name of ['Import 3 checklists', 'Back', 'Start flight']) {
    await advanceTimers();
    await act(async () => fireEvent.press(view.getByRole('button', { name })));
    await advanceTimers();
  }
  view.unmount();
  AppState.currentState = 'background';
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
}

/** Delivers and removes the leading `fixes` until `isDone`. Android runs no timers in the background. */
async function deliverFixesUntil(fixes, isDone) {
  while (!isDone()) {
    const locations = fixes.splice(0, BATCH_SIZE).map(createTaskLocation);
    if (locations.length === 0) throw new Error(`fixes ended before ${isDone}`);
    const delayMs = locations.at(-1).timestamp - Date.now();
    if (delayMs < 0) continue;
    if (mockDevice.platform === 'ios') await jest.advanceTimersByTimeAsync(delayMs);
    else jest.setSystemTime(Date.now() + delayMs);
    await mockDevice.executeTask({ data: { locations }, error: null });
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** Waits out the guards against a double tap first. */
async function pressNotificationButton(titlePattern, buttonTitle) {
  jest.setSystemTime(Date.now() + 2000);
  mockDevice.notifications.pressButton(titlePattern, buttonTitle);
  await jest.advanceTimersByTimeAsync(0);
}

async function readStoredFlights(fileStore) {
  const database = createDatabase(mockDevice.keyValueStore, createManualClock(), fileStore);
  await database.loadManifest();
  return readFlights(database);
}

// With a cold cache, the first test also transforms every module of the entry.
jest.setTimeout(180_000);
afterEach(() => jest.useRealTimers());

it.each(['ios', 'android'])(
  '%s: imports a file, and flies it behind another app through a kill',
  async (platform) => {
    const notifications = createNativeNotifications();
    const { findDisplayed } = notifications;
    const settings = { readAloudEnabled: true, speechPacing: 'wait', timerIntervalMinutes: 5 };
    mockDevice = {
      platform,
      notifications,
      audio: { setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() },
      isTaskStarted: false,
      keyValueStore: await createSeededStore({
        aircraft: [{ ...createTestAircraft({ lowWing: true }), checklists: [] }],
        settings,
      }),
      spokenTexts: [],
    };
    const flight = flyLeg(createParkedAircraft({ startTimeMs: DEFAULT_START_TIME_MS }), EDML, 480);
    const fixes = [...driveTo(flight, getDestination(EDML, 0, 4), 25).fixes];
    jest.useFakeTimers();
    const logWarning = jest.spyOn(console, 'warn').mockImplementation();

    await importChecklistsAndStartFlight();
    expect(mockDevice.isTaskStarted).toBe(true);

    await deliverFixesUntil(fixes, () => findDisplayed(/AFTER TAKE-OFF/));
    expect(findDisplayed(/AFTER TAKE-OFF/).content).toMatchObject({
      body: expect.stringMatching(/^Flaps/),
      sound: true,
    });
    expect(mockDevice.spokenTexts.at(-1)).toMatch(/flaps.*up/i);
    expect(mockDevice.audio.setIsAudioActiveAsync.mock.calls.length > 0).toBe(platform === 'ios');
    await pressNotificationButton(/AFTER TAKE-OFF/, 'Check');
    expect(findDisplayed(/AFTER TAKE-OFF/).content).toMatchObject({
      body: expect.stringMatching(/^Fuel pump/),
      sound: false,
    });
    expect(mockDevice.spokenTexts.at(-1)).toMatch(/fuel pump/i);
    await pressNotificationButton(/AFTER TAKE-OFF/, 'All done');
    expect(findDisplayed(/AFTER TAKE-OFF/)).toBeUndefined();

    await deliverFixesUntil(fixes, () => findDisplayed(/Switch tank|Recording has stopped/));
    expect(mockDevice.spokenTexts).toContain('Switch fuel tank');
    await pressNotificationButton(/Switch tank/, 'Switched');
    expect(findDisplayed(/Switch tank|Recording has stopped/)).toBeUndefined();

    killProcess(3 * MS_PER_MINUTE);
    expect(findDisplayed(/Recording has stopped/)).toBeDefined();
    startProcess('background');
    await deliverFixesUntil(fixes, () => findDisplayed(/BEFORE LANDING/));
    expect(findDisplayed(/Recording has stopped/)).toBeUndefined();
    expect(mockDevice.spokenTexts.at(-1)).toMatch(/mixture.*rich/i);

    await deliverFixesUntil(fixes, () => findDisplayed(/Still recording/));
    await pressNotificationButton(/Still recording/, 'End flight');
    expect([mockDevice.isTaskStarted, findDisplayed(/./), notifications.pending.size]).toEqual([
      false,
      undefined,
      0,
    ]);

    const { expoFileStore } = jest.requireActual('./src/services/fileStore');
    const flights = await readStoredFlights();
    expect(flights).toMatchObject([
      { depIdent: 'EDMA', arrIdent: 'EDML', landingCount: 1, goAroundCount: 0 },
    ]);
    const track = await readTrack({ fileStore: expoFileStore }, flights[0].trackPath);
    expect(track[0].altitudeM).toBeCloseTo(EDMA.elevationFt * METERS_PER_FOOT, 0);
    mockDevice.keyValueStore.entries.clear();
    expect(await readStoredFlights(expoFileStore)).toEqual(flights);
    expect(logWarning.mock.calls.filter(([message]) => /failed/.test(message))).toEqual([]);
  },
);
