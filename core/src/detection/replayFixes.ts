import type { GpsFix } from '@chockmark/core/geo/fix';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';

import { reduceFix } from './detector';
import { createDetectorState, type DetectorState } from './detectorState';
import { endDetection } from './endDetection';
import type { DetectionContext, DetectorEvent, DetectorResult } from './transition';

export interface ReplayResult {
  flights: DetectedFlight[];
  events: DetectorEvent[];
}

/** Advances the detector by a batch of fixes, which a background task may deliver in any order. */
export function reduceFixes(
  state: DetectorState,
  fixes: readonly GpsFix[],
  context: DetectionContext,
): DetectorResult {
  const batch: DetectorResult = { state, events: [] };
  for (const fix of fixes.slice().sort((first, second) => first.timestamp - second.timestamp)) {
    const result = reduceFix(batch.state, fix, context);
    batch.state = result.state;
    batch.events.push(...result.events);
  }
  return batch;
}

/** Returns the final version of each leg that `events` closed. */
export function collectFlights(events: readonly DetectorEvent[]): DetectedFlight[] {
  const flightsByLegNumber = new Map<number, DetectedFlight>();
  for (const event of events)
    if (event.type === 'leg-closed') flightsByLegNumber.set(event.legNumber, event.flight);
  return [...flightsByLegNumber.values()];
}

/** Runs a whole recording, with "Start flight" before the first fix and "End flight" after the last. */
export function replayFixes(fixes: readonly GpsFix[], context: DetectionContext): ReplayResult {
  const recording = reduceFixes(createDetectorState(), fixes, context);
  const end = endDetection(recording.state, recording.state.lastFixTimeMs ?? 0, context);
  const events = [...recording.events, ...end.events];
  return { flights: collectFlights(events), events };
}
