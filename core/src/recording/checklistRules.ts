/** Which checklist comes up, and which checkmarks are cleared, at each detector event. */
import type { Checklist, ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { comparePhases, findChecklistAt } from '@chockmark/core/checklists/sequence';
import type { DetectorState, FlightPhase } from '@chockmark/core/detection/detectorState';
import type { DetectorEvent, DetectorResult } from '@chockmark/core/detection/transition';

import { clearCheckmarks, moveToChecklist, offerChecklist } from './checklistProgress';
import type { ChecklistProgress } from './recordingState';

export interface DetectorStep extends DetectorResult {
  previousState: DetectorState;
}

type Sequence = readonly Checklist[];

const OFFERED_PHASES: Record<Exclude<FlightPhase, 'ground'>, ChecklistPhase> = {
  afterTakeoff: 'after-take-off',
  cruise: 'cruise',
  approach: 'before-landing',
};

function clearPhases(
  progress: ChecklistProgress,
  sequence: Sequence,
  firstPhase: ChecklistPhase,
  lastPhase: ChecklistPhase = 'shutdown',
): ChecklistProgress {
  const isInRange = ({ phase }: Checklist): boolean =>
    comparePhases(phase, firstPhase) >= 0 && comparePhases(phase, lastPhase) <= 0;
  return { ...clearCheckmarks(progress, sequence, isInRange), isSelectedByPilot: false };
}

function applyEvent(
  progress: ChecklistProgress,
  sequence: Sequence,
  event: DetectorEvent,
  { previousState, state }: DetectorStep,
): ChecklistProgress {
  switch (event.type) {
    case 'phase-offered': {
      if (event.phase === 'ground') return progress;
      const isRepeated = event.phase === 'approach' && Boolean(previousState.airborne?.approach);
      const cleared = isRepeated ? clearPhases(progress, sequence, 'before-landing') : progress;
      return offerChecklist(cleared, sequence, OFFERED_PHASES[event.phase], event.timeMs);
    }
    case 'lift-off':
    case 'go-around':
      return clearPhases(progress, sequence, 'after-take-off');
    case 'approach-abandoned':
      return clearPhases(progress, sequence, 'before-landing');
    case 'full-stop': {
      const cleared = clearPhases(progress, sequence, 'preflight-walkaround', 'before-landing');
      // A short stop-and-go is recognised only during the following climb.
      return state.airborne ? cleared : offerChecklist(cleared, sequence, 'after-landing', event.timeMs);
    }
    case 'take-off-retracted':
      return previousState.phase === 'ground'
        ? progress
        : moveToChecklist(progress, { checklistId: null, phase: 'before-take-off' }, false);
    case 'leg-closed': {
      // A leg also closes during a long hold, while the pilot works through the current phase.
      const currentPhase = findChecklistAt(sequence, progress.position)?.phase;
      return { ...clearCheckmarks(progress, sequence, ({ phase }) => phase !== currentPhase), prompt: null };
    }
    case 'leg-reopened':
      return clearPhases(progress, sequence, 'shutdown');
    case 'stop-requested':
      return progress;
  }
}

/** A leg begins with taxiing, so a checklist or checkmark of an earlier phase already belongs to it. */
function beginNextLeg(progress: ChecklistProgress, sequence: Sequence): ChecklistProgress {
  const cleared = clearPhases(progress, sequence, 'before-take-off');
  return comparePhases(progress.position.phase, 'after-landing') < 0
    ? cleared
    : moveToChecklist(cleared, { checklistId: null, phase: 'before-taxi' }, false);
}

/** Returns `progress` itself if `step` does not concern the checklists. */
export function applyChecklistRules(
  progress: ChecklistProgress,
  sequence: Sequence,
  step: DetectorStep,
): ChecklistProgress {
  const isNewLeg = step.state.leg.number !== step.previousState.leg.number;
  return step.events.reduce(
    (result, event) => applyEvent(result, sequence, event, step),
    isNewLeg ? beginNextLeg(progress, sequence) : progress,
  );
}
