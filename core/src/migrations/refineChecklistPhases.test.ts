import { checklistSchema } from '@chockmark/core/checklists/checklist';

import { migrateDocuments } from './migrateDocuments';
import { refineChecklistPhases } from './refineChecklistPhases';

function migrateRecord(record) {
  const documents = new Map([['checklists/aircraft-1', [record]]]);
  return migrateDocuments(documents, 1, [refineChecklistPhases]).get('checklists/aircraft-1')[0];
}

it.each([
  ['Descent', 'before-landing', 'descent'],
  ['8. DESCENT CHECKLIST', 'cruise', 'descent'],
  ['Sinkflug', 'before-landing', 'descent'],
  ['Final approach', 'before-landing', 'final'],
  ['Finals', 'before-landing', 'final'],
  ['Go-around / balked landing', 'before-landing', 'go-around'],
  ['Durchstarten', 'after-landing', 'go-around'],
  ['V-speeds', 'before-start', 'reference'],
  ['Descent / Before landing', 'before-landing', 'before-landing'],
  ['Cruise and descent', 'cruise', 'cruise'],
  ['Final checks', 'before-take-off', 'before-take-off'],
  ['Take-off speeds', 'before-take-off', 'before-take-off'],
  ['Go-around', 'emergency', 'emergency'],
])('gives "%s", stored as %s, the phase %s', (title, phase, expectedPhase) => {
  const version1Record = {
    id: 'id-1',
    title,
    phase,
    items: [{ id: 'id-2', kind: 'check', challenge: 'Power', response: 'Set' }],
    sharedCode: 'K7M2Q9XA',
    updatedAt: '2026-05-02T09:00:00.000Z',
  };
  const migratedRecord = migrateRecord(version1Record);
  expect(checklistSchema.parse(migratedRecord)).toEqual({ ...version1Record, phase: expectedPhase });
  expect(migrateRecord(migratedRecord)).toEqual(migratedRecord);
});
