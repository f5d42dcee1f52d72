import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn, useContentPadding } from '@/components/screen/ContentColumn';
import { createThemedStyles } from '@/theme/theme';
import { COCKPIT_GAP } from '@/theme/useCockpitMetrics';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { useHardwareBack } from '@/utils/useHardwareBack';
import { EmergencyControls } from './EmergencyControls';
import { EmergencyHeader, type EmergencyHeaderProps } from './EmergencyHeader';
import { EmergencyStrip } from './EmergencyStrip';

const SIDE_COLUMN_WIDTH = 300;

/** Returns the width that `EmergencyFrame` leaves for its children. */
export function useFrameContentWidth(): number {
  const sideWidth = useIsCompactHeight() ? SIDE_COLUMN_WIDTH + COCKPIT_GAP : 0;
  return useWindowDimensions().width - 2 * useContentPadding() - sideWidth;
}

interface EmergencyFrameProps extends EmergencyHeaderProps, PropsWithChildren {
  aircraft: Aircraft | null;
  /** The button in the middle of the bottom row. */
  mainButton: ReactNode;
}

/** Keeps the header, the strip and the buttons fixed around the page's content. In landscape, the last two are beside it. */
export function EmergencyFrame({
  aircraft,
  mainButton,
  children,
  ...headerProps
}: EmergencyFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsCompactHeight();
  const strip = <EmergencyStrip aircraft={aircraft} />;
  useHardwareBack(headerProps.onBack);
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <EmergencyHeader {...headerProps} />
      <ContentColumn style={[styles.body, isLandscape && styles.columns]}>
        {!isLandscape && strip}
        <View style={styles.fill}>{children}</View>
        <View style={isLandscape && styles.sideColumn}>
          {isLandscape && strip}
          <EmergencyControls>{mainButton}</EmergencyControls>
        </View>
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH, justifyContent: 'space-between' },
  body: { flex: 1, gap: COCKPIT_GAP, paddingVertical: COCKPIT_GAP },
}));
