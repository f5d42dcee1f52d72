import type { AppVisibility } from './app-visibility/appVisibility';
import type { BackendClient } from './backend/backendClient';
import type { Clipboard } from './clipboard/clipboard';
import type { Clock } from './clock/clock';
import type { ConnectivityMonitor } from './connectivity/connectivityMonitor';
import type { FileExchange } from './files/fileExchange';
import type { FileStore } from './files/fileStore';
import type { Haptics } from './haptics/haptics';
import type { KeyValueStore } from './key-value/keyValueStore';
import type { LinkOpener } from './links/linkOpener';
import type { LocationSource } from './location/locationSource';
import type { NotificationScheduler } from './notifications/notificationScheduler';
import type { PhotoPicker } from './photos/photoPicker';
import type { SpeechSynthesizer } from './speech/speechSynthesizer';
import type { ScreenWakeLock } from './wake-lock/screenWakeLock';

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
  speech: SpeechSynthesizer;
  wakeLock: ScreenWakeLock;
}
