import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton } from '../../features/emergency/components/EmergencyButton';
import { HEADER_HEIGHT } from '../../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppIconButton } from '../AppIconButton';
import { AppText } from '../AppText';
import { ContentColumn } from './ContentColumn';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, onBack }: ScreenHeaderProps): ReactElement {
  return (
    <ContentColumn style={styles.header}>
      {onBack && (
        <View style={[styles.control, styles.backButton]}>
          <AppIconButton icon="arrow-left" accessibleName="Back" onPress={onBack} />
        </View>
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-level={1}
          variant={onBack ? 'title' : 'pageTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.control}>
        <EmergencyButton />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  control: { height: HEADER_HEIGHT, justifyContent: 'center' },
  backButton: { marginLeft: -12 },
  titles: { flex: 1, justifyContent: 'center', paddingVertical: 6, paddingRight: 8 },
});
