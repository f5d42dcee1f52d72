import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { ModalPanel } from './ModalPanel';

interface ProgressDialogProps {
  title: string;
  /** Completed part of the task, from 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function ProgressDialog({ title, fraction, onCancel }: ProgressDialogProps): ReactElement {
  return (
    <ModalPanel
      presentation="dialog"
      title={title}
      actions={onCancel && [{ label: 'Cancel', variant: 'secondary', onPress: onCancel }]}
    >
      <View>
        <ProgressBar aria-label={title} animatedValue={fraction} />
      </View>
      <AppText variant="figureSmall" color="mutedText">{`${Math.round(fraction * 100)} %`}</AppText>
    </ModalPanel>
  );
}
