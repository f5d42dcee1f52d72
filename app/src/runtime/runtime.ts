import type { AppServices } from '@/services/appServices';
import { type BaseRuntime, createBaseRuntime } from './baseRuntime';
import { Cockpit } from './cockpit/cockpit';
import { Voice } from './cockpit/voice';
import { restoreEmergency } from './emergencyPersistence';
import { useEmergencyStore } from './emergencyStore';
import { createOutbox, type Outbox } from './outbox/outbox';
import { Recorder } from './recorder/recorder';

/** The app without its views. A headless background start uses nothing else. */
export interface AppRuntime extends BaseRuntime {
  recorder: Recorder;
  outbox: Outbox;
  voice: Voice;
  cockpit: Cockpit;
  /** Resolves once the first screen can be rendered. After a failure, the next call tries again. */
  waitUntilReady: () => Promise<void>;
}

export function createRuntime(services: AppServices): AppRuntime {
  const pendingEmergency = restoreEmergency(services);
  const base = createBaseRuntime(services);
  const recorder = new Recorder(base);
  const voice = new Voice(base);
  return {
    ...base,
    recorder,
    outbox: createOutbox(base),
    voice,
    cockpit: new Cockpit(base, recorder, voice, useEmergencyStore),
    waitUntilReady: async () => {
      await pendingEmergency;
      await recorder.waitUntilRestored();
    },
  };
}
