import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppButton } from '@/components/AppButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useStartRecording } from '@/features/cockpit/hooks/useStartRecording';
import { useAppNavigation } from '@/routes/routes';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop } from '@/runtime/recorder/recordingText';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';

/** The flight view without a recording, usually because the recording has stopped by itself. */
export function StoppedRecording(): ReactElement {
  const navigation = useAppNavigation();
  const startRecording = useStartRecording();
  const stop = useStore(useRuntime().recorder.store, (state) => state.automaticStop);
  const aircraft = useDatabaseState(selectLastUsedAircraft);
  return (
    <Screen title="Flight">
      <EmptyState
        icon="airplane-check"
        title={stop ? AUTOMATIC_STOP_TITLE : 'No flight in progress'}
        message={stop ? describeAutomaticStop(stop) : 'Start a flight to run checklists and record times.'}
      >
        {stop?.flight && (
          <AppButton
            label="Show entry"
            onPress={() => navigation.replace('FlightEditor', { flight: stop.flight })}
          />
        )}
        {aircraft && (
          <AppButton
            variant="text"
            label={`New flight in ${aircraft.tailNumber}`}
            onPress={() => startRecording(aircraft.id)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
