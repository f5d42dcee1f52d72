import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsDenseBannerContext } from '@/components/Banner';
import { ContentColumn, useContentPadding } from '@/components/screen/ContentColumn';
import { StorageBanner } from '@/components/screen/StorageBanner';
import { CARD_GAP } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { COCKPIT_GAP } from './cockpitMetrics';

type CockpitLayoutProps = Record<'header' | 'stats' | 'checklist' | 'notices' | 'controls', ReactNode>;

/**
 * `notices` take their room from the bottom of `checklist`, so neither a row nor a control moves when
 * one appears. On a phone in landscape, `checklist` gets a column of its own.
 */
export function CockpitLayout({
  header,
  stats,
  checklist,
  notices,
  controls,
}: CockpitLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const hasTwoColumns = useIsCompactHeight();
  const padding = { paddingTop: insets.top + 4, paddingBottom: Math.max(insets.bottom, CARD_GAP) };
  const noticeList = (
    <ScrollView
      tabIndex={0}
      style={hasTwoColumns ? styles.sideNotices : styles.stackedNotices}
      contentContainerStyle={styles.notices}
    >
      <IsDenseBannerContext value>
        {/* StorageBanner has its own side and bottom padding. */}
        <View style={{ marginHorizontal: -contentPadding, top: COCKPIT_GAP }}>
          <StorageBanner />
        </View>
        {notices}
      </IsDenseBannerContext>
    </ScrollView>
  );
  return (
    <View style={[styles.screen, padding]}>
      <ContentColumn style={styles.header}>{header}</ContentColumn>
      {hasTwoColumns ? (
        <ContentColumn style={styles.columns}>
          <View style={styles.checklistColumn}>{checklist}</View>
          <View style={[styles.column, styles.sideColumn]}>
            {stats}
            {noticeList}
            {controls}
          </View>
        </ContentColumn>
      ) : (
        <ContentColumn style={styles.column}>
          {stats}
          <View style={styles.fill}>
            {checklist}
            {noticeList}
          </View>
          {controls}
        </ContentColumn>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: 4 },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: COCKPIT_GAP },
  column: { flex: 1, gap: COCKPIT_GAP },
  checklistColumn: { flex: 1.2 },
  sideColumn: { minWidth: 280 },
  stackedNotices: { flexGrow: 0, maxHeight: '42%' },
  sideNotices: { flex: 1, marginTop: -COCKPIT_GAP },
  notices: { gap: COCKPIT_GAP },
}));
