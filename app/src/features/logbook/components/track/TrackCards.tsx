import { formatDistance, formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import type { FlightWithTrack } from '@chockmark/core/logbook/editing/splitFlight';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { describeEvents } from '@/features/logbook/services/flightText';
import {
  getMaxAltitudeM,
  projectAltitudeProfile,
  projectGroundTrack,
} from '@/features/logbook/services/trackGeometry';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { TrackChart } from './TrackChart';

const PROFILE_HEIGHT = 88;
const GROUND_TRACK_HEIGHT = 190;

export function AltitudeCard({ flight, trackPoints }: FlightWithTrack): ReactElement | null {
  const maxAltitudeM = useMemo(() => getMaxAltitudeM(trackPoints), [trackPoints]);
  if (maxAltitudeM === null) return null;
  return (
    <ChartCard title="Altitude" note={`up to ${formatWholeNumber(maxAltitudeM / METERS_PER_FOOT)} ft MSL`}>
      <TrackChart
        isFilled
        accessibleName="Altitude profile"
        trackPoints={trackPoints}
        events={flight.events}
        projectTrack={projectAltitudeProfile}
        height={PROFILE_HEIGHT}
      />
      <AppText variant="caption" color="mutedText">
        {describeEvents(flight)}
      </AppText>
    </ChartCard>
  );
}

export function GroundTrackCard({ flight, trackPoints }: FlightWithTrack): ReactElement {
  const units = useSetting('units');
  return (
    <ChartCard title="Ground track" note={`${formatDistance(flight.distanceNm, units)} ${units} · north up`}>
      <TrackChart
        accessibleName="Ground track"
        trackPoints={trackPoints}
        events={flight.events}
        projectTrack={projectGroundTrack}
        height={GROUND_TRACK_HEIGHT}
      />
    </ChartCard>
  );
}

function ChartCard({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note: string }>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" color="mutedText">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {note}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
