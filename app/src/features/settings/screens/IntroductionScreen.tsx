import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { ListRow, type RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { FlightProfileIllustration } from '@/features/settings/components/FlightProfileIllustration';
import { useUpdateSettings } from '@/runtime/hooks/useDatabase';
import { createThemedStyles } from '@/theme/theme';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { useHardwareBack } from '@/utils/useHardwareBack';

const PAGES: readonly { icon: IconName; title: string; rows: RowLabelProps[] }[] = [
  {
    icon: 'airplane-check',
    title: 'Tap Start flight, then just fly',
    rows: [
      {
        icon: 'format-list-checks',
        title: 'Checklists come up by themselves',
        description: 'After take-off, in the cruise and before every landing.',
      },
      {
        icon: 'book-open-variant',
        title: 'The log fills itself',
        description: 'Airfields, block and flight times, landings and go-arounds.',
      },
    ],
  },
  {
    icon: 'crosshairs-gps',
    title: 'It works from your location',
    rows: [
      {
        icon: 'map-marker-path',
        title: 'Precise location, during a flight',
        description: 'Recording carries on with the screen off or your moving map in front.',
      },
      {
        icon: 'shield-check-outline',
        title: 'Chockmark uploads no track',
        description: 'It needs no account or signal. Your phone’s own backup may include tracks.',
      },
    ],
  },
  {
    icon: 'account-tie-hat',
    title: 'You stay in command',
    rows: [
      {
        icon: 'book-check-outline',
        title: 'Your flight manual comes first',
        description: 'Chockmark does not replace the manual or your primary navigation.',
      },
      {
        icon: 'alert',
        tone: 'error',
        title: 'Emergencies are two taps away',
        description: 'The red button is on every screen.',
      },
    ],
  },
];

export function IntroductionScreen(): ReactElement | null {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const updateSettings = useUpdateSettings();
  const [pageIndex, setPageIndex] = useState(0);
  useHardwareBack(() => setPageIndex(pageIndex - 1), pageIndex > 0);
  const page = PAGES[pageIndex];
  if (!page) return null;

  const finishIntroduction = (): Promise<void> => updateSettings({ introductionCompleted: true });
  const footer = (
    <>
      <View role="img" aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`} style={styles.dots}>
        {PAGES.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      {pageIndex === PAGES.length - 1 ? (
        <AppButton label="Get started" onPress={finishIntroduction} />
      ) : (
        <ButtonRow>
          <AppButton variant="secondary" label="Skip" onPress={finishIntroduction} />
          <AppButton label="Next" onPress={() => setPageIndex(pageIndex + 1)} />
        </ButtonRow>
      )}
    </>
  );
  return (
    <Screen key={pageIndex} title="Chockmark" footer={footer}>
      {!isCompactHeight && <FlightProfileIllustration icon={page.icon} />}
      <AppText role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {page.title}
      </AppText>
      <RowGroup>
        {page.rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginVertical: 8 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.controlOutline },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
