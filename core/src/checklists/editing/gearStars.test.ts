import type { ChecklistPhase, ItemContent } from '@chockmark/core/checklists/checklist';

import { starGearItems } from './gearStars';

function createCheck(challenge: string, response: string): ItemContent {
  return { kind: 'check', challenge, response };
}

function listStars(phase: ChecklistPhase, items: ItemContent[]) {
  return starGearItems([{ title: 'List', phase, items }])[0]?.items.map(({ isStarred }) =>
    Boolean(isStarred),
  );
}

it.each([
  ['LANDING GEAR', 'DOWN', true],
  ['Gear down', '', true],
  ['U/C', '3 greens', true],
  ['Fahrwerk', 'ausgefahren, 3 grün', true],
  ['Train', 'Sorti', true],
  ['Undercarriage', 'Down and welded', false],
  ['Main gear', 'Touch down first', false],
  ['Nose gear', 'Lower gently', false],
  ['Gear', 'Up', false],
  ['Flaps', 'Down', false],
])('"%s: %s" before landing gets a star: %s', (challenge, response, isExpectedStarred) => {
  expect(listStars('before-landing', [createCheck(challenge, response)])).toEqual([isExpectedStarred]);
});

it.each(['before-start', 'emergency', 'reference'] as const)('stars nothing in the phase %s', (phase) => {
  expect(listStars(phase, [createCheck('Gear', 'Down')])).toEqual([false]);
});

it('keeps the stars of an arrival that has some', () => {
  const items = [createCheck('Gear', 'Down'), { ...createCheck('Three lights', 'Seen'), isStarred: true }];
  expect(listStars('final', items)).toEqual([false, true]);
});
