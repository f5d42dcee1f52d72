import type { FileStore } from '@/services/fileStore';
import { concatenateBytes } from './concatenateBytes';

export interface MemoryFileStore extends FileStore {
  readonly files: Map<string, Uint8Array>;
  /** Runs before each write, append and removal. It throws to fail the operation. */
  beforeWrite: ((path: string) => void | Promise<void>) | null;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const store: MemoryFileStore = {
    files,
    beforeWrite: null,
    readFile: async (path) => files.get(path)?.slice() ?? null,
    async writeFile(path, bytes) {
      await store.beforeWrite?.(path);
      files.set(path, new Uint8Array(bytes));
    },
    async appendFile(path, bytes) {
      await store.beforeWrite?.(path);
      files.set(path, concatenateBytes([files.get(path) ?? new Uint8Array(), bytes]));
    },
    async removeFile(path) {
      await store.beforeWrite?.(path);
      files.delete(path);
    },
    listFiles: async (directory) => filterPathsInDirectory([...files.keys()], directory),
    getFileUri: async (path) => (files.has(path) ? `memory:///${path}` : null),
  };
  return store;
}

/** Returns the `paths` that are direct children of `directory`. */
export function filterPathsInDirectory(paths: readonly string[], directory: string): string[] {
  const prefix = directory.endsWith('/') ? directory : `${directory}/`;
  return paths.filter((path) => path.startsWith(prefix) && !path.includes('/', prefix.length));
}
