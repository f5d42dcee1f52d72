import { addMonths, formatShortMonth } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { useDatabaseState, useSetting } from '@/runtime/hooks/useDatabase';
import { getFlightsDocument, selectMonthlyTotals } from '@/storage/flightRepository';
import { useColors } from '@/theme/theme';
import { FONT_FAMILIES } from '@/theme/typography';

const MONTH_COUNT = 8;
const HIGHLIGHTED_MONTH_COUNT = 3;
const BAR = { pitch: 12, width: 8, radius: 3, minHeight: 3, maxHeight: 40 };
const LABEL_HEIGHT = 14;

interface MonthlyBarsProps {
  lastMonth: string;
  timeField: 'flightMinutes' | 'blockMinutes';
}

/** The time of each recent month, from the stored subtotals. */
export function MonthlyBars({ lastMonth, timeField }: MonthlyBarsProps): ReactElement {
  const colors = useColors();
  const durationFormat = useSetting('durationFormat');
  const subtotals = useDatabaseState(selectMonthlyTotals);
  const bars = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - MONTH_COUNT);
    return {
      name: formatShortMonth(month),
      minutes: subtotals[getFlightsDocument(month).name]?.[timeField] ?? 0,
    };
  });
  const maxMinutes = Math.max(1, ...bars.map(({ minutes }) => minutes));
  const barTexts = bars.map(({ name, minutes }) => `${name} ${formatDuration(minutes, durationFormat)}`);
  return (
    <View accessible role="img" aria-label={`Hours by month: ${barTexts.join(', ')}`}>
      <Svg aria-hidden width={MONTH_COUNT * BAR.pitch} height={BAR.maxHeight + LABEL_HEIGHT}>
        {bars.map(({ name, minutes }, index) => {
          const centerX = (index + 0.5) * BAR.pitch;
          const height = Math.max(BAR.minHeight, (BAR.maxHeight * minutes) / maxMinutes);
          const isHighlighted = minutes > 0 && index >= MONTH_COUNT - HIGHLIGHTED_MONTH_COUNT;
          return (
            <G key={name}>
              <Rect
                x={centerX - BAR.width / 2}
                y={BAR.maxHeight - height}
                width={BAR.width}
                height={height}
                rx={Math.min(BAR.radius, height / 2)}
                fill={colors.accent}
                opacity={isHighlighted ? 1 : 0.25}
              />
              <Text
                x={centerX}
                y={BAR.maxHeight + LABEL_HEIGHT - 2}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.semiBold}
                fontSize={10}
                fill={colors.mutedText}
              >
                {name[0]}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
