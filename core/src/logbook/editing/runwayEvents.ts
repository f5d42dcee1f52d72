import type { Flight, RunwayEvent, RunwayEventType } from '@chockmark/core/logbook/flight';
import { isLandingEvent } from '@chockmark/core/logbook/logbookDetailsValues';
import { getViaIdents } from '@chockmark/core/logbook/viaIdents';

export type LowPassType = Extract<RunwayEventType, 'touch-and-go' | 'go-around'>;

export function isLowPassType(type: RunwayEventType): type is LowPassType {
  return type === 'touch-and-go' || type === 'go-around';
}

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

/**
 * Classifies the low pass at `eventIndex` as `type`; any other event is left as it is.
 * The counts change by one, so that landings which the pilot added to the recorded ones remain.
 */
export function setLowPassType(flight: Flight, eventIndex: number, type: LowPassType): Flight {
  const currentType = flight.events[eventIndex]?.type;
  if (!currentType || !isLowPassType(currentType) || currentType === type) return flight;
  const landingChange = type === 'touch-and-go' ? 1 : -1;
  const events = flight.events.map((event, index) =>
    index === eventIndex ? { ...event, type, needsReview: false } : event,
  );
  return {
    ...flight,
    events,
    viaIdents: getViaIdents(events),
    landingCount: Math.max(0, flight.landingCount + landingChange),
    goAroundCount: Math.max(0, flight.goAroundCount - landingChange),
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
