import type { CockpitState } from '@chockmark/core/cockpit/cockpitState';
import { getLastObservationMs } from '@chockmark/core/detection/gaps';
import type { ManualEventType } from '@chockmark/core/detection/manualEvents';
import type { DetectionContext } from '@chockmark/core/detection/transition';
import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { FutureFixFilter } from '@chockmark/core/recording/futureFixFilter';
import type { PromptEvent } from '@chockmark/core/recording/promptEvents';
import {
  endRecording,
  hasUnflownLeg,
  isRecordingExpired,
  reduceRecording,
  type RecordingInput,
} from '@chockmark/core/recording/recordingReducer';
import { createRecordingState, type RecordingState } from '@chockmark/core/recording/recordingState';
import { Mutex } from 'async-mutex';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { selectAircraft } from '@/storage/aircraftRepository';
import type { FlightReference } from '@/storage/flightRepository';
import { logServiceFailure } from '@/utils/errors';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import { loadDetectionContext } from './detectionContext';
import { RecordingNotifier } from './recordingNotifier';
import { RecordingPersistence } from './recordingPersistence';
import { createRecordingStore, updateRecording } from './recordingStore';
import { TrackRecorder } from './trackRecorder';

export type PromptReducer = (recording: RecordingState, event: PromptEvent) => Partial<CockpitState>;

/** Runs the recording. It needs no view, because a headless background start mounts none. */
export class Recorder {
  readonly store = createRecordingStore();
  /** Resolves once a stored recording is in `store`. It does not wait for the airfield table. */
  readonly waitUntilRestored = memoizeSuccess(() => this.restoreRecording());
  private readonly notifier: RecordingNotifier;
  private readonly track: TrackRecorder;
  private readonly persistence: RecordingPersistence;
  /** Keeps starting, detector inputs and ending in order. */
  private readonly mutex = new Mutex();
  private readonly futureFixFilter = new FutureFixFilter();
  private cleanups: (() => void)[] = [];
  private promptReducer: PromptReducer = () => ({});

  constructor(private readonly runtime: BaseRuntime) {
    this.track = new TrackRecorder(runtime.services.fileStore);
    this.persistence = new RecordingPersistence(runtime, this.store, this.track);
    this.notifier = new RecordingNotifier(runtime);
    runtime.location.setRecorderListener((fixes) => this.processFixes(fixes));
  }

  /** Does nothing during a recording. */
  async startRecording(aircraftId: string): Promise<void> {
    const { database, services, location } = this.runtime;
    await this.waitUntilRestored();
    await this.mutex.runExclusive(async () => {
      if (this.store.getState().recording) return;
      const aircraft = selectAircraft(database.store.getState(), aircraftId);
      if (!aircraft) throw new InputError('This aircraft has been deleted.');
      await this.persistence.insertRecording(
        createRecordingState(services.createId(), aircraft, this.getNowMs()),
      );
      this.connectRecording();
      await location.setRecording(true);
    });
  }

  /** Returns whether the last leg has no take-off, so that `endRecording` needs the pilot's decision. */
  async hasUnflownLeg(): Promise<boolean> {
    return (
      (await this.accessRecording(async (recording, context) =>
        hasUnflownLeg(recording, this.getNowMs(), context),
      )) ?? false
    );
  }

  /** Returns the last flight of the recording, or null if it logged none. */
  endRecording({ keepsUnflownLeg = false } = {}): Promise<FlightReference | null> {
    return this.accessRecording((_recording, context) => this.finishRecording(context, keepsUnflownLeg));
  }

  recordManualEvent(eventType: ManualEventType): Promise<void> {
    return this.processInputs([{ type: 'manual-event', eventType, timeMs: this.getNowMs() }]);
  }

  /** `promptReducer` runs for each prompt event, and its changes are stored together with that event's cause. */
  setPromptReducer(promptReducer: PromptReducer): void {
    this.promptReducer = promptReducer;
  }

  /** Makes the block-on final if the aircraft is at rest after a landing. Otherwise it does nothing. */
  recordShutdown(): Promise<void> {
    updateRecording(this.store, (recording) => ({
      ...recording,
      detector: { ...recording.detector, reopenDeadlineMs: null },
    }));
    return this.persistence.saveRecording();
  }

  private getNowMs(): number {
    return this.runtime.services.clock.getNowMs();
  }

  /** Updates `store` synchronously, so that a tap never waits for storage. */
  updateCockpit(getChanges: (recording: RecordingState) => Partial<CockpitState>): Promise<void> {
    updateRecording(this.store, (recording) => ({ ...recording, ...getChanges(recording) }));
    return this.persistence.saveRecording();
  }

  private async restoreRecording(): Promise<void> {
    await this.persistence.loadRecording();
    const { recording } = this.store.getState();
    // Notifications and the location task outlive the process that started them.
    // A restored recording keeps its notifications, because Android restarts a headless runtime every few seconds.
    if (!recording) void this.notifier.cancelAllNotifications();
    if (recording && (recording.stopReason || isRecordingExpired(recording, this.getNowMs())))
      return this.processTick();
    if (recording) this.connectRecording();
    void this.runtime.location.setRecording(recording !== null);
  }

  private connectRecording(): void {
    this.cleanups = [
      this.runtime.services.clock.subscribeToTicks(() => {
        if (!this.mutex.isLocked()) this.processTick();
      }),
    ];
  }

  /** Returns null without a recording. */
  private accessRecording<Result>(
    operation: (recording: RecordingState, context: DetectionContext) => Promise<Result>,
  ): Promise<Result | null> {
    return this.mutex.runExclusive(async () => {
      const { recording } = this.store.getState();
      return recording && operation(recording, await loadDetectionContext(this.runtime));
    });
  }

  private async processFixes(fixes: readonly GpsFix[]): Promise<void> {
    await this.waitUntilRestored();
    const { recording } = this.store.getState();
    if (!recording) return;
    const sortedFixes = fixes.slice().sort((first, second) => first.timestamp - second.timestamp);
    const referenceMs = Math.max(this.getNowMs(), getLastObservationMs(recording.detector) ?? 0);
    const acceptedFixes = this.futureFixFilter.filterFixes(sortedFixes, referenceMs);
    this.track.addFixes(acceptedFixes);
    await this.processInputs(acceptedFixes.map((fix) => ({ type: 'fix', fix })));
  }

  private processTick(): void {
    this.processInputs([{ type: 'tick', timeMs: this.getNowMs() }]).catch((error: unknown) =>
      logServiceFailure('Processing a clock tick', error),
    );
  }

  private async processInputs(inputs: readonly RecordingInput[]): Promise<void> {
    const isSaveDue = await this.accessRecording(async (previousRecording, context) => {
      updateRecording(this.store, (recording) =>
        inputs.reduce((previous, input) => {
          const result = reduceRecording(previous, input, context);
          return result.events.reduce(
            (next, event) => ({ ...next, ...this.promptReducer(next, event) }),
            result.recording,
          );
        }, recording),
      );
      const { recording } = this.store.getState();
      if (!recording?.stopReason)
        return recording !== null && this.persistence.isSaveDue(previousRecording, recording);
      await this.finishRecording(context, false);
      return false;
    });
    // Outside the mutex, so that a slow write does not delay the next checklist.
    if (isSaveDue) await this.persistence.saveRecording();
  }

  private async finishRecording(
    context: DetectionContext,
    keepsUnflownLeg: boolean,
  ): Promise<FlightReference | null> {
    const flight = await this.persistence.removeRecording((recording) =>
      endRecording(recording, this.getNowMs(), keepsUnflownLeg, context),
    );
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
    const { automaticStop } = this.store.getState();
    await this.notifier.cancelAllNotifications();
    if (automaticStop) await this.notifier.showAutomaticStop(automaticStop);
    // Last, because the system may suspend a background app as soon as its location task stops.
    await this.runtime.location.setRecording(false);
    return flight;
  }
}
