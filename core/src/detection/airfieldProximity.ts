import type { Airfield } from '@chockmark/core/airfields/airfield';
import {
  getAngleDifferenceDeg,
  getDistanceNm,
  getTrueBearingDeg,
  type Position,
} from '@chockmark/core/geo/position';
import type { GroundPosition } from '@chockmark/core/logbook/flight';

import type { RollOut, Sample } from './detectorState';
import type { EventLocation } from './timeline';
import type { Transition } from './transition';

/** A listed airfield, or an unlisted strip used in this recording, as seen from one sample. */
export interface AirfieldCandidate extends Position {
  ident: string | null;
  distanceNm: number;
  radiusNm: number;
  /** Height of the sample above the airfield; null if the altitude or the elevation is unknown. */
  heightFt: number | null;
}

export interface AirfieldProximity {
  /** The most probable airfield first. */
  candidates: AirfieldCandidate[];
  proximity: RollOut['proximity'];
  /** Height above the first airfield that has an elevation. Away from that airfield it is only an estimate. */
  heightFt: number | null;
  location: EventLocation;
}

/** Covers the runways and short final. The runways themselves lie within half of it. */
const RADIUS_NM: Record<Airfield['size'], number> = { small: 1.5, medium: 2.2, large: 3 };
/** A take-off or landing further than this from every airfield is at an unlisted one. */
const MAX_IDENT_DISTANCE_NM = 3;
/** Phone altitude is wrong by up to 55 ft, and a sloping runway differs from the airfield's elevation. */
export const RUNWAY_HEIGHT_TOLERANCE_FT = 100;
/** Slow flight and stalls are practised above this height. */
export const MIN_AIR_WORK_HEIGHT_FT = 1000;
const MAX_CANDIDATE_COUNT = 5;

function findCandidates({ state, findNearestAirfields }: Transition, sample: Sample): AirfieldCandidate[] {
  const departure = state.airborne?.departure;
  const runways = departure ? [departure, ...state.visitedRunways] : state.visitedRunways;
  const createCandidate = (
    { lat, lon, elevationFt }: GroundPosition,
    ident: string | null,
    radiusNm: number,
  ): AirfieldCandidate => {
    // A measured altitude cancels both the receiver's offset and an error in the listed elevation.
    const measured = runways.find((runway) => getDistanceNm(runway, { lat, lon }) <= radiusNm);
    const groundFt = measured?.elevationFt ?? elevationFt;
    const heightFt = groundFt === null || sample.altitudeFt === null ? null : sample.altitudeFt - groundFt;
    return { lat, lon, ident, radiusNm, heightFt, distanceNm: getDistanceNm(sample, { lat, lon }) };
  };
  const listedCandidates = findNearestAirfields(sample, MAX_CANDIDATE_COUNT).map(({ airfield }) =>
    createCandidate(airfield, airfield.ident, RADIUS_NM[airfield.size]),
  );
  const unlistedCandidates = runways
    .filter((runway) =>
      listedCandidates.every((airfield) => getDistanceNm(runway, airfield) > airfield.radiusNm / 2),
    )
    .map((runway) => createCandidate(runway, null, RADIUS_NM.small));
  // The runway end of a large airport can be nearer to a neighbouring strip than to its own reference point.
  return [...listedCandidates, ...unlistedCandidates].sort(
    (first, second) => first.distanceNm / first.radiusNm - second.distanceNm / second.radiusNm,
  );
}

function getProximity(airfield: AirfieldCandidate | undefined): AirfieldProximity['proximity'] {
  if (!airfield || airfield.distanceNm > airfield.radiusNm) return 'elsewhere';
  return airfield.distanceNm > airfield.radiusNm / 2 ? 'airfield' : 'runway';
}

/** Queries the airfield index, so callers test their cheap conditions first. */
export function getAirfieldProximity(transition: Transition, sample: Sample): AirfieldProximity {
  const candidates = findCandidates(transition, sample);
  const listedCandidate = candidates.find(
    ({ ident, distanceNm }) => ident !== null && distanceNm <= MAX_IDENT_DISTANCE_NM,
  );
  return {
    candidates,
    proximity: getProximity(candidates[0]),
    heightFt: candidates.find(({ heightFt }) => heightFt !== null)?.heightFt ?? null,
    location: {
      ident: listedCandidate?.ident ?? null,
      position: { lat: sample.lat, lon: sample.lon, elevationFt: sample.altitudeFt },
    },
  };
}

/** Returns true at an airfield, unless a known height contradicts being on its surface. */
export function isOnAirfield({
  proximity,
  heightFt,
}: Pick<AirfieldProximity, 'proximity' | 'heightFt'>): boolean {
  return proximity !== 'elsewhere' && Math.abs(heightFt ?? 0) <= RUNWAY_HEIGHT_TOLERANCE_FT;
}

/** Returns the unsigned change of direction at `via` on the path from `from` to `to`. */
export function getTurnAngleDeg(from: Position, via: Position, to: Position): number {
  return Math.abs(getAngleDifferenceDeg(getTrueBearingDeg(from, via), getTrueBearingDeg(via, to)));
}
