import { parseClockTime } from './parseClockTime';

describe('parseClockTime', () => {
  it.each(['1342', '13:42', '13.42', '1342Z', ' 13:42 utc ', '13:42:59', '1:42 PM', '1:42:00\u202fp.m.'])(
    'parses %j',
    (text) => {
      expect(parseClockTime(text)).toBe(13 * 60 + 42);
    },
  );

  it.each([
    ['942', 582],
    ['0007', 7],
    ['12:07 AM', 7],
    ['12:07 PM', 727],
    ['24:00', 0],
  ])('parses %j as minute %i', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  it.each(['', '9', '42', '1360', '24:01', '2500', '13:42 PM', '13:4', '-1342', 'noon'])(
    'rejects %j',
    (text) => {
      expect(parseClockTime(text)).toBeNull();
    },
  );
});
