import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import {
  CHECKLIST_PHASES,
  createChecklist,
  ITEM_KINDS,
  OPTIONAL_PHASES,
} from '@chockmark/core/checklists/checklist';
import fc from 'fast-check';

import { createShare, getSharedChecklists, shareSchema } from './shares';

const textArbitrary = fc.string({ unit: 'grapheme' });
const contentArbitrary = fc.record({
  title: fc.oneof(
    textArbitrary.filter((title) => title.trim() !== ''),
    fc.constantFrom('Descent', 'Speeds'),
  ),
  phase: fc.constantFrom(...CHECKLIST_PHASES),
  items: fc.array(
    fc.record(
      {
        kind: fc.constantFrom(...ITEM_KINDS),
        challenge: textArbitrary,
        response: textArbitrary,
        isStarred: fc.constant(true),
        speedName: fc.constantFrom(...SPEED_NAMES),
      },
      { requiredKeys: ['kind', 'challenge', 'response'] },
    ),
  ),
});

it('round-trips the content of checklists, and uploads no id and no phase or kind that version 1 rejects', () => {
  fc.assert(
    fc.property(fc.array(contentArbitrary, { minLength: 1, maxLength: 3 }), (contents) => {
      const json = JSON.stringify(
        createShare(contents.map((content) => createChecklist(content, () => 'private-id', 0))),
      );
      expect(json).not.toMatch(
        new RegExp(`private-id|"kind":"link"|"phase":"(${OPTIONAL_PHASES.join('|')})"`),
      );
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

it('gives a version 1 share the phase that its title names', () => {
  expect(getSharedChecklists({ title: 'Descent', phase: 'before-landing', items: [] })[0].phase).toBe(
    'descent',
  );
});
