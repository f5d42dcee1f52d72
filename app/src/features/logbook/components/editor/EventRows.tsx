import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import { formatFlightTime } from '@chockmark/core/logbook/displayedTimes';
import {
  APPROACH_OUTCOMES,
  isIntermediateApproach,
  setApproachOutcome,
} from '@chockmark/core/logbook/editing/runwayEvents';
import { canSplitAt } from '@chockmark/core/logbook/editing/splitFlight';
import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { RowGroup } from '@/components/rows/RowGroup';
import { EventSymbol } from '@/features/logbook/components/track/EventMarker';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { EVENT_LABELS } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/layout';

interface EventRowsProps {
  editor: FlightEditor;
  onSplit: (eventIndex: number) => void;
}

/** Lists the runway events with their chart markers, so it also serves as the charts' legend. */
export function EventRows(props: EventRowsProps): ReactElement {
  return (
    <RowGroup>
      {props.editor.flight.events.map((event, eventIndex) => (
        <EventRow key={eventIndex} {...props} event={event} eventIndex={eventIndex} />
      ))}
    </RowGroup>
  );
}

function EventRow({
  editor,
  onSplit,
  event,
  eventIndex,
}: EventRowsProps & { event: RunwayEvent; eventIndex: number }): ReactElement {
  const { flight, original } = editor;
  const navigation = useAppNavigation();
  // The review shows the stored flight, whose events may differ from those of the draft.
  const storedIndex = original.events.findIndex(
    ({ type, time }) => type !== 'take-off' && time !== null && time === event.time,
  );
  const [isChanging, setIsChanging] = useState(false);
  const timeText = event.time
    ? formatFlightTime(flight, event.time, editor.context.timeReference)
    : 'unknown time';
  const eventName = `${EVENT_LABELS[event.type].toLowerCase()} at ${timeText}`;
  return (
    <View style={styles.row}>
      <EventSymbol type={event.type} />
      <View style={styles.texts}>
        <AppText>{EVENT_LABELS[event.type]}</AppText>
        <AppText variant="caption" color="mutedText">
          {event.ident ? `${formatIdent(event.ident)} · ${timeText}` : timeText}
        </AppText>
        {event.needsReview && <Badge tone="warning" label="Unsure" />}
      </View>
      <View style={styles.actions}>
        {canSplitAt(flight, eventIndex) && (
          <AppButton
            variant="text"
            label="Split"
            accessibleName={`Split at the ${eventName}`}
            onPress={() => onSplit(eventIndex)}
            style={styles.action}
          />
        )}
        {isIntermediateApproach(flight, eventIndex) && (
          <AppButton
            variant="text"
            label="Change"
            accessibleName={`Change the ${eventName}`}
            onPress={() => setIsChanging(true)}
            style={styles.action}
          />
        )}
        {event.type !== 'take-off' && storedIndex >= 0 && editor.trackPoints.length > 1 && (
          <AppIconButton
            icon="chevron-right"
            color="link"
            accessibleName={`Review the ${eventName}`}
            onPress={() =>
              navigation.navigate('Landings', {
                flight: { id: original.id, date: original.date },
                eventIndex: storedIndex,
              })
            }
          />
        )}
      </View>
      {isChanging && (
        <ChoiceSheet
          title={`What happened at ${timeText}?`}
          choices={APPROACH_OUTCOMES.map((value) => ({ value, title: EVENT_LABELS[value] }))}
          selectedValue={APPROACH_OUTCOMES.find((type) => type === event.type) ?? null}
          onSelect={(type) => editor.addEdit((current) => setApproachOutcome(current, eventIndex, type))}
          onClose={() => setIsChanging(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    padding: 4,
    paddingLeft: GUTTER,
  },
  texts: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', paddingVertical: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: 'auto' },
  action: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
});
