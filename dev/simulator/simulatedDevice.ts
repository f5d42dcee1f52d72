import type { GpsFix } from '@chockmark/core/geo/fix';
import { DEFAULT_FAKE_BACKEND_PORT, FAKE_BACKEND_HOST } from '@chockmark/dev/backend/controlApi';
import { createFakeServices, type FakeServices } from '@chockmark/test/fakes/fakeServices';
import { createManualClock } from '@chockmark/test/fakes/manualClock';

import { getSystemUtcOffsetMinutes } from '@/services/clock';
import type { PrintableDocument } from '@/services/fileExchange';
import type { SimulatorSwitches } from './simulatorApi';
import type { SimulatorStore } from './simulatorStore';

const FAKE_BACKEND_URL =
  process.env.EXPO_PUBLIC_FAKE_BACKEND_URL ?? `http://${FAKE_BACKEND_HOST}:${DEFAULT_FAKE_BACKEND_PORT}`;
const UTTERANCE_DURATION_MS = 2000;
const POOR_ACCURACY = { hAccM: 120, vAccM: 180 };
const ACCESS_SWITCHES = ['locationAccess', 'hasBackgroundAccess', 'notificationAccess'] as const;

export interface SimulatedDevice {
  services: FakeServices;
  printedDocuments: PrintableDocument[];
  getBackendUrl(): string;
  getSwitches(): SimulatorSwitches;
  setSwitches(changes: Partial<SimulatorSwitches>): void;
  /** Passes `fixes` to the app as the receiver would report them under the current switches. */
  receiveFixes(fixes: readonly GpsFix[]): Promise<void>;
}

function applySwitches(services: FakeServices, switches: SimulatorSwitches): void {
  services.location.access = switches.locationAccess;
  services.location.hasBackgroundAccess = switches.hasBackgroundAccess;
  services.notifications.access = switches.notificationAccess;
  services.linkOpener.isTargetInstalled = switches.isMovingMapInstalled;
  services.speech.isFailing = switches.isSpeechFailing;
  services.connectivity.setConnected(switches.isConnected);
  services.appVisibility.setVisible(switches.isAppVisible);
}

function observeAccessRequests<Access>(
  service: { requestAccess(): Promise<Access> },
  onAnswer: (access: Access) => void,
): void {
  const { requestAccess } = service;
  service.requestAccess = async () => {
    const access = await requestAccess();
    onAnswer(access);
    return access;
  };
}

export function createSimulatedDevice(store: SimulatorStore): SimulatedDevice {
  const clock = {
    ...createManualClock(store.getState().nowMs),
    getUtcOffsetMinutes: getSystemUtcOffsetMinutes,
  };
  const services = createFakeServices({ clock });
  services.speech.utteranceDurationMs = UTTERANCE_DURATION_MS;
  applySwitches(services, store.getState().switches);

  function getSwitches(): SimulatorSwitches {
    return store.getState().switches;
  }

  function storeSwitches(changes: Partial<SimulatorSwitches>): void {
    store.setState({ switches: { ...getSwitches(), ...changes } });
  }

  observeAccessRequests(services.location, (locationAccess) => storeSwitches({ locationAccess }));
  observeAccessRequests(services.notifications, (notificationAccess) =>
    storeSwitches({ notificationAccess }),
  );

  return {
    services,
    printedDocuments: [],
    getBackendUrl: () => store.getState().backendUrl ?? FAKE_BACKEND_URL,
    getSwitches,
    setSwitches(changes) {
      const previousSwitches = getSwitches();
      storeSwitches(changes);
      const switches = getSwitches();
      // A phone sends no event for a changed access; the app reads it when the pilot returns from the settings.
      if (ACCESS_SWITCHES.some((name) => switches[name] !== previousSwitches[name])) {
        services.appVisibility.setVisible(false);
      }
      applySwitches(services, switches);
    },
    async receiveFixes(fixes) {
      const { isGpsLost, isAccuracyPoor } = getSwitches();
      if (isGpsLost) return;
      await services.location.deliverFixes(
        isAccuracyPoor ? fixes.map((fix) => ({ ...fix, ...POOR_ACCURACY })) : fixes,
      );
    },
  };
}
