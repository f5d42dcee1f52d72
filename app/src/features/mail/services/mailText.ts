import { formatCount } from '@chockmark/core/text/formatCount';
import { formatDate, formatDateRange, getDateAt } from '@chockmark/core/time/calendarDate';
import { formatClockTime, formatUtcOffset } from '@chockmark/core/time/clockTime';

import type { OutboxMail } from './outboxMail';

/** Returns `2 flights · 3 Jan 2027 to 9 Feb 2027`. */
export function describeContent({ flightCount, firstDate, lastDate }: OutboxMail): string {
  return `${formatCount(flightCount, 'flight')} · ${formatDateRange([firstDate, lastDate])}`;
}

export function describeStatus(mail: OutboxMail, isOffline: boolean, utcOffsetMinutes: number): string {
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
