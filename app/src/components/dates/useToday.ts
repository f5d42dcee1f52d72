import { getDateAt } from '@chockmark/core/time/calendarDate';

import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';

/** Returns the current date in UTC or in the device's time zone, whichever the log displays. */
export function useToday(): string {
  const { clock } = useRuntime().services;
  const isLocal = useSetting('timeReference') === 'local';
  return useClockValue((nowMs) => getDateAt(nowMs, isLocal ? clock.getUtcOffsetMinutes(nowMs) : 0));
}
