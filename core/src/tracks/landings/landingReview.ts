import type { Airfield } from '@chockmark/core/airfields/airfield';
import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { convertTrueToMagnetic, getDeclinationDeg } from '@chockmark/core/geo/declination';
import { getAngleDifferenceDeg, getDistanceNm, getTrueBearingDeg } from '@chockmark/core/geo/position';
import type { RunwayEvent } from '@chockmark/core/logbook/flight';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import {
  type FinalFigures,
  getApproachProfile,
  measureCircuitHeightFt,
  measureFinal,
  type ProfilePoint,
} from './approachFigures';
import {
  addHeights,
  createTrackSamples,
  getCourseOffset,
  findQuantile,
  MAX_POINT_SPACING_MS,
  selectPeriod,
  selectTrailing,
  type TrackSample,
} from './trackSamples';

/** Holds the circuit of a fast twin. */
const CIRCUIT_RADIUS_NM = 3.5;
const SAME_AIRFIELD_DISTANCE_NM = 2;
/** Long against the position error, and short enough to lie after the tightest final turn. */
const COURSE_BASELINE_NM = 0.12;
/** A designator is rounded to 10°, and lags behind the changing declination. */
const MAX_RUNWAY_COURSE_ERROR_DEG = 18;
const MAX_CENTRELINE_OFFSET_NM = 0.1;
const MAX_TAXI_SPEED_KT = 25;
/** GPS altitude cannot tell a lower height from the runway. */
const RUNWAY_HEIGHT_FT = 20;
const MAX_TOUCHDOWN_HEIGHT_FT = 60;
const ROLL_DURATION_MS = 15_000;
/** The pilot may have typed a rounded landing time over the recorded one. */
const MAX_TYPED_TIME_ERROR_MS = 5 * MS_PER_MINUTE;

interface RunwayPass {
  /** The touchdown, or the lowest point of a go-around. */
  endPoint: TrackSample;
  /** As the receiver measured it, so that its error cancels in heights. Null for a go-around. */
  runwayAltitudeFt: number | null;
}

/** A landing or go-around. A value that the track cannot support is null or empty. */
export interface LandingReview {
  event: RunwayEvent;
  eventIndex: number;
  /** Null if the track does not cover the event. */
  path: {
    endPoint: TrackPoint;
    finalCourseDeg: number;
    /** From the previous event, or from the approach to the airfield, to `endPoint`. */
    circuit: TrackPoint[];
    groundRoll: TrackPoint[];
  } | null;
  /** The number without L or R, because a course cannot tell parallel runways apart. */
  runwayNumber: string | null;
  circuitHeightFt: number | null;
  final: FinalFigures | null;
  /** Starts at `endPoint`. A go-around's distances refer to the touchdown of a landing on that runway. */
  profile: ProfilePoint[];
}

function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  return items.length > 0
    ? items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best))
    : undefined;
}

/** A phone's altitude lags, and a touch-and-go climbs away soon, so the lower samples are the runway. */
function getRunwayAltitudeFt(samples: readonly TrackSample[], rollStartMs: number): number | null {
  const roll = selectPeriod(samples, rollStartMs, rollStartMs + ROLL_DURATION_MS);
  return findQuantile(
    roll.flatMap(({ altitudeFt }) => altitudeFt ?? []),
    0.3,
  );
}

/** `samples` lie between the neighbouring events. */
function locatePass({ type, time }: RunwayEvent, samples: readonly TrackSample[]): RunwayPass | null {
  if (time === null || type === 'take-off') return null;
  const timeMs = Date.parse(time);
  const maxErrorMs = type === 'full-stop' ? MAX_TYPED_TIME_ERROR_MS : MAX_POINT_SPACING_MS;
  const nearby = selectPeriod(samples, timeMs - maxErrorMs, timeMs + maxErrorMs);
  const endPoint = findMinimum(nearby, ({ timestamp }) => Math.abs(timestamp - timeMs));
  if (!endPoint) return null;
  if (type === 'go-around') return { endPoint, runwayAltitudeFt: null };
  if (type === 'touch-and-go') return { endPoint, runwayAltitudeFt: getRunwayAltitudeFt(samples, timeMs) };

  const taxiStart = nearby.find(
    ({ timestamp, speedKt }) => timestamp >= endPoint.timestamp && speedKt < MAX_TAXI_SPEED_KT,
  );
  if (!taxiStart) return { endPoint, runwayAltitudeFt: null };
  const runwayAltitudeFt = getRunwayAltitudeFt(samples, taxiStart.timestamp);
  const heightFt = addHeights([endPoint], runwayAltitudeFt)[0]?.heightFt ?? 0;
  if (endPoint !== taxiStart && heightFt < MAX_TOUCHDOWN_HEIGHT_FT) return { endPoint, runwayAltitudeFt };
  const arrival = addHeights(selectPeriod(nearby, 0, taxiStart.timestamp), runwayAltitudeFt);
  const [touchdown] = selectTrailing(
    arrival,
    (sample) => sample.heightFt < RUNWAY_HEIGHT_FT || sample.speedKt < MAX_TAXI_SPEED_KT,
  );
  return touchdown && touchdown.speedKt >= MAX_TAXI_SPEED_KT
    ? { endPoint: touchdown, runwayAltitudeFt }
    : null;
}

function findRunwayNumber(
  airfield: Airfield | null,
  point: TrackPoint,
  trueCourseDeg: number,
): string | null {
  const courseDeg = convertTrueToMagnetic(trueCourseDeg, getDeclinationDeg(point, 0, point.timestamp));
  const getErrorDeg = (number: string): number =>
    Math.abs(getAngleDifferenceDeg(courseDeg, Number(number) * 10));
  const runway = airfield?.runway;
  const numbers = [runway?.designator, runway?.otherDesignators].join().match(/\d\d?/g) ?? [];
  return (
    findMinimum(
      numbers.filter((number) => getErrorDeg(number) <= MAX_RUNWAY_COURSE_ERROR_DEG),
      getErrorDeg,
    ) ?? null
  );
}

export function isAtSameAirfield(first: TrackPoint, second: TrackPoint): boolean {
  return getDistanceNm(first, second) <= SAME_AIRFIELD_DISTANCE_NM;
}

/** Returns 0 if `touchdown` lies behind `point`, or on another runway. */
function getRemainingDistanceNm(point: TrackPoint, courseDeg: number, touchdown: TrackPoint): number {
  const { alongNm, acrossNm } = getCourseOffset(point, courseDeg, touchdown);
  return Math.abs(acrossNm) <= MAX_CENTRELINE_OFFSET_NM ? Math.max(0, alongNm) : 0;
}

/** `landing` is the pass itself or, for a go-around, the landing at that airfield that is nearest in time. */
function measurePass(
  { endPoint }: RunwayPass,
  landing: RunwayPass | undefined,
  samples: readonly TrackSample[],
  airfield: Airfield | null,
): Omit<LandingReview, 'event' | 'eventIndex'> | null {
  const circuit = selectTrailing(
    selectPeriod(samples, 0, endPoint.timestamp),
    (sample) => getDistanceNm(sample, endPoint) <= CIRCUIT_RADIUS_NM,
  );
  const shortFinal = circuit.filter((sample) => getDistanceNm(sample, endPoint) >= COURSE_BASELINE_NM).at(-1);
  if (!shortFinal || endPoint.timestamp - shortFinal.timestamp > 3 * MAX_POINT_SPACING_MS) return null;
  const finalCourseDeg = getTrueBearingDeg(shortFinal, endPoint);
  const runwayAltitudeFt = landing ? landing.runwayAltitudeFt : (airfield?.elevationFt ?? null);
  const approach = addHeights(circuit, runwayAltitudeFt);

  const remainingNm = landing ? getRemainingDistanceNm(endPoint, finalCourseDeg, landing.endPoint) : 0;
  const departure = addHeights(selectPeriod(samples, endPoint.timestamp, Infinity), runwayAltitudeFt);
  const rollEndIndex = departure.findIndex(
    ({ heightFt, speedKt }) => heightFt > MAX_TOUCHDOWN_HEIGHT_FT || speedKt < MAX_TAXI_SPEED_KT,
  );
  const groundRoll = landing?.endPoint === endPoint ? departure.slice(0, Math.max(0, rollEndIndex)) : [];
  return {
    path: { endPoint, finalCourseDeg, circuit, groundRoll },
    runwayNumber: findRunwayNumber(airfield, endPoint, finalCourseDeg),
    circuitHeightFt: measureCircuitHeightFt(approach, finalCourseDeg),
    final: measureFinal(approach),
    profile: getApproachProfile(approach, remainingNm + getDistanceNm(approach.at(-1) ?? endPoint, endPoint)),
  };
}

/** Returns a review of each landing and go-around among the chronological `events`. */
export function reviewLandings(
  events: readonly RunwayEvent[],
  trackPoints: readonly TrackPoint[],
  findByIdent: AirfieldIndex['findByIdent'],
): LandingReview[] {
  const allSamples = createTrackSamples(trackPoints);
  const getTimeMs = (eventIndex: number): number => Date.parse(events[eventIndex]?.time ?? '');
  const located = events.map((event, eventIndex) => {
    const samples = selectPeriod(
      allSamples,
      getTimeMs(eventIndex - 1) || 0,
      getTimeMs(eventIndex + 1) || Infinity,
    );
    return { event, eventIndex, samples, pass: locatePass(event, samples) };
  });
  const landings = located.flatMap(({ event, pass }) => (event.type === 'go-around' ? [] : (pass ?? [])));
  const findLanding = ({ endPoint }: RunwayPass): RunwayPass | undefined =>
    findMinimum(
      landings.filter((landing) => isAtSameAirfield(landing.endPoint, endPoint)),
      (landing) => Math.abs(landing.endPoint.timestamp - endPoint.timestamp),
    );

  return located
    .filter(({ event }) => event.type !== 'take-off')
    .map(({ event, eventIndex, samples, pass }) => {
      const airfield = event.ident === null ? null : findByIdent(event.ident, pass?.endPoint);
      const measurements = pass && measurePass(pass, findLanding(pass), samples, airfield);
      return {
        event,
        eventIndex,
        path: null,
        runwayNumber: null,
        circuitHeightFt: null,
        final: null,
        profile: [],
        ...measurements,
      };
    });
}
