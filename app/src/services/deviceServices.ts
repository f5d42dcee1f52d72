import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appStateVisibility } from './app-visibility/appStateVisibility';
import type { AppServices } from './appServices';
import { createHttpBackendClient } from './backend/httpBackendClient';
import { expoClipboard } from './clipboard/expoClipboard';
import { createSystemClock } from './clock/systemClock';
import { createNetInfoConnectivityMonitor } from './connectivity/netInfoConnectivityMonitor';
import { expoFileExchange } from './files/expoFileExchange';
import { expoFileStore } from './files/expoFileStore';
import { expoHaptics } from './haptics/expoHaptics';
import { systemLinkOpener } from './links/systemLinkOpener';
import { createExpoLocationSource, type ExpoLocationSource } from './location/expoLocationSource';
import {
  createExpoNotificationScheduler,
  type ExpoNotificationScheduler,
} from './notifications/expoNotificationScheduler';
import { expoPhotoPicker } from './photos/expoPhotoPicker';
import { createExpoSpeechSynthesizer } from './speech/expoSpeechSynthesizer';
import { createExpoScreenWakeLock } from './wake-lock/expoScreenWakeLock';

export interface DeviceServices extends AppServices {
  location: ExpoLocationSource;
  notifications: ExpoNotificationScheduler;
}

/** Without a `backendUrl`, everything works except share codes and mail. */
export function createDeviceServices(backendUrl: string | undefined): DeviceServices {
  const clock = createSystemClock();
  return {
    appVisibility: appStateVisibility,
    backend: createHttpBackendClient({ getBaseUrl: () => backendUrl }),
    clipboard: expoClipboard,
    clock,
    connectivity: createNetInfoConnectivityMonitor(),
    createId: randomUUID,
    fileExchange: expoFileExchange,
    fileStore: expoFileStore,
    haptics: expoHaptics,
    keyValueStore: AsyncStorage,
    linkOpener: systemLinkOpener,
    location: createExpoLocationSource(),
    notifications: createExpoNotificationScheduler(clock),
    photoPicker: expoPhotoPicker,
    speech: createExpoSpeechSynthesizer(),
    wakeLock: createExpoScreenWakeLock(),
  };
}
