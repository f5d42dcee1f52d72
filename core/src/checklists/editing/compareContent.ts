import type { ChecklistContent, ItemContent } from '@chockmark/core/checklists/checklist';
import { getTemplates } from '@chockmark/core/checklists/templates';

function isItemEqual(first: ItemContent, second: ItemContent | undefined): boolean {
  return (
    first.kind === second?.kind &&
    first.challenge === second.challenge &&
    first.response === second.response &&
    Boolean(first.isStarred) === Boolean(second.isStarred) &&
    first.speedName === second.speedName
  );
}

export function areItemsEqual(first: readonly ItemContent[], second: readonly ItemContent[]): boolean {
  return first.length === second.length && first.every((item, index) => isItemEqual(item, second[index]));
}

export function isContentEqual(first: ChecklistContent, second: ChecklistContent): boolean {
  return (
    first.title === second.title && first.phase === second.phase && areItemsEqual(first.items, second.items)
  );
}

/** True for an unedited copy of a template's checklist. */
export function isTemplateChecklist(checklist: ChecklistContent): boolean {
  return getTemplates().some(({ checklists }) =>
    checklists.some((content) => isContentEqual(content, checklist)),
  );
}
