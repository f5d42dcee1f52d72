import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';

import type { DatabaseReader } from '../../../storage/database';
import { getFlightsDocument, listMonths } from '../../../storage/flightRepository';

/** Keeps the cost of the first screen independent of the size of the log. */
export const RECENT_MONTH_COUNT = 3;

/** Returns the date of the latest flight by aircraft id, within the last `RECENT_MONTH_COUNT` months that have entries. */
export async function readLastFlownDates(
  reader: DatabaseReader,
  timeReference: TimeReference,
): Promise<Map<string, string>> {
  const dateByAircraftId = new Map<string, string>();
  for (const month of listMonths(reader).slice(0, RECENT_MONTH_COUNT)) {
    for (const flight of await reader.readRecords(getFlightsDocument(month))) {
      const { aircraftId } = flight;
      if (aircraftId !== null && !dateByAircraftId.has(aircraftId))
        dateByAircraftId.set(aircraftId, getDisplayedDate(flight, timeReference));
    }
  }
  return dateByAircraftId;
}
