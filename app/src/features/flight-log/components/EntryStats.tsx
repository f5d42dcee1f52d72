import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import type { ReactElement } from 'react';

import { StatCards } from '@/components/StatCards';
import { formatKnownDuration } from '@/features/flight-log/services/entryText';
import { useSetting } from '@/storage/hooks';

export function EntryStats({ flight }: { flight: Flight }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  return (
    <StatCards
      stats={[
        { label: 'Block', value: formatKnownDuration(getBlockMinutes(flight), durationFormat) },
        { label: 'Flight', value: formatKnownDuration(getFlightMinutes(flight), durationFormat) },
        { label: 'Landings', value: String(flight.landingCount) },
      ]}
    />
  );
}
