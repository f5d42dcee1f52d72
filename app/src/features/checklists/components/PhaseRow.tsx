import { CHECKLIST_PHASES, type ChecklistPhase } from '@chockmark/core/checklists/checklist';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import type { RowLabelProps } from '@/components/rows/ListRow';

const AUTOMATIC_DESCRIPTION = 'Comes up by itself in flight';

const PHASE_APPEARANCES: Record<ChecklistPhase, Omit<RowLabelProps, 'title'>> = {
  'preflight-walkaround': { icon: 'walk' },
  'before-start': { icon: 'key-variant' },
  'before-taxi': { icon: 'road-variant' },
  'before-take-off': { icon: 'airport', description: 'Comes up by itself on a taxi-back' },
  'after-take-off': { icon: 'airplane-takeoff', description: AUTOMATIC_DESCRIPTION },
  cruise: { icon: 'airplane', description: AUTOMATIC_DESCRIPTION },
  descent: { icon: 'trending-down', description: AUTOMATIC_DESCRIPTION },
  'before-landing': { icon: 'airplane-landing', description: AUTOMATIC_DESCRIPTION },
  final: { icon: 'ray-end-arrow', description: AUTOMATIC_DESCRIPTION },
  'go-around': { icon: 'arrow-u-up-left', description: 'Comes up by itself after a go-around' },
  'after-landing': { icon: 'flag-checkered', description: 'Comes up by itself after a landing' },
  shutdown: { icon: 'power', description: 'Comes up by itself on block' },
  reference: {
    icon: 'book-open-variant',
    description: 'Tables and occasional procedures. Never comes up by itself',
  },
  emergency: { icon: 'alert', description: 'Opens from the Emergency button' },
};

export const PHASE_CHOICES = CHECKLIST_PHASES.map((value) => ({
  value,
  title: PHASE_LABELS[value],
  ...PHASE_APPEARANCES[value],
}));

interface PhaseRowProps {
  phase: ChecklistPhase;
  onSelect: (phase: ChecklistPhase) => void;
}

export function PhaseRow({ phase, onSelect }: PhaseRowProps): ReactElement {
  return (
    <ChoiceRow
      {...PHASE_APPEARANCES[phase]}
      title="Phase"
      choices={PHASE_CHOICES}
      selectedValue={phase}
      onSelect={onSelect}
    />
  );
}
