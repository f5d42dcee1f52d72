import fc from 'fast-check';

import { DURATION_FORMATS, formatDuration } from './duration';
import { parseDuration, parseTotalDuration } from './parseDuration';

describe('parseDuration', () => {
  it.each([
    ['1:30', 90],
    ['01:30:00', 90],
    ['1+30', 90],
    ['1h30', 90],
    ['1h 30m', 90],
    [' 1.5 ', 90],
    ['1,5', 90],
    ['1.5 h', 90],
    ['.5', 30],
    [':45', 45],
    ['2', 120],
    ['0', 0],
    ['1.3333333333', 80],
  ])('parses %j as %i minutes', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', '.', '-1', '-0:30', '+30', '1:60', '1:5', '1.2.3', '1e3', 'n/a', '#VALUE!'])(
    'rejects %j',
    (text) => {
      expect(parseDuration(text)).toBeNull();
    },
  );

  it('rounds decimal hours to the nearest minute', () => {
    expect(formatDuration(parseDuration('105.05')!)).toBe('105:03');
    expect(formatDuration(parseDuration('68.88')!)).toBe('68:53');
  });

  it.each(DURATION_FORMATS)('inverts the %s format for every minute count of a day', (format) => {
    const minuteCounts = Array.from({ length: 1441 }, (_, index) => index);
    expect(minuteCounts.map((minutes) => parseDuration(formatDuration(minutes, format)))).toEqual(
      minuteCounts,
    );
  });

  it('returns null or a non-negative integer for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159:.,+-h ') }), (text) => {
        const minutes = parseDuration(text);
        expect(minutes === null || (Number.isInteger(minutes) && minutes >= 0)).toBe(true);
      }),
    );
  });
});

describe('parseTotalDuration', () => {
  it.each(['1312:45', '1312.75', '1312,75'])('parses %j', (text) => {
    expect(parseTotalDuration(text)).toBe(1312 * 60 + 45);
  });

  it.each(['1,312', '1.312', '12,000 h'])('rejects %j, whose separator is ambiguous', (text) => {
    expect(parseTotalDuration(text)).toBeNull();
  });
});

it('parses minutes without hours', () => {
  expect(['45 min', '90m', '1h 5m'].map(parseDuration)).toEqual([45, 90, 65]);
});
