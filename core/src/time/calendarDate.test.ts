import fc from 'fast-check';

import {
  addDays,
  addMonths,
  formatDate,
  formatMonth,
  getDateAt,
  getDaysBetween,
  getLastDateOfMonth,
} from './calendarDate';

describe('calendar dates', () => {
  it('formats dates and months', () => {
    expect(formatDate('2027-01-03')).toBe('3 Jan 2027');
    expect(formatMonth('2027-01')).toBe('January 2027');
  });

  it('returns the date of an instant at a UTC offset', () => {
    expect(getDateAt('2026-04-10T02:30:00Z')).toBe('2026-04-10');
    expect(getDateAt('2026-04-10T02:30:00Z', -300)).toBe('2026-04-09');
  });

  it('handles year ends and leap years', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
    expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
    expect(addDays('2026-01-10', 90)).toBe('2026-04-10');
  });

  it('inverts addDays with getDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
        expect(getDaysBetween('2026-03-29', addDays('2026-03-29', dayCount))).toBe(dayCount);
      }),
    );
  });
});
