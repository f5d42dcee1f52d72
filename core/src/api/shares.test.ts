import { CHECKLIST_PHASES, createChecklist, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import fc from 'fast-check';

import { createShare, getSharedChecklists, shareSchema } from './shares';

const textArbitrary = fc.string({ unit: 'grapheme' });
const contentArbitrary = fc.record({
  title: textArbitrary.filter((title) => title.trim() !== ''),
  phase: fc.constantFrom(...CHECKLIST_PHASES),
  items: fc.array(
    fc.record({ kind: fc.constantFrom(...ITEM_KINDS), challenge: textArbitrary, response: textArbitrary }),
  ),
});

it('round-trips the content of checklists, and uploads no id', () => {
  fc.assert(
    fc.property(fc.array(contentArbitrary, { minLength: 1, maxLength: 3 }), (contents) => {
      const json = JSON.stringify(
        createShare(contents.map((content) => createChecklist(content, () => 'private-id', 0))),
      );
      expect(json).not.toContain('private-id');
      expect(getSharedChecklists(shareSchema.parse(JSON.parse(json)))).toEqual(contents);
    }),
  );
});

it('reads an item without a kind as a check', () => {
  const [checklist] = getSharedChecklists({
    title: 'Cruise',
    phase: 'cruise',
    items: [{ challenge: 'Power', response: 'Set' }],
  });
  expect(checklist?.items).toEqual([{ kind: 'check', challenge: 'Power', response: 'Set' }]);
});
