import { groupItems } from '@chockmark/core/groupItems';

import type { DataSource, Versions } from './restoreContext';

export interface MergeCounts {
  addedCount: number;
  /** Records that both have, equal or not. */
  matchedCount: number;
  localOnlyCount: number;
}

export interface RecordMerge<Item> {
  records: readonly Item[];
  counts: MergeCounts;
}

/** Returns the local record for each backup record that has one, trying each key in turn. A record matches once. */
export function matchRecords<Item>(
  localRecords: readonly Item[],
  backupRecords: readonly Item[],
  ...keyGetters: ((record: Item) => string)[]
): Map<Item, Item> {
  const matches = new Map<Item, Item>();
  for (const getKey of keyGetters) {
    const candidatesByKey = groupItems(filterLocalOnly(localRecords, matches).reverse(), getKey);
    for (const record of backupRecords) {
      const match = matches.get(record) ?? candidatesByKey.get(getKey(record))?.pop();
      if (match) matches.set(record, match);
    }
  }
  return matches;
}

export function filterLocalOnly<Item>(
  localRecords: readonly Item[],
  matches: ReadonlyMap<Item, Item>,
): Item[] {
  const matchedRecords = new Set(matches.values());
  return localRecords.filter((record) => !matchedRecords.has(record));
}

export function getId({ id }: { id: string }): string {
  return id;
}

/** Returns the local records, each match in its selected version, followed by those only in the backup. */
export function mergeRecords<Item>(
  localRecords: readonly Item[],
  backupRecords: readonly Item[],
  matches: ReadonlyMap<Item, Item>,
  selectSource: (versions: Versions<Item>) => DataSource,
): RecordMerge<Item> {
  const versions = new Map(
    [...matches].map(([backup, local]) => [local, { local, backup }[selectSource({ local, backup })]]),
  );
  const addedRecords = backupRecords.filter((record) => !matches.has(record));
  return {
    records: [...localRecords.map((record) => versions.get(record) ?? record), ...addedRecords],
    counts: {
      addedCount: addedRecords.length,
      matchedCount: matches.size,
      localOnlyCount: localRecords.length - matches.size,
    },
  };
}
