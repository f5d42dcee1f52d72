import { StyleSheet } from 'react-native';

import { COCKPIT_TOUCH_SIZE } from '@/theme/layout';
import { COCKPIT_GAP, MAX_CONTROL_FONT_SCALE } from '@/theme/useCockpitMetrics';

/** For text whose height must not depend on its content, because the checklist would move under a finger. */
export const CONTROL_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

export const cockpitStyles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: COCKPIT_GAP },
  button: { flex: 1, height: COCKPIT_TOUCH_SIZE, gap: 4, paddingHorizontal: 6, paddingVertical: 0 },
});
