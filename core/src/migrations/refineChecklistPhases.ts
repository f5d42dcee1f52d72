import type { ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';
import { foldText } from '@chockmark/core/text/foldText';
import { z } from 'zod';

import type { MigrationStep } from './migrationStep';

interface PhaseRule {
  phase: ChecklistPhase;
  titlePattern: RegExp;
  /** Limits the rule to these stored phases: "Final checks" before take-off is no final approach. */
  storedPhases?: readonly string[];
}

const PHASE_RULES: readonly PhaseRule[] = [
  {
    phase: 'go-around',
    titlePattern:
      /\b(go ?a?round|bau?lked landing|missed approach|overshoot|durchstart\w*|remise des? gaz|motor y al aire)\b/g,
  },
  {
    phase: 'final',
    titlePattern: /\b((approche |aproximacion )?final[es]?( approach)?|endanflug)\b/g,
    storedPhases: ['before-landing'],
  },
  {
    phase: 'descent',
    titlePattern: /\b(descente?|sinkflug|descenso)\b/g,
    storedPhases: ['cruise', 'before-landing'],
  },
  {
    phase: 'reference',
    titlePattern: /\b((air|v)?speeds|reference|limitations|geschwindigkeiten|vitesses|velocidades)\b/g,
  },
];

/** Returns the phase that `title` names and format 1 lacks, or `storedPhase` if it names none or also another one. */
export function refinePhase<Phase extends string>(title: string, storedPhase: Phase): Phase | ChecklistPhase {
  if (storedPhase === 'emergency') return storedPhase;
  const words = foldText(title).replace(/[^a-z]+/g, ' ');
  const matchingRule = PHASE_RULES.find(({ titlePattern, storedPhases = [storedPhase] }) => {
    const otherWords = words.replace(titlePattern, '');
    return otherWords !== words && storedPhases.includes(storedPhase) && recognizePhase(otherWords) === null;
  });
  return matchingRule?.phase ?? storedPhase;
}

const storedChecklistSchema = z.looseObject({ title: z.string(), phase: z.string() });

export const refineChecklistPhases: MigrationStep<z.infer<typeof storedChecklistSchema>> = {
  formatVersion: 2,
  documentKind: 'checklists',
  schema: storedChecklistSchema,
  // `sharedCode` stays valid, because reading a share refines its phases too.
  migrateRecord: (checklist) => [{ ...checklist, phase: refinePhase(checklist.title, checklist.phase) }],
};
