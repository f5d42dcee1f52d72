import { FORMAT_VERSION } from '@chockmark/core/migrations/migrateDocuments';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { DOCUMENT_NAMES, REPLICA_DIRECTORY } from '@/constants/storageKeys';
import type { FileStore } from '@/services/fileStore';
import { logServiceFailure } from '@/utils/errors';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import { createProgressReporter } from '@/utils/progressReporter';
import { parseRecord } from './recordCodec';
import { removeFiles } from './storedFiles';

const replicaIndexSchema = z.object({
  formatVersion: z.int(),
  generation: z.int(),
  documents: z.record(z.string(), z.object({ revision: z.int(), path: z.string(), byteCount: z.int() })),
});
export type ReplicaIndex = z.infer<typeof replicaIndexSchema>;

/** A committed document. Null stands for its removal. */
export type ReplicaUpdate = { text: string; revision: number } | null;

const INDEX_PATH_PREFIX = `${REPLICA_DIRECTORY}/index-`;

function getIndexPath({ generation }: ReplicaIndex): string {
  return `${INDEX_PATH_PREFIX}${generation}.json`;
}

function listPaths(index: ReplicaIndex): string[] {
  return [getIndexPath(index), ...Object.values(index.documents).map(({ path }) => path)];
}

/** The recording is left out, so that an in-flight checkpoint stays a single write. */
export function isReplicated(documentName: string): boolean {
  return documentName !== DOCUMENT_NAMES.recording;
}

/**
 * Copies the committed documents to files, because AsyncStorage on Android deletes its database after one
 * failed open. No referenced file is overwritten: a generation adds the changed documents, then its index.
 * The previous generation is kept, because the file API has no fsync and a power cut can truncate a new file.
 */
export class DocumentReplica {
  private readonly writeMutex = new Mutex();
  private pendingUpdates = new Map<string, ReplicaUpdate>();
  /** Newest first. */
  private indexes: ReplicaIndex[] = [];
  private storedPaths = new Set<string>();

  constructor(private readonly fileStore: FileStore) {}

  private readonly loadIndexes = memoizeSuccess(async () => {
    const paths = await this.fileStore.listFiles(REPLICA_DIRECTORY);
    const indexes: ReplicaIndex[] = [];
    for (const path of paths.filter((storedPath) => storedPath.startsWith(INDEX_PATH_PREFIX))) {
      const bytes = await this.fileStore.readFile(path);
      const index = bytes && parseRecord(new TextDecoder().decode(bytes), replicaIndexSchema);
      if (index) indexes.push(index);
    }
    this.indexes = indexes.sort((first, second) => second.generation - first.generation);
    this.storedPaths = new Set(paths);
  });

  async readIndex(): Promise<ReplicaIndex> {
    await this.loadIndexes();
    return this.indexes[0] ?? { formatVersion: FORMAT_VERSION, generation: 0, documents: {} };
  }

  /** Returns the newest complete copy of the document `name`, or null if there is none. */
  readText(name: string): Promise<string | null> {
    return this.writeMutex.runExclusive(async () => {
      await this.loadIndexes();
      for (const { path, byteCount } of this.indexes.flatMap(({ documents }) => documents[name] ?? [])) {
        const bytes = await this.fileStore.readFile(path);
        if (bytes?.length === byteCount) return new TextDecoder().decode(bytes);
      }
      return null;
    });
  }

  /** Never rejects. Updates whose write fails are written together with the next ones. */
  async applyUpdates(updates: ReadonlyMap<string, ReplicaUpdate>): Promise<void> {
    if (updates.size === 0) return;
    updates.forEach((update, name) => this.pendingUpdates.set(name, update));
    await this.writeMutex.runExclusive(async () => {
      const batch = this.pendingUpdates;
      this.pendingUpdates = new Map();
      try {
        if (batch.size > 0) await this.writeGeneration(batch);
      } catch (error) {
        this.pendingUpdates = new Map([...batch, ...this.pendingUpdates]);
        logServiceFailure(`Replica write of ${batch.size} documents`, error);
      }
    });
  }

  private async writeGeneration(updates: ReadonlyMap<string, ReplicaUpdate>): Promise<void> {
    const previousIndex = await this.readIndex();
    const retainedPaths = new Set(listPaths(previousIndex));
    await removeFiles(
      this.fileStore,
      [...this.storedPaths].filter((path) => !retainedPaths.has(path)),
    );
    this.storedPaths = retainedPaths;

    const generation = previousIndex.generation + 1;
    const documents = Object.fromEntries(
      Object.entries(previousIndex.documents).filter(([name]) => !updates.has(name)),
    );
    const yieldIfDue = createProgressReporter();
    for (const [updateIndex, [name, update]] of [...updates].entries()) {
      if (update) {
        const path = `${REPLICA_DIRECTORY}/${generation}-${updateIndex}.jsonl`;
        documents[name] = {
          revision: update.revision,
          path,
          byteCount: await this.writeText(path, update.text),
        };
      }
      await yieldIfDue(updateIndex / updates.size);
    }
    const index = { formatVersion: FORMAT_VERSION, generation, documents };
    await this.writeText(getIndexPath(index), JSON.stringify(index));
    this.indexes = [index, previousIndex];
  }

  /** Returns the number of bytes written. */
  private async writeText(path: string, text: string): Promise<number> {
    const bytes = new TextEncoder().encode(text);
    this.storedPaths.add(path);
    await this.fileStore.writeFile(path, bytes);
    return bytes.length;
  }
}
