import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getLoggedMinutes } from '@chockmark/core/logbook/flightTimes';
import { parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@chockmark/core/time/units';

export type InstalledMeter = Exclude<Aircraft['meter'], 'none'>;

export interface MeterReadings {
  start: number | null;
  end: number | null;
}

/** Consecutive flights of one aircraft between two readings. The first stores the start, and the last the end. */
export interface MeterInterval extends MeterReadings {
  flights: Flight[];
}

/** A tach runs slow at low power, and a Hobbs meter also runs before block-off. */
const TOLERANCE = { share: 0.4, minutes: 20 };

/**
 * Divides the chronological `flights` of one aircraft at each stored reading. An interval without a stored
 * start takes the end of its predecessor, which is `previousEnd` for the first.
 */
export function getMeterIntervals(
  flights: readonly Flight[],
  meter: InstalledMeter,
  previousEnd: number | null,
): MeterInterval[] {
  const intervals: MeterInterval[] = [];
  for (const flight of flights) {
    const [start, end] = [flight.details[`${meter}Start`], flight.details[`${meter}End`]];
    const last = intervals.at(-1);
    if (last && last.end === null && start === null) {
      last.flights.push(flight);
      last.end = end;
    } else intervals.push({ flights: [flight], start: start ?? (last ? last.end : previousEnd), end });
  }
  return intervals;
}

/** Returns the end minus the start, or null unless both are known and in order. */
export function getMeterHours({ start, end }: MeterReadings): number | null {
  return start === null || end === null || end < start ? null : Number((end - start).toFixed(2));
}

/** Formats `hours` as `2314.6`, with a second decimal only where the meter has one. */
export function formatMeterHours(hours: number | null): string {
  return hours?.toFixed(2).replace(/0$/, '') ?? '';
}

/** An empty text is no reading. `errorMessage` is in the pilot's words. */
export function parseMeterReadings(
  texts: Record<keyof MeterReadings, string>,
): MeterReadings & { errorMessage: string | null } {
  const [start, end] = [parseDecimal(texts.start), parseDecimal(texts.end)];
  const difference = start === null || end === null ? 0 : end - start;
  let errorMessage: string | null = null;
  if ((start === null && texts.start.trim()) || (end === null && texts.end.trim()))
    errorMessage = 'Enter a reading like 2314.6.';
  else if (difference < 0) errorMessage = 'The end reading is below the start reading.';
  else if (difference * MINUTES_PER_HOUR > MINUTES_PER_DAY)
    errorMessage = 'The readings are more than 24 hours apart. Check both.';
  return { start, end, errorMessage };
}

/** The clock times of a merged flight include its stops, so they give no duration. */
function getClockBlockMinutes(flight: Flight): number | null {
  return flight.mergedIds.length > 0 ? null : getBlockMinutes({ ...flight, manualBlockMinutes: null });
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the block time by the clock if it contradicts the readings, as it does after another pilot's flight. */
export function findContradictingMinutes(interval: MeterInterval): number | null {
  const meterMinutes = (getMeterHours(interval) ?? NaN) * MINUTES_PER_HOUR;
  const clockMinutes = sumValues(interval.flights.map((flight) => getClockBlockMinutes(flight) ?? NaN));
  const toleranceMinutes = TOLERANCE.minutes + TOLERANCE.share * clockMinutes;
  return Math.abs(meterMinutes - clockMinutes) > toleranceMinutes ? clockMinutes : null;
}

/** Logs `hours` as the block time of `flights`, in proportion to their durations. Null returns to the clock. */
export function logMeterHours(flights: readonly Flight[], hours: number | null): Flight[] {
  if (hours === null) {
    return flights.map((flight) =>
      getClockBlockMinutes(flight) === null ? flight : { ...flight, manualBlockMinutes: null },
    );
  }
  const weights = flights.map((flight) => (getClockBlockMinutes(flight) ?? getLoggedMinutes(flight)) || 1);
  // Rounding the running sum makes the parts add up exactly.
  const getMinutesBefore = (index: number): number =>
    Math.round((hours * MINUTES_PER_HOUR * sumValues(weights.slice(0, index))) / sumValues(weights));
  return flights.map((flight, index) => ({
    ...flight,
    manualBlockMinutes: getMinutesBefore(index + 1) - getMinutesBefore(index),
  }));
}

/** Returns the flights of `interval` with its readings. No reading is invented between them. */
export function storeMeterReadings(
  interval: MeterInterval,
  meter: InstalledMeter,
  isLoggedTotal: boolean,
): Flight[] {
  const flights = interval.flights.map((flight, index, { length }) => ({
    ...flight,
    details: {
      ...flight.details,
      ...(index === 0 && { [`${meter}Start`]: interval.start }),
      ...(index === length - 1 && { [`${meter}End`]: interval.end }),
    },
  }));
  const hours = getMeterHours(interval);
  const hadHours = getMeterIntervals(interval.flights, meter, null).some(
    (stored) => getMeterHours(stored) !== null,
  );
  return isLoggedTotal && (hours !== null || hadHours) ? logMeterHours(flights, hours) : flights;
}
