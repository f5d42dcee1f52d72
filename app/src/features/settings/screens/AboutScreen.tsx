import airfieldMetadata from '@chockmark/core/assets/generated/airfieldMetadata.json';
import { MAGNETIC_MODEL } from '@chockmark/core/geo/declination';
import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { formatDate } from '@chockmark/core/time/calendarDate';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListRow, type RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { APP_VERSION } from '@/constants/appVersion';

const ROWS_BY_SECTION: Record<string, RowLabelProps[]> = {
  'What leaves the phone': [
    {
      icon: 'share-variant-outline',
      title: 'Checklists that you share',
      description: 'The server keeps their titles, phases and items. Anyone with the code can read them.',
    },
    {
      icon: 'email-outline',
      title: 'Log entries that you send',
      description: 'The server passes the mail on, and stores neither the address nor the entries.',
    },
    {
      icon: 'shield-check-outline',
      title: 'Nothing else',
      description:
        'There are no accounts, analytics or adverts. Files that you export go where you send them, and your phone’s own backup includes Chockmark’s data.',
    },
  ],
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
      {Object.entries(ROWS_BY_SECTION).map(([title, rows]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
