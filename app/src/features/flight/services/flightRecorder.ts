import type { Checklist } from '@chockmark/core/checklists/checklist';
import { getLastObservationMs } from '@chockmark/core/detection/gaps';
import type { ManualEventType } from '@chockmark/core/detection/manualEvents';
import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { acknowledgeReminders, startTankTimer } from '@chockmark/core/timer/tankTimer';
import { Mutex } from 'async-mutex';

import { createRunState, type RunState } from '@/features/flight/store/runState';
import { createRunStore, updateRun } from '@/features/flight/store/runStore';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { logServiceFailure } from '@/services/logServiceFailure';
import { selectAircraft } from '@/storage/aircraftRepository';
import type { FlightReference } from '@/storage/flightRepository';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import { moveToChecklist, toggleCheckmark } from './checklistProgress';
import { ChecklistReader } from './checklistReader';
import { FutureFixFilter } from './futureFixFilter';
import { loadRunContext } from './runContext';
import { RunNotifier } from './runNotifier';
import { announceChecklist, type Cleanup, connectRunOutputs, type OutputContext } from './runOutputs';
import { RunPersistence } from './runPersistence';
import { endRun, hasUnflownLeg, isRunExpired, reduceRun, type RunContext, type RunInput } from './runReducer';
import { TrackRecorder } from './trackRecorder';

/** Runs the flight. It needs no view, because a headless background start mounts none. */
export class FlightRecorder {
  readonly store = createRunStore();
  readonly reader: ChecklistReader;
  /** Resolves once a stored run is in `store`. It does not wait for the airfield table. */
  readonly waitUntilRestored = memoizeSuccess(() => this.restoreRun());
  private readonly track: TrackRecorder;
  private readonly persistence: RunPersistence;
  private readonly outputs: OutputContext;
  /** Keeps starting, detector inputs and ending in order. */
  private readonly mutex = new Mutex();
  private readonly futureFixFilter = new FutureFixFilter();
  private cleanups: Cleanup[] = [];

  constructor(
    private readonly runtime: BaseRuntime,
    emergencyStore: OutputContext['emergencyStore'],
  ) {
    this.reader = new ChecklistReader(runtime.services.speech);
    this.track = new TrackRecorder(runtime.services.fileStore);
    this.persistence = new RunPersistence(runtime, this.store, this.track);
    const notifier = new RunNotifier(runtime);
    this.outputs = { ...runtime, store: this.store, emergencyStore, reader: this.reader, notifier };
    runtime.location.setRecorderListener((fixes) => this.processFixes(fixes));
  }

  /** Does nothing while a flight is running. */
  async startFlight(aircraftId: string): Promise<void> {
    const { database, services, location } = this.runtime;
    await this.waitUntilRestored();
    await this.mutex.runExclusive(async () => {
      if (this.store.getState().run) return;
      const aircraft = selectAircraft(database.store.getState(), aircraftId);
      if (!aircraft) throw new InputError('This aircraft has been deleted.');
      await this.persistence.insertRun(createRunState(services.createId(), aircraft, this.getNowMs()));
      this.connectRun();
      announceChecklist(this.outputs);
      await location.setRecording(true);
    });
  }

  /** Returns whether the last leg has no take-off, so that `endFlight` needs the pilot's decision. */
  async hasUnflownLeg(): Promise<boolean> {
    return (
      (await this.accessRun(async (run, context) => hasUnflownLeg(run, this.getNowMs(), context))) ?? false
    );
  }

  /** Returns the last entry of the flight, or null if it logged none. */
  endFlight({ keepsUnflownLeg = false } = {}): Promise<FlightReference | null> {
    return this.accessRun((_run, context) => this.finishRun(context, keepsUnflownLeg));
  }

  recordManualEvent(eventType: ManualEventType): Promise<void> {
    return this.processInputs([{ type: 'manual-event', eventType, timeMs: this.getNowMs() }]);
  }

  selectChecklist({ id, phase }: Checklist): Promise<void> {
    return this.applyPilotAction(({ progress }) => ({
      progress: moveToChecklist(progress, { checklistId: id, phase }, true),
    }));
  }

  toggleItem(checklistId: string, itemId: string): Promise<void> {
    return this.applyPilotAction(({ progress }) => ({
      progress: toggleCheckmark(progress, checklistId, itemId, this.getNowMs()),
    }));
  }

  dismissPrompt(): Promise<void> {
    return this.applyPilotAction(({ progress }) => ({ progress: { ...progress, prompt: null } }));
  }

  restartTankTimer(): Promise<void> {
    return this.applyPilotAction(() => ({ tankTimer: startTankTimer(this.getNowMs()) }));
  }

  acknowledgeTankReminder(): Promise<void> {
    return this.applyPilotAction(({ tankTimer }) => ({
      tankTimer: tankTimer && acknowledgeReminders(tankTimer, this.getNowMs()),
    }));
  }

  private getNowMs(): number {
    return this.runtime.services.clock.getNowMs();
  }

  /** Updates `store` synchronously, so that a tap never waits for storage. */
  private applyPilotAction(getChanges: (run: RunState) => Partial<RunState>): Promise<void> {
    updateRun(this.store, (run) => ({ ...run, ...getChanges(run) }));
    return this.persistence.saveRun();
  }

  private async restoreRun(): Promise<void> {
    await this.persistence.loadRun();
    const { run } = this.store.getState();
    // Notifications and the location task outlive the process that started them.
    // A restored run keeps its notifications, because Android restarts a headless runtime every few seconds.
    if (!run) void this.outputs.notifier.cancelAllNotifications();
    if (run && (run.stopReason || isRunExpired(run, this.getNowMs()))) return this.processTick();
    if (run) this.connectRun();
    void this.runtime.location.setRecording(run !== null);
  }

  private connectRun(): void {
    this.cleanups = [
      ...connectRunOutputs(this.outputs),
      this.runtime.services.clock.subscribeToTicks(() => {
        if (!this.mutex.isLocked()) this.processTick();
      }),
    ];
  }

  /** Returns null without a run. */
  private accessRun<Result>(
    operation: (run: RunState, context: RunContext) => Promise<Result>,
  ): Promise<Result | null> {
    return this.mutex.runExclusive(async () => {
      const { run } = this.store.getState();
      return run && operation(run, await loadRunContext(this.runtime, run));
    });
  }

  private async processFixes(fixes: readonly GpsFix[]): Promise<void> {
    await this.waitUntilRestored();
    const { run } = this.store.getState();
    if (!run) return;
    const sortedFixes = fixes.slice().sort((first, second) => first.timestamp - second.timestamp);
    const referenceMs = Math.max(this.getNowMs(), getLastObservationMs(run.detector) ?? 0);
    const acceptedFixes = this.futureFixFilter.filterFixes(sortedFixes, referenceMs);
    this.track.addFixes(acceptedFixes);
    await this.processInputs(acceptedFixes.map((fix) => ({ type: 'fix', fix })));
  }

  private processTick(): void {
    this.processInputs([{ type: 'tick', timeMs: this.getNowMs() }]).catch((error: unknown) =>
      logServiceFailure('Processing a clock tick', error),
    );
  }

  private async processInputs(inputs: readonly RunInput[]): Promise<void> {
    const isSaveDue = await this.accessRun(async (previousRun, context) => {
      updateRun(this.store, (run) => inputs.reduce((next, input) => reduceRun(next, input, context), run));
      const { run } = this.store.getState();
      if (!run?.stopReason) return run !== null && this.persistence.isSaveDue(previousRun, run);
      await this.finishRun(context, false);
      return false;
    });
    // Outside the mutex, so that a slow write does not delay the next checklist.
    if (isSaveDue) await this.persistence.saveRun();
  }

  private async finishRun(context: RunContext, keepsUnflownLeg: boolean): Promise<FlightReference | null> {
    const entry = await this.persistence.removeRun((run) =>
      endRun(run, this.getNowMs(), keepsUnflownLeg, context),
    );
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
    const { automaticStop } = this.store.getState();
    await this.outputs.notifier.cancelAllNotifications();
    if (automaticStop) await this.outputs.notifier.showAutomaticStop(automaticStop);
    // Last, because the system may suspend a background app as soon as its location task stops.
    await this.runtime.location.setRecording(false);
    return entry;
  }
}
