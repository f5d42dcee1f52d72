import {
  formatBearing,
  formatDistance,
  formatPosition,
  formatSpeed,
  formatWholeNumber,
} from '@chockmark/core/geo/formatNavigation';
import { SPEED_UNIT_LABELS } from '@chockmark/core/geo/units';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useDistanceFlownNm } from '@/runtime/hooks/useRecording';
import { LiveValue, useLiveValues } from './LiveValues';
import { InstrumentText, Reading, type ReadingProps } from './Reading';

const ROW_FIGURE_SIZE = 22;

function DistanceFlownValue(): string {
  return formatDistance(useDistanceFlownNm(useIsScreenVisible()), useSetting('units'));
}

export function DistanceFlownReading(): ReactElement {
  return (
    <Reading label="Since take-off" unit={useSetting('units')}>
      <DistanceFlownValue />
    </Reading>
  );
}

function PositionAndTimeValue(): string {
  const values = useLiveValues();
  const isVisible = useIsScreenVisible();
  const time = useClockValue((nowMs) => isVisible && `${formatClockTime(nowMs)} UTC`);
  return [values && formatPosition(values.fix), time].filter(Boolean).join(' · ');
}

function PositionLine(): ReactElement {
  return (
    <InstrumentText color="mutedText" fontSize={14} numberOfLines={2} style={styles.position}>
      <PositionAndTimeValue />
    </InstrumentText>
  );
}

/** Speed, track and altitude in one row, or in a grid together with the distance flown. Coordinates and UTC follow. */
export function FlightReadings({ isSingleRow }: { isSingleRow: boolean }): ReactElement {
  const units = useSetting('units');
  const getProps = (accessibleName: string, shortLabel: string): ReadingProps =>
    isSingleRow
      ? { accessibleName, label: shortLabel, fontSize: ROW_FIGURE_SIZE, style: styles.rowCell }
      : { label: accessibleName, style: styles.gridCell };
  return (
    <View style={styles.readings}>
      <Reading {...getProps('Ground speed', 'Speed')} unit={SPEED_UNIT_LABELS[units]}>
        <LiveValue formatValue={(values) => formatSpeed(values?.groundSpeedKt, units)} />
      </Reading>
      <Reading {...getProps('Magnetic track', 'Track')}>
        <LiveValue formatValue={(values) => formatBearing(values?.magneticTrackDeg)} />
      </Reading>
      <Reading {...getProps('GPS altitude', 'GPS alt')} unit={isSingleRow ? 'ft' : 'ft MSL'}>
        <LiveValue formatValue={(values) => formatWholeNumber(values?.altitudeFt)} />
      </Reading>
      {!isSingleRow && <DistanceFlownReading />}
      <PositionLine />
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  gridCell: { width: '50%' },
  rowCell: { flexGrow: 1, minWidth: '27%' },
  position: { width: '100%', fontVariant: ['tabular-nums'] },
});
