import type { Flight } from '@chockmark/core/logbook/flight';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface AutomaticStop {
  /** What the recording has logged, oldest first. */
  flights: readonly Flight[];
}

export interface RecordingStoreState {
  recording: RecordingState | null;
  /** Non-null if the previous recording ended without "End flight", until the pilot dismisses the notice. */
  automaticStop: AutomaticStop | null;
  /** True while there is no recording, and the fixes that a screen has received show a flight. */
  hasUnrecordedFlight: boolean;
}

export type RecordingStore = StoreApi<RecordingStoreState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingStoreState>(() => ({
    recording: null,
    automaticStop: null,
    hasUnrecordedFlight: false,
  }));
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
