import type { ReactElement } from 'react';

import { RadioGroup } from '@/components/rows/RadioGroup';
import { Section } from '@/components/Section';
import type { SourceChoice } from '@/features/aircraft/hooks/useAircraftForm';
import { useChecklistSources } from '@/features/checklists/hooks/useChecklistSources';

const TITLE = 'Start from template?';
const FIXED_CHOICES = {
  file: { title: 'From a file', description: 'Such as your club’s PDF. You choose it after saving.' },
  code: { title: 'From a code', description: 'Shared by another pilot' },
  none: { title: 'No template', description: 'Write your own checklists' },
};

function getChoiceValue(choice: SourceChoice): string {
  return typeof choice === 'string' ? choice : choice.id;
}

interface ChecklistSourceFieldProps {
  source: SourceChoice | undefined;
  onSelect: (source: SourceChoice) => void;
}

export function ChecklistSourceField({ source, onSelect }: ChecklistSourceFieldProps): ReactElement {
  const choices: SourceChoice[] = ['file', 'code', ...useChecklistSources(null), 'none'];
  return (
    <Section title={TITLE}>
      <RadioGroup
        accessibleName={TITLE}
        choices={choices.map((choice) => {
          const { title, description } = typeof choice === 'string' ? FIXED_CHOICES[choice] : choice;
          return { value: getChoiceValue(choice), title, description };
        })}
        selectedValue={source === undefined ? null : getChoiceValue(source)}
        onSelect={(value) => onSelect(choices.find((choice) => getChoiceValue(choice) === value) ?? 'none')}
      />
    </Section>
  );
}
