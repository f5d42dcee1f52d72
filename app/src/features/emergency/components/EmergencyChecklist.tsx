import type { ItemContent } from '@chockmark/core/checklists/checklist';
import { type ReactElement, useState } from 'react';

import { ChecklistItemRow } from '@/components/ChecklistItemRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { TouchDelayView } from '@/components/TouchDelayView';
import { useSetting } from '@/runtime/hooks/useDatabase';

/** Checkmarks last only while the checklist is open, so that it never comes up already checked. */
export function EmergencyChecklist({ items }: { items: readonly ItemContent[] }): ReactElement {
  const checkmarksEnabled = useSetting('checkmarksEnabled');
  const [checkedByIndex, setCheckedByIndex] = useState<Record<number, boolean>>({});
  const nextIndex = items.findIndex(({ kind }, index) => kind === 'check' && !checkedByIndex[index]);
  const toggleItem = (index: number): void =>
    setCheckedByIndex((checked) => ({ ...checked, [index]: !checked[index] }));
  return (
    <TouchDelayView>
      <RowGroup>
        {items.map((item, index) => (
          <ChecklistItemRow
            key={index}
            item={item}
            isChecked={checkedByIndex[index] ?? false}
            isNext={index === nextIndex}
            onToggle={checkmarksEnabled ? () => toggleItem(index) : undefined}
          />
        ))}
      </RowGroup>
    </TouchDelayView>
  );
}
