import { formatTotalTime, type MainTotals } from '@chockmark/core/logbook/summary/loggedTime';
import type { ReactElement } from 'react';

import { useSetting } from '@/runtime/hooks/useDatabase';
import { StatCards } from './StatCards';

export function TotalsCards({ totals }: { totals: MainTotals }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  return (
    <StatCards
      stats={[
        { label: 'Block', value: formatTotalTime(totals, 'block', durationFormat) },
        { label: 'Flight', value: formatTotalTime(totals, 'flight', durationFormat) },
        { label: 'Landings', value: String(totals.landingCount) },
      ]}
    />
  );
}
