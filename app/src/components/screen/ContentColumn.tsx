import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/layout';

/** Returns the side padding that clears notches and centres the content on wide windows. */
export function useContentPadding(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return Math.max(GUTTER, left, right, (width - MAX_CONTENT_WIDTH) / 2);
}

export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const padding = useContentPadding();
  return <View style={[{ paddingLeft: padding, paddingRight: padding }, style]} {...viewProps} />;
}
