import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import { getRecency, getRecencyStartDate, type Recency } from '@chockmark/core/logbook/recency/recency';
import { useCallback } from 'react';

import { useToday } from '@/components/dates/useToday';
import { readSelectedFlights } from '@/features/flight-log/services/readSelectedFlights';
import { useFlightQuery } from '@/hooks/useFlightQuery';
import type { Database } from '@/storage/database';
import { useSetting } from '@/storage/hooks';

/** Counts days in the dates that the log displays. Returns null while the flights are read. */
export function useRecency(): Recency | null {
  const today = useToday();
  const rules = useSetting('recencyRules');
  const timeReference = useSetting('timeReference');
  const readRecency = useCallback(
    async (database: Database) => {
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
    },
    [today, rules, timeReference],
  );
  return useFlightQuery(readRecency);
}
