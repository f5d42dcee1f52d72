import { CLOCK_TIME_FIELDS } from '@chockmark/core/logbook/displayedTimes';
import { getLocationText } from '@chockmark/core/logbook/editing/locations';
import { clearResolvedReasons } from '@chockmark/core/logbook/editing/review';
import { getEventCounts } from '@chockmark/core/logbook/editing/runwayEvents';
import { CLOCK_TIME_LABELS, findTimeOrderError } from '@chockmark/core/logbook/editing/timeOrder';
import type { Flight, ReviewReason, RunwayEvent } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import { getDateAt } from '@chockmark/core/time/calendarDate';

/** Two receivers time one event closer than this, and no circuit is shorter. */
const SAME_EVENT_TOLERANCE_MS = 60_000;
const GAP_REASONS: readonly ReviewReason[] = ['take-off-unobserved', 'landing-unobserved', 'recording-gap'];

export interface CompletedFlight {
  flight: Flight;
  /** What the track supplied, in the pilot's words. */
  addedValues: string[];
  takesTrack: boolean;
}

function hasRecordingGap({ reviewReasons }: Flight): boolean {
  return reviewReasons.some((reason) => GAP_REASONS.includes(reason));
}

function getEventMs({ time }: RunwayEvent): number {
  return Date.parse(time ?? '');
}

/** Adds the events that `stored` missed. They replace its events without a time, which were only inferred. */
function completeEvents(stored: Flight, tracked: Flight): RunwayEvent[] {
  if (hasRecordingGap(tracked) || (stored.events.length > 0 && !hasRecordingGap(stored)))
    return stored.events;
  const observedEvents = stored.events.filter(({ time }) => time !== null);
  const isObserved = (event: RunwayEvent): boolean =>
    observedEvents.some(
      (observed) =>
        (observed.type === 'take-off') === (event.type === 'take-off') &&
        // The first take-off and the last landing correspond even if the pilot typed a time that is far off.
        (Math.abs(getEventMs(observed) - getEventMs(event)) <= SAME_EVENT_TOLERANCE_MS ||
          (observed.time === stored.takeOff && event.time === tracked.takeOff) ||
          (observed.time === stored.landing && event.time === tracked.landing)),
    );
  return [...observedEvents, ...tracked.events.filter((event) => !isObserved(event))].sort(
    (first, second) => getEventMs(first) - getEventMs(second),
  );
}

/** Fills the gaps of `stored` from `tracked`, the same flight as a track file shows it. No stated value changes. */
export function completeFlight(stored: Flight, tracked: Flight): CompletedFlight {
  const events = completeEvents(stored, tracked);
  const flight = { ...stored, events, editedByHand: true };
  const addedValues: string[] = [];

  for (const field of CLOCK_TIME_FIELDS) {
    if (flight[field] || !tracked[field] || findTimeOrderError({ ...flight, [field]: tracked[field] }))
      continue;
    flight[field] = tracked[field];
    addedValues.push(`${CLOCK_TIME_LABELS[field].toLowerCase()} time`);
  }
  // The clock times of joined legs include the stops between them.
  if (getBlockMinutes(stored) === null) flight.manualBlockMinutes = tracked.manualBlockMinutes;
  if (getFlightMinutes(stored) === null) flight.manualFlightMinutes = tracked.manualFlightMinutes;
  flight.date = getDateAt(getStartTime(flight) ?? flight.date);
  if (getStartTime(stored) === null)
    Object.assign(flight, { utcOffsetMinutes: tracked.utcOffsetMinutes, clockChange: tracked.clockChange });

  for (const [end, prefix] of [
    ['departure', 'dep'],
    ['arrival', 'arr'],
  ] as const) {
    flight[`${prefix}Position`] ??= tracked[`${prefix}Position`];
    if (getLocationText(stored, end) !== null || tracked[`${prefix}Ident`] === null) continue;
    flight[`${prefix}Ident`] = tracked[`${prefix}Ident`];
    addedValues.push(end);
  }

  if (events !== stored.events) {
    const [storedCounts, counts] = [getEventCounts(stored.events), getEventCounts(events)];
    for (const [field, label] of [
      ['landingCount', 'landings'],
      ['goAroundCount', 'go-arounds'],
    ] as const) {
      // A count that differs from the stored events is the pilot's own.
      if (stored[field] !== storedCounts[field] || counts[field] <= stored[field]) continue;
      flight[field] = counts[field];
      addedValues.push(label);
    }
    if (stored.viaIdents.length === 0) flight.viaIdents = getViaIdents(events);
    const reasons = stored.reviewReasons.filter((reason) => reason !== 'recording-gap');
    flight.reviewReasons = [...new Set([...reasons, 'doubtful-event' as const])];
  }

  const takesTrack = stored.trackPath === null || (hasRecordingGap(stored) && !hasRecordingGap(tracked));
  if (takesTrack) {
    flight.distanceNm = Math.max(stored.distanceNm, tracked.distanceNm);
    addedValues.push('track');
  }
  return { flight: clearResolvedReasons(flight), addedValues, takesTrack };
}
