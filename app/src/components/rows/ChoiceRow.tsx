import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { ListRow, type RowLabelProps } from './ListRow';
import type { ChoiceProps } from './RadioGroup';

interface ChoiceRowProps<Value> extends RowLabelProps, Omit<ChoiceProps<Value>, 'accessibleName'> {
  /** Shown while no choice has `selectedValue`. */
  placeholder?: string;
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  placeholder = 'Not set',
  ...labelProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedChoice = choices.find(({ value }) => value === selectedValue);
  return (
    <>
      <ListRow
        {...labelProps}
        value={selectedChoice?.title ?? placeholder}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={labelProps.title}
          choices={choices}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
