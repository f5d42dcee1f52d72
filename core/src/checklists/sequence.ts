import { type Checklist, CHECKLIST_PHASES, type ChecklistPhase, isEmergencyChecklist } from './checklist';

/** Comparator that orders phases as they occur in a flight. */
export function comparePhases(first: ChecklistPhase, second: ChecklistPhase): number {
  return CHECKLIST_PHASES.indexOf(first) - CHECKLIST_PHASES.indexOf(second);
}

/** Returns the checklists that a flight steps through, in the order of the library. */
export function getChecklistSequence(
  checklists: readonly Checklist[],
  walkaroundEnabled: boolean,
): Checklist[] {
  return checklists.filter(
    ({ phase }) =>
      !isEmergencyChecklist({ phase }) && (walkaroundEnabled || phase !== 'preflight-walkaround'),
  );
}

export interface SequencePosition {
  checklistId: string | null;
  /** Locates the position if `checklistId` is not in the sequence. */
  phase: ChecklistPhase;
}

/** Returns the checklist at `position`, else the first of its phase or a later one, else the last, else null. */
export function findChecklistAt(
  sequence: readonly Checklist[],
  position: SequencePosition,
): Checklist | null {
  // A flight begins with the top checklist, whatever its phase.
  const isStart = position.phase === CHECKLIST_PHASES[0];
  return (
    sequence.find(({ id }) => id === position.checklistId) ??
    sequence.find(({ phase }) => isStart || phase === position.phase) ??
    sequence.find(({ phase }) => comparePhases(phase, position.phase) >= 0) ??
    sequence.at(-1) ??
    null
  );
}

/** The last checklist is followed by the first, which begins the next leg. */
export function getAdjacentChecklists(
  sequence: readonly Checklist[],
  current: Checklist | null,
): { previous: Checklist | null; next: Checklist | null } {
  const index = sequence.findIndex(({ id }) => id === current?.id);
  if (index < 0 || sequence.length === 1) return { previous: null, next: null };
  return { previous: sequence[index - 1] ?? null, next: sequence[(index + 1) % sequence.length] ?? null };
}

/** Returns the ids of the items of `checklist` that take a checkmark and are not in `checkedItemIds`. */
export function listUncheckedItemIds(checklist: Checklist, checkedItemIds: readonly string[]): string[] {
  const checkedIds = new Set(checkedItemIds);
  return checklist.items
    .filter(({ id, kind }) => kind === 'check' && !checkedIds.has(id))
    .map(({ id }) => id);
}
