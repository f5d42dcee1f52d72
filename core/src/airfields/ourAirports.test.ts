import Papa from 'papaparse';

import { createAirfieldIndex } from './airfieldIndex';
import { isModelAircraftField, parseOurAirports } from './ourAirports';
import { packAirfields } from './packAirfields';

const DEFAULT_ROW = {
  ident: 'ES-0001',
  type: 'small_airport',
  name: 'Test Airfield',
  latitude_deg: 40,
  longitude_deg: -4,
  elevation_ft: '',
  iso_country: 'ES',
  municipality: '',
  scheduled_service: 'no',
  icao_code: '',
  iata_code: '',
  gps_code: '',
  local_code: '',
  keywords: '',
};

function parseRows(rows) {
  return parseOurAirports(Papa.unparse(rows.map((row) => ({ ...DEFAULT_ROW, ...row }))), new Map());
}

function createIndex(rows) {
  return createAirfieldIndex(packAirfields(parseRows(rows)), []);
}

describe('parseOurAirports', () => {
  it.each([
    [{ icao_code: 'LEAA', gps_code: 'LEBB', local_code: 'CC1' }, 'LEAA'],
    [{ gps_code: 'LEBB', local_code: 'CC1' }, 'LEBB'],
    [{ gps_code: 'ZZZZ', local_code: 'cc1' }, 'CC1'],
    [{ iata_code: 'AAA' }, 'ES-0001'],
  ])('chooses the displayed code of %j', (row, expectedIdent) => {
    expect(parseRows([row])).toMatchObject([{ id: 'ES-0001', ident: expectedIdent }]);
  });

  it('drops other types and rows that are tagged for removal', () => {
    const rows = [
      ...['heliport', 'closed', 'seaplane_base'].map((type) => ({ type })),
      ...['[Duplicate] A', '(Duplicate)B', '[DELETE] C', '(SPAM)', 'Waspam Airport'].map((name) => ({
        name,
      })),
    ];
    expect(parseRows(rows)).toMatchObject([{ name: 'Waspam Airport' }]);
  });

  it('rejects a missing column or coordinate', () => {
    expect(() => parseOurAirports('ident,type\nEDMA,small_airport')).toThrow('latitude_deg');
    expect(() => parseRows([{ longitude_deg: '' }])).toThrow('lon');
  });
});

it.each([
  ['Gerolzhofen Model Airfield', true],
  ['Kamloops Model Airplane Society Airstrip', true],
  ['Ojima R/C Skyport', true],
  ['Kelowna Ogopogo Radio Controllers', true],
  ['Modellflugplatz Au', true],
  ['Pista de Aeromodelismo', true],
  ['Fazenda Modelo Airport', false],
  ['New Model Farm Airstrip', false],
  ['RC Ranch Airport', false],
])('classifies "%s" as a model-aircraft field: %s', (name, expected) => {
  expect(isModelAircraftField(parseRows([{ name }])[0])).toBe(expected);
});

describe('a packed source file', () => {
  it('distinguishes an unknown elevation from sea level', () => {
    const index = createIndex([{ ident: 'AAAA' }, { ident: 'BBBB', elevation_ft: 0, name: 'Beach | Playa' }]);
    expect(index.findByIdent('AAAA')?.elevationFt).toBeNull();
    expect(index.findByIdent('BBBB')).toMatchObject({ elevationFt: 0, name: 'Beach / Playa' });
  });

  it('finds and displays an airfield by its GPS code when its key differs', () => {
    const index = createIndex([{ ident: 'ES-0052', gps_code: 'LEVY' }]);
    expect(index.search('levy', 5)).toMatchObject([{ id: 'ES-0052', ident: 'LEVY' }]);
    expect(index.findNearest({ lat: 40, lon: -4 }, 1)[0].airfield.ident).toBe('LEVY');
  });

  it('keeps two airfields with the same code under distinct keys', () => {
    const index = createIndex([
      { ident: 'ES-0100', gps_code: 'LELI', latitude_deg: 38 },
      { ident: 'ES-0200', gps_code: 'LELI', latitude_deg: 42 },
    ]);
    expect(index.search('LELI', 5).map(({ id }) => id)).toEqual(['ES-0100', 'ES-0200']);
    expect(index.findByIdent('LELI', { lat: 37, lon: -4 })?.id).toBe('ES-0100');
    expect(index.findByIdent('LELI', { lat: 43, lon: -4 })?.id).toBe('ES-0200');
  });

  it('prefers the current holder of a code to a larger airfield that once had it', () => {
    const index = createIndex([
      { ident: 'LEAA', icao_code: 'LEBB', type: 'large_airport' },
      { ident: 'ES-0300', icao_code: 'LEAA' },
    ]);
    expect(index.findByIdent('LEAA')?.id).toBe('ES-0300');
  });
});
