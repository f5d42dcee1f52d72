import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import { selectRunAircraft } from '@/features/flight/store/runSelectors';
import { type LoggedLeg, type RunState, runStateSchema } from '@/features/flight/store/runState';
import { type RunStore, updateRun } from '@/features/flight/store/runStore';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { logServiceFailure } from '@/services/logServiceFailure';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import type { Transaction } from '@/storage/database';
import { findFlight, type FlightReference } from '@/storage/flightRepository';
import type { DocumentDefinition } from '@/storage/recordCodec';
import { updateSettings } from '@/storage/settingsRepository';
import { writeLegEntry } from './entryWriter';
import { relocateLoggedLeg } from './relocateLoggedLeg';
import type { TrackRecorder } from './trackRecorder';

/** A force-quit loses the fixes of at most this interval, a dropout that detection tolerates. */
export const CHECKPOINT_INTERVAL_MS = 15_000;

/** Holds one record during a run, and none otherwise. */
export const runDocument: DocumentDefinition<RunState> = { name: DOCUMENT_NAMES.run, schema: runStateSchema };

function hasEvent(previous: RunState, { progress, detector, unloggedLegs }: RunState): boolean {
  return (
    progress !== previous.progress ||
    unloggedLegs.length > previous.unloggedLegs.length ||
    detector.flightState !== previous.detector.flightState ||
    detector.leg.events !== previous.detector.leg.events ||
    detector.lastManualEventMs !== previous.detector.lastManualEventMs
  );
}

/** Moves the run between `store` and the database. Each transaction reads the run when its turn comes. */
export class RunPersistence {
  private lastSaveMs = -Infinity;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly store: RunStore,
    private readonly track: TrackRecorder,
  ) {}

  async loadRun(): Promise<void> {
    const { database, waitUntilDatabaseOpen } = this.runtime;
    await waitUntilDatabaseOpen();
    const [run] = await database.readRecords(runDocument);
    void this.track.removeRecordings(run?.id);
    if (run) await this.activateRun(run);
  }

  async insertRun(run: RunState): Promise<void> {
    await this.runtime.database.runTransaction(async (transaction) => {
      await updateSettings(transaction, { lastUsedAircraftId: run.aircraft.id });
      await transaction.writeRecords(runDocument, [run]);
    });
    await this.activateRun(run);
  }

  /** An event is saved at once. Between events, fixes are saved once per `CHECKPOINT_INTERVAL_MS`. */
  isSaveDue(previousRun: RunState, run: RunState): boolean {
    if (run.detector === previousRun.detector && run.unloggedLegs.length === 0) return false;
    if (hasEvent(previousRun, run)) return true;
    // The absolute value keeps checkpoints coming after the system clock is set back.
    return Math.abs(this.runtime.services.clock.getNowMs() - this.lastSaveMs) >= CHECKPOINT_INTERVAL_MS;
  }

  /** Stores the run together with the entries of its closed legs. Never rejects. */
  async saveRun(): Promise<void> {
    this.lastSaveMs = this.runtime.services.clock.getNowMs();
    try {
      await this.runTransaction((transaction, run) => this.writeRunAndEntries(transaction, run));
    } catch (entryError) {
      logServiceFailure('Writing the log entry', entryError);
      // The closed legs stay in the stored run, and the next save logs them.
      await this.runTransaction((transaction, run) => transaction.writeRecords(runDocument, [run])).catch(
        (runError: unknown) => logServiceFailure('Writing the run', runError),
      );
    }
  }

  /** Logs the legs of `getEndedRun`, removes the run, and returns its last entry. A failure changes nothing. */
  removeRun(getEndedRun: (run: RunState) => RunState): Promise<FlightReference | null> {
    return this.runTransaction(async (transaction, run) => {
      const loggedLeg = await this.writeEntries(transaction, getEndedRun(run));
      const flight = loggedLeg && (await findFlight(transaction, loggedLeg.entry));
      const entry = flight && { id: flight.id, date: flight.date };
      await transaction.writeRecords(runDocument, []);
      transaction.addCleanup(() => this.track.removeRecordings(this.store.getState().run?.id));
      this.store.setState({ run: null, automaticStop: run.stopReason && { reason: run.stopReason, entry } });
      return entry;
    });
  }

  private async activateRun(run: RunState): Promise<void> {
    // Recording does not depend on the checklists.
    await this.runtime.database
      .readRecords(getChecklistsDocument(run.aircraft.id))
      .catch((error: unknown) => logServiceFailure('Reading the checklists', error));
    this.track.discardUnwrittenPoints();
    this.store.setState({ run, automaticStop: null });
  }

  private runTransaction<Result>(
    operation: (transaction: Transaction, run: RunState) => Promise<Result>,
  ): Promise<Result | null> {
    return this.runtime.database.runTransaction(async (transaction) => {
      const { run } = this.store.getState();
      return run && operation(transaction, run);
    });
  }

  private async writeRunAndEntries(transaction: Transaction, run: RunState): Promise<void> {
    await this.track.flushPointsIfDue(run.id);
    if (run.unloggedLegs.length === 0) return transaction.writeRecords(runDocument, [run]);
    const loggedLeg = await this.writeEntries(transaction, run);
    await transaction.writeRecords(runDocument, [{ ...run, loggedLeg, unloggedLegs: [] }]);
    updateRun(this.store, (currentRun) => ({
      ...currentRun,
      loggedLeg,
      unloggedLegs: currentRun.unloggedLegs.slice(run.unloggedLegs.length),
    }));
  }

  private async writeEntries(transaction: Transaction, run: RunState): Promise<LoggedLeg | null> {
    let loggedLeg = run.loggedLeg && (await relocateLoggedLeg(transaction, run.loggedLeg));
    if (run.unloggedLegs.length === 0) return loggedLeg;
    const { services, database } = this.runtime;
    const aircraft = selectRunAircraft(database.store.getState(), run);
    const context = { services, transaction, aircraft, trackPoints: await this.track.readPoints(run.id) };
    for (const leg of run.unloggedLegs) loggedLeg = await writeLegEntry(context, leg, loggedLeg);
    return loggedLeg;
  }
}
