import { foldText } from '../../text/foldText';
import { type Checklist, type ChecklistContent, isEmergencyChecklist } from '../checklist';
import { isContentEqual, isTemplateChecklist } from './compareContent';
import { type Library, putChecklist } from './library';
import { insertElement } from './listOperations';

export interface IncomingChecklist extends ChecklistContent {
  /** False while `phase` is a guess that the pilot has not confirmed. */
  isPhaseRecognized?: boolean;
}

/** A stored checklist that an import can replace. */
export interface ReplacementCandidate {
  checklist: Checklist;
  /** The incoming checklist that supersedes it. */
  replacement: IncomingChecklist;
  isTemplate: boolean;
  /** True only if the match is no guess, and replacing loses nothing that the pilot wrote. */
  isReplacedByDefault: boolean;
}

/** `BEFORE TAKEOFF` and `Before take-off` have the same key. A normal and an emergency checklist never do. */
function getTitleKey(checklist: ChecklistContent): string {
  return `${isEmergencyChecklist(checklist)}:${foldText(checklist.title).replace(/checklist|[\s\-–.,:/()]/g, '')}`;
}

/** Matches by title, and normal checklists also by phase. All emergencies share one phase, so it identifies none. */
export function findReplacementCandidates(
  library: Library,
  incoming: readonly IncomingChecklist[],
): ReplacementCandidate[] {
  const incomingKeys = incoming.map(getTitleKey);
  return library.flatMap((checklist) => {
    const hasSamePhase = ({ phase }: IncomingChecklist): boolean =>
      phase === checklist.phase && !isEmergencyChecklist(checklist);
    const equalMatch = incoming.find((content) => isContentEqual(content, checklist));
    const certainMatch =
      equalMatch ??
      incoming[incomingKeys.indexOf(getTitleKey(checklist))] ??
      incoming.find((content) => hasSamePhase(content) && content.isPhaseRecognized !== false);
    const replacement = certainMatch ?? incoming.find(hasSamePhase);
    if (!replacement) return [];
    const isTemplate = isTemplateChecklist(checklist);
    const isReplacedByDefault = equalMatch !== undefined || (isTemplate && certainMatch !== undefined);
    return [{ checklist, replacement, isTemplate, isReplacedByDefault }];
  });
}

/** Adds each of `imported` at its phase's position, ahead of that phase's template checklists, and removes `replacedIds`. */
export function mergeImport(library: Library, imported: Library, replacedIds: ReadonlySet<string>): Library {
  const superseded = new Set(
    library.filter((stored) => replacedIds.has(stored.id) || isTemplateChecklist(stored)),
  );
  let merged = library;
  for (const checklist of imported) {
    const index = merged.findIndex((stored) => stored.phase === checklist.phase && superseded.has(stored));
    merged = index >= 0 ? insertElement(merged, index, checklist) : putChecklist(merged, checklist);
  }
  return merged.filter(({ id }) => !replacedIds.has(id));
}
