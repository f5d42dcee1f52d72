import type { DurationFormat } from '@chockmark/core/time/duration';

export type DataSource = 'local' | 'backup';

export type Versions<Item> = Record<DataSource, Item>;

/** A value that differs, as the pilot reads it. An empty text means that the version has none. */
export interface ChangedValue extends Versions<string> {
  label: string;
}

export interface Decision {
  source: DataSource;
  /** True if both versions may hold edits, so that the pilot is asked. */
  isConflict: boolean;
}

/** A record that the store and the backup have in different versions. */
export interface Difference extends Decision {
  key: string;
  title: string;
  changedValues: ChangedValue[];
  advice?: string;
}

/** The pilot's choices by `Difference.key`. A difference without one takes its default. */
export type RestoreChoices = Readonly<Record<string, DataSource>>;

export interface Ancestry {
  histories: Versions<ReadonlySet<string>>;
  /** True if the store wrote or has already restored this backup. */
  isBackupKnown: boolean;
  /** Ids that both sides have. It is empty for a store that was set up independently of the backup. */
  sharedIds: ReadonlySet<string>;
}

export interface RestoreContext extends Ancestry {
  durationFormat: DurationFormat;
  /** Lists `difference` in the preview, and returns the pilot's choice or else its `source`. */
  resolveDifference(difference: Difference): DataSource;
}

export const CONFLICT: Decision = { source: 'local', isConflict: true };

export function mapVersions<Item, Result>(
  { local, backup }: Versions<Item>,
  mapItem: (item: Item) => Result,
): Versions<Result> {
  return { local: mapItem(local), backup: mapItem(backup) };
}

/** Decides for the version that is edited. Returns null if both or neither are. */
export function preferEdited(isEdited: Versions<boolean>): Decision | null {
  return isEdited.local === isEdited.backup
    ? null
    : { source: isEdited.local ? 'local' : 'backup', isConflict: false };
}

/** Decides for the version that descends from the other. Returns null if the histories show no descent. */
export function preferDescendant(
  { histories, isBackupKnown }: Ancestry,
  fingerprints: Versions<string>,
): Decision | null {
  const local = histories.local.has(fingerprints.backup);
  const backup = histories.backup.has(fingerprints.local);
  // An edit that was taken back makes each version an ancestor of the other.
  return local && backup ? { source: 'local', isConflict: !isBackupKnown } : preferEdited({ local, backup });
}
