import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';

const HasLayoutContext = createContext<(index: number) => boolean>(() => false);

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const hasLayout = use(HasLayoutContext);
  return <View {...viewProps} onLayout={(event) => hasLayout(index) && onLayout?.(event)} />;
}

/** A FlashList whose data may shrink. FlashList itself throws if a layout event arrives for a removed index. */
export function AppList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);
  const hasLayout = useCallback((index: number) => listRef.current?.getLayout(index) !== undefined, []);
  return (
    <HasLayoutContext value={hasLayout}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
        ref={listRef}
        CellRendererComponent={Cell}
      />
    </HasLayoutContext>
  );
}
