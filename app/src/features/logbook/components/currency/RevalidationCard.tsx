import {
  getRevalidationProgress,
  getRevalidationStartDate,
  type RevalidationRequirement,
} from '@chockmark/core/logbook/currency/revalidation';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useToday } from '@/components/dates/useToday';
import { Section } from '@/components/Section';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { readSelectedFlights } from '@/storage/flightSelection';
import { createThemedStyles, useColors } from '@/theme/theme';

function RequirementBar({ label, unit, value, requiredValue }: RevalidationRequirement): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const durationFormat = useSetting('durationFormat');
  const text =
    unit === 'count'
      ? `${value} of ${requiredValue}`
      : `${formatDuration(value, durationFormat)} of ${requiredValue / MINUTES_PER_HOUR}`;
  return (
    <View role="group" aria-label={label} style={styles.requirement}>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText variant="figureSmall">{text}</AppText>
      </View>
      <View aria-hidden>
        <ProgressBar
          animatedValue={Math.min(1, value / requiredValue)}
          color={value >= requiredValue ? colors.success : colors.accent}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

/** EASA revalidation by experience. Renders nothing unless the pilot has entered the expiry of an SEP rating. */
export function RevalidationCard(): ReactElement | null {
  const styles = useStyles();
  const today = useToday('local');
  const expiryDate = useSetting('expiryDates').find(({ kind }) => kind === 'sep-rating')?.date;
  const requirements = useFlightQuery(['revalidation', expiryDate, today], async (database) => {
    if (expiryDate === undefined || expiryDate < today) return null;
    const range = { firstDate: getRevalidationStartDate(expiryDate), lastDate: today };
    return getRevalidationProgress(await readSelectedFlights(database, range, 'local'));
  });
  if (expiryDate === undefined || !requirements) return null;
  const startDate = getRevalidationStartDate(expiryDate);
  return (
    <Section title="SEP revalidation">
      <Card role="group" aria-label="SEP revalidation" style={styles.card}>
        <AppText variant="bodyStrong">Flown in the 12 months before it expires</AppText>
        {startDate <= today &&
          requirements.map((requirement) => <RequirementBar key={requirement.label} {...requirement} />)}
        <AppText variant="caption" color="mutedText">
          EASA rule, counted from {formatDate(startDate)}. All dual time is shown, but only refresher training
          qualifies. A proficiency check is the alternative.
        </AppText>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  requirement: { gap: 4 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.outline },
}));
