import { flightSchema } from '@chockmark/core/logbook/flight';
import { getPilotFullStopCount } from '@chockmark/core/logbook/logbookDetailsValues';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import {
  createRecordedFlight,
  editFlight,
  recordedFlightArbitrary,
} from '@chockmark/test/logbook/editedFlights';
import fc from 'fast-check';

import { getEventCounts } from './runwayEvents';
import { canSplitAt, type FlightWithTrack, splitFlight } from './splitFlight';

function splitAt(source: FlightWithTrack, eventIndex: number) {
  return splitFlight(source, { eventIndex, secondId: 'second', airfieldPosition: null }).map(({ flight }) =>
    flightSchema.parse(flight),
  );
}

describe('splitFlight', () => {
  const taxiBack = createRecordedFlight('2026-05-01T23:48:00Z', ['full-stop', 'take-off', 'touch-and-go'], {
    details: { ifrMinutes: 20, otherPilotLandingCount: 2, hobbsStart: 10, hobbsEnd: 10.6 },
  });

  it('preserves block time and landings at every full stop', () => {
    fc.assert(
      fc.property(recordedFlightArbitrary, (source) => {
        const { blockMinutes, landingCount } = getFlightTotals(source.flight);
        for (const eventIndex of [...source.flight.events.keys()].filter((index) =>
          canSplitAt(source.flight, index),
        )) {
          const parts = splitAt(source, eventIndex);
          expect(sumTotals(parts.map(getFlightTotals))).toMatchObject({ blockMinutes, landingCount });
          for (const part of parts)
            expect(part).toMatchObject({ ...getEventCounts(part.events), reviewReasons: [] });
        }
      }),
    );
  });

  it('dates the second entry by its own start, and divides the details', () => {
    expect(splitAt(taxiBack, 1)).toMatchObject([
      {
        date: '2026-05-01',
        details: { ifrMinutes: 15, otherPilotLandingCount: 1, hobbsStart: 10, hobbsEnd: null },
      },
      {
        date: '2026-05-02',
        details: { ifrMinutes: 5, otherPilotLandingCount: 1, hobbsStart: null, hobbsEnd: 10.6 },
      },
    ]);
  });

  it('divides typed durations and overrides, so that no total changes and no full stop is added', () => {
    const { flight } = editFlight(taxiBack.flight, {
      manualBlockMinutes: '0:42',
      pilotFunction: 'dual',
      picMinutes: '0:25',
      nightMinutes: '0:10',
      otherPilotLandingCount: '',
      manualFullStopCount: '1',
      approachCount: '2',
    });
    const parts = splitAt({ ...taxiBack, flight }, 1);
    expect(sumTotals(parts.map(getFlightTotals))).toEqual({
      ...getFlightTotals(flight),
      entryCount: 2,
      flightMinutes: 18,
    });
    expect(parts.map(getPilotFullStopCount)).toEqual([1, 0]);
  });

  it('asks for the block times at the stop if no track shows them', () => {
    expect(splitAt({ ...taxiBack, trackPoints: [] }, 1)).toMatchObject([
      { blockOn: null, reviewReasons: ['block-on-unobserved'] },
      { blockOff: null, reviewReasons: ['block-off-unobserved'] },
    ]);
  });

  it.each([0, 3, 4, 5])('refuses event %i, which is no intermediate full stop', (eventIndex) => {
    expect(() => splitAt(taxiBack, eventIndex)).toThrow('only at a full stop');
  });

  it('refuses a full stop that precedes the corrected take-off', () => {
    const { flight } = editFlight(taxiBack.flight, { takeOff: '0010' });
    expect(() => splitAt({ ...taxiBack, flight }, 1)).toThrow('outside the times');
  });
});
