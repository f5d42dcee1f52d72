import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Section } from '@/components/Section';
import { SortableList } from '@/features/checklists/components/SortableList';
import { useItemDeletion } from '@/features/checklists/hooks/useItemDeletion';
import { type ItemDraft, ITEMS_PER_PAGE } from '@/features/checklists/store/itemDraft';
import { ItemEditorRow } from './ItemEditorRow';
import { ItemMenu, type ItemMenuRequest, type ItemReferences } from './ItemMenu';
import { ItemPager } from './ItemPager';

const { maxItemCount } = CHECKLIST_LIMITS;

export const ItemList = memo(function ItemList({
  draft,
  aircraft,
  linkTargets,
}: ItemReferences & { draft: ItemDraft }): ReactElement {
  const deleteItem = useItemDeletion(draft);
  const [menuRequest, setMenuRequest] = useState<ItemMenuRequest | null>(null);
  const isFull = useStore(draft.store, ({ items }) => items.length >= maxItemCount);
  const itemIds = useStore(
    draft.store,
    useShallow(({ items, pageIndex }) =>
      items.slice(pageIndex * ITEMS_PER_PAGE, (pageIndex + 1) * ITEMS_PER_PAGE).map(({ id }) => id),
    ),
  );
  const renderRow = useCallback(
    (itemId: string) => (
      <ItemEditorRow
        draft={draft}
        itemId={itemId}
        aircraft={aircraft}
        linkTargets={linkTargets}
        onOpenMenu={setMenuRequest}
      />
    ),
    [draft, aircraft, linkTargets],
  );
  return (
    <Section title="Items">
      <ItemPager draft={draft} />
      <SortableList
        rowIds={itemIds}
        renderRow={renderRow}
        onMove={(itemId, offset) => draft.moveItem(itemId, offset)}
      />
      <ItemPager draft={draft} />
      {isFull ? (
        <Banner message={`A checklist holds up to ${maxItemCount} items. Continue in another one.`} />
      ) : (
        <AppButton variant="secondary" icon="plus" label="Add item" onPress={() => draft.addItem()} />
      )}
      {menuRequest && (
        <ItemMenu
          {...menuRequest}
          draft={draft}
          aircraft={aircraft}
          linkTargets={linkTargets}
          onDelete={deleteItem}
          onChange={setMenuRequest}
        />
      )}
    </Section>
  );
});
