import type { SimulatedDevice } from '@chockmark/dev/simulator/simulatedDevice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/services/appServices';
import { expoClipboard } from '@/services/clipboard';
import { type ConnectivityMonitor, createNetInfoConnectivityMonitor } from '@/services/connectivityMonitor';
import { createHttpBackendClient } from '@/services/httpBackendClient';
import { expoPhotoPicker } from '@/services/photoPicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { createIndexedDbFileStore } from './indexedDbFileStore';

/** Reports a connection only while all `monitors` do. */
function combineMonitors(monitors: readonly ConnectivityMonitor[]): ConnectivityMonitor {
  return {
    subscribe(listener) {
      const states = new Map<ConnectivityMonitor, boolean>();
      const unsubscribers = monitors.map((monitor) =>
        monitor.subscribe((isConnected) => {
          states.set(monitor, isConnected);
          if (states.size === monitors.length) listener([...states.values()].every(Boolean));
        }),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Real adapters where they work in a browser, subject to the simulator's switches, and fakes for the rest. */
export function createBrowserServices(device: SimulatedDevice): AppServices {
  const { getSwitches } = device;

  function assertStorageWritable(): void {
    if (getSwitches().isStorageFailing) throw new Error('Write rejected, because isStorageFailing is true');
  }

  const fileStore = createIndexedDbFileStore(assertStorageWritable);
  return {
    ...device.services,
    backend: createHttpBackendClient({
      getBaseUrl: device.getBackendUrl,
      async fetch(url, init) {
        if (!getSwitches().isConnected) throw new TypeError('Request rejected, because isConnected is false');
        return fetch(url, init);
      },
    }),
    clipboard: expoClipboard,
    connectivity: combineMonitors([createNetInfoConnectivityMonitor(), device.services.connectivity]),
    createId: randomUUID,
    fileExchange: createBrowserFileExchange((document) => device.printedDocuments.push(document)),
    fileStore,
    keyValueStore: {
      ...AsyncStorage,
      async setItem(key, value) {
        assertStorageWritable();
        await AsyncStorage.setItem(key, value);
      },
    },
    photoPicker: {
      ...expoPhotoPicker,
      pickPhoto: async (source) =>
        getSwitches().hasPhotoAccess ? expoPhotoPicker.pickPhoto(source) : { status: 'denied' },
    },
    replicaStore: fileStore,
  };
}
