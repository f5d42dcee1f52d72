import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AddButton, type AddButtonProps } from '@/components/AddButton';
import { TouchDelayView } from '@/components/TouchDelayView';
import { guardPress } from '@/components/TouchGuard';
import { CARD_GAP, COMPACT_TAB_BAR, FAB_SIZE, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { ContentColumn } from './ContentColumn';
import { dismissSnackbar, useSnackbarStore } from './snackbarStore';

function SnackbarHost(): ReactElement | null {
  const { sequenceNumber, text, action } = useSnackbarStore();
  if (text === null) return null;
  return (
    <TouchDelayView key={sequenceNumber}>
      <Snackbar
        visible
        action={
          action && { label: action.label, onPress: guardPress(action.onPress), contentStyle: styles.action }
        }
        duration={Infinity}
        onDismiss={dismissSnackbar}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </TouchDelayView>
  );
}

/** Moves the row from above the compact tab bar to its vertical centre. */
const TAB_ROW_OFFSET = CARD_GAP + (COMPACT_TAB_BAR.height + FAB_SIZE) / 2;

interface FloatingControlsProps {
  bottom: number;
  isBesideTabBar: boolean;
  addButton?: AddButtonProps;
  /** Fills the row beside the add button. */
  children: ReactNode;
}

export function FloatingControls({
  bottom,
  isBesideTabBar,
  addButton,
  children,
}: FloatingControlsProps): ReactElement {
  return (
    <ContentColumn style={[styles.column, { bottom: isBesideTabBar ? bottom - TAB_ROW_OFFSET : bottom }]}>
      <SnackbarHost />
      <View style={[styles.row, isBesideTabBar && styles.tabRow]}>
        <View style={styles.bar}>{children}</View>
        {addButton && <AddButton {...addButton} />}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', left: 0, right: 0, gap: 8, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, pointerEvents: 'box-none' },
  tabRow: { height: FAB_SIZE, marginLeft: COMPACT_TAB_BAR.maxWidth + CARD_GAP },
  bar: { flex: 1 },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: 0, borderRadius: RADII.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});
