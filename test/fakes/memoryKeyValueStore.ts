import type { KeyValueStore } from '@/services/appServices';

export interface MemoryKeyValueStore extends KeyValueStore {
  readonly entries: Map<string, string>;
  /**
   * Runs before each key is written, or removed (`value` is null). It throws to fail the write, or
   * returns a promise to delay it.
   */
  beforeWrite: ((key: string, value: string | null) => void | Promise<void>) | null;
}

export function createMemoryKeyValueStore(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryKeyValueStore {
  const entries = new Map(initialEntries);
  const store: MemoryKeyValueStore = {
    entries,
    beforeWrite: null,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      await store.beforeWrite?.(key, value);
      entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await store.beforeWrite?.(key, null);
        entries.delete(key);
      }
    },
  };
  return store;
}
