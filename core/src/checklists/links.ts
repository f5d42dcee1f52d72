import { foldText } from '@chockmark/core/text/foldText';

import { type ChecklistContent, isEmergencyChecklist, type ItemContent } from './checklist';

const DEFAULT_LINK_TEXT = 'Continue with';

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

/** Returns the checklists that a link in `source` can open: those of its group, normal or emergency. */
export function listLinkTargets<Content extends Pick<ChecklistContent, 'phase'>>(
  checklists: readonly Content[],
  source: Pick<ChecklistContent, 'phase'>,
): Content[] {
  return checklists.filter((checklist) => isEmergencyChecklist(checklist) === isEmergencyChecklist(source));
}

/** Gives every link to `target`, an element of `checklists`, the response `title`. Other checklists keep their identity. */
export function renameLinks<Content extends ChecklistContent>(
  checklists: readonly Content[],
  target: Content,
  title: string,
): Content[] {
  const titleKey = normalizeTitle(target.title);
  return checklists.map((source) => {
    const isAffected = (item: ItemContent): boolean =>
      item.kind === 'link' &&
      normalizeTitle(item.response) === titleKey &&
      findLinkTarget(listLinkTargets(checklists, source), item) === target;
    if (title === target.title || !source.items.some(isAffected)) return source;
    return {
      ...source,
      items: source.items.map((item) => (isAffected(item) ? { ...item, response: title } : item)),
    };
  });
}
