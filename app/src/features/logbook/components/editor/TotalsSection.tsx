import { getEventCounts } from '@chockmark/core/logbook/editing/runwayEvents';
import { MAX_EVENT_COUNT } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import {
  getPilotLandingCount,
  hasUnconfirmedLandings,
  isMonitoringFunction,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';

import { AppIconButton } from '@/components/AppIconButton';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { formatKnownDuration } from '@/features/logbook/services/flightText';
import { InputRow, type InputRowProps } from './InputRow';

/** An empty duration shows the calculated one in grey; a typed one overrides it until it is cleared. */
export function TotalsSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { flight } = editor;
  const blockMinutes = getBlockMinutes(flight);
  const flightMinutes = getFlightMinutes(flight);
  const exceedsBlockTime = blockMinutes !== null && flightMinutes !== null && flightMinutes > blockMinutes;
  return (
    <Section title="Durations and landings">
      <RowGroup>
        <DurationRow
          editor={editor}
          field="manualBlockMinutes"
          label="Block time"
          icon="timer-outline"
          minutes={blockMinutes}
        />
        <DurationRow
          editor={editor}
          field="manualFlightMinutes"
          label="Flight time"
          icon="airplane-clock"
          minutes={flightMinutes}
          warning={exceedsBlockTime ? 'This is longer than the block time.' : undefined}
        />
        <CountRow editor={editor} field="landingCount" label="Landings" icon="counter" noun="landing" />
        {isMonitoringFunction(flight.details.pilotFunction) && flight.landingCount > 0 && (
          <OwnLandingsRow editor={editor} />
        )}
        <CountRow
          editor={editor}
          field="goAroundCount"
          label="Go-arounds"
          icon="arrow-u-up-right"
          noun="go-around"
        />
      </RowGroup>
    </Section>
  );
}

/** Asks an instructor or co-pilot how many of the landings were their own. */
function OwnLandingsRow({ editor }: { editor: FlightEditor }): ReactElement {
  const { flight } = editor;
  const landingCount = Math.min(flight.landingCount, MAX_EVENT_COUNT);
  const isUnconfirmed = hasUnconfirmedLandings(flight);
  const choices = Array.from({ length: landingCount + 1 }, (_, ownCount) => ({
    value: String(ownCount),
    title: ownCount === 0 ? 'None' : `${ownCount} of ${landingCount}`,
  }));
  const selectOwnCount = (value: string): void => {
    const otherCount = landingCount - Number(value);
    editor.setText('otherPilotLandingCount', otherCount === 0 ? '' : String(otherCount));
    editor.setText('landingConfirmation', 'yes');
  };
  return (
    <ChoiceRow
      icon="account-check-outline"
      tone={isUnconfirmed ? 'warning' : undefined}
      title="Flown by you"
      description={isUnconfirmed ? 'Needed for recency' : undefined}
      placeholder="Confirm"
      choices={choices}
      selectedValue={isUnconfirmed ? null : String(getPilotLandingCount(flight))}
      onSelect={selectOwnCount}
    />
  );
}

type RowProps = Omit<InputRowProps, 'kind'>;

function DurationRow({ minutes, ...rowProps }: RowProps & { minutes: number | null }): ReactElement {
  const { editor, field, label } = rowProps;
  return (
    <InputRow
      {...rowProps}
      kind="duration"
      placeholder={formatKnownDuration(minutes, editor.context.durationFormat)}
      trailing={
        editor.form[field] !== '' && (
          <AppIconButton
            icon="close"
            color="mutedText"
            accessibleName={`Clear ${label.toLowerCase()}`}
            onPress={() => editor.setText(field, '')}
          />
        )
      }
    />
  );
}

function CountRow({
  noun,
  ...rowProps
}: RowProps & { field: 'landingCount' | 'goAroundCount'; noun: string }): ReactElement {
  const { flight } = rowProps.editor;
  const eventCount = getEventCounts(flight.events)[rowProps.field];
  const differsFromRecording = flight.trackPath !== null && flight[rowProps.field] !== eventCount;
  return (
    <InputRow
      {...rowProps}
      kind="count"
      placeholder={String(eventCount)}
      warning={differsFromRecording ? `The recording shows ${formatCount(eventCount, noun)}.` : undefined}
    />
  );
}
