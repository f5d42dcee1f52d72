import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

/** The row after the target stays partly visible, so the pilot sees that the list continues. */
const LOOKAHEAD_HEIGHT = 40;

interface RowScrolling {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  handleRowLayout: (rowId: string, event: LayoutChangeEvent) => void;
}

/** Returns the offset nearest to `offset` at which `row` is visible. The top of a tall row takes precedence. */
function getRevealingOffset(row: LayoutRectangle, offset: number, viewportHeight: number): number {
  return Math.min(row.y, Math.max(offset, row.y + row.height + LOOKAHEAD_HEIGHT - viewportHeight));
}

/** Scrolls the row `targetId` into view when it or the viewport changes. A visible row is not moved. */
export function useRowScrolling(targetId: string | undefined): RowScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const geometryRef = useRef({ offset: 0, viewportHeight: 0, rows: new Map<string, LayoutRectangle>() });

  const revealTarget = useCallback(() => {
    const { offset, viewportHeight, rows } = geometryRef.current;
    const row = targetId === undefined ? undefined : rows.get(targetId);
    if (!row || viewportHeight === 0) return;
    const y = getRevealingOffset(row, offset, viewportHeight);
    if (y !== offset) scrollViewRef.current?.scrollTo({ y });
  }, [targetId]);
  useEffect(revealTarget, [revealTarget]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        geometryRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        geometryRef.current.viewportHeight = nativeEvent.layout.height;
        revealTarget();
      },
    },
    handleRowLayout: (rowId, { nativeEvent }) => {
      geometryRef.current.rows.set(rowId, nativeEvent.layout);
      if (rowId === targetId) revealTarget();
    },
  };
}
