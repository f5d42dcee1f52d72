import { InputError } from '@chockmark/core/errors';
import { writeMailSummary } from '@chockmark/core/logbook/formats/mailSummary';
import { writeLogbook } from '@chockmark/core/logbook/formats/writeLogbook';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';

import type { MailDraft } from '@/runtime/outbox/outboxRepository';
import { createTextFile, type OutgoingFile } from '@/services/fileExchange';
import type { Database } from '@/storage/database';
import { type FlightSelection, readSelectedFlights } from '@/storage/flightSelection';
import { selectSettings } from '@/storage/settingsRepository';

const READ_PROGRESS_FRACTION = 0.5;

/** Returns a snapshot of the selected flights, which later edits and deletions do not affect. */
export async function createMailDraft(
  database: Database,
  selection: FlightSelection,
  reportProgress?: ReportProgress,
): Promise<MailDraft> {
  const { timeReference, durationFormat, pilotName } = selectSettings(database.store.getState());
  const flights = await readSelectedFlights(
    database,
    selection,
    timeReference,
    scaleProgress(reportProgress, 0, READ_PROGRESS_FRACTION),
  );
  const [newestFlight, oldestFlight] = [flights[0], flights.at(-1)];
  if (!newestFlight || !oldestFlight) throw new InputError('There are no flights to send.');
  const csv = await writeLogbook(
    flights,
    'chockmark',
    durationFormat,
    scaleProgress(reportProgress, READ_PROGRESS_FRACTION, 1),
  );
  return {
    flightCount: flights.length,
    firstDate: oldestFlight.date,
    lastDate: newestFlight.date,
    content: { csv, summary: writeMailSummary(flights, durationFormat, pilotName) },
  };
}

export function createCsvFile({ content }: MailDraft): OutgoingFile {
  return createTextFile('flight-log.csv', 'text/csv', content.csv);
}
