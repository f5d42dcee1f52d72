import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import { getDistanceNm } from '@chockmark/core/geo/position';
import type { Flight, GroundPosition, RunwayEvent } from '@chockmark/core/logbook/flight';

export const ROUTE_ENDS = ['departure', 'arrival'] as const;
export type RouteEnd = (typeof ROUTE_ENDS)[number];

/** An airfield has an `ident`; a location without a code has a `name`. */
export interface FlightLocation {
  ident: string | null;
  name: string | null;
  position: GroundPosition | null;
}

/** Lift-off and touchdown on one strip are less than its length apart. */
const MAX_SAME_STRIP_DISTANCE_NM = 1;

export function getLocation(flight: Flight, end: RouteEnd): FlightLocation {
  return end === 'departure'
    ? { ident: flight.depIdent, name: flight.depName, position: flight.depPosition }
    : { ident: flight.arrIdent, name: flight.arrName, position: flight.arrPosition };
}

/** Returns the airfield's code, else the name, else null. */
export function getLocationText(flight: Flight, end: RouteEnd): string | null {
  const { ident, name } = getLocation(flight, end);
  return ident === null ? name : formatIdent(ident);
}

/** Renames the first of `events`, and the following ones while they are at `misidentifiedIdent`. */
function renameLeadingEvents(
  events: readonly RunwayEvent[],
  ident: string | null,
  misidentifiedIdent: string | null,
): RunwayEvent[] {
  const endIndex = events.findIndex(
    (event, index) => index > 0 && (misidentifiedIdent === null || event.ident !== misidentifiedIdent),
  );
  return events.map((event, index) => (endIndex < 0 || index < endIndex ? { ...event, ident } : event));
}

function replaceLocation(flight: Flight, end: RouteEnd, { ident, name, position }: FlightLocation): Flight {
  const previous = getLocation(flight, end);
  // Circuits follow a corrected airfield unless the other end of the route still names it.
  const misidentifiedIdent = flight.depIdent === flight.arrIdent ? null : previous.ident;
  // A name has no position, but the recording knows where the aircraft was.
  const knownPosition = position ?? (flight.events.length > 0 ? previous.position : null);
  if (end === 'departure') {
    const events = renameLeadingEvents(flight.events, ident, misidentifiedIdent);
    return { ...flight, events, depIdent: ident, depName: name, depPosition: knownPosition };
  }
  const events =
    flight.events.at(-1)?.type === 'full-stop'
      ? renameLeadingEvents([...flight.events].reverse(), ident, misidentifiedIdent).reverse()
      : flight.events;
  return { ...flight, events, arrIdent: ident, arrName: name, arrPosition: knownPosition };
}

function isLocalFlightAtUnlistedAirfield(flight: Flight): boolean {
  const { depPosition, arrPosition } = flight;
  return (
    ROUTE_ENDS.every((end) => getLocationText(flight, end) === null) &&
    depPosition !== null &&
    arrPosition !== null &&
    getDistanceNm(depPosition, arrPosition) <= MAX_SAME_STRIP_DISTANCE_NM
  );
}

/** Sets one end of the route, or both if the flight returned to the same unlisted airfield. */
export function setLocation(flight: Flight, end: RouteEnd, location: FlightLocation): Flight {
  const ends: readonly RouteEnd[] = isLocalFlightAtUnlistedAirfield(flight) ? ROUTE_ENDS : [end];
  return ends.reduce((current, changedEnd) => replaceLocation(current, changedEnd, location), flight);
}

/** Replaces, appends or, with a null `ident`, removes the intermediate airfield at `viaIndex`. */
export function setViaIdent(flight: Flight, viaIndex: number, ident: string | null): Flight {
  const viaIdents = [...flight.viaIdents];
  const [previousIdent] = viaIdents.splice(viaIndex, 1, ...(ident === null ? [] : [ident]));
  // The events follow a corrected airfield unless the route still names it.
  const isCorrected =
    previousIdent && ident && ![flight.depIdent, flight.arrIdent, ...viaIdents].includes(previousIdent);
  const events = flight.events.map((event) =>
    isCorrected && event.ident === previousIdent ? { ...event, ident } : event,
  );
  return { ...flight, viaIdents, events };
}
