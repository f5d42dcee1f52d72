import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  getBlockMinutes,
  getFlightMinutes,
  getLoggedMinutes,
  isSimulatorSession,
} from '@chockmark/core/logbook/flightTimes';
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
  formatStartTime,
  getReviewLabel,
} from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { getFlightReference } from '@/storage/flightSelection';
import { GUTTER, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useScaledWidth } from '@/theme/useWindowLayout';

/** The gutters, time tile and durations beside the route. */
const RESERVED_WIDTH = 206;
const ROUTE_CHARACTER_WIDTH = 10;

interface FlightRowProps extends Pick<Selection, 'setSelected'> {
  flight: Flight;
  /** The last row of a day draws the lower corners of its card. */
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

export const FlightRow = memo(function FlightRow({
  flight,
  isLast,
  isSelected,
  setSelected,
}: FlightRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const durationFormat = useSetting('durationFormat');
  const timeReference = useSetting('timeReference');
  const isSelecting = isSelected !== undefined;
  const isSimulator = isSimulatorSession(flight);
  const tileColor = isSelected ? 'onPrimary' : 'link';
  const route = isSimulator ? 'Simulator' : formatRouteEnds(flight);
  const isStacked = useScaledWidth() < RESERVED_WIDTH + route.length * ROUTE_CHARACTER_WIDTH;
  const description = describeFlight(flight);
  const startTime = formatStartTime(flight, timeReference);
  const formatMinutes = (minutes: number | null): string => formatKnownDuration(minutes, durationFormat);
  const [blockMinutes, flightMinutes] = [getBlockMinutes(flight), getFlightMinutes(flight)];
  const flightText = `flight ${formatMinutes(flightMinutes)}`;
  const loggedTime = formatMinutes(getLoggedMinutes(flight));
  const singleTimeName = blockMinutes === null ? 'flight' : 'block';
  const timeCaption = blockMinutes !== null && flightMinutes !== null ? flightText : singleTimeName;
  const reviewLabels = flight.reviewReasons.map((reason) => getReviewLabel(flight, reason));
  const toggleSelected = (): void => setSelected([flight], !isSelected);
  const openEditor = (): void => navigation.navigate('FlightEditor', { flight: getFlightReference(flight) });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[
        formatDate(getDisplayedDate(flight, timeReference)),
        route,
        description,
        startTime && `at ${startTime}`,
        isSimulator ? loggedTime : `${flightText}, block ${formatMinutes(blockMinutes)}`,
        ...reviewLabels,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={isSelecting ? toggleSelected : openEditor}
      onLongPress={toggleSelected}
      style={[styles.row, isLast && styles.lastRow]}
    >
      <View style={[styles.timeTile, isSelected && styles.selectedTimeTile]}>
        {startTime === null ? (
          <AppIcon name={isSimulator ? 'monitor' : 'airplane'} size={18} color={tileColor} />
        ) : (
          <AppText variant="captionStrong" color={tileColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {startTime}
          </AppText>
        )}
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
          <AppText variant="figureSmall">{loggedTime}</AppText>
          <AppText variant="caption" color="mutedText">
            {isSimulator ? 'session' : timeCaption}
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
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  lastRow: { marginBottom: 8, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  timeTile: {
    minWidth: 52,
    paddingHorizontal: 4,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primaryContainer,
  },
  selectedTimeTile: { backgroundColor: colors.primary },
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
