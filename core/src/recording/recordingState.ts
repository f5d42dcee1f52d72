import { type Aircraft, aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { cockpitStateSchema, createCockpitState } from '@chockmark/core/cockpit/cockpitState';
import {
  createDetectorState,
  detectorStateSchema,
  type FlightState,
} from '@chockmark/core/detection/detectorState';
import { detectedFlightSchema } from '@chockmark/core/logbook/flight';
import { z } from 'zod';

const closedLegSchema = z.object({
  legNumber: z.int(),
  flight: detectedFlightSchema,
  /** Start of the movement that last reopened a leg. */
  reopenedMs: z.number().nullable(),
});
export type ClosedLeg = z.infer<typeof closedLegSchema>;

const loggedLegSchema = z.object({
  legNumber: z.int(),
  /** The whole leg as detected when it was logged. A difference from the stored entry is the pilot's edit. */
  flight: detectedFlightSchema,
  entry: z.object({ id: z.string(), date: z.iso.date() }),
  /** Non-null if `entry` covers only the part of the leg after `earlierFlight`. */
  split: z.object({ earlierFlight: detectedFlightSchema, blockOffMs: z.number().nullable() }).nullable(),
});
export type LoggedLeg = z.infer<typeof loggedLegSchema>;

const automaticStopReasonSchema = z.enum(['parked', 'left-by-road', 'expired']);
export type AutomaticStopReason = z.infer<typeof automaticStopReasonSchema>;

/** Everything from "Start flight" to the end of recording, which can span several legs. */
export const recordingStateSchema = z.object({
  id: z.string().min(1),
  startMs: z.number(),
  /** Replaces the stored aircraft if that is deleted during the recording. */
  aircraft: aircraftSchema,
  detector: detectorStateSchema,
  ...cockpitStateSchema.shape,
  reopenedMs: closedLegSchema.shape.reopenedMs,
  /** A leg stays here until the transaction that writes its entry. */
  unloggedLegs: z.array(closedLegSchema),
  loggedLeg: loggedLegSchema.nullable(),
  stopReason: automaticStopReasonSchema.nullable(),
});
export type RecordingState = z.infer<typeof recordingStateSchema>;

export function createRecordingState(id: string, aircraft: Aircraft, startMs: number): RecordingState {
  return {
    id,
    startMs,
    aircraft: { ...aircraft, notes: '' },
    detector: createDetectorState(),
    ...createCockpitState(),
    reopenedMs: null,
    unloggedLegs: [],
    loggedLeg: null,
    stopReason: null,
  };
}

export function getFlightState({ detector }: RecordingState): FlightState {
  return detector.flightState;
}
