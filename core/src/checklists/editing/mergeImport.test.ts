import { CHECKLIST_PHASES, createChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import fc from 'fast-check';

import { revertChange } from './library';
import { findReplacementCandidates, mergeImport } from './mergeImport';

let idCount = 0;
const storeContent = (content) => createChecklist(content, () => String(++idCount), 0);
const createOwnChecklist = (title, phase) =>
  storeContent({ title, phase, items: [{ kind: 'check', challenge: 'Own item', response: 'Set' }] });
const TEMPLATE_LIBRARY = getTemplateOrDefault().checklists.map(storeContent);

function getDefaultsByTitle(library, ...incoming) {
  return Object.fromEntries(
    findReplacementCandidates(library, incoming).map(({ checklist, isReplacedByDefault }) => [
      checklist.title,
      isReplacedByDefault,
    ]),
  );
}

it.each([
  ['BEFORE TAKEOFF CHECKLIST', 'before-take-off', { 'Before take-off': true, 'Line-up': false }],
  ['Oxygen', 'cruise', { Cruise: false }],
  ['Passenger briefing', 'before-start', { 'Before start': false, 'Engine start': false }],
  ['ENGINE FIRE', 'emergency', { 'Engine fire': true }],
  ['Ditching', 'emergency', {}],
  ['Shutdown', 'emergency', {}],
])('proposes which template checklists %p replaces', (title, phase, expected) => {
  expect(getDefaultsByTitle(TEMPLATE_LIBRARY, createOwnChecklist(title, phase))).toEqual(expected);
});

it('lets a set replace the templates of its recognised phases by default', () => {
  const defaults = getDefaultsByTitle(
    TEMPLATE_LIBRARY,
    createOwnChecklist('Anlassen', 'before-start'),
    createOwnChecklist('Rollen', 'before-taxi'),
    { ...createOwnChecklist('Funk', 'cruise'), isPhaseRecognized: false },
    createOwnChecklist('Anflug', 'before-landing'),
    createOwnChecklist('Abstellen', 'shutdown'),
  );
  expect(defaults).toEqual({
    'Before start': true,
    'Engine start': true,
    'Before taxi': true,
    Cruise: false,
    'Before landing': true,
    Shutdown: true,
  });
});

it('replaces a checklist that the pilot wrote by default only with an identical one', () => {
  const own = createOwnChecklist('Cruise', 'cruise');
  expect(getDefaultsByTitle([own], { ...own, items: [] })).toEqual({ Cruise: false });
  expect(getDefaultsByTitle([own], storeContent(own))).toEqual({ Cruise: true });
});

it('puts a checklist at the position of the replaced one with its title', () => {
  const imported = createOwnChecklist('ENGINE START', 'before-start');
  const replaced = TEMPLATE_LIBRARY.find(({ title }) => title === 'Engine start');
  expect(mergeImport(TEMPLATE_LIBRARY, [imported], new Set([replaced.id]))).toEqual(
    TEMPLATE_LIBRARY.map((stored) => (stored === replaced ? imported : stored)),
  );
});

it('puts imported checklists before the kept template checklists of their phase, reversibly', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...CHECKLIST_PHASES)),
      fc.subarray(TEMPLATE_LIBRARY),
      (phases, replaced) => {
        const imported = phases.map((phase, index) => createOwnChecklist(`Own ${index}`, phase));
        const merged = mergeImport(TEMPLATE_LIBRARY, imported, new Set(replaced.map(({ id }) => id)));
        const remaining = [...imported, ...TEMPLATE_LIBRARY.filter((stored) => !replaced.includes(stored))];
        expect(merged).toEqual(
          CHECKLIST_PHASES.flatMap((phase) => remaining.filter((checklist) => checklist.phase === phase)),
        );
        expect(revertChange(merged, { before: TEMPLATE_LIBRARY, after: merged })).toEqual(TEMPLATE_LIBRARY);
      },
    ),
  );
});
