import { CHECKLIST_LIMITS, CHECKLIST_PHASES, createChecklist } from '@chockmark/core/checklists/checklist';
import { createLinkItem } from '@chockmark/core/checklists/links';
import fc from 'fast-check';

import { duplicateChecklist, moveChecklist, putChecklist, putEditedChecklist, revertChange } from './library';

function createEmptyChecklist(id, phase = 'cruise') {
  return { id, title: id, phase, items: [] };
}

const getIds = (library) => library.map(({ id }) => id).join('');
const libraries = fc
  .array(fc.constantFrom(...CHECKLIST_PHASES), { minLength: 1, maxLength: 20 })
  .map((phases) => phases.map((phase, index) => createEmptyChecklist(String(index), phase)));

it('sorts added checklists by phase, then by the order of adding', () => {
  fc.assert(
    fc.property(libraries, (checklists) => {
      const getRank = ({ phase }) => CHECKLIST_PHASES.indexOf(phase);
      expect(checklists.reduce(putChecklist, [])).toEqual(
        [...checklists].sort((first, second) => getRank(first) - getRank(second)),
      );
    }),
  );
});

it('keeps a custom order, and moves an edited checklist only if its phase changed', () => {
  const library = [
    createEmptyChecklist('a'),
    createEmptyChecklist('b'),
    createEmptyChecklist('c', 'shutdown'),
    createEmptyChecklist('d', 'before-start'),
  ];
  expect(getIds(putChecklist(library, createEmptyChecklist('x', 'before-landing')))).toBe('abxcd');
  expect(getIds(putChecklist(library, createEmptyChecklist('a')))).toBe('abcd');
  expect(getIds(putChecklist(library, createEmptyChecklist('a', 'shutdown')))).toBe('bcad');
});

it('moves a checklist within its group, and keeps the order of all others', () => {
  fc.assert(
    fc.property(libraries, fc.nat(), fc.integer({ min: -5, max: 5 }), (library, seed, offset) => {
      const checklist = library[seed % library.length];
      const getGroup = (list) =>
        list.filter(({ phase }) => (phase === 'emergency') === (checklist.phase === 'emergency'));
      const getOthers = (list) => list.filter((candidate) => candidate !== checklist);
      const index = getGroup(library).indexOf(checklist);
      const moved = moveChecklist(library, checklist.id, offset);
      expect(getGroup(moved).indexOf(checklist)).toBe(
        getGroup(library)[index + offset] ? index + offset : index,
      );
      expect(getOthers(moved)).toEqual(getOthers(library));
    }),
  );
});

it('gives a duplicate new ids, no shared code and a title within the limit', () => {
  let idCount = 0;
  const createId = () => String(++idCount);
  const content = {
    title: 'Cruise',
    phase: 'cruise',
    items: [{ kind: 'check', challenge: 'Power', response: 'Set' }],
  };
  const original = { ...createChecklist(content, createId, 0), sharedCode: 'K7M2Q9XA' };
  expect(duplicateChecklist([original], original.id, createId, 0)).toMatchObject([
    original,
    { id: '3', title: 'Cruise (copy)', sharedCode: null, items: [{ ...content.items[0], id: '4' }] },
  ]);
  const title = 'x'.repeat(CHECKLIST_LIMITS.maxTitleLength);
  expect(duplicateChecklist([{ ...original, title }], original.id, createId, 0)[1].title).toBe(title);
});

it('reverts a change once, and keeps later additions', () => {
  const [before, after, current] = ['abcd', 'axc', 'axcy'].map((ids) =>
    [...ids].map((id) => createEmptyChecklist(id)),
  );
  const reverted = revertChange(current, { before, after });
  expect(getIds(reverted)).toBe('abcdy');
  expect(revertChange(reverted, { before, after })).toEqual(reverted);
});

it('renames the links to a renamed checklist, but not those to its namesake in the other group', () => {
  const link = createLinkItem('LANDING');
  const library = [
    { id: 'a', title: 'Descent', phase: 'descent', items: [link], sharedCode: 'K7M2Q9XA' },
    { id: 'b', title: 'Landing', phase: 'final', items: [] },
    { id: 'c', title: 'Fire', phase: 'emergency', items: [link], sharedCode: 'K7M2Q9XB' },
    { id: 'd', title: 'Landing', phase: 'emergency', items: [] },
  ];
  const renamed = { ...library[3], title: 'Field landing' };
  expect(putEditedChecklist(library, renamed)).toEqual([
    library[0],
    library[1],
    { ...library[2], items: [createLinkItem('Field landing')], sharedCode: null },
    renamed,
  ]);
});
