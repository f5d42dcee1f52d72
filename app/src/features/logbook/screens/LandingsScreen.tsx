import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import { formatSpeed, formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { SPEED_UNIT_LABELS } from '@chockmark/core/geo/units';
import { FINAL_BAND } from '@chockmark/core/tracks/landings/approachFigures';
import {
  isAtSameAirfield,
  type LandingReview,
  reviewLandings,
} from '@chockmark/core/tracks/landings/landingReview';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { FigureTable } from '@/features/logbook/components/FigureTable';
import { Footnote } from '@/features/logbook/components/Footnote';
import { CircuitCard, FinalApproachCard } from '@/features/logbook/components/track/LandingCharts';
import { EVENT_LABELS, joinTexts } from '@/features/logbook/services/flightText';
import type { StackScreenProps } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { findFlight } from '@/storage/flightRepository';
import { readTrack } from '@/storage/trackRepository';
import { CARD_GAP } from '@/theme/layout';
import { useColors } from '@/theme/theme';

/** In a window this high, the charts stay in view while a long table scrolls under them. */
const MIN_STICKY_WINDOW_HEIGHT = 700;

function describeRunway({ event, runwayNumber }: LandingReview): string {
  return joinTexts(
    event.ident === null ? 'Unlisted airfield' : formatIdent(event.ident),
    runwayNumber && `runway ${runwayNumber}`,
  );
}

/** GPS altitude does not support a finer figure. */
function formatToNearestTen(value: number | null | undefined): string {
  return formatWholeNumber(value && Math.round(value / 10) * 10);
}

export function LandingsScreen({ route }: StackScreenProps<'Landings'>): ReactElement {
  const { airfields, services } = useRuntime();
  const { background } = useColors();
  const { height, fontScale } = useWindowDimensions();
  const units = useSetting('units');
  const [selectedEventIndex, setSelectedEventIndex] = useState(route.params.eventIndex);
  const reviews = useFlightQuery(['landings', route.params.flight], async (database) => {
    const flight = await findFlight(database, route.params.flight);
    const trackPoints = flight && (await readTrack(services, flight.trackPath));
    return trackPoints
      ? reviewLandings(flight.events, trackPoints, (await airfields.loadIndex()).findByIdent)
      : [];
  });
  const review = reviews?.find(({ eventIndex }) => eventIndex === selectedEventIndex) ?? reviews?.[0];
  if (!reviews || !review) {
    return (
      <Screen title="Landings">
        {reviews ? (
          <EmptyState
            icon="airplane-landing"
            title="No landing to review"
            message="This entry has no track with a landing. Import the track from your moving map to add one."
          />
        ) : (
          <ActivityIndicator aria-label="Reading the track" />
        )}
      </Screen>
    );
  }

  const otherReviews = reviews.filter(
    ({ path }) =>
      path && review.path && path !== review.path && isAtSameAirfield(path.endPoint, review.path.endPoint),
  );
  const hasSeveralRunways = new Set(reviews.map(describeRunway)).size > 1;
  const rows = reviews.map((rowReview, index) => ({
    title: `${index + 1} ${EVENT_LABELS[rowReview.event.type]}`,
    description: joinTexts(
      hasSeveralRunways && describeRunway(rowReview),
      rowReview.event.needsReview && 'unsure',
    ),
    values: [
      formatToNearestTen(rowReview.circuitHeightFt),
      formatSpeed(rowReview.final?.groundSpeedKt, units),
      formatToNearestTen(rowReview.final?.sinkRateFpm),
    ],
    isSelected: rowReview === review,
    onSelect: () => setSelectedEventIndex(rowReview.eventIndex),
  }));
  return (
    <Screen title="Landings" subtitle={describeRunway(review)}>
      {(contentInsets) => (
        <ScrollView
          tabIndex={0}
          stickyHeaderIndices={height / fontScale >= MIN_STICKY_WINDOW_HEIGHT ? [0] : []}
          contentContainerStyle={contentInsets}
        >
          <View style={[styles.cards, { backgroundColor: background }]}>
            <CircuitCard
              title={`Circuit ${reviews.indexOf(review) + 1}`}
              review={review}
              otherReviews={otherReviews}
            />
            <FinalApproachCard review={review} otherReviews={otherReviews} />
          </View>
          <View style={styles.cards}>
            <FigureTable
              accessibleName="Landings and go-arounds"
              columnTitles={['Height\nft', `Speed\n${SPEED_UNIT_LABELS[units]}`, 'Sink\nft/min']}
              rows={rows}
            />
            <Footnote
              text={`Height on downwind. Ground speed and sink between ${FINAL_BAND.topFt} and ${FINAL_BAND.bottomFt} ft, from GPS. Wind changes both. A dash is a figure that the track cannot support.`}
            />
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
