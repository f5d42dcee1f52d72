import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppButton } from '@/components/AppButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useStartFlight } from '@/features/flight/hooks/useStartFlight';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop } from '@/features/flight/services/flightText';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';
import { useDatabaseState } from '@/storage/hooks';

/** The flight view without a run, usually because the recording has stopped by itself. */
export function StoppedFlight(): ReactElement {
  const navigation = useAppNavigation();
  const startFlight = useStartFlight();
  const stop = useStore(useRuntime().recorder.store, (state) => state.automaticStop);
  const aircraft = useDatabaseState(selectLastUsedAircraft);
  return (
    <Screen title="Flight">
      <EmptyState
        icon="airplane-check"
        title={stop ? AUTOMATIC_STOP_TITLE : 'No flight in progress'}
        message={stop ? describeAutomaticStop(stop) : 'Start a flight to run checklists and record times.'}
      >
        {stop?.entry && (
          <AppButton
            label="Show entry"
            onPress={() => navigation.replace('EntryEditor', { flight: stop.entry })}
          />
        )}
        {aircraft && (
          <AppButton
            variant="text"
            label={`New flight in ${aircraft.tailNumber}`}
            onPress={() => startFlight(aircraft.id)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
