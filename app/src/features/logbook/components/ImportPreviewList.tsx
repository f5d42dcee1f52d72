import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst, getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import type { LogbookImportPlan } from '@chockmark/core/logbook/formats/importPlan';
import { LOGBOOK_FORMAT_DEFINITIONS } from '@chockmark/core/logbook/formats/logbookFormat';
import type { SkippedRow } from '@chockmark/core/logbook/formats/readLogbook';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import type { ContentInsets } from '@/components/screen/Screen';
import { StatCards } from '@/components/StatCards';
import { formatKnownDuration } from '@/features/logbook/services/flightText';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { CARD_GAP } from '@/theme/layout';

const MAX_NAMED_AIRCRAFT_COUNT = 12;

function ImportSummary({ plan }: { plan: LogbookImportPlan }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  const { totals, newAircraft, duplicateLineNumbers, skippedRows } = plan;
  const tailNumbers = newAircraft.slice(0, MAX_NAMED_AIRCRAFT_COUNT).map(({ tailNumber }) => tailNumber);
  if (newAircraft.length > tailNumbers.length) tailNumbers.push('…');
  return (
    <View style={styles.summary}>
      <StatCards
        stats={[
          { label: 'New flights', value: String(totals.entryCount) },
          { label: 'Block', value: formatDuration(totals.blockMinutes, durationFormat) },
          { label: 'Landings', value: String(totals.landingCount) },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="file-document-outline"
          title={`${LOGBOOK_FORMAT_DEFINITIONS[plan.format].label} file`}
        />
        {newAircraft.length > 0 && (
          <ListRow
            icon="airplane-plus"
            title={`${newAircraft.length} new aircraft`}
            description={tailNumbers.join(', ')}
          />
        )}
        {duplicateLineNumbers.length > 0 && (
          <ListRow
            icon="content-duplicate"
            title={formatCount(duplicateLineNumbers.length, 'duplicate')}
            description="Already in your log, and not added again."
          />
        )}
        {skippedRows.length > 0 && (
          <ListRow
            icon="alert-outline"
            tone="warning"
            title={`${formatCount(skippedRows.length, 'row')} skipped`}
            description="You can correct the file and import it again."
          />
        )}
      </RowGroup>
    </View>
  );
}

function FlightPreviewRow({ flight }: { flight: Flight }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  return (
    <ListRow
      title={`${flight.depIdent ?? flight.depName ?? '?'} → ${flight.arrIdent ?? flight.arrName ?? '?'}`}
      value={formatKnownDuration(getBlockMinutes(flight), durationFormat)}
      description={[formatDate(flight.date), flight.tailNumber, formatCount(flight.landingCount, 'landing')]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}

function renderRow({ item }: { item: Flight | SkippedRow }): ReactElement {
  return (
    <Card isFlush style={styles.row}>
      {'reason' in item ? (
        <ListRow
          icon="alert-outline"
          tone="warning"
          title={`Line ${item.lineNumber}`}
          description={item.reason}
        />
      ) : (
        <FlightPreviewRow flight={item} />
      )}
    </Card>
  );
}

/** Shows the summary of `plan`, then every skipped row and every new flight. */
export function ImportPreviewList({
  plan,
  contentInsets,
}: {
  plan: LogbookImportPlan;
  contentInsets: ContentInsets;
}): ReactElement {
  const rows = useMemo(
    () => [...plan.skippedRows, ...[...plan.newFlights].sort(compareFlightsNewestFirst)],
    [plan],
  );
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={<ImportSummary plan={plan} />}
      contentContainerStyle={contentInsets}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: CARD_GAP, marginBottom: CARD_GAP },
  row: { marginTop: 8 },
});
