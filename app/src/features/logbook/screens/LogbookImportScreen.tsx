import { selectNewFlights } from '@chockmark/core/logbook/formats/importPlan';
import { getFlightTotals, hasStartingTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useMemo, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import type { Choice } from '@/components/rows/RadioGroup';
import { Screen } from '@/components/screen/Screen';
import { offerUndo } from '@/components/screen/snackbarStore';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ImportColumns } from '@/features/logbook/components/import/ImportColumns';
import { groupPlannedRows, ImportPreviewList } from '@/features/logbook/components/import/ImportPreviewList';
import { ImportQuestions } from '@/features/logbook/components/import/ImportQuestions';
import { ImportSummary, ImportTotals } from '@/features/logbook/components/import/ImportSummary';
import { useLogbookPreview } from '@/features/logbook/hooks/useLogbookPreview';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import {
  applyLogbookImport,
  type ImportChoices,
  type LogbookPreview,
} from '@/features/logbook/services/importLogbook';
import { type StackScreenProps, useAppNavigation } from '@/routes/routes';
import { useSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { type ProgressAction, useProgressAction } from '@/utils/useProgressAction';

const TITLE = 'Import log';

type Tab = 'columns' | 'flights';
const TAB_CHOICES: Choice<Tab>[] = [
  { value: 'columns', title: 'Columns' },
  { value: 'flights', title: 'Flights' },
];

interface StartingTotalsQuestionProps {
  onAnswer: (isInStartingTotals: boolean) => void;
  onClose: () => void;
}

function StartingTotalsQuestion({ onAnswer, onClose }: StartingTotalsQuestionProps): ReactElement {
  return (
    <ActionSheet
      title="Do your starting totals include these flights?"
      actions={[
        {
          icon: 'equal',
          title: 'Yes, they are included',
          description: 'They are taken off the starting totals, so nothing counts twice.',
          onPress: () => onAnswer(true),
        },
        {
          icon: 'plus',
          title: 'No, add them',
          description: 'Your totals rise by these flights.',
          onPress: () => onAnswer(false),
        },
      ]}
      onClose={onClose}
    />
  );
}

interface ImportReviewProps {
  fileName: string | undefined;
  preview: LogbookPreview;
  changeAction: ProgressAction<[changedChoices: ImportChoices]>;
  onChooseFile: () => void;
}

function ImportReview({ fileName, preview, changeAction, onChooseFile }: ImportReviewProps): ReactElement {
  const { database } = useRuntime();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const { table, matching, plan } = preview;
  const [tab, setTab] = useState<Tab>(table.preset ? 'flights' : 'columns');
  const [acceptedLineNumbers, setAcceptedLineNumbers] = useState<ReadonlySet<number>>(new Set());
  const [addsSupplements, setAddsSupplements] = useState(true);
  const [isAskingAboutTotals, setIsAskingAboutTotals] = useState(false);
  const newFlights = useMemo(() => selectNewFlights(plan, acceptedLineNumbers), [plan, acceptedLineNumbers]);
  const totals = useMemo(() => sumTotals(newFlights.map(getFlightTotals)), [newFlights]);
  const groups = useMemo(() => groupPlannedRows(plan), [plan]);
  const supplements = addsSupplements ? plan.supplements : [];
  const noticeTexts = groups.slice(0, -1).flatMap(([heading, rows]) => (rows.length > 0 ? heading : []));

  const importAction = useProgressAction(async (reportProgress, isInStartingTotals: boolean) => {
    const logbookImport = { newFlights, newAircraft: plan.newAircraft, supplements, isInStartingTotals };
    const undoImport = await applyLogbookImport(database, logbookImport, reportProgress);
    offerUndo(
      newFlights.length > 0
        ? `${formatCount(newFlights.length, 'flight')} imported`
        : `${formatFlightCount(supplements.length)} filled in`,
      undoImport,
    );
    if (navigation.isFocused()) navigation.goBack();
  });
  const startImport = (): void =>
    hasStartingTotals(settings) && newFlights.length > 0
      ? setIsAskingAboutTotals(true)
      : importAction.runAction(false);
  const toggleLine = (lineNumber: number): void => {
    const lineNumbers = new Set(acceptedLineNumbers);
    if (!lineNumbers.delete(lineNumber)) lineNumbers.add(lineNumber);
    setAcceptedLineNumbers(lineNumbers);
  };

  const errorMessage = changeAction.errorMessage ?? importAction.errorMessage;
  const hasChanges = newFlights.length + supplements.length > 0;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        <AppButton
          variant={hasChanges ? 'secondary' : 'primary'}
          label="Choose file"
          onPress={onChooseFile}
        />
        {hasChanges && (
          <AppButton
            label="Import"
            isBusy={importAction.isRunning || changeAction.isRunning}
            onPress={startImport}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <>
      <Screen title={TITLE} subtitle={fileName} footer={footer}>
        {(contentInsets) => (
          <ImportPreviewList
            groups={tab === 'flights' ? groups : []}
            contentInsets={contentInsets}
            acceptedLineNumbers={acceptedLineNumbers}
            onToggleLine={toggleLine}
          >
            <ImportTotals totals={totals} />
            {noticeTexts.length > 0 && (
              <Banner
                tone="warning"
                message={noticeTexts.join(' · ')}
                action={tab === 'columns' ? { label: 'Show', onPress: () => setTab('flights') } : undefined}
              />
            )}
            <ImportQuestions matching={matching} showsAmbiguous onChange={changeAction.runAction} />
            <SegmentedControl
              accessibleName="View"
              choices={TAB_CHOICES}
              selectedValue={tab}
              onSelect={setTab}
            />
            {tab === 'columns' ? (
              <ImportColumns preview={preview} onChange={changeAction.runAction} />
            ) : (
              <ImportSummary
                preview={preview}
                addsSupplements={addsSupplements}
                onSupplementsChange={setAddsSupplements}
                onChange={changeAction.runAction}
              />
            )}
          </ImportPreviewList>
        )}
      </Screen>
      {isAskingAboutTotals && (
        <StartingTotalsQuestion
          onAnswer={importAction.runAction}
          onClose={() => setIsAskingAboutTotals(false)}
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

export function LogbookImportScreen({ route }: StackScreenProps<'LogbookImport'>): ReactElement {
  const { fileName, preview, openAction, changeAction } = useLogbookPreview(route.params?.file);
  const chooseFile = (): void => {
    changeAction.clearError();
    openAction.runAction();
  };
  const { fraction, cancelAction } = preview ? changeAction : openAction;
  const footer = (
    <>
      {openAction.errorMessage && <Banner tone="error" message={openAction.errorMessage} />}
      <AppButton label="Choose file" onPress={chooseFile} />
    </>
  );
  return (
    <>
      {preview ? (
        <ImportReview
          fileName={fileName}
          preview={preview}
          changeAction={changeAction}
          onChooseFile={chooseFile}
        />
      ) : (
        <Screen title={TITLE} subtitle={fileName} footer={footer}>
          <EmptyState
            icon="file-import-outline"
            title="Bring your logbook"
            message="Choose a CSV file from ForeFlight, MyFlightbook, Garmin Pilot, LogTen, SkyDemon, another logbook or your own spreadsheet. You check it before anything is added."
          />
        </Screen>
      )}
      {fraction !== null && (
        <ProgressDialog title="Reading the file" fraction={fraction} onCancel={cancelAction} />
      )}
    </>
  );
}
