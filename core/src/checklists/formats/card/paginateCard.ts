import type { AircraftSpeeds } from '@chockmark/core/aircraft/speeds';
import { type ChecklistContent, isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import { recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import { resolveResponse } from '@chockmark/core/checklists/resolveSpeeds';

import {
  CARD_LABELS,
  type CardItem,
  COLUMN_HEIGHT_PT,
  estimateItemHeight,
  estimateTitleHeight,
} from './cardMetrics';

/** A checklist, or the part of it that fits in one column. */
export interface CardBlock {
  title: string;
  /** Empty if the title names the phase. */
  phaseLabel: string;
  items: CardItem[];
  hasPreviousPart: boolean;
  hasNextPart: boolean;
}

export interface CardPage {
  isEmergency: boolean;
  columns: [CardBlock[], CardBlock[]];
}

const CONTINUATION_NOTE: CardItem = {
  kind: 'heading',
  challenge: CARD_LABELS.continuationNote,
  response: '',
  responseSuffix: '',
};

/** Room for a title and about five items. */
const MIN_DIVIDED_HEIGHT_PT = 90;

/**
 * Distributes `checklists` over two-column pages in their given order, with emergencies on pages of their own.
 * CSS columns could neither repeat the title of a divided checklist nor label each page.
 */
export function paginateCard(
  checklists: readonly ChecklistContent[],
  aircraft: AircraftSpeeds | null,
): CardPage[] {
  const pages: CardPage[] = [];
  for (const isEmergency of [false, true]) {
    const blocks = checklists
      .filter((checklist) => isEmergencyChecklist(checklist) === isEmergency && checklist.items.length > 0)
      .map((checklist) => createBlock(checklist, aircraft));
    const undividedColumns = fillColumns(blocks, false);
    // A checklist that fits in a column is divided only to save a page, and an emergency never is.
    const denseColumns = fillColumns(blocks, !isEmergency);
    const savesPage = Math.ceil(denseColumns.length / 2) < Math.ceil(undividedColumns.length / 2);
    const columns = savesPage ? denseColumns : undividedColumns;
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex += 2) {
      pages.push({ isEmergency, columns: [columns[columnIndex] ?? [], columns[columnIndex + 1] ?? []] });
    }
  }
  return pages;
}

function createBlock({ title, phase, items }: ChecklistContent, aircraft: AircraftSpeeds | null): CardBlock {
  return {
    title,
    phaseLabel: recognizePhase(title) === phase ? '' : PHASE_LABELS[phase],
    items: items.map((item) => ({
      ...item,
      responseSuffix: resolveResponse(item, aircraft).slice(item.response.length),
    })),
    hasPreviousPart: false,
    hasNextPart: false,
  };
}

function fillColumns(checklists: readonly CardBlock[], isDense: boolean): CardBlock[][] {
  const columns: CardBlock[][] = [];
  let availableHeight = 0;
  for (const checklist of checklists) {
    let remainder: CardBlock | null = checklist;
    while (remainder) {
      const height = estimateBlockHeight(remainder);
      const isDivisible = availableHeight >= MIN_DIVIDED_HEIGHT_PT && (isDense || height > COLUMN_HEIGHT_PT);
      if (height > availableHeight && !isDivisible) {
        columns.push([]);
        availableHeight = COLUMN_HEIGHT_PT;
      }
      const [block, nextBlock]: [CardBlock, CardBlock | null] =
        height <= availableHeight ? [remainder, null] : divideBlock(remainder, availableHeight);
      columns.at(-1)?.push(block);
      availableHeight -= height;
      remainder = nextBlock;
    }
  }
  return columns;
}

/** The first part takes at least one item, and does not end in a heading or a warning about what follows. */
function divideBlock(block: CardBlock, availableHeight: number): [CardBlock, CardBlock | null] {
  const { items } = block;
  let height = estimateBlockHeight({ ...block, items: [CONTINUATION_NOTE] });
  let fittingCount = 1;
  let preferredCount = 0;
  for (const [itemIndex, item] of items.entries()) {
    height += estimateItemHeight(item);
    if (height > availableHeight) break;
    fittingCount = itemIndex + 1;
    if (item.kind !== 'heading' && item.kind !== 'warning') preferredCount = fittingCount;
  }
  const itemCount = preferredCount || fittingCount;
  if (itemCount === items.length) return [block, null];
  return [
    { ...block, items: items.slice(0, itemCount), hasNextPart: true },
    { ...block, items: items.slice(itemCount), phaseLabel: '', hasPreviousPart: true },
  ];
}

function estimateBlockHeight({ title, phaseLabel, hasPreviousPart, items }: CardBlock): number {
  const titleText = `${title} ${hasPreviousPart ? CARD_LABELS.continuation : phaseLabel}`.trim();
  return items.reduce((height, item) => height + estimateItemHeight(item), estimateTitleHeight(titleText));
}
