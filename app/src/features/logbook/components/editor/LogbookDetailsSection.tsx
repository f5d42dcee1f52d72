import { findAircraftByTailNumber, isSimulatorForm } from '@chockmark/core/logbook/editing/flightForm';
import type { FieldSection } from '@chockmark/core/logbook/fields/fieldDefinition';
import { formatFieldValue, getFieldValue } from '@chockmark/core/logbook/fields/fieldValues';
import {
  FIELD_NAMES,
  type FieldName,
  getField,
  TOTAL_FIELD_NAMES,
} from '@chockmark/core/logbook/fields/logbookFields';
import { listUsedFields } from '@chockmark/core/logbook/fields/usedFields';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getDayValues } from '@chockmark/core/logbook/logbookDetailsValues';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { DurationFormat } from '@chockmark/core/time/duration';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { Footnote } from '@/features/logbook/components/Footnote';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { AddFieldRow } from './AddFieldRow';
import { FieldRow } from './FieldRow';

const MAX_SINGLE_LINE_LENGTH = 30;

function describeNight(flight: Flight): string {
  const { takeOffCount, landingCount } = getDayValues(flight);
  if (takeOffCount === null || landingCount === null)
    return 'Night is calculated once the entry has clock times and both airfields.';
  return `By day: ${formatCount(takeOffCount, 'take-off')}, ${formatCount(landingCount, 'landing')}. Grey values are calculated; type over one to change it.`;
}

const TITLED_SECTIONS: Record<
  Exclude<FieldSection, 'general'>,
  { title: string; getFootnote?: (flight: Flight) => string }
> = {
  landings: { title: 'Your take-offs and landings' },
  night: { title: 'Night', getFootnote: describeNight },
  faaNight: {
    title: 'FAA night recency',
    getFootnote: () => 'From one hour after sunset to one hour before sunrise.',
  },
  meters: { title: 'Meters' },
};

/** Returns `PIC 1:10 · Night 0:48` for the totalled fields that are not zero. */
export function describeDetails(flight: Flight, durationFormat: DurationFormat): string {
  return TOTAL_FIELD_NAMES.flatMap((name) => {
    const value = getFieldValue(flight, name);
    const label = getField(name).label.replace(/ time$/, '');
    return value ? `${label} ${formatFieldValue(name, value, durationFormat)}` : [];
  }).join(' · ');
}

function ExtraFieldsSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { extraFields, setExtraFields } = editor;
  const setValue = (changedIndex: number, value: string): void =>
    setExtraFields(extraFields.map((field, index) => (index === changedIndex ? { ...field, value } : field)));
  return (
    <Section title="Extra fields">
      <Card>
        {extraFields.map(({ name, value }, index) => (
          <TextField
            key={index}
            label={name}
            multiline={
              (editor.original.extraFields[index]?.value.length ?? 0) > MAX_SINGLE_LINE_LENGTH ||
              value.includes('\n')
            }
            scrollEnabled={false}
            autoFocus={value === ''}
            value={value}
            onChangeText={(text) => setValue(index, text)}
          />
        ))}
      </Card>
      <Footnote text="Clear a field to remove it." />
    </Section>
  );
}

export function LogbookDetailsSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { form, visibleErrors, lastFlight, context } = editor;
  const rules = useSetting('recencyRules');
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleNames, setVisibleNames] = useState<readonly FieldName[]>([]);
  const [addedName, setAddedName] = useState<FieldName | null>(null);

  const flight = applyNightCalculation(editor.flight, editor.trackPoints);
  const meter = findAircraftByTailNumber(context.aircraftList, form.tailNumber)?.meter;
  // These two have their rows in other sections of the editor.
  const names = FIELD_NAMES.filter(
    (name) => name !== 'landingConfirmation' && !(name === 'simulatorMinutes' && isSimulatorForm(form)),
  );
  // A row stays once it is visible, so that it does not vanish while its text is being replaced.
  const newNames = listUsedFields(flight, { rules, meter, lastFlight }).filter(
    (name) => !visibleNames.includes(name),
  );
  if (isExpanded && newNames.length > 0) setVisibleNames([...visibleNames, ...newNames]);
  if (!isExpanded && names.some((name) => visibleErrors[name])) setIsExpanded(true);

  const renderRows = (section: string): ReactElement[] =>
    names
      .filter((name) => getField(name).section === section && visibleNames.includes(name))
      .map((name) => (
        <FieldRow key={name} editor={editor} flight={flight} name={name} autoFocus={name === addedName} />
      ));
  const summaryTexts = [
    describeDetails(flight, context.durationFormat),
    flight.extraFields.length > 0 && formatCount(flight.extraFields.length, 'extra field'),
  ];

  return (
    <>
      <RowGroup>
        <ListRow
          icon="book-edit-outline"
          title="Logbook details"
          description={summaryTexts.filter(Boolean).join(' · ') || 'Function, night, IFR, meters and more'}
          aria-expanded={isExpanded}
          trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => {
            setIsExpanded(!isExpanded);
            setAddedName(null);
          }}
        />
        {isExpanded && renderRows('general')}
      </RowGroup>
      {isExpanded && (
        <>
          {Object.entries(TITLED_SECTIONS).map(([section, { title, getFootnote }]) => {
            const rows = renderRows(section);
            return (
              rows.length > 0 && (
                <Section key={section} title={title}>
                  <RowGroup>{rows}</RowGroup>
                  {getFootnote && <Footnote text={getFootnote(flight)} />}
                </Section>
              )
            );
          })}
          {editor.extraFields.length > 0 && <ExtraFieldsSection editor={editor} />}
          <AddFieldRow
            editor={editor}
            hiddenNames={names.filter((name) => !visibleNames.includes(name))}
            onAdd={(name) => {
              setVisibleNames([...visibleNames, name]);
              setAddedName(name);
            }}
          />
        </>
      )}
    </>
  );
}
