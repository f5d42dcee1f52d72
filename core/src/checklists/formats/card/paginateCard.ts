import {
  CHECKLIST_PHASES,
  type ChecklistContent,
  isEmergencyChecklist,
  type ItemContent,
} from '@chockmark/core/checklists/checklist';

import { COLUMN_HEIGHT_PT, estimateItemHeight, estimateTitleHeight } from './cardMetrics';

/** A checklist, or the part of it that fits in one column. */
export interface CardBlock {
  title: string;
  items: ItemContent[];
}

export interface CardPage {
  isEmergency: boolean;
  columns: [CardBlock[], CardBlock[]];
}

const CONTINUATION_NOTE: ItemContent = {
  kind: 'heading',
  challenge: 'Continues in the next column',
  response: '',
};

/** Room for a title and about five items. */
const MIN_DIVIDED_HEIGHT_PT = 90;

/**
 * Distributes `checklists` over two-column pages in flight order, with emergencies on pages of their own.
 * CSS columns could neither repeat the title of a divided checklist nor label each page.
 */
export function paginateCard(checklists: readonly ChecklistContent[]): CardPage[] {
  const orderedChecklists = CHECKLIST_PHASES.flatMap((phase) =>
    checklists.filter((checklist) => checklist.phase === phase && checklist.items.length > 0),
  );
  const pages: CardPage[] = [];
  for (const isEmergency of [false, true]) {
    const pageChecklists = orderedChecklists.filter(
      (checklist) => isEmergencyChecklist(checklist) === isEmergency,
    );
    const undividedColumns = fillColumns(pageChecklists, false);
    // A checklist that fits in a column is divided only to save a page, and an emergency never is.
    const denseColumns = fillColumns(pageChecklists, !isEmergency);
    const savesPage = Math.ceil(denseColumns.length / 2) < Math.ceil(undividedColumns.length / 2);
    const columns = savesPage ? denseColumns : undividedColumns;
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex += 2) {
      pages.push({ isEmergency, columns: [columns[columnIndex] ?? [], columns[columnIndex + 1] ?? []] });
    }
  }
  return pages;
}

function fillColumns(checklists: readonly ChecklistContent[], isDense: boolean): CardBlock[][] {
  const columns: CardBlock[][] = [];
  let availableHeight = 0;
  for (const checklist of checklists) {
    let remainder: CardBlock | null = { title: checklist.title, items: checklist.items };
    while (remainder) {
      const height = estimateBlockHeight(remainder);
      const isDivisible = availableHeight >= MIN_DIVIDED_HEIGHT_PT && (isDense || height > COLUMN_HEIGHT_PT);
      if (height > availableHeight && !isDivisible) {
        columns.push([]);
        availableHeight = COLUMN_HEIGHT_PT;
      }
      const [block, nextBlock]: [CardBlock, CardBlock | null] =
        height <= availableHeight
          ? [remainder, null]
          : divideBlock(remainder, availableHeight, checklist.title);
      columns.at(-1)?.push(block);
      availableHeight -= height;
      remainder = nextBlock;
    }
  }
  return columns;
}

/** The first part takes at least one item, and does not end in a heading or a warning about what follows. */
function divideBlock(
  block: CardBlock,
  availableHeight: number,
  checklistTitle: string,
): [CardBlock, CardBlock | null] {
  const { title, items } = block;
  let height = estimateBlockHeight({ title, items: [CONTINUATION_NOTE] });
  let fittingCount = 1;
  let preferredCount = 0;
  for (const [itemIndex, item] of items.entries()) {
    height += estimateItemHeight(item);
    if (height > availableHeight) break;
    fittingCount = itemIndex + 1;
    if (item.kind === 'check' || item.kind === 'note') preferredCount = fittingCount;
  }
  const itemCount = preferredCount || fittingCount;
  if (itemCount === items.length) return [block, null];
  return [
    { title, items: [...items.slice(0, itemCount), CONTINUATION_NOTE] },
    { title: `${checklistTitle} (continued)`, items: items.slice(itemCount) },
  ];
}

function estimateBlockHeight({ title, items }: CardBlock): number {
  return items.reduce((height, item) => height + estimateItemHeight(item), estimateTitleHeight(title));
}
