import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ModalPanel } from '@/components/modals/ModalPanel';
import type { EndRecordingFlow } from '@/features/cockpit/hooks/useEndRecording';

export function EndRecordingDialog({
  question,
  confirmEnd,
  cancelEnd,
}: EndRecordingFlow): ReactElement | null {
  if (!question) return null;
  if (question === 'airborne') {
    return (
      <ConfirmDialog
        title="End the flight in the air?"
        message="Recording stops now. You will have to enter the landing and on-block times by hand."
        confirmLabel="End flight"
        cancelLabel="Keep flying"
        isDestructive
        onConfirm={() => confirmEnd()}
        onClose={cancelEnd}
      />
    );
  }
  return (
    <ModalPanel
      presentation="dialog"
      title="No take-off recorded"
      onClose={cancelEnd}
      actions={[
        { label: 'Discard', variant: 'destructive', onPress: () => confirmEnd({ keepsUnflownLeg: false }) },
        { label: 'Keep', onPress: () => confirmEnd({ keepsUnflownLeg: true }) },
        { label: 'Continue flight', variant: 'text', onPress: cancelEnd },
      ]}
    >
      <AppText>
        Keep a log entry to fill in by hand, or discard it. Legs that you have flown stay in the log.
      </AppText>
    </ModalPanel>
  );
}
