import type { BackupData } from '@chockmark/core/backup/backupData';
import type { RestoreChoices } from '@chockmark/core/backup/restore/restoreContext';
import { planRestore, type RestorePlan } from '@chockmark/core/backup/restore/restorePlan';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createFakeServices, type FakeServices } from '@chockmark/test/fakes/fakeServices';

import { openBackup, restoreBackup } from '@/features/backup/services/restoreBackup';
import { shareBackup } from '@/features/backup/services/shareBackup';
import { type BaseRuntime, createBaseRuntime } from '@/runtime/baseRuntime';
import { Recorder } from '@/runtime/recorder/recorder';
import type { PickedFile } from '@/services/fileExchange';
import { createSnapshot } from '@/storage/snapshot';
import { createSeededStore, type SeedData } from './seedDatabase';

/** Everything that outlives the process. */
export interface DiskImage {
  entries: ReadonlyMap<string, string>;
  files: ReadonlyMap<string, Uint8Array>;
  replicaFiles?: ReadonlyMap<string, Uint8Array>;
}

export interface TestRuntime extends BaseRuntime {
  services: FakeServices;
}

export const EMPTY_DISK: DiskImage = { entries: new Map(), files: new Map(), replicaFiles: new Map() };

export async function createDiskImage(
  seedData: SeedData,
  files: DiskImage['files'] = new Map(),
): Promise<DiskImage> {
  return { entries: (await createSeededStore(seedData)).entries, files };
}

type TextsByName = Record<string, string>;

export function parseDiskFixture(fixture: {
  entries: TextsByName;
  files: TextsByName;
  replicaFiles?: TextsByName;
}): DiskImage {
  const encodeFiles = (texts: TextsByName = {}): DiskImage['files'] =>
    new Map(Object.entries(texts).map(([path, text]) => [path, Buffer.from(text)]));
  return {
    entries: new Map(Object.entries(fixture.entries)),
    files: encodeFiles(fixture.files),
    replicaFiles: encodeFiles(fixture.replicaFiles),
  };
}

export function copyDiskImage({ keyValueStore, fileStore, replicaStore }: FakeServices): DiskImage {
  return {
    entries: new Map(keyValueStore.entries),
    files: new Map(fileStore.files),
    replicaFiles: new Map(replicaStore.files),
  };
}

/** Returns services on a copy of `disk`. */
export function createDiskServices(disk: DiskImage, overrides?: Partial<FakeServices>): FakeServices {
  const services = createFakeServices(overrides);
  disk.entries.forEach((value, key) => services.keyValueStore.entries.set(key, value));
  disk.files.forEach((bytes, path) => services.fileStore.files.set(path, bytes));
  disk.replicaFiles?.forEach((bytes, path) => services.replicaStore.files.set(path, bytes));
  return services;
}

export async function launchTestRuntime(disk = EMPTY_DISK): Promise<TestRuntime> {
  const services = createDiskServices(disk);
  const runtime = createBaseRuntime(services);
  await runtime.waitUntilDatabaseOpen();
  return { ...runtime, services };
}

export function startRecording(runtime: TestRuntime, aircraftId: string): Promise<void> {
  return new Recorder(runtime).startRecording(aircraftId);
}

/** Returns the records that a launch on `disk` finds. */
export async function readDiskData(disk: DiskImage): Promise<BackupData> {
  return createSnapshot((await launchTestRuntime(disk)).database);
}

/** Returns a copy of `disk` in which `editText` has changed the stored text of one document. */
export function editStoredDocument(
  disk: DiskImage,
  name: string,
  editText: (text: string) => string,
): DiskImage {
  const entry = [...disk.entries].find(([key]) => key.includes(`:${name}:`));
  if (!entry) throw new RangeError(`disk has no document with the name ${name}`);
  return { ...disk, entries: new Map(disk.entries).set(entry[0], editText(entry[1])) };
}

export async function createBackupFile(runtime: TestRuntime): Promise<PickedFile> {
  await shareBackup(runtime);
  const sharedFile = runtime.services.fileExchange.sharedFiles.pop();
  if (!sharedFile) throw new Error('shareBackup shared no file');
  return createPickedFile(sharedFile.name, sharedFile.bytes);
}

export async function restoreFile(
  runtime: BaseRuntime,
  file: PickedFile,
  choices: RestoreChoices = {},
): Promise<RestorePlan> {
  const openedBackup = await openBackup(runtime, file);
  const plan = planRestore(openedBackup.comparison, choices);
  await restoreBackup(runtime, openedBackup, plan);
  return plan;
}
