import { MS_PER_DAY } from '@chockmark/core/time/units';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createSeededStore, createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { aircraftDocument } from '@/storage/aircraftRepository';
import { readFlights } from '@/storage/flightRepository';
import { createDatabase } from '@/storage/openDatabase';
import { readTrack } from '@/storage/trackRepository';
import { writeDemoData } from './writeDemoData';

const FLYING_DAY_COUNT = 5;

async function readStoredData({ keyValueStore, clock }) {
  const database = createDatabase(keyValueStore, clock);
  await database.loadManifest();
  return { aircraft: await database.readRecords(aircraftDocument), flights: await readFlights(database) };
}

describe('writeDemoData', () => {
  it('writes past flights that each depart where the previous one arrived, the newest with a track', async () => {
    const services = createFakeServices();
    await writeDemoData(services, FLYING_DAY_COUNT);
    const { flights } = await readStoredData(services);
    expect(flights.slice(0, -1).map(({ depIdent }) => depIdent)).toEqual(
      flights.slice(1).map(({ arrIdent }) => arrIdent),
    );
    expect(Date.parse(flights[0].blockOn)).toBeLessThan(services.clock.getNowMs());
    expect((await readTrack(services, flights[0].trackPath))!.length).toBeGreaterThan(100);
  });

  it('keeps existing data, and adds nothing a second time', async () => {
    const seedData = { aircraft: [createTestAircraft()], flights: [createTestFlight()] };
    const services = createFakeServices({ keyValueStore: await createSeededStore(seedData) });
    await writeDemoData(services, FLYING_DAY_COUNT);
    const storedData = await readStoredData(services);
    expect(storedData.aircraft).toHaveLength(4);
    expect(storedData.flights).toContainEqual(seedData.flights[0]);
    services.clock.advanceTime(40 * MS_PER_DAY);
    await writeDemoData(services, FLYING_DAY_COUNT);
    expect(await readStoredData(services)).toEqual(storedData);
  });
});
