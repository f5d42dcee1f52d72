import type { Checklist, ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { comparePhases, findChecklistAt, listUncheckedItemIds } from '@chockmark/core/checklists/sequence';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import type { ChecklistProgress } from './recordingState';

type Sequence = readonly Checklist[];

/** Downwind checks precede the descent that triggers the offer by less than this. */
export const MAX_EARLY_CHECK_AGE_MS = 5 * MS_PER_MINUTE;

const NO_ITEM_IDS: readonly string[] = [];

export function getCheckedItemIds({ checkmarks }: ChecklistProgress, checklistId: string): readonly string[] {
  return checkmarks[checklistId]?.itemIds ?? NO_ITEM_IDS;
}

function countUncheckedItems(progress: ChecklistProgress, checklist: Checklist): number {
  return listUncheckedItemIds(checklist, getCheckedItemIds(progress, checklist.id)).length;
}

export function toggleCheckmark(
  progress: ChecklistProgress,
  checklistId: string,
  itemId: string,
  nowMs: number,
): ChecklistProgress {
  const { [checklistId]: previous, ...checkmarks } = progress.checkmarks;
  const checkedIds = getCheckedItemIds(progress, checklistId);
  const itemIds = checkedIds.includes(itemId)
    ? checkedIds.filter((id) => id !== itemId)
    : [...checkedIds, itemId];
  if (itemIds.length > 0) checkmarks[checklistId] = { sinceMs: previous?.sinceMs ?? nowMs, itemIds };
  return { ...progress, checkmarks, uncheckedCountBeforeReset: null };
}

export function moveToChecklist(
  progress: ChecklistProgress,
  position: ChecklistProgress['position'],
  isSelectedByPilot: boolean,
): ChecklistProgress {
  return { ...progress, position, isSelectedByPilot, uncheckedCountBeforeReset: null, prompt: null };
}

/** Clears the checklists that satisfy `isCleared`, and those that are no longer in `sequence`. */
export function clearCheckmarks(
  progress: ChecklistProgress,
  sequence: Sequence,
  isCleared: (checklist: Checklist) => boolean,
): ChecklistProgress {
  const retainedIds = new Set(sequence.filter((checklist) => !isCleared(checklist)).map(({ id }) => id));
  const current = findChecklistAt(sequence, progress.position);
  return {
    ...progress,
    checkmarks: Object.fromEntries(Object.entries(progress.checkmarks).filter(([id]) => retainedIds.has(id))),
    uncheckedCountBeforeReset:
      current && current.id in progress.checkmarks && isCleared(current)
        ? countUncheckedItems(progress, current)
        : progress.uncheckedCountBeforeReset,
  };
}

/** A pilot who has moved on to a later in-flight checklist is not taken back to `phase`. */
function isPilotAhead(progress: ChecklistProgress, current: Checklist, phase: ChecklistPhase): boolean {
  return (
    progress.isSelectedByPilot &&
    comparePhases(current.phase, phase) > 0 &&
    comparePhases(current.phase, 'before-landing') <= 0
  );
}

function findOfferedChecklist(
  progress: ChecklistProgress,
  candidates: Sequence,
  current: Checklist,
): Checklist | undefined {
  if (candidates.includes(current) && current.id in progress.checkmarks) return current;
  const isComplete = (checklist: Checklist): boolean =>
    checklist.id in progress.checkmarks && countUncheckedItems(progress, checklist) === 0;
  return candidates.find((checklist) => !isComplete(checklist)) ?? candidates[0];
}

/** Brings up the first open checklist of `phase`, if it has any. Only recent checkmarks of the phase remain. */
export function offerChecklist(
  progress: ChecklistProgress,
  sequence: Sequence,
  phase: ChecklistPhase,
  timeMs: number,
): ChecklistProgress {
  const current = findChecklistAt(sequence, progress.position);
  if (!current || isPilotAhead(progress, current, phase)) return progress;

  const candidates = sequence.filter((checklist) => checklist.phase === phase);
  const isStale = (checklist: Checklist): boolean =>
    checklist.phase === phase &&
    timeMs - (progress.checkmarks[checklist.id]?.sinceMs ?? timeMs) > MAX_EARLY_CHECK_AGE_MS;
  const cleared = clearCheckmarks(progress, sequence, isStale);
  const offered = findOfferedChecklist(cleared, candidates, current);
  if (!offered) return progress;

  const uncheckedCount = progress.uncheckedCountBeforeReset ?? countUncheckedItems(progress, current);
  const isUnfinished = current.phase !== phase && uncheckedCount > 0;
  return {
    ...moveToChecklist(cleared, { checklistId: offered.id, phase }, false),
    prompt: {
      title: offered.title,
      timeMs,
      unfinished: isUnfinished ? { title: current.title, uncheckedCount } : null,
    },
  };
}
