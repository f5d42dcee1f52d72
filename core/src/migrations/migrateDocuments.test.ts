import { z } from 'zod';

import { migrateDocuments } from './migrateDocuments';

const steps = [
  {
    formatVersion: 2,
    documentKind: 'aircraft',
    schema: z.looseObject({ registration: z.string() }),
    migrateRecord: ({ registration, ...record }) => [{ ...record, tailNumber: registration }],
  },
  {
    formatVersion: 3,
    documentKind: 'checklists',
    schema: z.looseObject({ title: z.string() }),
    migrateRecord: (record, { documentKey, documents }) => {
      const { tailNumber } = documents.get('aircraft').find(({ id }) => id === documentKey);
      return record.title.split('/').map((title) => ({ ...record, title, tailNumber }));
    },
  },
];

const documents = new Map([
  ['checklists/a', [{ title: 'Taxi/Run-up', phase: 'before-taxi' }, { title: 7 }, [1, 2]]],
  ['aircraft', [{ id: 'a', registration: 'D-EABC' }]],
  ['settings', [{ title: 'a/b' }]],
]);

it('applies the steps in order, and keeps unknown fields and unmatched records', () => {
  expect(Object.fromEntries(migrateDocuments(documents, 1, steps))).toEqual({
    'checklists/a': [
      { title: 'Taxi', phase: 'before-taxi', tailNumber: 'D-EABC' },
      { title: 'Run-up', phase: 'before-taxi', tailNumber: 'D-EABC' },
      { title: 7 },
      [1, 2],
    ],
    aircraft: [{ id: 'a', tailNumber: 'D-EABC' }],
    settings: [{ title: 'a/b' }],
  });
});

it('skips the steps up to the stored format version', () => {
  expect(migrateDocuments(documents, 2, steps).get('aircraft')).toBe(documents.get('aircraft'));
  expect(migrateDocuments(documents, 3, steps)).toBe(documents);
});
