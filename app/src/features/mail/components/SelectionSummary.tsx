import type { Totals } from '@chockmark/core/logbook/totals';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Banner } from '@/components/Banner';
import { TotalsCards } from '@/components/TotalsCards';

interface SelectionSummaryProps {
  /** Null while the flights are read. */
  totals: Totals | null;
  isDateRange: boolean;
}

export function SelectionSummary({ totals, isDateRange }: SelectionSummaryProps): ReactElement {
  if (!totals) return <ActivityIndicator aria-label="Counting flights" />;
  if (totals.entryCount > 0) return <TotalsCards totals={totals} />;
  const message = isDateRange
    ? 'Choose other dates, or add a flight to the log.'
    : 'The selected flights are no longer in the log.';
  return <Banner title="No flights to send" message={message} />;
}
