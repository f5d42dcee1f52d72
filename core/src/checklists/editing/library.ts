import {
  type Checklist,
  CHECKLIST_LIMITS,
  CHECKLIST_PHASES,
  type ChecklistPhase,
  createChecklist,
  isEmergencyChecklist,
} from '@chockmark/core/checklists/checklist';
import { renameLinks } from '@chockmark/core/checklists/links';

import { insertElement, moveElement } from './listOperations';

/** The checklists of one aircraft. The flight view steps through the normal ones in this order. */
export type Library = readonly Checklist[];

export interface LibraryChange {
  before: Library;
  after: Library;
}

const COPY_SUFFIX = ' (copy)';

/** Returns the index after the last checklist of `phase`, or else of the closest earlier phase that has one. */
function findInsertionIndex(library: Library, phase: ChecklistPhase): number {
  const storedPhases = library.map((checklist) => checklist.phase);
  const precedingPhase = CHECKLIST_PHASES.slice(0, CHECKLIST_PHASES.indexOf(phase) + 1)
    .reverse()
    .find((candidate) => storedPhases.includes(candidate));
  return precedingPhase ? storedPhases.lastIndexOf(precedingPhase) + 1 : 0;
}

/** Adds or replaces `checklist`. If it is new or its phase changed, it goes to its phase's position. */
export function putChecklist(library: Library, checklist: Checklist): Library {
  const storedIndex = library.findIndex(({ id, phase }) => id === checklist.id && phase === checklist.phase);
  const others = library.filter(({ id }) => id !== checklist.id);
  const index = storedIndex >= 0 ? storedIndex : findInsertionIndex(others, checklist.phase);
  return insertElement(others, index, checklist);
}

/** Like `putChecklist`, and the links in other checklists follow a changed title. */
export function putEditedChecklist(library: Library, checklist: Checklist): Library {
  const stored = library.find(({ id }) => id === checklist.id);
  const relinked = (stored ? renameLinks(library, stored, checklist.title) : library).map((renamed, index) =>
    renamed === library[index] ? renamed : { ...renamed, sharedCode: null, updatedAt: checklist.updatedAt },
  );
  return putChecklist(relinked, checklist);
}

/** Moves a checklist by `offset` positions within its group, normal or emergency. */
export function moveChecklist(library: Library, checklistId: string, offset: number): Library {
  const checklist = library.find(({ id }) => id === checklistId);
  if (!checklist) return library;
  const group = library.filter(
    (candidate) => isEmergencyChecklist(candidate) === isEmergencyChecklist(checklist),
  );
  const target = group[group.indexOf(checklist) + offset];
  return target ? moveElement(library, library.indexOf(checklist), library.indexOf(target)) : library;
}

/** Inserts an independent copy directly after the original. */
export function duplicateChecklist(
  library: Library,
  checklistId: string,
  createId: () => string,
  nowMs: number,
): Library {
  return library.flatMap((checklist) => {
    if (checklist.id !== checklistId) return [checklist];
    const suffixedTitle = checklist.title + COPY_SUFFIX;
    const title = suffixedTitle.length > CHECKLIST_LIMITS.maxTitleLength ? checklist.title : suffixedTitle;
    return [checklist, createChecklist({ ...checklist, title }, createId, nowMs)];
  });
}

/** Undoes the additions and removals of an earlier change, and keeps every change made since. */
export function revertChange(library: Library, { before, after }: LibraryChange): Library {
  const getIds = (checklists: Library): Set<string> => new Set(checklists.map(({ id }) => id));
  const [beforeIds, afterIds, currentIds] = [getIds(before), getIds(after), getIds(library)];
  const reverted = library.filter(({ id }) => beforeIds.has(id) || !afterIds.has(id));
  before.forEach((checklist, index) => {
    if (!afterIds.has(checklist.id) && !currentIds.has(checklist.id)) reverted.splice(index, 0, checklist);
  });
  return reverted;
}
