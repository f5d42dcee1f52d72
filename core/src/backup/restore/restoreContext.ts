export type DataSource = 'local' | 'backup';

/** Something that the local data and the backup both have, in different versions. The pilot chooses one. */
export interface Difference {
  key: string;
  title: string;
  details: string[];
  source: DataSource;
}

/** The pilot's choices by `Difference.key`. A difference without one takes its default. */
export type RestoreChoices = Readonly<Record<string, DataSource>>;

export interface RestoreContext {
  /** False on a phone that was set up independently of the backup, so that they share no record id. */
  hasCommonHistory: boolean;
  /** Lists the difference in the preview, and returns the version to use. */
  resolveDifference(difference: Omit<Difference, 'source'>, defaultSource: DataSource): DataSource;
}
