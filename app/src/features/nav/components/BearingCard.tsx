import { getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';
import { formatBearing, formatDistance } from '@chockmark/core/geo/formatNavigation';
import type { NavigationValues } from '@chockmark/core/geo/navigation';
import type { DistanceUnit } from '@chockmark/core/geo/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RADII } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { BearingDial } from './BearingDial';

function Reading({
  value,
  caption,
  isMuted,
}: {
  value: string;
  caption: string;
  isMuted: boolean;
}): ReactElement {
  return (
    <View role="group" aria-label={caption} style={styles.reading}>
      <AppText
        variant="figure"
        color={isMuted ? 'mutedText' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {value}
      </AppText>
      <AppText variant="detail" color="mutedText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </AppText>
    </View>
  );
}

export function BearingCard({
  values,
  units,
}: {
  values: NavigationValues | null;
  units: DistanceUnit;
}): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const nearest = values?.nearestAirfields[0];
  const isMuted = !values?.isAccurate;
  return (
    <Card role="group" aria-label="Nearest airfield" style={styles.card}>
      <AppText variant="label" color="mutedText" align="center">
        Nearest airfield
      </AppText>
      <AppText variant="title" color={isMuted ? 'mutedText' : 'text'} align="center">
        {nearest
          ? `${nearest.airfield.ident} · ${getShortAirfieldName(nearest.airfield.name)}`
          : 'Waiting for GPS'}
      </AppText>
      <View style={styles.row}>
        <Reading value={formatBearing(nearest?.magneticBearingDeg)} caption="magnetic" isMuted={isMuted} />
        <View style={[styles.dial, isCompactHeight && styles.compactDial]}>
          <BearingDial
            bearingDeg={nearest?.magneticBearingDeg ?? null}
            trackDeg={values?.magneticTrackDeg ?? null}
            isMuted={isMuted}
          />
        </View>
        <Reading
          value={formatDistance(nearest?.distanceNm, units)}
          caption={`${units} away`}
          isMuted={isMuted}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, borderRadius: RADII.hero },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', gap: 6, marginTop: 6 },
  dial: { flex: 1, maxWidth: 176, aspectRatio: 1 },
  compactDial: { maxWidth: 136 },
  reading: { minWidth: 68, alignItems: 'center' },
});
