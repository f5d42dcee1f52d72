import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';

import type { DatabaseReader } from '@/storage/database';
import { readRecentFlights } from '@/storage/flightRepository';

/** Returns the date of the latest flight by aircraft id, among the recent flights. */
export async function readLastFlownDates(
  reader: DatabaseReader,
  timeReference: TimeReference,
): Promise<Map<string, string>> {
  const dateByAircraftId = new Map<string, string>();
  for (const flight of await readRecentFlights(reader)) {
    const { aircraftId } = flight;
    if (aircraftId !== null && !dateByAircraftId.has(aircraftId))
      dateByAircraftId.set(aircraftId, getDisplayedDate(flight, timeReference));
  }
  return dateByAircraftId;
}
