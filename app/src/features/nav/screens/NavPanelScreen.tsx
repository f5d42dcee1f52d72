import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/screen/Screen';
import { DistanceFlownReading, FlightReadings } from '@/features/nav/components/FlightReadings';
import { LiveValuesProvider, useGpsStatus, useLiveValues } from '@/features/nav/components/LiveValues';
import { LocationAccessBanner } from '@/features/nav/components/LocationAccessBanner';
import { NearestAirfieldCard } from '@/features/nav/components/NearestAirfieldCard';
import { NextAirfieldList } from '@/features/nav/components/NextAirfieldList';
import { UnrecordedFlightBanner } from '@/features/nav/components/UnrecordedFlightBanner';
import { useInstrumentLayout } from '@/features/nav/hooks/useInstrumentLayout';
import { useOpenMovingMap } from '@/features/nav/hooks/useOpenMovingMap';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { CARD_GAP } from '@/theme/layout';
import { useIsCompactHeight } from '@/theme/useWindowLayout';

const LISTED_AIRFIELD_COUNT = 5;

function formatError(errorM: number | null): string {
  return errorM === null ? MISSING_VALUE : `±${formatWholeNumber(errorM)}\u00a0m`;
}

function AccuracyValue(): string {
  const values = useLiveValues();
  if (!values) return 'No position';
  const { hAccM, vAccM } = values.fix;
  return `${values.isAccurate ? 'GPS' : 'Poor GPS'} ${formatError(hAccM)} · vertical\u00a0${formatError(vAccM)}`;
}

function AccuracyBanner(): ReactElement | null {
  if (useGpsStatus() !== 'inaccurate') return null;
  return <Banner tone="warning" title="Poor GPS accuracy" message="Do not rely on these values." />;
}

/** Fits bearing, distance, speed, track and altitude between the header and the floating bars of any window. */
function Instruments(): ReactElement {
  const { density } = useInstrumentLayout();
  const isLandscape = useIsCompactHeight();
  const hasGrid = density === 'regular' || isLandscape;
  const isSplitScreen = density === 'dense' && !isLandscape;
  const cardStyle = isLandscape ? [styles.regular, styles.column] : styles[density];
  const readings = <FlightReadings isSingleRow={!hasGrid} />;
  return (
    <View style={[styles.instruments, isLandscape && styles.columns]}>
      <NearestAirfieldCard density={isLandscape ? 'compact' : density} style={cardStyle}>
        {isSplitScreen && readings}
      </NearestAirfieldCard>
      <Card style={cardStyle}>
        {!isSplitScreen && readings}
        {!hasGrid && <DistanceFlownReading />}
      </Card>
    </View>
  );
}

/** Serves both the Nav tab and the stack route that the flight view opens. */
export function NavPanelScreen(): ReactElement {
  const openMovingMap = useOpenMovingMap();
  return (
    <LiveValuesProvider airfieldCount={LISTED_AIRFIELD_COUNT} isVisible={useIsScreenVisible()}>
      <Screen title="Nav" subtitle={<AccuracyValue />}>
        <LocationAccessBanner reason="Your position gives the nearest airfield, speed and track. Chockmark does not upload it." />
        <Instruments />
        <AccuracyBanner />
        <UnrecordedFlightBanner />
        <AppButton
          variant="secondary"
          icon="map-outline"
          label="Open in moving map"
          onPress={openMovingMap}
        />
        <NextAirfieldList />
      </Screen>
    </LiveValuesProvider>
  );
}

const styles = StyleSheet.create({
  instruments: { gap: CARD_GAP },
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between' },
  regular: { gap: 6, paddingVertical: 12 },
  compact: { gap: 4, paddingVertical: 10, paddingHorizontal: 12 },
  dense: { gap: 2, paddingVertical: 8 },
});
