import fc from 'fast-check';
import Papa from 'papaparse';

import { decodeAirfieldRow } from './airfieldData';
import { createAirfieldIndex } from './airfieldIndex';
import { decodeAirfieldPart, joinAirfieldParts, splitAirfieldData } from './airfieldParts';
import { BUNDLED_AIRFIELDS } from './bundledAirfields';
import { parseLongestRunways } from './ourAirportsRunways';
import { packAirfields } from './packAirfields';
import { formatRunway } from './runway';

const DEFAULT_ROW = {
  airport_ident: 'TEST',
  length_ft: 2000,
  surface: 'ASP',
  closed: 0,
  le_ident: '07',
  he_ident: '25',
};

function parseRunway(...rows) {
  return parseLongestRunways(Papa.unparse(rows.map((row) => ({ ...DEFAULT_ROW, ...row })))).get('TEST');
}

describe('parseLongestRunways', () => {
  it('takes the longest runway that is open and on land', () => {
    expect(
      parseRunway(
        { length_ft: '', le_ident: '16', he_ident: '34' },
        { length_ft: 9000, closed: 1 },
        { length_ft: 8000, surface: 'WATER' },
        { length_ft: 2500, surface: 'TURF-G', le_ident: '9L', he_ident: '27R' },
        {},
      ),
    ).toEqual({
      designator: '09L/27R',
      lengthFt: 2500,
      surface: 'grass',
      otherDesignators: ['07/25', '16/34'],
    });
  });

  it.each([
    { le_ident: 'H1' },
    { length_ft: 60 },
    { length_ft: 0, surface: 'UNK', le_ident: 'XX', he_ident: '' },
  ])('finds no runway in %j', (row) => expect(parseRunway(row)).toBeUndefined());

  it.each([
    ['ASPH-TURF', 'asphalt'],
    ['Turf/Gravel', 'grass'],
    ['Grassed brown clay', 'grass'],
    ['Grey gravel', 'gravel'],
    ['GRE', 'earth'],
    ['CON', 'concrete'],
    ['Unpaved', null],
    ['C', null],
  ])('reads the surface "%s" as %s', (surface, expected) => {
    expect(parseRunway({ surface })?.surface).toBe(expected);
  });

  it.each([
    ['NE', 'SW', 'NE/SW'],
    ['06G', '24G', '06/24'],
    ['18', '', '18'],
    ['ALL', 'WAY', null],
    ['040', '220', null],
  ])('reads the ends "%s" and "%s" as %s', (le_ident, he_ident, expected) => {
    expect(parseRunway({ le_ident, he_ident })?.designator).toBe(expected);
  });
});

describe('the bundled table', () => {
  const { findByIdent, search } = createAirfieldIndex(BUNDLED_AIRFIELDS, []);

  it.each([
    ['EDMA', '07/25 · 1,594 m asphalt'],
    ['KPAO', '13/31 · 2,441 ft asphalt'],
    ['DE-0235', 'No runway data'],
  ])('describes the runway of %s as "%s"', (ident, expected) => {
    expect(formatRunway(findByIdent(ident)!).replaceAll('\u00a0', ' ')).toBe(expected);
  });

  it('leaves out model-aircraft fields, but not farms with a similar name', () => {
    expect(search('Gerolzhofen Model', 5)).toEqual([]);
    expect(search('Fazenda Modelo', 5)).toHaveLength(5);
  });

  it('is unchanged by splitting into any number of parts and joining them', () => {
    fc.assert(
      fc.property(fc.nat(40), fc.integer({ min: 1, max: 20 }), (rowCount, partCount) => {
        const data = packAirfields(BUNDLED_AIRFIELDS.rows.slice(0, rowCount).map(decodeAirfieldRow));
        const joinedData = joinAirfieldParts(splitAirfieldData(data, partCount).map(decodeAirfieldPart));
        expect(joinedData).toEqual(data);
        expect(joinedData.rows).toEqual(BUNDLED_AIRFIELDS.rows.slice(0, rowCount));
        expect(new Uint8Array(joinedData.spatialIndex)).toEqual(new Uint8Array(data.spatialIndex));
      }),
      { numRuns: 20 },
    );
  });
});
