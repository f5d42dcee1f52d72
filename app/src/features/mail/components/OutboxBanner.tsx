import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useIsOffline } from '@/features/mail/hooks/useOutboxState';
import { useAppNavigation } from '@/routes/routes';
import { useRecords } from '@/runtime/hooks/useDatabase';
import { filterMails, outboxDocument } from '@/runtime/outbox/outboxRepository';

/** Reports failed mail, or else queued mail. */
export function OutboxBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const mails = useRecords(outboxDocument) ?? [];
  const failedCount = filterMails(mails, 'failed').length;
  const queuedCount = filterMails(mails, 'queued').length;
  const action = { label: 'Outbox', onPress: () => navigation.navigate('Outbox') };

  if (failedCount > 0) {
    return (
      <Banner
        tone="error"
        icon="email-alert-outline"
        title={`${formatCount(failedCount, 'e-mail')} failed`}
        action={action}
      />
    );
  }
  if (queuedCount === 0) return null;
  return (
    <Banner
      icon={isOffline ? 'cloud-off-outline' : 'tray-arrow-up'}
      title={`${formatCount(queuedCount, 'e-mail')} queued`}
      message={isOffline ? 'Waiting for a connection' : undefined}
      action={action}
    />
  );
}
