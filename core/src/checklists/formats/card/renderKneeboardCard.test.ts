import { CHECKLIST_PHASES, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import { getTemplates } from '@chockmark/core/checklists/templates';
import fc from 'fast-check';

import { paginateCard } from './paginateCard';
import { renderKneeboardCard } from './renderKneeboardCard';

describe('renderKneeboardCard', () => {
  it('escapes all text', () => {
    const text = '<img src=x>';
    const html = renderKneeboardCard({
      aircraft: { tailNumber: text, type: text },
      checklists: [
        { title: text, phase: 'cruise', items: [{ kind: 'check', challenge: text, response: text }] },
      ],
      printDate: text,
    });
    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(7);
  });

  it('refuses a card without items', () => {
    const checklists = [{ title: 'Taxi', phase: 'before-taxi', items: [] }];
    expect(() =>
      renderKneeboardCard({ aircraft: { tailNumber: 'N1', type: '' }, checklists, printDate: '' }),
    ).toThrow('nothing to print');
  });
});

describe('paginateCard', () => {
  it('places every item once, in flight order, with emergencies on pages of their own', () => {
    const itemArbitrary = fc.record({
      kind: fc.constantFrom(...ITEM_KINDS),
      challenge: fc.constantFrom('Fuel', 'Long text '.repeat(8), 'W'.repeat(1000)),
      response: fc.constant('ON'),
    });
    const checklistArbitrary = fc.record({
      title: fc.constant('Title'),
      phase: fc.constantFrom(...CHECKLIST_PHASES),
      items: fc.array(itemArbitrary),
    });
    fc.assert(
      fc.property(fc.array(checklistArbitrary), (checklists) => {
        const placedItems = paginateCard(checklists).flatMap(({ isEmergency, columns }) =>
          columns.flat().flatMap(({ items }) => items.map((item) => ({ ...item, isEmergency }))),
        );
        const expectedItems = [...checklists]
          .sort((a, b) => CHECKLIST_PHASES.indexOf(a.phase) - CHECKLIST_PHASES.indexOf(b.phase))
          .flatMap(({ phase, items }) =>
            items.map((item) => ({ ...item, isEmergency: phase === 'emergency' })),
          );
        expect(placedItems.filter(({ response }) => response === 'ON')).toEqual(expectedItems);
      }),
      { numRuns: 30 },
    );
  });

  it('divides no emergency checklist of a template', () => {
    const pages = getTemplates().flatMap(({ checklists }) => paginateCard(checklists));
    const blocks = pages.filter((page) => page.isEmergency).flatMap((page) => page.columns.flat());
    expect(blocks.length).toBeGreaterThan(0);
    expect(blocks.filter(({ title }) => title.endsWith('(continued)'))).toEqual([]);
  });

  it('marks both parts of a checklist that is taller than a column', () => {
    const items = Array(60).fill({ kind: 'check', challenge: 'Fuel', response: 'ON' });
    const [firstPart, secondPart] = paginateCard([
      { title: 'Taxi', phase: 'before-taxi', items },
    ])[0].columns.flat();
    expect(firstPart.items.at(-1).challenge).toBe('Continues in the next column');
    expect(secondPart.title).toBe('Taxi (continued)');
  });
});
