import { getDisplayedDate, getDisplayedTime } from '@chockmark/core/logbook/displayedTimes';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { addDays } from '@chockmark/core/time/calendarDate';
import { formatClockTime } from '@chockmark/core/time/clockTime';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';
import {
  createRecordedFlight,
  editFlight,
  recordedFlightArbitrary,
} from '@chockmark/test/logbook/editedFlights';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { createNewFlight } from './newFlight';
import { applyClockChange } from './typedTimes';

/** Central European time in 2026. */
const getBerlinOffsetMinutes = (timeMs: number) =>
  timeMs < Date.parse('2026-03-29T01:00Z') || timeMs >= Date.parse('2026-10-25T01:00Z') ? 60 : 120;

function createBlankFlight(getUtcOffsetMinutes: (timeMs: number) => number = () => 0) {
  return createNewFlight({ id: 'new', date: '2026-05-02', aircraft: undefined, getUtcOffsetMinutes });
}

describe('typed times', () => {
  it('keeps a flight across midnight in one entry on its first date', () => {
    const { flight, errors } = editFlight(createBlankFlight(), {
      date: '29.7.2026',
      blockOff: '2340',
      takeOff: '23:50',
      landing: '115',
      blockOn: '0120',
    });
    expect(errors).toEqual({});
    expect(flight).toMatchObject({ date: '2026-07-29', blockOn: '2026-07-30T01:20:00.000Z' });
    expect([getBlockMinutes(flight), getFlightMinutes(flight)]).toEqual([100, 85]);
    expect(getDisplayedTime(flight, 'blockOn', 'utc')).toEqual({ clockTime: '01:20', dayOffset: 1 });
  });

  it('infers midnight up to 12 hours, and displays the date and times as typed', () => {
    const offsetMinutes = fc.integer({ min: -720, max: 840 });
    fc.assert(
      fc.property(fc.nat(1439), fc.nat(1439), offsetMinutes, (startMinute, durationMinutes, offset) => {
        const takeOff = formatClockTime(startMinute * MS_PER_MINUTE);
        const landing = formatClockTime((startMinute + durationMinutes) * MS_PER_MINUTE);
        const { flight, errors } = editFlight(
          createBlankFlight(() => offset),
          { date: '1 Mar 2026', takeOff, landing },
          { timeReference: 'local', getUtcOffsetMinutes: () => offset },
        );
        const isAccepted = durationMinutes <= 720 || startMinute + durationMinutes < 1440;
        expect(errors).toEqual(isAccepted ? {} : { takeOff: 'Take-off must be before landing.' });
        expect(getFlightMinutes(flight)).toBe(isAccepted ? durationMinutes : durationMinutes - 1440);
        expect(getDisplayedDate(flight, 'local')).toBe('2026-03-01');
        expect(getDisplayedTime(flight, 'landing', 'local')?.clockTime).toBe(landing);
        expect(flight.date).toBe(flight.takeOff?.slice(0, 10));
      }),
    );
  });

  it('keeps the seconds of the other times when one changes', () => {
    fc.assert(
      fc.property(recordedFlightArbitrary, fc.integer({ min: 1, max: 400 }), ({ flight }, addedMinutes) => {
        const { blockOff, takeOff, landing, blockOn } = flight;
        const later = editFlight(flight, { blockOn: formatClockTime(blockOn!, addedMinutes) }).flight;
        const earlier = editFlight(flight, { blockOff: formatClockTime(blockOff!, -addedMinutes) }).flight;
        expect(later).toMatchObject({ blockOff, takeOff, landing, date: flight.date });
        expect(earlier).toMatchObject({ takeOff, landing, blockOn, date: earlier.blockOff?.slice(0, 10) });
        const expectedMinutes = getBlockMinutes(flight)! + addedMinutes;
        expect([later, earlier].map(getBlockMinutes)).toEqual([expectedMinutes, expectedMinutes]);
      }),
    );
  });

  it('accepts a typed time in the same minute as a recorded one with seconds', () => {
    const { flight } = createRecordedFlight('2026-05-01T10:00:50Z');
    expect(editFlight(flight, { takeOff: '1000' }).errors).toEqual({});
  });

  it('moves the times and events together when the date changes', () => {
    fc.assert(
      fc.property(recordedFlightArbitrary, fc.integer({ min: 1, max: 400 }), ({ flight }, dayCount) => {
        const moved = editFlight(flight, { date: addDays(flight.date, dayCount) });
        expect(moved.timeShiftMs).toBe(dayCount * MS_PER_DAY);
        expect(Date.parse(moved.flight.events[1]!.time!) - Date.parse(flight.events[1]!.time!)).toBe(
          moved.timeShiftMs,
        );
        expect(editFlight(moved.flight, { date: flight.date }).flight).toEqual(flight);
      }),
    );
  });

  it('corrects a recorded flight of over 12 hours, up to 24', () => {
    const ferry = createTestFlight({
      date: '2026-05-01',
      blockOff: '2026-05-01T20:00:00.000Z',
      landing: '2026-05-02T09:00:00.000Z',
    });
    expect(getBlockMinutes(editFlight(ferry, { blockOn: '0910' }).flight)).toBe(790);
    expect(editFlight(ferry, { blockOn: '2001' }).errors).toEqual({
      blockOn: 'An entry cannot be longer than 24 hours.',
    });
  });

  it('keeps the stated date of an imported entry whose UTC times are on the next day', () => {
    const imported = createTestFlight({ date: '2026-04-09', blockOff: '2026-04-10T02:30:00.000Z' });
    expect(editFlight(imported, { blockOn: '0330' }).flight).toMatchObject({
      date: '2026-04-09',
      blockOn: '2026-04-10T03:30:00.000Z',
    });
  });
});

describe('local times', () => {
  const inBerlin = { timeReference: 'local', getUtcOffsetMinutes: getBerlinOffsetMinutes } as const;

  it('uses the offset of the typed date, not of today', () => {
    const { flight } = editFlight(
      createBlankFlight(getBerlinOffsetMinutes),
      { date: '10 Jan 2026', blockOff: '1000', blockOn: '1000Z' },
      inBerlin,
    );
    expect(flight).toMatchObject({
      utcOffsetMinutes: 60,
      blockOff: '2026-01-10T09:00:00.000Z',
      blockOn: '2026-01-10T10:00:00.000Z',
    });
  });

  it.each([
    ['29 Mar 2026', '01:30', '03:30', 60],
    ['28 Mar 2026', '23:30', '03:30', 180],
    ['29 Mar 2026', '03:10', '04:10', 60],
    ['25 Oct 2026', '01:30', '03:30', 180],
    ['25 Oct 2026', '01:30', '02:30', 60],
    ['25 Oct 2026', '02:40', '02:10', 30],
    ['25 Oct 2026', '03:10', '04:10', 60],
  ])(
    'reads %s from %s to %s, around a clock change, as %i minutes',
    (date, blockOff, blockOn, expectedMinutes) => {
      const typed = editFlight(
        createBlankFlight(getBerlinOffsetMinutes),
        { date, blockOff, blockOn },
        inBerlin,
      );
      expect(typed.errors).toEqual({});
      expect(getBlockMinutes(typed.flight)).toBe(expectedMinutes);
      expect(getDisplayedTime(typed.flight, 'blockOff', 'local').clockTime).toBe(blockOff);
      expect(getDisplayedTime(typed.flight, 'blockOn', 'local').clockTime).toBe(blockOn);
      expect(editFlight(typed.flight, {}, inBerlin).flight).toEqual(typed.flight);
    },
  );

  it('corrects a time after the clock change, also on a device in another zone', () => {
    const texts = { date: '29 Mar 2026', blockOff: '0130', blockOn: '0330' };
    const { flight } = editFlight(createBlankFlight(getBerlinOffsetMinutes), texts, inBerlin);
    for (const context of [inBerlin, { ...inBerlin, getUtcOffsetMinutes: () => 60 }]) {
      for (const blockOn of ['0340', '0140Z'])
        expect(getBlockMinutes(editFlight(flight, { blockOn }, context).flight)).toBe(70);
    }
    expect(editFlight(flight, { blockOff: '0305' }, inBerlin).flight).toMatchObject({
      blockOff: '2026-03-29T01:05:00.000Z',
      utcOffsetMinutes: 120,
      clockChange: null,
    });
    expect(getBlockMinutes(editFlight(flight, { date: '20 Mar 2026' }, inBerlin).flight)).toBe(120);
  });

  it('finds the clock change in a flight that was stored without it', () => {
    const { flight } = createRecordedFlight('2026-10-25T00:50:00Z', [], { utcOffsetMinutes: 120 });
    expect(getDisplayedTime(applyClockChange(flight, inBerlin), 'blockOn', 'local').clockTime).toBe('02:08');
  });

  it('keeps the offset of an entry from another time zone', () => {
    const { flight } = createRecordedFlight('2026-04-10T02:30:00Z', [], { utcOffsetMinutes: -300 });
    expect(editFlight(flight, { date: '8 Apr 2026', blockOff: '2125' }, inBerlin).flight).toMatchObject({
      date: '2026-04-09',
      utcOffsetMinutes: -300,
      blockOff: '2026-04-09T02:25:00.000Z',
    });
  });
});
