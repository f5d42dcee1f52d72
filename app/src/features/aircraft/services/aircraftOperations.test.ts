import { getAircraftFields } from '@chockmark/core/aircraft/aircraftForm';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { importChecklists } from '@/features/checklists/services/checklistOperations';
import { createRuntime } from '@/runtime/runtime';
import { aircraftDocument, getChecklistsDocument } from '@/storage/aircraftRepository';
import { readFlights } from '@/storage/flightRepository';
import { deleteAircraft, saveAircraft } from './aircraftOperations';
import { readLastFlownDates } from './lastFlownDates';

const AIRCRAFT = createTestAircraft();
const CONTENT = { title: 'Oxygen', phase: 'cruise', items: [] };

async function launchRuntime(flights = []) {
  const keyValueStore = await createSeededStore({ aircraft: [AIRCRAFT], flights });
  const runtime = createRuntime(createFakeServices({ keyValueStore }));
  await runtime.waitUntilReady();
  return runtime;
}

function savePhoto(runtime, photoChange) {
  return saveAircraft(runtime, { aircraftId: AIRCRAFT.id, fields: getAircraftFields(AIRCRAFT), photoChange });
}

it('keeps exactly the file of the current photo', async () => {
  const runtime = await launchRuntime();
  const { files } = runtime.services.fileStore;
  await savePhoto(runtime, { jpegBytes: Uint8Array.of(1) });
  await savePhoto(runtime, { jpegBytes: Uint8Array.of(2) });
  const { photoPath } = await savePhoto(runtime, 'keep');
  expect([...files]).toEqual([[photoPath, Uint8Array.of(2)]]);
  expect(await savePhoto(runtime, 'remove')).toEqual(AIRCRAFT);
  expect(files.size).toBe(0);
});

it('keeps the previous photo if the new one cannot be written', async () => {
  const runtime = await launchRuntime();
  const saved = await savePhoto(runtime, { jpegBytes: Uint8Array.of(1) });
  runtime.services.fileStore.beforeWrite = () => Promise.reject(new Error('ENOSPC'));
  await expect(savePhoto(runtime, { jpegBytes: Uint8Array.of(2) })).rejects.toThrow(
    'The photo could not be saved',
  );
  expect(await runtime.database.readRecords(aircraftDocument)).toEqual([saved]);
});

it('deletes the checklists and photo of an aircraft, and keeps its flights', async () => {
  const flight = createTestFlight({ aircraftId: AIRCRAFT.id, tailNumber: AIRCRAFT.tailNumber });
  const runtime = await launchRuntime([flight]);
  await savePhoto(runtime, { jpegBytes: Uint8Array.of(1) });
  await deleteAircraft(runtime, AIRCRAFT.id);
  await expect(importChecklists(runtime, AIRCRAFT.id, [CONTENT], 'add')).rejects.toThrow('has been deleted');
  expect(await runtime.database.readRecords(aircraftDocument)).toEqual([]);
  expect(runtime.database.listDocumentNames()).not.toContain(getChecklistsDocument(AIRCRAFT.id).name);
  expect(runtime.services.fileStore.files.size).toBe(0);
  expect(await readFlights(runtime.database)).toEqual([flight]);
});

it('refuses to delete an aircraft until its flight has ended', async () => {
  const runtime = await launchRuntime();
  await runtime.recorder.startRecording(AIRCRAFT.id);
  await expect(deleteAircraft(runtime, AIRCRAFT.id)).rejects.toThrow('End the flight');
  await runtime.recorder.endRecording();
  await expect(deleteAircraft(runtime, AIRCRAFT.id)).resolves.toBeUndefined();
});

it('imports nothing if the aircraft would exceed the checklist limit', async () => {
  const runtime = await launchRuntime();
  const readLibrary = () => runtime.database.readRecords(getChecklistsDocument(AIRCRAFT.id));
  const library = await readLibrary();
  await expect(importChecklists(runtime, AIRCRAFT.id, Array(200).fill(CONTENT), 'add')).rejects.toThrow(
    'The limit is 200',
  );
  expect(await readLibrary()).toBe(library);
});

it('returns the last flown date of each aircraft', async () => {
  const dates = ['2026-01-05', '2026-02-05', '2026-03-05', '2026-04-05', '2026-05-05', '2026-05-20'];
  const runtime = await launchRuntime(
    dates.map((date, index) =>
      createTestFlight({ id: date, date, aircraftId: index === 0 ? 'sold' : AIRCRAFT.id }),
    ),
  );
  expect([...(await readLastFlownDates(runtime.database, 'utc'))]).toEqual([
    [AIRCRAFT.id, '2026-05-20'],
    ['sold', '2026-01-05'],
  ]);
});

it('returns the last flown date as the log displays it', async () => {
  const times = { date: '2026-04-10', blockOff: '2026-04-10T02:30:00Z', utcOffsetMinutes: -300 };
  const { database } = await launchRuntime([createTestFlight({ ...times, aircraftId: AIRCRAFT.id })]);
  expect((await readLastFlownDates(database, 'local')).get(AIRCRAFT.id)).toBe('2026-04-09');
});
