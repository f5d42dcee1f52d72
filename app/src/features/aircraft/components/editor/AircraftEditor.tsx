import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormTextField';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { Screen } from '@/components/screen/Screen';
import { showFailure, showSnackbar } from '@/components/screen/snackbarStore';
import { Section } from '@/components/Section';
import { DeleteAircraftDialog } from '@/features/aircraft/components/DeleteAircraftDialog';
import { useAircraftForm } from '@/features/aircraft/hooks/useAircraftForm';
import { useFlightUpdateOffer } from '@/features/logbook/hooks/useFlightUpdateOffer';
import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { AircraftOptions } from './AircraftOptions';
import { ChecklistSourceField } from './ChecklistSourceField';
import { PhotoField } from './PhotoField';
import { SpeedFields } from './SpeedFields';

interface AircraftEditorProps {
  /** Undefined adds an aircraft. */
  aircraft: Aircraft | undefined;
  /** True if the import that opened the editor supplies the checklists. */
  hasPendingImport: boolean;
}

export function AircraftEditor({ aircraft, hasPendingImport }: AircraftEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { database } = useRuntime();
  const form = useAircraftForm(aircraft, hasPendingImport);
  const { control, photo, source, isDirty, selectSource, saveAction } = form;
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { offerAircraftUpdate, updateDialog } = useFlightUpdateOffer();
  const [isDeleting, setIsDeleting] = useState(false);
  const closeEditor = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const handleSaved = async (savedAircraft: Aircraft): Promise<void> => {
    const { id: aircraftId, tailNumber } = savedAircraft;
    if (!database.store.getState().hasUnsavedChanges)
      showSnackbar(`${tailNumber} ${aircraft ? 'saved' : 'added'}`);
    disableGuard();
    await offerAircraftUpdate(aircraft, savedAircraft).catch(showFailure);
    if (source === 'file') navigation.replace('ChecklistImport', { aircraftId, source: 'text' });
    else if (source === 'code') navigation.replace('ImportByCode', { aircraftId });
    else navigation.goBack();
  };

  const footer = (
    <>
      {saveAction.errorMessage && <Banner tone="error" message={saveAction.errorMessage} />}
      <AppButton
        label="Save"
        isBusy={saveAction.isRunning || photo.pickAction.isRunning}
        onPress={() => saveAction.runAction(handleSaved)}
      />
    </>
  );
  return (
    <Screen
      title={aircraft ? 'Edit aircraft' : 'New aircraft'}
      subtitle={aircraft?.tailNumber}
      footer={footer}
    >
      <Card>
        <FormTextField
          control={control}
          name="tailNumber"
          label="Tail number"
          aria-required
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="type"
          label="Type"
          hint="Optional, such as Piper PA-28"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      {!aircraft && !hasPendingImport && <ChecklistSourceField source={source} onSelect={selectSource} />}
      <Section title="Details">
        <AircraftOptions {...form} />
      </Section>
      <Section title="Speeds">
        <SpeedFields control={control} />
      </Section>
      <Section title="Photo and notes">
        <PhotoField {...photo} />
      </Section>
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          multiline
          scrollEnabled={false}
          contentStyle={styles.notes}
        />
      </Card>
      {aircraft && (
        <AppButton
          variant="destructive"
          icon="trash-can-outline"
          label="Delete aircraft"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {aircraft && isDeleting && (
        <DeleteAircraftDialog
          aircraft={aircraft}
          onDeleted={closeEditor}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {discardDialog}
      {updateDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 110 } });
