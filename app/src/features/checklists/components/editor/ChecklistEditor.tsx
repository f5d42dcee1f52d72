import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { listLinkTargets } from '@chockmark/core/checklists/links';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/forms/FormTextField';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { PhaseRow } from '@/features/checklists/components/PhaseRow';
import { SortableScrollView } from '@/features/checklists/components/SortableScrollView';
import { useChecklistForm } from '@/features/checklists/hooks/useChecklistForm';
import { useAppNavigation } from '@/routes/routes';
import { useChecklists } from '@/runtime/hooks/useDatabase';
import { GUTTER } from '@/theme/layout';
import { ItemList } from './ItemList';

interface ChecklistEditorProps {
  aircraft: Aircraft;
  /** A stored checklist, or a blank one that saving adds. */
  original: Checklist;
}

export function ChecklistEditor({ aircraft, original }: ChecklistEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { control, draft, phase, isDirty, selectPhase, saveAction } = useChecklistForm(aircraft.id, original);
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(isDirty);
  const library = useChecklists(aircraft.id);
  const linkTargets = useMemo(
    () => listLinkTargets(library ?? [], { phase }).filter(({ id }) => id !== original.id),
    [library, phase, original.id],
  );
  const closeEditor = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const footer = (
    <>
      {saveAction.errorMessage && (
        <Banner tone="error" message={saveAction.errorMessage} onDismiss={saveAction.clearError} />
      )}
      <AppButton
        label="Save"
        isBusy={saveAction.isRunning}
        onPress={() => saveAction.runAction(closeEditor)}
      />
    </>
  );
  return (
    <Screen
      title={original.title ? 'Edit checklist' : 'New checklist'}
      subtitle={aircraft.tailNumber}
      footer={footer}
    >
      {(contentInsets) => (
        <SortableScrollView contentInsets={contentInsets}>
          <RowGroup>
            <FormTextField
              control={control}
              name="title"
              label="Title"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => draft.focusFirstItem()}
              style={styles.title}
            />
            <PhaseRow phase={phase} onSelect={selectPhase} />
          </RowGroup>
          <ItemList draft={draft} aircraft={aircraft} linkTargets={linkTargets} />
          {discardDialog}
        </SortableScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { padding: GUTTER } });
