import { InputError } from '@chockmark/core/errors';
import type { LogbookFormat } from '@chockmark/core/logbook/formats/logbookFormat';
import { renderLogbookHtml } from '@chockmark/core/logbook/formats/print/logbookHtml';
import { LOGBOOK_PAGE_SIZE } from '@chockmark/core/logbook/formats/print/printStyles';
import { writeLogbook } from '@chockmark/core/logbook/formats/writeLogbook';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { createTextFile } from '@/services/fileExchange';
import { ALL_DATES, readFlights } from '@/storage/flightRepository';
import { type FlightSelection, readSelectedFlights } from '@/storage/flightSelection';
import { selectSettings } from '@/storage/settingsRepository';

export type ExportFormat = LogbookFormat | 'pdf';

/** Writes the flights of `selection` in `format` and opens the share sheet. */
export async function exportLogbook(
  { database, services }: Pick<BaseRuntime, 'database' | 'services'>,
  selection: FlightSelection,
  format: ExportFormat,
  reportProgress?: ReportProgress,
): Promise<void> {
  const settings = selectSettings(database.store.getState());
  const { timeReference, durationFormat, pilotName, licenceNumber } = settings;
  const flights = await readSelectedFlights(
    database,
    selection,
    timeReference,
    scaleProgress(reportProgress, 0, 0.3),
  );
  const [newestFlight] = flights;
  if (!newestFlight) throw new InputError('There are no flights in these dates.');
  const reportWriteProgress = scaleProgress(reportProgress, 0.5, 1);

  if (format === 'pdf') {
    // The totals brought forward need the earlier entries too.
    const allFlights = await readFlights(database, ALL_DATES, scaleProgress(reportProgress, 0.3, 0.5));
    const html = await renderLogbookHtml(
      flights,
      { allFlights, startingTotals: settings, durationFormat, pilotName, licenceNumber },
      reportWriteProgress,
    );
    await services.fileExchange.sharePdf({
      name: `logbook-${newestFlight.date}.pdf`,
      html,
      pageSize: LOGBOOK_PAGE_SIZE,
    });
  } else {
    const csv = await writeLogbook(flights, format, durationFormat, reportWriteProgress);
    await services.fileExchange.shareFile(
      createTextFile(`${format}-log-${newestFlight.date}.csv`, 'text/csv', csv),
    );
  }
}
