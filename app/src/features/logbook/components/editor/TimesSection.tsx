import {
  CLOCK_TIME_FIELDS,
  type ClockTimeField,
  getDisplayOffsetMinutes,
} from '@chockmark/core/logbook/displayedTimes';
import { CLOCK_TIME_LABELS } from '@chockmark/core/logbook/editing/timeOrder';
import { parseTypedDate } from '@chockmark/core/logbook/editing/typedDate';
import { getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';
import { formatUtcOffset } from '@chockmark/core/time/clockTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/AppIcon';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { InputRow } from './InputRow';

const TIME_ICONS: Record<ClockTimeField, IconName> = {
  blockOff: 'ray-start-arrow',
  takeOff: 'airplane-takeoff',
  landing: 'airplane-landing',
  blockOn: 'ray-end',
};

export function TimesSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { flight, form, context } = editor;
  const offsetTexts = [flight, flight.clockChange].flatMap((zone) =>
    zone ? formatUtcOffset(zone.utcOffsetMinutes) : [],
  );
  const zoneName = context.timeReference === 'local' ? `local, ${offsetTexts.join(', then ')}` : 'UTC';
  const { date } = parseTypedDate(form.date);

  const renderDayOffset = (instant: string | null): ReactElement | null => {
    if (!date || !instant) return null;
    const offsetMinutes = getDisplayOffsetMinutes(flight, context.timeReference, instant);
    const dayOffset = getDaysBetween(date, getDateAt(instant, offsetMinutes));
    if (dayOffset === 0) return null;
    return (
      <View style={styles.dayOffset}>
        <Badge label={dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`} />
      </View>
    );
  };
  return (
    <Section title={`Times (${zoneName})`}>
      <RowGroup>
        {CLOCK_TIME_FIELDS.map((field, index) => (
          <InputRow
            key={field}
            editor={editor}
            field={field}
            kind="clockTime"
            label={CLOCK_TIME_LABELS[field]}
            icon={TIME_ICONS[field]}
            placeholder="hh:mm"
            nextField={CLOCK_TIME_FIELDS[index + 1]}
            trailing={renderDayOffset(flight[field])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ dayOffset: { marginRight: 8 } });
