import {
  createStartingTotalsForm,
  PARTIAL_STARTING_TOTALS,
  startingTotalsFormSchema,
} from '@chockmark/core/settings/startingTotalsForm';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormTextField';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import type { StackScreenProps } from '@/routes/routes';
import { useSettings, useUpdateSettings } from '@/runtime/hooks/useDatabase';

export function StartingTotalsScreen({ navigation }: StackScreenProps<'StartingTotals'>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createStartingTotalsForm(settings, settings.durationFormat),
    resolver: zodResolver(startingTotalsFormSchema),
  });
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(formState.isDirty);
  const saveTotals = handleSubmit(async (totals) => {
    await updateSettings(totals);
    disableGuard();
    navigation.goBack();
  });
  const fieldProps = { control, selectTextOnFocus: true, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <Screen
      title="Starting totals"
      footer={<AppButton label="Save" isBusy={formState.isSubmitting} onPress={saveTotals} />}
    >
      <AppText color="mutedText">
        Enter what you flew before the first entry in this log. Chockmark keeps adding to it.
      </AppText>
      <Card>
        <FormTextField
          {...fieldProps}
          name="baseBlockMinutes"
          label="Block time"
          hint="The total in your logbook, like 280:30 or 280.5"
        />
        <FormTextField
          {...fieldProps}
          name="baseFlightMinutes"
          label="Flight time"
          hint="Take-off to landing"
        />
        <FormTextField {...fieldProps} name="baseLandingCount" label="Landings" keyboardType="number-pad" />
      </Card>
      <Section title="Of which">
        <Card>
          {PARTIAL_STARTING_TOTALS.map((field) => (
            <FormTextField key={field.name} {...fieldProps} {...field} />
          ))}
        </Card>
      </Section>
      {discardDialog}
    </Screen>
  );
}
