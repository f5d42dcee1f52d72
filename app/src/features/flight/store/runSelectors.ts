/** Values that combine the run with the aircraft, checklists and settings, which can change during it. */
import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { getChecklistSequence } from '@chockmark/core/checklists/sequence';
import { getTankSchedule, type TankSchedule } from '@chockmark/core/timer/tankTimer';

import { getChecklistsDocument, selectAircraft } from '@/storage/aircraftRepository';
import { type DatabaseState, selectRecords } from '@/storage/database';
import { selectSettings } from '@/storage/settingsRepository';
import type { RunState } from './runState';

type AircraftSource = Pick<RunState, 'aircraft'>;

export function selectRunAircraft(state: DatabaseState, { aircraft }: AircraftSource): Aircraft {
  return selectAircraft(state, aircraft.id) ?? aircraft;
}

export function selectSequence(state: DatabaseState, run: AircraftSource): Checklist[] {
  const { id, walkaroundEnabled } = selectRunAircraft(state, run);
  return getChecklistSequence(selectRecords(state, getChecklistsDocument(id)) ?? [], walkaroundEnabled);
}

export function selectTankSchedule(state: DatabaseState, run: AircraftSource): TankSchedule | null {
  return getTankSchedule(selectSettings(state), selectRunAircraft(state, run).lowWing);
}
