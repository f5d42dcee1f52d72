import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ModalPanel } from '@/components/modals/ModalPanel';
import { ListRow, type RowLabelProps } from '@/components/rows/ListRow';
import { GUTTER } from '@/theme/layout';

interface ListSheetRowProps<Element> extends RowLabelProps {
  elements: readonly Element[];
  describeElement: (element: Element) => RowLabelProps;
}

/** A row that opens a read-only list in a sheet. */
export function ListSheetRow<Element>({
  elements,
  describeElement,
  ...labelProps
}: ListSheetRowProps<Element>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow {...labelProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ModalPanel
          presentation="sheet"
          title={labelProps.title}
          hasOwnList
          onClose={closeSheet}
          actions={[{ label: 'Done', onPress: closeSheet }]}
        >
          <FlatList
            tabIndex={0}
            data={elements}
            renderItem={({ item }) => <ListRow {...describeElement(item)} />}
            ItemSeparatorComponent={Divider}
            style={styles.list}
          />
        </ModalPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -GUTTER } });
