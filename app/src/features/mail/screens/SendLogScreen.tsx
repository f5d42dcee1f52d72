import type { Totals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatValues';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator } from 'react-native-paper';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { TotalsCards } from '@/components/TotalsCards';
import { OfflineBanner } from '@/features/mail/components/OfflineBanner';
import {
  type RecipientForm,
  recipientFormSchema,
  RecipientSection,
} from '@/features/mail/components/RecipientSection';
import { createCsvFile, createMailDraft } from '@/features/mail/services/mailDraft';
import type { StackScreenProps } from '@/routes/routes';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useSelectionTotals } from '@/runtime/hooks/useSelectionTotals';
import type { MailDraft } from '@/runtime/outbox/outboxRepository';
import { ALL_DATES } from '@/storage/flightRepository';
import { useProgressAction } from '@/utils/useProgressAction';

interface SelectionSummaryProps {
  /** Null while the flights are read. */
  totals: Totals | null;
  isDateRange: boolean;
}

function SelectionSummary({ totals, isDateRange }: SelectionSummaryProps): ReactElement {
  if (!totals) return <ActivityIndicator aria-label="Counting flights" />;
  if (totals.entryCount > 0) return <TotalsCards totals={totals} />;
  const message = isDateRange
    ? 'Choose other dates, or add a flight to the log.'
    : 'The selected flights are no longer in the log.';
  return <Banner title="No flights to send" message={message} />;
}

export function SendLogScreen({ navigation, route }: StackScreenProps<'SendLog'>): ReactElement {
  const { database, outbox, services } = useRuntime();
  const homeEmail = useSetting('homeEmail');
  const updateSettings = useUpdateSettings();
  const [range, setRange] = useState(route.params.initialRange ?? ALL_DATES);
  const { flights: references } = route.params;
  const selection = references ?? range;
  const totals = useSelectionTotals(selection);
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
    draftAction.runAction((draft) => services.fileExchange.shareFile(createCsvFile(draft)));
  const sendMail = ({ to, savesHomeEmail }: RecipientForm): void =>
    draftAction.runAction(async (draft) => {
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
          onCancel={draftAction.cancelAction}
        />
      )}
    </Screen>
  );
}
