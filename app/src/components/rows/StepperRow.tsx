import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { GUTTER } from '@/theme/layout';

const MIN_TITLE_WIDTH = 120;

interface StepperRowProps {
  title: string;
  description?: string;
  unit: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

/** Adjusts a number without the keyboard, so that it works in flight and admits no invalid value. */
export function StepperRow({
  title,
  description,
  unit,
  value,
  range,
  onChange,
}: StepperRowProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const changeValue = (change: number): void =>
    onChange(Math.min(range.max, Math.max(range.min, value + change)));
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={[styles.texts, { flexBasis }]}>
        <AppText>{title}</AppText>
        {description ? (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        ) : null}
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
  texts: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 72, paddingHorizontal: 4 },
});
