import type { Totals } from '@chockmark/core/logbook/totals';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

/** An imported logbook often has block times only, and its flight times would understate the flying. */
export function getRepresentativeTime(totals: Totals): 'block' | 'flight' {
  return totals.flightMinutes < totals.blockMinutes / 2 ? 'block' : 'flight';
}

/** Returns `12:30 flight time`, or the block time where that represents `totals` better. */
export function describeLoggedTime(totals: Totals, format: DurationFormat): string {
  const timeName = getRepresentativeTime(totals);
  return `${formatDuration(totals[`${timeName}Minutes`], format)} ${timeName} time`;
}
