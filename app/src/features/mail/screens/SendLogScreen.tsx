import { formatCount } from '@chockmark/core/text/formatCount';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppButton } from '../../../components/AppButton';
import { Banner } from '../../../components/Banner';
import { ButtonRow } from '../../../components/ButtonRow';
import { DateRangeField } from '../../../components/dates/DateRangeField';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import { Screen } from '../../../components/screen/Screen';
import { Section } from '../../../components/Section';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { StackScreenProps } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ALL_DATES } from '../../../storage/flightRepository';
import { useSetting, useUpdateSettings } from '../../../storage/hooks';
import { createProgressReporter } from '../../../utils/progress';
import { OfflineBanner } from '../components/OfflineBanner';
import { type RecipientForm, recipientFormSchema, RecipientSection } from '../components/RecipientSection';
import { SelectionSummary } from '../components/SelectionSummary';
import { useSelectionTotals } from '../hooks/useSelectionTotals';
import { createCsvFile, createMailDraft, type MailDraft } from '../services/mailDraft';

/** For fewer flights, a progress dialog would only flash. */
const MIN_PROGRESS_FLIGHT_COUNT = 500;

export function SendLogScreen({ navigation, route }: StackScreenProps<'SendLog'>): ReactElement {
  const { database, outbox, services } = useRuntime();
  const homeEmail = useSetting('homeEmail');
  const updateSettings = useUpdateSettings();
  const [range, setRange] = useState(ALL_DATES);
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const { flights: references } = route.params;
  const selection = references ?? range;
  const totals = useSelectionTotals(selection);
  const flightCount = totals?.entryCount ?? 0;
  const { control, handleSubmit } = useForm({
    defaultValues: { to: homeEmail, savesHomeEmail: false },
    resolver: zodResolver(recipientFormSchema),
  });

  const draftAction = useAsyncAction(async (consumeDraft: (draft: MailDraft) => Promise<void>) => {
    const draft = createMailDraft(database, selection, createProgressReporter(setProgressFraction));
    await consumeDraft(await draft.finally(() => setProgressFraction(null)));
  });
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
      {progressFraction !== null && flightCount >= MIN_PROGRESS_FLIGHT_COUNT && (
        <ProgressDialog title="Preparing the log" fraction={progressFraction} />
      )}
    </Screen>
  );
}
