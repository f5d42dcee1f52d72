import { foldText } from '@chockmark/core/text/foldText';

import type { ChecklistContent, ItemContent } from './checklist';

export const DEFAULT_LINK_TEXT = 'Continue with';

export function createLinkItem(targetTitle: string, text = DEFAULT_LINK_TEXT): ItemContent {
  return { kind: 'link', challenge: text, response: targetTitle };
}

/** Returns the comparison key of a title: `BEFORE TAKEOFF CHECKLIST` and `Before take-off` are equal. */
export function normalizeTitle(title: string): string {
  return foldText(title).replace(/checklist|[\s\-–.,:/()]/g, '');
}

/** Returns the checklist that `item` opens, or null if `item` is no link or no checklist has its title. */
export function findLinkTarget<Content extends Pick<ChecklistContent, 'title'>>(
  checklists: readonly Content[],
  { kind, response }: ItemContent,
): Content | null {
  if (kind !== 'link') return null;
  const titleKey = normalizeTitle(response);
  return (
    checklists.find(({ title }) => title === response) ??
    checklists.find(({ title }) => normalizeTitle(title) === titleKey) ??
    null
  );
}
