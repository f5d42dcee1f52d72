import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackStatus, SimulatorSwitches } from './simulatorApi';

export interface PersistedState {
  nowMs: number;
  status: PlaybackStatus;
  speedFactor: number;
  /** Simulated time of the track's first fix, or null until playback starts. */
  trackStartMs: number | null;
  switches: SimulatorSwitches;
  backendUrl: string | null;
}

export type SimulatorStore = StoreApi<PersistedState>;

const DEFAULT_SWITCHES: SimulatorSwitches = {
  isGpsLost: false,
  isAccuracyPoor: false,
  locationAccess: 'granted',
  hasBackgroundAccess: true,
  notificationAccess: 'granted',
  hasPhotoAccess: true,
  isAppVisible: true,
  isMovingMapInstalled: true,
  isConnected: true,
  isStorageFailing: false,
  isSpeechFailing: false,
};

/** With a `startTimeMs` the clock starts paused. State found in `storage` takes precedence. */
export function createSimulatorStore(storage: StateStorage, startTimeMs: number | null): SimulatorStore {
  const initialState: PersistedState = {
    nowMs: startTimeMs ?? Date.now(),
    status: startTimeMs === null ? 'standing' : 'paused',
    speedFactor: 20,
    trackStartMs: null,
    switches: DEFAULT_SWITCHES,
    backendUrl: null,
  };
  return createStore(
    persist(() => initialState, { name: 'simulator', storage: createJSONStorage(() => storage) }),
  );
}
