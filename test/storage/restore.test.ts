import { getLogTotals, planRestore } from '@chockmark/core/backup/restore/restorePlan';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';

import { openBackup, restoreBackup } from '@/features/backup/services/restoreBackup';
import { mergeEntries, saveEntry, splitEntry } from '@/features/flight-log/services/entryOperations';
import { createTrackFiles } from './recordedLog';
import { createTestAircraft } from './seedDatabase';
import {
  copyDiskImage,
  createBackupFile,
  createDiskImage,
  EMPTY_DISK,
  launchPhone,
  readDiskData,
  restoreFile,
  startFlight,
} from './testPhone';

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

async function launchBackedUpPhone() {
  const flights = [circuits, nextLeg];
  const disk = await createDiskImage({ aircraft: [aircraft], flights }, createTrackFiles(flights));
  const phone = await launchPhone(disk);
  const readStoredData = () => readDiskData(copyDiskImage(phone.services));
  return { disk, phone, readStoredData, backupFile: await createBackupFile(phone) };
}

describe('entries that were merged or split after the backup', () => {
  it.each([
    ['merge', (phone) => mergeEntries(phone, [circuits, nextLeg]), 'phone'],
    ['split', (phone) => splitEntry(phone, circuits, 1), 'phone'],
    ['split', (phone) => splitEntry(phone, circuits, 1), 'backup'],
  ])('counts no landing twice after a %s (case %#)', async (_name, editLog, source) => {
    const { phone, backupFile, readStoredData } = await launchBackedUpPhone();
    await editLog(phone);
    const expectedData = await readStoredData();
    const plan = await restoreFile(phone, backupFile, { flights: source });
    expect(plan.flightChanges.skipped).toHaveLength(1);
    expect(await readStoredData()).toEqual(expectedData);
    expect(getLogTotals(plan.result).landingCount).toBe(4);
  });

  it('undoes a merge, with both tracks, if the backup is chosen', async () => {
    const { disk, phone, backupFile, readStoredData } = await launchBackedUpPhone();
    await mergeEntries(phone, [circuits, nextLeg]);
    disk.files.forEach((_, path) => phone.services.fileStore.files.delete(path));
    await restoreFile(phone, backupFile, { flights: 'backup' });
    expect(await readStoredData()).toEqual(await readDiskData(disk));
    expect(phone.services.fileStore.files).toEqual(disk.files);
  });
});

it('recovers a track file that the phone has lost', async () => {
  const { disk, phone, backupFile } = await launchBackedUpPhone();
  phone.services.fileStore.files.delete(circuits.trackPath);
  expect((await openBackup(phone, backupFile)).recoverableFileCount).toBe(1);
  await restoreFile(phone, backupFile);
  expect(phone.services.fileStore.files).toEqual(disk.files);
});

it('backs up an entry whose track file is missing, and no file without a record', async () => {
  const { phone } = await launchBackedUpPhone();
  const { files } = phone.services.fileStore;
  files.delete(circuits.trackPath);
  for (const path of ['tracks/deleted.track', 'recordings/run.track', 'outbox/mail.json'])
    files.set(path, new Uint8Array(1));
  const { backup } = await openBackup(phone, await createBackupFile(phone));
  expect(backup.data.flights).toEqual([nextLeg, circuits]);
  expect(backup.filePaths).toEqual([nextLeg.trackPath]);
});

it('backs up but does not restore while a flight is running', async () => {
  const { phone } = await launchBackedUpPhone();
  await startFlight(phone, aircraft.id);
  await expect(restoreFile(phone, await createBackupFile(phone))).rejects.toThrow('End the running flight');
});

it('refuses a plan that predates an edit', async () => {
  const { phone, backupFile, readStoredData } = await launchBackedUpPhone();
  const openedBackup = await openBackup(phone, backupFile);
  await saveEntry(phone, { stored: nextLeg, flight: { ...nextLeg, remarks: 'Edited' } });
  await expect(restoreBackup(phone, openedBackup, planRestore(openedBackup.comparison, {}))).rejects.toThrow(
    'changed since this preview',
  );
  expect((await readStoredData()).flights[0].remarks).toBe('Edited');
});

it('leaves nothing behind when it is cancelled after writing files', async () => {
  const phone = await launchPhone();
  const openedBackup = await openBackup(phone, (await launchBackedUpPhone()).backupFile);
  const result = restoreBackup(phone, openedBackup, planRestore(openedBackup.comparison, {}), async () => {
    if (phone.services.fileStore.files.size === 2) throw new Error('cancelled');
  });
  await expect(result).rejects.toThrow('cancelled');
  expect(copyDiskImage(phone.services)).toEqual(EMPTY_DISK);
});
