import { getEntryTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatCount';
import { getMonth } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getLast90Days } from '@/components/dates/dateRanges';
import { useToday } from '@/components/dates/useToday';
import { TotalsCards } from '@/components/TotalsCards';
import { MISSING_VALUE } from '@/constants/text';
import { Footnote } from '@/features/flight-log/components/Footnote';
import { formatEntryCount } from '@/features/flight-log/services/entryText';
import { readSelectedFlights } from '@/features/flight-log/services/readSelectedFlights';
import { RecencyStatus } from '@/features/logbook/components/RecencyStatus';
import { useFlightQuery } from '@/hooks/useFlightQuery';
import { useIsCompactWidth, useIsLargeText } from '@/hooks/useWindowLayout';
import type { DatabaseReader } from '@/storage/database';
import { useSetting } from '@/storage/hooks';
import { MonthlyBars } from './MonthlyBars';

function describeMissingTimes({ missingFlightTimeCount, missingBlockTimeCount }: Totals): string {
  return Object.entries({ flight: missingFlightTimeCount, block: missingBlockTimeCount })
    .filter(([, count]) => count > 0)
    .map(([timeName, count]) => `${formatEntryCount(count)} without ${timeName} time`)
    .join(' · ');
}

/** `totals` are those of the whole log, starting totals included. */
export function LogSummary({ totals }: { totals: Totals }): ReactElement {
  const missingTimesText = describeMissingTimes(totals);
  return (
    <>
      <TotalsCards totals={totals} />
      {missingTimesText !== '' && <Footnote text={missingTimesText} />}
      {totals.entryCount > 0 && (
        <RecentCard usesBlockTime={totals.missingFlightTimeCount > totals.entryCount / 2} />
      )}
    </>
  );
}

/** An imported logbook often has block times only, and its flight times would understate the flying. */
function RecentCard({ usesBlockTime }: { usesBlockTime: boolean }): ReactElement {
  const isCompactWidth = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const timeReference = useSetting('timeReference');
  const durationFormat = useSetting('durationFormat');
  const timeField = usesBlockTime ? 'blockMinutes' : 'flightMinutes';
  const flights = useFlightQuery(
    useCallback(
      (reader: DatabaseReader) => readSelectedFlights(reader, getLast90Days(today), timeReference),
      [today, timeReference],
    ),
  );
  const totals = flights && sumTotals(flights.map(getEntryTotals));
  return (
    <Card role="group" aria-label="Last 90 days" style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.texts}>
          <AppText variant="caption" color="mutedText">
            Last 90 days · {usesBlockTime ? 'block' : 'flight'} time
          </AppText>
          <AppText variant={isCompactWidth ? 'titleSmall' : 'title'}>
            {totals
              ? `${formatCount(totals.landingCount, 'landing')} · ${formatDuration(totals[timeField], durationFormat)}`
              : MISSING_VALUE}
          </AppText>
        </View>
        <MonthlyBars lastMonth={getMonth(today)} timeField={timeField} />
      </View>
      <RecencyStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { gap: 8 },
  texts: { flex: 1 },
});
