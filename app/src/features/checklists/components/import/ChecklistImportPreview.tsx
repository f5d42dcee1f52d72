import type { IncomingChecklist } from '@chockmark/core/checklists/editing/mergeImport';
import type { SkippedLine } from '@chockmark/core/checklists/formats/checklistImport';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Screen } from '@/components/screen/Screen';
import { offerUndo } from '@/components/screen/snackbarStore';
import { type ChecklistImportPlan, useImportPlan } from '@/features/checklists/hooks/useImportPlan';
import { importChecklists, undoLibraryChange } from '@/features/checklists/services/checklistOperations';
import { useAircraft } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { CARD_GAP } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useAsyncAction } from '@/utils/useAsyncAction';
import { ImportedChecklistCard } from './ImportedChecklistCard';
import { SkippedLinesNotice } from './SkippedLinesNotice';

interface ChecklistImportPreviewProps {
  aircraftId: string;
  checklists: readonly IncomingChecklist[];
  skippedLines?: readonly SkippedLine[];
  /** Called once the checklists are stored. */
  onImported: () => void;
  onCancel: () => void;
  /** Shown above the checklists. */
  children?: ReactNode;
}

function describePlan({ selectedChecklists, replacedIds }: ChecklistImportPlan): string {
  const guessCount = selectedChecklists.filter(({ isPhaseRecognized }) => isPhaseRecognized === false).length;
  const effect =
    replacedIds.size > 0 ? `Replaces ${formatCount(replacedIds.size, 'checklist')}` : 'Replaces nothing';
  return guessCount > 0 ? `${effect} · ${formatCount(guessCount, 'phase')} to check` : effect;
}

/** A whole screen that previews `checklists`, and stores them once the pilot confirms. */
export function ChecklistImportPreview({
  aircraftId,
  checklists,
  skippedLines = [],
  onImported,
  onCancel,
  children,
}: ChecklistImportPreviewProps): ReactElement {
  const runtime = useRuntime();
  const aircraft = useAircraft(aircraftId);
  const plan = useImportPlan(aircraftId, checklists);
  const { selectedChecklists, candidates, replacedIds, setReplaced } = plan;
  const countText = formatCount(selectedChecklists.length, 'checklist');
  const importAction = useAsyncAction(async () => {
    const change = await importChecklists(runtime, aircraftId, selectedChecklists, replacedIds);
    offerUndo(`${countText} imported`, () => undoLibraryChange(runtime.database, aircraftId, change));
    onImported();
  });

  const header = (
    <View style={styles.stack}>
      {children}
      <AppText color="mutedText">Check the items and phases. Nothing is saved until you import.</AppText>
      {skippedLines.length > 0 && <SkippedLinesNotice lines={skippedLines} />}
      {candidates.length > 1 && (
        <RowGroup>
          <SwitchRow
            icon="swap-horizontal"
            title={`Replace all ${candidates.length} matches`}
            description="Same phase or title"
            value={replacedIds.size === candidates.length}
            onChange={(isReplaced) => setReplaced(candidates, isReplaced)}
          />
        </RowGroup>
      )}
    </View>
  );
  const footer = (
    <>
      {importAction.errorMessage && <Banner tone="error" message={importAction.errorMessage} />}
      <AppText variant="caption" color="mutedText" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {describePlan(plan)}
      </AppText>
      <ButtonRow>
        <AppButton variant="secondary" label="Cancel" onPress={onCancel} />
        <AppButton
          label={`Import ${selectedChecklists.length}`}
          accessibleName={`Import ${countText}`}
          disabled={!plan.isReady || selectedChecklists.length === 0}
          isBusy={importAction.isRunning}
          onPress={importAction.runAction}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title="Preview" subtitle={aircraft?.tailNumber} footer={footer}>
      {(contentInsets) => (
        <FlatList
          data={plan.checklists}
          contentContainerStyle={[styles.stack, contentInsets]}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <ImportedChecklistCard
              checklist={item}
              candidates={candidates.filter(({ replacement }) => replacement === item)}
              replacedIds={replacedIds}
              setReplaced={setReplaced}
              onChange={(choices) => plan.setChoices(index, choices)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
});
