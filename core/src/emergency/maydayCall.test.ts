import { createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { BUNDLED_AIRFIELDS } from '@chockmark/core/airfields/bundledAirfields';
import { createUserAirfield } from '@chockmark/core/airfields/userAirfield';
import { formatPosition } from '@chockmark/core/geo/formatNavigation';
import { getDestination } from '@chockmark/core/geo/position';

import { describeAltitude, describeDistress, describePosition } from './maydayCall';

const FARM = createUserAirfield('farm', {
  ident: 'FARM',
  name: 'Farm',
  lat: 48.5033,
  lon: 12.2,
  elevationFt: 1500,
});
const { findNearest, findByIdent } = createAirfieldIndex(BUNDLED_AIRFIELDS, [FARM]);

// Landshut is at 48.5117 N, 12.0333 E. 0.1667° of longitude x 60 x cos 48.5° is 6.6 nm, or 12.3 km.
it.each([
  ['nm', '7 miles east of Landshut'],
  ['sm', '7 miles east of Landshut'],
  ['km', '12 kilometres east of Landshut'],
] as const)(
  'describes a position in %s from a well-known airfield, not from a nearer strip',
  (unit, expected) => {
    expect(describePosition(findNearest, FARM, unit)).toBe(expected);
  },
);

it.each([
  [350, 3, '3 miles north of Augsburg'],
  [23, 2.4, '2 miles north-east of Augsburg'],
  [225, 1, '1 mile south-west of Augsburg'],
  [90, 0.3, 'At Augsburg'],
])('describes the position at %d° and %d nm as "%s"', (bearingDeg, distanceNm, expected) => {
  expect(
    describePosition(findNearest, getDestination(findByIdent('EDMA')!, bearingDeg, distanceNm), 'nm'),
  ).toBe(expected);
});

it.each([
  [48.5033, 12.2, "N 48°30.2' E 012°12.0'"],
  [-33.9461, -70.05, "S 33°56.8' W 070°03.0'"],
  [7.99999, 179.99999, "N 08°00.0' E 180°00.0'"],
])('formats %d, %d as %s', (lat, lon, expected) => {
  expect(formatPosition({ lat, lon }).replaceAll('\u00a0', ' ')).toBe(expected);
});

it.each([
  [3149, 76, '3,100 feet'],
  [20, 0, 'on the ground'],
  [null, 76, null],
])('describes %s ft at %d kt as %s', (altitudeFt, groundSpeedKt, expected) => {
  const values = { isAccurate: true, magneticTrackDeg: null, nearestAirfields: [] };
  expect(describeAltitude({ ...values, altitudeFt, groundSpeedKt })).toBe(expected);
});

it('names the type and the scenario, or prompts for the latter', () => {
  expect(describeDistress({ type: 'PA-28' }, 'Engine Fire')).toBe('PA-28, engine fire');
  expect(describeDistress({ type: '' }, 'EFATO')).toBe('EFATO');
  expect(describeDistress(null, null)).toBe('(what is wrong)');
});
