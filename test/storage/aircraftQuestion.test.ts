import { createTestFlight, type TestFlightFields } from '@chockmark/test/logbook/testFlights';

import { saveFlight } from '@/features/logbook/services/flightOperations';
import { readFlights } from '@/storage/flightRepository';
import { createDiskImage, launchTestRuntime } from './testRuntime';

function createLeg(id: string, takeOff: string, fields?: TestFlightFields) {
  const events = [{ type: 'take-off' as const, time: takeOff }];
  return createTestFlight({
    id,
    tailNumber: 'D-EABC',
    date: takeOff.slice(0, 10),
    takeOff,
    events,
    ...fields,
  });
}

it.each([
  ['D-EFGH', '2026-05-02T23:30:00.000Z', ['third']],
  ['D-EFGH', '2026-05-03T01:00:00.000Z', ['third']],
  ['D-EFGH', '2026-05-03T15:00:00.000Z', []],
  ['D-EABC', '2026-05-02T23:30:00.000Z', []],
])(
  'the answer %s, with a next leg at %s, leaves the aircraft question on %j',
  async (tailNumber, nextTakeOff, expectedIds) => {
    const stored = createLeg('second', '2026-05-02T22:00:00.000Z', {
      reviewReasons: ['aircraft-unconfirmed'],
    });
    const flights = [createLeg('first', '2026-05-02T20:00:00.000Z'), stored, createLeg('third', nextTakeOff)];
    const runtime = await launchTestRuntime(await createDiskImage({ flights }));
    await saveFlight(runtime, { stored, flight: { ...stored, tailNumber, reviewReasons: [] } });
    const savedFlights = await readFlights(runtime.database);
    expect(savedFlights).toHaveLength(3);
    expect(savedFlights.filter(({ reviewReasons }) => reviewReasons.length > 0).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  },
);
