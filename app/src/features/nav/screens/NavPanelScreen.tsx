import { getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import type { GpsFix } from '@chockmark/core/geo/fix';
import {
  formatBearing,
  formatDistance,
  formatSpeed,
  formatWholeNumber,
} from '@chockmark/core/geo/formatNavigation';
import { SPEED_UNIT_LABELS } from '@chockmark/core/geo/units';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { StatCards } from '@/components/StatCards';
import { BearingCard } from '@/features/nav/components/BearingCard';
import { LocationAccessBanner } from '@/features/nav/components/LocationAccessBanner';
import { useNavigationValues } from '@/features/nav/hooks/useNavigationValues';
import { useOpenMovingMap } from '@/features/nav/hooks/useOpenMovingMap';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useDistanceFlownNm } from '@/runtime/hooks/useRecording';

function MovingMapButton(): ReactElement {
  const openApp = useOpenMovingMap();
  return <AppButton variant="secondary" icon="map-outline" label="Open in moving map" onPress={openApp} />;
}

const LISTED_AIRFIELD_COUNT = 5;

function formatAccuracy({ hAccM, vAccM }: GpsFix): string {
  const formatError = (errorM: number | null): string =>
    errorM === null ? MISSING_VALUE : `±${formatWholeNumber(errorM)}\u00a0m`;
  return `GPS ${formatError(hAccM)} · vertical\u00a0${formatError(vAccM)}`;
}

/** Serves both the Nav tab and the stack route that the flight view opens. */
export function NavPanelScreen(): ReactElement {
  const units = useSetting('units');
  const isVisible = useIsScreenVisible();
  const values = useNavigationValues(LISTED_AIRFIELD_COUNT, isVisible);
  const distanceFlownNm = useDistanceFlownNm(isVisible);
  const isMuted = !values?.isAccurate;
  const nextAirfields = values?.nearestAirfields.slice(1) ?? [];
  return (
    <Screen title="Nav" subtitle={values ? formatAccuracy(values.fix) : 'No position'}>
      <LocationAccessBanner reason="Your position gives the nearest airfield, speed and track. It never leaves the phone." />
      {values && isMuted && (
        <Banner tone="warning" title="Poor GPS accuracy" message="Do not rely on these values." />
      )}
      <BearingCard values={values} units={units} />
      <StatCards
        isMuted={isMuted}
        stats={[
          {
            label: 'Ground speed',
            value: formatSpeed(values?.groundSpeedKt, units),
            unit: SPEED_UNIT_LABELS[units],
          },
          { label: 'Magnetic track', value: formatBearing(values?.magneticTrackDeg) },
        ]}
      />
      <StatCards
        isMuted={isMuted}
        stats={[
          { label: 'GPS altitude', value: formatWholeNumber(values?.altitudeFt), unit: 'ft MSL' },
          { label: 'Since take-off', value: formatDistance(distanceFlownNm, units), unit: units },
        ]}
      />
      <MovingMapButton />
      {nextAirfields.length > 0 && (
        <Section title="Next nearest">
          <RowGroup>
            {nextAirfields.map(({ airfield, magneticBearingDeg, distanceNm }) => (
              <ListRow
                key={airfield.id}
                title={getAirfieldLabel(airfield)}
                value={`${formatBearing(magneticBearingDeg)} · ${formatDistance(distanceNm, units)}\u00a0${units}`}
                isValueStrong={!isMuted}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
