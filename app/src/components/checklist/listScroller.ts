import type { ScrollView } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ChecklistSession } from '@/runtime/cockpit/checklistSession';
import { ROW_PADDING } from './ItemRow';
import { ListGeometry, type ScrollTarget } from './listGeometry';

/** Keeps the current item in view, pages on request, and tells the session what is hidden. */
export class ListScroller {
  /** `moveCount` increases whenever rows move for another reason than the pilot's finger. */
  readonly store = createStore(() => ({ moveCount: 0 }));
  readonly geometry = new ListGeometry(ROW_PADDING);
  private scrollView: ScrollView | null = null;
  private target: ScrollTarget | null = null;
  private isRowTapPending = false;
  /** After a tap on a row the list stays still if it can, because the next tap is already aimed. */
  private isTargetTapped = false;
  private frameId: number | null = null;

  constructor(private readonly session: ChecklistSession) {}

  /** Returns the function that detaches `scrollView` again. */
  attachScrollView(scrollView: ScrollView | null): () => void {
    this.scrollView = scrollView;
    const unregisterList = this.session.registerList((direction) => {
      const offset = this.geometry.getPageOffset(direction, this.getRowCount());
      if (offset !== null) this.scrollToOffset(offset);
      return offset !== null;
    });
    return () => {
      this.scrollView = null;
      unregisterList();
    };
  }

  noteRowTap(): void {
    this.isRowTapPending = true;
  }

  setTarget(target: ScrollTarget | null): void {
    const isTapped = this.isRowTapPending;
    this.isRowTapPending = false;
    if (target?.itemIndex === this.target?.itemIndex) return;
    this.target = target;
    this.isTargetTapped = isTapped;
    if (!isTapped) this.countMove();
    this.scheduleReveal();
  }

  setOffset(offset: number): void {
    this.geometry.offset = offset;
    this.reportHiddenRows();
  }

  /** A browser measures 0 while another screen covers the list. */
  setViewportHeight(height: number): void {
    if (height === 0) return;
    this.geometry.viewportHeight = height;
    this.scheduleReveal();
  }

  setRowHeight(index: number, height: number): void {
    if (height === 0 || height === this.geometry.rowHeights[index]) return;
    this.geometry.rowHeights[index] = height;
    if (this.target && index <= this.target.itemIndex) this.scheduleReveal();
    else this.reportHiddenRows();
  }

  private getRowCount(): number {
    return this.session.store.getState().view?.checklist.items.length ?? 0;
  }

  private countMove(): void {
    this.store.setState(({ moveCount }) => ({ moveCount: moveCount + 1 }));
  }

  /** Waits for a frame, because the rows report their heights one by one. */
  private scheduleReveal(): void {
    this.frameId ??= requestAnimationFrame(() => {
      this.frameId = null;
      const { geometry, target } = this;
      if (target && !(this.isTargetTapped && geometry.isRowVisible(target.itemIndex)))
        this.scrollToOffset(geometry.getTargetOffset(target));
      else this.reportHiddenRows();
    });
  }

  /** Without animation, so that a glance never meets moving text. */
  private scrollToOffset(offset: number): void {
    if (Math.abs(offset - this.geometry.offset) >= 1) this.countMove();
    this.scrollView?.scrollTo({ y: offset, animated: false });
    this.setOffset(offset);
  }

  private reportHiddenRows(): void {
    if (!this.scrollView || this.frameId !== null) return;
    const firstHiddenIndex = this.geometry.findFirstHiddenIndex(this.getRowCount());
    const { store } = this.session;
    if (firstHiddenIndex !== null && firstHiddenIndex !== store.getState().firstHiddenIndex)
      store.setState({ firstHiddenIndex });
  }
}
