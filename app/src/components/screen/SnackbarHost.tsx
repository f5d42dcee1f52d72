import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { dismissSnackbar, useSnackbarStore } from './snackbarStore';

export function SnackbarHost(): ReactElement | null {
  const { sequenceNumber, text, action } = useSnackbarStore();
  if (text === null) return null;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      action={action && { ...action, contentStyle: styles.action }}
      duration={Infinity}
      onDismiss={dismissSnackbar}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: 0, borderRadius: RADII.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});
