import { getRecency, getRecencyDate, type Recency } from '@chockmark/core/logbook/recency/recency';
import { addDays, getDateAt } from '@chockmark/core/time/calendarDate';

import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { listMonths, readFlights } from '@/storage/flightRepository';

const DEFAULT_HISTORY_DAYS = 730;

/**
 * Returns the recency on the device's local date, or null while the flights are read. It includes the
 * lapsed results of the last `historyDayCount` days, and always those of the latest month with a flight.
 */
export function useRecency(historyDayCount = DEFAULT_HISTORY_DAYS): Recency | null {
  const { clock } = useRuntime().services;
  const utcOffsetMinutes = useClockValue((nowMs) => clock.getUtcOffsetMinutes(nowMs));
  const today = useClockValue((nowMs) => getDateAt(nowMs, clock.getUtcOffsetMinutes(nowMs)));
  const rules = useSetting('recencyRules');
  const timeReference = useSetting('timeReference');
  const queryKey = ['recency', today, utcOffsetMinutes, rules, timeReference, historyDayCount] as const;
  return useFlightQuery(queryKey, async (database) => {
    const startDate = addDays(today, -historyDayCount);
    const latestMonth = listMonths(database).find((month) => month <= today);
    const firstDate = latestMonth && latestMonth < startDate ? `${latestMonth}-01` : startDate;
    const flights = await readFlights(database, { firstDate, lastDate: addDays(today, 1) });
    const recencyClock = { nowMs: clock.getNowMs(), utcOffsetMinutes, timeReference };
    return getRecency(
      flights.map((flight) => ({ ...flight, date: getRecencyDate(flight, recencyClock) })),
      rules,
      today,
    );
  });
}
