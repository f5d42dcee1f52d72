import type { ReactElement } from 'react';

import { type ChoiceProps, RadioGroup } from '@/components/rows/RadioGroup';
import { ModalPanel } from './ModalPanel';

interface ChoiceSheetProps<Value> extends Omit<ChoiceProps<Value>, 'accessibleName'> {
  title: string;
  /** Called on dismissal, and before `onSelect`. */
  onClose: () => void;
}

export function ChoiceSheet<Value extends string>({
  title,
  onSelect,
  onClose,
  ...choiceProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <ModalPanel presentation="sheet" title={title} onClose={onClose}>
      <RadioGroup
        {...choiceProps}
        accessibleName={title}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </ModalPanel>
  );
}
