import { summarySchema } from '@chockmark/core/api/mail';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDateRange } from '@chockmark/core/time/calendarDate';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

/** The server refuses text that resembles a link, as `J.Smith` does. A name that still would is omitted. */
function getPilotLines(pilotName: string): string[] {
  const line = `Pilot: ${pilotName.replace(/\s*\.\s*/g, '. ').trim()}`;
  return pilotName !== '' && summarySchema.safeParse(line).success ? [line] : [];
}

/** Returns the mail body. */
export function writeMailSummary(
  flights: readonly Flight[],
  durationFormat: DurationFormat = 'hoursMinutes',
  pilotName = '',
): string {
  const totals = sumTotals(flights.map(getFlightTotals));
  const formatTotal = (minutes: number, missingCount: number): string =>
    formatDuration(minutes, durationFormat) +
    (missingCount > 0 ? ` (missing for ${formatCount(missingCount, 'flight')})` : '');
  return [
    `Flight log ${formatDateRange(flights.map((flight) => flight.date))}`.trim(),
    '',
    ...getPilotLines(pilotName),
    `Flights: ${totals.entryCount}`,
    `Block time: ${formatTotal(totals.blockMinutes, totals.missingBlockTimeCount)}`,
    `Flight time: ${formatTotal(totals.flightMinutes, totals.missingFlightTimeCount)}`,
    `Landings: ${totals.landingCount}`,
    '',
    'The attached file lists each flight, with dates and times in UTC.',
  ].join('\n');
}
