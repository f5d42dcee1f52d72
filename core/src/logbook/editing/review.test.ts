import {
  createRecordedFlight,
  editFlight,
  recordedFlightArbitrary,
} from '@chockmark/test/logbook/editedFlights';
import { AIRFIELD_POSITIONS, createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { setLocation, setViaIdent } from './locations';
import { clearResolvedReasons, confirmReviewReasons } from './review';
import { getEventCounts, setApproachOutcome } from './runwayEvents';

const MUNICH = { ident: 'EDDM', name: null, position: AIRFIELD_POSITIONS.EDDM };
const { flight: CIRCUITS } = createRecordedFlight('2026-05-01T09:00:00Z', ['touch-and-go']);

describe('a recording that ended in the air', () => {
  const interrupted = createTestFlight({
    ...CIRCUITS,
    arrIdent: null,
    arrPosition: null,
    landing: null,
    blockOn: null,
    events: CIRCUITS.events.slice(0, -1),
    landingCount: 1,
    reviewReasons: ['landing-unobserved', 'block-on-unobserved', 'airfield-unobserved', 'recording-gap'],
  });

  it('keeps its reasons and count while nothing is supplied', () => {
    expect(editFlight(interrupted, {}).flight).toEqual(interrupted);
  });

  it('counts the final landing once its time is typed, and only once', () => {
    const { flight } = editFlight(setLocation(interrupted, 'arrival', MUNICH), { landing: '0950' });
    expect(flight).toMatchObject({
      landingCount: 2,
      reviewReasons: ['block-on-unobserved', 'recording-gap'],
    });
    expect(flight.events.at(-1)).toMatchObject({ type: 'full-stop', ident: 'EDDM', time: flight.landing });
    expect(editFlight(flight, { landing: '0955' }).flight).toMatchObject({
      landingCount: 2,
      events: { length: 3 },
    });
  });

  it('asks for the landing until it is counted', () => {
    const timed = editFlight(interrupted, { manualFlightMinutes: '1' }).flight;
    expect(timed.reviewReasons).toContain('landing-unobserved');
    expect(editFlight(timed, { landingCount: '2' }).flight.reviewReasons).not.toContain('landing-unobserved');
  });

  it('accepts a duration in place of a clock time', () => {
    expect(editFlight(interrupted, { manualBlockMinutes: '1' }).flight.reviewReasons).not.toContain(
      'block-on-unobserved',
    );
  });
});

describe('setLocation', () => {
  const unlisted = createTestFlight({
    ...CIRCUITS,
    depIdent: null,
    arrIdent: null,
    reviewReasons: ['unlisted-airfield'],
  });
  const farm = { ident: null, name: 'North Farm', position: null };

  it('names both ends of a local flight at an unlisted airfield, and keeps the recorded position', () => {
    expect(clearResolvedReasons(setLocation(unlisted, 'departure', farm))).toMatchObject({
      depName: 'North Farm',
      arrName: 'North Farm',
      arrPosition: AIRFIELD_POSITIONS.EDMA,
      reviewReasons: [],
    });
  });

  it('leaves a different unlisted airfield open', () => {
    const flight = setLocation({ ...unlisted, arrPosition: AIRFIELD_POSITIONS.LOWI }, 'departure', farm);
    expect(clearResolvedReasons(flight)).toMatchObject({
      arrName: null,
      reviewReasons: ['unlisted-airfield'],
    });
  });

  it('moves the circuits to a corrected airfield once both ends name it', () => {
    const halfCorrected = setLocation(CIRCUITS, 'departure', MUNICH);
    expect(halfCorrected.events.map(({ ident }) => ident)).toEqual(['EDDM', 'EDMA', 'EDMA']);
    expect(setLocation(halfCorrected, 'arrival', MUNICH).events.map(({ ident }) => ident)).toEqual([
      'EDDM',
      'EDDM',
      'EDDM',
    ]);
  });
});

describe('setApproachOutcome', () => {
  const doubtful = createTestFlight({
    ...CIRCUITS,
    events: CIRCUITS.events.map((event, index) =>
      index === 1 ? { ...event, ident: 'EDML', needsReview: true } : event,
    ),
    viaIdents: ['EDML'],
    reviewReasons: ['doubtful-event'],
  });

  it('keeps the counts equal to the events through any changes', () => {
    const changes = fc.array(fc.tuple(fc.nat(12), fc.constantFrom('touch-and-go', 'go-around', 'full-stop')));
    fc.assert(
      fc.property(recordedFlightArbitrary, changes, (source, steps) => {
        const flight = steps.reduce(
          (current, [index, type]) => setApproachOutcome(current, index, type),
          source.flight,
        );
        expect(flight).toMatchObject(getEventCounts(flight.events));
        expect([flight.events[0]?.type, flight.events.at(-1)?.type]).toEqual(['take-off', 'full-stop']);
      }),
    );
  });

  it('does not subtract a landing that the pilot has already subtracted', () => {
    const { flight } = editFlight(CIRCUITS, { landingCount: '1', goAroundCount: '1' });
    expect(setApproachOutcome(flight, 1, 'go-around')).toMatchObject({ landingCount: 1, goAroundCount: 1 });
  });

  it('keeps a landing that the pilot added to the recorded ones', () => {
    expect(setApproachOutcome({ ...CIRCUITS, landingCount: 5 }, 1, 'go-around').landingCount).toBe(4);
  });

  it('turns a touch-and-go into a full stop with its take-off, and back', () => {
    const flight = setApproachOutcome(CIRCUITS, 1, 'full-stop');
    expect(flight.events.map(({ type }) => type)).toEqual(['take-off', 'full-stop', 'take-off', 'full-stop']);
    expect(setApproachOutcome(flight, 1, 'touch-and-go')).toEqual(CIRCUITS);
  });

  it('keeps corrected intermediate airfields', () => {
    const renamed = setViaIdent(doubtful, 0, 'EDMQ');
    expect(renamed.events.map(({ ident }) => ident)).toEqual(['EDMA', 'EDMQ', 'EDMA']);
    const extended = setApproachOutcome(setViaIdent(renamed, 1, 'EDNY'), 1, 'full-stop');
    expect(extended.viaIdents).toEqual(['EDMQ', 'EDNY']);
    expect(setViaIdent(extended, 0, null).viaIdents).toEqual(['EDNY']);
  });

  it('settles the doubt, and drops the airfield of a go-around from the route', () => {
    expect(clearResolvedReasons(setApproachOutcome(doubtful, 1, 'go-around'))).toMatchObject({
      landingCount: 1,
      goAroundCount: 1,
      viaIdents: [],
      reviewReasons: [],
    });
  });

  it('is not needed to confirm a doubtful event', () => {
    const flight = confirmReviewReasons(doubtful, ['doubtful-event']);
    expect(flight).toMatchObject({ landingCount: 2, reviewReasons: [] });
    expect(flight.events.some((event) => event.needsReview)).toBe(false);
  });
});
