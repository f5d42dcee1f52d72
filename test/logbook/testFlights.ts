import { createFlight, type Flight } from '@chockmark/core/logbook/flight';

export const AIRFIELD_POSITIONS = {
  EDDM: { lat: 48.3538, lon: 11.7861, elevationFt: 1487 },
  EDMA: { lat: 48.4253, lon: 10.9317, elevationFt: 1516 },
  LOWI: { lat: 47.2602, lon: 11.344, elevationFt: 1907 },
  ENTC: { lat: 69.6833, lon: 18.9189, elevationFt: 31 },
  KPAE: { lat: 47.9063, lon: -122.2816, elevationFt: 606 },
};

export type TestFlightFields = Partial<Parameters<typeof createFlight>[0]>;

/** Returns a single-engine flight with one landing and no times, overridden by `fields`. */
export function createTestFlight(fields: TestFlightFields = {}): Flight {
  return createFlight({
    id: 'flight',
    date: '2026-10-17',
    tailNumber: 'D-EABC',
    aircraftType: 'C172',
    aircraftClass: 'single-engine-piston',
    landingCount: 1,
    ...fields,
  });
}

/** Returns three full-stop circuits at EDDM, where the sun sets at 16:20:17 and night begins at 16:51:52. */
export function createDuskCircuits(fields: TestFlightFields = {}): Flight {
  const createInstant = (clockTime: string): string => `2026-10-17T${clockTime}:00.000Z`;
  return createTestFlight({
    depIdent: 'EDDM',
    arrIdent: 'EDDM',
    depPosition: AIRFIELD_POSITIONS.EDDM,
    arrPosition: AIRFIELD_POSITIONS.EDDM,
    blockOff: createInstant('16:00'),
    takeOff: createInstant('16:10'),
    landing: createInstant('17:30'),
    blockOn: createInstant('17:40'),
    landingCount: 3,
    events: ['16:10', '16:40', '16:45', '17:00', '17:05', '17:30'].map((clockTime, index) => ({
      type: index % 2 === 0 ? 'take-off' : 'full-stop',
      time: createInstant(clockTime),
    })),
    ...fields,
  });
}
