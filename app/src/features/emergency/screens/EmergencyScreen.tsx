import { type Aircraft, getAircraftLabel } from '@chockmark/core/aircraft/aircraft';
import { type ChecklistContent, isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { RadioGroup } from '@/components/rows/RadioGroup';
import { ContentColumn, useContentPadding } from '@/components/screen/ContentColumn';
import { EmergencyChecklist } from '@/features/emergency/components/EmergencyChecklist';
import { EmergencyHeader } from '@/features/emergency/components/EmergencyHeader';
import { NearestAirfieldCard } from '@/features/emergency/components/NearestAirfieldCard';
import { ScenarioGrid } from '@/features/emergency/components/ScenarioGrid';
import { closeEmergency } from '@/runtime/emergencyStore';
import { useAircraft, useAircraftList, useChecklists } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { CARD_GAP, COCKPIT_TOUCH_SIZE, GUTTER } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { useHardwareBack } from '@/utils/useHardwareBack';

export interface EmergencyScenarios {
  /** Empty only while the aircraft's checklists are being read. */
  checklists: readonly ChecklistContent[];
  /** The template's label if `checklists` are not the aircraft's own. */
  genericTemplateLabel: string | null;
}

function useEmergencyScenarios(aircraft: Aircraft | undefined): EmergencyScenarios {
  const storedChecklists = useChecklists(aircraft?.id ?? null);
  const checklists = storedChecklists?.filter(isEmergencyChecklist) ?? [];
  const isLoading = aircraft !== undefined && storedChecklists === undefined;
  if (isLoading || checklists.length > 0) return { checklists, genericTemplateLabel: null };
  const template = getTemplateOrDefault(aircraft?.category);
  return {
    checklists: template.checklists.filter(isEmergencyChecklist),
    genericTemplateLabel: template.label,
  };
}

type Page =
  { type: 'picker' } | { type: 'aircraft-choice' } | { type: 'checklist'; checklist: ChecklistContent };

const SIDE_COLUMN_WIDTH = 290;
const PICKER_PAGE: Page = { type: 'picker' };

export function EmergencyScreen({ initialAircraftId }: { initialAircraftId: string | null }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wakeLock } = useRuntime().services;
  const [page, setPage] = useState(PICKER_PAGE);
  const [aircraftId, setAircraftId] = useState(initialAircraftId);
  const aircraftList = useAircraftList();
  const aircraft = useAircraft(aircraftId);
  const { checklists, genericTemplateLabel } = useEmergencyScenarios(aircraft);

  const contentPadding = useContentPadding();
  const hasSideColumn = useIsCompactHeight() && page.type === 'checklist';

  const goBack = (): void => (page.type === 'aircraft-choice' ? setPage(PICKER_PAGE) : closeEmergency());
  const selectAircraft = (id: string): void => {
    setAircraftId(id);
    setPage(PICKER_PAGE);
  };
  useHardwareBack(goBack);
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <EmergencyHeader
        title={page.type === 'checklist' ? page.checklist.title : 'Emergency'}
        subtitle={aircraft ? getAircraftLabel(aircraft) : 'No aircraft selected'}
        onBack={goBack}
      />
      <View style={[styles.body, hasSideColumn && styles.columns]}>
        <ScrollView key={page.type} tabIndex={0} style={styles.body}>
          <ContentColumn style={[styles.content, hasSideColumn && styles.mainColumn]}>
            {!hasSideColumn && <NearestAirfieldCard />}
            {genericTemplateLabel && (
              <Banner
                tone="warning"
                title={`Generic: ${genericTemplateLabel}`}
                message="Your flight manual comes first."
              />
            )}
            {page.type === 'picker' && (
              <ScenarioGrid
                checklists={checklists}
                onSelect={(checklist) => setPage({ type: 'checklist', checklist })}
              />
            )}
            {page.type === 'picker' && aircraftList.length > 1 && (
              <AppButton
                variant="secondary"
                icon="swap-horizontal"
                label="Change aircraft"
                onPress={() => setPage({ type: 'aircraft-choice' })}
                style={styles.pageButton}
              />
            )}
            {page.type === 'checklist' && <EmergencyChecklist items={page.checklist.items} />}
            {page.type === 'aircraft-choice' && (
              <RadioGroup
                accessibleName="Aircraft"
                choices={aircraftList.map((choice) => ({
                  value: choice.id,
                  title: getAircraftLabel(choice),
                }))}
                selectedValue={aircraftId}
                onSelect={selectAircraft}
              />
            )}
          </ContentColumn>
        </ScrollView>
        {page.type === 'checklist' && (
          <ContentColumn
            style={hasSideColumn && [styles.sideColumn, { width: SIDE_COLUMN_WIDTH + contentPadding }]}
          >
            {hasSideColumn && <NearestAirfieldCard />}
            <AppButton
              variant="secondary"
              icon="view-grid-outline"
              label="All emergencies"
              onPress={() => setPage(PICKER_PAGE)}
              style={styles.pageButton}
            />
          </ContentColumn>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  mainColumn: { paddingRight: CARD_GAP },
  sideColumn: { justifyContent: 'space-between', paddingLeft: 0, paddingTop: GUTTER },
  content: { gap: CARD_GAP, paddingVertical: GUTTER },
  pageButton: { minHeight: COCKPIT_TOUCH_SIZE, marginVertical: 8 },
}));
