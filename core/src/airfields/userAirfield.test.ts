import { airfieldSchema } from './airfield';
import { createAirfieldIndex } from './airfieldIndex';
import { packAirfields } from './packAirfields';
import { createUserAirfield, createUserAirfieldForm, createUserAirfieldFormSchema } from './userAirfield';

const NORTH_FARM = createUserAirfield('user-1', {
  ident: 'FARM1',
  name: 'North Farm',
  lat: 52.1,
  lon: -0.5,
  elevationFt: 210,
});
const AUGSBURG = { ...NORTH_FARM, id: 'EDMA', ident: 'EDMA', name: 'Augsburg Airport', userAdded: false };
const { findByIdent } = createAirfieldIndex(packAirfields([AUGSBURG]), [NORTH_FARM]);
const VALID_FORM = { ident: ' farm2 ', name: ' South  Farm ', lat: '51,5', lon: '0 15 W', elevationFt: '' };

function parseForm(overrides) {
  return createUserAirfieldFormSchema(findByIdent).safeParse({ ...VALID_FORM, ...overrides });
}

describe('createUserAirfieldFormSchema', () => {
  it('converts typed text to a storable airfield', () => {
    expect(airfieldSchema.parse(createUserAirfield('user-2', parseForm({}).data!))).toMatchObject({
      ident: 'FARM2',
      name: 'South Farm',
      lat: 51.5,
      lon: -0.25,
      elevationFt: null,
      userAdded: true,
    });
  });

  it.each([
    ['1487', 1487],
    ['1,487', 1487],
    ['1.487 ft', 1487],
    ['1 487 FT', 1487],
    ["1487'", 1487],
    ['1486,6', 1487],
    ['453.2 m', 1487],
    ['0', 0],
    ['-11', -11],
    ['−1,266', -1266],
  ])('reads the elevation %s as %d ft', (text, expectedFt) => {
    expect(parseForm({ elevationFt: text }).data?.elevationFt).toBe(expectedFt);
  });

  it.each([
    ['ident', 'AB', '3 to 6 letters or digits'],
    ['ident', 'ABCDEFG', '3 to 6 letters or digits'],
    ['ident', 'DE-01', '3 to 6 letters or digits'],
    ['ident', 'ZZZZ', 'ZZZZ is reserved for flight plans'],
    ['ident', 'afil', 'AFIL is reserved for flight plans'],
    ['ident', 'edma', 'EDMA is already the code of Augsburg Airport.'],
    ['ident', 'FARM1', 'FARM1 is already the code of North Farm.'],
    ['name', ' ', 'Enter the name'],
    ['name', 'x'.repeat(81), '80 characters'],
    ['lat', '91', 'between 90° S and 90° N'],
    ['lon', '-180.1', 'between 180° W and 180° E'],
    ['elevationFt', 'high', 'Enter the elevation in feet'],
    ['elevationFt', '30000', 'between -1500 and 20000 ft'],
  ])('rejects the %s "%s" at its field', (field, text, expectedMessage) => {
    expect(parseForm({ [field]: text }).error?.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(expectedMessage) },
    ]);
  });

  it('reports every required field of an empty form', () => {
    expect(parseForm(createUserAirfieldForm()).error?.issues.flatMap(({ path }) => path)).toEqual([
      'ident',
      'name',
      'lat',
      'lon',
    ]);
  });

  it('saves an edited airfield unchanged under its own ident', () => {
    const fields = createUserAirfieldFormSchema(findByIdent, NORTH_FARM.id).parse(
      createUserAirfieldForm(NORTH_FARM),
    );
    expect(createUserAirfield(NORTH_FARM.id, fields)).toEqual(NORTH_FARM);
  });
});

it('prefills the form with the rounded position of a landing', () => {
  expect(createUserAirfieldForm({ lat: 48.123456789, lon: -1e-7, elevationFt: 1486.88 })).toEqual({
    ident: '',
    name: '',
    lat: '48.12346',
    lon: '0',
    elevationFt: '1487',
  });
});
