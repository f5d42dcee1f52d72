import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ExportSheet } from '@/features/logbook/components/ExportSheet';
import { useAppNavigation } from '@/routes/routes';
import type { DateRange } from '@/storage/flightRepository';
import { SearchField } from './SearchField';

interface LogToolbarProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  range: DateRange;
  onChangeRange: (range: DateRange) => void;
}

export function LogToolbar({
  searchText,
  onChangeSearchText,
  range,
  onChangeRange,
}: LogToolbarProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'dates' | 'actions' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const applyRange = (selectedRange: DateRange): void => {
    closeSheet();
    onChangeRange(selectedRange);
  };
  return (
    <View style={styles.toolbar}>
      <SearchField text={searchText} onChangeText={onChangeSearchText} />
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
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'dates' && (
        <ModalPanel presentation="sheet" title="Filter by date" onClose={closeSheet}>
          <DateRangeField range={range} onChange={applyRange} />
        </ModalPanel>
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
              onPress: () => navigation.navigate('SendLog', { flights: null }),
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
              description: 'Chockmark, ForeFlight or MyFlightbook CSV',
              onPress: () => navigation.navigate('LogbookImport'),
            },
          ]}
        />
      )}
      {openSheet === 'export' && <ExportSheet flights={null} initialRange={range} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
