import type { TimeReference } from '@chockmark/core/logbook/displayedTimes';
import { getDateAt } from '@chockmark/core/time/calendarDate';

import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

/** Returns the current date in UTC or in the device's time zone, by default whichever the log displays. */
export function useToday(timeReference?: TimeReference): string {
  const { clock } = useRuntime().services;
  const displayedReference = useSetting('timeReference');
  const isLocal = (timeReference ?? displayedReference) === 'local';
  return useClockValue((nowMs) => getDateAt(nowMs, isLocal ? clock.getUtcOffsetMinutes(nowMs) : 0));
}
