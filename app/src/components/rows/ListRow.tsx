import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/components/tone';
import { Touchable } from '@/components/Touchable';
import { GUTTER } from '@/theme/layout';
import { useIsLargeText } from '@/theme/useWindowLayout';

export interface RowLabelProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends RowLabelProps, AccessibilityProps {
  value?: string;
  /** Sets `value` like the text of an input. */
  isValueStrong?: boolean;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  isValueStrong = false,
  onPress,
  trailing = onPress && <AppIcon name="chevron-right" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText color={tone === 'error' ? 'errorText' : 'text'} style={styles.wrappingText}>
            {title}
          </AppText>
          {value ? (
            <AppText
              variant={isValueStrong ? 'bodyStrong' : 'detail'}
              color={isValueStrong ? 'text' : 'mutedText'}
              style={[styles.wrappingText, isValueStrong && styles.strongValue]}
            >
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  wrappingText: { flexShrink: 1 },
  strongValue: { flexGrow: 1, textAlign: 'right' },
});
