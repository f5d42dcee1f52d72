import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useLogTotals, useRecords } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import {
  backupReminderDocument,
  INITIAL_BACKUP_REMINDER,
  isBackupDue,
  updateBackupReminder,
} from '@/storage/backupReminderRepository';

export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { database } = useRuntime();
  const flightCount = useLogTotals().entryCount;
  const records = useRecords(backupReminderDocument);
  const reminder = records?.[0] ?? INITIAL_BACKUP_REMINDER;

  // After an undone import or a large deletion, the stored counts would postpone the reminder for years.
  const hasLogShrunk = flightCount < Math.max(reminder.backedUpCount, reminder.dismissedCount);
  useEffect(() => {
    if (!hasLogShrunk) return;
    void database.runTransaction((transaction) =>
      updateBackupReminder(transaction, ({ backedUpCount, dismissedCount }) => ({
        backedUpCount: Math.min(backedUpCount, flightCount),
        dismissedCount: Math.min(dismissedCount, flightCount),
      })),
    );
  }, [database, flightCount, hasLogShrunk]);

  if (!records || !isBackupDue(reminder, flightCount)) return null;
  const dismissReminder = (): void =>
    void database.runTransaction((transaction) =>
      updateBackupReminder(transaction, () => ({ dismissedCount: flightCount })),
    );
  return (
    <Banner
      icon="content-save-outline"
      title={`${formatFlightCount(flightCount - reminder.backedUpCount)} without a backup`}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
      onDismiss={dismissReminder}
    />
  );
}
