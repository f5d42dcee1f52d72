import type { ChecklistItem } from '@chockmark/core/checklists/checklist';
import { listLeadInItems, type RunnerView } from '@chockmark/core/checklists/runnerView';
import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { TouchDelayView } from '@/components/TouchDelayView';
import { isPaging } from '@/runtime/cockpit/checklistSession';
import { createThemedStyles } from '@/theme/theme';
import { ItemRow, type ItemRowProps, type RowStatus } from './ItemRow';
import { ListScroller } from './listScroller';
import type { SessionProps } from './useChecklistSession';

/**
 * Only the batch of rows at the viewport and its two neighbours are mounted. Not a FlashList, which
 * measures every row on each render and recycles rows out of reading order.
 */
const ROW_BATCH_SIZE = 20;

interface ChecklistItemListProps extends SessionProps {
  /** Content below an item, which scrolls with it. A new function re-renders every row. */
  renderAfterItem?: (item: ChecklistItem, isCurrent: boolean) => ReactNode;
}

interface MeasuredRowProps extends ItemRowProps, Pick<ChecklistItemListProps, 'renderAfterItem'> {
  index: number;
  scroller: ListScroller;
}

const MeasuredRow = memo(function MeasuredRow({
  index,
  scroller,
  renderAfterItem,
  ...rowProps
}: MeasuredRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      onLayout={({ nativeEvent }) => scroller.setRowHeight(index, nativeEvent.layout.height)}
      style={styles.row}
    >
      <ItemRow {...rowProps} />
      {renderAfterItem?.(rowProps.item, rowProps.isCurrent)}
    </View>
  );
});

function RowScrollView({ scroller, children }: PropsWithChildren<{ scroller: ListScroller }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { moveCount } = useStore(scroller.store);
  useLayoutEffect(() => scroller.attachScrollView(scrollViewRef.current), [scroller]);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => scroller.setOffset(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => scroller.setViewportHeight(nativeEvent.layout.height)}
    >
      <TouchDelayView resetKey={moveCount}>{children}</TouchDelayView>
    </ScrollView>
  );
}

function getRowStatus(view: RunnerView, item: ChecklistItem): RowStatus {
  if (item.kind === 'link') return view.steps.includes(item) ? 'link' : 'note';
  if (item.kind !== 'check') return item.kind;
  if (view.checkedIds.has(item.id)) return 'checked';
  if (view.readIds.has(item.id)) return 'read';
  return view.hasCheckmarks ? 'unchecked' : 'plain';
}

function OpenChecklist({
  session,
  renderAfterItem,
  view,
}: ChecklistItemListProps & { view: RunnerView }): ReactElement {
  const [scroller] = useState(() => new ListScroller(session));
  const { id: checklistId, items } = view.checklist;
  const currentItem = useStore(session.store, isPaging) ? null : view.currentItem;
  const itemIndex = currentItem ? items.indexOf(currentItem) : -1;
  const batchIndex = useStore(session.store, ({ firstHiddenIndex }) =>
    Math.floor((firstHiddenIndex ?? 0) / ROW_BATCH_SIZE),
  );
  const startIndex = Math.max(0, batchIndex - 1) * ROW_BATCH_SIZE;
  const endIndex = (Math.max(batchIndex, Math.floor(itemIndex / ROW_BATCH_SIZE)) + 2) * ROW_BATCH_SIZE;
  useLayoutEffect(
    () =>
      scroller.setTarget(
        currentItem && { leadInIndex: itemIndex - listLeadInItems(view, currentItem).length, itemIndex },
      ),
    [scroller, view, currentItem, itemIndex],
  );
  const handlePress = useCallback(
    ({ id: itemId, kind }: ChecklistItem) => {
      scroller.noteRowTap();
      session.dispatchAction(
        kind === 'link' ? { type: 'follow-link', itemId } : { type: 'toggle', checklistId, itemId },
      );
    },
    [session, scroller, checklistId],
  );

  return (
    <RowScrollView scroller={scroller}>
      <View style={{ height: scroller.geometry.getRowTop(startIndex) }} />
      {items.slice(startIndex, endIndex).map((item, index) => {
        const status = getRowStatus(view, item);
        const isPressable = status === 'link' || (item.kind === 'check' && view.hasCheckmarks);
        return (
          <MeasuredRow
            key={item.id}
            index={startIndex + index}
            scroller={scroller}
            item={item}
            status={status}
            isCurrent={item === currentItem}
            onPress={isPressable ? handlePress : undefined}
            renderAfterItem={renderAfterItem}
          />
        );
      })}
    </RowScrollView>
  );
}

/** The items of the open checklist. It fills its parent, and scrolls to follow the current item. */
export function ChecklistItemList(props: ChecklistItemListProps): ReactElement | null {
  const view = useStore(props.session.store, (state) => state.view);
  return (
    view && (
      <OpenChecklist
        key={`${view.checklist.id} ${view.checklist.updatedAt} ${view.openCount}`}
        {...props}
        view={view}
      />
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.outline },
}));
