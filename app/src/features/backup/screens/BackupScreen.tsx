import { formatCount } from '@chockmark/core/text/formatCount';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { ActionCard } from '@/features/backup/components/ActionCard';
import { RestorePreview } from '@/features/backup/components/RestorePreview';
import {
  openBackup,
  type OpenedBackup,
  RUNNING_FLIGHT_MESSAGE,
} from '@/features/backup/services/restoreBackup';
import { shareBackup } from '@/features/backup/services/shareBackup';
import { useActiveAircraftId } from '@/features/flight/hooks/useActiveFlight';
import { useProgressAction } from '@/hooks/useProgressAction';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useAircraftList, useLogTotals } from '@/storage/hooks';

export function BackupScreen(): ReactElement {
  const runtime = useRuntime();
  const aircraftCount = useAircraftList().length;
  const flightsText = formatCount(useLogTotals().entryCount, 'flight');
  const isFlightRunning = useActiveAircraftId() !== null;
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  const backUpAction = useProgressAction((reportProgress) => shareBackup(runtime, reportProgress));
  const openAction = useProgressAction(async (reportProgress) => {
    const file = await runtime.services.fileExchange.pickFile();
    if (file) setOpenedBackup(await openBackup(runtime, file, reportProgress));
  });

  if (openedBackup)
    return <RestorePreview openedBackup={openedBackup} onClose={() => setOpenedBackup(null)} />;
  return (
    <Screen title="Backup" subtitle={`${flightsText} · ${aircraftCount}\u00A0aircraft`}>
      <ActionCard
        icon="content-save-outline"
        title="Back up"
        description="One file with your flights, tracks, aircraft, photos, checklists, airfields and settings. Chockmark keeps no copy, so save the file somewhere other than this phone."
      >
        {backUpAction.errorMessage && <Banner tone="error" message={backUpAction.errorMessage} />}
        <AppButton
          icon="export-variant"
          label="Create backup"
          isBusy={backUpAction.isRunning}
          onPress={backUpAction.run}
        />
      </ActionCard>
      <ActionCard
        icon="backup-restore"
        title="Restore"
        description="You see what would change before anything does. Flights that exist only on this phone are always kept."
      >
        {isFlightRunning && <Banner message={RUNNING_FLIGHT_MESSAGE} />}
        {openAction.errorMessage && (
          <Banner tone="error" title="Nothing was restored" message={openAction.errorMessage} />
        )}
        <AppButton
          variant="secondary"
          icon="folder-open-outline"
          label="Choose backup file"
          disabled={isFlightRunning}
          onPress={openAction.run}
        />
      </ActionCard>
      {backUpAction.fraction !== null && (
        <ProgressDialog
          title="Creating backup"
          fraction={backUpAction.fraction}
          onCancel={backUpAction.cancel}
        />
      )}
      {openAction.fraction !== null && (
        <ProgressDialog title="Checking backup" fraction={openAction.fraction} onCancel={openAction.cancel} />
      )}
    </Screen>
  );
}
