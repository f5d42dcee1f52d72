import { getEntryTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';

import {
  type FlightSelection,
  readSelectedFlights,
} from '@/features/flight-log/services/readSelectedFlights';
import type { Database } from '@/storage/database';
import { selectSettings } from '@/storage/settingsRepository';
import { createProgressReporter } from '@/utils/progress';

/** Excludes the starting totals. An unbounded range needs no flights to be read. */
export async function readSelectionTotals(database: Database, selection: FlightSelection): Promise<Totals> {
  const state = database.store.getState();
  if ('firstDate' in selection && selection.firstDate === null && selection.lastDate === null) {
    return sumTotals(Object.values(state.subtotals));
  }
  const yieldToEventLoop = createProgressReporter(() => undefined);
  const flights = await readSelectedFlights(
    database,
    selection,
    selectSettings(state).timeReference,
    yieldToEventLoop,
  );
  return sumTotals(flights.map(getEntryTotals));
}
