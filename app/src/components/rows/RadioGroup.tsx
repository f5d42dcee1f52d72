import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { ListRow, type RowLabelProps } from './ListRow';
import { RowGroup } from './RowGroup';

export interface Choice<Value> extends RowLabelProps {
  value: Value;
}

export interface ChoiceProps<Value> {
  accessibleName: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  accessibleName,
  choices,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label={accessibleName}>
      {choices.map(({ value, ...labelProps }) => (
        <ListRow
          key={value}
          {...labelProps}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          trailing={
            value === selectedValue ? (
              <AppIcon name="radiobox-marked" color="link" />
            ) : (
              <AppIcon name="radiobox-blank" color="mutedText" />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
