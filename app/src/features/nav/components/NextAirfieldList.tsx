import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getAirfieldCode, getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';
import { formatRunway } from '@chockmark/core/airfields/runway';
import { formatBearing, formatDistance } from '@chockmark/core/geo/formatNavigation';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { type FormatLiveValue, LiveValue, useGpsStatus, useLiveValues } from './LiveValues';
import { InstrumentText } from './Reading';

interface AirfieldRowProps {
  airfield: Airfield;
  /** The index of `airfield` in `nearestAirfields`. */
  index: number;
}

const AirfieldRow = memo(function AirfieldRow({ airfield, index }: AirfieldRowProps): ReactElement {
  const styles = useStyles();
  const units = useSetting('units');
  const formatValue: FormatLiveValue = (values) => {
    const { magneticBearingDeg, distanceNm } = values?.nearestAirfields[index] ?? {};
    return `${formatBearing(magneticBearingDeg)} · ${formatDistance(distanceNm, units)} ${units}`;
  };
  return (
    <View style={[styles.row, index > 1 && styles.divided]}>
      <View style={styles.names}>
        <InstrumentText variant="bodyStrong" numberOfLines={2}>
          {getShortAirfieldName(airfield.name)} {getAirfieldCode(airfield)}
        </InstrumentText>
        <InstrumentText variant="caption" color="mutedText" numberOfLines={2}>
          {formatRunway(airfield)}
        </InstrumentText>
      </View>
      <InstrumentText variant="figureSmall">
        <LiveValue formatValue={formatValue} />
      </InstrumentText>
    </View>
  );
});

function AirfieldRows(): ReactElement[] {
  const nextAirfields = useLiveValues()?.nearestAirfields.slice(1) ?? [];
  return nextAirfields.map(({ airfield }, index) => (
    <AirfieldRow key={index} airfield={airfield} index={index + 1} />
  ));
}

export function NextAirfieldList(): ReactElement | null {
  if (useGpsStatus() === 'no-fix') return null;
  return (
    <Section title="Next nearest">
      <Card isFlush>
        <AirfieldRows />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.outline },
  names: { flex: 1 },
}));
