import { getAirfieldLabel, getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';
import { formatBearing, formatDistance } from '@chockmark/core/geo/formatNavigation';
import {
  getBlockTimerBounds,
  getFlightTimerBounds,
  type GetTimerBounds,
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
import { getTextSize, useCockpitMetrics } from '@/theme/useCockpitMetrics';
import { useIsCompactWidth } from '@/theme/useWindowLayout';
import { CONTROL_TEXT_PROPS } from './cockpitMetrics';

interface StatTextsProps {
  label: string;
  value: string | null;
  unit?: string;
  isMuted?: boolean;
}

function StatTexts({ label, value, unit, isMuted = false }: StatTextsProps): ReactElement {
  const { scale, isShort } = useCockpitMetrics();
  const valueSize = useIsCompactWidth() || isShort ? 21 : 25;
  return (
    <View style={{ paddingLeft: 14 * scale, paddingVertical: isShort ? 4 : 9 * scale }}>
      <AppText variant="label" color="mutedText" {...CONTROL_TEXT_PROPS} style={getTextSize(12, scale)}>
        {label}
      </AppText>
      <AppText
        variant="figure"
        color={isMuted ? 'mutedText' : 'text'}
        {...CONTROL_TEXT_PROPS}
        style={getTextSize(valueSize, scale)}
      >
        {value}
        {unit && (
          <AppText variant="detail" color="mutedText" style={getTextSize(13, scale)}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

function TimerStat({ label, getBounds }: { label: string; getBounds: GetTimerBounds }): ReactElement {
  return (
    <View role="group" aria-label={`${label} time`} style={styles.timerStat}>
      <StatTexts label={label} value={useTimerText(getBounds)} />
    </View>
  );
}

function NearestAirfieldStat(): ReactElement {
  const navigation = useAppNavigation();
  const units = useSetting('units');
  const values = useNavigationValues(1, useIsScreenVisible());
  const nearest = values?.nearestAirfields[0];
  const bearing = formatBearing(nearest?.magneticBearingDeg);
  const distance = formatDistance(nearest?.distanceNm, units);
  return (
    <Touchable
      aria-label={`Nearest airfield: ${nearest ? `${getAirfieldLabel(nearest.airfield)}, ${bearing}, ${distance} ${units}` : 'waiting for GPS'}`}
      onPress={() => navigation.navigate('NavPanel')}
      style={styles.airfieldStat}
    >
      <StatTexts
        label={nearest ? getShortAirfieldName(nearest.airfield.name) : 'Nearest'}
        value={nearest ? `${bearing} ${distance}` : distance}
        unit={units}
        isMuted={!values?.isAccurate}
      />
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
  timerStat: { minWidth: '23%' },
  airfieldStat: { flex: 1 },
});
