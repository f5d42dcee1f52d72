import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { expoFileExchange } from './expoFileExchange';
import { expoFileStore } from './fileStore';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

async function readStoredBytes(path) {
  return [...(await expoFileStore.readFile(path))!];
}

function readSharedFile() {
  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  return { name: file.name, bytes: [...file.bytesSync()] };
}

describe('expoFileStore', () => {
  it('creates the directory, appends, replaces, lists and removes', async () => {
    await expoFileStore.appendFile('tracks/1.bin', Uint8Array.of(1, 2));
    await expoFileStore.appendFile('tracks/1.bin', Uint8Array.of(3));
    expect(await readStoredBytes('tracks/1.bin')).toEqual([1, 2, 3]);
    await expoFileStore.writeFile('tracks/1.bin', Uint8Array.of(4));
    expect(await readStoredBytes('tracks/1.bin')).toEqual([4]);
    expect(await expoFileStore.listFiles('tracks')).toEqual(['tracks/1.bin']);
    expect(await expoFileStore.getFileUri('tracks/1.bin')).toBe(`${Paths.document.uri}tracks/1.bin`);
    await expoFileStore.removeFile('tracks/1.bin');
    expect(await expoFileStore.listFiles('tracks')).toEqual([]);
  });

  it('tolerates a missing file or directory', async () => {
    await expoFileStore.removeFile('missing/1.jpg');
    expect(await expoFileStore.readFile('missing/1.jpg')).toBeNull();
    expect(await expoFileStore.getFileUri('missing/1.jpg')).toBeNull();
    expect(await expoFileStore.listFiles('missing')).toEqual([]);
  });

  it('keeps the old content if a write fails after truncating', async () => {
    await expoFileStore.writeFile('photos/1.jpg', Uint8Array.of(1));
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
      this.create({ overwrite: true });
      throw new Error('ENOSPC');
    });
    await expect(expoFileStore.writeFile('photos/1.jpg', Uint8Array.of(2))).rejects.toThrow('ENOSPC');
    expect(await readStoredBytes('photos/1.jpg')).toEqual([1]);
  });

  it('rejects a path outside the document directory', async () => {
    await expect(expoFileStore.writeFile('photos/../../1.jpg', Uint8Array.of(1))).rejects.toThrow(RangeError);
  });
});

describe('expoFileExchange', () => {
  it('returns null if the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFileExchange.pickFile()).toBeNull();
  });

  it('reads a range of the picked file, which keeps its original name', async () => {
    const { uri } = createCacheFile('3f2a.csv', [1, 2, 3, 4]);
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Log.csv' }] });
    const file = await expoFileExchange.pickFile();
    expect(file).toMatchObject({ name: 'Log.csv', sizeBytes: 4 });
    expect([...(await file!.readBytes(2, 10))]).toEqual([3, 4]);
  });

  it('shares all chunks under a name without path delimiters', async () => {
    await expoFileExchange.shareFile({
      name: 'D-ABCD 1/2 #3 [4].csv',
      mimeType: 'text/csv',
      writeContent: async (writeChunk) => [1, 2].forEach((byte) => writeChunk(Uint8Array.of(byte))),
    });
    expect(readSharedFile()).toEqual({ name: 'D-ABCD 1-2 -3 -4-.csv', bytes: [1, 2] });
  });

  it('shares a PDF with the requested page size and name', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: createCacheFile('9c1d.pdf', [7]).uri });
    await expoFileExchange.sharePdf({
      name: 'Log.pdf',
      html: '<p>Log</p>',
      pageSize: { width: 842, height: 595, margin: 22 },
    });
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Log</p>',
      width: 842,
      height: 595,
      margins: { top: 22, right: 22, bottom: 22, left: 22 },
      textZoom: 100,
    });
    expect(readSharedFile()).toEqual({ name: 'Log.pdf', bytes: [7] });
  });
});

describe('incoming files', () => {
  function createSourceFile(uri, bytes) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(Uint8Array.from(bytes));
    return file;
  }

  /** Returns the name and bytes of the files in each call of the listener. */
  async function receiveFiles({ launchUrl = null, eventUrl = null }) {
    const remove = jest.fn();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
    const addEventListener = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove });
    const deliveries = [];
    const unsubscribe = expoFileExchange.subscribeToIncomingFiles((files) => deliveries.push(files));
    if (eventUrl) addEventListener.mock.lastCall[1]({ url: eventUrl });
    await Promise.resolve();
    unsubscribe();
    expect(remove).toHaveBeenCalled();
    const describeFile = async (file) => [file.name, ...(await file.readBytes(0, file.sizeBytes))];
    return Promise.all(deliveries.map(async (files) => Promise.all((await files).map(describeFile))));
  }

  it('iOS: delivers the file that launched the app, and deletes it from the inbox', async () => {
    const source = createSourceFile(`${Paths.document.uri}Inbox/Club%20C172.pdf`, [1, 2]);
    expect(await receiveFiles({ launchUrl: source.uri })).toEqual([[['Club C172.pdf', 1, 2]]]);
    expect(source.exists).toBe(false);
  });

  it('deletes no file outside the inbox', async () => {
    const source = createSourceFile(`${Paths.document.uri}photos/2.jpg`, [1]);
    await receiveFiles({ eventUrl: source.uri });
    expect(source.exists).toBe(true);
  });

  it.each([
    ['content://documents/document/primary%3ADownload%2Flog.csv', 'log.csv'],
    ['content://mail/attachments/0.1', 'Shared file'],
  ])('Android: copies the viewed file %s', async (uri, expectedName) => {
    createSourceFile(uri, [3]);
    expect(await receiveFiles({ eventUrl: uri })).toEqual([[[expectedName, 3]]]);
  });

  it('Android: delivers the files of the share sheet together, without shared text or links', async () => {
    const uris = [4, 5].map((byte) => createSourceFile(`content://map/tracks/${byte}.gpx`, [byte]).uri);
    getSharedPayloads.mockReturnValue([...uris, 'https://example.com/a.gpx'].map((value) => ({ value })));
    expect(await receiveFiles({ eventUrl: 'chockmark://expo-sharing' })).toEqual([
      [
        ['4.gpx', 4],
        ['5.gpx', 5],
      ],
    ]);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  it('ignores a share code link, and rejects for a missing file', async () => {
    expect(await receiveFiles({ launchUrl: 'chockmark://import/K7M2Q9XA' })).toEqual([]);
    await expect(receiveFiles({ eventUrl: 'content://mail/expired' })).rejects.toThrow('does not exist');
  });
});
