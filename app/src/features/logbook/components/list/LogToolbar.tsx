import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { DateRangeSheet } from '@/components/dates/DateRangeField';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { ExportSheet } from '@/features/logbook/components/ExportSheet';
import { useAppNavigation } from '@/routes/routes';
import type { DateRange, FlightReference } from '@/storage/flightRepository';
import { getFlightReference } from '@/storage/flightSelection';
import { SearchField } from './SearchField';

interface LogToolbarProps {
  onChangeQuery: (query: string) => void;
  range: DateRange;
  onChangeRange: (range: DateRange) => void;
  /** Returns what the search finds, for Send and Export. Without a search it is null, and they take `range`. */
  listMatches: (() => Flight[]) | null;
  isSearching: boolean;
}

export function LogToolbar({
  onChangeQuery,
  range,
  onChangeRange,
  listMatches,
  isSearching,
}: LogToolbarProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'dates' | 'actions' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const getFlights = (): FlightReference[] | null => listMatches?.().map(getFlightReference) ?? null;
  return (
    <View style={styles.toolbar}>
      <SearchField onChangeQuery={onChangeQuery} />
      <AppIconButton
        isTinted
        icon="calendar-filter-outline"
        accessibleName="Filter by date"
        onPress={() => setOpenSheet('dates')}
      />
      <AppIconButton
        isTinted
        icon="tray-arrow-up"
        accessibleName="Send, export or import"
        disabled={isSearching}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'dates' && (
        <DateRangeSheet range={range} onChange={onChangeRange} onClose={closeSheet} />
      )}
      {openSheet === 'actions' && (
        <ActionSheet
          title="Send, export or import"
          onClose={closeSheet}
          actions={[
            {
              icon: 'email-outline',
              title: 'Send',
              description: 'A table and summary by e-mail',
              onPress: () => navigation.navigate('SendLog', { flights: getFlights(), initialRange: range }),
            },
            {
              icon: 'export-variant',
              title: 'Export',
              description: 'Logbook PDF, or CSV for another app',
              onPress: () => setOpenSheet('export'),
            },
            {
              icon: 'tray-arrow-down',
              title: 'Import',
              description: 'A CSV from another logbook or a spreadsheet',
              onPress: () => navigation.navigate('LogbookImport'),
            },
            {
              icon: 'map-marker-path',
              title: 'Track files',
              description: 'Entries from your moving map or avionics',
              onPress: () => navigation.navigate('TrackImport'),
            },
          ]}
        />
      )}
      {openSheet === 'export' && (
        <ExportSheet flights={getFlights()} initialRange={range} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
