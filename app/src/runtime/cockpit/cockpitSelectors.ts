import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { resolveSpeeds } from '@chockmark/core/checklists/resolveSpeeds';
import type { RunnerContext } from '@chockmark/core/checklists/runnerState';
import { getChecklistSequence } from '@chockmark/core/checklists/sequence';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { shallow } from 'zustand/shallow';

import { selectRecordingAircraft } from '@/runtime/recorder/recordingSelectors';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import { type DatabaseState, selectRecords } from '@/storage/database';
import { selectSettings } from '@/storage/settingsRepository';

type ContextInputs = [
  checklists: readonly Checklist[] | undefined,
  aircraft: Aircraft,
  checkmarksEnabled: boolean,
];

function createRunnerContext([checklists = [], aircraft, checkmarksEnabled]: ContextInputs): RunnerContext {
  const sequence = getChecklistSequence(checklists, aircraft.walkaroundEnabled);
  return { checklists: sequence.map((checklist) => resolveSpeeds(checklist, aircraft)), checkmarksEnabled };
}

let cache: { inputs: ContextInputs; context: RunnerContext } | null = null;

/** The result keeps its identity until the checklists, the aircraft or the checkmarks setting change. */
export function selectRunnerContext(
  state: DatabaseState,
  recording: Pick<RecordingState, 'aircraft'>,
): RunnerContext {
  const aircraft = selectRecordingAircraft(state, recording);
  const inputs: ContextInputs = [
    selectRecords(state, getChecklistsDocument(aircraft.id)),
    aircraft,
    selectSettings(state).checkmarksEnabled,
  ];
  if (!cache || !shallow(cache.inputs, inputs)) cache = { inputs, context: createRunnerContext(inputs) };
  return cache.context;
}
