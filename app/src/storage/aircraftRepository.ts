import { type Aircraft, aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { type Checklist, checklistSchema } from '@chockmark/core/checklists/checklist';
import { InputError } from '@chockmark/core/errors';

import { CHECKLISTS_DOCUMENT_PREFIX, DOCUMENT_NAMES } from '@/constants/storageKeys';
import { type Database, type DatabaseReader, type DatabaseState, selectRecords } from './database';
import type { DocumentDefinition } from './recordCodec';
import { updateRecords } from './records';
import { selectSettings } from './settingsRepository';

const NO_AIRCRAFT: readonly Aircraft[] = [];

export const aircraftDocument: DocumentDefinition<Aircraft> = {
  name: DOCUMENT_NAMES.aircraft,
  schema: aircraftSchema,
};

export function getChecklistsDocument(aircraftId: string): DocumentDefinition<Checklist> {
  return { name: CHECKLISTS_DOCUMENT_PREFIX + aircraftId, schema: checklistSchema };
}

export function selectAircraftList(state: DatabaseState): readonly Aircraft[] {
  return selectRecords(state, aircraftDocument) ?? NO_AIRCRAFT;
}

export function selectAircraft(state: DatabaseState, aircraftId: string | null): Aircraft | undefined {
  return selectAircraftList(state).find(({ id }) => id === aircraftId);
}

/** Returns the aircraft of the most recently started flight, else the first one. */
export function selectLastUsedAircraft(state: DatabaseState): Aircraft | undefined {
  return selectAircraft(state, selectSettings(state).lastUsedAircraftId) ?? selectAircraftList(state)[0];
}

/** Throws an InputError if no aircraft has `aircraftId`. */
export async function readAircraft(reader: DatabaseReader, aircraftId: string): Promise<Aircraft> {
  const aircraft = (await reader.readRecords(aircraftDocument)).find(({ id }) => id === aircraftId);
  if (!aircraft) throw new InputError('This aircraft has been deleted.');
  return aircraft;
}

export function acknowledgeManualNotice(database: Database, aircraftId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRecords(transaction, aircraftDocument, (aircraftList) =>
      aircraftList.map((aircraft) =>
        aircraft.id === aircraftId ? { ...aircraft, manualNoticeAcknowledged: true } : aircraft,
      ),
    ),
  );
}
