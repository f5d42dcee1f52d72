import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { type CsvValue, writeCsv } from '@chockmark/core/csv/writeCsv';

/** The checklist number keeps checklists with equal titles apart. */
const HEADER = ['Checklist number', 'Checklist', 'Phase', 'Kind', 'Challenge', 'Response'];
const EMPTY_ITEM = { kind: '', challenge: '', response: '' };

/** Returns one row per item, and one for a checklist without items. `readChecklistFile` reads it back unchanged. */
export function writeChecklistCsv(checklists: readonly ChecklistContent[]): string {
  const rows = checklists.flatMap(({ title, phase, items }, checklistIndex) =>
    (items.length > 0 ? items : [EMPTY_ITEM]).map(({ kind, challenge, response }): CsvValue[] => [
      checklistIndex + 1,
      title,
      phase,
      kind,
      challenge,
      response,
    ]),
  );
  return writeCsv([HEADER, ...rows]);
}
