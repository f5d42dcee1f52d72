import type {
  Checklist,
  ChecklistItem,
  ChecklistPhase,
  ItemKind,
} from '@chockmark/core/checklists/checklist';

const KINDS_BY_PREFIX: Record<string, ItemKind> = {
  '#': 'heading',
  '?': 'note',
  '!': 'warning',
  '>': 'link',
};

function parseItem(checklistId: string, line: string): ChecklistItem {
  const prefix = line.charAt(0);
  const [challenge = '', response = ''] = line.replace(/^[#?!>*]/, '').split(': ');
  const kind = KINDS_BY_PREFIX[prefix] ?? 'check';
  return {
    id: `${checklistId}/${challenge}`,
    kind,
    challenge,
    response,
    ...(prefix === '*' && { isStarred: true }),
  };
}

/**
 * The title is also the id, and an item's id is `title/challenge`. A line is `challenge: response`, prefixed
 * with `*` for a star, `#` for a heading, `?` for a note, `!` for a warning, or `>` for a link.
 */
export function createTestChecklist(
  title: string,
  phase: ChecklistPhase,
  lines: readonly string[],
): Checklist {
  const items = lines.map((line) => parseItem(title, line));
  return { id: title, title, phase, items, sharedCode: null, updatedAt: new Date(0).toISOString() };
}

/** A set as flying clubs write them, with several short lists per phase. */
export const CLUB_CHECKLISTS = [
  createTestChecklist('Run-up', 'before-take-off', ['Magnetos: Checked']),
  createTestChecklist('Line-up', 'before-take-off', ['Transponder: Alt', 'Lights: On']),
  createTestChecklist('Initial climb', 'after-take-off', ['Gear: Up', 'Flaps: Up']),
  createTestChecklist('Climb', 'after-take-off', ['Fuel pump: Off']),
  createTestChecklist('Cruise', 'cruise', ['Power: Set', '?Lean above 3,000 ft', 'Mixture: Lean']),
  createTestChecklist('Descent', 'descent', ['Power: Descent', 'Altimeter: QNH']),
  createTestChecklist('Approach', 'before-landing', ['Seat belts: Fastened', 'Fuel pump: On']),
  createTestChecklist('Before landing', 'before-landing', [
    '!Below 110 kt only',
    '*Gear: Down, 3 green',
    'Mixture: Rich',
  ]),
  createTestChecklist('Final', 'final', ['Flaps: Full', 'Propeller: Fine']),
  createTestChecklist('Go-around', 'go-around', ['Power: Full', 'Flaps: Take-off']),
  createTestChecklist('After landing', 'after-landing', ['Fuel pump: Off', 'Transponder: Standby']),
  createTestChecklist('Shutdown', 'shutdown', ['Mixture: Cut-off', 'Master: Off']),
  createTestChecklist('Speeds', 'reference', ['Never exceed: 160 kt']),
];
