import type { ChecklistPhase, ItemContent } from '@chockmark/core/checklists/checklist';
import { foldText } from '@chockmark/core/text/foldText';

import type { ImportedChecklist, ImportedItem } from './checklistImport';
import { isPhaseName, proposePhase, recognizePhase } from './proposePhase';
import { getFraction } from './statistics';
import { isBriefing } from './text/wording';

export interface UnassignedChecklist {
  title: string;
  groupTitle: string;
  /** Set only if the file states the phase. */
  phase?: ChecklistPhase;
  items: ImportedItem[];
}

const DISTRESS_PATTERN =
  /\b(?:mayday|7[67]00|evacu\w+|ditch\w*|(?:forced|emergency) landing|notlandung|atterrissage (?:force|d.urgence)|land (?:as soon|asap|immediately|at (?:the )?nearest)|atterrir des que)\b/;
/** Steps that stop the engine or the electrics, which no normal checklist has in flight. */
const SHUTDOWN_STEP_PATTERN =
  /^(?:master(?: switch)?|mag(?:neto)?s|ignition(?: switch)?|mixture|fuel(?: selector| valve| cock| shut-?off)*|hauptschalter|zundung|magnete|(?:brand|benzin)hahn|(?:robinet )?essence) (?:off|(?:idle )?cut.?off|closed?|aus|zu|ferme|coupes?)$/;
const AIRBORNE_PHASES: readonly ChecklistPhase[] = [
  'after-take-off',
  'cruise',
  'descent',
  'before-landing',
  'final',
  'go-around',
];
/** This many normal phases in a row show that an emergency group has ended without a title that says so. */
const MIN_NORMAL_RUN_LENGTH = 3;
const MIN_TABLE_ROW_COUNT = 4;

/** Proposes each checklist's phase from its title, its group, its steps and its neighbours. */
export function assignPhases(checklists: readonly UnassignedChecklist[]): ImportedChecklist[] {
  const titlePhases = checklists.map(({ title, phase }) => phase ?? recognizePhase(title));
  const normalIndices = findNormalRuns(checklists, titlePhases);
  let previousPhase: ChecklistPhase | null = null;
  let previousNormalPhase: ChecklistPhase | null = null;
  return checklists.map((checklist, index) => {
    const { title, groupTitle, items } = checklist;
    if (checklist.phase)
      return {
        title,
        groupTitle,
        phase: checklist.phase,
        isPhaseRecognized: true,
        mayBeEmergency: false,
        items,
      };
    const hasLeftGroup =
      (normalIndices.has(index) || isBriefing(title)) && recognizePhase(groupTitle) === 'emergency';
    let { phase, isPhaseRecognized } = proposePhase(
      title,
      hasLeftGroup ? '' : groupTitle,
      previousNormalPhase,
    );
    const nextPhase = titlePhases.slice(index + 1).find((other) => other !== null && other !== 'reference');
    const startsGroup =
      groupTitle !== '' && recognizePhase(checklists[index - 1]?.groupTitle ?? '') === 'emergency';
    const followsEmergency = previousPhase === 'emergency';
    const hasDistressStep = !isBriefing(title) && hasStep(items, DISTRESS_PATTERN);
    if (titlePhases[index] === null && phase !== 'emergency') {
      if (hasDistressStep) [phase, isPhaseRecognized] = ['emergency', false];
      else if (!isPhaseRecognized && isReferenceTable(items)) phase = 'reference';
      else if (
        !isPhaseRecognized &&
        followsEmergency &&
        !startsGroup &&
        (nextPhase ?? 'emergency') === 'emergency'
      )
        phase = 'emergency';
      else isPhaseRecognized ||= previousPhase === phase && nextPhase === phase;
    }
    const isNormal = phase !== 'emergency' && phase !== 'reference';
    const mayBeEmergency =
      isNormal &&
      (hasDistressStep ||
        (AIRBORNE_PHASES.includes(phase) && hasStep(items, SHUTDOWN_STEP_PATTERN)) ||
        (isPhaseRecognized
          ? followsEmergency &&
            ((nextPhase ?? 'emergency') === 'emergency' ||
              (titlePhases[index] !== null && !isPhaseName(title)))
          : followsEmergency || nextPhase === 'emergency'));
    if (phase !== 'reference') previousPhase = phase;
    if (isNormal) previousNormalPhase = phase;
    return { title, groupTitle, phase, isPhaseRecognized, mayBeEmergency, items };
  });
}

/** Returns the indices within each sequence of titles that name several normal phases and no emergency. */
function findNormalRuns(
  checklists: readonly UnassignedChecklist[],
  titlePhases: readonly (ChecklistPhase | null)[],
): Set<number> {
  const indices = new Set<number>();
  let runIndices: number[] = [];
  [...titlePhases, 'emergency'].forEach((phase, index) => {
    if (phase !== 'emergency') {
      if (runIndices.length > 0 || (phase !== null && phase !== 'reference')) runIndices.push(index);
      return;
    }
    const namedIndices = runIndices.filter((runIndex) => isPhaseName(checklists[runIndex]?.title ?? ''));
    if (new Set(namedIndices.map((runIndex) => titlePhases[runIndex])).size >= MIN_NORMAL_RUN_LENGTH) {
      runIndices.forEach((runIndex) => indices.add(runIndex));
    }
    runIndices = [];
  });
  return indices;
}

function hasStep(items: readonly ItemContent[], pattern: RegExp): boolean {
  return items.some(
    ({ kind, challenge, response }) =>
      kind === 'check' && pattern.test(foldText(`${challenge} ${response}`.trim())),
  );
}

function isReferenceTable(items: readonly ItemContent[]): boolean {
  return (
    items.length >= MIN_TABLE_ROW_COUNT &&
    getFraction(
      items,
      ({ challenge, response }) => /^\d/.test(response) || /^V[a-zA-Z]{1,3}\b/.test(challenge),
    ) >= 0.75
  );
}
