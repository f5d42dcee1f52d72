import type { GpsFix } from '@chockmark/core/geo/fix';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationState } from '@/runtime/locationController';
import { useClockValue } from './useClockValue';
import { useRuntime } from './useRuntime';

/** Twice the longest regular interval between fixes; an older position misleads at flying speed. */
const MAX_FIX_AGE_MS = 15_000;

export function useLocationState<Value>(selectValue: (state: LocationState) => Value): Value {
  return useStore(useRuntime().location.store, selectValue);
}

/**
 * Keeps GPS on and returns the latest fix, or null if there is none or it is stale. While
 * `isVisible` is false it returns null, releases GPS and causes no re-render.
 */
export function useCurrentFix(isVisible = true): GpsFix | null {
  const { location } = useRuntime();
  useEffect(() => (isVisible ? location.addViewer() : undefined), [isVisible, location]);
  const fix = useLocationState((state) => (isVisible ? state.latestFix : null));
  const isStale = useClockValue((nowMs) => fix !== null && nowMs - fix.timestamp > MAX_FIX_AGE_MS);
  return isStale ? null : fix;
}
