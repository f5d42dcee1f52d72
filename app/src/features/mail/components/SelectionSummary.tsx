import type { Totals } from '@chockmark/core/logbook/totals';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { StatCards } from '../../../components/StatCards';
import { MISSING_VALUE } from '../../../constants/text';
import { useSetting } from '../../../storage/hooks';

interface SelectionSummaryProps {
  /** Null while the flights are read. */
  totals: Totals | null;
  isDateRange: boolean;
}

export function SelectionSummary({ totals, isDateRange }: SelectionSummaryProps): ReactElement {
  const durationFormat = useSetting('durationFormat');
  if (totals?.entryCount === 0) {
    return (
      <Banner
        title="No flights to send"
        message={
          isDateRange
            ? 'Choose other dates, or add a flight to the log.'
            : 'The selected flights are no longer in the log.'
        }
      />
    );
  }
  return (
    <StatCards
      stats={[
        {
          label: 'Flight',
          value: totals ? formatDuration(totals.flightMinutes, durationFormat) : MISSING_VALUE,
        },
        {
          label: 'Block',
          value: totals ? formatDuration(totals.blockMinutes, durationFormat) : MISSING_VALUE,
        },
        { label: 'Landings', value: String(totals?.landingCount ?? MISSING_VALUE) },
      ]}
    />
  );
}
