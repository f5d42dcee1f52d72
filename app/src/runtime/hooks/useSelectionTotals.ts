import { getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';

import { selectMonthlyTotals } from '@/storage/flightRepository';
import { type FlightSelection, readSelectedFlights } from '@/storage/flightSelection';
import { selectSettings } from '@/storage/settingsRepository';
import { createProgressReporter } from '@/utils/progressReporter';
import { useFlightQuery } from './useFlightQuery';

/** Returns the totals of `selection` without the starting totals, or null while its flights are read. */
export function useSelectionTotals(selection: FlightSelection): Totals | null {
  return useFlightQuery(['selectionTotals', selection], async (database) => {
    const state = database.store.getState();
    if ('firstDate' in selection && selection.firstDate === null && selection.lastDate === null) {
      return sumTotals(Object.values(selectMonthlyTotals(state)));
    }
    const { timeReference } = selectSettings(state);
    const flights = await readSelectedFlights(database, selection, timeReference, createProgressReporter());
    return sumTotals(flights.map(getFlightTotals));
  });
}
