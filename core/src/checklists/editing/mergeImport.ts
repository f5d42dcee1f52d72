import {
  type Checklist,
  type ChecklistContent,
  type ChecklistPhase,
  isEmergencyChecklist,
} from '@chockmark/core/checklists/checklist';
import { foldText } from '@chockmark/core/text/foldText';

import { isContentEqual, isTemplateChecklist } from './compareContent';
import { type Library, putChecklist } from './library';
import { insertElement } from './listOperations';

/**
 * An import that covers this many normal phases is the pilot's own set, and supersedes the templates
 * of those phases. A smaller one, such as a passenger briefing, may only add to them.
 */
const MIN_SET_PHASE_COUNT = 4;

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
  /** True only if the match is certain, and replacing loses nothing that the pilot wrote. */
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
  const recognized = incoming.filter(
    (content) => content.isPhaseRecognized !== false && !isEmergencyChecklist(content),
  );
  const isChecklistSet = new Set(recognized.map(({ phase }) => phase)).size >= MIN_SET_PHASE_COUNT;
  return library.flatMap((checklist) => {
    const hasSamePhase = ({ phase }: IncomingChecklist): boolean =>
      phase === checklist.phase && !isEmergencyChecklist(checklist);
    const equalMatch = incoming.find((content) => isContentEqual(content, checklist));
    const certainMatch =
      equalMatch ??
      incoming[incomingKeys.indexOf(getTitleKey(checklist))] ??
      (isChecklistSet ? recognized.find(hasSamePhase) : undefined);
    const replacement = certainMatch ?? incoming.find(hasSamePhase);
    if (!replacement) return [];
    const isTemplate = isTemplateChecklist(checklist);
    const isReplacedByDefault = equalMatch !== undefined || (isTemplate && certainMatch !== undefined);
    return [{ checklist, replacement, isTemplate, isReplacedByDefault }];
  });
}

/**
 * Adds `imported` and removes `replacedIds`. An imported checklist takes the position of a replaced one
 * with its title, or else precedes the template checklists of its phase. Within a phase, `imported` keeps its order.
 */
export function mergeImport(library: Library, imported: Library, replacedIds: ReadonlySet<string>): Library {
  const superseded = library.filter((stored) => replacedIds.has(stored.id) || isTemplateChecklist(stored));
  const replaced = library.filter(({ id }) => replacedIds.has(id));
  const replacedKeys = replaced.map(getTitleKey);
  const lastImportedByPhase = new Map<ChecklistPhase, Checklist>();
  let merged = library;
  for (const checklist of imported) {
    const titleMatch = replaced[replacedKeys.indexOf(getTitleKey(checklist))];
    const anchor = [titleMatch, ...superseded].find((stored) => stored?.phase === checklist.phase);
    const predecessor = lastImportedByPhase.get(checklist.phase);
    const minIndex = predecessor ? merged.indexOf(predecessor) + 1 : 0;
    merged = anchor
      ? insertElement(merged, Math.max(merged.indexOf(anchor), minIndex), checklist)
      : putChecklist(merged, checklist);
    lastImportedByPhase.set(checklist.phase, checklist);
  }
  return merged.filter(({ id }) => !replacedIds.has(id));
}
