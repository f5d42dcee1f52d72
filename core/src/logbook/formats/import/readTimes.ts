import { CLOCK_TIME_FIELDS, type ClockTimeField } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { getDateAt, getDaysBetween } from '@chockmark/core/time/calendarDate';
import { DEFAULT_MAX_ROLLOVER_MINUTES, resolveClockTimes } from '@chockmark/core/time/clockTime';
import { DATE_ORDERS, parseDate } from '@chockmark/core/time/parseDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';

import { parseClockTimeCell, parseMeterCell, parseUtcOffsetCell } from './cellValues';
import type { RowReader } from './rowReader';
import type { Target } from './targets';

export type FlightTimes = Pick<
  Flight,
  'date' | ClockTimeField | 'utcOffsetMinutes' | 'manualBlockMinutes' | 'manualFlightMinutes'
>;

/** Returns the offset at `timeMs` of the zone in which the file's clock times are stated. */
export type GetZoneOffsetMinutes = (timeMs: number) => number;

/** A row's date may be local while its timestamps are UTC, and the flight may cross midnight as well. */
const MAX_TIMESTAMP_OFFSET_DAYS = 2;
const ENGINE_TIME_TARGETS = ['engineStart', 'takeOff', 'landing', 'engineStop'] as const;

interface RowTime {
  /** From the start of the row's date. */
  minutes: number;
  /** True if the cell named its zone, and `minutes` is therefore in UTC. */
  isUtc: boolean;
}

/** Proximity to `rowDate` decides a timestamp's date order. */
function parseRowTime(text: string, rowDate: string): RowTime | null {
  const cell = parseClockTimeCell(text);
  if (!cell) return null;
  const { dateText, minuteOfDay, utcOffsetMinutes } = cell;
  const time = { minutes: minuteOfDay - (utcOffsetMinutes ?? 0), isUtc: utcOffsetMinutes !== null };
  if (dateText === null || dateText === rowDate) return time;
  for (const order of DATE_ORDERS) {
    const date = parseDate(dateText, order, Number(rowDate.slice(0, 4)) + 1);
    const dayOffset = date === null ? Infinity : getDaysBetween(rowDate, date);
    if (Math.abs(dayOffset) <= MAX_TIMESTAMP_OFFSET_DAYS) {
      return { ...time, minutes: time.minutes + dayOffset * MINUTES_PER_DAY };
    }
  }
  return null;
}

function isChronological(instants: readonly (string | null)[]): boolean {
  const knownInstants = instants.filter((instant) => instant !== null);
  const [firstInstant, lastInstant] = [knownInstants[0], knownInstants.at(-1)];
  if (!firstInstant || !lastInstant) return true;
  return (
    knownInstants.every((instant, index) => index === 0 || instant >= (knownInstants[index - 1] ?? '')) &&
    Date.parse(lastInstant) - Date.parse(firstInstant) <= MS_PER_DAY
  );
}

function readRowTimes(row: RowReader, targets: readonly Target[], date: string): (RowTime | null)[] {
  const isZoneKnown = /^(?:utc|gmt|z|zulu|)$/i.test(row.getText('timeZone'));
  if (!isZoneKnown) {
    row.addWarning('timeZone', 'is not UTC, so the clock times are not used');
    return [];
  }
  return targets.map((target) =>
    row.getValue(target, (text) => parseRowTime(text, date), 'a time on the day of the flight, like 13:42'),
  );
}

function readClockTimes(
  row: RowReader,
  date: string,
  statedMinutes: number | null,
  getZoneOffsetMinutes: GetZoneOffsetMinutes | null,
): FlightTimes {
  // Engine time is not logged time, so it never replaces a total that the pilot left empty.
  const usesEngineTimes =
    row.hasColumn('engineStart') &&
    (statedMinutes !== null || !row.hasColumn('blockMinutes')) &&
    row.getText('blockOff') + row.getText('blockOn') === '';
  const targets = usesEngineTimes ? ENGINE_TIME_TARGETS : CLOCK_TIME_FIELDS;
  const times = readRowTimes(row, targets, date);
  const maxRolloverMinutes = Math.max(DEFAULT_MAX_ROLLOVER_MINUTES, (statedMinutes ?? 0) + MINUTES_PER_HOUR);
  let instants = resolveClockTimes(
    date,
    times.map((time) => time?.minutes ?? null),
    { maxRolloverMinutes },
  );

  let zoneOffsetMinutes: number | undefined;
  if (getZoneOffsetMinutes) {
    instants = instants.map((instant, index) => {
      if (instant === null || times[index]?.isUtc) return instant;
      const localMs = Date.parse(instant);
      const offsetMinutes = getZoneOffsetMinutes(localMs - getZoneOffsetMinutes(localMs) * MS_PER_MINUTE);
      zoneOffsetMinutes ??= offsetMinutes;
      return new Date(localMs - offsetMinutes * MS_PER_MINUTE).toISOString();
    });
  }
  if (!isChronological(instants)) {
    row.warnings.push('The clock times are not in order.');
    row.retainCells(...targets);
    const blockInstants = [instants[0] ?? null, null, null, instants[3] ?? null];
    instants = isChronological(blockInstants) ? blockInstants : [];
  }
  const [blockOff = null, takeOff = null, landing = null, blockOn = null] = instants;
  const localStartTime = zoneOffsetMinutes === undefined ? null : instants.find(Boolean);
  return {
    date: localStartTime ? getDateAt(localStartTime) : date,
    blockOff,
    takeOff,
    landing,
    blockOn,
    manualBlockMinutes: null,
    manualFlightMinutes: null,
    utcOffsetMinutes:
      row.getValue('utcOffsetMinutes', parseUtcOffsetCell, 'a number of minutes') ?? zoneOffsetMinutes ?? 0,
  };
}

/** Sets of columns that add up to the whole flight, for a table that has no total. */
const PARTITIONS: readonly (readonly Target[])[] = [
  ['singleEngineMinutes', 'multiEngineMinutes'],
  ['dayMinutes', 'nightMinutes'],
  ['dayPicMinutes', 'nightPicMinutes', 'dayDualMinutes', 'nightDualMinutes'],
  ['multiPilotMinutes'],
  ['instructorMinutes'],
  ['soloMinutes'],
  ['picusMinutes'],
];

function deriveTotalMinutes(row: RowReader): number | null {
  const getMinutes = (target: Target): number => row.getMinutes(target, 0) ?? 0;
  const [picMinutes, dualMinutes] = [getMinutes('picMinutes'), getMinutes('dualMinutes')];
  // FAA pilots log the same time as both PIC and dual.
  const functionMinutes =
    (picMinutes === dualMinutes ? picMinutes : picMinutes + dualMinutes) + getMinutes('coPilotMinutes');
  const partitionSums = PARTITIONS.map((targets) =>
    targets.reduce((sum, target) => sum + getMinutes(target), 0),
  );
  return Math.max(functionMinutes, ...partitionSums) || readHobbsMinutes(row);
}

function readHobbsMinutes(row: RowReader): number | null {
  const [start, end] = (['hobbsStart', 'hobbsEnd'] as const).map((target) =>
    row.getValue(target, parseMeterCell, 'a number'),
  );
  const minutes = start && end ? Math.round((end - start) * MINUTES_PER_HOUR) : 0;
  return minutes > 0 && minutes <= MINUTES_PER_DAY ? minutes : null;
}

/**
 * A stated duration becomes a manual one only where the clock times do not give it, so later edits carry through.
 * `getZoneOffsetMinutes` is null for a file in UTC.
 */
export function readTimes(
  row: RowReader,
  date: string,
  getZoneOffsetMinutes: GetZoneOffsetMinutes | null,
): FlightTimes {
  const blockMinutes = row.getMinutes('blockMinutes');
  if (blockMinutes && blockMinutes > MINUTES_PER_DAY) row.addWarning('blockMinutes', 'is more than 24 hours');
  const statedFlightMinutes = row.getMinutes('flightMinutes');
  // Other programs write 0:00 for an unknown airborne time.
  const flightMinutes = row.isOwnFormat ? statedFlightMinutes : statedFlightMinutes || null;
  const times = readClockTimes(row, date, blockMinutes ?? flightMinutes, getZoneOffsetMinutes);
  const elapsedBlockMinutes = getBlockMinutes(times);
  if (blockMinutes !== elapsedBlockMinutes) times.manualBlockMinutes = blockMinutes;
  if (flightMinutes !== null && flightMinutes !== getFlightMinutes(times))
    times.manualFlightMinutes = flightMinutes;
  if (elapsedBlockMinutes === null && !row.hasColumn('blockMinutes'))
    times.manualBlockMinutes = deriveTotalMinutes(row);
  return times;
}
