import { getLogTotals, planRestore } from '@chockmark/core/backup/restore/restorePlan';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import { readFileSync } from 'node:fs';

import { openBackup, restoreBackup } from '@/features/backup/services/restoreBackup';
import {
  editFlights,
  mergeStoredFlights,
  saveFlight,
  splitStoredFlight,
} from '@/features/logbook/services/flightOperations';
import { createTrackFiles } from './recordedLog';
import { createTestAircraft } from './seedDatabase';
import {
  copyDiskImage,
  createBackupFile,
  createDiskImage,
  EMPTY_DISK,
  launchTestRuntime,
  readDiskData,
  restoreFile,
  startRecording,
} from './testRuntime';

const aircraft = createTestAircraft({ tailNumber: 'D-EABC' });
const circuits = createDuskCircuits({ id: 'circuits', trackPath: 'tracks/circuits.track' });
const nextLeg = createTestFlight({
  id: 'next-leg',
  depIdent: 'EDDM',
  arrIdent: 'EDMA',
  blockOff: '2026-10-17T17:55:00.000Z',
  blockOn: '2026-10-17T18:30:00.000Z',
  trackPath: 'tracks/next-leg.track',
});

async function launchRuntimeWithBackup() {
  const flights = [circuits, nextLeg];
  const disk = await createDiskImage({ aircraft: [aircraft], flights }, createTrackFiles(flights));
  const runtime = await launchTestRuntime(disk);
  const readStoredData = () => readDiskData(copyDiskImage(runtime.services));
  return { disk, runtime, readStoredData, backupFile: await createBackupFile(runtime) };
}

describe('entries that were merged or split after the backup', () => {
  it.each([
    ['merge', (runtime) => mergeStoredFlights(runtime, [circuits, nextLeg]), 'local'],
    ['split', (runtime) => splitStoredFlight(runtime, circuits, 1), 'local'],
    ['split', (runtime) => splitStoredFlight(runtime, circuits, 1), 'backup'],
  ])('counts no landing twice after a %s (case %#)', async (_name, editLog, source) => {
    const { runtime, backupFile, readStoredData } = await launchRuntimeWithBackup();
    await editLog(runtime);
    const expectedData = await readStoredData();
    const plan = await restoreFile(runtime, backupFile, { 'flight/circuits': source });
    expect(plan.flightChanges.skipped).toHaveLength(1);
    expect(await readStoredData()).toEqual(expectedData);
    expect(getLogTotals(plan.result).landingCount).toBe(4);
  });

  it('undoes a merge, with both tracks, if the backup is chosen', async () => {
    const { disk, runtime, backupFile, readStoredData } = await launchRuntimeWithBackup();
    await mergeStoredFlights(runtime, [circuits, nextLeg]);
    disk.files.forEach((_, path) => runtime.services.fileStore.files.delete(path));
    await restoreFile(runtime, backupFile, { 'flight/circuits': 'backup' });
    expect(await readStoredData()).toEqual(await readDiskData(disk));
    expect(runtime.services.fileStore.files).toEqual(disk.files);
  });
});

it('carries later edits back and forth between two stores without a question', async () => {
  const { runtime: firstRuntime, backupFile } = await launchRuntimeWithBackup();
  const secondRuntime = await launchTestRuntime();
  await restoreFile(secondRuntime, backupFile);
  for (const [source, target, remarks] of [
    [firstRuntime, secondRuntime, 'Gusty'],
    [secondRuntime, firstRuntime, 'Calm'],
    [firstRuntime, secondRuntime, ''],
  ]) {
    await editFlights(source, [nextLeg], (flight) => ({ ...flight, remarks }));
    const plan = await restoreFile(target, await createBackupFile(source));
    expect(plan.differences).toMatchObject([{ source: 'backup', isConflict: false }]);
    expect(await restoreFile(target, backupFile)).toMatchObject({ hasChanges: false });
  }
});

it('keeps an edit against a backup of format version 1 without a question', async () => {
  const backupFile = createPickedFile('backup.zip', readFileSync(`${__dirname}/fixtures/backup-v1.zip`));
  const runtime = await launchTestRuntime();
  const { flights } = (await restoreFile(runtime, backupFile)).result;
  await editFlights(runtime, flights, (flight) => ({ ...flight, landingCount: 9 }));
  expect(await restoreFile(runtime, backupFile)).toMatchObject({
    hasChanges: false,
    differences: flights.map(() => ({ source: 'local', isConflict: false })),
  });
});

it('recovers a track file that the phone has lost', async () => {
  const { disk, runtime, backupFile } = await launchRuntimeWithBackup();
  runtime.services.fileStore.files.delete(circuits.trackPath);
  expect((await openBackup(runtime, backupFile)).recoverableFileCount).toBe(1);
  await restoreFile(runtime, backupFile);
  expect(runtime.services.fileStore.files).toEqual(disk.files);
});

it('backs up an entry whose track file is missing, and no file without a record', async () => {
  const { runtime } = await launchRuntimeWithBackup();
  const { files } = runtime.services.fileStore;
  files.delete(circuits.trackPath);
  for (const path of ['tracks/deleted.track', 'recordings/run.track', 'outbox/mail.json'])
    files.set(path, new Uint8Array(1));
  const { backup } = await openBackup(runtime, await createBackupFile(runtime));
  expect(backup.data.flights).toEqual([nextLeg, circuits]);
  expect(backup.filePaths).toEqual([nextLeg.trackPath]);
});

it('backs up but does not restore while a flight is running', async () => {
  const { runtime } = await launchRuntimeWithBackup();
  await startRecording(runtime, aircraft.id);
  await expect(restoreFile(runtime, await createBackupFile(runtime))).rejects.toThrow(
    'End the running flight',
  );
});

it('refuses a plan that predates an edit', async () => {
  const { runtime, backupFile, readStoredData } = await launchRuntimeWithBackup();
  const openedBackup = await openBackup(runtime, backupFile);
  await saveFlight(runtime, { stored: nextLeg, flight: { ...nextLeg, remarks: 'Edited' } });
  await expect(
    restoreBackup(runtime, openedBackup, planRestore(openedBackup.comparison, {})),
  ).rejects.toThrow('changed since this preview');
  expect((await readStoredData()).flights[0].remarks).toBe('Edited');
});

it('leaves nothing behind when it is cancelled after writing files', async () => {
  const runtime = await launchTestRuntime();
  const openedBackup = await openBackup(runtime, (await launchRuntimeWithBackup()).backupFile);
  const result = restoreBackup(runtime, openedBackup, planRestore(openedBackup.comparison, {}), async () => {
    if (runtime.services.fileStore.files.size === 2) throw new Error('cancelled');
  });
  await expect(result).rejects.toThrow('cancelled');
  expect(copyDiskImage(runtime.services)).toEqual(EMPTY_DISK);
});
