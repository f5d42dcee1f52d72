import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { createBaseRuntime } from '@/runtime/baseRuntime';
import { createFailure } from '@/services/backendFailures';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import { updateRecords } from '@/storage/records';
import { shareChecklists } from './shareChecklists';

const aircraft = createTestAircraft();
const checklistsDocument = getChecklistsDocument(aircraft.id);

async function createFixture() {
  const services = createFakeServices({ keyValueStore: await createSeededStore({ aircraft: [aircraft] }) });
  const runtime = createBaseRuntime(services);
  await runtime.waitUntilDatabaseOpen();
  const readChecklists = () => runtime.database.readRecords(checklistsDocument);
  return {
    runtime,
    backend: services.backend,
    readChecklists,
    readStoredCodes: async () => (await readChecklists()).flatMap(({ sharedCode }) => sharedCode ?? []),
    shareFirstChecklists: async (count: number) =>
      shareChecklists(runtime, aircraft.id, (await readChecklists()).slice(0, count)),
  };
}

it('reuses the code of an unchanged checklist without a request', async () => {
  const { backend, shareFirstChecklists } = await createFixture();
  expect(await shareFirstChecklists(1)).toEqual({ ok: true, value: 'AAAAAAAA' });
  backend.failure = createFailure('unreachable');
  expect(await shareFirstChecklists(1)).toEqual({ ok: true, value: 'AAAAAAAA' });
});

it('neither reuses nor replaces the code of one checklist for a set', async () => {
  const { readStoredCodes, shareFirstChecklists } = await createFixture();
  await shareFirstChecklists(1);
  expect(await shareFirstChecklists(2)).toEqual({ ok: true, value: 'AAAAAAAB' });
  expect(await readStoredCodes()).toEqual(['AAAAAAAA']);
});

it('stores no code after a failure', async () => {
  const { backend, readStoredCodes, shareFirstChecklists } = await createFixture();
  backend.failure = createFailure('timeout');
  expect(await shareFirstChecklists(1)).toBe(backend.failure);
  expect(await readStoredCodes()).toEqual([]);
});

it('stores no code on a checklist that differs from the uploaded one', async () => {
  const { runtime, readChecklists, readStoredCodes } = await createFixture();
  const staleChecklists = (await readChecklists()).slice(0, 1);
  await runtime.database.runTransaction((transaction) =>
    updateRecords(transaction, checklistsDocument, (checklists) =>
      checklists.map((checklist) => ({ ...checklist, items: [] })),
    ),
  );
  expect(await shareChecklists(runtime, aircraft.id, staleChecklists)).toMatchObject({ ok: true });
  expect(await readStoredCodes()).toEqual([]);
});
