import type { ReactElement } from 'react';

import { RadioGroup } from '@/components/rows/RadioGroup';
import { Section } from '@/components/Section';
import { useChecklistSources } from '@/features/checklists/hooks/useChecklistSources';
import type { ChecklistSource } from '@/features/checklists/services/checklistSources';

const TITLE = 'Start from template?';
const NO_SOURCE_CHOICE = {
  value: 'none',
  title: 'No template',
  description: 'Import or write your own checklists',
};

interface ChecklistSourceFieldProps {
  /** Null is the choice of no template; undefined is no choice yet. */
  source: ChecklistSource | null | undefined;
  onSelect: (source: ChecklistSource | null) => void;
}

export function ChecklistSourceField({ source, onSelect }: ChecklistSourceFieldProps): ReactElement {
  const sources = useChecklistSources(null);
  return (
    <Section title={TITLE}>
      <RadioGroup
        accessibleName={TITLE}
        choices={[
          ...sources.map(({ id, title, description }) => ({ value: id, title, description })),
          NO_SOURCE_CHOICE,
        ]}
        selectedValue={source === null ? NO_SOURCE_CHOICE.value : (source?.id ?? null)}
        onSelect={(value) => onSelect(sources.find(({ id }) => id === value) ?? null)}
      />
    </Section>
  );
}
