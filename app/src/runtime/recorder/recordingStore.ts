import type { AutomaticStopReason, RecordingState } from '@chockmark/core/recording/recordingState';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FlightReference } from '@/storage/flightRepository';

export interface AutomaticStop {
  reason: AutomaticStopReason;
  /** The last flight of the recording, or null if it logged none. */
  flight: FlightReference | null;
}

export interface RecordingStoreState {
  recording: RecordingState | null;
  /** Non-null if the previous recording ended without "End flight". */
  automaticStop: AutomaticStop | null;
}

export type RecordingStore = StoreApi<RecordingStoreState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingStoreState>(() => ({ recording: null, automaticStop: null }));
}

/** Does nothing without a recording, or if `getNextRecording` returns its argument. */
export function updateRecording(
  store: RecordingStore,
  getNextRecording: (recording: RecordingState) => RecordingState,
): void {
  const { recording } = store.getState();
  const nextRecording = recording && getNextRecording(recording);
  if (nextRecording !== recording) store.setState({ recording: nextRecording });
}
