import type { SkippedLine } from '@chockmark/core/checklists/formats/checklistImport';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ListRow } from '@/components/rows/ListRow';
import { GUTTER } from '@/theme/layout';

/** A skipped line can be as long as the whole file. */
const MAX_EXCERPT_LENGTH = 200;

function renderLine({ item: { lineNumber, text, reason } }: { item: SkippedLine }): ReactElement {
  const excerpt = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return <ListRow title={excerpt} description={`Line ${lineNumber} · ${reason}`} />;
}

export function SkippedLinesNotice({ lines }: { lines: readonly SkippedLine[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const title = `${formatCount(lines.length, 'line')} will not be imported`;
  return (
    <>
      <Banner tone="warning" title={title} action={{ label: 'Show', onPress: () => setIsSheetOpen(true) }} />
      {isSheetOpen && (
        <ModalPanel
          presentation="sheet"
          title={title}
          hasOwnList
          onClose={closeSheet}
          actions={[{ label: 'Done', onPress: closeSheet }]}
        >
          <FlatList
            tabIndex={0}
            data={lines}
            renderItem={renderLine}
            ItemSeparatorComponent={Divider}
            style={styles.list}
          />
        </ModalPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -GUTTER } });
