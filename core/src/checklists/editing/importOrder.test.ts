import type { ChecklistPhase } from '@chockmark/core/checklists/checklist';

import { sortIntoFlightOrder } from './importOrder';

function createContents(phase: ChecklistPhase, titles: string[]) {
  return titles.map((title) => ({ title, phase, items: [] }));
}

it('sorts by phase, and puts engine failure and fire first without separating a continuation', () => {
  const checklists = sortIntoFlightOrder([
    ...createContents('emergency', ['Icing', 'Flat tyre', 'Engine failure', 'If no restart']),
    ...createContents('before-landing', ['Downwind', 'Base']),
    ...createContents('emergency', ['Ditching', 'Engine fire in flight']),
    ...createContents('cruise', ['Cruise']),
  ]);
  expect(checklists.map(({ title }) => title).join(', ')).toBe(
    'Cruise, Downwind, Base, Engine failure, If no restart, Engine fire in flight, Icing, Flat tyre, Ditching',
  );
});
