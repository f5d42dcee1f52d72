import { getDateAt } from '@chockmark/core/time/calendarDate';

import { useClockValue } from '@/hooks/useClockValue';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSetting } from '@/storage/hooks';

/** Returns the current date in UTC or in the device's time zone, whichever the log displays. */
export function useToday(): string {
  const { clock } = useRuntime().services;
  const isLocal = useSetting('timeReference') === 'local';
  return useClockValue((nowMs) => getDateAt(nowMs, isLocal ? clock.getUtcOffsetMinutes(nowMs) : 0));
}
