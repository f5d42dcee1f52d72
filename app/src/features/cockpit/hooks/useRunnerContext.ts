import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { RunnerContext } from '@chockmark/core/checklists/runnerState';
import { useStore } from 'zustand';

import { selectRunnerContext } from '@/runtime/cockpit/cockpitSelectors';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

export function useRunnerContext(aircraft: Aircraft): RunnerContext {
  return useDatabaseState((state) => selectRunnerContext(state, { aircraft }));
}

/** Returns the checklist that the flight view shows, or null if the aircraft has no normal checklist. */
export function useOpenChecklist(): Checklist | null {
  return useStore(useRuntime().cockpit.session.store, ({ view }) => view?.checklist ?? null);
}
