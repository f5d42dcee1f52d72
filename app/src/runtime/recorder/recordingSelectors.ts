import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { getChecklistSequence } from '@chockmark/core/checklists/sequence';
import { resolveDetectionSettings } from '@chockmark/core/detection/detectionSettings';
import type { RecordingContext } from '@chockmark/core/recording/recordingReducer';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { getTankSchedule, type TankSchedule } from '@chockmark/core/timer/tankTimer';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { getChecklistsDocument, selectAircraft } from '@/storage/aircraftRepository';
import { type DatabaseState, selectRecords } from '@/storage/database';
import { selectSettings } from '@/storage/settingsRepository';
import { logServiceFailure } from '@/utils/errors';

/** Values that combine the recording with the aircraft, checklists and settings, which can change during it. */

type AircraftSource = Pick<RecordingState, 'aircraft'>;

export function selectRecordingAircraft(state: DatabaseState, { aircraft }: AircraftSource): Aircraft {
  return selectAircraft(state, aircraft.id) ?? aircraft;
}

export function selectSequence(state: DatabaseState, recording: AircraftSource): Checklist[] {
  const { id, walkaroundEnabled } = selectRecordingAircraft(state, recording);
  return getChecklistSequence(selectRecords(state, getChecklistsDocument(id)) ?? [], walkaroundEnabled);
}

export function selectTankSchedule(state: DatabaseState, recording: AircraftSource): TankSchedule | null {
  return getTankSchedule(selectSettings(state), selectRecordingAircraft(state, recording).lowWing);
}

/** Waits for the airfield table. If it cannot be loaded, detection continues with every airfield unlisted. */
export async function loadRecordingContext(
  { airfields, database }: BaseRuntime,
  recording: RecordingState,
): Promise<RecordingContext> {
  await airfields
    .loadIndex()
    .catch((error: unknown) => logServiceFailure('AirfieldCatalog.loadIndex', error));
  return {
    findNearestAirfields: airfields.getIndex()?.findNearest ?? (() => []),
    settings: resolveDetectionSettings(selectSettings(database.store.getState()).detectionOverrides),
    getSequence: () => selectSequence(database.store.getState(), recording),
  };
}
