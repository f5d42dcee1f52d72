import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { getRecency } from '@chockmark/core/logbook/recency/recency';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { createAircraftCorrection, createIdentCorrection } from './corrections';

describe('createAircraftCorrection', () => {
  const aircraft = createTestAircraft();
  const flight = createTestFlight({ ...createAircraftSnapshot(aircraft), landingCount: 3 });

  it('moves the landings of a twin that was entered as a single to its class', () => {
    const corrected = createAircraftCorrection(aircraft, { ...aircraft, category: 'multi-engine' })(flight);
    expect(getRecency([corrected], 'easa', flight.date).classes).toMatchObject([
      { title: 'Multi-engine piston' },
    ]);
  });

  it('sets only the changed fields, also in a flight that has just the tail number', () => {
    const correction = createAircraftCorrection(aircraft, {
      ...aircraft,
      tailNumber: 'D-ECUB',
      tailwheel: true,
    });
    expect(correction({ ...flight, aircraftId: null, tailNumber: 'DABCD', aircraftType: 'P28A' })).toEqual({
      ...flight,
      tailNumber: 'D-ECUB',
      tailwheel: true,
      aircraftType: 'P28A',
    });
    expect(correction(createTestFlight())).toBeNull();
  });

  it('offers a contradicting class again after any save, but not another spelling of the type', () => {
    const correction = createAircraftCorrection(aircraft, { ...aircraft, notes: 'New tyres' });
    expect(correction({ ...flight, aircraftType: 'P28A' })).toBeNull();
    expect(correction({ ...flight, aircraftClass: 'microlight' })).toEqual(flight);
  });

  it('completes the typed flights of a new aircraft', () => {
    const typed = { ...flight, aircraftId: null, aircraftClass: null, aircraftType: '' };
    expect(createAircraftCorrection(undefined, aircraft)(typed)).toEqual(flight);
  });
});

it('replaces an airfield code in the route and the events', () => {
  const flight = createDuskCircuits({ viaIdents: ['EDMA', 'EDDM'] });
  expect(JSON.stringify(createIdentCorrection('EDDM', 'FARM')(flight))).toBe(
    JSON.stringify(flight).replaceAll('EDDM', 'FARM'),
  );
  expect(createIdentCorrection('LOWI', 'FARM')(flight)).toBeNull();
});
