import { InputError } from '@chockmark/core/errors';
import { formatFlightTime } from '@chockmark/core/logbook/displayedTimes';
import { getEventCounts } from '@chockmark/core/logbook/editing/runwayEvents';
import { splitFlight, type SplitOptions } from '@chockmark/core/logbook/editing/splitFlight';
import type { Flight } from '@chockmark/core/logbook/flight';
import {
  getBlockMinutes,
  getEndTime,
  getFlightMinutes,
  getStartTime,
} from '@chockmark/core/logbook/flightTimes';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { RowGroup } from '@/components/rows/RowGroup';
import { StepperRow } from '@/components/rows/StepperRow';
import type { FlightActions } from '@/features/logbook/hooks/useFlightActions';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { formatKnownDuration, formatRouteEnds, getReviewLabel } from '@/features/logbook/services/flightText';
import { InputErrorDialog } from './InputErrorDialog';
import { describeDetails } from './LogbookDetailsSection';

interface SplitSheetProps extends Pick<SplitOptions, 'eventIndex'> {
  editor: FlightEditor;
  actions: FlightActions;
  onClose: () => void;
}

/** Returns the two parts of the draft, or the reason why it cannot be split. */
function previewSplit(
  { flight, original, isDirty, trackPoints }: FlightEditor,
  options: Pick<SplitOptions, 'eventIndex' | 'firstLandingCount'>,
): [Flight, Flight] | InputError {
  try {
    const [first, second] = splitFlight(
      { flight: isDirty ? flight : original, trackPoints },
      { ...options, secondId: 'preview', airfieldPosition: null },
    );
    return [first.flight, second.flight];
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}

function describeTotalChanges(flight: Flight, parts: readonly Flight[], format: DurationFormat): string {
  const [before, after] = [getFlightTotals(flight), sumTotals(parts.map(getFlightTotals))];
  const describeChange = (label: string, name: 'blockMinutes' | 'flightMinutes'): string =>
    before[name] === after[name]
      ? ''
      : `${label} becomes ${formatDuration(after[name], format)} instead of ${formatDuration(before[name], format)}.`;
  return `${describeChange('Block time', 'blockMinutes')} ${describeChange('Flight time', 'flightMinutes')}`.trim();
}

function PartSummary({
  editor,
  part,
  title,
}: {
  editor: FlightEditor;
  part: Flight;
  title: string;
}): ReactElement {
  const { durationFormat, timeReference } = editor.context;
  const timesText = [getStartTime(part), getEndTime(part)]
    .flatMap((time) => (time ? formatFlightTime(part, time, timeReference) : []))
    .join(' to ');
  const figureTexts = [
    `Block ${formatKnownDuration(getBlockMinutes(part), durationFormat)}`,
    `flight ${formatKnownDuration(getFlightMinutes(part), durationFormat)}`,
    formatCount(part.landingCount, 'landing'),
  ];
  const detailsText = describeDetails(part, durationFormat);
  return (
    <View role="group" aria-label={title}>
      <AppText variant="bodyStrong">{[formatRouteEnds(part), timesText].filter(Boolean).join(' · ')}</AppText>
      <AppText>{figureTexts.join(' · ')}</AppText>
      {detailsText !== '' && (
        <AppText variant="caption" color="mutedText">
          {detailsText}
        </AppText>
      )}
      {part.reviewReasons.map((reason) => (
        <AppText key={reason} variant="captionStrong" color="warningText">
          {getReviewLabel(part, reason)}
        </AppText>
      ))}
    </View>
  );
}

export function SplitSheet({ editor, actions, eventIndex, onClose }: SplitSheetProps): ReactElement {
  // A running split changes the stored flight, which the preview would report as a refusal.
  const [source] = useState(editor);
  const { flight } = source;
  const [firstLandingCount, setFirstLandingCount] = useState<number>();
  const parts = previewSplit(source, { eventIndex, firstLandingCount });
  if (parts instanceof InputError)
    return <InputErrorDialog title="Cannot split" error={parts} onClose={onClose} />;
  const totalChangesText = describeTotalChanges(flight, parts, editor.context.durationFormat);
  return (
    <ModalPanel
      presentation="sheet"
      title="Split into two entries"
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        {
          label: 'Split',
          isBusy: actions.isRunning,
          onPress: () => actions.splitDraft(eventIndex, firstLandingCount),
        },
      ]}
    >
      {actions.errorMessage && <Banner tone="error" message={actions.errorMessage} />}
      <PartSummary editor={editor} part={parts[0]} title="First entry" />
      <Divider />
      <PartSummary editor={editor} part={parts[1]} title="Second entry" />
      {flight.landingCount !== getEventCounts(flight.events).landingCount && (
        <RowGroup>
          <StepperRow
            title="Landings in the first"
            unit={`of ${flight.landingCount}`}
            value={parts[0].landingCount}
            range={{ min: 0, max: flight.landingCount, step: 1 }}
            onChange={setFirstLandingCount}
          />
        </RowGroup>
      )}
      {totalChangesText !== '' && (
        <Banner tone="warning" title="Your totals change" message={totalChangesText} />
      )}
    </ModalPanel>
  );
}
