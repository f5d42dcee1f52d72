import { decodeAirfieldRow } from './airfieldData';
import { formatIdent, getAirfieldLabel, getShortAirfieldName } from './airfieldName';
import { BUNDLED_AIRFIELDS } from './bundledAirfields';

it.each([
  ['Augsburg Airport', 'Augsburg'],
  ['Jesenwang airfield', 'Jesenwang'],
  ['Denver International Airport', 'Denver'],
  ['Lechfeld Air Base', 'Lechfeld Air Base'],
  ['Dallas Love Field', 'Dallas Love Field'],
  ['Airport', 'Airport'],
])('shortens "%s" to "%s"', (name, expected) => {
  expect(getShortAirfieldName(name)).toBe(expected);
});

it.each(['EDMA', '3O8', 'FARM1', 'DE-99999', 'QQ-0001', 'DE-023', ''])(
  'shows the ident "%s" unchanged',
  (ident) => {
    expect(formatIdent(ident)).toBe(ident);
  },
);

it('shows the name of every bundled airfield that has only a database key', () => {
  const airfields = BUNDLED_AIRFIELDS.rows.map(decodeAirfieldRow).filter(({ ident }) => ident.includes('-'));
  const expectedNames = airfields.map(({ name }) => getShortAirfieldName(name));
  expect(airfields.length).toBeGreaterThan(10_000);
  expect(airfields.map(({ ident }) => formatIdent(ident).replaceAll('|', '/'))).toEqual(expectedNames);
  expect(airfields.map(getAirfieldLabel)).toEqual(expectedNames);
});
