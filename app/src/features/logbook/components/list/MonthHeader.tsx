import { formatMonth } from '@chockmark/core/time/calendarDate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { Section } from '@/components/Section';
import { SECTION_ACTION_STYLE } from '@/features/logbook/components/sectionActionStyle';
import type { Selection } from '@/features/logbook/hooks/useSelection';
import type { LogMonth } from '@/features/logbook/services/logPages';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

interface MonthHeaderProps extends LogMonth, Pick<Selection, 'selectedFlights' | 'setSelected'> {
  /** The first header offers to start a selection. */
  isFirst: boolean;
}

function getAction({
  month,
  days,
  isFirst,
  selectedFlights,
  setSelected,
}: MonthHeaderProps): AppButtonProps | null {
  if (!selectedFlights) return isFirst ? { label: 'Select', onPress: () => setSelected([], true) } : null;
  const flights = days.flatMap((day) => day.flights);
  const isMonthSelected = flights.every(({ id }) => selectedFlights.has(id));
  const label = isMonthSelected ? 'Deselect all' : 'Select all';
  return {
    label,
    accessibleName: `${label} in ${formatMonth(month)}`,
    onPress: () => setSelected(flights, !isMonthSelected),
  };
}

export function MonthHeader(props: MonthHeaderProps): ReactElement {
  const action = getAction(props);
  return (
    <View style={styles.header}>
      <Section
        title={formatMonth(props.month)}
        action={action && <AppButton variant="text" {...action} style={SECTION_ACTION_STYLE} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingBottom: 2 },
});
