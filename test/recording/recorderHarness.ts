import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { createFakeServices, type FakeServices } from '@chockmark/test/fakes/fakeServices';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { createManualClock } from '@chockmark/test/fakes/manualClock';
import { createMemoryFileStore } from '@chockmark/test/fakes/memoryFileStore';
import { createMemoryKeyValueStore } from '@chockmark/test/fakes/memoryKeyValueStore';
import { createSeededStore, createTestAircraft, type SeedData } from '@chockmark/test/storage/seedDatabase';
import { createStore } from 'zustand/vanilla';

import { type BaseRuntime, createBaseRuntime } from '@/runtime/baseRuntime';
import { Cockpit } from '@/runtime/cockpit/cockpit';
import { selectRunnerContext } from '@/runtime/cockpit/cockpitSelectors';
import { Voice } from '@/runtime/cockpit/voice';
import { Recorder } from '@/runtime/recorder/recorder';
import { changeFlights, readFlights } from '@/storage/flightRepository';

/** One process of the app on fake services, without a view. */
export class RecorderHarness {
  readonly emergencyStore = createStore(() => ({ isOpen: false }));
  readonly runtime: BaseRuntime;
  readonly recorder: Recorder;
  readonly voice: Voice;
  readonly cockpit: Cockpit;

  constructor(readonly services: FakeServices) {
    this.runtime = createBaseRuntime(services);
    this.recorder = new Recorder(this.runtime);
    this.voice = new Voice(this.runtime);
    this.cockpit = new Cockpit(this.runtime, this.recorder, this.voice, this.emergencyStore);
  }

  getRecording(): RecordingState | null {
    return this.recorder.store.getState().recording;
  }

  findChecklist(title: string): Checklist | undefined {
    const recording = this.getRecording();
    const sequence = recording
      ? selectRunnerContext(this.runtime.database.store.getState(), recording).checklists
      : [];
    return sequence.find((checklist) => checklist.title === title);
  }

  /** Returns the log, oldest flight first. */
  async readLoggedFlights(): Promise<Flight[]> {
    return (await readFlights(this.runtime.database)).reverse();
  }

  /** Edits `flight` as the pilot would, or deletes it if `changes` is null. */
  changeFlight(flight: Flight, changes: Partial<Flight> | null): Promise<void> {
    const added = changes ? [{ ...flight, ...changes, editedByHand: true }] : [];
    return this.runtime.database.runTransaction((transaction) =>
      changeFlights(transaction, { removed: [flight], added }),
    );
  }

  /** Moves the clock without fixes. */
  async advanceTime(durationMs: number): Promise<void> {
    await flushPromises();
    this.services.clock.advanceTime(durationMs);
    await flushPromises();
  }

  /** Returns a new process, started `delayMs` later on a copy of what this one has stored so far. */
  async relaunchApp(delayMs = 0): Promise<RecorderHarness> {
    const fileStore = createMemoryFileStore();
    this.services.fileStore.files.forEach((bytes, path) => fileStore.files.set(path, bytes));
    const keyValueStore = createMemoryKeyValueStore(this.services.keyValueStore.entries);
    const clock = createManualClock(this.services.clock.getNowMs() + delayMs);
    const harness = new RecorderHarness(createFakeServices({ fileStore, keyValueStore, clock }));
    await harness.recorder.waitUntilRestored();
    await flushPromises();
    return harness;
  }
}

/** Starts a recording with the first aircraft of `seedData`, by default a low-wing D-ABCD. */
export async function startTestRecording(seedData: SeedData = {}): Promise<RecorderHarness> {
  const aircraft = seedData.aircraft?.[0] ?? createTestAircraft({ lowWing: true });
  const keyValueStore = await createSeededStore({ aircraft: [aircraft], ...seedData });
  const harness = new RecorderHarness(createFakeServices({ keyValueStore }));
  await harness.recorder.startRecording(aircraft.id);
  return harness;
}
