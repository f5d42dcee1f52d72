import { InputError } from '@chockmark/core/errors';
import type { Flight } from '@chockmark/core/logbook/flight';
import { writeMailSummary } from '@chockmark/core/logbook/formats/mailSummary';
import { writeLogbook } from '@chockmark/core/logbook/formats/writeLogbook';
import type { DurationFormat } from '@chockmark/core/time/duration';

import type { MailContent } from '../store/outboxRepository';
import type { OutboxMail } from './outboxMail';

export interface MailDraft extends Pick<OutboxMail, 'flightCount' | 'firstDate' | 'lastDate'> {
  content: MailContent;
}

/** Returns a snapshot of `flights`, which later edits and deletions do not affect. */
export function createMailDraft(flights: readonly Flight[], durationFormat?: DurationFormat): MailDraft {
  const dates = flights.map(({ date }) => date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) throw new InputError('There are no flights to send.');
  return {
    flightCount: flights.length,
    firstDate,
    lastDate,
    content: {
      csv: writeLogbook(flights, 'chockmark', durationFormat),
      summary: writeMailSummary(flights, durationFormat),
    },
  };
}
