import type { ChecklistContent, ItemContent } from '@chockmark/core/checklists/checklist';
import { isPhaseBetween } from '@chockmark/core/checklists/sequence';
import { foldText } from '@chockmark/core/text/foldText';

const GEAR_PATTERN = /\b(?:gear|undercarriage|u\/c|wheels|fahrwerk\w*|train|tren|carrello)\b/;
const EXTENDED_PATTERN =
  /\b(?:down|dn|extend(?:ed)?|lower(?:ed)?|greens?|aus(?:(?:ge)?fahren)?|grune?|sorti[rs]?|vertes?|abajo|extendido|giu|estratto)\b/;
/** "Undercarriage: Down and welded", "Main wheels: Touch down first", "Nose gear: Lower gently". */
const OTHER_MEANING_PATTERN = /\b(?:fixed|welded|touch\w*|gently|first)\b/;

function isGearExtension({ kind, challenge, response }: ItemContent): boolean {
  const text = foldText(`${challenge} ${response}`);
  return (
    kind === 'check' &&
    GEAR_PATTERN.test(text) &&
    EXTENDED_PATTERN.test(text) &&
    !OTHER_MEANING_PATTERN.test(text)
  );
}

/** Returns the arrival items that lower the gear, or none if an arrival item already has a star. */
export function findGearItemsToStar(checklists: readonly ChecklistContent[]): ItemContent[] {
  const arrivalItems = checklists
    .filter(({ phase }) => isPhaseBetween(phase, 'descent', 'final'))
    .flatMap(({ items }) => items);
  return arrivalItems.some(({ isStarred }) => isStarred) ? [] : arrivalItems.filter(isGearExtension);
}

export function starGearItems(checklists: readonly ChecklistContent[]): ChecklistContent[] {
  const gearItems = new Set(findGearItemsToStar(checklists));
  return checklists.map((checklist) => ({
    ...checklist,
    items: checklist.items.map((item) => (gearItems.has(item) ? { ...item, isStarred: true } : item)),
  }));
}
