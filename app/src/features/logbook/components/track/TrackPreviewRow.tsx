import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import { getLoggedMinutes } from '@chockmark/core/logbook/flightTimes';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';
import type { TrackImportItem } from '@chockmark/core/tracks/import/trackImportPlan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { Tone } from '@/components/tone';
import { Touchable } from '@/components/Touchable';
import {
  describeFlight,
  formatKnownDuration,
  formatRouteEnds,
  formatStartTime,
  getReviewLabel,
  joinTexts,
} from '@/features/logbook/services/flightText';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { GUTTER } from '@/theme/layout';

const OUTCOME_BADGES: Record<TrackImportItem['outcome'], { label: string; tone: Tone }> = {
  new: { label: 'New entry', tone: 'success' },
  'likely-duplicate': { label: 'Probably in your log', tone: 'warning' },
  completed: { label: 'Completes your entry', tone: 'info' },
  logged: { label: 'Already in your log', tone: 'info' },
};

interface TrackPreviewRowProps {
  item: TrackImportItem;
  isChosen: boolean;
  onToggle: () => void;
  onRejectMatch: () => void;
}

export function TrackPreviewRow({
  item,
  isChosen,
  onToggle,
  onRejectMatch,
}: TrackPreviewRowProps): ReactElement {
  const timeReference = useSetting('timeReference');
  const durationFormat = useSetting('durationFormat');
  const { flight, outcome, stored, addedValues, trackedLandingCount } = item;
  const isLogged = outcome === 'logged';
  const notes = [
    addedValues.length > 0 && `Adds ${addedValues.join(', ')}.`,
    trackedLandingCount !== flight.landingCount &&
      `The track shows ${formatCount(trackedLandingCount, 'landing')}; your entry keeps ${flight.landingCount}.`,
    outcome === 'likely-duplicate' &&
      stored &&
      `Your entry of ${formatStartTime(stored, timeReference)} looks like this flight, typed in local time.`,
  ].filter(Boolean);
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        disabled={isLogged}
        onPress={onToggle}
        style={styles.row}
      >
        {isLogged ? (
          <AppIcon name="book-check-outline" color="mutedText" />
        ) : (
          <AppIcon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} color="link" />
        )}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" style={styles.texts}>
              {formatRouteEnds(flight)}
            </AppText>
            <AppText variant="figureSmall">
              {formatKnownDuration(getLoggedMinutes(flight), durationFormat)}
            </AppText>
          </View>
          <AppText variant="caption" color="mutedText">
            {joinTexts(
              formatDate(getDisplayedDate(flight, timeReference)),
              formatStartTime(flight, timeReference),
              describeFlight(flight),
            )}
          </AppText>
          <View style={styles.badges}>
            <Badge {...OUTCOME_BADGES[outcome]} />
            {flight.reviewReasons.map((reason) => (
              <Badge key={reason} tone="warning" label={getReviewLabel(flight, reason)} />
            ))}
          </View>
          {notes.length > 0 && <AppText variant="caption">{notes.join(' ')}</AppText>}
        </View>
      </Touchable>
      {item.alternativeItems && (
        <AppButton variant="text" label="The track is of another flight" onPress={onRejectMatch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginVertical: 2 },
});
