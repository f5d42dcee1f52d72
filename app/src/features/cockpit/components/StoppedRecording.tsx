import { NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ContentColumn } from '@/components/screen/ContentColumn';
import { Screen } from '@/components/screen/Screen';
import { useOpenRecordedFlights } from '@/features/cockpit/hooks/useEndRecording';
import { useStartRecording } from '@/features/cockpit/hooks/useStartRecording';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { AUTOMATIC_STOP_TITLE, describeAutomaticStop } from '@/runtime/recorder/recordingText';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';

/** Reports an automatic stop on every other screen, until the pilot dismisses it or starts a recording. */
export function StopNotice(): ReactElement | null {
  const { recorder } = useRuntime();
  const stop = useStore(recorder.store, (state) => state.automaticStop);
  const routeName = use(NavigationRouteContext)?.name;
  if (!stop || routeName === undefined || routeName === 'Flight') return null;
  return (
    <ContentColumn style={styles.notice}>
      <Banner
        tone="warning"
        title={AUTOMATIC_STOP_TITLE}
        message={describeAutomaticStop(stop)}
        onDismiss={() => recorder.dismissAutomaticStop()}
      />
    </ContentColumn>
  );
}

/** The flight view without a recording, usually because the recording has stopped by itself. */
export function StoppedRecording(): ReactElement {
  const openFlights = useOpenRecordedFlights();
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
        {stop && stop.flights.length > 0 && (
          <AppButton label="Show day sheet" onPress={() => openFlights(stop.flights)} />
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

const styles = StyleSheet.create({ notice: { paddingBottom: 8 } });
