/** Format 1 stored the current leg and the last logged one. Format 2 stores the facts that they follow from. */
import type { Fact } from '@chockmark/core/detection/timeline';
import { z } from 'zod';

import type { MigrationStep } from './migrationStep';

const optionalNumber = z.number().nullable();
const optionalText = z.string().nullable();
const positionSchema = z.object({ lat: z.number(), lon: z.number(), elevationFt: optionalNumber }).nullable();
const routeShape = {
  events: z.array(
    z.object({
      type: z.enum(['take-off', 'touch-and-go', 'full-stop', 'go-around']),
      time: optionalText,
      ident: optionalText,
      needsReview: z.boolean(),
    }),
  ),
  depPosition: positionSchema,
  arrPosition: positionSchema,
  distanceNm: z.number(),
};
const legSchema = z.object({
  ...routeShape,
  number: z.number(),
  blockOffMs: optionalNumber,
  blockOnMs: optionalNumber,
  unobservedInterval: z.object({ startMs: z.number(), endMs: optionalNumber }).nullable(),
  hasAirborneGap: z.boolean(),
});
const flightSchema = z.looseObject({
  ...routeShape,
  blockOff: optionalText,
  blockOn: optionalText,
  landingCount: z.number(),
  goAroundCount: z.number(),
  reviewReasons: z.array(z.string()),
  unobservedInterval: z.object({ start: z.string(), end: optionalText }).nullable(),
});
const recordingSchema = z.looseObject({
  startMs: z.number(),
  detector: z.looseObject({
    flightState: z.string(),
    lastManualEventMs: optionalNumber,
    leg: legSchema,
    samples: z.array(z.looseObject({ lat: z.number(), lon: z.number(), timeMs: z.number() })),
    airborne: z
      .looseObject({
        isAwaitingRoll: z.boolean(),
        evidence: z.looseObject({}).nullable(),
        approach: z.object({ offeredMs: z.number(), minAltitudeFt: z.number() }).nullable(),
      })
      .nullable(),
    isOnRoad: z.boolean(),
    reopenDeadlineMs: optionalNumber,
  }),
  reopenedMs: optionalNumber,
  unloggedLegs: z.array(
    z.object({ legNumber: z.number(), flight: flightSchema, reopenedMs: optionalNumber }),
  ),
  loggedLeg: z
    .object({
      legNumber: z.number(),
      flight: flightSchema,
      entry: z.unknown(),
      split: z.object({ earlierFlight: flightSchema, blockOffMs: optionalNumber }).nullable(),
    })
    .nullable(),
});
type OldRecording = z.infer<typeof recordingSchema>;
type OldFlight = z.infer<typeof flightSchema>;

/** A leg as it was at one time. A reopened leg has several snapshots, of which each extends the previous one. */
type LegSnapshot = z.infer<typeof legSchema> & { isClosed: boolean; reopenedMs: number | null };

/** Format 1 offered an approach up to this far from its airfield. */
const APPROACH_DISTANCE_NM = 10;

function parseInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

function createSnapshot(number: number, flight: OldFlight, reopenedMs: number | null): LegSnapshot {
  const interval = flight.unobservedInterval;
  return {
    ...flight,
    number,
    reopenedMs,
    isClosed: true,
    blockOffMs: parseInstant(flight.blockOff),
    blockOnMs: parseInstant(flight.blockOn),
    unobservedInterval: interval && {
      startMs: Date.parse(interval.start),
      endMs: parseInstant(interval.end),
    },
    hasAirborneGap: flight.reviewReasons.includes('recording-gap'),
  };
}

class TimelineBuilder {
  readonly timeline: Fact[] = [];
  odometerNm = 0;

  constructor(private readonly recording: OldRecording) {}

  /** `earlier` is the previous snapshot of the same leg, or null. */
  addSnapshot(snapshot: LegSnapshot, earlier: LegSnapshot | null): void {
    const startMs = earlier ? snapshot.reopenedMs : snapshot.blockOffMs;
    this.endStandstill(startMs, !earlier);
    this.timeline.push({ type: 'movement', ...this.resolveTime(startMs, snapshot) });
    const events = snapshot.events.slice(earlier?.events.length ?? 0);
    const endOdometerNm = this.odometerNm + snapshot.distanceNm - (earlier?.distanceNm ?? 0);
    for (const [index, { type: eventType, time, ident, needsReview }] of events.entries()) {
      const isArrival = eventType === 'full-stop' && index === events.length - 1;
      const departure = index === 0 ? (earlier?.arrPosition ?? snapshot.depPosition) : null;
      const position = isArrival ? snapshot.arrPosition : departure;
      const { timeMs, isObserved } = this.resolveTime(parseInstant(time), snapshot);
      const odometerNm = isArrival ? endOdometerNm : this.odometerNm;
      const fields = { timeMs, ident, position, odometerNm };
      this.timeline.push(
        timeMs === this.recording.detector.lastManualEventMs
          ? { ...fields, type: 'tap', tapType: eventType === 'take-off' ? eventType : 'landing' }
          : { ...fields, type: 'runway', eventType, isObserved, needsReview },
      );
      if (index === 0 && snapshot.hasAirborneGap && !earlier?.hasAirborneGap)
        this.timeline.push({ type: 'gap', timeMs, endMs: timeMs, odometerNm, mayHideLanding: true });
    }
    this.odometerNm = endOdometerNm;
    if (!snapshot.isClosed) return;
    const stop = this.resolveTime(snapshot.blockOnMs, snapshot);
    this.timeline.push({ type: 'standstill', ...stop, endMs: stop.timeMs, isFinal: !stop.isObserved });
  }

  endStandstill(endMs: number | null, isFinal: boolean): void {
    const fact = this.timeline.at(-1);
    if (fact?.type !== 'standstill') return;
    fact.endMs = Math.max(fact.timeMs, endMs ?? 0);
    fact.isFinal ||= isFinal;
  }

  /** Adds the leg's gap before a time that was not observed. */
  private resolveTime(timeMs: number | null, snapshot: LegSnapshot): { timeMs: number; isObserved: boolean } {
    if (timeMs !== null) return { timeMs, isObserved: true };
    const { timeline, odometerNm } = this;
    const { startMs, endMs } = snapshot.unobservedInterval ?? {};
    const nextMs = (timeline.at(-1)?.timeMs ?? this.recording.startMs) + 1;
    if (startMs !== undefined)
      timeline.push({
        type: 'gap',
        timeMs: startMs,
        endMs: endMs ?? startMs,
        odometerNm,
        mayHideLanding: false,
      });
    return { timeMs: Math.max(nextMs, startMs ?? 0), isObserved: false };
  }
}

function buildTimeline(recording: OldRecording): TimelineBuilder {
  const { detector, loggedLeg, unloggedLegs, reopenedMs } = recording;
  const { leg, flightState } = detector;
  const snapshots = [
    ...(loggedLeg
      ? [createSnapshot(loggedLeg.legNumber, loggedLeg.flight, loggedLeg.split?.blockOffMs ?? null)]
      : []),
    ...unloggedLegs.map((closedLeg) =>
      createSnapshot(closedLeg.legNumber, closedLeg.flight, closedLeg.reopenedMs),
    ),
    // A closed leg is already among the others.
    ...(flightState === 'idle' || flightState === 'closed' ? [] : [{ ...leg, isClosed: false, reopenedMs }]),
  ];
  const builder = new TimelineBuilder(recording);
  let previous = loggedLeg?.split && createSnapshot(loggedLeg.legNumber, loggedLeg.split.earlierFlight, null);
  for (const snapshot of snapshots) {
    builder.addSnapshot(snapshot, previous?.number === snapshot.number ? previous : null);
    previous = snapshot;
  }
  const lastSampleMs = detector.samples.at(-1)?.timeMs ?? recording.startMs;
  builder.endStandstill(lastSampleMs, detector.reopenDeadlineMs === null);
  if (detector.isOnRoad && !detector.airborne) builder.timeline.push({ type: 'road', timeMs: lastSampleMs });
  return builder;
}

/** Returns the part of the leg that its stored flight covers, as far as a later merge compares it. */
function getLoggedPart({ flight, split }: NonNullable<OldRecording['loggedLeg']>): OldFlight {
  const earlier = split?.earlierFlight;
  return {
    ...flight,
    events: flight.events.slice(earlier?.events.length ?? 0),
    landingCount: flight.landingCount - (earlier?.landingCount ?? 0),
    goAroundCount: flight.goAroundCount - (earlier?.goAroundCount ?? 0),
    distanceNm: Math.max(0, flight.distanceNm - (earlier?.distanceNm ?? 0)),
    reviewReasons: flight.reviewReasons.filter((reason) => reason !== 'aircraft-unconfirmed'),
  };
}

function migrateDetector(recording: OldRecording): object {
  const { timeline, odometerNm } = buildTimeline(recording);
  const { phase, samples, motion, visitedRunways, groundOrigin, isOnRoad } = recording.detector;
  const airborne = recording.detector.airborne?.isAwaitingRoll ? null : recording.detector.airborne;
  const takeOff = timeline
    .filter((fact) => fact.type === 'runway')
    .filter(({ eventType }) => eventType === 'take-off')
    .at(-1);
  const { lat = 0, lon = 0 } = samples.at(-1) ?? {};
  return {
    timeline,
    phase: airborne ? phase : 'ground',
    samples,
    outliers: null,
    odometerNm,
    motion,
    airborne: airborne && {
      ...airborne,
      evidence:
        airborne.evidence && takeOff
          ? {
              ...airborne.evidence,
              startMs: takeOff.timeMs,
              startOdometerNm: takeOff.odometerNm,
              hasSlowed: false,
            }
          : null,
      pendingRollOut: null,
      phaseAltitudeFt: airborne.approach?.minAltitudeFt ?? null,
      approach: airborne.approach && {
        lat,
        lon,
        offeredMs: airborne.approach.offeredMs,
        distanceNm: APPROACH_DISTANCE_NM,
      },
      heightFt: null,
    },
    pendingLiftOff: null,
    runwayAxis: null,
    hasTaxiedBack: false,
    parkingPosition: null,
    visitedRunways,
    groundOrigin,
    roadTravel: isOnRoad ? 'ongoing' : 'none',
  };
}

export const migrateRecordingTimeline: MigrationStep<OldRecording> = {
  formatVersion: 2,
  documentKind: 'run',
  schema: recordingSchema,
  migrateRecord(recording) {
    const { detector, loggedLeg, unloggedLegs, reopenedMs, stopReason, ...otherFields } = recording;
    const sample = detector.samples.at(-1);
    const measurements = { altitudeM: null, speedMps: null, courseDegTrue: null, hAccM: null, vAccM: null };
    const lastFix = sample
      ? { ...measurements, lat: sample.lat, lon: sample.lon, timestamp: sample.timeMs }
      : null;
    return [
      {
        ...otherFields,
        clock: { lastFix, pendingFixes: [], fixOffsetMs: 0, systemOffsetMs: null, measuredOffsetMs: null },
        detector: migrateDetector(recording),
        lastTrackPointMs: 0,
        idleStartMs: recording.startMs,
        isStopped: false,
        loggedFlights: loggedLeg ? [loggedLeg.entry] : [],
        lastLoggedLeg: loggedLeg && getLoggedPart(loggedLeg),
        roadNoticeLegCount: 0,
      },
    ];
  },
};
