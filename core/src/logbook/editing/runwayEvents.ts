import type { Flight, RunwayEvent, RunwayEventType } from '@chockmark/core/logbook/flight';
import { isLandingEvent } from '@chockmark/core/logbook/logbookDetailsValues';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';
import isEqual from 'fast-deep-equal';

export const APPROACH_OUTCOMES = ['touch-and-go', 'full-stop', 'go-around'] as const;
export type ApproachOutcome = (typeof APPROACH_OUTCOMES)[number];

export function countEvents(events: readonly RunwayEvent[], type: RunwayEventType): number {
  return events.filter((event) => event.type === type).length;
}

export function getEventCounts(
  events: readonly RunwayEvent[],
): Pick<Flight, 'landingCount' | 'goAroundCount'> {
  return {
    landingCount: events.filter(isLandingEvent).length,
    goAroundCount: countEvents(events, 'go-around'),
  };
}

/** True for a landing or go-around other than the final landing, which the flight's own fields describe. */
export function isIntermediateApproach({ events }: Flight, eventIndex: number): boolean {
  const type = events[eventIndex]?.type ?? 'take-off';
  return type !== 'take-off' && (type !== 'full-stop' || eventIndex < events.length - 1);
}

/** Applies the change of the recorded count to `count`, unless the pilot has already corrected it that way. */
function adjustCount(count: number, recordedCount: number, newRecordedCount: number): number {
  const change = newRecordedCount - recordedCount;
  return Math.sign(count - recordedCount) === change ? count : Math.max(0, count + change);
}

/**
 * Classifies the intermediate approach at `eventIndex` as `type`; any other event is left as it is.
 * A full stop gains or loses the take-off that follows it.
 */
export function setApproachOutcome(flight: Flight, eventIndex: number, type: ApproachOutcome): Flight {
  const [event, nextEvent] = flight.events.slice(eventIndex);
  if (!event || !isIntermediateApproach(flight, eventIndex)) return flight;
  const hasTakeOff = event.type === 'full-stop' && nextEvent?.type === 'take-off';
  const takeOff = { ...(hasTakeOff ? nextEvent : event), type: 'take-off', needsReview: false } as const;
  const events = [
    ...flight.events.slice(0, eventIndex),
    { ...event, type, needsReview: false },
    ...(type === 'full-stop' ? [takeOff] : []),
    ...flight.events.slice(eventIndex + (hasTakeOff ? 2 : 1)),
  ];
  const [counts, newCounts] = [getEventCounts(flight.events), getEventCounts(events)];
  const hasRecordedRoute = isEqual(flight.viaIdents, getViaIdents(flight.events));
  return {
    ...flight,
    events,
    viaIdents: hasRecordedRoute ? getViaIdents(events) : flight.viaIdents,
    landingCount: adjustCount(flight.landingCount, counts.landingCount, newCounts.landingCount),
    goAroundCount: adjustCount(flight.goAroundCount, counts.goAroundCount, newCounts.goAroundCount),
  };
}

/** True if the recording ended while the aircraft was airborne. */
export function lacksFinalLanding({ events }: Flight): boolean {
  return events.length > 0 && events.at(-1)?.type !== 'full-stop';
}

/** Returns the first take-off and the last landing as the flight's own fields state them. */
export function createOuterEvents(flight: Flight): [takeOff: RunwayEvent, landing: RunwayEvent] {
  return [
    { type: 'take-off', time: flight.takeOff, ident: flight.depIdent, needsReview: false },
    { type: 'full-stop', time: flight.landing, ident: flight.arrIdent, needsReview: false },
  ];
}

/** Returns the events with the flight's take-off and landing times. A landing time adds a missing final landing. */
export function synchronizeEvents(flight: Flight): RunwayEvent[] {
  const [, finalLanding] = createOuterEvents(flight);
  const events =
    lacksFinalLanding(flight) && flight.landing ? [...flight.events, finalLanding] : flight.events;
  return events.map((event, index) => {
    if (index === 0 && event.type === 'take-off') return { ...event, time: flight.takeOff ?? event.time };
    const isFinalLanding = index === events.length - 1 && event.type === 'full-stop';
    return isFinalLanding ? { ...event, time: flight.landing ?? event.time } : event;
  });
}
