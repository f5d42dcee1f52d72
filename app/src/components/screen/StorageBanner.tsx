import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { Banner } from '@/components/Banner';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { createTextFile } from '@/services/fileExchange';
import type { DatabaseState } from '@/storage/database';
import { useAsyncAction } from '@/utils/useAsyncAction';
import { ContentColumn } from './ContentColumn';

const useDismissedRecordCount = create<number>(() => 0);

function countUnreadableRecords({ contents }: DatabaseState): number {
  return Object.values(contents).reduce((count, { unreadableLines }) => count + unreadableLines.length, 0);
}

function formatUnreadableRecords({ contents }: DatabaseState): string {
  return Object.entries(contents)
    .flatMap(([name, { unreadableLines }]) => unreadableLines.map((line) => `${name}\t${line}\n`))
    .join('');
}

/** Reports a failed write, else a recovery, else stored records that cannot be read. `isFlush` omits the padding. */
export function StorageBanner({ isFlush = false }: { isFlush?: boolean }): ReactElement | null {
  const { database, services } = useRuntime();
  const hasUnsavedChanges = useDatabaseState((state) => state.hasUnsavedChanges);
  const hasRecoveryNotice = useDatabaseState((state) => state.hasRecoveryNotice);
  const unreadableCount = useDatabaseState(countUnreadableRecords);
  const dismissedCount = useDismissedRecordCount();
  const exportAction = useAsyncAction(() =>
    services.fileExchange.shareFile(
      createTextFile('damaged-records.txt', 'text/plain', formatUnreadableRecords(database.store.getState())),
    ),
  );
  if (!hasUnsavedChanges && !hasRecoveryNotice && unreadableCount <= dismissedCount) return null;
  const banner = hasUnsavedChanges ? (
    <Banner
      tone="error"
      title="Not saved yet"
      message="Keep Chockmark open and free some storage. It keeps trying."
      action={{ label: 'Retry', onPress: () => void database.retryUnsavedChanges() }}
    />
  ) : hasRecoveryNotice ? (
    <Banner
      tone="warning"
      title="Your data was recovered"
      message="The phone lost it, so Chockmark used its own copy. Check your latest flight."
      onDismiss={() => void database.dismissRecoveryNotice()}
    />
  ) : (
    <Banner
      tone="warning"
      title={`${formatCount(unreadableCount, 'saved record')} could not be read`}
      message={exportAction.errorMessage ?? 'The damaged data is kept on the phone, and you can export it.'}
      action={{ label: 'Export', onPress: exportAction.runAction }}
      onDismiss={() => useDismissedRecordCount.setState(unreadableCount)}
    />
  );
  return isFlush ? banner : <ContentColumn style={styles.container}>{banner}</ContentColumn>;
}

const styles = StyleSheet.create({ container: { paddingBottom: 8 } });
