import { formatDate } from '@chockmark/core/time/calendarDate';
import { memo, type ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatWeekdayDate } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { useIsLargeText } from '@/theme/useWindowLayout';

/** The top of a day's card. */
export const DayHeader = memo(function DayHeader({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`Day sheet for ${formatDate(date)}`}
      onPress={() => navigation.navigate('DaySheet', { firstDate: date, lastDate: date })}
      style={styles.header}
    >
      <AppText variant="detailStrong" style={styles.date}>
        {formatWeekdayDate(date)}
      </AppText>
      {!isLargeText && (
        <AppText variant="captionStrong" color="link">
          Day sheet
        </AppText>
      )}
      <AppIcon name="chevron-right" size={18} color="link" />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 10,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  date: { flex: 1 },
}));
