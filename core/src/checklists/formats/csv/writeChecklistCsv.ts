import { SPEED_LABELS } from '@chockmark/core/aircraft/speeds';
import type { ChecklistContent, ItemContent } from '@chockmark/core/checklists/checklist';
import { type CsvValue, writeCsv } from '@chockmark/core/csv/writeCsv';

/** The checklist number keeps checklists with equal titles apart. */
const HEADER = [
  'Checklist number',
  'Checklist',
  'Phase',
  'Kind',
  'Challenge',
  'Response',
  'Starred',
  'Aircraft speed',
];

/** Returns one row per item, and one for a checklist without items. `readChecklistFile` reads it back unchanged. */
export function writeChecklistCsv(checklists: readonly ChecklistContent[]): string {
  const rows = checklists.flatMap(({ title, phase, items }, checklistIndex) =>
    (items.length > 0 ? items : [{}]).map((item): CsvValue[] => [
      checklistIndex + 1,
      title,
      phase,
      ...getItemCells(item),
    ]),
  );
  return writeCsv([HEADER, ...rows]);
}

function getItemCells({
  kind,
  challenge = '',
  response = '',
  isStarred,
  speedName,
}: Partial<ItemContent>): string[] {
  return [kind ?? '', challenge, response, isStarred ? 'yes' : '', speedName ? SPEED_LABELS[speedName] : ''];
}
