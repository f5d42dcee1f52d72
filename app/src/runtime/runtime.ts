import { useEmergencyStore } from '@/features/emergency/store/emergencyStore';
import { FlightRecorder } from '@/features/flight/services/flightRecorder';
import { createOutbox, type Outbox } from '@/features/mail/services/outbox';
import type { AppServices } from '@/services/appServices';
import { type BaseRuntime, createBaseRuntime } from './baseRuntime';

/** The app without its views. A headless background start uses nothing else. */
export interface AppRuntime extends BaseRuntime {
  recorder: FlightRecorder;
  outbox: Outbox;
  /** Resolves once the first screen can be rendered. After a failure, the next call tries again. */
  waitUntilReady: () => Promise<void>;
}

export function createRuntime(services: AppServices): AppRuntime {
  const base = createBaseRuntime(services);
  const recorder = new FlightRecorder(base, useEmergencyStore);
  return { ...base, recorder, outbox: createOutbox(base), waitUntilReady: recorder.waitUntilRestored };
}
