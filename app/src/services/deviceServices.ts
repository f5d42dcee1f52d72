import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from './appServices';
import { appStateVisibility } from './appVisibility';
import { expoClipboard } from './clipboard';
import { createSystemClock } from './clock';
import { createNetInfoConnectivityMonitor } from './connectivityMonitor';
import { expoFileExchange } from './expoFileExchange';
import { createExpoLocationSource, type ExpoLocationSource } from './expoLocationSource';
import { createExpoNotificationScheduler, type ExpoNotificationScheduler } from './expoNotificationScheduler';
import { expoFileStore } from './fileStore';
import { expoHaptics } from './haptics';
import { createHttpBackendClient } from './httpBackendClient';
import { systemLinkOpener } from './linkOpener';
import { expoPhotoPicker } from './photoPicker';
import { createExpoScreenWakeLock } from './screenWakeLock';
import { createExpoSpeechSynthesizer } from './speechSynthesizer';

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
    replicaStore: expoFileStore,
    speech: createExpoSpeechSynthesizer(),
    wakeLock: createExpoScreenWakeLock(),
  };
}
