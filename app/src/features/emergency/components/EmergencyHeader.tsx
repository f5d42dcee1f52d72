import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/screen/ContentColumn';
import { HEADER_HEIGHT } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useIsCompactHeight, useIsCompactWidth } from '@/theme/useWindowLayout';

/** A longer title is set smaller, so that it does not displace the checklist. */
const MAX_SHORT_TITLE_LENGTH = 32;

interface EmergencyHeaderProps {
  title: string;
  subtitle: string;
  onBack: () => void;
}

export function EmergencyHeader({ title, subtitle, onBack }: EmergencyHeaderProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompactWidth = useIsCompactWidth();
  const isCompactHeight = useIsCompactHeight();
  const shortTitleVariant = isCompactWidth || isCompactHeight ? 'title' : 'pageTitle';
  return (
    <LinearGradient
      colors={[colors.emergency, colors.emergencyDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ paddingTop: insets.top }}
    >
      <StatusBar style="light" />
      <ContentColumn style={styles.row}>
        <AppIconButton icon="arrow-left" accessibleName="Back" color="onPrimary" onPress={onBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            aria-level={1}
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'titleSmall' : shortTitleVariant}
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        </View>
      </ContentColumn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -12,
    paddingVertical: 10,
  },
  titles: { flex: 1, gap: 2 },
});
