import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { getDaysBetween } from '@chockmark/core/time/calendarDate';
import { DEFAULT_MAX_ROLLOVER_MINUTES, resolveClockTimes } from '@chockmark/core/time/clockTime';
import { parseClockTime } from '@chockmark/core/time/parseClockTime';
import { DATE_ORDERS, parseDate } from '@chockmark/core/time/parseDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY } from '@chockmark/core/time/units';

import { splitTimestamp } from './dateCells';
import type { RowReader } from './rowReader';

export type FlightTimes = Pick<
  Flight,
  'blockOff' | 'takeOff' | 'landing' | 'blockOn' | 'manualBlockMinutes' | 'manualFlightMinutes'
>;

/** A row's date may be local while its timestamps are UTC, and the flight may cross midnight as well. */
const MAX_TIMESTAMP_OFFSET_DAYS = 2;
const UTC_OFFSET_PATTERN = /([+-])([01]\d):?([0-5]\d)$/;

/** Returns the offset in `13:30:00+05:30`, or 0 if `timeText` has none. */
function parseUtcOffsetMinutes(timeText: string): number {
  const [, sign, hours = 0, minutes = 0] = UTC_OFFSET_PATTERN.exec(timeText) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes));
}

/** Returns the minutes from the start of `rowDate`. Proximity to that date decides a timestamp's date order. */
function parseTimeCell(text: string, rowDate: string): number | null {
  const timestamp = splitTimestamp(text);
  // A spreadsheet drops the leading zeros of `0005`.
  if (!timestamp) return parseClockTime(text.padStart(3, '0'));
  const minuteOfDay = parseClockTime(timestamp.timeText.replace(UTC_OFFSET_PATTERN, ''));
  if (minuteOfDay === null) return null;
  const utcMinutes = minuteOfDay - parseUtcOffsetMinutes(timestamp.timeText);
  for (const order of DATE_ORDERS) {
    const date = timestamp.dateText === rowDate ? rowDate : parseDate(timestamp.dateText, order);
    const dayOffset = date === null ? Infinity : getDaysBetween(rowDate, date);
    if (Math.abs(dayOffset) <= MAX_TIMESTAMP_OFFSET_DAYS) return dayOffset * MINUTES_PER_DAY + utcMinutes;
  }
  return null;
}

function assertChronological<Column extends string>(
  row: RowReader<Column>,
  columns: readonly Column[],
  instants: readonly (string | null)[],
): void {
  let first: { column: Column; instant: string } | undefined;
  let previous: typeof first;
  for (const [index, column] of columns.entries()) {
    const instant = instants[index];
    if (!instant) continue;
    if (previous && instant < previous.instant) row.rejectCell(column, `is before ${previous.column}`);
    previous = { column, instant };
    first ??= previous;
  }
  if (first && previous && Date.parse(previous.instant) - Date.parse(first.instant) > MS_PER_DAY) {
    row.rejectCell(previous.column, `is more than 24 hours after ${first.column}`);
  }
}

export interface TimeCells<Column extends string> {
  /** Off block, take-off, landing and on block: UTC clock times or timestamps. */
  clockColumns: readonly [Column, Column, Column, Column];
  blockMinutes: number | null;
  flightMinutes: number | null;
}

/** A stated duration becomes a manual one only where the clock times do not give it, so later edits carry through. */
export function readFlightTimes<Column extends string>(
  row: RowReader<Column>,
  date: string,
  { clockColumns, blockMinutes, flightMinutes }: TimeCells<Column>,
): FlightTimes {
  const minutesFromMidnight = clockColumns.map((column) =>
    row.getValue(
      column,
      (text) => parseTimeCell(text, date),
      'a UTC time on the day of the flight, like 13:42',
    ),
  );
  const maxRolloverMinutes = Math.max(
    DEFAULT_MAX_ROLLOVER_MINUTES,
    (blockMinutes ?? flightMinutes ?? 0) + MINUTES_PER_HOUR,
  );
  const instants = resolveClockTimes(date, minutesFromMidnight, { maxRolloverMinutes });
  assertChronological(row, clockColumns, instants);
  const [blockOff = null, takeOff = null, landing = null, blockOn = null] = instants;
  const times: FlightTimes = {
    blockOff,
    takeOff,
    landing,
    blockOn,
    manualBlockMinutes: null,
    manualFlightMinutes: null,
  };
  if (blockMinutes !== getBlockMinutes(times)) times.manualBlockMinutes = blockMinutes;
  if (flightMinutes !== getFlightMinutes(times)) times.manualFlightMinutes = flightMinutes;
  return times;
}
