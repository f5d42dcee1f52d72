import type { ReportProgress } from '@chockmark/core/progress';
import { BYTES_PER_MEGABYTE } from '@chockmark/core/text/fileSize';

import type { ParsedFile } from './checklistImport';

export const MAX_TEXT_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;

/** A file or pasted text. For pasted text, `fileName` and `bytes` are empty. */
export interface ChecklistInput {
  fileName: string;
  bytes: Uint8Array;
  /** Returns the content with LF line endings. Throws an InputError if it is not text. */
  getText: () => string;
}

export type ChecklistReader = (reportProgress?: ReportProgress) => ParsedFile | Promise<ParsedFile>;

export interface ChecklistFormat {
  /** Displayed in the list of accepted formats. */
  label: string;
  maxByteCount: number;
  /** Returns a reader if the content of `source` has this format, and otherwise null. */
  findReader: (source: ChecklistInput) => ChecklistReader | null;
}
