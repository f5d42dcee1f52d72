import { addDays } from '@chockmark/core/time/calendarDate';

import type { LoggedLeg } from '@/features/flight/store/runState';
import type { DatabaseReader } from '@/storage/database';
import { readFlights } from '@/storage/flightRepository';

/** Returns `loggedLeg` with the entry that ends with its landing, which has another id after a merge or split. */
export async function relocateLoggedLeg(reader: DatabaseReader, loggedLeg: LoggedLeg): Promise<LoggedLeg> {
  const { date, landing } = loggedLeg.flight;
  if (landing === null) return loggedLeg;
  const flights = await readFlights(reader, { firstDate: addDays(date, -1), lastDate: addDays(date, 1) });
  const entry = flights.find((flight) => flight.landing === landing && flight.events.length > 0);
  return entry ? { ...loggedLeg, entry: { id: entry.id, date: entry.date } } : loggedLeg;
}
