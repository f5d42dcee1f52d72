import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { GUTTER } from '@/theme/layout';
import { useIsLargeText } from '@/theme/useWindowLayout';
import type { RowLabelProps } from './ListRow';

const MIN_TITLE_WIDTH = 120;

interface StepperRowProps extends Omit<RowLabelProps, 'tone'> {
  unit: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

/** Adjusts a number without the keyboard, so that it works in flight and admits no invalid value. */
export function StepperRow({
  title,
  description,
  icon,
  unit,
  value,
  range,
  onChange,
}: StepperRowProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const isLargeText = useIsLargeText();
  const changeValue = (change: number): void =>
    onChange(Math.min(range.max, Math.max(range.min, value + change)));
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={[styles.label, { flexBasis }]}>
        {icon && !isLargeText && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <AppText>{title}</AppText>
          {description ? (
            <AppText variant="caption" color="mutedText">
              {description}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.stepper}>
        <AppIconButton
          isTinted
          icon="minus"
          repeatDelayMs={0}
          accessibleName={`Decrease: ${title}`}
          disabled={value <= range.min}
          onPress={() => changeValue(-range.step)}
        />
        <AppText aria-live="polite" variant="figureSmall" align="center" style={styles.value}>
          {`${value} ${unit}`}
        </AppText>
        <AppIconButton
          isTinted
          icon="plus"
          repeatDelayMs={0}
          accessibleName={`Increase: ${title}`}
          disabled={value >= range.max}
          onPress={() => changeValue(range.step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 10,
    paddingLeft: GUTTER,
  },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72, paddingHorizontal: 4 },
});
