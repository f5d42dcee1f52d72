import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReactElement, useCallback, useMemo } from 'react';

import { AppList } from '@/components/AppList';
import type { ContentInsets } from '@/components/screen/Screen';
import type { Selection } from '@/features/logbook/hooks/useSelection';
import type { LogMonth } from '@/features/logbook/services/logPages';
import { DayHeader } from './DayHeader';
import { FlightRow } from './FlightRow';
import { MonthHeader } from './MonthHeader';

type ListItem = { key: string } & (
  | { type: 'month'; logMonth: LogMonth }
  | { type: 'day' }
  | { type: 'flight'; flight: Flight; isLast: boolean }
);

interface LogListProps {
  months: readonly LogMonth[] | undefined;
  selection: Selection;
  header: ReactElement;
  footer: ReactElement | null;
  contentInsets: ContentInsets;
  onEndReached: () => void;
}

function createListItems(months: readonly LogMonth[]): ListItem[] {
  const items: ListItem[] = [];
  for (const logMonth of months) {
    items.push({ type: 'month', key: logMonth.month, logMonth });
    for (const { date, flights } of logMonth.days) {
      items.push({ type: 'day', key: date });
      for (const flight of flights)
        items.push({ type: 'flight', key: flight.id, flight, isLast: flight === flights.at(-1) });
    }
  }
  return items;
}

export function LogList({
  months,
  selection: { selectedFlights, setSelected },
  header,
  footer,
  contentInsets,
  onEndReached,
}: LogListProps): ReactElement {
  const items = useMemo(() => createListItems(months ?? []), [months]);
  const renderItem = useCallback(
    ({ item, index }: { item: ListItem; index: number }) => {
      if (item.type === 'day') return <DayHeader date={item.key} />;
      if (item.type === 'month')
        return (
          <MonthHeader
            {...item.logMonth}
            isFirst={index === 0}
            selectedFlights={selectedFlights}
            setSelected={setSelected}
          />
        );
      return (
        <FlightRow
          flight={item.flight}
          isLast={item.isLast}
          isSelected={selectedFlights?.has(item.key)}
          setSelected={setSelected}
        />
      );
    },
    [selectedFlights, setSelected],
  );
  return (
    <AppList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentInsets}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
