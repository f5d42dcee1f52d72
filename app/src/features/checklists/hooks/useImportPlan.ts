import {
  findReplacementCandidates,
  type IncomingChecklist,
  type ReplacementCandidate,
} from '@chockmark/core/checklists/editing/mergeImport';
import { useMemo, useState } from 'react';

import { useChecklists } from '@/runtime/hooks/useDatabase';

export interface PlannedChecklist extends IncomingChecklist {
  isSelected: boolean;
}

export type ChecklistChoices = Partial<Pick<PlannedChecklist, 'isSelected' | 'phase' | 'isPhaseRecognized'>>;

export interface ChecklistImportPlan {
  /** False until the aircraft's stored checklists have been read. */
  isReady: boolean;
  /** The incoming checklists, with the pilot's choices applied. */
  checklists: readonly PlannedChecklist[];
  selectedChecklists: readonly PlannedChecklist[];
  candidates: readonly ReplacementCandidate[];
  replacedIds: ReadonlySet<string>;
  setChoices: (incomingIndex: number, choices: ChecklistChoices) => void;
  setReplaced: (candidates: readonly ReplacementCandidate[], isReplaced: boolean) => void;
}

/** Holds the pilot's choices in the import preview. It writes nothing. */
export function useImportPlan(
  aircraftId: string,
  incoming: readonly IncomingChecklist[],
): ChecklistImportPlan {
  const library = useChecklists(aircraftId);
  const [choicesByIndex, setChoicesByIndex] = useState<Record<number, ChecklistChoices>>({});
  const [isReplacedById, setIsReplacedById] = useState<Record<string, boolean>>({});
  const { checklists, selectedChecklists, candidates } = useMemo(() => {
    const planned = incoming.map((checklist, index) => ({
      ...checklist,
      isSelected: true,
      ...choicesByIndex[index],
    }));
    const selected = planned.filter(({ isSelected }) => isSelected);
    return {
      checklists: planned,
      selectedChecklists: selected,
      candidates: findReplacementCandidates(library ?? [], selected),
    };
  }, [incoming, choicesByIndex, library]);
  const replaced = candidates.filter(
    ({ checklist, isReplacedByDefault }) => isReplacedById[checklist.id] ?? isReplacedByDefault,
  );
  return {
    isReady: library !== undefined,
    checklists,
    selectedChecklists,
    candidates,
    replacedIds: new Set(replaced.map(({ checklist }) => checklist.id)),
    setChoices: (incomingIndex, choices) =>
      setChoicesByIndex({
        ...choicesByIndex,
        [incomingIndex]: { ...choicesByIndex[incomingIndex], ...choices },
      }),
    setReplaced: (changed, isReplaced) =>
      setIsReplacedById({
        ...isReplacedById,
        ...Object.fromEntries(changed.map(({ checklist }) => [checklist.id, isReplaced])),
      }),
  };
}
