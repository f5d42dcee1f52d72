import type { DetectedFlight, RunwayEvent } from '@chockmark/core/logbook/flight';
import { isLandingEvent } from '@chockmark/core/logbook/logbookDetailsValues';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import type { Interval } from './flightPath';

/** With only block times, the take-off and the landing are assumed to lie within this long of them. */
const MAX_TAXI_MS = 15 * MS_PER_MINUTE;

export interface NightCounts {
  takeOffCount: number;
  landingCount: number;
  fullStopCount: number;
}

export interface NightCountOptions {
  /** First take-off to last landing; a block time substitutes for a missing one. */
  airborne: Interval;
  /** True if no minute of `airborne` is day. */
  isEntirelyNight: boolean;
  isNightAt: (timestamp: number) => boolean;
}

/** Omits the first take-off and the last landing, whose times the pilot may have corrected on the flight. */
function getIntermediateEvents(events: readonly RunwayEvent[]): RunwayEvent[] {
  const lastEvent = events.at(-1);
  return events.slice(
    events[0]?.type === 'take-off' ? 1 : 0,
    lastEvent && isLandingEvent(lastEvent) ? -1 : undefined,
  );
}

/** Counts the take-offs and landings of `flight` that its times prove to satisfy `isNightAt`. */
export function countNightEvents(flight: DetectedFlight, options: NightCountOptions): NightCounts {
  const { isEntirelyNight, isNightAt } = options;
  const { startMs, endMs } = options.airborne;
  const isFirstTakeOffAtNight =
    isNightAt(startMs) && (flight.takeOff !== null || isNightAt(Math.min(endMs, startMs + MAX_TAXI_MS)));
  const isLastLandingAtNight =
    isNightAt(endMs) && (flight.landing !== null || isNightAt(Math.max(startMs, endMs - MAX_TAXI_MS)));
  const isEveryEventAtNight = isEntirelyNight && isFirstTakeOffAtNight && isLastLandingAtNight;

  const eventCounts = { 'take-off': 0, 'touch-and-go': 0, 'full-stop': 0, 'go-around': 0 };
  for (const { type, time } of getIntermediateEvents(flight.events)) {
    const timestamp = time === null ? NaN : Date.parse(time);
    if (isEveryEventAtNight || (timestamp >= startMs && timestamp <= endMs && isNightAt(timestamp)))
      eventCounts[type]++;
  }

  // If the pilot lowered the landing count, the removed circuits may be the night ones.
  const removedCount = Math.max(0, flight.events.filter(isLandingEvent).length - flight.landingCount);
  const getProvenCount = (intermediateCount: number, isOuterEventAtNight: boolean): number =>
    Math.min(
      flight.landingCount,
      Math.max(0, intermediateCount - removedCount) + Number(isOuterEventAtNight),
    );

  const fullStopCount = getProvenCount(eventCounts['full-stop'], isLastLandingAtNight);
  if (isEveryEventAtNight)
    return { takeOffCount: flight.landingCount, landingCount: flight.landingCount, fullStopCount };
  return {
    takeOffCount: getProvenCount(
      eventCounts['take-off'] + eventCounts['touch-and-go'],
      isFirstTakeOffAtNight,
    ),
    landingCount: getProvenCount(
      eventCounts['full-stop'] + eventCounts['touch-and-go'],
      isLastLandingAtNight,
    ),
    fullStopCount,
  };
}
