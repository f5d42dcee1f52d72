import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useChecklistSequence } from '@/features/flight/hooks/useChecklistSequence';
import type { EndFlightFlow } from '@/features/flight/hooks/useEndFlight';
import { useAppNavigation } from '@/navigation/routes';
import { ChecklistCard } from './ChecklistCard';
import { EndFlightDialog } from './EndFlightDialog';
import { FlightControls } from './FlightControls';
import { FlightHeader } from './FlightHeader';
import { FlightLayout } from './FlightLayout';
import { FlightNotices } from './FlightNotices';
import { FlightStats } from './FlightStats';

function NoChecklistsCard({ aircraftId }: { aircraftId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card isFlush style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="format-list-checks"
          title="No checklists yet"
          message="Your flight is logged all the same."
        >
          <AppButton
            variant="secondary"
            label="Add checklists"
            onPress={() => navigation.navigate('ChecklistLibrary', { aircraftId })}
          />
        </EmptyState>
      </ScrollView>
    </Card>
  );
}

export function RunningFlight({
  aircraft,
  endFlow,
}: {
  aircraft: Aircraft;
  endFlow: EndFlightFlow;
}): ReactElement {
  const { sequence, current } = useChecklistSequence(aircraft);
  return (
    <>
      <FlightLayout
        header={<FlightHeader tailNumber={aircraft.tailNumber} onEndFlight={endFlow.requestEnd} />}
        stats={<FlightStats />}
        checklist={
          current ? (
            <ChecklistCard checklist={current} sequence={sequence} />
          ) : (
            <NoChecklistsCard aircraftId={aircraft.id} />
          )
        }
        notices={
          <>
            {endFlow.errorMessage && (
              <Banner tone="error" title="The flight is still running" message={endFlow.errorMessage} />
            )}
            <FlightNotices />
          </>
        }
        controls={<FlightControls sequence={sequence} current={current} isLowWing={aircraft.lowWing} />}
      />
      <EndFlightDialog {...endFlow} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, content: { flexGrow: 1 } });
