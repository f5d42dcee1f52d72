import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';

const TRANSITION_HEIGHT = 40;

/** Hides the content that scrolls behind and around the floating bars. */
export function BottomFade({ height }: { height: number }): ReactElement {
  const { background, backgroundClear } = useColors();
  return (
    <LinearGradient
      colors={[backgroundClear, background]}
      locations={[0, Math.min(1, TRANSITION_HEIGHT / height)]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
