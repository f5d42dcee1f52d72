import {
  CHECKLIST_LIMITS,
  type ChecklistContent,
  type ChecklistPhase,
  isEmergencyChecklist,
  type ItemContent,
} from '@chockmark/core/checklists/checklist';
import type { ImportedChecklist, ImportedItem } from '@chockmark/core/checklists/formats/checklistImport';
import { proposePhase, recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';
import { renameLinks } from '@chockmark/core/checklists/links';
import { InputError } from '@chockmark/core/errors';

import { checklistFormSchema, cleanItem, findItemError } from './checklistDraft';

/** A checklist from a file, which has the reader's doubts, or from a code, template or aircraft. */
export type IncomingChecklist = ChecklistContent & Partial<ImportedChecklist>;

export interface ReviewItem extends ImportedItem {
  /** Unique among the items and checklists of a review. It survives the change between item and title. */
  id: string;
}

export interface ReviewChecklist extends ChecklistContent {
  id: string;
  items: ReviewItem[];
  phaseDoubt: 'guess' | 'possible-emergency' | null;
  /** True if it has or had a doubt, so that it stays in view with the result of the answer. */
  isFlagged: boolean;
  isSelected: boolean;
}

/** In source order. An edit throws an InputError if its result would exceed `CHECKLIST_LIMITS`. */
export type ImportReview = readonly ReviewChecklist[];

const { maxItemCount, maxChecklistCount } = CHECKLIST_LIMITS;

export function createImportReview(incoming: readonly IncomingChecklist[]): ImportReview {
  return incoming.map(({ title, phase, items, isPhaseRecognized = true, mayBeEmergency }, index) => {
    const guessDoubt = isPhaseRecognized ? null : 'guess';
    const checklist: ReviewChecklist = {
      id: String(index),
      title,
      phase,
      items: items.map((item, itemIndex) => ({ ...item, id: `${index}.${itemIndex}` })),
      phaseDoubt: mayBeEmergency ? 'possible-emergency' : guessDoubt,
      isFlagged: false,
      isSelected: true,
    };
    return { ...checklist, isFlagged: countDoubts([checklist]).total > 0 };
  });
}

/** Counts the doubts of the selected checklists. An import must wait until `required` is 0. */
export function countDoubts(review: ImportReview): { total: number; required: number } {
  const counts = { total: 0, required: 0 };
  for (const checklist of review.filter(({ isSelected }) => isSelected)) {
    if (checklist.phaseDoubt) counts.total++;
    if (checklist.phaseDoubt === 'possible-emergency') counts.required++;
    for (const item of checklist.items) {
      if (item.doubt) counts.total++;
      if (isAnswerRequired(checklist, item)) counts.required++;
    }
  }
  return counts;
}

/** True if leaving `item` as it is could put an emergency procedure into a normal phase. */
export function isAnswerRequired(checklist: ReviewChecklist, item: ReviewItem): boolean {
  return item.doubt === 'possible-emergency-title' && !isEmergencyChecklist(checklist);
}

function joinTexts(...texts: string[]): string {
  return texts.filter(Boolean).join(' ');
}

export function getLineText({ challenge, response }: ItemContent): string {
  return joinTexts(challenge, response);
}

function parseTitle(title: string): string {
  const result = checklistFormSchema.safeParse({ title });
  if (result.success) return result.data.title;
  throw new InputError(
    `A title has 1 to ${CHECKLIST_LIMITS.maxTitleLength} characters. Correct the line first.`,
  );
}

function validateItem(item: ReviewItem): ReviewItem {
  const cleaned = cleanItem({ ...item, doubt: undefined });
  const message = findItemError(cleaned);
  if (message !== null) throw new InputError(message);
  return cleaned;
}

/** Replaces the checklist that holds `itemId` with the result of `edit`. */
function editAtItem(
  review: ImportReview,
  itemId: string,
  edit: (
    checklist: ReviewChecklist,
    before: ReviewItem[],
    item: ReviewItem,
    after: ReviewItem[],
  ) => ReviewChecklist[],
): ImportReview {
  return review.flatMap((checklist) => {
    const { items } = checklist;
    const index = items.findIndex(({ id }) => id === itemId);
    const item = items[index];
    return item ? edit(checklist, items.slice(0, index), item, items.slice(index + 1)) : checklist;
  });
}

export function selectChecklists(
  review: ImportReview,
  checklistIds: readonly string[],
  isSelected: boolean,
): ImportReview {
  return review.map((checklist) =>
    checklistIds.includes(checklist.id) ? { ...checklist, isSelected } : checklist,
  );
}

export function setChecklistPhase(
  review: ImportReview,
  checklistId: string,
  phase: ChecklistPhase,
): ImportReview {
  return review.map((checklist) =>
    checklist.id === checklistId ? { ...checklist, phase, phaseDoubt: null } : checklist,
  );
}

/** "No" confirms the proposed phase only if the title names it. */
export function answerEmergencyQuestion(
  review: ImportReview,
  checklistId: string,
  isEmergency: boolean,
): ImportReview {
  if (isEmergency) return setChecklistPhase(review, checklistId, 'emergency');
  return review.map((checklist) =>
    checklist.id === checklistId
      ? { ...checklist, phaseDoubt: recognizePhase(checklist.title) === checklist.phase ? null : 'guess' }
      : checklist,
  );
}

export function renameChecklist(review: ImportReview, checklistId: string, text: string): ImportReview {
  const title = parseTitle(text);
  const target = review.find(({ id }) => id === checklistId);
  if (!target) return review;
  return renameLinks(review, target, title).map((checklist) => {
    if (checklist.id !== checklistId || checklist.title === title) return checklist;
    const namesEmergency = recognizePhase(title) === 'emergency' && !isEmergencyChecklist(checklist);
    return {
      ...checklist,
      title,
      ...(namesEmergency && { phaseDoubt: 'possible-emergency', isFlagged: true }),
    };
  });
}

/** Also answers the item's doubt, so empty `changes` keep the item as it is. */
export function changeItem(
  review: ImportReview,
  itemId: string,
  changes: Partial<ItemContent>,
): ImportReview {
  return editAtItem(review, itemId, (checklist, before, item, after) => [
    { ...checklist, items: [...before, validateItem({ ...item, ...changes }), ...after] },
  ]);
}

export function removeItem(review: ImportReview, itemId: string): ImportReview {
  return editAtItem(review, itemId, (checklist, before, _item, after) =>
    checklist.items.length > 1 ? [{ ...checklist, items: [...before, ...after] }] : [],
  );
}

/** The second part of an emergency, or of a possible one, gets no normal phase without an answer. */
function proposeSplitPhase(
  { phase: previousPhase, phaseDoubt }: ReviewChecklist,
  title: string,
  { doubt }: ReviewItem,
): Pick<ReviewChecklist, 'phase' | 'phaseDoubt'> {
  const { phase, isPhaseRecognized } = proposePhase(title, '', previousPhase);
  if (phase === 'emergency' || doubt === 'possible-emergency-title')
    return { phase: 'emergency', phaseDoubt: null };
  if (previousPhase === 'emergency') return { phase: 'emergency', phaseDoubt: 'guess' };
  if (phaseDoubt === 'possible-emergency') return { phase, phaseDoubt };
  return { phase, phaseDoubt: isPhaseRecognized ? null : 'guess' };
}

/** Starts a checklist whose title is the item's text. With `heading`, the item is its first item instead. */
export function splitChecklist(
  review: ImportReview,
  itemId: string,
  heading?: Pick<ReviewChecklist, 'id' | 'title'>,
): ImportReview {
  if (review.length >= maxChecklistCount)
    throw new InputError(`The limit is ${maxChecklistCount} checklists per aircraft.`);
  return editAtItem(review, itemId, (checklist, before, item, after) => {
    const items = heading ? [item, ...after] : after;
    if (items.length === 0) throw new InputError('No line follows this one, so it cannot be a title.');
    const title = parseTitle(heading?.title ?? getLineText(item).replace(/:$/, ''));
    const secondPart = {
      ...checklist,
      id: heading?.id ?? item.id,
      title,
      items,
      ...proposeSplitPhase(checklist, title, item),
    };
    secondPart.isFlagged ||= secondPart.phaseDoubt !== null;
    return before.length > 0 ? [{ ...checklist, items: before }, secondPart] : [secondPart];
  });
}

/** Appends a wrapped line to the previous item, or to the title if it is the first item. */
export function joinItem(review: ImportReview, itemId: string): ImportReview {
  const owner = review.find(({ items }) => items[0]?.id === itemId && items.length > 1);
  if (owner?.items[0]) {
    return renameChecklist(
      removeItem(review, itemId),
      owner.id,
      joinTexts(owner.title, getLineText(owner.items[0])),
    );
  }
  return editAtItem(review, itemId, (checklist, before, item, after) => {
    const previous = before.at(-1);
    if (!previous) throw new InputError('A checklist needs at least one line under its title.');
    const texts = previous.response
      ? { response: joinTexts(previous.response, getLineText(item)) }
      : { challenge: joinTexts(previous.challenge, item.challenge), response: item.response };
    // A challenge that wraps has its response, and thus its kind, on the second line.
    const base = !previous.response && item.response ? item : previous;
    return [{ ...checklist, items: [...before.slice(0, -1), validateItem({ ...base, ...texts }), ...after] }];
  });
}

/** Appends a checklist to the previous one, with its title as a heading. */
export function joinChecklist(review: ImportReview, checklistId: string): ImportReview {
  const index = review.findIndex(({ id }) => id === checklistId);
  const [previous, checklist] = [review[index - 1], review[index]];
  if (!previous || !checklist) return review;
  const heading: ReviewItem = { id: checklist.id, kind: 'heading', challenge: checklist.title, response: '' };
  const items = [...previous.items, heading, ...checklist.items];
  if (items.length > maxItemCount) throw new InputError(`The limit is ${maxItemCount} items per checklist.`);
  const needsAnswer =
    !isEmergencyChecklist(previous) &&
    (isEmergencyChecklist(checklist) || checklist.phaseDoubt === 'possible-emergency');
  const joined: ReviewChecklist = {
    ...previous,
    items,
    phaseDoubt: needsAnswer ? 'possible-emergency' : previous.phaseDoubt,
    isFlagged: previous.isFlagged || checklist.isFlagged || needsAnswer,
    isSelected: previous.isSelected || checklist.isSelected,
  };
  return [...review.slice(0, index - 1), joined, ...review.slice(index + 1)];
}
