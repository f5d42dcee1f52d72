import { getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import { formatBearing, formatDistance } from '@chockmark/core/geo/formatNavigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useNavigationValues } from '@/features/nav/hooks/useNavigationValues';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useIsCompactWidth } from '@/theme/useWindowLayout';

/** Has a constant height, so that an arriving fix does not move the scenarios under the pilot's finger. */
export function NearestAirfieldCard(): ReactElement {
  const units = useSetting('units');
  const values = useNavigationValues(1);
  const nearest = values?.nearestAirfields[0];
  const color = values?.isAccurate ? 'text' : 'mutedText';
  const label = useIsCompactWidth(MAX_BAR_FONT_SCALE) ? 'Nearest' : 'Nearest airfield';
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <Card role="group" aria-label="Nearest airfield" style={styles.card}>
      <View style={styles.name}>
        <AppText variant="label" color="mutedText" {...singleLine}>
          {values?.isAccurate === false ? 'Poor GPS' : label}
        </AppText>
        <AppText variant="cockpitStrong" color={color} {...singleLine}>
          {nearest ? getAirfieldLabel(nearest.airfield) : 'Waiting for GPS'}
        </AppText>
      </View>
      {nearest && (
        <AppText variant="figure" color={color} {...singleLine}>
          {formatBearing(nearest.magneticBearingDeg)}
          <AppText
            variant="detail"
            color="mutedText"
          >{` ${formatDistance(nearest.distanceNm, units)} ${units}`}</AppText>
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14 },
  name: { flex: 1 },
});
