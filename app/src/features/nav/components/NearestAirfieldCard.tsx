import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getAirfieldCode } from '@chockmark/core/airfields/airfieldName';
import { formatRunway } from '@chockmark/core/airfields/runway';
import { formatBearing, formatDistance, formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Card } from '@/components/Card';
import { useInstrumentLayout } from '@/features/nav/hooks/useInstrumentLayout';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { CARD_GAP, GUTTER } from '@/theme/layout';
import { BearingDial } from './BearingDial';
import { LiveValue, NearestAirfieldName, NearestAirfieldValue } from './LiveValues';
import { InstrumentText, Reading } from './Reading';

const SIZES = {
  regular: { dialSize: 116, figureSize: 36, nameSize: 22 },
  compact: { dialSize: 68, figureSize: 30, nameSize: 20 },
  dense: { dialSize: 56, figureSize: 28, nameSize: 18 },
};

/** The dial gets the width that the paddings, the gaps and `360° 99.9 km` leave. */
const ROW_SPACING = 4 * GUTTER + 2 * CARD_GAP;
const FIGURES_WIDTH_EM = 5.2;

function formatAirfieldDetails(airfield: Airfield): string {
  const elevation = airfield.elevationFt !== null && `elev ${formatWholeNumber(airfield.elevationFt)} ft`;
  return [formatRunway(airfield), elevation].filter(Boolean).join(' · ');
}

interface NearestAirfieldCardProps extends PropsWithChildren, Pick<ViewProps, 'style'> {
  density: keyof typeof SIZES;
}

/** `children` are further readings that share the card. */
export function NearestAirfieldCard({ density, style, children }: NearestAirfieldCardProps): ReactElement {
  const units = useSetting('units');
  const { textScale, fontScale } = useInstrumentLayout();
  const { dialSize, figureSize, nameSize } = SIZES[density];
  const spareWidth =
    useWindowDimensions().width - ROW_SPACING - FIGURES_WIDTH_EM * figureSize * textScale * fontScale;
  return (
    <Card role="group" aria-label="Nearest airfield" style={style}>
      <View>
        {density !== 'dense' && (
          <InstrumentText variant="label" color="mutedText">
            Nearest airfield
          </InstrumentText>
        )}
        <View style={styles.nameRow}>
          <InstrumentText variant="title" fontSize={nameSize} style={styles.name}>
            <NearestAirfieldName />
          </InstrumentText>
          <InstrumentText color="mutedText" style={styles.code}>
            <NearestAirfieldValue formatAirfield={getAirfieldCode} />
          </InstrumentText>
          {density === 'dense' && (
            <InstrumentText variant="detail" style={styles.runway}>
              <NearestAirfieldValue formatAirfield={formatRunway} />
            </InstrumentText>
          )}
        </View>
      </View>
      <View style={styles.row}>
        <BearingDial size={Math.min(dialSize * textScale, spareWidth)} />
        <Reading
          label="Magnetic"
          accessibleName="Magnetic bearing"
          fontSize={figureSize}
          style={styles.bearing}
        >
          <LiveValue
            formatValue={(values) => formatBearing(values?.nearestAirfields[0]?.magneticBearingDeg)}
          />
        </Reading>
        <Reading label="Distance" unit={units} fontSize={figureSize} style={styles.distance}>
          <LiveValue
            formatValue={(values) => formatDistance(values?.nearestAirfields[0]?.distanceNm, units)}
          />
        </Reading>
      </View>
      {density !== 'dense' && (
        <InstrumentText fontSize={density === 'regular' ? 16 : 14} maxFontSizeMultiplier={1.1}>
          <NearestAirfieldValue formatAirfield={formatAirfieldDetails} />
        </InstrumentText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flexShrink: 1 },
  code: { flexShrink: 0 },
  runway: { flexShrink: 0, marginLeft: 'auto' },
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  bearing: { flexGrow: 1 },
  distance: { flexGrow: 1, minWidth: '32%' },
});
