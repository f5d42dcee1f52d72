import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Library } from '@chockmark/core/checklists/editing/library';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { ActionSheet, type SheetAction } from '@/components/modals/ActionSheet';
import { useImportActions } from '@/features/checklists/hooks/useImportActions';
import { exportChecklistCsv, printKneeboardCard } from '@/features/checklists/services/checklistFiles';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';

interface LibraryToolbarProps {
  aircraft: Aircraft;
  library: Library;
  onShare: (checklists: Library) => void;
}

export function LibraryToolbar({ aircraft, library, onShare }: LibraryToolbarProps): ReactElement {
  const { services } = useRuntime();
  const [openSheet, setOpenSheet] = useState<'import' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const importActions = useImportActions(aircraft.id);
  const exportAction = useAsyncAction((exportLibrary: typeof exportChecklistCsv) =>
    exportLibrary(services, aircraft, library),
  );
  const shareActions: SheetAction[] = [
    {
      icon: 'qrcode',
      title: 'Share by code',
      description: 'Another pilot gets a copy',
      onPress: () => onShare(library),
    },
    {
      icon: 'printer-outline',
      title: 'Print kneeboard card',
      description: 'Two columns on A5 pages',
      onPress: () => exportAction.runAction(printKneeboardCard),
    },
    {
      icon: 'file-delimited-outline',
      title: 'Export as CSV',
      description: 'Edit it in a spreadsheet and import it again',
      onPress: () => exportAction.runAction(exportChecklistCsv),
    },
  ];
  return (
    <>
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="tray-arrow-down"
          label="Import"
          onPress={() => setOpenSheet('import')}
        />
        <AppButton
          variant="secondary"
          icon="share-variant-outline"
          label="Share or print"
          isBusy={exportAction.isRunning}
          onPress={() => setOpenSheet('share')}
        />
      </ButtonRow>
      {exportAction.errorMessage && (
        <Banner tone="error" message={exportAction.errorMessage} onDismiss={exportAction.clearError} />
      )}
      {openSheet === 'import' && (
        <ActionSheet title="Import checklists" actions={importActions} onClose={closeSheet} />
      )}
      {openSheet === 'share' && (
        <ActionSheet title="All checklists" actions={shareActions} onClose={closeSheet} />
      )}
    </>
  );
}
