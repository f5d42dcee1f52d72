import type { ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

/** Lets a text button's touch area overlap the spacing around its row, and aligns its label with the row's edge. */
export const SECTION_ACTION_STYLE: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE,
  marginVertical: -8,
  paddingHorizontal: 4,
  minWidth: MIN_TOUCH_SIZE,
  maxWidth: '50%',
};
