import { CHECKLIST_LIMITS, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/modals/ActionSheet';
import { ITEM_KIND_APPEARANCES } from '@/features/checklists/components/itemKindAppearances';
import { createMoveActions } from '@/features/checklists/components/moveActions';
import type { ItemDraft } from '@/features/checklists/store/itemDraft';

interface ItemMenuProps {
  draft: ItemDraft;
  itemId: string;
  onDelete: (itemId: string) => void;
  onClose: () => void;
}

export function ItemMenu({ draft, itemId, onDelete, onClose }: ItemMenuProps): ReactElement {
  const items = draft.getItems();
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  const actions = createMoveActions(index, items.length, (offset) => draft.moveItem(itemId, offset));
  if (items.length < CHECKLIST_LIMITS.maxItemCount) {
    actions.push({ icon: 'plus', title: 'Add item above', onPress: () => draft.addItem(index) });
  }
  for (const kind of ITEM_KINDS.filter((otherKind) => otherKind !== item?.kind)) {
    const { label, menuIcon } = ITEM_KIND_APPEARANCES[kind];
    const title = `Change to ${label.toLowerCase()}`;
    actions.push({ icon: menuIcon, title, onPress: () => draft.updateItem(itemId, { kind }) });
  }
  actions.push({
    icon: 'trash-can-outline',
    tone: 'error',
    title: 'Delete',
    onPress: () => onDelete(itemId),
  });
  return (
    <ActionSheet title={item?.challenge.trim() || `Item ${index + 1}`} actions={actions} onClose={onClose} />
  );
}
