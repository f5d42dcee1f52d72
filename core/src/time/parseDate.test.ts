import fc from 'fast-check';

import { addDays, formatDate } from './calendarDate';
import { DATE_ORDERS, parseDate } from './parseDate';

describe('parseDate', () => {
  it.each([
    '2027-01-03',
    '2027/1/3',
    '20270103',
    '3 Jan 2027',
    '03-JAN-27',
    'Jan 3, 2027',
    'Sunday, January 3rd, 2027',
  ])('parses %j in either order', (text) => {
    expect(DATE_ORDERS.map((order) => parseDate(text, order))).toEqual(['2027-01-03', '2027-01-03']);
  });

  it('applies the order to a numeric date that ends in the year', () => {
    expect(parseDate('03/01/27', 'day-first')).toBe('2027-01-03');
    expect(parseDate('03/01/98', 'month-first')).toBe('1998-03-01');
  });

  it.each(['', '2026-02-30', '31.04.2026', '1/13/2026', '0026-01-01', '3 Jan', '1.2.3.2026', '46025'])(
    'rejects %j',
    (text) => {
      expect(parseDate(text, 'day-first')).toBeNull();
    },
  );

  it('inverts formatDate', () => {
    fc.assert(
      fc.property(fc.nat(40_000), fc.constantFrom(...DATE_ORDERS), (dayCount, order) => {
        const date = addDays('1950-01-01', dayCount);
        expect(parseDate(formatDate(date), order)).toBe(date);
      }),
    );
  });
});
