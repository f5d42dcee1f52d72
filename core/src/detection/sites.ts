import type { Airfield } from '@chockmark/core/airfields/airfield';
import {
  getAngleDifferenceDeg,
  getDistanceNm,
  getTrueBearingDeg,
  type Position,
} from '@chockmark/core/geo/position';
import type { GroundPosition } from '@chockmark/core/logbook/flight';

import type { EventLocation, RollOut, Sample } from './detectorState';
import type { Transition } from './transition';

/** A listed airfield, or an unlisted strip used in this recording, as seen from one sample. */
export interface Site extends Position {
  ident: string | null;
  distanceNm: number;
  radiusNm: number;
  /** Height of the sample above the site; null if the altitude or the elevation is unknown. */
  heightFt: number | null;
}

export interface Surroundings {
  /** The most probable site first. */
  sites: Site[];
  proximity: RollOut['proximity'];
  /** Height above the first site that has an elevation. Away from that site it is only an estimate. */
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
const MAX_SITE_COUNT = 5;

export const UNOBSERVED_LOCATION: EventLocation = { ident: null, position: null };

function findSites({ state, findNearestAirfields }: Transition, sample: Sample): Site[] {
  const departure = state.airborne?.departure;
  const runways = departure ? [departure, ...state.visitedRunways] : state.visitedRunways;
  const createSite = (
    { lat, lon, elevationFt }: GroundPosition,
    ident: string | null,
    radiusNm: number,
  ): Site => {
    // A measured altitude cancels both the receiver's offset and an error in the listed elevation.
    const measured = runways.find((runway) => getDistanceNm(runway, { lat, lon }) <= radiusNm);
    const groundFt = measured?.elevationFt ?? elevationFt;
    const heightFt = groundFt === null || sample.altitudeFt === null ? null : sample.altitudeFt - groundFt;
    return { lat, lon, ident, radiusNm, heightFt, distanceNm: getDistanceNm(sample, { lat, lon }) };
  };
  const listedSites = findNearestAirfields(sample, MAX_SITE_COUNT).map(({ airfield }) =>
    createSite(airfield, airfield.ident, RADIUS_NM[airfield.size]),
  );
  const unlistedSites = runways
    .filter((runway) => listedSites.every((site) => getDistanceNm(runway, site) > site.radiusNm / 2))
    .map((runway) => createSite(runway, null, RADIUS_NM.small));
  // The runway end of a large airport can be nearer to a neighbouring strip than to its own reference point.
  return [...listedSites, ...unlistedSites].sort(
    (first, second) => first.distanceNm / first.radiusNm - second.distanceNm / second.radiusNm,
  );
}

function getProximity(site: Site | undefined): Surroundings['proximity'] {
  if (!site || site.distanceNm > site.radiusNm) return 'elsewhere';
  return site.distanceNm > site.radiusNm / 2 ? 'airfield' : 'runway';
}

/** Queries the airfield index, so callers test their cheap conditions first. */
export function getSurroundings(transition: Transition, sample: Sample): Surroundings {
  const sites = findSites(transition, sample);
  const listedSite = sites.find(
    ({ ident, distanceNm }) => ident !== null && distanceNm <= MAX_IDENT_DISTANCE_NM,
  );
  return {
    sites,
    proximity: getProximity(sites[0]),
    heightFt: sites.find(({ heightFt }) => heightFt !== null)?.heightFt ?? null,
    location: {
      ident: listedSite?.ident ?? null,
      position: { lat: sample.lat, lon: sample.lon, elevationFt: sample.altitudeFt },
    },
  };
}

/** Returns true at an airfield, unless a known height contradicts being on its surface. */
export function isOnAirfield({ proximity, heightFt }: Pick<Surroundings, 'proximity' | 'heightFt'>): boolean {
  return proximity !== 'elsewhere' && Math.abs(heightFt ?? 0) <= RUNWAY_HEIGHT_TOLERANCE_FT;
}

/** Returns the unsigned change of direction at `via` on the path from `from` to `to`. */
export function getTurnAngleDeg(from: Position, via: Position, to: Position): number {
  return Math.abs(getAngleDifferenceDeg(getTrueBearingDeg(from, via), getTrueBearingDeg(via, to)));
}
