import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createDiskImage, editStoredDocument, launchTestRuntime } from '@chockmark/test/storage/testRuntime';

import {
  changeFlights,
  findLastFlight,
  getFlightsDocument,
  readFlights,
  readRecentFlights,
  selectMonthlyTotals,
} from './flightRepository';

it('reads only the months that hold the latest 100 flights to find the last one of an aircraft', async () => {
  const flights = createSampleLog(300);
  const { database, services } = await launchTestRuntime(await createDiskImage({ flights }));
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  expect(await findLastFlight(database, 'decub')).toEqual(flights[298]);
  expect(await findLastFlight(database, 'N12345')).toBeUndefined();
  expect(getItem).toHaveBeenCalledTimes(2);
});

it('limits the recent flights of a sparse log to twelve months with entries', async () => {
  const flights = createSampleLog(1000).filter((_, index) => index % 64 === 0);
  const { database } = await launchTestRuntime(await createDiskImage({ flights }));
  expect(await readRecentFlights(database)).toEqual(flights.slice(-12).reverse());
});

it('removes an unreadable flight from the totals once its month is read', async () => {
  const [firstFlight, ...flights] = createSampleLog(4);
  const disk = await createDiskImage({ flights });
  const { database } = await launchTestRuntime(
    editStoredDocument(disk, getFlightsDocument('2026-10').name, (text) => `x${text}`),
  );
  const getEntryCount = () => Object.values(selectMonthlyTotals(database.store.getState()))[0].entryCount;
  expect(await readFlights(database)).toHaveLength(2);
  expect(getEntryCount()).toBe(2);
  await database.runTransaction((transaction) => changeFlights(transaction, { added: [firstFlight] }));
  expect(getEntryCount()).toBe(3);
});
