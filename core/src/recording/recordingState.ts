import { type Aircraft, aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { cockpitStateSchema, createCockpitState } from '@chockmark/core/cockpit/cockpitState';
import type { FlightState } from '@chockmark/core/detection/detectorState';
import { detectedFlightSchema } from '@chockmark/core/logbook/flight';
import { z } from 'zod';

import { getLegs } from './legs';
import { createRecordingCore, type RecordingCore, recordingCoreSchema } from './recordingCore';

/** Everything from "Start flight" to the end of recording, which can span several legs. */
export const recordingStateSchema = recordingCoreSchema.extend({
  id: z.string().min(1),
  startMs: z.number(),
  /** Replaces the stored aircraft if that is deleted during the recording. */
  aircraft: aircraftSchema,
  ...cockpitStateSchema.shape,
  /** The stored flight of each logged leg, by leg index. */
  loggedFlights: z.array(z.object({ id: z.string(), date: z.iso.date() })),
  /** As it was derived when it was logged. A difference from the stored flight is the pilot's edit. */
  lastLoggedLeg: detectedFlightSchema.nullable(),
  /** The number of flown legs when the pilot was last told that recording continues on the road. */
  roadNoticeLegCount: z.int(),
});
export type RecordingState = z.infer<typeof recordingStateSchema>;

export function createRecordingState(id: string, aircraft: Aircraft, startMs: number): RecordingState {
  return {
    id,
    startMs,
    aircraft: { ...aircraft, notes: '' },
    ...createRecordingCore(),
    ...createCockpitState(),
    loggedFlights: [],
    lastLoggedLeg: null,
    roadNoticeLegCount: 0,
  };
}

export function getFlightState(recording: RecordingCore): FlightState {
  return getLegs(recording).currentLeg.flightState;
}

export function isOnRoadAfterFlight(recording: RecordingCore): boolean {
  return recording.detector.roadTravel === 'ongoing' && getFlightState(recording) === 'closed';
}

/** Returns the age of the newest usable fix. Unlike `getSystemTimeMs`, it allows for a clock error under a minute. */
export function getSampleAgeMs({ clock, detector }: RecordingCore, systemTimeMs: number): number {
  return systemTimeMs + (clock.measuredOffsetMs ?? 0) - (detector.samples.at(-1)?.timeMs ?? -Infinity);
}
