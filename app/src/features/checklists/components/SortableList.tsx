import { type ReactElement, use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppIcon } from '@/components/AppIcon';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { ScrollViewRefContext } from './SortableScrollView';

interface SortableListProps {
  rowIds: string[];
  /** Every row re-renders when the identity of this function changes. Each row must contain a `DragHandle`. */
  renderRow: (rowId: string) => ReactElement;
  onMove: (rowId: string, offset: number) => void;
}

export function SortableList({ rowIds, renderRow, onMove }: SortableListProps): ReactElement {
  const scrollViewRef = use(ScrollViewRefContext);
  const renderItem = useCallback(({ item }: { item: string }) => renderRow(item), [renderRow]);
  return (
    <Sortable.Grid
      data={rowIds}
      renderItem={renderItem}
      rowGap={8}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemsLayoutTransitionMode="reorder"
      overDrag="vertical"
      scrollableRef={scrollViewRef}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (toIndex !== fromIndex) onMove(key, toIndex - fromIndex);
      }}
    />
  );
}

/** Hidden from screen readers, which use Move up and Move down in the row's menu instead. */
export function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <AppIcon name="drag-vertical" size={24} color="controlOutline" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
