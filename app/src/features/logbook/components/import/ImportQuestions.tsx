import { DURATION_UNITS, parseDurationCell } from '@chockmark/core/logbook/formats/import/cellValues';
import type {
  ColumnMatching,
  Interpretation,
  MatchingChoices,
} from '@chockmark/core/logbook/formats/import/columnMatching';
import { parseDateCell } from '@chockmark/core/logbook/formats/import/dateCells';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { formatDuration } from '@chockmark/core/time/duration';
import { DATE_ORDERS } from '@chockmark/core/time/parseDate';
import type { ReactElement } from 'react';

import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';

interface QuestionProps<Value> {
  subject: string;
  interpretation: Interpretation<Value>;
  values: readonly Value[];
  /** Returns what `exampleText` means with `value`, or null if it is unreadable with it. */
  describeExample: (exampleText: string, value: Value) => string | null;
  showsAmbiguous: boolean;
  onSelect: (value: Value) => void;
}

function Question<Value extends string>({
  subject,
  interpretation: { value: selectedValue, exampleText, isAmbiguous },
  values,
  describeExample,
  showsAmbiguous,
  onSelect,
}: QuestionProps<Value>): ReactElement | null {
  if (exampleText === null || isAmbiguous !== showsAmbiguous) return null;
  const question = `Which ${subject} is ${exampleText}?`;
  const titles = values.map((value) => describeExample(exampleText, value));
  const choices = values.flatMap((value, index) => {
    const title = titles[index];
    return title && titles.indexOf(title) === index ? { value, title } : [];
  });
  return (
    <Section title={question}>
      <SegmentedControl
        accessibleName={question}
        choices={choices}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </Section>
  );
}

interface ImportQuestionsProps {
  matching: ColumnMatching;
  /** Selects the questions that the file leaves open, or those that it answers. */
  showsAmbiguous: boolean;
  onChange: (choices: MatchingChoices) => void;
}

export function ImportQuestions({ matching, showsAmbiguous, onChange }: ImportQuestionsProps): ReactElement {
  return (
    <>
      <Question
        subject="date"
        interpretation={matching.dateOrder}
        values={DATE_ORDERS}
        describeExample={(text, order) => {
          const date = parseDateCell(text, order);
          return date && formatDate(date);
        }}
        showsAmbiguous={showsAmbiguous}
        onSelect={(dateOrder) => onChange({ dateOrder })}
      />
      <Question
        subject="duration"
        interpretation={matching.durationUnit}
        values={DURATION_UNITS}
        describeExample={(text, unit) => {
          const minutes =
            unit === 'minutes' && /[.,]0*[1-9]/.test(text) ? null : parseDurationCell(text, unit);
          return minutes === null ? null : `${formatDuration(minutes)} h`;
        }}
        showsAmbiguous={showsAmbiguous}
        onSelect={(durationUnit) => onChange({ durationUnit })}
      />
      <Question
        subject="time"
        interpretation={matching.timeReference}
        values={['utc', 'local'] as const}
        describeExample={(_, reference) => (reference === 'utc' ? 'UTC' : 'This phone’s zone')}
        showsAmbiguous={showsAmbiguous}
        onSelect={(timeReference) => onChange({ timeReference })}
      />
    </>
  );
}
