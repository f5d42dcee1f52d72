import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@chockmark/core/settings/settings';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import { type DatabaseState, selectRecords, type Transaction } from './database';
import type { DocumentDefinition } from './recordCodec';
import { updateRecords } from './records';

/** Holds one record, or none until the first change. */
export const settingsDocument: DocumentDefinition<Settings> = {
  name: DOCUMENT_NAMES.settings,
  schema: settingsSchema,
};

export function selectSettings(state: DatabaseState): Settings {
  return selectRecords(state, settingsDocument)?.[0] ?? DEFAULT_SETTINGS;
}

export function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  return updateRecords(transaction, settingsDocument, ([settings = DEFAULT_SETTINGS]) => [
    { ...settings, ...changes },
  ]);
}
