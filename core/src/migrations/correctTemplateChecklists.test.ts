import { checklistSchema } from '@chockmark/core/checklists/checklist';
import { isContentEqual } from '@chockmark/core/checklists/editing/compareContent';
import { getTemplates } from '@chockmark/core/checklists/templates';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { correctTemplateChecklists } from './correctTemplateChecklists';
import { migrateDocuments } from './migrateDocuments';

/** The checklists of each template as version 1 stored them, by template id. */
const VERSION_1_RECORDS = JSON.parse(
  gunzipSync(
    readFileSync(path.join(__dirname, '../../../test/storage/fixtures/templates-v1.json.gz')),
  ).toString(),
);

function migrateRecords(records) {
  const documents = migrateDocuments(new Map([['checklists/a', records]]), 1, [correctTemplateChecklists]);
  return documents.get('checklists/a')!.map((record) => checklistSchema.parse(record));
}

function findRecord(templateId, title) {
  return VERSION_1_RECORDS[templateId].find((record) => record.title === title);
}

describe.each(getTemplates().map((template) => [template.id, template.checklists]))(
  'template %s',
  (id, expectedChecklists) => {
    const checklists = migrateRecords(VERSION_1_RECORDS[id]);

    it('gives the checklists of the current template, with unique ids', () => {
      expect(checklists).toHaveLength(expectedChecklists.length);
      expect(
        expectedChecklists.filter(
          (expected) => !checklists.some((checklist) => isContentEqual(checklist, expected)),
        ),
      ).toEqual([]);
      const ids = checklists
        .flatMap((checklist) => [checklist, ...checklist.items])
        .map((record) => record.id);
      expect(new Set(ids).size).toBe(ids.length);
    });

    it('is idempotent', () => expect(migrateRecords(checklists)).toEqual(checklists));
  },
);

it.each([
  ['title', (record) => ({ title: `${record.title}!` })],
  ['phase', () => ({ phase: 'cruise' })],
  ['item order', (record) => ({ items: [...record.items].reverse() })],
  [
    'response',
    (record) => ({
      items: record.items.map((item, index) => (index === 1 ? { ...item, response: 'ICO' } : item)),
    }),
  ],
])('leaves a checklist with an edited %s unchanged', (_, getChanges) => {
  const record = findRecord('single-engine', 'Engine fire');
  const editedRecord = { ...record, ...getChanges(record) };
  expect(migrateRecords([editedRecord])).toEqual([editedRecord]);
});

it('keeps the ids of a checklist and its unchanged items, and drops its outdated share code', () => {
  const record = { ...findRecord('single-engine', 'After take-off'), sharedCode: 'K7M2Q9XA' };
  const [checklist] = migrateRecords([record]);
  expect(checklist).toMatchObject({ id: record.id, items: record.items, sharedCode: null });
  expect(checklist.items[0].speedName).toBe('climb');
});

it("adds no checklist beside the pilot's own one of that title or phase", () => {
  const record = findRecord('complex-single', 'Before landing');
  const ownRecords = [
    { ...record, id: 'own-1', title: 'DESCENT', items: [] },
    { ...record, id: 'own-2', title: 'Durchstarten', phase: 'go-around', items: [] },
  ];
  expect(migrateRecords([record, ...ownRecords]).map(({ title }) => title)).toEqual([
    'Before landing',
    'Final',
    'DESCENT',
    'Durchstarten',
  ]);
});
