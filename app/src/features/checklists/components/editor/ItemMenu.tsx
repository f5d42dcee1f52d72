import {
  type AircraftSpeeds,
  formatAircraftSpeed,
  SPEED_LABELS,
  SPEED_NAMES,
} from '@chockmark/core/aircraft/speeds';
import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import { createLinkItem } from '@chockmark/core/checklists/links';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/modals/ActionSheet';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import {
  createKindActions,
  ITEM_KIND_APPEARANCES,
} from '@/features/checklists/components/itemKindAppearances';
import { createMoveActions } from '@/features/checklists/components/moveActions';
import type { ItemDraft } from '@/features/checklists/store/itemDraft';

export interface ItemMenuRequest {
  itemId: string;
  sheet: 'actions' | 'speed' | 'link';
}

/** What the items of a checklist can refer to. */
export interface ItemReferences {
  aircraft: AircraftSpeeds;
  linkTargets: readonly { title: string }[];
}

interface ItemMenuProps extends ItemMenuRequest, ItemReferences {
  draft: ItemDraft;
  onDelete: (itemId: string) => void;
  /** Null closes the menu. */
  onChange: (request: ItemMenuRequest | null) => void;
}

export function ItemMenu({
  draft,
  itemId,
  sheet,
  aircraft,
  linkTargets,
  onDelete,
  onChange,
}: ItemMenuProps): ReactElement | null {
  const items = draft.getItems();
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  const onClose = (): void => onChange(null);
  if (!item) return null;

  if (sheet === 'speed') {
    const speedChoices = SPEED_NAMES.map((value) => ({
      value,
      title: SPEED_LABELS[value],
      description: formatAircraftSpeed(aircraft, value) ?? 'Not set yet. Enter it under Edit aircraft.',
    }));
    return (
      <ChoiceSheet
        title="Show a speed"
        choices={[{ value: 'none' as const, title: 'No speed' }, ...speedChoices]}
        selectedValue={item.speedName ?? 'none'}
        onSelect={(value) => draft.updateItem(itemId, { speedName: value === 'none' ? undefined : value })}
        onClose={onClose}
      />
    );
  }
  if (sheet === 'link') {
    return (
      <ChoiceSheet
        title="Continue with"
        choices={[...new Set(linkTargets.map(({ title }) => title))].map((title) => ({
          value: title,
          title,
        }))}
        selectedValue={item.response}
        onSelect={(title) => {
          // The target's title takes the place of the response, whose text must not be lost.
          const text = item.kind === 'link' ? item.challenge : `${item.challenge} ${item.response}`.trim();
          draft.updateItem(itemId, createLinkItem(title, text || undefined));
        }}
        onClose={onClose}
      />
    );
  }

  const actions = createMoveActions(index, items.length, (offset) => draft.moveItem(itemId, offset));
  if (item.kind === 'check') {
    actions.unshift(
      {
        icon: item.isStarred ? 'star-off-outline' : 'star-outline',
        title: item.isStarred ? 'Remove star' : 'Add star',
        description: 'Checked on its own, with a last call on final',
        onPress: () => draft.updateItem(itemId, { isStarred: !item.isStarred }),
      },
      { icon: 'speedometer', title: 'Show a speed', onPress: () => onChange({ itemId, sheet: 'speed' }) },
    );
  }
  if (items.length < CHECKLIST_LIMITS.maxItemCount) {
    actions.push({ icon: 'plus', title: 'Add item above', onPress: () => draft.addItem(index) });
  }
  actions.push(...createKindActions(item.kind, (kind) => draft.updateItem(itemId, { kind })));
  if (linkTargets.length > 0 && item.kind !== 'link') {
    actions.push({
      icon: ITEM_KIND_APPEARANCES.link.menuIcon,
      title: 'Change to link',
      onPress: () => onChange({ itemId, sheet: 'link' }),
    });
  }
  actions.push({
    icon: 'trash-can-outline',
    tone: 'error',
    title: 'Delete',
    onPress: () => onDelete(itemId),
  });
  return (
    <ActionSheet title={item.challenge.trim() || `Item ${index + 1}`} actions={actions} onClose={onClose} />
  );
}
