import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveFlightBar } from '../../features/flight/components/ActiveFlightBar';
import { CARD_GAP } from '../../theme/layout';
import { AddButton, type AddButtonProps } from '../AddButton';
import { ContentColumn } from './ContentColumn';
import { SnackbarHost } from './SnackbarHost';

interface FloatingControlsProps {
  bottom: number;
  addButton?: AddButtonProps;
}

/** Renders only on the focused screen, so that the running flight updates no hidden one. */
export function FloatingControls({ bottom, addButton }: FloatingControlsProps): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <ContentColumn style={[styles.column, { bottom }]}>
      <SnackbarHost />
      <View style={styles.row}>
        <View style={styles.bar}>
          <ActiveFlightBar />
        </View>
        {addButton && <AddButton {...addButton} />}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', left: 0, right: 0, gap: 8, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, pointerEvents: 'box-none' },
  bar: { flex: 1 },
});
