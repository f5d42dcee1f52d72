import {
  type Checklist,
  CHECKLIST_LIMITS,
  type ChecklistItem,
  type ItemContent,
} from '@chockmark/core/checklists/checklist';
import { InputError } from '@chockmark/core/errors';
import { z } from 'zod';

import { isContentEqual } from './compareContent';

const { maxTitleLength, maxChallengeLength, maxResponseLength, maxItemCount } = CHECKLIST_LIMITS;

export const checklistFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(maxTitleLength, `Use at most ${maxTitleLength} characters.`),
});

/** Trims the texts. Only a check keeps its star and speed. */
export function cleanItem<Item extends ItemContent>(item: Item): Item {
  const cleaned = { ...item, challenge: item.challenge.trim(), response: item.response.trim() };
  if (item.kind !== 'check' || !item.isStarred) delete cleaned.isStarred;
  if (item.kind !== 'check' || !item.speedName) delete cleaned.speedName;
  return cleaned;
}

/** Cleans the items, and omits those without text. */
export function cleanItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.map(cleanItem).filter(({ challenge, response }) => challenge !== '' || response !== '');
}

/** Returns why a cleaned item cannot be saved, in the pilot's words, or null if it can. */
export function findItemError({ kind, challenge, response }: ItemContent): string | null {
  if (challenge === '' && kind === 'link') return 'Enter the text of this link, such as “Continue with”.';
  if (challenge === '') return 'Enter the challenge that this response answers.';
  if (challenge.length > maxChallengeLength) return `Use at most ${maxChallengeLength} characters.`;
  if (response.length > maxResponseLength)
    return `Use at most ${maxResponseLength} characters in the response.`;
  return null;
}

/**
 * Returns `original` itself if its content is unchanged, so that it keeps its `sharedCode`.
 * Throws an InputError unless 1 to `maxItemCount` of `draft.items` have text.
 */
export function applyDraft(
  original: Checklist,
  draft: Pick<Checklist, 'title' | 'phase'> & { items: readonly ChecklistItem[] },
  nowMs: number,
): Checklist {
  const edited = { ...original, ...draft, items: cleanItems(draft.items) };
  if (edited.items.length === 0) throw new InputError('Add at least one item.');
  if (edited.items.length > maxItemCount) throw new InputError(`Use at most ${maxItemCount} items.`);
  if (isContentEqual(original, edited)) return original;
  return { ...edited, sharedCode: null, updatedAt: new Date(nowMs).toISOString() };
}
