import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Airfield, FindNearestAirfields, NearbyAirfield } from '@chockmark/core/airfields/airfield';
import { getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';
import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import type { NavigationValues } from '@chockmark/core/geo/navigation';
import { getTrueBearingDeg, type Position } from '@chockmark/core/geo/position';
import { convertFromNm, type DistanceUnit } from '@chockmark/core/geo/units';
import { formatCount } from '@chockmark/core/text/formatValues';

import { isAircraftOnGround } from './glideRange';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const PAVED_SURFACES = ['asphalt', 'concrete', 'paved'];
/** The search widens in these steps, because the first one suffices almost everywhere. */
const CANDIDATE_COUNTS = [8, 32, 128];
const MAX_OVERHEAD_DISTANCE_NM = 0.5;
const ALTITUDE_STEP_FT = 100;

/** True for an airfield that a controller can be expected to know by name. */
function isWellKnown({ size, ident, runway }: Airfield): boolean {
  return size !== 'small' || (/^[A-Z]{4}$/.test(ident) && PAVED_SURFACES.includes(runway?.surface ?? ''));
}

/** Returns the nearest well-known airfield, else the nearest bundled one. */
function findReferenceAirfield(findNearest: FindNearestAirfields, position: Position): NearbyAirfield | null {
  let candidates: NearbyAirfield[] = [];
  for (const candidateCount of CANDIDATE_COUNTS) {
    candidates = findNearest(position, candidateCount);
    const match = candidates.find(({ airfield }) => isWellKnown(airfield));
    if (match) return match;
  }
  return candidates.find(({ airfield }) => !airfield.userAdded) ?? null;
}

/** Returns `7 miles east of Landshut`. Miles are nautical even if `unit` is `sm`, as they are on the radio. */
export function describePosition(
  findNearest: FindNearestAirfields,
  position: Position,
  unit: DistanceUnit,
): string | null {
  const reference = findReferenceAirfield(findNearest, position);
  if (!reference) return null;
  const { airfield, distanceNm } = reference;
  const name = getShortAirfieldName(airfield.name);
  if (distanceNm < MAX_OVERHEAD_DISTANCE_NM) return `At ${name}`;
  const distance =
    unit === 'km'
      ? formatCount(Math.round(convertFromNm(distanceNm, unit)), 'kilometre')
      : formatCount(Math.round(distanceNm), 'mile');
  const pointIndex = Math.round((getTrueBearingDeg(airfield, position) / 360) * COMPASS_POINTS.length);
  return `${distance} ${COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]} of ${name}`;
}

/** Returns `3,100 feet` or `on the ground`, and null without an altitude. */
export function describeAltitude(values: NavigationValues): string | null {
  if (values.altitudeFt === null) return null;
  if (isAircraftOnGround(values)) return 'on the ground';
  return `${formatWholeNumber(Math.round(values.altitudeFt / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT)} feet`;
}

/** Returns the words after the call sign: `Piper PA-28, engine fire`. */
export function describeDistress(
  aircraft: Pick<Aircraft, 'type'> | null,
  scenarioTitle: string | null,
): string {
  const scenario = scenarioTitle?.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase());
  return [aircraft?.type, scenario ?? '(what is wrong)'].filter(Boolean).join(', ');
}
