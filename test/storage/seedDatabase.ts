import { type Aircraft, AIRCRAFT_DEFAULTS } from '@chockmark/core/aircraft/aircraft';
import type { Airfield } from '@chockmark/core/airfields/airfield';
import { type ChecklistContent, createChecklist } from '@chockmark/core/checklists/checklist';
import { DEFAULT_TEMPLATE_ID, getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { Settings } from '@chockmark/core/settings/settings';
import { createManualClock, DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from '@chockmark/test/fakes/memoryKeyValueStore';

import { aircraftDocument, getChecklistsDocument } from '@/storage/aircraftRepository';
import { userAirfieldsDocument } from '@/storage/airfieldRepository';
import { changeFlights } from '@/storage/flightRepository';
import { createDatabase } from '@/storage/openDatabase';
import { updateSettings } from '@/storage/settingsRepository';

export interface SeedData {
  /** An aircraft without `checklists` gets those of its category's template. */
  aircraft?: (Aircraft & { checklists?: ChecklistContent[] })[];
  flights?: Flight[];
  userAirfields?: Airfield[];
  /** The introduction counts as completed unless this says otherwise. */
  settings?: Partial<Settings>;
}

export function createTestAircraft(fields: Partial<Aircraft> = {}): Aircraft {
  const tailNumber = fields.tailNumber ?? 'D-ABCD';
  return {
    id: `aircraft-${tailNumber}`,
    tailNumber,
    type: 'Piper PA-28',
    category: DEFAULT_TEMPLATE_ID,
    ...AIRCRAFT_DEFAULTS,
    manualNoticeAcknowledged: true,
    createdAt: new Date(DEFAULT_START_TIME_MS).toISOString(),
    ...fields,
  };
}

/** Returns a store that holds `seedData`, written through the app's own repositories. */
export async function createSeededStore({
  aircraft = [],
  flights = [],
  userAirfields = [],
  settings,
}: SeedData): Promise<MemoryKeyValueStore> {
  const keyValueStore = createMemoryKeyValueStore();
  let idCount = 0;
  const createId = (): string => `seed-${++idCount}`;
  await createDatabase(keyValueStore, createManualClock()).runTransaction(async (transaction) => {
    await transaction.writeRecords(aircraftDocument, aircraft);
    for (const { id, category, checklists = getTemplateOrDefault(category).checklists } of aircraft) {
      await transaction.writeRecords(
        getChecklistsDocument(id),
        checklists.map((content) => createChecklist(content, createId, DEFAULT_START_TIME_MS)),
      );
    }
    await transaction.writeRecords(userAirfieldsDocument, userAirfields);
    await changeFlights(transaction, { added: flights });
    await updateSettings(transaction, { introductionCompleted: true, ...settings });
  });
  return keyValueStore;
}
