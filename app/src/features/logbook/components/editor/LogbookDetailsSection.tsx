import { DETAILS_FIELDS } from '@chockmark/core/logbook/editing/flightForm';
import { PILOT_FUNCTION_LABELS, PILOT_FUNCTIONS } from '@chockmark/core/logbook/logbookDetails';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { Footnote } from '@/features/logbook/components/Footnote';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import {
  type DetailRow,
  getCountRows,
  getFaaNightRows,
  getNightRows,
  describeDetails,
  describeNight,
  METER_ROWS,
} from '@/features/logbook/services/detailRows';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { InputRow } from './InputRow';

const FUNCTION_CHOICES = [
  ...PILOT_FUNCTIONS.map((value) => ({ value, title: PILOT_FUNCTION_LABELS[value] })),
  { value: '', title: 'Not set' },
];

export function LogbookDetailsSection({ editor }: { editor: FlightEditor }): ReactElement {
  const { form, visibleErrors } = editor;
  const { durationFormat } = editor.context;
  const usesFaaRules = useSetting('recencyRules') === 'faa';
  const [isExpanded, setIsExpanded] = useState(false);
  // An imported value stays editable under either rules, also while its text is being replaced.
  const [statedFields] = useState(() => DETAILS_FIELDS.filter((field) => form[field] !== ''));
  if (!isExpanded && DETAILS_FIELDS.some((field) => visibleErrors[field])) setIsExpanded(true);

  const flight = applyNightCalculation(editor.flight, editor.trackPoints);
  const renderRows = (rows: readonly DetailRow[]): ReactElement[] =>
    rows
      .filter(({ field, isFaaOnly }) => !isFaaOnly || usesFaaRules || statedFields.includes(field))
      .map(({ isFaaOnly, ...rowProps }) => <InputRow key={rowProps.field} editor={editor} {...rowProps} />);
  const faaNightRows = renderRows(getFaaNightRows(flight));

  return (
    <>
      <RowGroup>
        <ListRow
          icon="book-edit-outline"
          title="Logbook details"
          description={describeDetails(flight, durationFormat)}
          aria-expanded={isExpanded}
          trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && [
          <ChoiceRow<string>
            key="pilotFunction"
            title="Function"
            choices={FUNCTION_CHOICES}
            selectedValue={form.pilotFunction}
            onSelect={(value) => editor.setText('pilotFunction', value)}
          />,
          <InputRow
            key="picName"
            editor={editor}
            field="picName"
            kind="text"
            label="PIC name"
            autoCapitalize="words"
          />,
          <InputRow key="ifrMinutes" editor={editor} field="ifrMinutes" kind="duration" label="IFR time" />,
          ...renderRows(getCountRows(flight)),
        ]}
      </RowGroup>
      {isExpanded && (
        <>
          <Section title="Night">
            <RowGroup>{renderRows(getNightRows(flight, durationFormat))}</RowGroup>
            <Footnote text={describeNight(flight)} />
          </Section>
          {faaNightRows.length > 0 && (
            <Section title="FAA night recency">
              <RowGroup>{faaNightRows}</RowGroup>
              <Footnote text="From one hour after sunset to one hour before sunrise." />
            </Section>
          )}
          <Section title="Meters">
            <RowGroup>{renderRows(METER_ROWS)}</RowGroup>
          </Section>
        </>
      )}
    </>
  );
}
