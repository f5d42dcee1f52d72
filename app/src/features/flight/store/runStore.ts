import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FlightReference } from '@/storage/flightRepository';
import type { AutomaticStopReason, RunState } from './runState';

export interface AutomaticStop {
  reason: AutomaticStopReason;
  /** The last entry of the run, or null if it logged none. */
  entry: FlightReference | null;
}

export interface RunStoreState {
  run: RunState | null;
  /** Non-null if the previous run ended without "End flight". */
  automaticStop: AutomaticStop | null;
}

export type RunStore = StoreApi<RunStoreState>;

export function createRunStore(): RunStore {
  return createStore<RunStoreState>(() => ({ run: null, automaticStop: null }));
}

/** Does nothing without a run, or if `getNextRun` returns its argument. */
export function updateRun(store: RunStore, getNextRun: (run: RunState) => RunState): void {
  const { run } = store.getState();
  const nextRun = run && getNextRun(run);
  if (nextRun !== run) store.setState({ run: nextRun });
}
