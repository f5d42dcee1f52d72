import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate, formatDateRange, getDateAt } from '@chockmark/core/time/calendarDate';
import { formatClockTime, formatUtcOffset } from '@chockmark/core/time/clockTime';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import type { IconName } from '@/components/AppIcon';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ActionSheet } from '@/components/modals/ActionSheet';
import type { Tone } from '@/components/tone';
import { useMailActions } from '@/features/mail/hooks/useMailActions';
import { useIsOffline, useIsSending } from '@/features/mail/hooks/useOutboxState';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { OutboxMail } from '@/runtime/outbox/outboxMail';

/** Returns `2 flights · 3 Jan 2027 to 9 Feb 2027`. */
function describeContent({ flightCount, firstDate, lastDate }: OutboxMail): string {
  return `${formatCount(flightCount, 'flight')} · ${formatDateRange([firstDate, lastDate])}`;
}

function describeStatus(mail: OutboxMail, isOffline: boolean, utcOffsetMinutes: number): string {
  const { status, statusChangedAt, attemptCount, failureMessage } = mail;
  if (status === 'sent') {
    const date = formatDate(getDateAt(statusChangedAt, utcOffsetMinutes));
    return `Sent on ${date} at ${formatClockTime(statusChangedAt, utcOffsetMinutes)} ${formatUtcOffset(utcOffsetMinutes)}`;
  }
  if (status === 'failed') return failureMessage ?? '';
  if (isOffline) return 'It will be sent when you are back online.';
  if (attemptCount === 0) return 'It will be sent in a moment.';
  return `${failureMessage} Chockmark keeps trying (${formatCount(attemptCount, 'attempt')} so far).`;
}

const BADGES: Record<OutboxMail['status'] | 'sending', { label: string; tone: Tone; icon: IconName }> = {
  queued: { label: 'Queued', tone: 'info', icon: 'clock-outline' },
  sending: { label: 'Sending', tone: 'info', icon: 'tray-arrow-up' },
  sent: { label: 'Sent', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
};

export function MailCard({ mail }: { mail: OutboxMail }): ReactElement {
  const { clock } = useRuntime().services;
  const isOffline = useIsOffline();
  // A request in progress cannot be recalled, so the actions wait for its result.
  const isSending = useIsSending(mail.id);
  const isLocalTime = useSetting('timeReference') === 'local';
  const utcOffsetMinutes = isLocalTime ? clock.getUtcOffsetMinutes(Date.parse(mail.statusChangedAt)) : 0;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { resendAction, addressAction, deleteAction, dialog } = useMailActions(mail);
  const isFailed = mail.status === 'failed';
  const title = `E-mail to ${mail.to}`;
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <View aria-live="polite">
          <Badge {...BADGES[isSending ? 'sending' : mail.status]} />
        </View>
        <AppIconButton
          icon="dots-vertical"
          accessibleName="Options"
          disabled={isSending}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{mail.to}</AppText>
        <AppText variant="detail">{describeContent(mail)}</AppText>
        <AppText variant="detail" color={isFailed ? 'errorText' : 'mutedText'}>
          {describeStatus(mail, isOffline, utcOffsetMinutes)}
        </AppText>
      </View>
      {isFailed && (
        <ButtonRow>
          {[addressAction, resendAction].map((action) => (
            <AppButton key={action.title} label={action.title} variant="secondary" onPress={action.onPress} />
          ))}
        </ButtonRow>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={title}
          actions={[resendAction, addressAction, deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -10,
    marginRight: -8,
  },
  texts: { gap: 2 },
});
