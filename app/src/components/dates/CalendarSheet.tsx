import { addDays, addMonths, formatDate, formatMonth, getMonth } from '@chockmark/core/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useToday } from './useToday';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Every month gets six rows, so that the month buttons do not move. */
const WEEK_COUNT = 6;
const MONTHS_PER_YEAR = 12;

interface CalendarSheetProps {
  title: string;
  selectedDate: string | null;
  onSelect: (date: string) => void;
  /** Called on dismissal, and before `onSelect`. */
  onClose: () => void;
}

/** Returns the dates of the weeks, from Monday to Sunday, that start with the first day of `month`. */
function getWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (new Date(firstDate).getUTCDay() + 6) % WEEKDAY_NAMES.length;
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAY_NAMES.map((_name, dayIndex) =>
      addDays(firstDate, weekIndex * WEEKDAY_NAMES.length + dayIndex - daysSinceMonday),
    ),
  );
}

export function CalendarSheet({ title, selectedDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  const createStepHandler = (monthCount: number) => () => setMonth(addMonths(month, monthCount));
  const selectDate = (date: string): void => {
    onClose();
    onSelect(date);
  };
  const renderDay = (date: string): ReactElement => {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date)}
        onPress={() => selectDate(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
      >
        <AppText color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  };

  return (
    <ModalPanel
      presentation="sheet"
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Today', onPress: () => selectDate(today) },
      ]}
    >
      <View style={styles.calendar}>
        <View style={styles.row}>
          <AppIconButton
            icon="chevron-double-left"
            repeatDelayMs={0}
            accessibleName="Previous year"
            onPress={createStepHandler(-MONTHS_PER_YEAR)}
          />
          <AppIconButton
            icon="chevron-left"
            repeatDelayMs={0}
            accessibleName="Previous month"
            onPress={createStepHandler(-1)}
          />
          <AppText
            aria-live="polite"
            variant="bodyStrong"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.cell}
          >
            {formatMonth(month)}
          </AppText>
          <AppIconButton
            icon="chevron-right"
            repeatDelayMs={0}
            accessibleName="Next month"
            onPress={createStepHandler(1)}
          />
          <AppIconButton
            icon="chevron-double-right"
            repeatDelayMs={0}
            accessibleName="Next year"
            onPress={createStepHandler(MONTHS_PER_YEAR)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {WEEKDAY_NAMES.map((name) => (
            <AppText
              key={name}
              variant="label"
              color="mutedText"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.cell}
            >
              {name}
            </AppText>
          ))}
        </View>
        <View role="radiogroup" aria-label={formatMonth(month)}>
          {getWeeks(month).map((dates) => (
            <View key={dates[0]} style={styles.row}>
              {dates.map(renderDay)}
            </View>
          ))}
        </View>
      </View>
    </ModalPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { gap: 6, marginHorizontal: -14, marginBottom: -12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.primary },
}));
