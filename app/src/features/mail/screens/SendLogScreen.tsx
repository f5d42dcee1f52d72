import { formatCount } from '@chockmark/core/text/formatCount';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { OfflineBanner } from '@/features/mail/components/OfflineBanner';
import {
  type RecipientForm,
  recipientFormSchema,
  RecipientSection,
} from '@/features/mail/components/RecipientSection';
import { SelectionSummary } from '@/features/mail/components/SelectionSummary';
import { createCsvFile, createMailDraft, type MailDraft } from '@/features/mail/services/mailDraft';
import { readSelectionTotals } from '@/features/mail/services/readSelectionTotals';
import { useFlightQuery } from '@/hooks/useFlightQuery';
import { useProgressAction } from '@/hooks/useProgressAction';
import type { StackScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { ALL_DATES } from '@/storage/flightRepository';
import { useSetting, useUpdateSettings } from '@/storage/hooks';

export function SendLogScreen({ navigation, route }: StackScreenProps<'SendLog'>): ReactElement {
  const { database, outbox, services } = useRuntime();
  const homeEmail = useSetting('homeEmail');
  const updateSettings = useUpdateSettings();
  const [range, setRange] = useState(ALL_DATES);
  const { flights: references } = route.params;
  const selection = references ?? range;
  const totals = useFlightQuery(
    useCallback(() => readSelectionTotals(database, selection), [database, selection]),
  );
  const flightCount = totals?.entryCount ?? 0;
  const { control, handleSubmit } = useForm({
    defaultValues: { to: homeEmail, savesHomeEmail: false },
    resolver: zodResolver(recipientFormSchema),
  });

  const draftAction = useProgressAction(
    async (reportProgress, consumeDraft: (draft: MailDraft) => Promise<void>) =>
      consumeDraft(await createMailDraft(database, selection, reportProgress)),
  );
  const shareCsv = (): void =>
    draftAction.run((draft) => services.fileExchange.shareFile(createCsvFile(draft)));
  const sendMail = ({ to, savesHomeEmail }: RecipientForm): void =>
    draftAction.run(async (draft) => {
      await outbox.queueMail(to, draft);
      if (savesHomeEmail) await updateSettings({ homeEmail: to });
      if (navigation.isFocused()) navigation.replace('Outbox');
    });

  const isDisabled = flightCount === 0 || draftAction.isRunning;
  const footer = (
    <>
      {draftAction.errorMessage && (
        <Banner tone="error" message={draftAction.errorMessage} onDismiss={draftAction.clearError} />
      )}
      <ButtonRow>
        <AppButton
          label="Share CSV"
          icon="export-variant"
          variant="secondary"
          disabled={isDisabled}
          onPress={shareCsv}
        />
        <AppButton label="Send" icon="email-outline" disabled={isDisabled} onPress={handleSubmit(sendMail)} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title="Send log"
      subtitle={totals ? formatCount(flightCount, 'flight') : 'Counting flights…'}
      footer={footer}
    >
      <OfflineBanner />
      <RecipientSection control={control} hasHomeEmail={homeEmail !== ''} />
      {!references && (
        <Section title="Dates">
          <DateRangeField range={range} onChange={setRange} />
        </Section>
      )}
      <Section title="Summary">
        <SelectionSummary totals={totals} isDateRange={!references} />
      </Section>
      {draftAction.fraction !== null && (
        <ProgressDialog
          title="Preparing the log"
          fraction={draftAction.fraction}
          onCancel={draftAction.cancel}
        />
      )}
    </Screen>
  );
}
