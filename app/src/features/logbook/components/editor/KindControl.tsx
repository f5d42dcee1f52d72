import { type FlightKind, isSimulatorForm } from '@chockmark/core/logbook/editing/flightForm';
import { getLoggedMinutes, isSimulatorSession } from '@chockmark/core/logbook/flightTimes';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';

import type { Choice } from '@/components/rows/RadioGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';

const KIND_CHOICES: Choice<FlightKind>[] = [
  { value: 'flight', title: 'Flight' },
  { value: 'simulator', title: 'Simulator' },
];

/** Switches between a flight and a simulator session, and carries the duration over. */
export function KindControl({ editor }: { editor: FlightEditor }): ReactElement {
  const { flight, original, form, isNew, setText } = editor;
  const selectKind = (kind: FlightKind): void => {
    if (kind === form.kind) return;
    const isSession = kind === 'simulator';
    const minutes = getLoggedMinutes(flight) ?? 0;
    const durationText = minutes > 0 ? formatDuration(minutes, editor.context.durationFormat) : '';
    setText('kind', kind);
    setText('simulatorMinutes', isSession ? durationText : '');
    if (isSimulatorSession(original)) setText('manualBlockMinutes', isSession ? '' : durationText);
    if (!isNew) return;
    if (form.tailNumber === (isSession ? original.tailNumber : ''))
      setText('tailNumber', isSession ? '' : original.tailNumber);
    setText('landingCount', String(isSession ? 0 : original.landingCount));
  };
  return (
    <SegmentedControl
      accessibleName="Kind of entry"
      choices={KIND_CHOICES}
      selectedValue={isSimulatorForm(form) ? 'simulator' : 'flight'}
      onSelect={selectKind}
    />
  );
}
