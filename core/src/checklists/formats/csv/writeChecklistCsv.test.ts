import { SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import { CHECKLIST_PHASES, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import { readChecklistFile } from '@chockmark/core/checklists/formats/readChecklists';
import { getTemplates } from '@chockmark/core/checklists/templates';
import fc from 'fast-check';

import { writeChecklistCsv } from './writeChecklistCsv';

const textArbitrary = fc
  .array(
    fc.constantFrom(...'aZ1°✈=+-@\'",;|\t\n <', 'NOTE: ', ' .... ', 'Checklist', 'Engine fire', '|---'),
    { maxLength: 6 },
  )
  .map((parts) => parts.join('').trim());
const itemArbitrary = fc
  .record(
    {
      kind: fc.constantFrom(...ITEM_KINDS),
      challenge: textArbitrary,
      response: textArbitrary,
      isStarred: fc.constant(true),
      speedName: fc.constantFrom(...SPEED_NAMES),
    },
    { requiredKeys: ['kind', 'challenge', 'response'] },
  )
  .filter(({ challenge, response }) => challenge + response !== '');
const checklistArbitrary = fc.record({
  title: fc.oneof(fc.constant('Taxi'), textArbitrary.filter(Boolean)),
  phase: fc.constantFrom(...CHECKLIST_PHASES),
  items: fc.array(itemArbitrary, { maxLength: 4 }),
});

async function expectRoundTrip(checklists) {
  const bytes = Buffer.from(writeChecklistCsv(checklists));
  expect(await readChecklistFile(bytes, 'export.csv')).toMatchObject({ checklists, skippedLines: [] });
}

describe('writeChecklistCsv', () => {
  it('writes one row per item, without formulas', () => {
    const items = [{ kind: 'check', challenge: 'Flaps', response: '-6°' }];
    expect(writeChecklistCsv([{ title: 'Cruise', phase: 'cruise', items }])).toBe(
      '\uFEFFChecklist number,Checklist,Phase,Kind,Challenge,Response,Starred,Aircraft speed\r\n1,Cruise,cruise,check,Flaps,"\'-6°",,\r\n',
    );
  });

  it('writes any checklists so that they import unchanged', async () => {
    await fc.assert(fc.asyncProperty(fc.array(checklistArbitrary, { minLength: 1 }), expectRoundTrip), {
      numRuns: 300,
    });
  });

  it('writes every template so that it imports unchanged', async () => {
    for (const { checklists } of getTemplates()) await expectRoundTrip(checklists);
  });
});
