import { createTestFlight } from '@chockmark/test/logbook/testFlights';

import { planTrackImport } from './trackImportPlan';

const TIMES = {
  date: '2026-05-02',
  takeOff: '2026-05-02T09:00:00.000Z',
  landing: '2026-05-02T09:30:00.000Z',
};

function createLeg(id: string, depIdent: string | null, arrIdent: string) {
  return { flight: createTestFlight({ ...TIMES, id, depIdent, arrIdent }), trackPoints: [] };
}

it.each([
  ['EDMA', 'EDML', 1],
  [null, 'EDML', 1],
  ['EDAQ', 'EDCB', 2],
])(
  'a track from %s to %s, simultaneous with one from EDMA to EDML, gives %d items',
  (depIdent, arrIdent, expectedCount) => {
    const legs = [createLeg('first', 'EDMA', 'EDML'), createLeg('second', depIdent, arrIdent)];
    expect(planTrackImport(legs, [])).toHaveLength(expectedCount);
  },
);
