import { InputError } from '@chockmark/core/errors';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_LIMITS } from './backupLimits';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const INDEX_NAME = 'chockmark-backup.json';
const FLIGHTS_NAME = 'flights/2026-10.json';
const data = {
  settings: DEFAULT_SETTINGS,
  aircraft: [createTestAircraft({ photoPath: 'photos/a.jpg' })],
  checklistsByAircraftId: new Map(),
  userAirfields: [],
  flights: [createTestFlight({ trackPath: 'tracks/a.track' })],
  unreadableLinesByDocument: new Map([['aircraft', ['{"id":']]]),
};
const files = { 'photos/a.jpg': Uint8Array.of(0xff, 0xd8, 0xff), 'tracks/a.track': Uint8Array.of(1, 2, 3) };

async function createArchive(fileContents = files) {
  const chunks = [];
  const readFile = async (path) => fileContents[path];
  const content = {
    data,
    history: [],
    createdMs: Date.UTC(2026, 10, 1),
    filePaths: Object.keys(fileContents),
    readFile,
  };
  await writeBackup(content, (chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

async function createCompressedArchive(fileContents = files) {
  return Buffer.from(zipSync(unzipSync(await createArchive(fileContents)), { mtime: '2026-11-01' }));
}

async function readArchive(bytes) {
  const backup = await readBackup(createPickedFile('backup.zip', Uint8Array.from(bytes)));
  const fileEntries = await Promise.all(
    backup.filePaths.map(async (path) => [path, await backup.readFile(path)]),
  );
  return { data: backup.data, files: Object.fromEntries(fileEntries) };
}

async function editArchive(name, editValue, additionalEntries = {}) {
  const entries = unzipSync(await createArchive());
  const editedBytes = strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(entries[name])))));
  return zipSync({ ...entries, ...additionalEntries, [name]: Uint8Array.from(editedBytes) });
}

/** Overwrites the uncompressed size in the central directory record of `name`. */
function setDeclaredSize(archive, name, size) {
  archive.writeUInt32LE(size, archive.lastIndexOf(name) - 46 + 24);
  return archive;
}

it('round-trips files that span several inflate steps', async () => {
  const [noise] = fc.sample(fc.uint8Array({ minLength: 150_000, maxLength: 150_000 }), {
    numRuns: 1,
    unbiased: true,
  });
  for (const content of [noise, noise.map((byte) => byte % 7)]) {
    const { files: readFiles } = await readArchive(
      await createCompressedArchive({ 'tracks/a.track': content }),
    );
    expect(Buffer.compare(readFiles['tracks/a.track'], content)).toBe(0);
  }
});

it('reads a backup that a file manager unpacked and compressed again', async () => {
  const archive = zipSync({
    __MACOSX: { [`._${INDEX_NAME}`]: new Uint8Array(9) },
    'chockmark-backup 2': { ...unzipSync(await createArchive()), '.DS_Store': new Uint8Array(9) },
  });
  expect(await readArchive(archive)).toEqual({ data, files });
});

it('refuses every truncation as incomplete', async () => {
  const archive = await createArchive();
  for (let length = 0; length < archive.length; length++) {
    await expect(readArchive(archive.subarray(0, length))).rejects.toThrow('incomplete');
  }
});

it.each([createArchive, createCompressedArchive])(
  'refuses a change to any byte, or returns the original content (%p)',
  async (createBytes) => {
    const archive = await createBytes();
    for (let offset = 0; offset < archive.length; offset++) {
      const damaged = Buffer.from(archive);
      damaged[offset] ^= 1 << (offset % 8);
      const result = await readArchive(damaged).catch((error) => error);
      if (!(result instanceof InputError)) expect(result).toEqual({ data, files });
    }
  },
);

it.each([
  ['a CSV file', strToU8('Date,Tail number\n2026-05-02,D-EABC\n'), 'This file is not a Chockmark backup'],
  ['a PDF', strToU8('%PDF-1.7'), 'This file is a PDF, not a Chockmark backup'],
  ['another ZIP archive', zipSync({ 'notes.txt': new Uint8Array(3) }), 'This file is not a Chockmark backup'],
])('refuses %s', async (_description, bytes, expectedMessage) => {
  await expect(readArchive(bytes)).rejects.toThrow(expectedMessage);
});

it.each([
  [INDEX_NAME, () => ({ formatVersion: 99 }), 'newer version of Chockmark'],
  [INDEX_NAME, (index) => ({ ...index, entryNames: ['flights/2026-09.json'] }), '2026-09.json is missing'],
  [INDEX_NAME, (index) => ({ ...index, entryNames: ['tracks/../x'] }), 'does not belong in a backup'],
  [FLIGHTS_NAME, ([flight]) => [{ ...flight, date: 'soon' }], 'invalid date'],
  [FLIGHTS_NAME, ([flight]) => [flight, flight], 'a record twice'],
  [FLIGHTS_NAME, ([flight]) => [{ ...flight, trackPath: 'tracks/../outbox/a.json' }], 'invalid trackPath'],
  ['aircraft.json', ([aircraft]) => [{ ...aircraft, photoPath: '/photos/a.jpg' }], 'invalid photoPath'],
  ['aircraft.json', ([aircraft]) => [{ ...aircraft, id: 'a:1\n' }], 'invalid id'],
  ['unreadable.json', () => [{ documentName: 'run', line: '' }], 'invalid documentName'],
])('refuses invalid content of %s (case %#)', async (name, editValue, expectedMessage) => {
  const archive = await editArchive(name, editValue, { 'tracks/../x': new Uint8Array(1) });
  await expect(readArchive(archive)).rejects.toThrow(expectedMessage);
});

describe('limits', () => {
  const { fileSize, entrySize } = BACKUP_LIMITS;

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    await expect(readBackup({ sizeBytes: fileSize.max + 1, readBytes })).rejects.toThrow('limit: 2000 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('applies the entry size limit to writing and reading', async () => {
    await expect(createArchive({ 'photos/a.jpg': new Uint8Array(entrySize.max + 1) })).rejects.toThrow(
      'limit: 32 MB',
    );
    const archive = setDeclaredSize(await createArchive(), 'tracks/a.track', entrySize.max + 1);
    await expect(readArchive(archive)).rejects.toThrow('limit: 32 MB');
  });

  it('refuses an entry that expands beyond its declared size', async () => {
    const archive = await createCompressedArchive({ 'tracks/a.track': new Uint8Array(1_000_000) });
    await expect(readArchive(setDeclaredSize(archive, 'tracks/a.track', 10))).rejects.toThrow('damaged');
  });

  it('refuses a declared total beyond the decompressed size limit', async () => {
    const names = Array.from({ length: 251 }, (_, index) => `tracks/${index}.track`);
    const archive = await createArchive(Object.fromEntries(names.map((name) => [name, new Uint8Array(1)])));
    names.forEach((name) => setDeclaredSize(archive, name, entrySize.max));
    await expect(readArchive(archive)).rejects.toThrow('limit: 8000 MB');
  });

  it('refuses too many entries', async () => {
    const archive = await createArchive();
    archive.writeUInt16LE(65_001, archive.length - 12);
    await expect(readArchive(archive)).rejects.toThrow('limit: 65000');
  });
});
