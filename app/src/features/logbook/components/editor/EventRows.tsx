import { getDisplayOffsetMinutes } from '@chockmark/core/logbook/displayedTimes';
import { isLowPassType, setLowPassType } from '@chockmark/core/logbook/editing/runwayEvents';
import { canSplitAt } from '@chockmark/core/logbook/editing/splitFlight';
import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { RowGroup } from '@/components/rows/RowGroup';
import { EventSymbol } from '@/features/logbook/components/track/EventMarker';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { EVENT_LABELS } from '@/features/logbook/services/flightText';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/layout';

interface EventRowsProps {
  editor: FlightEditor;
  onSplit: (eventIndex: number) => void;
}

/** Lists the runway events with their chart markers, so it also serves as the charts' legend. */
export function EventRows({ editor, onSplit }: EventRowsProps): ReactElement {
  const { flight } = editor;
  const [splitIndex, setSplitIndex] = useState<number | null>(null);
  const offsetMinutes = getDisplayOffsetMinutes(flight, editor.context.timeReference);
  const formatEventTime = ({ time }: RunwayEvent): string =>
    time ? formatClockTime(time, offsetMinutes) : 'unknown time';

  const getAction = (event: RunwayEvent, eventIndex: number): AppButtonProps | null => {
    const eventName = `${EVENT_LABELS[event.type].toLowerCase()} at ${formatEventTime(event)}`;
    if (canSplitAt(flight, eventIndex)) {
      return {
        label: 'Split',
        icon: 'call-split',
        accessibleName: `Split at the ${eventName}`,
        onPress: () => setSplitIndex(eventIndex),
      };
    }
    if (!isLowPassType(event.type)) return null;
    const otherType = event.type === 'go-around' ? 'touch-and-go' : 'go-around';
    return {
      label: 'Change',
      icon: 'swap-horizontal',
      accessibleName: `Change the ${eventName} to a ${otherType}`,
      onPress: () => editor.addEdit((current) => setLowPassType(current, eventIndex, otherType)),
    };
  };

  return (
    <>
      <RowGroup>
        {flight.events.map((event, eventIndex) => {
          const action = getAction(event, eventIndex);
          return (
            <View key={eventIndex} style={styles.row}>
              <EventSymbol type={event.type} />
              <View style={styles.texts}>
                <AppText>{EVENT_LABELS[event.type]}</AppText>
                <AppText variant="caption" color="mutedText">
                  {[event.ident, formatEventTime(event)].filter(Boolean).join(' · ')}
                </AppText>
                {event.needsReview && <Badge tone="warning" label="Unsure" />}
              </View>
              {action && <AppButton variant="text" {...action} style={styles.action} />}
            </View>
          );
        })}
      </RowGroup>
      {splitIndex !== null && (
        <ConfirmDialog
          title="Split into two entries?"
          message="The first ends after this full stop, and the second begins with the next take-off. Durations and night values are calculated again for each."
          confirmLabel="Split"
          onConfirm={() => onSplit(splitIndex)}
          onClose={() => setSplitIndex(null)}
        />
      )}
    </>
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
  action: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
});
