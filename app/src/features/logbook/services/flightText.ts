import { getLocationText, ROUTE_ENDS } from '@chockmark/core/logbook/editing/locations';
import { listMissingValues } from '@chockmark/core/logbook/editing/review';
import { countEvents } from '@chockmark/core/logbook/editing/runwayEvents';
import type { Flight, ReviewReason, RunwayEventType } from '@chockmark/core/logbook/flight';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { formatCount, MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

export const EVENT_LABELS: Record<RunwayEventType, string> = {
  'take-off': 'Take-off',
  'touch-and-go': 'Touch-and-go',
  'full-stop': 'Full stop',
  'go-around': 'Go-around',
};

const REVIEW_LABELS: Record<Exclude<ReviewReason, 'incomplete-import'>, string> = {
  'block-off-unobserved': 'Add off-block time',
  'take-off-unobserved': 'Add take-off time',
  'landing-unobserved': 'Add landing time',
  'block-on-unobserved': 'Add on-block time',
  'airfield-unobserved': 'Add airfield',
  'recording-gap': 'GPS lost: check landings',
  'doubtful-event': 'Check landings',
  'unlisted-airfield': 'Name the airfield',
  'aircraft-unconfirmed': 'Confirm aircraft',
  'clock-changed': 'Check the times',
};

/** Returns what the pilot must do to resolve `reason`. */
export function getReviewLabel(flight: Flight, reason: ReviewReason): string {
  if (reason !== 'incomplete-import') return REVIEW_LABELS[reason];
  const missingValues = listMissingValues(flight);
  return missingValues.length > 0 ? `Add ${missingValues.join(', ')}` : 'Check imported entry';
}

/** A negative duration, which times that are still being typed can give, counts as unknown. */
export function formatKnownDuration(minutes: number | null, format: DurationFormat): string {
  return minutes === null || minutes < 0 ? MISSING_VALUE : formatDuration(minutes, format);
}

/** Joins the non-empty strings among `texts` with a middle dot. */
export function joinTexts(...texts: (string | false | 0 | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

/** Returns `EDMA → EDNY`, with `?` for an unknown end. */
export function formatRouteEnds(flight: Flight): string {
  const texts = ROUTE_ENDS.map((end) => getLocationText(flight, end));
  return texts.some(Boolean) ? texts.map((text) => text ?? '?').join(' → ') : 'No route';
}

/** Returns `D-ABCD · 2 landings · via EDML`. */
export function describeFlight({ tailNumber, landingCount, viaIdents }: Flight): string {
  const viaText = viaIdents.length > 0 && `via ${viaIdents.join(', ')}`;
  return [tailNumber, formatCount(landingCount, 'landing'), viaText].filter(Boolean).join(' · ');
}

/** Returns `5 touch-and-goes · 1 full stop · 0 go-arounds`. */
export function describeEvents({ events }: Flight): string {
  return [
    formatCount(countEvents(events, 'touch-and-go'), 'touch-and-go', 'touch-and-goes'),
    formatCount(countEvents(events, 'full-stop'), 'full stop'),
    formatCount(countEvents(events, 'go-around'), 'go-around'),
  ].join(' · ');
}

export function formatFlightCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** Returns `3 entries · flight 2:28 · block 3:11 · 8 landings`. */
export function describeTotals(flights: readonly Flight[], format: DurationFormat): string {
  const totals = sumTotals(flights.map(getFlightTotals));
  return [
    formatFlightCount(totals.entryCount),
    `flight ${formatDuration(totals.flightMinutes, format)}`,
    `block ${formatDuration(totals.blockMinutes, format)}`,
    formatCount(totals.landingCount, 'landing'),
  ].join(' · ');
}
