import { type CsvValue, writeCsv } from '@chockmark/core/csv/writeCsv';
import type { Flight } from '@chockmark/core/logbook/flight';
import { BYTE_ORDER_MARK } from '@chockmark/core/text/lines';
import type { DurationFormat } from '@chockmark/core/time/duration';

import { type BatchJob, processBatches } from './batchJob';
import type { LogbookFormat } from './logbookFormat';
import { sortOldestFirst } from './sortFlights';
import { createChockmarkColumns } from './writers/chockmarkWriter';
import { createRows, type FileLayout } from './writers/columns';
import { createForeFlightLayout } from './writers/foreFlightWriter';
import { MYFLIGHTBOOK_COLUMNS } from './writers/myFlightbookWriter';

type CreateLayout = (flights: readonly Flight[], durationFormat: DurationFormat) => FileLayout;

const LAYOUT_FACTORIES: Record<LogbookFormat, CreateLayout> = {
  chockmark: (_, durationFormat) => ({ columns: createChockmarkColumns(durationFormat) }),
  foreflight: createForeFlightLayout,
  myflightbook: () => ({ columns: MYFLIGHTBOOK_COLUMNS }),
};

function writeChunk(rows: CsvValue[][]): string {
  return writeCsv(rows).slice(BYTE_ORDER_MARK.length);
}

/** Returns `flights` as CSV, oldest first and in UTC. `durationFormat` applies to Chockmark's own format only. */
export function* writeLogbook(
  flights: readonly Flight[],
  format: LogbookFormat,
  durationFormat: DurationFormat = 'hoursMinutes',
): BatchJob<string> {
  const sortedFlights = sortOldestFirst(flights);
  const {
    preambleRows = [],
    columns,
    omitsByteOrderMark,
  } = LAYOUT_FACTORIES[format](sortedFlights, durationFormat);
  const chunks = [writeChunk([...preambleRows, Object.keys(columns)])];
  yield* processBatches(sortedFlights, (batch) => chunks.push(writeChunk(createRows(columns, batch))));
  return (omitsByteOrderMark ? '' : BYTE_ORDER_MARK) + chunks.join('');
}
