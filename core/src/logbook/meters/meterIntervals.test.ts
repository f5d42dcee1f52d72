import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import {
  findContradictingMinutes,
  getMeterIntervals,
  logMeterHours,
  parseMeterReadings,
  storeMeterReadings,
} from './meterIntervals';

const createLeg = (blockMinutes: number, details = {}) =>
  createTestFlight({
    blockOff: '2026-10-17T09:00:00.000Z',
    blockOn: new Date(Date.UTC(2026, 9, 17, 9, blockMinutes)).toISOString(),
    details,
  });

it('starts each interval at the previous end, unless a start is stored', () => {
  const flights = [
    createLeg(30),
    createLeg(30, { tachEnd: 101 }),
    createLeg(30),
    createLeg(30, { tachStart: 105 }),
  ];

  expect(getMeterIntervals(flights, 'tach', 100)).toEqual([
    { flights: flights.slice(0, 2), start: 100, end: 101 },
    { flights: [flights[2]], start: 101, end: null },
    { flights: [flights[3]], start: 105, end: null },
  ]);
});

it('stores the readings on the outer flights, and logs them only on request', () => {
  const interval = { flights: [37, 34, 72].map((minutes) => createLeg(minutes)), start: 2314.6, end: 2317.1 };
  const flights = storeMeterReadings(interval, 'hobbs', true);

  expect(getMeterIntervals(flights, 'hobbs', null)).toEqual([{ ...interval, flights }]);
  expect(flights.map(getBlockMinutes)).toEqual([39, 35, 76]);
  expect(storeMeterReadings(interval, 'hobbs', false).map(getBlockMinutes)).toEqual([37, 34, 72]);
  expect(storeMeterReadings({ flights, start: 1, end: null }, 'hobbs', true).map(getBlockMinutes)).toEqual([
    37, 34, 72,
  ]);
});

it('keeps a typed block time until both readings are known', () => {
  const flights = [{ ...createLeg(30), manualBlockMinutes: 45 }];
  expect(storeMeterReadings({ flights, start: 100, end: null }, 'tach', true).map(getBlockMinutes)).toEqual([
    45,
  ]);
});

it('divides the meter time without a remainder', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { minLength: 1 }), fc.nat(240), (durations, tenths) => {
      const flights = logMeterHours(
        durations.map((minutes) => createLeg(minutes)),
        tenths / 10,
      );
      expect(flights.reduce((sum, flight) => sum + getBlockMinutes(flight)!, 0)).toBe(tenths * 6);
    }),
  );
});

it.each([
  ['2314,6', '2317.1', null],
  ['', '2317.1', null],
  ['2314.6', 'x', 'Enter a reading like 2314.6.'],
  ['2314.6', '231', 'The end reading is below the start reading.'],
  ['2314.6', '23171', 'The readings are more than 24 hours apart. Check both.'],
])('validates %j to %j', (start, end, errorMessage) => {
  expect(parseMeterReadings({ start, end }).errorMessage).toBe(errorMessage);
});

it.each([
  [100.8, null],
  [101.3, null],
  [103, 60],
])('compares an end of %d with one hour by the clock', (end, expectedMinutes) => {
  expect(findContradictingMinutes({ flights: [createLeg(60)], start: 100, end })).toBe(expectedMinutes);
});
