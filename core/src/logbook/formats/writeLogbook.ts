import { writeCsv } from '../../csv/writeCsv';
import { BYTE_ORDER_MARK } from '../../text/lines';
import type { DurationFormat } from '../../time/duration';
import type { Flight } from '../flight';
import { type BatchJob, completeJob, processBatches } from './batchJob';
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

/** Returns `flights` as CSV, oldest first and in UTC. `durationFormat` applies to Chockmark's own format only. */
export function* writeLogbookInBatches(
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
  const chunks = [writeCsv([...preambleRows, Object.keys(columns)])];
  yield* processBatches(sortedFlights, (batch) => chunks.push(writeCsv(createRows(columns, batch))));
  const csv = chunks.map((chunk) => chunk.slice(BYTE_ORDER_MARK.length)).join('');
  return omitsByteOrderMark ? csv : BYTE_ORDER_MARK + csv;
}

export function writeLogbook(...parameters: Parameters<typeof writeLogbookInBatches>): string {
  return completeJob(writeLogbookInBatches(...parameters));
}
