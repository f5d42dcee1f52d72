import type { CsvRow } from '@chockmark/core/csv/csvRows';
import { type CsvTable, readCsvTable } from '@chockmark/core/csv/csvTable';
import { InputError } from '@chockmark/core/errors';
import { createFlight, type Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { type ReportProgress, forEachInBatches } from '@chockmark/core/progress';
import { decodeText } from '@chockmark/core/text/decodeText';
import { assertFileSize, BYTES_PER_MEGABYTE } from '@chockmark/core/text/fileSize';
import { describeBinaryFile } from '@chockmark/core/text/fileType';
import { countLineBreaks, normalizeLineEndings } from '@chockmark/core/text/lines';
import type { DateOrder } from '@chockmark/core/time/parseDate';

import { LOGBOOK_FORMAT_DEFINITIONS, LOGBOOK_FORMATS, type LogbookFormat } from './logbookFormat';
import { assertNoSerialDates, detectDateOrder, readDate } from './readers/dateCells';
import type { ParsedRow, StatedAircraft } from './readers/formatReader';
import { RowReader } from './readers/rowReader';

export const MAX_LOGBOOK_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE;
const MAX_LINE_COUNT = 200_000;

export interface ImportedRow {
  lineNumber: number;
  /** Its `id` is provisional; `planLogbookImport` assigns the real one, the aircraft and the positions. */
  flight: Flight;
  aircraft: StatedAircraft;
}

export interface SkippedRow {
  lineNumber: number;
  reason: string;
}

export interface LogbookFile {
  format: LogbookFormat;
  rows: ImportedRow[];
  skippedRows: SkippedRow[];
}

function findFormat(columns: CsvTable['columns']): LogbookFormat | undefined {
  return LOGBOOK_FORMATS.find((format) => LOGBOOK_FORMAT_DEFINITIONS[format].reader.isHeader(columns));
}

function readFlightTable(bytes: Uint8Array): { table: CsvTable; format: LogbookFormat } {
  assertFileSize(bytes.length, MAX_LOGBOOK_BYTE_COUNT);
  const binaryFileDescription = describeBinaryFile(bytes);
  if (binaryFileDescription) {
    throw new InputError(
      `This file is ${binaryFileDescription}. Export or save the logbook as CSV, and choose that file.`,
    );
  }
  const text = normalizeLineEndings(decodeText(bytes));
  if (countLineBreaks(text, 0, text.length) > MAX_LINE_COUNT) {
    throw new InputError(`This file has too many lines. The limit is ${MAX_LINE_COUNT}.`);
  }
  if (text.trim() === '') throw new InputError('This file is empty.');
  const table = readCsvTable(text, (columns) => findFormat(columns) !== undefined);
  const format = table && findFormat(table.columns);
  if (!format) {
    const requirements = Object.values(LOGBOOK_FORMAT_DEFINITIONS).map(
      ({ label, reader }) => `${reader.requiredColumnsText} (${label})`,
    );
    throw new InputError(
      `This file has no header row of a logbook CSV. It needs the columns ${requirements.join('; or ')}.`,
    );
  }
  assertNoSerialDates(table);
  return { table, format };
}

/** Allows for a separator that ends every row except the header. */
function getMaxCellCount({ header, rows }: CsvTable): number {
  const hasTrailingSeparator = rows.every(
    ({ cells }) => cells.length > header.cells.length && cells.at(-1)?.trim() === '',
  );
  return header.cells.length + Number(hasTrailingSeparator);
}

/** An unquoted separator shifts the following cells, which may still be readable under the wrong columns. */
function assertCellsAligned(row: CsvRow, maxCellCount: number): void {
  if (row.cells.length > maxCellCount) {
    throw new InputError(
      `The row has ${row.cells.length} cells instead of ${maxCellCount}. Put quotation marks around any cell that contains the separator.`,
    );
  }
}

function createImportedRow(
  { aircraft, fields }: ParsedRow,
  date: string,
  lineNumber: number,
  defaults: Flight,
): ImportedRow {
  // The cell readers have validated every value, and a schema parse would take a third of the import's time.
  const flight: Flight = {
    ...defaults,
    ...fields,
    details: { ...defaults.details, ...fields.details },
    id: `line-${lineNumber}`,
    date,
    tailNumber: aircraft.tailNumber.toUpperCase(),
    aircraftType: aircraft.type,
    aircraftClass: aircraft.aircraftClass === 'unsupported' ? null : aircraft.aircraftClass,
    tailwheel: aircraft.tailwheel,
  };
  const essentialValues = [
    flight.tailNumber,
    flight.depIdent ?? flight.depName,
    flight.arrIdent ?? flight.arrName,
    getBlockMinutes(flight) || getFlightMinutes(flight),
  ];
  if (!essentialValues.some(Boolean) && flight.landingCount === 0 && getStartTime(flight) === null) {
    throw new InputError('The row has no aircraft, airfield, time or landing.');
  }
  if (!essentialValues.every(Boolean)) flight.reviewReasons = ['incomplete-import'];
  return { lineNumber, flight, aircraft };
}

/**
 * Reads a Chockmark, ForeFlight or MyFlightbook CSV. Each unreadable row is skipped with its reason.
 * Throws an InputError for an unusable file, and an AmbiguousDateOrderError if it needs `dateOrder`.
 */
export async function readLogbook(
  bytes: Uint8Array,
  dateOrder?: DateOrder,
  reportProgress?: ReportProgress,
): Promise<LogbookFile> {
  const { table, format } = readFlightTable(bytes);
  const order = dateOrder ?? detectDateOrder(table);
  const parseRow = LOGBOOK_FORMAT_DEFINITIONS[format].reader.createRowParser(table);
  const createRowReader = RowReader.createFactory(table);
  const maxCellCount = getMaxCellCount(table);
  const defaults = createFlight({ id: 'defaults', date: '2000-01-01', tailNumber: '' });
  const file: LogbookFile = { format, rows: [], skippedRows: [] };
  await forEachInBatches(table.rows, reportProgress, (csvRow) => {
    try {
      assertCellsAligned(csvRow, maxCellCount);
      const row = createRowReader(csvRow);
      const date = readDate(row, order);
      file.rows.push(createImportedRow(parseRow(row, date), date, csvRow.lineNumber, defaults));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      file.skippedRows.push({ lineNumber: csvRow.lineNumber, reason: error.message });
    }
  });
  return file;
}
