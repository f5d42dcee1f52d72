import type { DetectorState } from '@chockmark/core/detection/detectorState';
import { formatBearing, formatDistance } from '@chockmark/core/geo/formatNavigation';
import {
  getBlockTimerBounds,
  getFlightTimerBounds,
  type TimerBounds,
} from '@chockmark/core/recording/legTimers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useNavigationValues } from '@/features/nav/hooks/useNavigationValues';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useTimerText } from '@/runtime/hooks/useRecording';
import { GUTTER } from '@/theme/layout';
import { BAR_TEXT_PROPS, MAX_CONTROL_FONT_SCALE } from './cockpitMetrics';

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

export function CockpitStats(): ReactElement {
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
