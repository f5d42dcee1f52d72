import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import type { ContentInsets } from '@/components/screen/Screen';
import { CARD_GAP } from '@/theme/layout';

export const ScrollViewRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

/** The scroll view around `SortableList`s, which scroll it while a row is dragged to its edge. */
export function SortableScrollView({
  contentInsets,
  children,
}: PropsWithChildren<{ contentInsets: ContentInsets }>): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentInsets, flexGrow: 1, gap: CARD_GAP }}
    >
      <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
    </Animated.ScrollView>
  );
}
