import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ModalPanel } from './ModalPanel';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const handleConfirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <ModalPanel
      presentation="dialog"
      title={title}
      onClose={onClose}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: onClose },
        { label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary', onPress: handleConfirm },
      ]}
    >
      <AppText>{message}</AppText>
    </ModalPanel>
  );
}
