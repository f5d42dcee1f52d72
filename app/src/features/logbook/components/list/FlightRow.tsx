import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import type { Selection } from '@/features/logbook/hooks/useSelection';
import {
  describeFlight,
  formatKnownDuration,
  formatRouteEnds,
  getReviewLabel,
} from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { GUTTER, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useScaledWidth } from '@/theme/useWindowLayout';

/** The gutters, day tile and durations beside the route. */
const RESERVED_WIDTH = 190;
const ROUTE_CHARACTER_WIDTH = 10;

export interface FlightRowContent {
  flight: Flight;
  displayedDate: string;
  /** The rows of a month form one card, whose corners the first and last row draw. */
  isFirst: boolean;
  isLast: boolean;
}

interface FlightRowProps extends FlightRowContent, Pick<Selection, 'setSelected'> {
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

export const FlightRow = memo(function FlightRow({
  flight,
  displayedDate,
  isFirst,
  isLast,
  isSelected,
  setSelected,
}: FlightRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const durationFormat = useSetting('durationFormat');
  const isSelecting = isSelected !== undefined;
  const route = formatRouteEnds(flight);
  const isStacked = useScaledWidth() < RESERVED_WIDTH + route.length * ROUTE_CHARACTER_WIDTH;
  const description = describeFlight(flight);
  const flightTime = formatKnownDuration(getFlightMinutes(flight), durationFormat);
  const blockText = `block ${formatKnownDuration(getBlockMinutes(flight), durationFormat)}`;
  const reviewLabels = flight.reviewReasons.map((reason) => getReviewLabel(flight, reason));
  const toggleSelected = (): void => setSelected([flight], !isSelected);
  const openEditor = (): void =>
    navigation.navigate('FlightEditor', { flight: { id: flight.id, date: flight.date } });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[
        formatDate(displayedDate),
        route,
        description,
        `flight ${flightTime}`,
        blockText,
        ...reviewLabels,
      ].join(', ')}
      onPress={isSelecting ? toggleSelected : openEditor}
      onLongPress={toggleSelected}
      style={[styles.row, isFirst ? styles.firstRow : styles.dividedRow, isLast && styles.lastRow]}
    >
      <View style={[styles.dayTile, isSelected && styles.selectedDayTile]}>
        <AppText
          variant="figureSmall"
          color={isSelected ? 'onPrimary' : 'link'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {Number(displayedDate.slice(8))}
        </AppText>
        {isSelecting && (
          <View style={styles.checkmark}>
            <AppIcon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={20}
              color={isSelected ? 'link' : 'mutedText'}
            />
          </View>
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{route}</AppText>
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        </View>
        <View style={isStacked ? styles.stackedDurations : styles.durations}>
          <AppText variant="figureSmall">{flightTime}</AppText>
          <AppText variant="caption" color="mutedText">
            {blockText}
          </AppText>
        </View>
        {reviewLabels.length > 0 && (
          <View style={styles.badges}>
            {reviewLabels.map((label) => (
              <Badge key={label} tone="warning" label={label} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  dayTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primaryContainer,
  },
  selectedDayTile: { backgroundColor: colors.primary },
  // It overlaps the tile, so that entering selection mode moves no text.
  checkmark: { position: 'absolute', top: -8, left: -10, borderRadius: 10, backgroundColor: colors.surface },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  durations: { marginLeft: 'auto', alignItems: 'flex-end' },
  stackedDurations: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  badges: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
}));
