import type { AppVisibility } from './appVisibility';
import type { BackendClient } from './backendClient';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { ConnectivityMonitor } from './connectivityMonitor';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { LinkOpener } from './linkOpener';
import type { LocationSource } from './locationSource';
import type { NotificationScheduler } from './notificationScheduler';
import type { PhotoPicker } from './photoPicker';
import type { ScreenWakeLock } from './screenWakeLock';
import type { SpeechSynthesizer } from './speechSynthesizer';

/** The subset of AsyncStorage that the app uses. Only a single `setItem` is assumed to be atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface AppServices {
  appVisibility: AppVisibility;
  backend: BackendClient;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: ConnectivityMonitor;
  createId: () => string;
  fileExchange: FileExchange;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  location: LocationSource;
  notifications: NotificationScheduler;
  photoPicker: PhotoPicker;
  /** Holds the copy from which the database recovers if `keyValueStore` loses its data. */
  replicaStore: FileStore;
  speech: SpeechSynthesizer;
  wakeLock: ScreenWakeLock;
}
