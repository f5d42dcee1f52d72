import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { AmbiguousDateOrderError } from '@chockmark/core/logbook/formats/ambiguousDateOrderError';
import { type LogbookFile, readLogbook, type SkippedRow } from '@chockmark/core/logbook/formats/readLogbook';
import { DATE_ORDERS } from '@chockmark/core/time/parseDate';

export const DATE_ORDER_USAGE = `--date-order ${DATE_ORDERS.join('|')}`;

interface InspectedFlight extends Pick<
  Flight,
  'date' | 'tailNumber' | 'depIdent' | 'arrIdent' | 'landingCount'
> {
  blockMinutes: number | null;
  flightMinutes: number | null;
}

async function readLogbookFile(bytes: Uint8Array, dateOrderOption: string | undefined): Promise<LogbookFile> {
  const dateOrder = DATE_ORDERS.find((order) => order === dateOrderOption);
  if (dateOrder !== dateOrderOption)
    throw new RangeError(`Expected ${DATE_ORDER_USAGE}, got "${dateOrderOption}"`);
  try {
    return await readLogbook(bytes, dateOrder);
  } catch (error) {
    if (!(error instanceof AmbiguousDateOrderError)) throw error;
    throw new Error(`${error.message} Pass ${DATE_ORDER_USAGE}.`, { cause: error });
  }
}

/** Returns what the app's importer reads. */
export async function inspectLogbook(
  bytes: Uint8Array,
  dateOrderOption?: string,
): Promise<{ flights: InspectedFlight[]; skippedRows: SkippedRow[] }> {
  const { rows, skippedRows } = await readLogbookFile(bytes, dateOrderOption);
  const flights = rows.map(({ flight }) => ({
    date: flight.date,
    tailNumber: flight.tailNumber,
    depIdent: flight.depIdent,
    arrIdent: flight.arrIdent,
    blockMinutes: getBlockMinutes(flight),
    flightMinutes: getFlightMinutes(flight),
    landingCount: flight.landingCount,
  }));
  return { flights, skippedRows };
}
