import type { ImportDraft, SourceLine } from '@chockmark/core/checklists/formats/checklistImport';

import { buildOutline } from './buildOutline';
import { joinWrappedLines } from './joinWrappedLines';
import { scanLines } from './scanLines';

/** Reads checklists as pilots type them or copy them from a PDF. `sourceLines` includes the blank lines. */
export function readPlainText(sourceLines: readonly SourceLine[]): ImportDraft {
  const { lines, skippedLines } = scanLines(sourceLines);
  return { checklists: buildOutline(joinWrappedLines(lines)), skippedLines };
}
