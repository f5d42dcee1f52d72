import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ChecklistItemRow } from '@/components/ChecklistItemRow';
import { TouchDelayView } from '@/components/TouchDelayView';
import { useRowScrolling } from '@/features/cockpit/hooks/useRowScrolling';
import { useRuntime } from '@/runtime/hooks/useRuntime';

interface ChecklistItemsProps {
  checklist: Checklist;
  /** In checklist order. Null shows a plain list without check boxes. */
  uncheckedItemIds: readonly string[] | null;
}

export function ChecklistItems({ checklist, uncheckedItemIds }: ChecklistItemsProps): ReactElement {
  const { recorder } = useRuntime();
  const nextItemId = uncheckedItemIds?.[0];
  const uncheckedIds = new Set(uncheckedItemIds);
  // Notes and warnings above the first check are read first.
  const isAtStart = nextItemId === checklist.items.find(({ kind }) => kind === 'check')?.id;
  const scrollTargetId =
    nextItemId && isAtStart ? checklist.items.find(({ kind }) => kind !== 'heading')?.id : nextItemId;
  const { scrollViewProps, handleRowLayout } = useRowScrolling(scrollTargetId);
  return (
    <ScrollView tabIndex={0} {...scrollViewProps}>
      <TouchDelayView>
        {checklist.items.map((item, index) => (
          <View key={item.id} onLayout={(event) => handleRowLayout(item.id, event)}>
            {index > 0 && <Divider />}
            <ChecklistItemRow
              item={item}
              isChecked={!uncheckedIds.has(item.id)}
              isNext={item.id === nextItemId}
              onToggle={uncheckedItemIds ? () => recorder.toggleItem(checklist.id, item.id) : undefined}
            />
          </View>
        ))}
      </TouchDelayView>
    </ScrollView>
  );
}
