import metadata from '@chockmark/core/assets/generated/airfieldMetadata.json';
import { getDistanceNm } from '@chockmark/core/geo/position';
import fc from 'fast-check';

import { airfieldSchema } from './airfield';
import { decodeAirfieldRow } from './airfieldData';
import { createAirfieldIndex } from './airfieldIndex';
import { BUNDLED_AIRFIELDS } from './bundledAirfields';
import { packAirfields } from './packAirfields';
import { createUserAirfield } from './userAirfield';

const USER_AIRFIELDS = [
  createUserAirfield('user-1', {
    ident: 'HOF1',
    name: 'Müllers Wiese',
    lat: 48.4,
    lon: 10.9,
    elevationFt: null,
  }),
  createUserAirfield('user-2', {
    ident: 'POLE1',
    name: 'Лесное поле',
    lat: -30,
    lon: 179.99,
    elevationFt: 5,
  }),
];
const bundledAirfields = BUNDLED_AIRFIELDS.rows.map(decodeAirfieldRow);
const allAirfields = [...bundledAirfields, ...USER_AIRFIELDS];
const airfieldArbitrary = fc.nat(allAirfields.length - 1).map((index) => allAirfields[index]);
const { findNearest, findByIdent, search, getSearchLine } = createAirfieldIndex(
  BUNDLED_AIRFIELDS,
  USER_AIRFIELDS,
);

function searchIdents(query, maxCount = 20) {
  return search(query, maxCount).map(({ ident }) => ident);
}

function expectBruteForceResult(position) {
  const expectedDistancesNm = Float64Array.from(allAirfields, (airfield) =>
    getDistanceNm(position, airfield),
  ).sort();
  expect(findNearest(position, 5).map(({ distanceNm }) => distanceNm)).toEqual([
    ...expectedDistancesNm.subarray(0, 5),
  ]);
}

describe('the bundled table', () => {
  it('has the stated number of valid airfields with unique ids', () => {
    expect(metadata.airfieldCount).toBeGreaterThan(32_000);
    expect(bundledAirfields).toHaveLength(metadata.airfieldCount);
    expect(new Set(bundledAirfields.map(({ id }) => id)).size).toBe(metadata.airfieldCount);
    expect(bundledAirfields.filter((airfield) => !airfieldSchema.safeParse(airfield).success)).toEqual([]);
  });

  it('gives the search line of a bundled and of a user airfield', () => {
    expect(getSearchLine(findByIdent('EDDM')!)).toMatch(/^Eddm .*Munchen .*\n$/);
    expect(getSearchLine(USER_AIRFIELDS[0])).toBe('Hof1 Mullers Wiese \n');
  });

  it('is shared between indexes, while user airfields are not', () => {
    const otherIndex = createAirfieldIndex(BUNDLED_AIRFIELDS, []);
    expect(otherIndex.findByIdent('EDMA')).toBe(findByIdent('EDMA'));
    expect(otherIndex.findByIdent('HOF1')).toBeNull();
  });
});

describe('findNearest', () => {
  it.each([
    [-16.7, 180],
    [-16.7, -180],
    [-30, -179.99],
    [90, 0],
    [-90, 0],
    [-48.9, -123.4],
    [48.4, 10.9],
  ])('agrees with brute force at %d, %d', (lat, lon) => {
    expectBruteForceResult({ lat, lon });
  });

  it('agrees with brute force at any position', () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(fc.property(fc.oneof(positionArbitrary, airfieldArbitrary), expectBruteForceResult), {
      numRuns: 20,
    });
  });

  it('applies maxCount and maxDistanceNm to bundled and user airfields', () => {
    const position = { lat: 48.401, lon: 10.9 };
    expect(findNearest(position, 5, 3).map(({ airfield }) => airfield.ident)).toEqual(['HOF1', 'EDMA']);
    expect(findNearest(position, 1, 3)).toHaveLength(1);
    expect(findNearest(position, 5, 0.01)).toEqual([]);
    expect(findNearest(position, 0)).toEqual([]);
  });

  it('distinguishes airfields that are closer together than the precision of the spatial index', () => {
    const airfields = Array.from({ length: 20 }, (_, index) => ({
      ...bundledAirfields[index],
      lat: 60,
      lon: 170 + index / 1e7,
    }));
    const index = createAirfieldIndex(packAirfields(airfields), []);
    expect(airfields.map((airfield) => index.findNearest(airfield, 1)[0].airfield)).toEqual(airfields);
  });

  it('returns only user airfields for an empty table', () => {
    const index = createAirfieldIndex(packAirfields([]), USER_AIRFIELDS);
    expect(index.findNearest({ lat: 48, lon: 11 }, 5).map(({ airfield }) => airfield)).toEqual(
      USER_AIRFIELDS,
    );
  });
});

describe('findByIdent', () => {
  it.each([
    [' edma ', 'EDMA'],
    ['hof1', 'HOF1'],
    ['LAX', 'KLAX'],
    ['1G4', 'K1G4'],
  ])('resolves "%s" to %s', (code, expectedIdent) => {
    expect(findByIdent(code)?.ident).toBe(expectedIdent);
  });

  it.each(['', 'ED', 'ZZZZ', 'AFIL', 'North Farm', '~'])('returns null for "%s"', (code) => {
    expect(findByIdent(code)).toBeNull();
  });

  it('finds any airfield by its ident and position', () => {
    fc.assert(
      fc.property(airfieldArbitrary, (airfield) => {
        expect(findByIdent(airfield.ident, airfield)).toEqual(airfield);
      }),
    );
  });
});

describe('search', () => {
  it.each([
    ['edma', 'EDMA'],
    ['AUGSB', 'EDMA'],
    ['muc', 'EDDM'],
    ['München', 'EDDM'],
    ['munchen', 'EDDM'],
    ['muenchen', 'EDDM'],
    ['airport munich', 'EDDM'],
    ['lodz', 'EPLL'],
    ['ŁÓDŹ', 'EPLL'],
    ['tromso', 'ENTC'],
    ['giessen lutz', 'EDFL'],
    ['isafjordur', 'BIIS'],
    ['o’hare', 'KORD'],
    ['ohare', 'KORD'],
    ['bern', 'LSZB'],
    ['oshkosh wittman', 'KOSH'],
    ['richshafen', 'EDNY'],
    ['mullers w', 'HOF1'],
    ['ЛЕСН', 'POLE1'],
  ])('ranks for "%s" first %s', (query, expectedIdent) => {
    expect(searchIdents(query)[0]).toBe(expectedIdent);
  });

  it('ranks an exact code, whole words, word starts and inner substrings in that order', () => {
    const airfields = [
      ['AAA1', 'Tempelhof'],
      ['AAA2', 'Old Hoffman'],
      ['AAA3', 'Hofstad'],
      ['AAA4', 'Bad Hof'],
      ['HOF', 'Other'],
      ['AAA5', 'Other'],
    ].map(([ident, name]) => ({ ...USER_AIRFIELDS[0], id: ident, ident, name }));
    const results = createAirfieldIndex(packAirfields(airfields), []).search('hof', 10);
    expect(results.map(({ ident }) => ident)).toEqual(['HOF', 'AAA4', 'AAA3', 'AAA2', 'AAA1']);
  });

  it.each(['', '  ', '.*', '^', 'qqqqxx', 'munich qqqqxx'])('finds nothing for "%s"', (query) => {
    expect(search(query, 20)).toEqual([]);
  });

  it('returns maxCount distinct airfields for a frequent word', () => {
    expect(new Set(search('air', 30)).size).toBe(30);
  });

  it('finds any airfield by its name and town', () => {
    fc.assert(
      fc.property(airfieldArbitrary, ({ id, name, town }) => {
        expect(search(`${town} ${name}`.toUpperCase(), 500).map((result) => result.id)).toContain(id);
      }),
    );
  });
});
