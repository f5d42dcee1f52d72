import { findGearItemsToStar, starGearItems } from '@chockmark/core/checklists/editing/gearStars';
import { sortIntoFlightOrder } from '@chockmark/core/checklists/editing/importOrder';
import { countDoubts, type IncomingChecklist } from '@chockmark/core/checklists/editing/importReview';
import {
  type ChecklistImportMode,
  getImportEffect,
  proposeImportMode,
} from '@chockmark/core/checklists/editing/mergeImport';
import { formatLineLocation, type SkippedLine } from '@chockmark/core/checklists/formats/checklistImport';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { Banner } from '@/components/Banner';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import type { RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Screen } from '@/components/screen/Screen';
import { offerUndo } from '@/components/screen/snackbarStore';
import { Section } from '@/components/Section';
import { useImportReview } from '@/features/checklists/hooks/useImportReview';
import { NEW_AIRCRAFT_CHOICE, useImportTarget } from '@/features/checklists/hooks/useImportTarget';
import { importChecklists, undoLibraryChange } from '@/features/checklists/services/checklistOperations';
import { useAppNavigation } from '@/routes/routes';
import { useChecklists } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { CARD_GAP } from '@/theme/layout';
import { useAsyncAction } from '@/utils/useAsyncAction';
import { formatTitles, ImportModeField } from './ImportModeField';
import { ListSheetRow } from './ListSheetRow';
import { ReviewList, type ReviewListHandle } from './ReviewList';

/** A skipped line can be as long as the whole file. */
const MAX_EXCERPT_LENGTH = 200;

export interface PendingImport {
  sourceName: string;
  checklists: readonly IncomingChecklist[];
  skippedLines?: readonly SkippedLine[];
  /** A source that states its phases keeps its order. Any other is sorted into flight order. */
  hasStatedPhases?: boolean;
}

interface ReviewStepProps extends PendingImport {
  initialAircraftId: string | null;
  /** Returns to the step that supplied the checklists. Without it, Back leaves the screen. */
  onBack?: () => void;
}

function describeSkippedLine(line: SkippedLine): RowLabelProps {
  const { text, reason } = line;
  const title = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return { title, description: `${formatLineLocation(line)} · ${reason}` };
}

/** A whole screen in which the pilot corrects the incoming checklists, and then stores them. */
export function ReviewStep({
  sourceName,
  checklists,
  skippedLines = [],
  hasStatedPhases = false,
  initialAircraftId,
  onBack,
}: ReviewStepProps): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const listRef = useRef<ReviewListHandle>(null);
  const { aircraft, choices, selectChoice } = useImportTarget(initialAircraftId);
  const library = useChecklists(aircraft?.id ?? null);
  const { review, editReview, undoEdit } = useImportReview(checklists);
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(undoEdit !== null, onBack);
  const [selectedMode, setSelectedMode] = useState<ChecklistImportMode | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isGearStarred, setIsGearStarred] = useState(!hasStatedPhases);
  const { selected, doubts, effects, gearItems } = useMemo(() => {
    const reviewed = review.filter(({ isSelected }) => isSelected);
    const selected = isGearStarred ? starGearItems(reviewed) : reviewed;
    const effects = {
      replace: getImportEffect(library ?? [], selected, 'replace'),
      add: getImportEffect(library ?? [], selected, 'add'),
    };
    return { selected, doubts: countDoubts(review), effects, gearItems: findGearItemsToStar(reviewed) };
  }, [review, library, isGearStarred]);
  const mode = selectedMode ?? proposeImportMode(selected);
  const { removedOwn } = effects[mode];
  const countText = formatCount(selected.length, 'checklist');

  const importAction = useAsyncAction(async (aircraftId: string) => {
    const ordered = hasStatedPhases ? selected : sortIntoFlightOrder(selected);
    const change = await importChecklists(runtime, aircraftId, ordered, mode);
    offerUndo(`${countText} imported`, () => undoLibraryChange(runtime.database, aircraftId, change));
    disableGuard();
    // A file or link from another app opens above screens that may hold unsaved changes.
    if (initialAircraftId === null) navigation.replace('ChecklistLibrary', { aircraftId });
    else navigation.popTo('ChecklistLibrary', { aircraftId });
  });

  const questionButton: AppButtonProps = {
    label: `Answer ${formatCount(doubts.required, 'emergency question')}`,
    variant: 'secondary',
    onPress: () => listRef.current?.scrollToRequiredQuestion(),
  };
  const importButton: AppButtonProps = aircraft
    ? {
        label: `Import ${countText}`,
        disabled: !library || selected.length === 0,
        isBusy: importAction.isRunning,
        onPress: () => (removedOwn.length > 0 ? setIsConfirming(true) : importAction.runAction(aircraft.id)),
      }
    : { label: 'Add aircraft', icon: 'plus', onPress: () => selectChoice(NEW_AIRCRAFT_CHOICE.value) };

  const aircraftRow = aircraft && (
    <RowGroup>
      <ChoiceRow
        icon="airplane"
        title="Aircraft"
        choices={choices}
        selectedValue={aircraft.id}
        onSelect={selectChoice}
      />
    </RowGroup>
  );
  const listHeader = (
    <View style={[styles.stack, styles.header]}>
      {!aircraft && (
        <Banner message="Checklists belong to an aircraft. Add yours, and the import continues here." />
      )}
      {initialAircraftId === null && aircraftRow}
      <Section title={doubts.total > 0 ? `${doubts.total} to look at` : 'No open questions'} />
    </View>
  );
  const listFooter = (
    <View style={styles.stack}>
      {gearItems[0] && (
        <RowGroup>
          <SwitchRow
            icon="star"
            title="Star the gear"
            description={`A last call on final if “${gearItems[0].challenge}” is not checked`}
            value={isGearStarred}
            onChange={setIsGearStarred}
          />
        </RowGroup>
      )}
      {library && library.length > 0 && (
        <ImportModeField library={library} effects={effects} mode={mode} onSelect={setSelectedMode} />
      )}
      {skippedLines.length > 0 && (
        <RowGroup>
          <ListSheetRow
            icon="playlist-remove"
            tone="warning"
            title={`${formatCount(skippedLines.length, 'line')} left out`}
            elements={skippedLines}
            describeElement={describeSkippedLine}
          />
        </RowGroup>
      )}
      {initialAircraftId !== null && aircraftRow}
    </View>
  );
  const footer = (
    <>
      {importAction.errorMessage && <Banner tone="error" message={importAction.errorMessage} />}
      <View style={styles.buttons}>
        {undoEdit && (
          <AppIconButton isTinted icon="undo" accessibleName="Undo the last change" onPress={undoEdit} />
        )}
        <AppButton {...(doubts.required > 0 ? questionButton : importButton)} style={styles.mainButton} />
      </View>
    </>
  );
  return (
    <>
      <Screen
        title="Review import"
        subtitle={`${sourceName} · ${formatCount(review.length, 'checklist').replace(' ', '\u00a0')}`}
        footer={footer}
      >
        {(contentInsets) => (
          <ReviewList
            ref={listRef}
            review={review}
            editReview={editReview}
            header={listHeader}
            footer={listFooter}
            contentInsets={contentInsets}
          />
        )}
      </Screen>
      {aircraft && isConfirming && (
        <ConfirmDialog
          title={`Replace ${removedOwn.length} of your own checklists?`}
          message={`${aircraft.tailNumber} loses your ${formatTitles(removedOwn)}.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => importAction.runAction(aircraft.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  header: { paddingBottom: 8 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mainButton: { flex: 1 },
});
