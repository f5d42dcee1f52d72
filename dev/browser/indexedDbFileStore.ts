import { concatenateBytes } from '@chockmark/test/fakes/concatenateBytes';
import { filterPathsInDirectory } from '@chockmark/test/fakes/memoryFileStore';
import { createStore, del, get, keys, update } from 'idb-keyval';

import type { FileStore } from '@/services/fileStore';

type StoredBytes = Uint8Array<ArrayBuffer>;

/** `beforeWrite` throws to fail a write or an append. */
export function createIndexedDbFileStore(beforeWrite: () => void): FileStore {
  const store = createStore('chockmark-files', 'files');
  const objectUrls = new Map<string, string>();

  async function updateFile(path: string, getChunks: (content: Uint8Array) => Uint8Array[]): Promise<void> {
    beforeWrite();
    await update<StoredBytes>(
      path,
      (content) => concatenateBytes(getChunks(content ?? new Uint8Array())),
      store,
    );
    objectUrls.delete(path);
  }

  return {
    readFile: async (path) => (await get<StoredBytes>(path, store)) ?? null,
    writeFile: (path, bytes) => updateFile(path, () => [bytes]),
    appendFile: (path, bytes) => updateFile(path, (content) => [content, bytes]),
    async removeFile(path) {
      await del(path, store);
      objectUrls.delete(path);
    },
    listFiles: async (directory) => filterPathsInDirectory(await keys<string>(store), directory),
    async getFileUri(path) {
      const bytes = objectUrls.has(path) ? undefined : await get<StoredBytes>(path, store);
      if (bytes) objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
      return objectUrls.get(path) ?? null;
    },
  };
}
