import { CHECKLIST_LIMITS, type ChecklistItem, type ItemContent } from '@chockmark/core/checklists/checklist';
import { cleanItems, findItemError } from '@chockmark/core/checklists/editing/checklistDraft';
import { insertElement, moveElement } from '@chockmark/core/checklists/editing/listOperations';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A sortable list mounts all of its rows, so a longer checklist is edited in pages. */
export const ITEMS_PER_PAGE = 50;

interface ItemDraftState {
  items: readonly ChecklistItem[];
  pageIndex: number;
  /** The item whose challenge input is to take the focus. Its row resets this once it has. */
  focusRequestId: string | null;
  error: { itemId: string; message: string } | null;
}

function isBlank(item: ChecklistItem): boolean {
  return cleanItems([item]).length === 0;
}

/** The unsaved items of one open editor. Each row subscribes to its own item, so typing re-renders one row. */
export class ItemDraft {
  readonly store: StoreApi<ItemDraftState>;

  constructor(
    initialItems: readonly ChecklistItem[],
    private readonly createId: () => string,
  ) {
    const items = initialItems.length > 0 ? initialItems : [this.createBlankItem()];
    this.store = createStore<ItemDraftState>(() => ({
      items,
      pageIndex: 0,
      focusRequestId: null,
      error: null,
    }));
  }

  getItems(): readonly ChecklistItem[] {
    return this.store.getState().items;
  }

  updateItem(itemId: string, changes: Partial<ItemContent>): void {
    this.store.setState(({ items, error }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
      error: error?.itemId === itemId ? null : error,
    }));
  }

  /** Inserts a blank check at `index` and requests the focus for it. Does nothing at `maxItemCount`. */
  addItem(index = this.getItems().length): void {
    if (this.getItems().length >= CHECKLIST_LIMITS.maxItemCount) return;
    const item = this.createBlankItem();
    this.setItems(insertElement(this.getItems(), index, item), index, item.id);
  }

  focusFirstItem(): void {
    this.setItems(this.getItems(), 0, this.getItems()[0]?.id);
  }

  /** Handles Enter in the last input of an item. Repeating it adds no further blank items. */
  continueAfter(itemId: string): void {
    const index = this.findIndex(itemId);
    const [item, nextItem] = this.getItems().slice(index, index + 2);
    if (!item || isBlank(item)) return;
    if (nextItem && isBlank(nextItem)) this.setItems(this.getItems(), index + 1, nextItem.id);
    else this.addItem(index + 1);
  }

  moveItem(itemId: string, offset: number): void {
    const index = this.findIndex(itemId);
    this.setItems(moveElement(this.getItems(), index, index + offset), index + offset);
  }

  /** Returns the function that restores the item, in this draft only, at its previous index. */
  deleteItem(itemId: string): () => void {
    const index = this.findIndex(itemId);
    const item = this.getItems()[index];
    const remainingItems = this.getItems().filter(({ id }) => id !== itemId);
    this.setItems(remainingItems, index);
    return () => {
      if (item && this.findIndex(itemId) < 0)
        this.setItems(insertElement(this.getItems(), index, item), index);
    };
  }

  /** Returns false, after requesting the focus for the first invalid item, if there is one. */
  validateItems(): boolean {
    for (const item of cleanItems(this.getItems())) {
      const message = findItemError(item);
      if (message === null) continue;
      this.store.setState({ error: { itemId: item.id, message } });
      this.setItems(this.getItems(), this.findIndex(item.id), item.id);
      return false;
    }
    return true;
  }

  private findIndex(itemId: string): number {
    return this.getItems().findIndex(({ id }) => id === itemId);
  }

  private createBlankItem(): ChecklistItem {
    return { id: this.createId(), kind: 'check', challenge: '', response: '' };
  }

  /** Also selects the page that contains `visibleIndex`, or else the nearest one. */
  private setItems(
    items: readonly ChecklistItem[],
    visibleIndex: number,
    focusRequestId: string | null = null,
  ): void {
    const pageIndex = Math.floor(Math.max(0, Math.min(visibleIndex, items.length - 1)) / ITEMS_PER_PAGE);
    this.store.setState({ items, pageIndex, focusRequestId });
  }
}
