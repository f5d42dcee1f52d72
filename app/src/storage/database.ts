import { InputError } from '@chockmark/core/errors';
import type { Totals } from '@chockmark/core/logbook/totals';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../services/clock/clock';
import type { KeyValueStore } from '../services/key-value/keyValueStore';
import { type DocumentChange, DocumentStore } from './documentStore';
import {
  type DocumentContent,
  type DocumentDefinition,
  parseDocument,
  serializeDocument,
} from './recordCodec';

export const WRITE_RETRY_INTERVAL_MS = 5000;

export interface DatabaseReader {
  readRecords<Item>(document: DocumentDefinition<Item>): Promise<readonly Item[]>;
  listDocumentNames(): string[];
}

export interface Transaction extends DatabaseReader {
  /** Replaces the records of `document`. An empty list removes it. */
  writeRecords<Item>(document: DocumentDefinition<Item>, records: readonly Item[]): Promise<void>;
  /** Runs `cleanup`, such as removing a file, once the transaction is stored. Its failure is ignored. */
  addCleanup(cleanup: () => Promise<void>): void;
}

export interface TransactionOptions {
  /**
   * `retry` keeps the change in memory, reports `hasUnsavedChanges` and writes it later.
   * `reject` drops it and throws; bulk operations use it so that they cannot block smaller writes.
   */
  onWriteFailure: 'retry' | 'reject';
}

export interface DatabaseState {
  /** Documents that have been read, by name. */
  contents: Readonly<Record<string, DocumentContent>>;
  /** Subtotals of every month of flights, read or not, by document name. */
  subtotals: Readonly<Record<string, Totals>>;
  hasUnsavedChanges: boolean;
}

interface ChangeSet {
  changes: Map<string, DocumentChange & { content: DocumentContent }>;
  cleanups: (() => Promise<void>)[];
}

function mergeChangeSets(...changeSets: ChangeSet[]): ChangeSet {
  return {
    changes: new Map(changeSets.flatMap(({ changes }) => [...changes])),
    cleanups: changeSets.flatMap(({ cleanups }) => cleanups),
  };
}

/** Validated documents that are read on demand, cached in `store`, and changed in serialised transactions. */
export class Database implements DatabaseReader {
  readonly store = createStore<DatabaseState>(() => ({
    contents: {},
    subtotals: {},
    hasUnsavedChanges: false,
  }));
  private readonly documentStore: DocumentStore;
  private readonly mutex = new Mutex();
  private readonly activeReads = new Map<string, Promise<DocumentContent>>();
  private unsaved = mergeChangeSets();
  private cancelRetry: (() => void) | null = null;

  constructor(
    keyValueStore: KeyValueStore,
    private readonly clock: Clock,
  ) {
    this.documentStore = new DocumentStore(keyValueStore);
  }

  async loadManifest(): Promise<void> {
    await this.documentStore.loadManifest();
    this.store.setState({ subtotals: this.getSubtotals() });
  }

  async readRecords<Item>(document: DocumentDefinition<Item>): Promise<readonly Item[]> {
    return (await this.readContent(document)).records;
  }

  listDocumentNames(): string[] {
    return [...this.getEntries(this.unsaved).keys()];
  }

  /** Applies every write of `operation`, or none if it throws. `operation` must not start another transaction. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    options: TransactionOptions = { onWriteFailure: 'retry' },
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const changeSet = mergeChangeSets();
      const result = await operation(this.createTransaction(changeSet));
      if (options.onWriteFailure === 'retry') {
        this.unsaved = mergeChangeSets(this.unsaved, changeSet);
        this.publishChanges(changeSet);
        await this.storeChanges(this.unsaved);
      } else if (await this.storeChanges(mergeChangeSets(this.unsaved, changeSet))) {
        this.publishChanges(changeSet);
      } else {
        throw new InputError(
          'The phone could not save this, so nothing was changed. Free some storage and try again.',
        );
      }
      return result;
    });
  }

  async retryUnsavedChanges(): Promise<void> {
    await this.mutex.runExclusive(() => this.storeChanges(this.unsaved));
  }

  private createTransaction(changeSet: ChangeSet): Transaction {
    const readContent = async <Item>(document: DocumentDefinition<Item>): Promise<DocumentContent<Item>> =>
      (changeSet.changes.get(document.name)?.content as DocumentContent<Item> | undefined) ??
      this.readContent(document);
    return {
      readRecords: async (document) => (await readContent(document)).records,
      listDocumentNames: () => [...this.getEntries(mergeChangeSets(this.unsaved, changeSet)).keys()],
      writeRecords: async (document, records) => {
        const content = { ...(await readContent(document)), records };
        const text = serializeDocument(document, content);
        changeSet.changes.set(document.name, { content, text, totals: document.getTotals?.(records) });
      },
      addCleanup: (cleanup) => changeSet.cleanups.push(cleanup),
    };
  }

  private async readContent<Item>(document: DocumentDefinition<Item>): Promise<DocumentContent<Item>> {
    const { name } = document;
    const known = this.store.getState().contents[name] ?? this.activeReads.get(name);
    if (known) return (await known) as DocumentContent<Item>;
    const read = this.loadContent(document).finally(() => this.activeReads.delete(name));
    this.activeReads.set(name, read);
    return read;
  }

  private async loadContent<Item>(document: DocumentDefinition<Item>): Promise<DocumentContent<Item>> {
    const text = await this.documentStore.readText(document.name);
    const content = text === null ? { records: [], unreadableLines: [] } : parseDocument(document, text);
    this.store.setState(({ contents }) => ({ contents: { ...contents, [document.name]: content } }));
    return content;
  }

  /** Returns the manifest entries as they are after `changeSet`, by document name. */
  private getEntries(changeSet: ChangeSet): Map<string, { totals?: Totals }> {
    const entries = new Map<string, { totals?: Totals }>(Object.entries(this.documentStore.getEntries()));
    for (const [name, change] of changeSet.changes) {
      if (change.text === null) entries.delete(name);
      else entries.set(name, change);
    }
    return entries;
  }

  private getSubtotals(): DatabaseState['subtotals'] {
    const subtotals: Record<string, Totals> = {};
    for (const [name, { totals }] of this.getEntries(this.unsaved)) {
      if (totals) subtotals[name] = totals;
    }
    return subtotals;
  }

  private publishChanges({ changes }: ChangeSet): void {
    const state = this.store.getState();
    const contents = { ...state.contents };
    for (const [name, { content }] of changes) contents[name] = content;
    const changesTotals = [...changes.values()].some(({ totals }) => totals);
    this.store.setState({ contents, subtotals: changesTotals ? this.getSubtotals() : state.subtotals });
  }

  /** Writes `changeSet`, which includes all unsaved changes. Returns false if the write fails. */
  private async storeChanges(changeSet: ChangeSet): Promise<boolean> {
    try {
      await this.documentStore.commitChanges(changeSet.changes);
      this.unsaved = mergeChangeSets();
      await Promise.allSettled(changeSet.cleanups.map((cleanup) => cleanup()));
      return true;
    } catch (error) {
      console.warn(`Storage write of ${changeSet.changes.size} documents failed`, error);
      return false;
    } finally {
      this.updateRetrySchedule();
    }
  }

  private updateRetrySchedule(): void {
    const hasUnsavedChanges = this.unsaved.changes.size > 0;
    if (hasUnsavedChanges !== this.store.getState().hasUnsavedChanges)
      this.store.setState({ hasUnsavedChanges });
    this.cancelRetry?.();
    this.cancelRetry = null;
    if (!hasUnsavedChanges) return;
    const retryTimeMs = this.clock.getNowMs() + WRITE_RETRY_INTERVAL_MS;
    this.cancelRetry = this.clock.subscribeToTicks(() => {
      if (this.clock.getNowMs() >= retryTimeMs && !this.mutex.isLocked()) void this.retryUnsavedChanges();
    });
  }
}

/** Returns the cached records of `document`, or undefined if it has not been read yet. */
export function selectRecords<Item>(
  state: DatabaseState,
  document: DocumentDefinition<Item>,
): readonly Item[] | undefined {
  return state.contents[document.name]?.records as readonly Item[] | undefined;
}
