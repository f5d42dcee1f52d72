import type { StatedAircraftClass } from '@chockmark/core/aircraft/aircraftClasses';
import type { CsvTable, HeaderPredicate } from '@chockmark/core/csv/csvTable';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { LogbookDetails } from '@chockmark/core/logbook/logbookDetails';

import type { RowReader } from './rowReader';

export interface StatedAircraft {
  tailNumber: string;
  type: string;
  aircraftClass: StatedAircraftClass;
  tailwheel: boolean;
  complex: boolean;
}

export interface ParsedRow {
  aircraft: StatedAircraft;
  fields: Partial<Omit<Flight, 'details'>> & { details: Partial<LogbookDetails> };
}

/** Throws an InputError, whose message is the reason, for a row that must be skipped. */
export type RowParser = (row: RowReader, date: string) => ParsedRow;

export interface FormatReader {
  /** The columns that `isHeader` needs, as the error for an unknown file lists them. */
  requiredColumnsText: string;
  isHeader: HeaderPredicate;
  createRowParser: (table: CsvTable) => RowParser;
}

export const SIMULATOR_SKIP_REASON = 'A simulator session is not a flight.';
export const GROUND_LESSON_SKIP_REASON = 'A ground lesson is not a flight.';

/** Some pilots repeat simulator time as total time, and others leave the total empty. */
export function isSimulatorSession(totalMinutes: number | null, simulatorMinutes: number | null): boolean {
  return simulatorMinutes !== null && simulatorMinutes >= (totalMinutes || 1);
}
