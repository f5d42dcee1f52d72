import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { formatTimer, getDistanceFlownNm, type GetTimerBounds } from '@chockmark/core/recording/legTimers';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectRecordingAircraft } from '@/runtime/recorder/recordingSelectors';
import { getPhaseLabel } from '@/runtime/recorder/recordingText';
import { useClockValue } from './useClockValue';
import { useDatabaseState } from './useDatabase';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';

/** Returns `selectValue` of the recording, or null without one. Results are compared shallowly. */
export function useRecordingValue<Value>(selectValue: (recording: RecordingState) => Value): Value | null {
  return useStore(
    useRuntime().recorder.store,
    useShallow(({ recording }) => recording && selectValue(recording)),
  );
}

/** Returns the elapsed time as `1:04`, or null without a recording and on a hidden screen. It re-renders once per minute. */
export function useTimerText(getBounds: GetTimerBounds): string | null {
  const isVisible = useIsScreenVisible();
  const bounds = useRecordingValue((recording) => (isVisible ? getBounds(recording) : null));
  return useClockValue((nowMs) => bounds && formatTimer(bounds, nowMs));
}

/** Returns null while no flight is running. */
export function useActiveAircraftId(): string | null {
  return useRecordingValue(({ aircraft }) => aircraft.id);
}

export function useActiveAircraft(): Aircraft | null {
  const aircraft = useRecordingValue((recording) => recording.aircraft);
  return useDatabaseState((state) => aircraft && selectRecordingAircraft(state, { aircraft }));
}

/** Returns the distance since the leg's first take-off. Null before it, and while `isVisible` is false. */
export function useDistanceFlownNm(isVisible: boolean): number | null {
  return useRecordingValue((recording) => (isVisible ? getDistanceFlownNm(recording) : null));
}

export function usePhaseLabel(): string | null {
  return useRecordingValue(getPhaseLabel);
}
