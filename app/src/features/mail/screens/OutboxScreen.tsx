import type { ReactElement } from 'react';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { MailCard } from '@/features/mail/components/MailCard';
import { OfflineBanner } from '@/features/mail/components/OfflineBanner';
import type { StackScreenProps } from '@/routes/routes';
import { useRecords } from '@/runtime/hooks/useDatabase';
import { filterMails, MAX_SENT_MAIL_COUNT, outboxDocument } from '@/runtime/outbox/outboxRepository';

const STATUS_ORDER = ['queued', 'failed', 'sent'] as const;

export function OutboxScreen({ navigation }: StackScreenProps<'Outbox'>): ReactElement {
  const mails = useRecords(outboxDocument);
  const sortedMails = STATUS_ORDER.flatMap((status) => filterMails(mails ?? [], status));
  return (
    <Screen title="Outbox">
      <OfflineBanner />
      {sortedMails.map((mail) => (
        <MailCard key={mail.id} mail={mail} />
      ))}
      {sortedMails.length > 0 && (
        <AppText variant="caption" color="mutedText" align="center">
          {`An e-mail holds its flights as they were when you tapped Send. The last ${MAX_SENT_MAIL_COUNT} sent e-mails are kept.`}
        </AppText>
      )}
      {mails?.length === 0 && (
        <EmptyState
          icon="tray-arrow-up"
          title="Nothing in the outbox"
          message="A log that you send by e-mail appears here with its status."
        >
          <AppButton
            label="Send log"
            icon="email-outline"
            onPress={() => navigation.replace('SendLog', { flights: null })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
