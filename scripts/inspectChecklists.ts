import {
  formatLineLocation,
  type ImportedChecklist,
} from '@chockmark/core/checklists/formats/checklistImport';
import { readChecklistFile } from '@chockmark/core/checklists/formats/readChecklists';

/** Returns what the app's importer proposes, and lists the lines that it skips on standard error. */
export async function inspectChecklists(
  bytes: Uint8Array,
  fileName: string,
): Promise<{ checklists: ImportedChecklist[] }> {
  const { checklists, skippedLines } = await readChecklistFile(bytes, fileName);
  for (const line of skippedLines) {
    console.error(`${formatLineLocation(line)} not imported. ${line.reason}: ${line.text}`);
  }
  return { checklists };
}
