import type { FlightPhase } from '@chockmark/core/detection/detectorState';
import type { DetectorEvent } from '@chockmark/core/detection/transition';
import { MS_PER_SECOND } from '@chockmark/core/time/units';

/** Works on a flight, a scenario and a detector result. */
export function getEventTypes<Type>(source: { events: readonly { type: Type }[] }): Type[] {
  return source.events.map(({ type }) => type);
}

export function getOfferedPhases(result: { events: readonly DetectorEvent[] }): FlightPhase[] {
  return result.events.flatMap((event) => (event.type === 'phase-offered' ? [event.phase] : []));
}

/** Returns the absolute error of a logged `instant`, which is infinite if it is null. */
export function getTimeErrorS(instant: string | null, expectedMs: number): number {
  return instant === null ? Infinity : Math.abs(Date.parse(instant) - expectedMs) / MS_PER_SECOND;
}
