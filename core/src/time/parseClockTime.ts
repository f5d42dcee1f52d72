import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './units';

const CLOCK_TIME_PATTERN =
  /^(\d{1,2})[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d{1,7})?)?\s?(?:([ap])\.?m\.?)?\s?(?:z|utc)?$/i;

/**
 * Parses `1342`, `942`, `13:42`, `13.42`, `1342Z`, `13:42:10` or `1:42 PM` to minutes since midnight.
 * Seconds are truncated and `24:00` is midnight. Returns null for any other text.
 */
export function parseClockTime(text: string): number | null {
  const match = CLOCK_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  let hour = Number(match[1]);
  const meridiem = match[3]?.toLowerCase();
  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const minutes = hour * MINUTES_PER_HOUR + Number(match[2]);
  return minutes > MINUTES_PER_DAY ? null : minutes % MINUTES_PER_DAY;
}
