import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { ScrollViewRefContext } from '@/features/checklists/components/SortableScrollView';
import { type ItemDraft, ITEMS_PER_PAGE } from '@/features/checklists/store/itemDraft';

/** Renders nothing for a checklist that fits on one page. */
export function ItemPager({ draft }: { draft: ItemDraft }): ReactElement | null {
  const scrollViewRef = use(ScrollViewRefContext);
  const itemCount = useStore(draft.store, ({ items }) => items.length);
  const pageIndex = useStore(draft.store, (state) => state.pageIndex);
  if (itemCount <= ITEMS_PER_PAGE) return null;
  const lastItemNumber = Math.min(itemCount, (pageIndex + 1) * ITEMS_PER_PAGE);
  const changePage = (offset: number): void => {
    draft.store.setState({ pageIndex: pageIndex + offset });
    scrollViewRef?.current?.scrollTo({ y: 0, animated: false });
  };
  return (
    <View style={styles.pager}>
      <AppIconButton
        isTinted
        icon="chevron-left"
        repeatDelayMs={0}
        accessibleName="Previous items"
        disabled={pageIndex === 0}
        onPress={() => changePage(-1)}
      />
      <AppText variant="detailStrong" align="center" style={styles.range}>
        {`${pageIndex * ITEMS_PER_PAGE + 1} to ${lastItemNumber} of ${itemCount}`}
      </AppText>
      <AppIconButton
        isTinted
        icon="chevron-right"
        repeatDelayMs={0}
        accessibleName="Next items"
        disabled={lastItemNumber === itemCount}
        onPress={() => changePage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
