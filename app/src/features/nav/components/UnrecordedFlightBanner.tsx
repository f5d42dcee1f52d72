import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { showFailure } from '@/components/screen/snackbarStore';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';

/** Offers to record a flight that the fixes show, from the first fix that was seen. */
export function UnrecordedFlightBanner(): ReactElement | null {
  const { recorder } = useRuntime();
  const hasUnrecordedFlight = useStore(recorder.store, (state) => state.hasUnrecordedFlight);
  const aircraft = useDatabaseState(selectLastUsedAircraft);
  if (!hasUnrecordedFlight || !aircraft) return null;
  return (
    <Banner
      tone="warning"
      icon="airplane"
      title="Not recording"
      message={`Log this flight in ${aircraft.tailNumber}?`}
      action={{
        label: 'Record',
        onPress: () => void recorder.startRecording(aircraft.id).catch(showFailure),
      }}
    />
  );
}
