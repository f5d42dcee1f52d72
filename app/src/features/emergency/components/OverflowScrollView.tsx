import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { InstrumentText } from '@/features/nav/components/Reading';
import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { COCKPIT_GAP } from '@/theme/useCockpitMetrics';

/** Up to this height, only padding is out of view. */
const MAX_IGNORED_OVERFLOW = 10;

/** A scroll view that says so while its content continues below. */
export function OverflowScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);
  const updateMetrics = (changes: Partial<typeof metrics.current>): void => {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasOverflow(contentHeight - offset - viewportHeight > MAX_IGNORED_OVERFLOW);
  };
  return (
    <>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasOverflow && (
        <View style={styles.cue}>
          <InstrumentText variant="captionStrong" color="onInverseSurface">
            More below
          </InstrumentText>
          <AppIcon name="chevron-down" size={18} color="onInverseSurface" />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: COCKPIT_GAP },
  cue: {
    position: 'absolute',
    bottom: -4,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
