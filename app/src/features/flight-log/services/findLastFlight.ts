import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import type { Flight } from '@chockmark/core/logbook/flight';

import type { DatabaseReader } from '../../../storage/database';
import { getFlightsDocument, listMonths } from '../../../storage/flightRepository';

/** Bounds the search, so that an aircraft's first flight does not read the whole log. */
const MAX_MONTH_COUNT = 12;

/** Returns the newest entry of the aircraft `tailNumber` in the latest months that have entries. */
export async function findLastFlight(
  reader: DatabaseReader,
  tailNumber: string,
): Promise<Flight | undefined> {
  const key = normalizeTailNumber(tailNumber);
  for (const month of listMonths(reader).slice(0, MAX_MONTH_COUNT)) {
    const flights = await reader.readRecords(getFlightsDocument(month));
    const lastFlight = flights.find((flight) => normalizeTailNumber(flight.tailNumber) === key);
    if (lastFlight) return lastFlight;
  }
  return undefined;
}
