import { isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import type {
  ImportReview,
  ReviewChecklist,
  ReviewItem,
} from '@chockmark/core/checklists/editing/importReview';

type RowContent =
  | { type: 'group'; title: string; checklists: ImportReview; isExpanded: boolean }
  | { type: 'checklist'; checklist: ReviewChecklist; isExpanded: boolean; hasCheckbox: boolean }
  | { type: 'phaseQuestion' | 'actions'; checklist: ReviewChecklist }
  | { type: 'item'; checklist: ReviewChecklist; item: ReviewItem }
  | { type: 'omission'; lineCount: number; checklistKey: string };

type KeyedRow = RowContent & { key: string };
/** The list is virtualised, so each row draws its own part of a card. */
export type ReviewRow = KeyedRow & { isFirst: boolean; isLast: boolean };

/** Enough items to tell an emergency from a normal checklist. */
const SAMPLE_ITEM_COUNT = 3;

/** Without `isExpanded`, returns only the doubtful items and their neighbours. */
function createItemRows(checklist: ReviewChecklist, checklistKey: string, isExpanded: boolean): KeyedRow[] {
  const { items, phaseDoubt } = checklist;
  const rows: KeyedRow[] = [];
  let lineCount = 0;
  items.forEach((item, index) => {
    const isSample = phaseDoubt === 'possible-emergency' && index < SAMPLE_ITEM_COUNT;
    if (!(isExpanded || isSample || items[index - 1]?.doubt || item.doubt || items[index + 1]?.doubt)) {
      lineCount++;
      return;
    }
    const key = `${checklistKey}/${item.id}`;
    if (lineCount > 0 && rows.length > 0)
      rows.push({ type: 'omission', key: `${key}/omission`, lineCount, checklistKey });
    rows.push({ type: 'item', key, checklist, item });
    lineCount = 0;
  });
  return rows;
}

function createChecklistRows(
  checklist: ReviewChecklist,
  section: 'doubts' | 'all',
  expandedKeys: ReadonlySet<string>,
): KeyedRow[] {
  const key = `${section}/${checklist.id}`;
  const isExpanded = expandedKeys.has(key);
  const hasCheckbox = section === 'all' || !checklist.isSelected;
  const rows: KeyedRow[] = [{ type: 'checklist', key, checklist, isExpanded, hasCheckbox }];
  if (hasCheckbox && !isExpanded) return rows;
  if (isExpanded) rows.push({ type: 'actions', key: `${key}/actions`, checklist });
  if (checklist.phaseDoubt === 'possible-emergency')
    rows.push({ type: 'phaseQuestion', key: `${key}/phase`, checklist });
  return [...rows, ...createItemRows(checklist, key, isExpanded)];
}

function createCard(rows: readonly KeyedRow[]): ReviewRow[] {
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
}

/** Returns a card of the doubtful checklists, and a card of all checklists by group. */
export function createReviewRows(review: ImportReview, expandedKeys: ReadonlySet<string>): ReviewRow[] {
  const doubtRows = review
    .filter(({ isFlagged }) => isFlagged)
    .flatMap((checklist) => createChecklistRows(checklist, 'doubts', expandedKeys));
  const groupRows = ['normal', 'emergency'].flatMap((key): KeyedRow[] => {
    const checklists = review.filter(
      (checklist) => isEmergencyChecklist(checklist) === (key === 'emergency'),
    );
    if (checklists.length === 0) return [];
    const isExpanded = expandedKeys.has(key);
    return [
      { type: 'group', key, title: `${checklists.length} ${key}`, checklists, isExpanded },
      ...(isExpanded ? checklists : []).flatMap((checklist) =>
        createChecklistRows(checklist, 'all', expandedKeys),
      ),
    ];
  });
  return [...createCard(doubtRows), ...createCard(groupRows)];
}

/** A single checklist without doubts opens in full. */
export function getInitialExpandedKeys(review: ImportReview): ReadonlySet<string> {
  const [checklist] = review;
  return new Set(
    checklist && review.length === 1 && !checklist.isFlagged
      ? ['normal', 'emergency', `all/${checklist.id}`]
      : [],
  );
}
