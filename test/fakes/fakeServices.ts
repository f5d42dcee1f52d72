import type { AppServices } from '@/services/appServices';
import { createFakeBackendClient, type FakeBackendClient } from './fakeBackendClient';
import {
  createFakeAppVisibility,
  createFakeConnectivityMonitor,
  type FakeAppVisibility,
  type FakeConnectivityMonitor,
} from './fakeDeviceState';
import { createFakeFileExchange, type FakeFileExchange } from './fakeFileExchange';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memoryKeyValueStore';
import { createRecordingNotifications, type RecordingNotifications } from './recordingNotifications';
import {
  createRecordingClipboard,
  createRecordingHaptics,
  createRecordingLinkOpener,
  createRecordingWakeLock,
  type RecordingClipboard,
  type RecordingHaptics,
  type RecordingLinkOpener,
  type RecordingWakeLock,
} from './recordingOutputs';
import { createRecordingSpeech, type RecordingSpeech } from './recordingSpeech';
import { createReplayLocationSource, type ReplayLocationSource } from './replayLocationSource';

export interface FakeServices extends AppServices {
  appVisibility: FakeAppVisibility;
  backend: FakeBackendClient;
  clipboard: RecordingClipboard;
  clock: ManualClock;
  connectivity: FakeConnectivityMonitor;
  fileExchange: FakeFileExchange;
  fileStore: MemoryFileStore;
  haptics: RecordingHaptics;
  keyValueStore: MemoryKeyValueStore;
  linkOpener: RecordingLinkOpener;
  location: ReplayLocationSource;
  notifications: RecordingNotifications;
  photoPicker: FakePhotoPicker;
  replicaStore: MemoryFileStore;
  speech: RecordingSpeech;
  wakeLock: RecordingWakeLock;
}

// Shared by all instances, so that ids stay unique when a test relaunches the app on the same stores.
let idCount = 0;

/** To simulate a relaunch, pass the previous `keyValueStore`, `fileStore` and `clock` as `overrides`. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { clock = createManualClock(), appVisibility = createFakeAppVisibility() } = overrides;
  return {
    appVisibility,
    backend: createFakeBackendClient(),
    clipboard: createRecordingClipboard(),
    clock,
    connectivity: createFakeConnectivityMonitor(),
    createId: () => `id-${++idCount}`,
    fileExchange: createFakeFileExchange(),
    fileStore: createMemoryFileStore(),
    haptics: createRecordingHaptics(),
    keyValueStore: createMemoryKeyValueStore(),
    linkOpener: createRecordingLinkOpener(),
    location: createReplayLocationSource(clock, appVisibility),
    notifications: createRecordingNotifications(clock, appVisibility),
    photoPicker: createFakePhotoPicker(),
    replicaStore: createMemoryFileStore(),
    speech: createRecordingSpeech(clock),
    wakeLock: createRecordingWakeLock(),
    ...overrides,
  };
}
