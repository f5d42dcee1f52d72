import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../AppText';
import { ModalPanel } from './ModalPanel';

interface ProgressDialogProps {
  title: string;
  /** Completed part of the task, from 0 to 1. */
  fraction: number;
}

export function ProgressDialog({ title, fraction }: ProgressDialogProps): ReactElement {
  return (
    <ModalPanel presentation="dialog" title={title}>
      <View>
        <ProgressBar aria-label={title} animatedValue={fraction} />
      </View>
      <AppText variant="figureSmall" color="mutedText">{`${Math.round(fraction * 100)} %`}</AppText>
    </ModalPanel>
  );
}
