import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { ActionCard } from '@/features/backup/components/ActionCard';
import { RestorePreview } from '@/features/backup/components/RestorePreview';
import {
  openBackup,
  type OpenedBackup,
  ACTIVE_RECORDING_MESSAGE,
} from '@/features/backup/services/restoreBackup';
import { shareBackup } from '@/features/backup/services/shareBackup';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraftList, useLogTotals } from '@/runtime/hooks/useDatabase';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { useProgressAction } from '@/utils/useProgressAction';

export function BackupScreen({ route }: StackScreenProps<'Backup'>): ReactElement {
  const runtime = useRuntime();
  const aircraftCount = useAircraftList().length;
  const flightsText = formatCount(useLogTotals().entryCount, 'flight');
  const isRecording = useActiveAircraftId() !== null;
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  const backUpAction = useProgressAction((reportProgress) => shareBackup(runtime, reportProgress));
  const openAction = useProgressAction(async (reportProgress, givenFile?: PickedFile) => {
    const file = givenFile ?? (await runtime.services.fileExchange.pickFile());
    if (file) setOpenedBackup(await openBackup(runtime, file, reportProgress));
  });
  const incomingFile = route.params?.file;
  const openFile = useEffectEvent(openAction.runAction);
  useEffect(() => {
    if (incomingFile && !isRecording) openFile(incomingFile);
  }, [incomingFile, isRecording]);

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
          onPress={backUpAction.runAction}
        />
      </ActionCard>
      <ActionCard
        icon="backup-restore"
        title="Restore"
        description="You see what would change before anything does. Flights that exist only on this phone are always kept."
      >
        {isRecording && <Banner message={ACTIVE_RECORDING_MESSAGE} />}
        {openAction.errorMessage && (
          <Banner tone="error" title="Nothing was restored" message={openAction.errorMessage} />
        )}
        <AppButton
          variant="secondary"
          icon="folder-open-outline"
          label="Choose backup file"
          disabled={isRecording}
          onPress={() => openAction.runAction()}
        />
      </ActionCard>
      {backUpAction.fraction !== null && (
        <ProgressDialog
          title="Creating backup"
          fraction={backUpAction.fraction}
          onCancel={backUpAction.cancelAction}
        />
      )}
      {openAction.fraction !== null && (
        <ProgressDialog
          title="Checking backup"
          fraction={openAction.fraction}
          onCancel={openAction.cancelAction}
        />
      )}
    </Screen>
  );
}
