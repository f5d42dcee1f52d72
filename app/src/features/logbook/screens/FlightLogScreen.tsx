import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { describeDateRange } from '@/components/dates/dateRanges';
import { useToday } from '@/components/dates/useToday';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { TotalsCards } from '@/components/TotalsCards';
import { Footnote } from '@/features/logbook/components/Footnote';
import { BackupReminder } from '@/features/logbook/components/list/BackupReminder';
import { LogList } from '@/features/logbook/components/list/LogList';
import { LogSummary } from '@/features/logbook/components/list/LogSummary';
import { LogToolbar } from '@/features/logbook/components/list/LogToolbar';
import { SelectionBar } from '@/features/logbook/components/list/SelectionBar';
import { useLogPage } from '@/features/logbook/hooks/useLogPage';
import { useSelection } from '@/features/logbook/hooks/useSelection';
import { formatFlightCount, joinTexts } from '@/features/logbook/services/flightText';
import { OutboxBanner } from '@/features/mail/components/OutboxBanner';
import { useAppNavigation } from '@/routes/routes';
import { useLogTotals, useSetting } from '@/runtime/hooks/useDatabase';
import { ALL_DATES } from '@/storage/flightRepository';
import { CARD_GAP } from '@/theme/layout';

export function FlightLogScreen(): ReactElement {
  const navigation = useAppNavigation();
  const timeReference = useSetting('timeReference');
  const today = useToday();
  const totals = useLogTotals();

  const [query, setQuery] = useState('');
  const [range, setRange] = useState(ALL_DATES);
  const filter = useMemo(() => ({ query, range, timeReference }), [query, range, timeReference]);
  const { page, totals: matchTotals, listMatches, selectVisible, loadMore } = useLogPage(filter);
  const isSearching = query !== '' && matchTotals === null;
  const selection = useSelection(selectVisible);
  const { selectedFlights, hiddenCount } = selection;
  const hasEntries = totals.entryCount > 0;
  const hasRange = range.firstDate !== null || range.lastDate !== null;
  const isFiltered = hasEntries && (hasRange || query !== '');

  // The summary makes way for the matches, which the keyboard would otherwise cover.
  const header = (
    <View style={styles.header}>
      <OutboxBanner />
      {!isFiltered && <BackupReminder />}
      {!isFiltered && <LogSummary totals={totals} />}
      {hasEntries && (
        <LogToolbar
          onChangeQuery={setQuery}
          range={range}
          onChangeRange={setRange}
          listMatches={listMatches}
          isSearching={isSearching}
        />
      )}
      {hasRange && (
        <Banner
          icon="calendar-filter-outline"
          title={describeDateRange(range, today)}
          action={{ label: 'Show all', onPress: () => setRange(ALL_DATES) }}
        />
      )}
      {isFiltered && matchTotals && matchTotals.entryCount > 0 && (
        <View role="group" aria-label="Totals of the matches" style={styles.header}>
          <TotalsCards totals={matchTotals} />
          <Footnote text={`${formatFlightCount(matchTotals.entryCount)} of ${totals.entryCount}`} />
        </View>
      )}
    </View>
  );
  const renderFooter = (): ReactElement | null => {
    if (!hasEntries) {
      return (
        <EmptyState
          icon="book-open-variant"
          title="No flights yet"
          message="Start a flight and its entry appears here by itself. Tap + to add one by hand."
        >
          <AppButton
            variant="secondary"
            icon="tray-arrow-down"
            label="Import a logbook"
            onPress={() => navigation.navigate('LogbookImport')}
          />
          <AppButton
            variant="secondary"
            icon="map-marker-path"
            label="Add from track files"
            onPress={() => navigation.navigate('TrackImport')}
          />
        </EmptyState>
      );
    }
    if (isSearching) return <ActivityIndicator aria-label="Reading older entries" style={styles.spinner} />;
    if (page?.months.length !== 0) return null;
    return (
      <EmptyState
        icon="magnify"
        title="No matching entries"
        message="Try an airfield, aircraft, person or remark, or other dates."
      />
    );
  };

  const timeReferenceText = timeReference === 'utc' ? 'Times in UTC' : 'Local times';
  return (
    <Screen
      title="Flight log"
      subtitle={
        selectedFlights
          ? joinTexts(`${selectedFlights.size} selected`, hiddenCount > 0 && `${hiddenCount} hidden`)
          : timeReferenceText
      }
      addButton={
        selectedFlights
          ? undefined
          : {
              accessibleName: 'Add entry',
              onPress: () => navigation.navigate('FlightEditor', { flight: null }),
            }
      }
      footer={
        selectedFlights && <SelectionBar selectedFlights={selectedFlights} onDone={selection.endSelection} />
      }
    >
      {(contentInsets) => (
        <LogList
          months={page?.months}
          selection={selection}
          header={header}
          footer={renderFooter()}
          contentInsets={contentInsets}
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP }, spinner: { margin: 24 } });
