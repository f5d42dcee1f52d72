import fc from 'fast-check';

import { getDateAt } from './calendarDate';
import { formatClockTime, formatUtcOffset, resolveClockTimes } from './clockTime';
import { parseClockTime } from './parseClockTime';

describe('resolveClockTimes', () => {
  it('moves times after midnight to the next day', () => {
    expect(resolveClockTimes('2026-07-29', ['23:40', '23:50', '01:15', '01:20'].map(parseClockTime))).toEqual(
      [
        '2026-07-29T23:40:00.000Z',
        '2026-07-29T23:50:00.000Z',
        '2026-07-30T01:15:00.000Z',
        '2026-07-30T01:20:00.000Z',
      ],
    );
  });

  it('infers the next day only up to 12 hours', () => {
    expect(resolveClockTimes('2026-07-29', [null, 22 * 60, 10 * 60])[2]).toBe('2026-07-30T10:00:00.000Z');
    expect(resolveClockTimes('2026-07-29', [null, 22 * 60, 10 * 60 + 1])[2]).toBe('2026-07-29T10:01:00.000Z');
  });

  it('restores the instants from their displayed date and clock times at any offset', () => {
    fc.assert(
      fc.property(
        fc.nat(1e6),
        fc.nat(720),
        fc.integer({ min: -720, max: 840 }),
        (startMinute, durationMinutes, utcOffsetMinutes) => {
          const instants = [startMinute, startMinute + durationMinutes].map((minute) =>
            new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
          );
          const minutesOfDay = instants.map((instant) =>
            parseClockTime(formatClockTime(instant, utcOffsetMinutes)),
          );
          const date = getDateAt(instants[0]!, utcOffsetMinutes);
          expect(resolveClockTimes(date, minutesOfDay, { utcOffsetMinutes })).toEqual(instants);
        },
      ),
    );
  });
});

describe('clock formatting', () => {
  it('truncates seconds', () => {
    expect(formatClockTime('2026-01-01T10:00:50Z')).toBe('10:00');
  });

  it('labels UTC offsets', () => {
    expect([0, -420, 330, 600].map(formatUtcOffset)).toEqual(['UTC', 'UTC-7', 'UTC+5:30', 'UTC+10']);
  });
});
