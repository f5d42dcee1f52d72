import type { RunwayEvent } from './flight';
import { isLandingEvent } from './logbookDetailsValues';

/** Returns the stops between the first and last of `idents`. Circuits at either end are no intermediate stop. */
export function getIntermediateIdents(idents: readonly (string | null)[], hasArrived = true): string[] {
  const route = idents.filter((ident, index) => index === 0 || ident !== idents[index - 1]);
  return route.slice(1, hasArrived ? -1 : undefined).filter((ident) => ident !== null);
}

/** Returns the airfields of the intermediate landings in `events`. */
export function getViaIdents(events: readonly RunwayEvent[]): string[] {
  const idents = events
    .filter((event, index) => index === 0 || isLandingEvent(event))
    .map(({ ident }) => ident);
  return getIntermediateIdents(idents, events.at(-1)?.type === 'full-stop');
}
