import type { Aircraft } from '@chockmark/core/aircraft/aircraft';

import { selectRunAircraft } from '@/features/flight/store/runSelectors';
import { useDatabaseState } from '@/storage/hooks';
import { useRunValue } from './useRun';

/** Returns null while no flight is running. */
export function useActiveAircraftId(): string | null {
  return useRunValue(({ aircraft }) => aircraft.id);
}

export function useActiveAircraft(): Aircraft | null {
  const aircraft = useRunValue((run) => run.aircraft);
  return useDatabaseState((state) => aircraft && selectRunAircraft(state, { aircraft }));
}

/** Returns the distance since the leg's first take-off. Null before it, and while `isVisible` is false. */
export function useDistanceFlownNm(isVisible: boolean): number | null {
  return useRunValue(({ detector: { leg } }) => (isVisible && leg.events.length > 0 ? leg.distanceNm : null));
}
