import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatTimer, type TimerBounds } from '@/features/flight/services/flightTimers';
import type { RunState } from '@/features/flight/store/runState';
import { useClockValue } from '@/hooks/useClockValue';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Returns `selectValue` of the run, or null without one. Results are compared shallowly. */
export function useRunValue<Value>(selectValue: (run: RunState) => Value): Value | null {
  return useStore(
    useRuntime().recorder.store,
    useShallow(({ run }) => run && selectValue(run)),
  );
}

/** Returns the elapsed time as `1:04`, or null without a run and on a hidden screen. It re-renders once per minute. */
export function useTimerText(getBounds: (detector: DetectorState) => TimerBounds): string | null {
  const isVisible = useIsScreenVisible();
  const bounds = useRunValue(({ detector }) => (isVisible ? getBounds(detector) : null));
  return useClockValue((nowMs) => bounds && formatTimer(bounds, nowMs));
}
