import { getDisplayedDate } from '@chockmark/core/logbook/displayedTimes';
import { isSimulatorForm } from '@chockmark/core/logbook/editing/flightForm';
import { type Flight, needsReview } from '@chockmark/core/logbook/flight';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { FlightStats } from '@/features/logbook/components/FlightStats';
import { Footnote } from '@/features/logbook/components/Footnote';
import { AltitudeCard, GroundTrackCard } from '@/features/logbook/components/track/TrackCards';
import { useFlightActions } from '@/features/logbook/hooks/useFlightActions';
import { useFlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { formatRouteEnds } from '@/features/logbook/services/flightText';
import { DateAndAircraftRows } from './DateAndAircraftRows';
import { EventRows } from './EventRows';
import { KindControl } from './KindControl';
import { LogbookDetailsSection } from './LogbookDetailsSection';
import { ReviewSection } from './ReviewSection';
import { RouteRows } from './RouteRows';
import { SplitSheet } from './SplitSheet';
import { TimesSection } from './TimesSection';
import { TotalsSection } from './TotalsSection';

const MAX_REMARKS_LENGTH = 4000;
/** Two airfield codes fit the header; two place names do not. */
const MAX_TITLE_LENGTH = 17;

export function FlightEditorForm({ original, isNew }: { original: Flight; isNew: boolean }): ReactElement {
  const editor = useFlightEditor(original, isNew);
  const actions = useFlightActions(editor);
  const { flight, trackPoints } = editor;
  const [splitPoint, setSplitPoint] = useState<{ eventIndex: number | null } | null>(null);
  const previewSplit = (eventIndex: number | null): void => {
    if (editor.validateDraft()) setSplitPoint({ eventIndex });
  };
  const isSession = isSimulatorForm(editor.form);
  const hasTrack = trackPoints.length > 1;
  // No-break spaces make a narrow header wrap between the tail number and the date.
  const dateText = formatDate(getDisplayedDate(flight, editor.context.timeReference)).replace(/ /g, '\u00a0');
  const routeText = isSession ? 'Simulator' : formatRouteEnds(flight);
  const title = routeText.length > MAX_TITLE_LENGTH ? 'Entry' : routeText;
  const [firstErrorMessage] = Object.values(editor.visibleErrors);

  const footer = (
    <>
      {actions.errorMessage && <Banner tone="error" message={actions.errorMessage} />}
      {firstErrorMessage !== undefined && (
        <AppText variant="captionStrong" color="errorText" align="center">
          Not saved. {firstErrorMessage}
        </AppText>
      )}
      <ButtonRow>
        {!isNew && (
          <AppButton variant="secondary" icon="email-outline" label="Send" onPress={actions.sendFlight} />
        )}
        <AppButton label="Save" isBusy={actions.isRunning} onPress={actions.saveAndClose} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={isNew ? 'New entry' : title}
      subtitle={[flight.tailNumber, dateText].filter(Boolean).join(' · ')}
      footer={footer}
    >
      {isNew && <KindControl editor={editor} />}
      {!isSession && <FlightStats flight={flight} />}
      {needsReview(original) && <ReviewSection editor={editor} />}
      {isSession ? (
        <>
          <DateAndAircraftRows editor={editor} />
          <Footnote text="A simulator session counts for no flight time, landings or recency." />
          {(original.depIdent ?? original.arrIdent) !== null && <RouteRows editor={editor} />}
        </>
      ) : (
        <>
          {hasTrack && <AltitudeCard flight={flight} trackPoints={trackPoints} />}
          {isNew && <DateAndAircraftRows editor={editor} />}
          <TimesSection editor={editor} />
          <RouteRows editor={editor} />
          {!isNew && <DateAndAircraftRows editor={editor} />}
          <TotalsSection editor={editor} />
        </>
      )}
      <Card>
        <TextField
          label="Remarks"
          multiline
          scrollEnabled={false}
          maxLength={Math.max(MAX_REMARKS_LENGTH, original.remarks.length)}
          value={editor.form.remarks}
          onChangeText={(text) => editor.setText('remarks', text)}
        />
      </Card>
      <LogbookDetailsSection editor={editor} />
      {(hasTrack || flight.events.length > 0) && (
        <Section title="Take-offs and landings">
          {hasTrack && <GroundTrackCard flight={flight} trackPoints={trackPoints} />}
          {flight.events.length > 0 && <EventRows editor={editor} onSplit={previewSplit} />}
        </Section>
      )}
      {!isNew && original.events.length === 0 && (
        <Section title="Kind of entry">
          <KindControl editor={editor} />
        </Section>
      )}
      {!isNew && (
        <RowGroup>
          {original.mergedFrom && (
            <ListRow
              icon="call-split"
              title="Split the merged entries"
              trailing={null}
              onPress={() => previewSplit(null)}
            />
          )}
          {hasTrack && (
            <ListRow
              icon="export-variant"
              title="Export track as GPX"
              trailing={null}
              onPress={actions.exportTrack}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete entry"
            trailing={null}
            onPress={actions.deleteFlight}
          />
        </RowGroup>
      )}
      {splitPoint && (
        <SplitSheet editor={editor} actions={actions} {...splitPoint} onClose={() => setSplitPoint(null)} />
      )}
      {actions.discardDialog}
    </Screen>
  );
}
