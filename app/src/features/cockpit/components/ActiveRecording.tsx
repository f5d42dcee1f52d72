import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StorageBanner } from '@/components/screen/StorageBanner';
import type { EndRecordingFlow } from '@/features/cockpit/hooks/useEndRecording';
import { useOpenChecklist, useRunnerContext } from '@/features/cockpit/hooks/useRunnerContext';
import { useAppNavigation } from '@/routes/routes';
import { ChecklistCard } from './ChecklistCard';
import { CockpitControls } from './CockpitControls';
import { CockpitHeader, CockpitMenuButton } from './CockpitHeader';
import { CockpitLayout, useCockpitArrangement } from './CockpitLayout';
import { CockpitNotices } from './CockpitNotices';
import { CockpitStats } from './CockpitStats';
import { EndRecordingDialog } from './EndRecordingDialog';
import { ManualTimeButtons } from './ManualTimeButtons';

function NoChecklistsCard({
  aircraftId,
  menuButton,
}: {
  aircraftId: string;
  menuButton: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card isFlush style={styles.card}>
      {menuButton}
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
  const context = useRunnerContext(aircraft);
  const checklist = useOpenChecklist();
  const headerProps = { tailNumber: aircraft.tailNumber, onEndFlight: endFlow.requestEnd };
  const menuButton = useCockpitArrangement() === 'checklist-only' && <CockpitMenuButton {...headerProps} />;
  return (
    <>
      <CockpitLayout
        header={<CockpitHeader {...headerProps} />}
        stats={<CockpitStats />}
        checklist={
          checklist ? (
            <ChecklistCard checklist={checklist} checklists={context.checklists} menuButton={menuButton} />
          ) : (
            <NoChecklistsCard aircraftId={aircraft.id} menuButton={menuButton} />
          )
        }
        notices={
          <>
            {endFlow.errorMessage && (
              <Banner tone="error" title="The flight is still running" message={endFlow.errorMessage} />
            )}
            <StorageBanner isFlush />
            <CockpitNotices context={context} />
          </>
        }
        timeButtons={<ManualTimeButtons />}
        controls={<CockpitControls checklists={context.checklists} isLowWing={aircraft.lowWing} />}
      />
      <EndRecordingDialog {...endFlow} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, content: { flexGrow: 1 } });
