import {
  type LoggedLeg,
  type RecordingState,
  recordingStateSchema,
} from '@chockmark/core/recording/recordingState';
import { addDays } from '@chockmark/core/time/calendarDate';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import type { DatabaseReader, Transaction } from '@/storage/database';
import { findFlight, type FlightReference, readFlights } from '@/storage/flightRepository';
import type { DocumentDefinition } from '@/storage/recordCodec';
import { updateSettings } from '@/storage/settingsRepository';
import { logServiceFailure } from '@/utils/errors';
import { writeLegFlight } from './flightWriter';
import { selectRecordingAircraft } from './recordingSelectors';
import { type RecordingStore, updateRecording } from './recordingStore';
import type { TrackRecorder } from './trackRecorder';

/** Returns `loggedLeg` with the flight that ends with its landing, which has another id after a merge or split. */
async function relocateLoggedLeg(reader: DatabaseReader, loggedLeg: LoggedLeg): Promise<LoggedLeg> {
  const { date, landing } = loggedLeg.flight;
  if (landing === null) return loggedLeg;
  const flights = await readFlights(reader, { firstDate: addDays(date, -1), lastDate: addDays(date, 1) });
  const match = flights.find((flight) => flight.landing === landing && flight.events.length > 0);
  return match ? { ...loggedLeg, entry: { id: match.id, date: match.date } } : loggedLeg;
}

/** A force-quit loses the fixes of at most this interval, a dropout that detection tolerates. */
export const CHECKPOINT_INTERVAL_MS = 15_000;

/** Holds one record during a recording, and none otherwise. */
export const recordingDocument: DocumentDefinition<RecordingState> = {
  name: DOCUMENT_NAMES.recording,
  schema: recordingStateSchema,
};

function hasEvent(previous: RecordingState, { progress, detector, unloggedLegs }: RecordingState): boolean {
  return (
    progress !== previous.progress ||
    unloggedLegs.length > previous.unloggedLegs.length ||
    detector.flightState !== previous.detector.flightState ||
    detector.leg.events !== previous.detector.leg.events ||
    detector.lastManualEventMs !== previous.detector.lastManualEventMs
  );
}

/** Moves the recording between `store` and the database. Each transaction reads the recording when its turn comes. */
export class RecordingPersistence {
  private lastSaveMs = -Infinity;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly store: RecordingStore,
    private readonly track: TrackRecorder,
  ) {}

  async loadRecording(): Promise<void> {
    const { database, waitUntilDatabaseOpen } = this.runtime;
    await waitUntilDatabaseOpen();
    const [recording] = await database.readRecords(recordingDocument);
    void this.track.removeRecordings(recording?.id);
    if (recording) await this.activateRecording(recording);
  }

  async insertRecording(recording: RecordingState): Promise<void> {
    await this.runtime.database.runTransaction(async (transaction) => {
      await updateSettings(transaction, { lastUsedAircraftId: recording.aircraft.id });
      await transaction.writeRecords(recordingDocument, [recording]);
    });
    await this.activateRecording(recording);
  }

  /** An event is saved at once. Between events, fixes are saved once per `CHECKPOINT_INTERVAL_MS`. */
  isSaveDue(previousRecording: RecordingState, recording: RecordingState): boolean {
    if (recording.detector === previousRecording.detector && recording.unloggedLegs.length === 0)
      return false;
    if (hasEvent(previousRecording, recording)) return true;
    // The absolute value keeps checkpoints coming after the system clock is set back.
    return Math.abs(this.runtime.services.clock.getNowMs() - this.lastSaveMs) >= CHECKPOINT_INTERVAL_MS;
  }

  /** Stores the recording together with the flights of its closed legs. Never rejects. */
  async saveRecording(): Promise<void> {
    this.lastSaveMs = this.runtime.services.clock.getNowMs();
    try {
      await this.runTransaction((transaction, recording) =>
        this.writeRecordingAndFlights(transaction, recording),
      );
    } catch (flightError) {
      logServiceFailure('Writing the flight', flightError);
      // The closed legs stay in the stored recording, and the next save logs them.
      await this.runTransaction((transaction, recording) =>
        transaction.writeRecords(recordingDocument, [recording]),
      ).catch((recordingError: unknown) => logServiceFailure('Writing the recording', recordingError));
    }
  }

  /** Logs the legs of `getEndedRecording`, removes the recording, and returns its last flight. A failure changes nothing. */
  removeRecording(
    getEndedRecording: (recording: RecordingState) => RecordingState,
  ): Promise<FlightReference | null> {
    return this.runTransaction(async (transaction, recording) => {
      const loggedLeg = await this.writeFlights(transaction, getEndedRecording(recording));
      const flight = loggedLeg && (await findFlight(transaction, loggedLeg.entry));
      const reference = flight && { id: flight.id, date: flight.date };
      await transaction.writeRecords(recordingDocument, []);
      transaction.addCleanup(() => this.track.removeRecordings(this.store.getState().recording?.id));
      this.store.setState({
        recording: null,
        automaticStop: recording.stopReason && { reason: recording.stopReason, flight: reference },
      });
      return reference;
    });
  }

  private async activateRecording(recording: RecordingState): Promise<void> {
    // Recording does not depend on the checklists.
    await this.runtime.database
      .readRecords(getChecklistsDocument(recording.aircraft.id))
      .catch((error: unknown) => logServiceFailure('Reading the checklists', error));
    this.track.discardUnwrittenPoints();
    this.store.setState({ recording, automaticStop: null });
  }

  private runTransaction<Result>(
    operation: (transaction: Transaction, recording: RecordingState) => Promise<Result>,
  ): Promise<Result | null> {
    return this.runtime.database.runTransaction(async (transaction) => {
      const { recording } = this.store.getState();
      return recording && operation(transaction, recording);
    });
  }

  private async writeRecordingAndFlights(transaction: Transaction, recording: RecordingState): Promise<void> {
    await this.track.flushPointsIfDue(recording.id);
    if (recording.unloggedLegs.length === 0) return transaction.writeRecords(recordingDocument, [recording]);
    const loggedLeg = await this.writeFlights(transaction, recording);
    await transaction.writeRecords(recordingDocument, [{ ...recording, loggedLeg, unloggedLegs: [] }]);
    updateRecording(this.store, (currentRecording) => ({
      ...currentRecording,
      loggedLeg,
      unloggedLegs: currentRecording.unloggedLegs.slice(recording.unloggedLegs.length),
    }));
  }

  private async writeFlights(transaction: Transaction, recording: RecordingState): Promise<LoggedLeg | null> {
    let loggedLeg = recording.loggedLeg && (await relocateLoggedLeg(transaction, recording.loggedLeg));
    if (recording.unloggedLegs.length === 0) return loggedLeg;
    const { services, database } = this.runtime;
    const aircraft = selectRecordingAircraft(database.store.getState(), recording);
    const context = {
      services,
      transaction,
      aircraft,
      trackPoints: await this.track.readPoints(recording.id),
    };
    for (const leg of recording.unloggedLegs) loggedLeg = await writeLegFlight(context, leg, loggedLeg);
    return loggedLeg;
  }
}
