import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { formatDate, formatDayAndMonth, getDateAt } from '@chockmark/core/time/calendarDate';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { readLastFlownDates } from '@/features/aircraft/services/lastFlownDates';
import { useClockValue } from '@/hooks/useClockValue';
import { useRuntime } from '@/runtime/RuntimeContext';
import { logServiceFailure } from '@/services/logServiceFailure';
import { useSetting } from '@/storage/hooks';

/** Lets the first paint, and a tap that directly follows the launch, go ahead of the read. */
const READ_DELAY_MS = 300;

function useLastFlownDates(): ReadonlyMap<string, string> | undefined {
  const { database } = useRuntime();
  const timeReference = useSetting('timeReference');
  const [dates, setDates] = useState<ReadonlyMap<string, string>>();
  useFocusEffect(
    useCallback(() => {
      const refreshDates = (): void => {
        readLastFlownDates(database, timeReference).then(setDates, (error: unknown) =>
          logServiceFailure('Reading the last flown dates', error),
        );
      };
      const timer = setTimeout(refreshDates, READ_DELAY_MS);
      const unsubscribe = database.store.subscribe(({ subtotals }, previous) => {
        if (subtotals !== previous.subtotals) refreshDates();
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [database, timeReference]),
  );
  return dates;
}

/** Returns a function that formats an aircraft as `Piper PA-28 · last flown 5 Jan`. */
export function useAircraftSummary(): (aircraft: Aircraft) => string {
  const lastFlownDates = useLastFlownDates();
  const currentYear = useClockValue((nowMs) => getDateAt(nowMs).slice(0, 'YYYY'.length));
  return ({ id, type, category }) => {
    const typeText = type || getTemplateOrDefault(category).label;
    const date = lastFlownDates?.get(id);
    if (!date) return typeText;
    return `${typeText} · last flown ${date.startsWith(currentYear) ? formatDayAndMonth(date) : formatDate(date)}`;
  };
}
