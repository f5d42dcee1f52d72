import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { getChecklistSequence } from '@chockmark/core/checklists/sequence';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { getTankSchedule, type TankSchedule } from '@chockmark/core/timer/tankTimer';

import { getChecklistsDocument, selectAircraft } from '@/storage/aircraftRepository';
import { type DatabaseState, selectRecords } from '@/storage/database';
import { selectSettings } from '@/storage/settingsRepository';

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
