import { groundPositionSchema, runwayEventSchema } from '@chockmark/core/logbook/flight';
import { z } from 'zod';

const FLIGHT_STATES = ['idle', 'taxiOut', 'airborne', 'taxiIn', 'closed'] as const;
export type FlightState = (typeof FLIGHT_STATES)[number];

const FLIGHT_PHASES = ['ground', 'afterTakeoff', 'cruise', 'approach'] as const;
export type FlightPhase = (typeof FLIGHT_PHASES)[number];

const optionalNumber = z.number().nullable();
const positionSchema = z.object({ lat: z.number(), lon: z.number() });

/** A normalised fix. `altitudeFt` is null if it was missing or a spike. */
const sampleSchema = positionSchema.extend({
  timeMs: z.number(),
  altitudeFt: optionalNumber,
  speedKt: z.number(),
});
export type Sample = z.infer<typeof sampleSchema>;

/** `ident` is null at an unlisted airfield; `position` is null too if no fix located the event. */
const locationSchema = z.object({ ident: z.string().nullable(), position: groundPositionSchema.nullable() });
export type EventLocation = z.infer<typeof locationSchema>;

/** The source of one log entry. */
const legSchema = z.object({
  /** Counts from 1 within a recording. */
  number: z.int().positive(),
  /** Dates a leg that has no observed time. */
  createdMs: optionalNumber,
  blockOffMs: optionalNumber,
  /** Retained while the leg is reopened, because the new movement may turn out to be a car. */
  blockOnMs: optionalNumber,
  events: z.array(runwayEventSchema),
  depPosition: groundPositionSchema.nullable(),
  arrPosition: groundPositionSchema.nullable(),
  distanceNm: z.number(),
  unobservedInterval: z.object({ startMs: z.number(), endMs: optionalNumber }).nullable(),
  /** True if a gap in flight may have hidden a landing. */
  hasAirborneGap: z.boolean(),
});
export type Leg = z.infer<typeof legSchema>;

const motionSchema = z.object({
  /** The current uninterrupted movement, on foot or in a vehicle. */
  movement: z
    .object({ startMs: z.number(), lastMs: z.number(), isStartObserved: z.boolean(), isVehicle: z.boolean() })
    .nullable(),
  /** End of the last vehicle movement. Walking does not advance it. */
  stopMs: optionalNumber,
  isStopObserved: z.boolean(),
});
export type Motion = z.infer<typeof motionSchema>;

/** What is known about a take-off that could still be ground travel. */
const takeOffEvidenceSchema = z.object({
  /** A retraction restores the leg to these three values. */
  previousEventCount: z.int(),
  previousDistanceNm: z.number(),
  hadAirborneGap: z.boolean(),
  origin: z.enum(['runway', 'elsewhere', 'unobserved']),
  observedDurationMs: z.number(),
  heightFt: z.number(),
  maxHeightFt: z.number(),
  hasAircraftClimb: z.boolean(),
  /** True once the vehicle has come back to its starting altitude away from a runway. */
  hasFollowedTerrain: z.boolean(),
});
export type TakeOffEvidence = z.infer<typeof takeOffEvidenceSchema>;

/** Slow, level movement that is either a landing or slow flight into the wind. */
const rollOutSchema = z.object({
  detectedMs: z.number(),
  touchdownMs: optionalNumber,
  location: locationSchema,
  proximity: z.enum(['runway', 'airfield', 'elsewhere']),
  heightFt: optionalNumber,
  approachSpeedKt: optionalNumber,
  hasFinalDescent: z.boolean(),
  minSpeedKt: z.number(),
  /** The leg's distance at touchdown. */
  distanceNm: z.number(),
});
export type RollOut = z.infer<typeof rollOutSchema>;

const airborneSchema = z.object({
  /** Lift-off position with the measured runway altitude; null if unobserved. */
  departure: groundPositionSchema.nullable(),
  /** Runway altitude at the latest lift-off, or an estimate. */
  groundAltitudeFt: optionalNumber,
  /** Time of the latest lift-off or go-around. Earlier samples belong to no further runway event. */
  climbStartMs: z.number(),
  isAfterTakeOffPending: z.boolean(),
  /** Null once the flight is certain. */
  evidence: takeOffEvidenceSchema.nullable(),
  /** True after a manual take-off while fixes still show the aircraft on the ground. */
  isAwaitingRoll: z.boolean(),
  /** The highest altitude of the current climb, or the lowest of the current descent. */
  extremum: z.object({ type: z.enum(['maximum', 'minimum']), altitudeFt: z.number() }).nullable(),
  /** A low pass that becomes a go-around if the climb continues. */
  pendingGoAround: z
    .object({
      timeMs: z.number(),
      altitudeFt: z.number(),
      ident: z.string().nullable(),
      needsReview: z.boolean(),
    })
    .nullable(),
  pendingRollOut: rollOutSchema.nullable(),
  /** The approach for which the before-landing checklist was offered. */
  approach: z.object({ offeredMs: z.number(), minAltitudeFt: z.number() }).nullable(),
});
export type AirborneState = z.infer<typeof airborneSchema>;

export const detectorStateSchema = z.object({
  flightState: z.enum(FLIGHT_STATES),
  phase: z.enum(FLIGHT_PHASES),
  /** Timestamp of the newest fix, accurate or not. */
  lastFixTimeMs: optionalNumber,
  lastManualEventMs: optionalNumber,
  leg: legSchema,
  /** Bounded history, oldest first. */
  samples: z.array(sampleSchema),
  /** The latest interval without usable fixes in which the aircraft may have moved. */
  lastGap: z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
  motion: motionSchema,
  /** Non-null exactly while `flightState` is `airborne`. */
  airborne: airborneSchema.nullable(),
  /** Runways used in this recording with their measured altitude, newest first. */
  visitedRunways: z.array(groundPositionSchema),
  /** Where the current stay on the ground began. */
  groundOrigin: positionSchema.extend({ isAirfield: z.boolean() }).nullable(),
  isOnRoad: z.boolean(),
  /** A movement that starts by this time reopens the closed leg. */
  reopenDeadlineMs: optionalNumber,
  isStopRequested: z.boolean(),
});
export type DetectorState = z.infer<typeof detectorStateSchema>;

export function createLeg(number: number, createdMs: number | null): Leg {
  return {
    number,
    createdMs,
    blockOffMs: null,
    blockOnMs: null,
    events: [],
    depPosition: null,
    arrPosition: null,
    distanceNm: 0,
    unobservedInterval: null,
    hasAirborneGap: false,
  };
}

export function createDetectorState(): DetectorState {
  return {
    flightState: 'idle',
    phase: 'ground',
    lastFixTimeMs: null,
    lastManualEventMs: null,
    leg: createLeg(1, null),
    samples: [],
    lastGap: null,
    motion: { movement: null, stopMs: null, isStopObserved: true },
    airborne: null,
    visitedRunways: [],
    groundOrigin: null,
    isOnRoad: false,
    reopenDeadlineMs: null,
    isStopRequested: false,
  };
}
