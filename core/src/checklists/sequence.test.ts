import {
  findChecklistAt,
  findFollowingChecklist,
  getAdjacentChecklists,
  getChecklistSequence,
} from './sequence';

const CHECKLISTS = [
  { id: 'fire', phase: 'emergency' },
  { id: 'cockpit', phase: 'before-start' },
  { id: 'walkaround', phase: 'preflight-walkaround' },
  { id: 'engine', phase: 'before-start' },
  { id: 'cruise', phase: 'cruise' },
];
const SEQUENCE = getChecklistSequence(CHECKLISTS, false);

it('keeps the library order of the normal checklists across phases, with an optional walkaround', () => {
  expect(SEQUENCE.map(({ id }) => id)).toEqual(['cockpit', 'engine', 'cruise']);
  expect(getChecklistSequence(CHECKLISTS, true)).toEqual(CHECKLISTS.slice(1));
});

it.each([
  ['engine', 'before-start', 'engine'],
  [null, 'preflight-walkaround', 'cockpit'],
  ['deleted', 'after-take-off', 'cruise'],
  ['deleted', 'shutdown', 'cruise'],
])('locates checklist %s of phase %s at %s', (checklistId, phase, expectedId) => {
  expect(findChecklistAt(SEQUENCE, { checklistId, phase }).id).toBe(expectedId);
  expect(findChecklistAt([], { checklistId, phase })).toBeNull();
});

it('wraps from the last checklist to the first, but not backwards', () => {
  const [first, second, last] = SEQUENCE;
  expect(getAdjacentChecklists(SEQUENCE, first)).toEqual({ previous: null, next: second });
  expect(getAdjacentChecklists(SEQUENCE, last)).toEqual({ previous: second, next: first });
  expect(getAdjacentChecklists([first], first)).toEqual({ previous: null, next: null });
});

it('steps through Go-around only on request, and through no reference table', () => {
  const sequence = ['reference', 'after-take-off', 'final', 'go-around', 'after-landing'].map((phase) => ({
    id: phase,
    phase,
  }));
  const [reference, climb, final, goAround, afterLanding] = sequence;
  expect(getAdjacentChecklists(sequence, final).next).toBe(goAround);
  expect(getAdjacentChecklists(sequence, climb).previous).toBeNull();
  expect(sequence.map((checklist) => findFollowingChecklist(sequence, checklist))).toEqual([
    null,
    final,
    afterLanding,
    climb,
    climb,
  ]);
  expect(findChecklistAt(sequence, { checklistId: null, phase: 'preflight-walkaround' })).toBe(climb);
  expect(getAdjacentChecklists(sequence, reference).next).toBe(climb);
});

it('begins at the top of a reordered sequence, and finds a later phase at any index', () => {
  const sequence = getChecklistSequence([...CHECKLISTS].reverse(), true);
  expect(findChecklistAt(sequence, { checklistId: null, phase: 'preflight-walkaround' }).id).toBe('cruise');
  expect(findChecklistAt(sequence, { checklistId: null, phase: 'before-start' }).id).toBe('engine');
});
