import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { deleteAircraft, FLYING_AIRCRAFT_MESSAGE } from '@/features/aircraft/services/aircraftOperations';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { describeError } from '@/utils/errors';

interface DeleteAircraftDialogProps {
  aircraft: Aircraft;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAircraftDialog({
  aircraft,
  onDeleted,
  onClose,
}: DeleteAircraftDialogProps): ReactElement {
  const runtime = useRuntime();
  const { id, tailNumber } = aircraft;
  const handleConfirm = async (): Promise<void> => {
    try {
      await deleteAircraft(runtime, id);
      showSnackbar(`${tailNumber} deleted`);
      onDeleted();
    } catch (error) {
      showSnackbar(describeError(error));
    }
  };
  if (useActiveAircraftId() === id) {
    return (
      <ModalPanel
        presentation="dialog"
        title={`${tailNumber} has a running flight`}
        onClose={onClose}
        actions={[{ label: 'OK', onPress: onClose }]}
      >
        <AppText>{FLYING_AIRCRAFT_MESSAGE}</AppText>
      </ModalPanel>
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${tailNumber}?`}
      message="Its checklists and photo are deleted for good. Its flights stay in your log."
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
