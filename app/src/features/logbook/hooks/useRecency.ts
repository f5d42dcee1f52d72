import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import { getRecency, getRecencyStartDate, type Recency } from '@chockmark/core/logbook/recency/recency';

import { useToday } from '@/components/dates/useToday';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { readSelectedFlights } from '@/storage/flightSelection';

/** Counts days in the dates that the log displays. Returns null while the flights are read. */
export function useRecency(): Recency | null {
  const today = useToday();
  const rules = useSetting('recencyRules');
  const timeReference = useSetting('timeReference');
  return useFlightQuery(['recency', today, rules, timeReference], async (database) => {
    const flights = await readSelectedFlights(
      database,
      { firstDate: getRecencyStartDate(today), lastDate: today },
      timeReference,
    );
    return getRecency(
      flights.map((flight) => ({ ...flight, date: getDisplayedDate(flight, timeReference) })),
      rules,
      today,
    );
  });
}
