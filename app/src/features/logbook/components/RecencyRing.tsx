import { RECENCY_WINDOW_DAYS } from '@chockmark/core/logbook/recency/recency';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useColors } from '@/theme/theme';

const SIZE = 68;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** `remainingDayCount` is null if the requirement is not met. */
export function RecencyRing({ remainingDayCount }: { remainingDayCount: number | null }): ReactElement {
  const colors = useColors();
  const arcLength = (CIRCUMFERENCE * (remainingDayCount ?? 0)) / RECENCY_WINDOW_DAYS;
  return (
    <View
      role="img"
      aria-label={
        remainingDayCount === null ? 'Not current' : `${formatCount(remainingDayCount, 'day')} left`
      }
      style={styles.ring}
    >
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Circle r={RADIUS} stroke={colors.outline} />
          <Circle r={RADIUS} stroke={colors.success} strokeDasharray={[arcLength, CIRCUMFERENCE]} />
        </G>
      </Svg>
      {remainingDayCount === null ? (
        <AppIcon name="alert-outline" size={26} color="warningText" />
      ) : (
        <>
          <AppText variant="figureSmall" allowFontScaling={false}>
            {remainingDayCount}
          </AppText>
          <AppText variant="caption" color="mutedText" allowFontScaling={false} style={styles.unit}>
            {remainingDayCount === 1 ? 'day' : 'days'}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -5 },
});
