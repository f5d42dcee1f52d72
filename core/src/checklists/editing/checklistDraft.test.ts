import { applyDraft } from './checklistDraft';

const ITEM = { id: 'item', kind: 'check', challenge: 'Power', response: 'Set' };
const BLANK_ITEM = { id: 'blank', kind: 'note', challenge: ' ', response: '' };
const ORIGINAL = { id: 'list', title: 'Cruise', phase: 'cruise', items: [ITEM], sharedCode: 'K7M2Q9XA' };

it.each([
  { title: 'En route' },
  { phase: 'shutdown' },
  { items: [{ ...ITEM, isStarred: true }] },
  { items: [{ ...ITEM, speedName: 'climb' }] },
  { items: [{ ...ITEM, kind: 'note' }] },
  { items: [{ ...ITEM, response: '65 %' }] },
])('resets the shared code after the edit %j', (changes) => {
  expect(applyDraft(ORIGINAL, { ...ORIGINAL, ...changes }, 0)).toMatchObject({
    ...changes,
    id: 'list',
    sharedCode: null,
  });
});

it('keeps the shared code if only spaces and blank items were added', () => {
  const items = [{ ...ITEM, challenge: ' Power ' }, BLANK_ITEM];
  expect(applyDraft(ORIGINAL, { ...ORIGINAL, items }, 0)).toBe(ORIGINAL);
});

it('refuses too few and too many items', () => {
  expect(() => applyDraft(ORIGINAL, { ...ORIGINAL, items: [BLANK_ITEM] }, 0)).toThrow('at least one item');
  expect(() => applyDraft(ORIGINAL, { ...ORIGINAL, items: Array(501).fill(ITEM) }, 0)).toThrow('at most 500');
});
