import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import type { ReactElement } from 'react';

import { StatCards } from '@/components/StatCards';
import { formatKnownDuration } from '@/features/logbook/services/flightText';
import { useSetting } from '@/runtime/hooks/useDatabase';

export function FlightStats({ flight }: { flight: Flight }): ReactElement {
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
