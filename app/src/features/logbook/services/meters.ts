import { type Aircraft, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst } from '@chockmark/core/logbook/flightTimes';
import {
  getMeterIntervals,
  type MeterInterval,
  type InstalledMeter,
  storeMeterReadings,
} from '@chockmark/core/logbook/meters/meterIntervals';
import { getMonth } from '@chockmark/core/time/calendarDate';

import type { DatabaseReader } from '@/storage/database';
import { getFlightsDocument, listMonths } from '@/storage/flightRepository';
import { readReferencedFlights } from '@/storage/flightSelection';
import { groupByAircraft } from './daySheet';
import { commitFlightChange, type FlightChange, type LogbookRuntime } from './flightOperations';

const MAX_SEARCHED_MONTH_COUNT = 12;

export interface AircraftMeterInterval extends MeterInterval {
  /** The id of the first flight. */
  id: string;
  meter: InstalledMeter;
  aircraft: Aircraft;
}

/**
 * Returns the end reading of the aircraft's flight before `flight`. If that one has none, an older
 * reading is known to be out of date, and the result is null.
 */
export async function findPreviousMeterEnd(
  reader: DatabaseReader,
  flight: Flight,
  meter: InstalledMeter,
): Promise<number | null> {
  const tailKey = normalizeTailNumber(flight.tailNumber);
  const months = listMonths(reader).filter((month) => month <= getMonth(flight.date));
  for (const month of months.slice(0, MAX_SEARCHED_MONTH_COUNT)) {
    const previous = (await reader.readRecords(getFlightsDocument(month))).find(
      (candidate) =>
        normalizeTailNumber(candidate.tailNumber) === tailKey &&
        compareFlightsNewestFirst(flight, candidate) < 0,
    );
    if (previous) return previous.details[`${meter}End`];
  }
  return null;
}

/** Returns the intervals of the chronological `flights`, for each aircraft that has a meter. */
export async function readMeterIntervals(
  reader: DatabaseReader,
  flights: readonly Flight[],
  aircraftList: readonly Aircraft[],
): Promise<AircraftMeterInterval[]> {
  const intervals: AircraftMeterInterval[] = [];
  for (const [tailKey, aircraftFlights] of groupByAircraft(flights)) {
    const aircraft = aircraftList.find(({ tailNumber }) => normalizeTailNumber(tailNumber) === tailKey);
    if (!aircraftFlights[0] || !aircraft || aircraft.meter === 'none') continue;
    const { meter } = aircraft;
    const previousEnd = await findPreviousMeterEnd(reader, aircraftFlights[0], meter);
    for (const interval of getMeterIntervals(aircraftFlights, meter, previousEnd))
      intervals.push({ ...interval, id: interval.flights[0]?.id ?? '', meter, aircraft });
  }
  return intervals;
}

export function saveMeterInterval(
  runtime: LogbookRuntime,
  interval: AircraftMeterInterval,
): Promise<FlightChange> {
  return commitFlightChange(runtime, async (reader) => {
    const flights = (await readReferencedFlights(reader, interval.flights)).reverse();
    const edited = storeMeterReadings(
      { ...interval, flights },
      interval.meter,
      interval.aircraft.isMeterLoggedTotal,
    );
    return { removed: flights, added: edited.map((flight) => ({ ...flight, editedByHand: true })) };
  });
}
