import type { Totals } from '@chockmark/core/logbook/totals';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';

import { useSetting } from '@/runtime/hooks/useDatabase';
import { StatCards } from './StatCards';

export function TotalsCards({ totals }: { totals: Totals }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  return (
    <StatCards
      stats={[
        { label: 'Flight', value: formatDuration(totals.flightMinutes, durationFormat) },
        { label: 'Block', value: formatDuration(totals.blockMinutes, durationFormat) },
        { label: 'Landings', value: String(totals.landingCount) },
      ]}
    />
  );
}
