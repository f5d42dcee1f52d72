import { formatDuration } from './duration';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from './units';

/** Beyond this duration, a typed time that precedes its predecessor is more likely a typing error. */
export const DEFAULT_MAX_ROLLOVER_MINUTES = 12 * MINUTES_PER_HOUR;

/** Formats `instant` (ISO string or epoch milliseconds) as `09:05` at `utcOffsetMinutes`, truncating seconds. */
export function formatClockTime(instant: string | number, utcOffsetMinutes = 0): string {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** Formats `utcOffsetMinutes` as `UTC`, `UTC-7` or `UTC+5:30`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const magnitude = formatDuration(Math.abs(utcOffsetMinutes)).replace(':00', '');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${magnitude}`;
}

export interface ResolveOptions {
  /** Offset of the zone in which the date and the clock times are stated. Defaults to UTC. */
  utcOffsetMinutes?: number;
  /** Longest span from the first time for which a midnight rollover is inferred. Defaults to 12 hours. */
  maxRolloverMinutes?: number;
}

/**
 * Converts chronological `minutesOfDay`, the first of which lies on `date`, to ISO instants; null stays null.
 * A time earlier than its predecessor moves to the next day, unless that exceeds `maxRolloverMinutes`.
 * It then stays earlier than its predecessor, so that the caller's order validation rejects it.
 */
export function resolveClockTimes(
  date: string,
  minutesOfDay: readonly (number | null)[],
  { utcOffsetMinutes = 0, maxRolloverMinutes = DEFAULT_MAX_ROLLOVER_MINUTES }: ResolveOptions = {},
): (string | null)[] {
  const midnightMs = Date.parse(date) - utcOffsetMinutes * MS_PER_MINUTE;
  const firstMinute = minutesOfDay.find((minute) => minute !== null) ?? 0;
  return minutesOfDay.map((minute) => {
    if (minute === null) return null;
    const nextDayMinute = minute + MINUTES_PER_DAY;
    const isNextDay = minute < firstMinute && nextDayMinute - firstMinute <= maxRolloverMinutes;
    return new Date(midnightMs + (isNextDay ? nextDayMinute : minute) * MS_PER_MINUTE).toISOString();
  });
}
