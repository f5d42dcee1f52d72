/** Which checklist comes up, which checkmarks are cleared and how the tank timer runs at each prompt event. */
import type { Checklist, ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { comparePhases, findChecklistAt } from '@chockmark/core/checklists/sequence';
import {
  clearCheckmarks,
  moveToChecklist,
  offerChecklist,
} from '@chockmark/core/recording/checklistProgress';
import type { OfferedPhase, PromptEvent } from '@chockmark/core/recording/promptEvents';
import { startTankTimer } from '@chockmark/core/timer/tankTimer';

import type { ChecklistProgress, CockpitState } from './cockpitState';

type Sequence = readonly Checklist[];

const CHECKLIST_PHASES: Partial<Record<OfferedPhase, ChecklistPhase>> = {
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

/** A leg begins with taxiing, so a checklist or checkmark of an earlier phase already belongs to it. */
function beginNextLeg(progress: ChecklistProgress, sequence: Sequence): ChecklistProgress {
  const cleared = clearPhases(progress, sequence, 'before-take-off');
  return comparePhases(progress.position.phase, 'after-landing') < 0
    ? cleared
    : moveToChecklist(cleared, { checklistId: null, phase: 'before-taxi' }, false);
}

function getNextProgress(
  progress: ChecklistProgress,
  event: PromptEvent,
  sequence: Sequence,
): ChecklistProgress {
  switch (event.type) {
    case 'block-off':
      return event.isFirstLeg ? progress : beginNextLeg(progress, sequence);
    case 'phase-offered': {
      const phase = CHECKLIST_PHASES[event.phase];
      return phase ? offerChecklist(progress, sequence, phase, event.timeMs) : progress;
    }
    case 'lift-off':
    case 'go-around':
      return clearPhases(progress, sequence, 'after-take-off');
    case 'approach-abandoned':
      return clearPhases(progress, sequence, 'before-landing');
    case 'full-stop': {
      const cleared = clearPhases(progress, sequence, 'preflight-walkaround', 'before-landing');
      return offerChecklist(cleared, sequence, 'after-landing', event.timeMs);
    }
    case 'take-off-retracted':
      return moveToChecklist(progress, { checklistId: null, phase: 'before-take-off' }, false);
    case 'block-on': {
      // A leg also closes during a long hold, while the pilot works through the current phase.
      const currentPhase = findChecklistAt(sequence, progress.position)?.phase;
      return { ...clearCheckmarks(progress, sequence, ({ phase }) => phase !== currentPhase), prompt: null };
    }
    case 'block-on-retracted':
      return clearPhases(progress, sequence, 'shutdown');
    default:
      return progress;
  }
}

function getTimerChanges(
  { tankTimer, suspendedTankTimer }: CockpitState,
  event: PromptEvent,
): Partial<CockpitState> {
  switch (event.type) {
    case 'lift-off':
      return { tankTimer: tankTimer ?? startTankTimer(event.firstTakeOffMs ?? event.timeMs) };
    case 'take-off-retracted':
      return event.isFirstTakeOff ? { tankTimer: null } : {};
    case 'block-on':
      return { tankTimer: null, suspendedTankTimer: tankTimer ?? suspendedTankTimer };
    case 'block-on-retracted':
      return { tankTimer: tankTimer ?? suspendedTankTimer };
    default:
      return {};
  }
}

export function applyPromptEvent(
  state: CockpitState,
  event: PromptEvent,
  sequence: Sequence,
): Partial<CockpitState> {
  return { progress: getNextProgress(state.progress, event, sequence), ...getTimerChanges(state, event) };
}
