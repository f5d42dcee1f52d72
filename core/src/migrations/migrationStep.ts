import type { z } from 'zod';

/** Unvalidated records by document name, such as `aircraft` or `flights/2026-05`. */
export type StoredDocuments = ReadonlyMap<string, readonly unknown[]>;

/** The part of a document name before the slash. `run` holds the recording. */
export type DocumentKind =
  'settings' | 'aircraft' | 'airfields' | 'checklists' | 'flights' | 'run' | 'outbox';

export interface MigrationContext {
  /** The part of the document name after the slash: an aircraft id, a month, or ''. */
  documentKey: string;
  /** All documents as the previous step left them. A backup has no `run` and no `outbox`. */
  documents: StoredDocuments;
}

export interface MigrationStep<OldRecord = unknown> {
  /** The format version that introduced the change. */
  formatVersion: number;
  documentKind: DocumentKind;
  /** Selects the records to migrate. It must keep unknown keys, and must not depend on the current schemas. */
  schema: z.ZodType<OldRecord>;
  /**
   * Returns the records that replace `record`. The step must be idempotent, because a store whose
   * manifest is lost passes through all steps again.
   */
  migrateRecord(record: OldRecord, context: MigrationContext): unknown[];
}
