import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useLogTotals, useRecords } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import {
  backupReminderDocument,
  clampBackupReminder,
  dismissBackupReminder,
  INITIAL_BACKUP_REMINDER,
  isBackupDue,
} from '@/storage/backupReminderRepository';

export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { database } = useRuntime();
  const flightCount = useLogTotals().entryCount;
  const records = useRecords(backupReminderDocument);
  const reminder = records?.[0] ?? INITIAL_BACKUP_REMINDER;

  const hasLogShrunk = flightCount < Math.max(reminder.backedUpCount, reminder.dismissedCount);
  useEffect(() => {
    if (hasLogShrunk) void clampBackupReminder(database, flightCount);
  }, [database, flightCount, hasLogShrunk]);

  if (!records || !isBackupDue(reminder, flightCount)) return null;
  return (
    <Banner
      icon="content-save-outline"
      title={`${formatFlightCount(flightCount - reminder.backedUpCount)} without a backup`}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => void dismissBackupReminder(database, flightCount)}
    />
  );
}
