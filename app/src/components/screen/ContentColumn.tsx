import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/layout';

/** Returns the side padding that clears notches and centres the content on wide windows. */
export function useContentPadding(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  return Math.max(GUTTER, left, right, (width - MAX_CONTENT_WIDTH) / 2);
}

export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[{ paddingHorizontal: useContentPadding() }, style]} {...viewProps} />;
}
