import type { ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { foldText } from '@chockmark/core/text/foldText';

import {
  EMERGENCY_CATEGORY_KEYWORDS,
  FILLER_KEYWORDS,
  NON_EMERGENCY_KEYWORDS,
  PHASE_KEYWORDS,
} from './phaseKeywords';

export interface PhaseProposal {
  phase: ChecklistPhase;
  isPhaseRecognized: boolean;
}

/** Never hidden like the walkaround, and never opened automatically in flight. */
const DEFAULT_PHASE = 'before-start';

const patternCache = new Map<readonly string[], RegExp>();

/** Proposes a phase from the titles. Files are in flight order, so the fallback is `previousPhase`. */
export function proposePhase(
  title: string,
  groupTitle: string,
  previousPhase: ChecklistPhase | null,
): PhaseProposal {
  const titlePhase = recognizePhase(title);
  const groupPhase = recognizePhase(groupTitle);
  // "Landing" in an emergency group must never come up by itself on a normal approach.
  if (groupPhase === 'emergency') {
    return { phase: groupPhase, isPhaseRecognized: titlePhase === 'emergency' || !isPhaseName(title) };
  }
  // "Start" is the engine start in English, and the take-off in German.
  if (
    normalizeTitle(title) === 'start' &&
    (previousPhase === 'before-taxi' || previousPhase === 'before-take-off')
  ) {
    return { phase: 'before-take-off', isPhaseRecognized: false };
  }
  const phase = titlePhase ?? groupPhase;
  return { phase: phase ?? previousPhase ?? DEFAULT_PHASE, isPhaseRecognized: phase !== null };
}

/** Returns the phase of the first keyword list that matches `title`, or null. */
export function recognizePhase(title: string): ChecklistPhase | null {
  const words = removeKeywords(normalizeTitle(title), NON_EMERGENCY_KEYWORDS);
  return PHASE_KEYWORDS.find(([, keywords]) => words.search(getPattern(keywords)) !== -1)?.[0] ?? null;
}

/** Returns whether `text` names a phase and nothing else: "Before landing" does, "Landing light" does not. */
export function isPhaseName(text: string): boolean {
  return consistsOfKeywords(
    text,
    PHASE_KEYWORDS.map(([, keywords]) => keywords),
  );
}

/** Returns whether `title` names emergencies in general, like "Emergency procedures". */
export function isEmergencyCategory(title: string): boolean {
  return consistsOfKeywords(title, [EMERGENCY_CATEGORY_KEYWORDS]);
}

function consistsOfKeywords(text: string, keywordLists: readonly (readonly string[])[]): boolean {
  const words = normalizeTitle(text);
  const remainder = keywordLists.reduce(removeKeywords, words);
  return remainder !== words && removeKeywords(remainder, FILLER_KEYWORDS).trim() === '';
}

function normalizeTitle(title: string): string {
  return (
    foldText(title)
      .replace(/[^a-z0-9]+/g, ' ')
      // The older French term for the holding point contains "arrêt", the keyword for shutdown.
      .replace('point d arret', 'point d attente')
      .trim()
  );
}

function removeKeywords(words: string, keywords: readonly string[]): string {
  return words.replace(getPattern(keywords), '');
}

function getPattern(keywords: readonly string[]): RegExp {
  const pattern = patternCache.get(keywords) ?? new RegExp(`\\b(?:${keywords.join('|')})\\b`, 'g');
  patternCache.set(keywords, pattern);
  return pattern;
}
