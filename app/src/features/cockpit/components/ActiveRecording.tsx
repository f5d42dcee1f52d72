import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useChecklistSequence } from '@/features/cockpit/hooks/useChecklistSequence';
import type { EndRecordingFlow } from '@/features/cockpit/hooks/useEndRecording';
import { useAppNavigation } from '@/routes/routes';
import { ChecklistCard } from './ChecklistCard';
import { CockpitControls } from './CockpitControls';
import { CockpitHeader } from './CockpitHeader';
import { CockpitLayout } from './CockpitLayout';
import { CockpitNotices } from './CockpitNotices';
import { CockpitStats } from './CockpitStats';
import { EndRecordingDialog } from './EndRecordingDialog';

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

export function ActiveRecording({
  aircraft,
  endFlow,
}: {
  aircraft: Aircraft;
  endFlow: EndRecordingFlow;
}): ReactElement {
  const { sequence, current } = useChecklistSequence(aircraft);
  return (
    <>
      <CockpitLayout
        header={<CockpitHeader tailNumber={aircraft.tailNumber} onEndFlight={endFlow.requestEnd} />}
        stats={<CockpitStats />}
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
            <CockpitNotices />
          </>
        }
        controls={<CockpitControls sequence={sequence} current={current} isLowWing={aircraft.lowWing} />}
      />
      <EndRecordingDialog {...endFlow} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, content: { flexGrow: 1 } });
