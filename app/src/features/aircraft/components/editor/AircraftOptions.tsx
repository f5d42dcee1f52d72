import type { AircraftFields } from '@chockmark/core/aircraft/aircraftForm';
import { getTemplateOrDefault, getTemplates } from '@chockmark/core/checklists/templates';
import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, useWatch } from 'react-hook-form';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import type { RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';

const SWITCHES: (RowLabelProps & { name: FieldPathByValue<AircraftFields, boolean> })[] = [
  {
    name: 'walkaroundEnabled',
    icon: 'walk',
    title: 'Preflight walkaround',
    description: 'Begin each flight with this checklist',
  },
  {
    name: 'lowWing',
    icon: 'gas-station-outline',
    title: 'Low wing',
    description: 'Reminds you to switch tanks',
  },
  { name: 'tailwheel', icon: 'tire', title: 'Tailwheel', description: 'Counts for tailwheel recency' },
];

interface AircraftOptionsProps {
  control: Control<AircraftFields>;
  /** False while the choice of a template sets the category. */
  hasCategoryRow: boolean;
  onSelectCategory: (defaults: Pick<AircraftFields, 'category' | 'tailwheel'>) => void;
}

export function AircraftOptions({
  control,
  hasCategoryRow,
  onSelectCategory,
}: AircraftOptionsProps): ReactElement {
  const selectedCategory = useWatch({ control, name: 'category' });
  return (
    <RowGroup>
      {hasCategoryRow && (
        <ChoiceRow
          icon="airplane"
          title="Category"
          choices={getTemplates().map(({ id, label, description }) => ({
            value: id,
            title: label,
            description,
          }))}
          selectedValue={selectedCategory}
          onSelect={(category) =>
            onSelectCategory({ category, tailwheel: getTemplateOrDefault(category).tailwheel })
          }
        />
      )}
      {SWITCHES.map(({ name, ...labelProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => <SwitchRow {...labelProps} value={field.value} onChange={field.onChange} />}
        />
      ))}
    </RowGroup>
  );
}
