import type { FieldSection } from '@chockmark/core/logbook/fields/fieldDefinition';
import { getFieldValue } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, type FieldName, getField } from '@chockmark/core/logbook/fields/logbookFields';
import type { Flight } from '@chockmark/core/logbook/flight';
import { PILOT_FUNCTION_LABELS } from '@chockmark/core/logbook/logbookDetails';
import {
  getDayValues,
  getFunctionMinutes,
  getNightValues,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { Footnote } from '@/features/logbook/components/Footnote';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { formatKnownDuration } from '@/features/logbook/services/flightText';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { InputRow } from './InputRow';

function describeNight(flight: Flight): string {
  const { takeOffCount, landingCount } = getDayValues(flight);
  if (takeOffCount === null || landingCount === null)
    return 'Night is calculated once the entry has clock times and both airfields.';
  return `By day: ${formatCount(takeOffCount, 'take-off')}, ${formatCount(landingCount, 'landing')}. Grey values are calculated; type over one to change it.`;
}

/** Returns `PIC 1:10 · night 0:48`, or what the section holds if it has no such times. */
function describeDetails(flight: Flight, durationFormat: DurationFormat): string {
  const { pilotFunction, ifrMinutes } = flight.details;
  const nightMinutes = getNightValues(flight).minutes;
  const texts = [
    pilotFunction &&
      `${PILOT_FUNCTION_LABELS[pilotFunction]} ${formatKnownDuration(getFunctionMinutes(flight, pilotFunction), durationFormat)}`,
    nightMinutes && `night ${formatKnownDuration(nightMinutes, durationFormat)}`,
    ifrMinutes && `IFR ${formatDuration(ifrMinutes, durationFormat)}`,
  ];
  return texts.filter(Boolean).join(' · ') || 'Function, night, IFR, Hobbs and tach';
}

interface FieldRowProps {
  editor: FlightEditor;
  /** The draft with its night values calculated. */
  flight: Flight;
  name: FieldName;
}

/** The placeholder of a number is the value that applies while the field is empty. */
function FieldRow({ editor, flight, name }: FieldRowProps): ReactElement {
  const field = getField(name);
  if (field.kind === 'choice') {
    const choices = Object.entries({ ...field.choices, '': 'Not set' });
    return (
      <ChoiceRow
        title={field.label}
        choices={choices.map(([value, title]) => ({ value, title }))}
        selectedValue={editor.form[name]}
        onSelect={(value) => editor.setText(name, value)}
      />
    );
  }
  const value = getFieldValue(flight, name);
  const formatNumber = (amount: number): string =>
    field.kind === 'duration' ? formatKnownDuration(amount, editor.context.durationFormat) : String(amount);
  return (
    <InputRow
      editor={editor}
      field={name}
      kind={field.kind}
      label={field.label}
      placeholder={typeof value === 'number' ? formatNumber(value) : undefined}
      autoCapitalize={field.kind === 'text' ? 'words' : undefined}
    />
  );
}

export function LogbookDetailsSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { form, visibleErrors } = editor;
  const usesFaaRules = useSetting('recencyRules') === 'faa';
  const [isExpanded, setIsExpanded] = useState(false);
  // An imported value stays editable under either rules, also while its text is being replaced.
  const [statedNames] = useState(() => FIELD_NAMES.filter((name) => form[name] !== ''));
  if (!isExpanded && FIELD_NAMES.some((name) => visibleErrors[name])) setIsExpanded(true);

  const flight = applyNightCalculation(editor.flight, editor.trackPoints);
  const renderRows = (section: FieldSection): ReactElement[] =>
    FIELD_NAMES.filter((name) => getField(name).section === section)
      .filter((name) => !getField(name).isFaaOnly || usesFaaRules || statedNames.includes(name))
      .map((name) => <FieldRow key={name} editor={editor} flight={flight} name={name} />);
  const faaNightRows = renderRows('faaNight');

  return (
    <>
      <RowGroup>
        <ListRow
          icon="book-edit-outline"
          title="Logbook details"
          description={describeDetails(flight, editor.context.durationFormat)}
          aria-expanded={isExpanded}
          trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && renderRows('general')}
      </RowGroup>
      {isExpanded && (
        <>
          <Section title="Night">
            <RowGroup>{renderRows('night')}</RowGroup>
            <Footnote text={describeNight(flight)} />
          </Section>
          {faaNightRows.length > 0 && (
            <Section title="FAA night recency">
              <RowGroup>{faaNightRows}</RowGroup>
              <Footnote text="From one hour after sunset to one hour before sunrise." />
            </Section>
          )}
          <Section title="Meters">
            <RowGroup>{renderRows('meters')}</RowGroup>
          </Section>
        </>
      )}
    </>
  );
}
