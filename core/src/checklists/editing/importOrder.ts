import {
  CHECKLIST_PHASES,
  type ChecklistContent,
  isEmergencyChecklist,
} from '@chockmark/core/checklists/checklist';
import { getScenarioKind, type ScenarioKind } from '@chockmark/core/emergency/scenarioKinds';

/** These leave no time to scroll. */
const PRIORITY_KINDS: readonly ScenarioKind[] = [
  'take-off-failure',
  'engine-failure',
  'forced-landing',
  'engine-fire',
];

/** A title of no known kind, such as "If it does not restart", stays behind its predecessor. */
function sortEmergencies(checklists: readonly ChecklistContent[]): ChecklistContent[] {
  const priorityChecklists: ChecklistContent[] = [];
  const otherChecklists: ChecklistContent[] = [];
  let partition = otherChecklists;
  for (const checklist of checklists) {
    const kind = getScenarioKind(checklist.title);
    if (kind !== null) partition = PRIORITY_KINDS.includes(kind) ? priorityChecklists : otherChecklists;
    partition.push(checklist);
  }
  return [...priorityChecklists, ...otherChecklists];
}

/** Stable sort by phase, in which the emergencies begin with those of `PRIORITY_KINDS`. */
export function sortIntoFlightOrder(checklists: readonly ChecklistContent[]): ChecklistContent[] {
  return CHECKLIST_PHASES.flatMap((phase) => {
    const phaseChecklists = checklists.filter((checklist) => checklist.phase === phase);
    return isEmergencyChecklist({ phase }) ? sortEmergencies(phaseChecklists) : phaseChecklists;
  });
}
