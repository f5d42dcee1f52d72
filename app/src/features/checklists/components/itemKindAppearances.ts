import { ITEM_KINDS, type ItemKind } from '@chockmark/core/checklists/checklist';

import type { IconName } from '@/components/AppIcon';
import type { SheetAction } from '@/components/modals/ActionSheet';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

interface ItemKindAppearance {
  label: string;
  variant: TextVariant;
  color: ColorName;
  /** Shown before the text. */
  icon?: IconName;
  menuIcon: IconName;
}

/** The compact appearance of items in the editor and the import review. */
export const ITEM_KIND_APPEARANCES: Record<ItemKind, ItemKindAppearance> = {
  check: { label: 'Check', variant: 'detail', color: 'text', menuIcon: 'check-circle-outline' },
  heading: { label: 'Heading', variant: 'bodyStrong', color: 'text', menuIcon: 'format-title' },
  note: {
    label: 'Note',
    variant: 'detail',
    color: 'mutedText',
    icon: 'information-outline',
    menuIcon: 'information-outline',
  },
  warning: {
    label: 'Warning',
    variant: 'detailStrong',
    color: 'warningText',
    icon: 'alert-outline',
    menuIcon: 'alert-outline',
  },
  link: {
    label: 'Link',
    variant: 'detail',
    color: 'text',
    icon: 'arrow-right-bottom',
    menuIcon: 'arrow-right-bottom',
  },
};

/** Omits `link`, which also needs a target. */
export function createKindActions(currentKind: ItemKind, onSelect: (kind: ItemKind) => void): SheetAction[] {
  return ITEM_KINDS.filter((kind) => kind !== currentKind && kind !== 'link').map((kind) => {
    const { label, menuIcon } = ITEM_KIND_APPEARANCES[kind];
    return { icon: menuIcon, title: `Change to ${label.toLowerCase()}`, onPress: () => onSelect(kind) };
  });
}
