import type { ReactElement } from 'react';

import { ListRow, type RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { ModalPanel } from './ModalPanel';

export interface SheetAction extends RowLabelProps {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Called on dismissal, and before the pressed action. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <ModalPanel presentation="sheet" title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(({ onPress, ...labelProps }) => (
          <ListRow
            key={labelProps.title}
            {...labelProps}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </ModalPanel>
  );
}
