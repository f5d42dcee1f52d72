import { writeCsv } from '@chockmark/core/csv/writeCsv';
import { InputError } from '@chockmark/core/errors';
import { getGeoidHeightM } from '@chockmark/core/geo/geoid';
import fc from 'fast-check';

import { parseTrackCsv } from './trackCsv';

describe('parseTrackCsv', () => {
  it('reads back any written fixes', () => {
    const value = fc.double({ min: -1e6, max: 1e6, noNaN: true }).map((number) => number + 0);
    const optionalValue = fc.option(value);
    const fields = {
      timestamp: fc.nat(),
      lat: value,
      lon: value,
      altitudeM: optionalValue,
      speedMps: optionalValue,
      courseDegTrue: optionalValue,
      hAccM: optionalValue,
      vAccM: optionalValue,
    };
    const header = Object.keys(fields);
    fc.assert(
      fc.property(fc.array(fc.record(fields)), (fixes) => {
        const text = writeCsv([header, ...fixes.map((fix) => header.map((name) => fix[name]))]);

        expect(parseTrackCsv(text, 'msl')).toEqual(fixes);
      }),
    );
  });

  it('accepts a title, semicolons, decimal commas, absent columns and rows without a position', () => {
    expect(parseTrackCsv('My track\n\nLON;Lat;Timestamp\n;;500\n-11,5;48,25;1000\n', 'msl')).toMatchObject([
      { timestamp: 1000, lat: 48.25, lon: -11.5, altitudeM: null, speedMps: null },
    ]);
  });

  it('converts ellipsoidal heights to mean sea level', () => {
    const fixes = parseTrackCsv('timestamp,lat,lon,altitudeM\n1,48,11,500\n2,48,11,', 'ellipsoidal');

    expect(fixes.map(({ altitudeM }) => altitudeM)).toEqual([
      500 - getGeoidHeightM({ lat: 48, lon: 11 }),
      null,
    ]);
  });

  it.each([
    [
      'Date,From,To\n2026-05-02,EDMA,EDML',
      'This is not a GPS track. It needs the columns timestamp, lat, lon.',
    ],
    ['timestamp,lat,lon\n1,48,11\n2,north,11', 'Line 3: lat is "north", not a number.'],
    ['timestamp,lat,lon\n,48,11', 'Line 2: timestamp is missing.'],
  ])('rejects %j with its cause', (text, message) => {
    expect(() => parseTrackCsv(text, 'msl')).toThrow(new InputError(message));
  });
});
