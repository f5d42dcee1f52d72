import type { AmbiguousDateOrderError } from '@chockmark/core/logbook/formats/ambiguousDateOrderError';
import { hasStartingTotals } from '@chockmark/core/logbook/formats/importPlan';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { DATE_ORDERS, type DateOrder } from '@chockmark/core/time/parseDate';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { ImportPreviewList } from '@/features/logbook/components/ImportPreviewList';
import { useLogbookPreview } from '@/features/logbook/hooks/useLogbookPreview';
import { applyLogbookImport } from '@/features/logbook/services/importLogbook';
import type { StackScreenProps } from '@/routes/routes';
import { useSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useProgressAction } from '@/utils/useProgressAction';

interface DateOrderQuestionProps {
  question: AmbiguousDateOrderError;
  onAnswer: (dateOrder: DateOrder) => void;
}

function DateOrderQuestion({ question, onAnswer }: DateOrderQuestionProps): ReactElement {
  return (
    <EmptyState
      icon="calendar-question"
      title={`Which date is ${question.dateText}?`}
      message="The file does not show whether the day or the month comes first."
    >
      {DATE_ORDERS.map((order) => (
        <AppButton
          key={order}
          label={formatDate(question.datesByOrder[order])}
          onPress={() => onAnswer(order)}
        />
      ))}
    </EmptyState>
  );
}

export function LogbookImportScreen({ navigation }: StackScreenProps<'LogbookImport'>): ReactElement {
  const { database } = useRuntime();
  const settings = useSettings();
  const { file, plan, dateQuestion, readAction } = useLogbookPreview();
  const [isAskingAboutTotals, setIsAskingAboutTotals] = useState(false);
  const flightCount = plan?.newFlights.length ?? 0;
  const importAction = useProgressAction(async (reportProgress, isInStartingTotals: boolean) => {
    if (!plan) return;
    await applyLogbookImport(database, plan, { isInStartingTotals }, reportProgress);
    showSnackbar(`${formatCount(flightCount, 'flight')} imported`);
    if (navigation.isFocused()) navigation.goBack();
  });
  const startImport = (): void =>
    hasStartingTotals(settings) ? setIsAskingAboutTotals(true) : importAction.runAction(false);

  const errorMessage = readAction.errorMessage ?? importAction.errorMessage;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        <AppButton
          variant={flightCount > 0 || dateQuestion ? 'secondary' : 'primary'}
          label="Choose file"
          onPress={readAction.runAction}
        />
        {flightCount > 0 && (
          <AppButton label="Import" isBusy={importAction.isRunning} onPress={startImport} />
        )}
      </ButtonRow>
    </>
  );
  const prompt = dateQuestion ? (
    <DateOrderQuestion question={dateQuestion} onAnswer={readAction.runAction} />
  ) : (
    <EmptyState
      icon="file-import-outline"
      title="Bring your logbook"
      message="Choose a CSV file from Chockmark, ForeFlight or MyFlightbook. You see a preview before anything is added."
    />
  );
  return (
    <>
      <Screen title="Import log" subtitle={file?.name} footer={footer}>
        {plan ? (contentInsets) => <ImportPreviewList plan={plan} contentInsets={contentInsets} /> : prompt}
      </Screen>
      {isAskingAboutTotals && (
        <ActionSheet
          title="Do your starting totals include these flights?"
          actions={[
            {
              icon: 'equal',
              title: 'Yes, they are included',
              description: 'They are taken off the starting totals, so nothing counts twice.',
              onPress: () => importAction.runAction(true),
            },
            {
              icon: 'plus',
              title: 'No, add them',
              description: 'Your totals rise by these flights.',
              onPress: () => importAction.runAction(false),
            },
          ]}
          onClose={() => setIsAskingAboutTotals(false)}
        />
      )}
      {readAction.fraction !== null && (
        <ProgressDialog
          title="Reading the file"
          fraction={readAction.fraction}
          onCancel={readAction.cancelAction}
        />
      )}
      {importAction.fraction !== null && (
        <ProgressDialog
          title="Importing"
          fraction={importAction.fraction}
          onCancel={importAction.cancelAction}
        />
      )}
    </>
  );
}
