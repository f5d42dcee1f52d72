import type { Totals } from '@chockmark/core/logbook/totals';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

export type MainTotals = Pick<Totals, 'entryCount' | 'blockMinutes' | 'flightMinutes' | 'landingCount'>;

/** Adds only the values that every list shows, which is fast enough for a career's log on each keystroke. */
export function sumMainTotals(items: readonly { totals: MainTotals }[]): MainTotals {
  const sum = { entryCount: 0, blockMinutes: 0, flightMinutes: 0, landingCount: 0 };
  for (const { totals } of items) {
    sum.entryCount += totals.entryCount;
    sum.blockMinutes += totals.blockMinutes;
    sum.flightMinutes += totals.flightMinutes;
    sum.landingCount += totals.landingCount;
  }
  return sum;
}

/** A time that is 0 while the other is not was never logged, so it is unknown. */
export function formatTotalTime(
  totals: MainTotals,
  timeName: 'block' | 'flight',
  format: DurationFormat,
): string {
  const minutes = totals[`${timeName}Minutes`];
  return minutes === 0 && totals.blockMinutes + totals.flightMinutes > 0
    ? MISSING_VALUE
    : formatDuration(minutes, format);
}

/** An imported logbook often has block times only, and its flight times would understate the flying. */
export function getRepresentativeTime(totals: Totals): 'block' | 'flight' {
  return totals.flightMinutes < totals.blockMinutes / 2 ? 'block' : 'flight';
}

/** Returns `12:30 flight time`, or the block time where that represents `totals` better. */
export function describeLoggedTime(totals: Totals, format: DurationFormat): string {
  const timeName = getRepresentativeTime(totals);
  return `${formatDuration(totals[`${timeName}Minutes`], format)} ${timeName} time`;
}
