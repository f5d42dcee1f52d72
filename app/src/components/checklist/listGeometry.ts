/** Share of the free height that stays above the current item, for the items just checked. */
const CONTEXT_RATIO = 0.35;
/** When one row fills the viewport, consecutive pages overlap by about a line. */
const PAGE_OVERLAP = 40;

/** The rows to bring into view: the current item, and the headings, notes and warnings directly above it. */
export interface ScrollTarget {
  leadInIndex: number;
  itemIndex: number;
}

/** Measurements of a scrolling list, in pixels. Offsets are sums of heights, because a browser reports no moves. */
export class ListGeometry {
  offset = 0;
  viewportHeight = 0;
  readonly rowHeights: number[] = [];

  /** A row counts as visible if at most `rowPadding` of it is cut off. */
  constructor(private readonly rowPadding: number) {}

  /** Returns null until the visible rows have been measured. */
  findFirstHiddenIndex(rowCount: number): number | null {
    let bottom = 0;
    for (let index = 0; index < rowCount; index++) {
      const height = this.rowHeights[index];
      if (!height || this.viewportHeight === 0) return null;
      bottom += height;
      if (bottom - this.rowPadding > this.offset + this.viewportHeight) return index;
    }
    return rowCount;
  }

  isRowVisible(index: number): boolean {
    return (
      this.getRowTop(index) + this.rowPadding >= this.offset &&
      this.getRowTop(index + 1) - this.rowPadding <= this.offset + this.viewportHeight
    );
  }

  /** Returns an offset that starts with a whole row. If the lead-in does not fit, the item takes precedence. */
  getTargetOffset({ leadInIndex, itemIndex }: ScrollTarget): number {
    const bottom = this.getRowTop(itemIndex + 1);
    let offset = this.getRowTop(leadInIndex);
    const minOffset = offset - (this.viewportHeight - (bottom - offset)) * CONTEXT_RATIO;
    for (const height of this.rowHeights.slice(0, leadInIndex).reverse()) {
      if (!(offset - height >= minOffset)) break;
      offset -= height;
    }
    return this.clampOffset(
      Math.min(this.getRowTop(itemIndex), Math.max(offset, bottom - this.viewportHeight)),
    );
  }

  /** Returns null if there is no further page in `direction`. A page down starts with the first hidden row. */
  getPageOffset(direction: 'up' | 'down', rowCount: number): number | null {
    const pageHeight = Math.max(PAGE_OVERLAP, this.viewportHeight - PAGE_OVERLAP);
    if (direction === 'up') return this.offset > 0 ? this.clampOffset(this.offset - pageHeight) : null;
    const hiddenIndex = this.findFirstHiddenIndex(rowCount);
    if (hiddenIndex === null) return this.offset;
    if (hiddenIndex === rowCount) return null;
    const rowTop = this.getRowTop(hiddenIndex);
    return this.clampOffset(rowTop > this.offset + this.rowPadding ? rowTop : this.offset + pageHeight);
  }

  getRowTop(index: number): number {
    return this.rowHeights.slice(0, index).reduce((sum, height) => sum + height, 0);
  }

  private clampOffset(offset: number): number {
    return Math.max(0, Math.min(offset, this.getRowTop(this.rowHeights.length) - this.viewportHeight));
  }
}
