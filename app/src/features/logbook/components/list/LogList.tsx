import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import type { ContentInsets } from '@/components/screen/Screen';
import type { Selection } from '@/features/logbook/hooks/useSelection';
import type { LogMonth } from '@/features/logbook/services/logPages';
import { FlightRow, type FlightRowContent } from './FlightRow';
import { MonthHeader } from './MonthHeader';

type ListItem = LogMonth | FlightRowContent;

interface LogListProps {
  months: readonly LogMonth[] | undefined;
  selection: Selection;
  header: ReactElement;
  footer: ReactElement | null;
  contentInsets: ContentInsets;
  onEndReached: () => void;
}

function createListItems(months: readonly LogMonth[]): ListItem[] {
  return months.flatMap((logMonth) => [
    logMonth,
    ...logMonth.entries.map((entry, index, entries) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

export function LogList({
  months,
  selection,
  header,
  footer,
  contentInsets,
  onEndReached,
}: LogListProps): ReactElement {
  const items = useMemo(() => createListItems(months ?? []), [months]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => ('month' in item ? item.month : item.flight.id)}
      getItemType={(item) => ('month' in item ? 'month' : 'entry')}
      renderItem={({ item, index }) =>
        'month' in item ? (
          <MonthHeader {...item} isFirst={index === 0} selection={selection} />
        ) : (
          <FlightRow
            {...item}
            isSelected={selection.selectedFlights?.has(item.flight.id)}
            setSelected={selection.setSelected}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentInsets}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
