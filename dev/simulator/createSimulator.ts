import type { GpsFix } from '@chockmark/core/geo/fix';
import { createBrowserServices } from '@chockmark/dev/browser/browserServices';
import { writeDemoData } from '@chockmark/dev/demo/writeDemoData';
import { Mutex } from 'async-mutex';
import { createStore, get, set } from 'idb-keyval';

import type { AppServices } from '@/services/appServices';
import { fetchMailbox, postFailureMode } from './fakeBackendControl';
import { createScenarioTrack } from './scenarioCatalog';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import type { SimulatorApi, SimulatorState } from './simulatorApi';
import { createSimulatorStore } from './simulatorStore';
import { createTrack, type Track } from './track';
import { TrackPlayer } from './trackPlayer';

const REAL_TIME_STEP_MS = 200;
/** Browsers throttle timers in a hidden tab and stop them in standby. The excess is not simulated. */
const MAX_REAL_TIME_STEP_MS = 2000;
const TRACK_KEY = 'track';

/** `?startTime=2026-05-02T09:00:00Z` starts a new browser profile paused at that time. */
function readStartTimeMs(): number | null {
  const startTime = new URLSearchParams(window.location.search).get('startTime');
  if (startTime === null) return null;
  const startTimeMs = Date.parse(startTime);
  if (Number.isNaN(startTimeMs)) throw new RangeError(`startTime must be an ISO 8601 time, got ${startTime}`);
  return startTimeMs;
}

function readState(device: SimulatedDevice, player: TrackPlayer): SimulatorState {
  const { clock, haptics, linkOpener, location, notifications, speech, wakeLock } = device.services;
  return {
    nowMs: clock.getNowMs(),
    playback: player.getPlaybackState(),
    switches: device.getSwitches(),
    backendUrl: device.getBackendUrl(),
    locationMode: location.getMode(),
    isWakeLockHeld: wakeLock.isHeld(),
    vibrationCount: haptics.vibrations.length,
    spokenTexts: [...speech.spokenTexts],
    openedLinks: [...linkOpener.openedLinks],
    notifications: {
      pending: [...notifications.pending.values()],
      displayed: [...notifications.displayed.values()],
      delivered: [...notifications.delivered],
    },
    printedDocuments: [...device.printedDocuments],
  };
}

function startRealTimeLoop(player: TrackPlayer, mutex: Mutex): void {
  let previousTimeMs = performance.now();
  setInterval(() => {
    if (mutex.isLocked()) return;
    const realMs = Math.min(performance.now() - previousTimeMs, MAX_REAL_TIME_STEP_MS);
    previousTimeMs = performance.now();
    void mutex.runExclusive(() => player.followRealTime(realMs));
  }, REAL_TIME_STEP_MS);
}

async function restartWithDemoData(services: AppServices): Promise<void> {
  await writeDemoData(services);
  // The running app holds the previous manifest, and must not write it back before the page unloads.
  services.keyValueStore.setItem = () => new Promise(() => undefined);
  window.location.assign('/');
}

export function createSimulator(): { api: SimulatorApi; services: AppServices } {
  const store = createSimulatorStore(localStorage, readStartTimeMs());
  // A clock that follows real time catches up with the time during which the page was closed.
  store.setState(({ status, nowMs }) => ({
    nowMs: status === 'standing' ? Math.max(nowMs, Date.now()) : nowMs,
  }));
  const device = createSimulatedDevice(store);
  const services = createBrowserServices(device);
  const player = new TrackPlayer(store, device);
  // A long track would exhaust localStorage, which also holds the app's data.
  const trackStore = createStore('chockmark-simulator', 'tracks');
  const mutex = new Mutex();

  async function storeTrack(track: Track): Promise<void> {
    await set(TRACK_KEY, track, trackStore);
    player.loadTrack(track);
  }

  function loadFixes(fixes: readonly GpsFix[], trackName = 'Custom track'): Promise<void> {
    return mutex.runExclusive(() => storeTrack(createTrack(trackName, fixes)));
  }

  async function startPlayback(): Promise<void> {
    if (player.getPlaybackState().trackName === null) await storeTrack(createScenarioTrack('cross-country'));
    player.play();
  }

  void mutex.runExclusive(async () => player.restoreTrack((await get<Track>(TRACK_KEY, trackStore)) ?? null));
  startRealTimeLoop(player, mutex);

  const api: SimulatorApi = {
    loadFixes,
    loadScenario: (name) => mutex.runExclusive(() => storeTrack(createScenarioTrack(name))),
    play: () => mutex.runExclusive(startPlayback),
    pause: () => mutex.runExclusive(() => player.pause()),
    setSpeedFactor: (speedFactor) => player.setSpeedFactor(speedFactor),
    advance: (simulatedMs) => mutex.runExclusive(() => player.advance(simulatedMs)),
    advanceToEnd: () => mutex.runExclusive(() => player.advanceToEnd()),
    skipTime: (simulatedMs) => mutex.runExclusive(() => player.skipTime(simulatedMs)),
    setSwitches: device.setSwitches,
    pressNotificationAction: device.services.notifications.pressAction,
    setBackendUrl: (backendUrl) => store.setState({ backendUrl }),
    getState: () => readState(device, player),
    loadDemoData: () => mutex.runExclusive(() => restartWithDemoData(services)),
    getMailbox: () => fetchMailbox(device.getBackendUrl()),
    setMailFailureMode: (failureMode) => postFailureMode(device.getBackendUrl(), failureMode),
  };
  return { api, services };
}
