import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsDenseBannerContext } from '@/components/Banner';
import { createThemedStyles } from '@/theme/theme';
import { COCKPIT_GAP, ControlScaleContext, useCockpitMetrics } from '@/theme/useCockpitMetrics';

const MIN_TWO_COLUMN_WIDTH = 560;
/** A lower window, such as a split screen, has room for the checklist and the controls alone. */
const MIN_STACKED_HEIGHT = 540;
const SIDE_COLUMN_WIDTH = 332;
/** The checklist's header and its current item. Notices that need more than the rest scroll. */
const MIN_CHECKLIST_HEIGHT = 134;

export function useCockpitArrangement(): 'stacked' | 'two-columns' | 'checklist-only' {
  const { width, height } = useWindowDimensions();
  if (width > height && width >= MIN_TWO_COLUMN_WIDTH) return 'two-columns';
  return height < MIN_STACKED_HEIGHT ? 'checklist-only' : 'stacked';
}

type CockpitLayoutProps = Record<
  'header' | 'stats' | 'checklist' | 'notices' | 'timeButtons' | 'controls',
  ReactNode
>;

/** `notices` take their room from the bottom of `checklist`, so no control moves when one appears. */
export function CockpitLayout({
  header,
  stats,
  checklist,
  notices,
  timeButtons,
  controls,
}: CockpitLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scale, isShort } = useCockpitMetrics();
  const arrangement = useCockpitArrangement();
  const margin = isShort ? COCKPIT_GAP : 14 * scale;
  const padding = {
    paddingTop: insets.top + (arrangement === 'stacked' ? 4 : margin),
    paddingBottom: Math.max(insets.bottom, margin),
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
  const status = (
    <View style={styles.status}>
      {header}
      {stats}
    </View>
  );
  return (
    <IsDenseBannerContext value>
      <ControlScaleContext value={scale}>
        <View style={[styles.screen, padding]}>
          <View style={[styles.fill, styles.column]}>
            {arrangement === 'stacked' && status}
            <View style={styles.fill}>
              <View style={styles.checklist}>{checklist}</View>
              <ScrollView style={styles.notices} contentContainerStyle={styles.column}>
                {/* It gives the first notice its gap, and takes no room without one. */}
                <View />
                {notices}
              </ScrollView>
            </View>
            {arrangement !== 'two-columns' && timeButtons}
            {arrangement !== 'two-columns' && controls}
          </View>
          {arrangement === 'two-columns' && (
            <View style={[styles.column, styles.sideColumn, { width: SIDE_COLUMN_WIDTH * scale }]}>
              <ScrollView>{status}</ScrollView>
              {timeButtons}
              {controls}
            </View>
          )}
        </View>
      </ControlScaleContext>
    </IsDenseBannerContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', gap: COCKPIT_GAP, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { gap: COCKPIT_GAP },
  sideColumn: { maxWidth: '52%' },
  status: { gap: 2 },
  checklist: { flexGrow: 1, flexBasis: MIN_CHECKLIST_HEIGHT },
  notices: { flexGrow: 0, flexShrink: 1 },
}));
