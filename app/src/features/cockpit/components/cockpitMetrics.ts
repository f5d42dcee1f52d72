import { StyleSheet } from 'react-native';

import { COCKPIT_TOUCH_SIZE } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

export const COCKPIT_GAP = 8;

/** Two lines of a button label fit `COCKPIT_TOUCH_SIZE` up to this scale. */
export const MAX_CONTROL_FONT_SCALE = 1.15;

/** For text whose height must not depend on its content, because the checklist would move under a finger. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export const cockpitStyles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: COCKPIT_GAP },
  button: { flex: 1, height: COCKPIT_TOUCH_SIZE, gap: 4, paddingHorizontal: 6, paddingVertical: 0 },
});
