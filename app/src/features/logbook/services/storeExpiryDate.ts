import type { ExpiryDate } from '@chockmark/core/logbook/currency/expiryDates';

import type { Database } from '@/storage/database';
import { selectSettings, updateSettings } from '@/storage/settingsRepository';

/** Adds or replaces the date with `id`. A null `expiryDate` removes it. */
export function storeExpiryDate(
  database: Database,
  id: string,
  expiryDate: ExpiryDate | null,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const otherDates = selectSettings(database.store.getState()).expiryDates.filter(
      (stored) => stored.id !== id,
    );
    return updateSettings(transaction, { expiryDates: otherDates.concat(expiryDate ?? []) });
  });
}
