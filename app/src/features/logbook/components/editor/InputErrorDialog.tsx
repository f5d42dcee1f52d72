import type { InputError } from '@chockmark/core/errors';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ModalPanel } from '@/components/modals/ModalPanel';

interface InputErrorDialogProps {
  title: string;
  error: InputError;
  onClose: () => void;
}

export function InputErrorDialog({ title, error, onClose }: InputErrorDialogProps): ReactElement {
  return (
    <ModalPanel
      presentation="dialog"
      title={title}
      onClose={onClose}
      actions={[{ label: 'OK', onPress: onClose }]}
    >
      <AppText>{error.message}</AppText>
    </ModalPanel>
  );
}
