import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import { findChecklistAt, getChecklistSequence } from '@chockmark/core/checklists/sequence';

import { useChecklists } from '@/runtime/hooks/useDatabase';
import { useRecordingValue } from '@/runtime/hooks/useRecording';

export interface ChecklistSequence {
  sequence: readonly Checklist[];
  /** Null if the aircraft has no normal checklist. */
  current: Checklist | null;
}

export function useChecklistSequence({ id, walkaroundEnabled }: Aircraft): ChecklistSequence {
  const sequence = getChecklistSequence(useChecklists(id) ?? [], walkaroundEnabled);
  const position = useRecordingValue(({ progress }) => progress.position);
  return { sequence, current: position && findChecklistAt(sequence, position) };
}
