import { getRepresentativeTime } from '@chockmark/core/logbook/summary/loggedTime';
import type { Totals } from '@chockmark/core/logbook/totals';
import { formatCount, MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { getMonth } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getLast90Days } from '@/components/dates/dateRanges';
import { useToday } from '@/components/dates/useToday';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { TotalsCards } from '@/components/TotalsCards';
import { Footnote } from '@/features/logbook/components/Footnote';
import { RecencySummary } from '@/features/logbook/components/RecencySummary';
import { SECTION_ACTION_STYLE } from '@/features/logbook/components/sectionActionStyle';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { readRangeTotals } from '@/storage/flightSelection';
import { useIsCompactWidth, useIsLargeText } from '@/theme/useWindowLayout';
import { MonthlyBars } from './MonthlyBars';

function describeMissingTimes({ missingFlightTimeCount, missingBlockTimeCount }: Totals): string {
  return Object.entries({ flight: missingFlightTimeCount, block: missingBlockTimeCount })
    .filter(([, count]) => count > 0)
    .map(([timeName, count]) => `${formatFlightCount(count)} without ${timeName} time`)
    .join(' · ');
}

/** `totals` are those of the whole log, starting totals included. */
export function LogSummary({ totals }: { totals: Totals }): ReactElement {
  const navigation = useAppNavigation();
  const missingTimesText = describeMissingTimes(totals);
  return (
    <>
      <TotalsCards totals={totals} />
      {missingTimesText !== '' && <Footnote text={missingTimesText} />}
      {totals.entryCount > 0 ? (
        <RecentCard logTotals={totals} />
      ) : (
        <RowGroup>
          <ListRow
            icon="calendar-check-outline"
            title="Currency and totals"
            onPress={() => navigation.navigate('Currency')}
          />
        </RowGroup>
      )}
    </>
  );
}

function RecentCard({ logTotals }: { logTotals: Totals }): ReactElement {
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const timeReference = useSetting('timeReference');
  const durationFormat = useSetting('durationFormat');
  const totals = useFlightQuery(['last90Days', today, timeReference], (database) =>
    readRangeTotals(database, getLast90Days(today), timeReference),
  );
  const timeName = getRepresentativeTime(totals?.entryCount ? totals : logTotals);
  const timeField = `${timeName}Minutes` as const;
  return (
    <Card role="group" aria-label="Last 90 days" style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.texts}>
          <AppText variant="caption" color="mutedText">
            Last 90 days · {timeName} time
          </AppText>
          <AppText variant={isCompactWidth ? 'titleSmall' : 'title'}>
            {totals
              ? `${formatCount(totals.landingCount, 'landing')} · ${formatDuration(totals[timeField], durationFormat)}`
              : MISSING_VALUE}
          </AppText>
        </View>
        <MonthlyBars lastMonth={getMonth(today)} timeField={timeField} />
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <RecencySummary />
        </View>
        <AppButton
          variant="text"
          label="Totals"
          onPress={() => navigation.navigate('Currency', { tab: 'totals' })}
          style={SECTION_ACTION_STYLE}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { gap: 8 },
  texts: { flex: 1 },
});
