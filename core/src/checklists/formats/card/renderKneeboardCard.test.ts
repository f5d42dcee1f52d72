import { CHECKLIST_PHASES, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import { getTemplates } from '@chockmark/core/checklists/templates';
import fc from 'fast-check';

import { paginateCard } from './paginateCard';
import { renderKneeboardCard } from './renderKneeboardCard';

function renderCardText(checklists) {
  const aircraft = { tailNumber: 'N1', type: '', speeds: { approach: 65 }, speedUnit: 'kt' };
  return renderKneeboardCard({ aircraft, checklists, printDate: '' }).replace(/(<[^>]+>|&nbsp;|\s)+/g, ' ');
}

describe('renderKneeboardCard', () => {
  it('prints stars, speeds, links, and a phase that the title does not name', () => {
    const items = [
      { kind: 'check', challenge: 'Gear', response: 'Down', isStarred: true },
      { kind: 'check', challenge: 'Speed', response: '', speedName: 'approach' },
      { kind: 'link', challenge: 'If unstable', response: 'Go-around' },
    ];
    expect(renderCardText([{ title: 'Gate', phase: 'final', items }])).toContain(
      'Gate Final Gear ★ Down Speed 65 kt » If unstable Go-around',
    );
  });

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
  it('places every item once, in the given order, with emergencies on pages of their own', () => {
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
          .sort((a, b) => Number(a.phase === 'emergency') - Number(b.phase === 'emergency'))
          .flatMap(({ phase, items }) =>
            items.map((item) => ({ ...item, isEmergency: phase === 'emergency' })),
          );
        expect(placedItems).toMatchObject(expectedItems);
      }),
      { numRuns: 30 },
    );
  });

  it('divides no emergency checklist of a template', () => {
    const pages = getTemplates().flatMap(({ checklists }) => paginateCard(checklists));
    const blocks = pages.filter((page) => page.isEmergency).flatMap((page) => page.columns.flat());
    expect(blocks.length).toBeGreaterThan(0);
    expect(blocks.filter(({ hasNextPart }) => hasNextPart)).toEqual([]);
  });

  it('marks both parts of a checklist that is taller than a column', () => {
    const items = Array(60).fill({ kind: 'check', challenge: 'Fuel', response: 'ON' });
    expect(renderCardText([{ title: 'Taxi', phase: 'before-taxi', items }])).toMatch(
      /Continues in the next column Taxi \(continued\) Fuel/,
    );
  });
});
