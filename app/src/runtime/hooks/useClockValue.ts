import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Returns `selectValue` of the current time, and re-renders only when that value changes.
 * The value must be coarser than the clock, such as a formatted time.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useRuntime().services;
  const subscribeToTicks = useCallback((listener: () => void) => clock.subscribeToTicks(listener), [clock]);
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNowMs()));
}
