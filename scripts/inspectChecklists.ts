import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { readChecklistFile } from '@chockmark/core/checklists/formats/readChecklists';

/** Returns what the app's importer reads, and lists the lines that it skips on standard error. */
export function inspectChecklists(bytes: Uint8Array, fileName: string): { checklists: ChecklistContent[] } {
  const { checklists, skippedLines } = readChecklistFile(bytes, fileName);
  for (const { lineNumber, reason, text } of skippedLines) {
    console.error(`Line ${lineNumber} not imported. ${reason}: ${text}`);
  }
  return { checklists: checklists.map(({ title, phase, items }) => ({ title, phase, items })) };
}
