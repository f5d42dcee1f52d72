import airfieldMetadata from '@chockmark/core/assets/generated/airfieldMetadata.json';
import { MAGNETIC_MODEL } from '@chockmark/core/geo/declination';
import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { formatDate } from '@chockmark/core/time/calendarDate';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/screen/Screen';
import { APP_VERSION } from '@/constants/appVersion';
import { InfoSections, type RowsBySection } from '@/features/settings/components/InfoSections';

const ROWS_BY_SECTION: RowsBySection = {
  'Data and credits': [
    {
      icon: 'airport',
      title: `${formatWholeNumber(airfieldMetadata.airfieldCount)} airfields`,
      description: `OurAirports, ${formatDate(airfieldMetadata.dataDate)}. Public domain.`,
    },
    {
      icon: 'compass-outline',
      title: 'Magnetic variation',
      description: `${MAGNETIC_MODEL.name} by NOAA and the British Geological Survey, valid until the end of ${MAGNETIC_MODEL.lastValidYear}.`,
    },
    { icon: 'earth', title: 'Mean sea level', description: 'EGM96 geoid by NASA and NGA.' },
    { icon: 'weather-sunset', title: 'Twilight', description: 'Calculated with SunCalc.' },
    {
      icon: 'format-font',
      title: 'Fonts and icons',
      description:
        'Jost and Plus Jakarta Sans (SIL Open Font License). Material Design Icons (Apache License 2.0).',
    },
  ],
};

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About" subtitle={`Chockmark ${APP_VERSION}`}>
      <Banner
        title="You are the pilot in command"
        message="Chockmark does not replace the flight manual, your primary navigation or an official logbook."
      />
      <InfoSections rowsBySection={ROWS_BY_SECTION} />
    </Screen>
  );
}
