import type { DetectorState } from '@chockmark/core/detection/detectorState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useIsScreenVisible } from '@/features/flight/hooks/useIsScreenVisible';
import { useTimerText } from '@/features/flight/hooks/useRun';
import {
  getBlockTimerBounds,
  getFlightTimerBounds,
  type TimerBounds,
} from '@/features/flight/services/flightTimers';
import { useNavigationValues } from '@/features/nav-panel/hooks/useNavigationValues';
import { formatBearing, formatDistance } from '@/features/nav-panel/services/formatNavigation';
import { useAppNavigation } from '@/navigation/routes';
import { useSetting } from '@/storage/hooks';
import { GUTTER } from '@/theme/layout';
import { BAR_TEXT_PROPS, MAX_CONTROL_FONT_SCALE } from './cockpitLayout';

const STAT_TEXT_PROPS = { ...BAR_TEXT_PROPS, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

interface TimerStatProps {
  label: string;
  getBounds: (detector: DetectorState) => TimerBounds;
}

function TimerStat({ label, getBounds }: TimerStatProps): ReactElement {
  return (
    <View role="group" aria-label={`${label} time`} style={styles.stat}>
      <AppText variant="label" color="mutedText" {...STAT_TEXT_PROPS}>
        {label}
      </AppText>
      <AppText variant="figure" {...STAT_TEXT_PROPS}>
        {useTimerText(getBounds)}
      </AppText>
    </View>
  );
}

function NearestAirfieldStat(): ReactElement {
  const navigation = useAppNavigation();
  const units = useSetting('units');
  const values = useNavigationValues(1, useIsScreenVisible());
  const nearest = values?.nearestAirfields[0];
  const ident = nearest?.airfield.ident ?? 'Nearest';
  const bearing = formatBearing(nearest?.magneticBearingDeg);
  const distance = formatDistance(nearest?.distanceNm, units);
  return (
    <Touchable
      aria-label={`Nearest airfield: ${nearest ? `${ident}, ${bearing}, ${distance} ${units}` : 'waiting for GPS'}`}
      onPress={() => navigation.navigate('NavPanel')}
      style={[styles.stat, styles.airfieldStat]}
    >
      <View style={styles.labelRow}>
        <AppText variant="label" color="mutedText" {...STAT_TEXT_PROPS} style={styles.ident}>
          {ident}
        </AppText>
        {nearest && (
          <AppText
            variant="label"
            color="mutedText"
            {...STAT_TEXT_PROPS}
            style={styles.bearing}
          >{`· ${bearing}`}</AppText>
        )}
      </View>
      <AppText variant="figure" color={values?.isAccurate ? 'text' : 'mutedText'} {...STAT_TEXT_PROPS}>
        {distance}
        <AppText variant="detail" color="mutedText">{` ${units}`}</AppText>
      </AppText>
    </Touchable>
  );
}

export function FlightStats(): ReactElement {
  return (
    <Card isFlush style={styles.card}>
      <TimerStat label="Block" getBounds={getBlockTimerBounds} />
      <TimerStat label="Flight" getBounds={getFlightTimerBounds} />
      <NearestAirfieldStat />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  stat: { flex: 1, paddingVertical: 8, paddingLeft: GUTTER },
  airfieldStat: { flex: 1.55, paddingRight: 6 },
  labelRow: { flexDirection: 'row', gap: 3 },
  ident: { flexShrink: 1 },
  bearing: { flexShrink: 0 },
});
