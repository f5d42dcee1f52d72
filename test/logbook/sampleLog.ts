import type { Flight } from '@chockmark/core/logbook/flight';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';

import { AIRFIELD_POSITIONS, createTestFlight, type TestFlightFields } from './testFlights';

const FLEET: TestFlightFields[] = [
  { tailNumber: 'D-EABC', aircraftType: 'C172', details: { pilotFunction: 'pic' } },
  {
    tailNumber: 'D-ECUB',
    aircraftType: 'PA-18 Super Cub',
    tailwheel: true,
    details: { pilotFunction: 'instructor' },
  },
  {
    tailNumber: 'D-GMWM',
    aircraftType: 'DA42',
    aircraftClass: 'multi-engine-piston',
    details: { pilotFunction: 'dual', picName: 'Chief instructor', ifrMinutes: 25 },
  },
];
const IDENTS = ['EDMA', 'EDMA', 'LOWI', 'EDDM'] as const;
const REMARKS = [
  '',
  'Crosswind circuits, 15 kt',
  '',
  '',
  'Föhn over the Inn valley; diverted around showers',
  '',
  '',
];

function selectCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns `flightCount` varied, deterministic entries, two a day and oldest first, ending on `lastDate`. */
export function createSampleLog(flightCount: number, lastDate = '2026-10-31'): Flight[] {
  return Array.from({ length: flightCount }, (_, index) => {
    const remainingCount = flightCount - 1 - index;
    const startMinute = (remainingCount % 2 === 1 ? 480 : 840) + ((index * 37) % 150);
    const startMs =
      Date.parse(lastDate) - Math.floor(remainingCount / 2) * MS_PER_DAY + startMinute * MS_PER_MINUTE;
    const createInstant = (minutes: number): string =>
      new Date(startMs + minutes * MS_PER_MINUTE).toISOString();
    const flightMinutes = 25 + ((index * 53) % 110);
    const depIdent = selectCyclic(IDENTS, index);
    const arrIdent = selectCyclic(IDENTS, index + 1);
    const flight = createTestFlight({
      ...selectCyclic(FLEET, index),
      id: `flight-${index}`,
      date: getDateAt(startMs),
      depIdent,
      arrIdent,
      depPosition: AIRFIELD_POSITIONS[depIdent],
      arrPosition: AIRFIELD_POSITIONS[arrIdent],
      blockOff: createInstant(0.8),
      takeOff: createInstant(9),
      landing: createInstant(9 + flightMinutes),
      blockOn: createInstant(14.2 + flightMinutes),
      landingCount: depIdent === arrIdent ? 2 + (index % 5) : 1,
      remarks: selectCyclic(REMARKS, index),
    });
    return applyNightCalculation(flight, null);
  });
}
