import type { DurationFormat } from '../../time/duration';
import type { Flight } from '../flight';
import type { LogbookFormat } from './logbookFormat';
import { sortOldestFirst } from './sortFlights';
import { writeChockmarkCsv } from './writers/chockmarkWriter';
import { writeForeFlightCsv } from './writers/foreFlightWriter';
import { writeMyFlightbookCsv } from './writers/myFlightbookWriter';

const WRITERS: Record<LogbookFormat, typeof writeChockmarkCsv> = {
  chockmark: writeChockmarkCsv,
  foreflight: writeForeFlightCsv,
  myflightbook: writeMyFlightbookCsv,
};

/** Returns `flights` as CSV, oldest first and in UTC. `durationFormat` applies to Chockmark's own format only. */
export function writeLogbook(
  flights: readonly Flight[],
  format: LogbookFormat,
  durationFormat: DurationFormat = 'hoursMinutes',
): string {
  return WRITERS[format](sortOldestFirst(flights), durationFormat);
}
