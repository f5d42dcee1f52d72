import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { HEADER_HEIGHT } from '@/theme/layout';
import { ContentColumn } from './ContentColumn';
import { ScreenSlotsContext } from './screenSlots';

/** In a narrower window the title shrinks, so that its words fit beside the emergency button. */
const FULL_SIZE_WINDOW_WIDTH = 410;
const MAX_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, onBack }: ScreenHeaderProps): ReactElement {
  const { EmergencyButton } = use(ScreenSlotsContext);
  const scale = Math.min(1, useWindowDimensions().width / FULL_SIZE_WINDOW_WIDTH);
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          scale={scale}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  backButton: { marginLeft: -12, marginRight: -4 },
  titles: { flex: 1, justifyContent: 'center', paddingVertical: 6, paddingRight: 4 },
});
