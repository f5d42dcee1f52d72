import { compactFlight } from '@chockmark/core/logbook/compactFlight';
import { type Flight, flightSchema } from '@chockmark/core/logbook/flight';

export type FlightPair = [first: Flight, second: Flight];

export function createMergedFrom([first, second]: FlightPair, includesStop: boolean): Flight['mergedFrom'] {
  return { parts: [compactFlight(first), compactFlight(second)], includesStop };
}

/** Returns the two flights from which `flight` was merged, or null. */
export function getMergedParts({ mergedFrom }: Flight): FlightPair | null {
  const [first, second] = mergedFrom?.parts.map((part) => flightSchema.safeParse(part).data) ?? [];
  return first && second ? [first, second] : null;
}

/** Applies `change` to `flight` and to every flight from which it was merged. */
export function changeWithMergedParts(flight: Flight, change: (flight: Flight) => Flight): Flight {
  const [first, second] = getMergedParts(flight)?.map((part) => changeWithMergedParts(part, change)) ?? [];
  if (!first || !second || !flight.mergedFrom) return change(flight);
  return { ...change(flight), mergedFrom: createMergedFrom([first, second], flight.mergedFrom.includesStop) };
}
