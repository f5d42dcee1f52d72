import { type CsvValue, writeCsv } from '@chockmark/core/csv/writeCsv';
import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReportProgress, processBatches } from '@chockmark/core/progress';
import { BYTE_ORDER_MARK } from '@chockmark/core/text/lines';
import type { DurationFormat } from '@chockmark/core/time/duration';

import { LOGBOOK_FORMAT_DEFINITIONS, type LogbookFormat } from './logbookFormat';
import { sortOldestFirst } from './sortFlights';
import { createRows } from './writers/columns';

function writeChunk(rows: CsvValue[][]): string {
  return writeCsv(rows).slice(BYTE_ORDER_MARK.length);
}

/** Returns `flights` as CSV, oldest first and in UTC. `durationFormat` applies to Chockmark's own format only. */
export async function writeLogbook(
  flights: readonly Flight[],
  format: LogbookFormat,
  durationFormat: DurationFormat = 'hoursMinutes',
  reportProgress?: ReportProgress,
): Promise<string> {
  const sortedFlights = sortOldestFirst(flights);
  const {
    preambleRows = [],
    columns,
    omitsByteOrderMark,
  } = LOGBOOK_FORMAT_DEFINITIONS[format].createLayout(sortedFlights, durationFormat);
  const chunks = [writeChunk([...preambleRows, Object.keys(columns)])];
  await processBatches(sortedFlights, reportProgress, (batch) =>
    chunks.push(writeChunk(createRows(columns, batch))),
  );
  return (omitsByteOrderMark ? '' : BYTE_ORDER_MARK) + chunks.join('');
}
