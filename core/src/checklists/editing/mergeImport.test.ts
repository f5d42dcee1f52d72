import {
  CHECKLIST_PHASES,
  createChecklist,
  isEmergencyChecklist,
} from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import fc from 'fast-check';

import { revertChange } from './library';
import {
  getImportEffect,
  listForeignTemplateChecklists,
  mergeImport,
  proposeImportMode,
  replaceTemplateChecklists,
} from './mergeImport';

let idCount = 0;
const storeContent = (content) => createChecklist(content, () => String(++idCount), 0);
const createOwnChecklist = (title, phase, response = 'Set') =>
  storeContent({ title, phase, items: [{ kind: 'check', challenge: 'Own item', response }] });
const TEMPLATE_LIBRARY = getTemplateOrDefault().checklists.map(storeContent);
const CLUB_NORMALS = ['before-start', 'before-taxi', 'before-landing', 'shutdown'].map((phase) =>
  createOwnChecklist(`Club ${phase}`, phase),
);
const CLUB_EMERGENCIES = ['A', 'B', 'C', 'D'].map((title) => createOwnChecklist(title, 'emergency'));

it('proposes to replace only for a complete set', () => {
  const imports = [
    CLUB_NORMALS,
    CLUB_EMERGENCIES,
    CLUB_NORMALS.slice(1),
    [CLUB_NORMALS[0], ...CLUB_EMERGENCIES],
    [],
  ];
  expect(imports.map(proposeImportMode)).toEqual(['replace', 'replace', 'add', 'add', 'add']);
});

it('replaces one group at a time, so that two files make a set in either order', () => {
  for (const [first, second] of [
    [CLUB_NORMALS, CLUB_EMERGENCIES],
    [CLUB_EMERGENCIES, CLUB_NORMALS],
  ]) {
    expect(mergeImport(mergeImport(TEMPLATE_LIBRARY, first, 'replace'), second, 'replace')).toEqual([
      ...second,
      ...first,
    ]);
  }
});

it.each(['add', 'replace'])('leaves one list after a corrected import in %s mode', (mode) => {
  const [outdated, corrected] = ['60 kt', '65 kt'].map((speed) =>
    createOwnChecklist('Glide', 'emergency', speed),
  );
  expect(mergeImport([outdated], [corrected], mode)).toEqual([corrected]);
  expect(getImportEffect([outdated], [corrected], mode).removedOwn).toEqual([outdated]);
  expect(getImportEffect([outdated], [storeContent(outdated)], mode).removedOwn).toEqual([]);
});

it.each([
  ['BEFORE TAKEOFF CHECKLIST', 'before-take-off', ['Before take-off']],
  ['ENGINE FIRE', 'emergency', ['Engine fire']],
  ['Oxygen', 'cruise', []],
  ['Shutdown', 'emergency', []],
])('adding %p removes only a checklist of its title and group', (title, phase, expectedTitles) => {
  const { removedTemplates } = getImportEffect(TEMPLATE_LIBRARY, [createOwnChecklist(title, phase)], 'add');
  expect(removedTemplates.map((checklist) => checklist.title)).toEqual(expectedTitles);
});

it('puts a checklist at the index of the replaced one with its title', () => {
  const imported = createOwnChecklist('ENGINE START', 'before-start');
  expect(mergeImport(TEMPLATE_LIBRARY, [imported], 'add')).toEqual(
    TEMPLATE_LIBRARY.map((stored) => (stored.title === 'Engine start' ? imported : stored)),
  );
});

it('adds a complete set before, and a single checklist after, an edited checklist of its phase', () => {
  const edited = createOwnChecklist('Before landing', 'before-landing');
  const [start, taxi, landing, shutdown] = CLUB_NORMALS;
  expect(mergeImport([edited], CLUB_NORMALS, 'add')).toEqual([start, taxi, landing, edited, shutdown]);
  expect(mergeImport([edited], [landing], 'add')).toEqual([edited, landing]);
});

it('adds checklists before the template checklists of their phase, and either mode is reversible', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CHECKLIST_PHASES)), (phases) => {
      const imported = phases.map((phase, index) => createOwnChecklist(`Own ${index}`, phase));
      expect(mergeImport(TEMPLATE_LIBRARY, imported, 'add')).toEqual(
        CHECKLIST_PHASES.flatMap((phase) =>
          [...imported, ...TEMPLATE_LIBRARY].filter((checklist) => checklist.phase === phase),
        ),
      );
      for (const mode of ['add', 'replace']) {
        const after = mergeImport(TEMPLATE_LIBRARY, imported, mode);
        expect(after.filter((checklist) => !imported.includes(checklist))).toEqual(
          getImportEffect(TEMPLATE_LIBRARY, imported, mode).kept,
        );
        expect(revertChange(after, { before: TEMPLATE_LIBRARY, after })).toEqual(TEMPLATE_LIBRARY);
      }
    }),
  );
});

it('switches to the template of another category, and keeps the pilot’s own checklists', () => {
  const twinLibrary = getTemplateOrDefault('multi-engine').checklists.map(storeContent);
  const ownFire = createOwnChecklist('ENGINE FIRE', 'emergency');
  const library = [...CLUB_NORMALS, ownFire, ...TEMPLATE_LIBRARY.filter(isEmergencyChecklist)];
  expect(listForeignTemplateChecklists(library, twinLibrary)).not.toEqual([]);
  const switched = replaceTemplateChecklists(library, twinLibrary);
  expect(switched).toEqual([
    ...CLUB_NORMALS,
    ownFire,
    ...twinLibrary.filter(
      (checklist) => isEmergencyChecklist(checklist) && checklist.title !== 'Engine fire',
    ),
  ]);
  expect(listForeignTemplateChecklists(switched, twinLibrary)).toEqual([]);
  expect(replaceTemplateChecklists(TEMPLATE_LIBRARY, twinLibrary)).toEqual(twinLibrary);
});
