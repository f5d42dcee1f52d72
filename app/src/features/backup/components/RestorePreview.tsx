import type { RestoreChoices } from '@chockmark/core/backup/restore/restoreContext';
import { getLogTotals, planRestore } from '@chockmark/core/backup/restore/restorePlan';
import { formatDate, getDateAt } from '@chockmark/core/time/calendarDate';
import { type ReactElement, useMemo, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { Section } from '@/components/Section';
import { TotalsCards } from '@/components/TotalsCards';
import { type OpenedBackup, restoreBackup } from '@/features/backup/services/restoreBackup';
import { getSummaryRows } from '@/features/backup/services/restoreSummary';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useProgressAction } from '@/utils/useProgressAction';
import { DifferenceSections } from './DifferenceSections';

interface RestorePreviewProps {
  openedBackup: OpenedBackup;
  onClose: () => void;
}

export function RestorePreview({ openedBackup, onClose }: RestorePreviewProps): ReactElement {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const [choices, setChoices] = useState<RestoreChoices>({});
  const plan = useMemo(() => planRestore(openedBackup.comparison, choices), [openedBackup, choices]);
  const totals = useMemo(() => getLogTotals(plan.result), [plan]);
  const rows = useMemo(() => getSummaryRows(openedBackup, plan), [openedBackup, plan]);
  const hasChanges = plan.hasChanges || openedBackup.recoverableFileCount > 0;
  const createdMs = Date.parse(openedBackup.backup.createdAt);
  const restoreAction = useProgressAction(async (reportProgress) => {
    await restoreBackup(runtime, openedBackup, plan, reportProgress);
    onClose();
    showSnackbar('Backup restored');
  });
  return (
    <Screen
      title="Restore"
      subtitle={`From ${formatDate(getDateAt(createdMs, clock.getUtcOffsetMinutes(createdMs)))}`}
      footer={
        <>
          {restoreAction.errorMessage && <Banner tone="error" message={restoreAction.errorMessage} />}
          <ButtonRow>
            <AppButton
              variant="secondary"
              label="Cancel"
              disabled={restoreAction.isRunning}
              onPress={onClose}
            />
            <AppButton
              label="Restore"
              disabled={!hasChanges}
              isBusy={restoreAction.isRunning}
              onPress={restoreAction.runAction}
            />
          </ButtonRow>
        </>
      }
    >
      {!plan.differences.some(({ isConflict }) => isConflict) && (
        <Banner
          tone="success"
          title={hasChanges ? 'The backup is intact' : 'Nothing to restore'}
          message={
            hasChanges
              ? 'Nothing in it conflicts with this phone.'
              : 'This phone has everything in the backup, or a later version of it.'
          }
        />
      )}
      <DifferenceSections
        differences={plan.differences}
        onChoose={(newChoices) => setChoices({ ...choices, ...newChoices })}
      />
      <Section title="What is added and kept">
        <RowGroup>
          {rows.map((row) => (
            <ListRow key={row.title} role="group" aria-label={row.title} {...row} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Totals after restoring">
        <TotalsCards totals={totals} />
      </Section>
      {restoreAction.fraction !== null && (
        <ProgressDialog
          title="Restoring"
          fraction={restoreAction.fraction}
          onCancel={restoreAction.cancelAction}
        />
      )}
    </Screen>
  );
}
