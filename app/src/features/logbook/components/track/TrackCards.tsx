import { formatDistance, formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import type { FlightWithTrack } from '@chockmark/core/logbook/editing/splitFlight';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { SECTION_ACTION_STYLE } from '@/features/logbook/components/sectionActionStyle';
import { describeEvents } from '@/features/logbook/services/flightText';
import {
  getMaxAltitudeM,
  projectAltitudeProfile,
  projectGroundTrack,
} from '@/features/logbook/services/trackGeometry';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { getFlightReference } from '@/storage/flightSelection';
import { ChartCard } from './Chart';
import { TrackChart } from './TrackChart';

const PROFILE_HEIGHT = 88;
const GROUND_TRACK_HEIGHT = 190;

function EventSummary({ flight }: Pick<FlightWithTrack, 'flight'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="mutedText" style={styles.events}>
        {describeEvents(flight)}
      </AppText>
      {flight.events.some(({ type }) => type !== 'take-off') && (
        <AppButton
          variant="text"
          label="Review landings"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Landings', { flight: getFlightReference(flight) })}
          style={styles.button}
        />
      )}
    </View>
  );
}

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
      <EventSummary flight={flight} />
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
      {trackPoints.every(({ altitudeM }) => altitudeM === null) && <EventSummary flight={flight} />}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  events: { flexGrow: 1, flexBasis: 140 },
  button: { ...SECTION_ACTION_STYLE, maxWidth: '100%', gap: 0, marginRight: -10 },
});
