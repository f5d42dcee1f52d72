import { InputError } from '@chockmark/core/errors';
import fc from 'fast-check';

import { parseCoordinate } from './coordinate';

describe('parseCoordinate', () => {
  it.each([
    '48.3539',
    ' 48,3539 ',
    '+48.3539°',
    'N48.3539',
    '48.3539° n',
    '48 21 14',
    '48°21\'14"N',
    'N 48° 21′ 14″',
    '48°21’14” N',
    "48º21'14''",
    '48:21:14',
    '48-21-14.0000N',
    "N48°21.233'",
    '48 21,233 N',
    '48N21 14',
    '482114N',
    '482114.00N',
    'N4821.233',
  ])('reads the latitude %s', (text) => {
    expect(parseCoordinate(text, 'latitude')).toBeCloseTo(48.3539, 4);
  });

  it.each(['-11.7833', '−11,7833', '- 11 47', 'W11.7833', '-11.7833 W', "011°47'W", '01147W', '0114700W'])(
    'reads the western longitude %s',
    (text) => {
      expect(parseCoordinate(text, 'longitude')).toBeCloseTo(-11.7833, 4);
    },
  );

  it('keeps the sign of less than one degree, and returns no negative zero', () => {
    expect(parseCoordinate('-0 30', 'longitude')).toBe(-0.5);
    expect(parseCoordinate('0 W', 'longitude')).toBe(0);
  });

  it.each([
    ['', 'latitude', 'Enter the latitude'],
    ['48.35, 11.78', 'latitude', 'Enter the latitude'],
    ['48.5 21', 'latitude', 'Enter the latitude'],
    ['N48 S', 'latitude', 'Enter the latitude'],
    ['11.78 E', 'latitude', 'Use N or S'],
    ['11.78 O', 'longitude', 'Use E or W'],
    ['-48 N', 'latitude', 'disagree'],
    ['48 60', 'latitude', 'below 60'],
    ['90 0 1', 'latitude', 'between 90° S and 90° N'],
    ['4821', 'latitude', 'between 90° S and 90° N'],
    ['114710E', 'longitude', 'between 180° W and 180° E'],
  ] as const)('rejects "%s" as a %s', (text, axis, expectedMessage) => {
    expect(() => parseCoordinate(text, axis)).toThrow(expectedMessage);
  });

  it('reads any degrees, minutes and seconds, separated or compact', () => {
    fc.assert(
      fc.property(
        fc.nat(179),
        fc.nat(59),
        fc.nat(59),
        fc.constantFrom('', ' ', '-', ':'),
        (degrees, minutes, seconds, separator) => {
          const parts = [degrees, minutes, seconds].map((part, index) =>
            String(part).padStart(index === 0 ? 3 : 2, '0'),
          );
          expect(parseCoordinate(`${parts.join(separator)}W`, 'longitude')).toBeCloseTo(
            -(degrees + minutes / 60 + seconds / 3600),
            9,
          );
        },
      ),
    );
  });

  it('returns a value in range or throws an InputError for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'01489 .,-°NSE') }), (text) => {
        let latitude = 0;
        try {
          latitude = parseCoordinate(text, 'latitude');
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
        }
        expect(Math.abs(latitude)).toBeLessThanOrEqual(90);
      }),
    );
  });
});
