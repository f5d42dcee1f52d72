import { MS_PER_DAY } from '@chockmark/core/time/units';
import { getEventTypes, getOfferedPhases } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDML } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createCircuitScenario, createDeparture } from '@chockmark/test/scenarios/scenarios';

import { reduceClockTick, reduceFix } from './detector';
import { createDetectorState } from './detectorState';
import { endDetection } from './endDetection';
import { collectFlights, reduceFixes, replayFixes } from './replayFixes';

const getInstant = (clockTime) => new Date(`2026-05-02T${clockTime}Z`).toISOString();
const getTimeMs = (clockTime) => Date.parse(getInstant(clockTime));
const context = createScenarioContext({ EDMA, EDML });
// Take-off is at 10:02:16, landing at 10:29:02 and block-on at 10:30:32.
const { fixes } = createDeparture({ startTimeMs: getTimeMs('10:00') })
  .flyTo(EDML)
  .flyFullStop()
  .taxiToParking(2400);

const getFixes = (start, end) =>
  fixes.filter(({ timestamp }) => timestamp >= getTimeMs(start) && timestamp <= getTimeMs(end));
const getStateAt = (clockTime) =>
  reduceFixes(createDetectorState(), getFixes('10:00', clockTime), context).state;

describe('recording gaps', () => {
  it.each(['11:05', '11:10'])(
    'leave landing and block-on unobserved when parked fixes resume until %s',
    (end) => {
      const { flights } = replayFixes([...getFixes('10:00', '10:20'), ...getFixes('11:05', end)], context);

      expect(flights).toMatchObject([
        {
          arrIdent: 'EDML',
          landing: null,
          blockOn: null,
          landingCount: 1,
          reviewReasons: ['landing-unobserved', 'block-on-unobserved'],
          unobservedInterval: { start: getInstant('10:20'), end: getInstant('11:05') },
        },
      ]);
    },
  );

  it('do not merge the return flight into a leg whose landing they hid', () => {
    const returnFlight = createDeparture({ startTimeMs: getTimeMs('14:00'), departure: EDML })
      .flyTo(EDMA)
      .flyFullStop()
      .taxiToParking();

    expect(
      replayFixes([...getFixes('10:00', '10:20'), ...returnFlight.fixes], context).flights,
    ).toMatchObject([
      { arrIdent: 'EDML', landing: null },
      { depIdent: 'EDML', arrIdent: 'EDMA', blockOff: getInstant('14:00:22') },
    ]);
  });

  it.each([{}, { speedMps: null }])(
    'leave the departure unobserved when fixes with %j start in the air',
    (fields) => {
      const result = replayFixes(
        getFixes('10:15', '10:35').map((fix) => ({ ...fix, ...fields })),
        context,
      );

      expect(result.flights).toMatchObject([
        {
          depIdent: null,
          blockOff: null,
          takeOff: null,
          arrIdent: 'EDML',
          reviewReasons: ['block-off-unobserved', 'take-off-unobserved', 'airfield-unobserved'],
        },
      ]);
      expect(getOfferedPhases(result)).toEqual(['cruise', 'approach', 'ground']);
    },
  );

  it.each([
    ['the take-off', '10:10', ['take-off-unobserved']],
    ['the whole flight', '10:40', ['take-off-unobserved', 'landing-unobserved', 'block-on-unobserved']],
  ])('keep both airfields when %s is missing', (_, resumeTime, reviewReasons) => {
    const { flights } = replayFixes(
      [...getFixes('10:00', '10:01'), ...getFixes(resumeTime, '10:45')],
      context,
    );

    expect(flights).toMatchObject([{ depIdent: 'EDMA', arrIdent: 'EDML', takeOff: null, reviewReasons }]);
  });

  it.each([
    ['10:12', []],
    ['10:20', ['recording-gap']],
  ])('in cruise from 10:10 to %s give the review reasons %j', (resumeTime, reviewReasons) => {
    const { flights } = replayFixes(
      [...getFixes('10:00', '10:10'), ...getFixes(resumeTime, '10:35')],
      context,
    );

    expect(flights).toMatchObject([{ landingCount: 1, reviewReasons }]);
    expect(flights[0].distanceNm).toBeCloseTo(44, 0);
  });

  it('in the circuit mark the entry for review, because they can hide a touch-and-go', () => {
    const circuits = createCircuitScenario({ startTimeMs: getTimeMs('10:00'), touchAndGoCount: 1 });
    const remainingFixes = circuits.fixes.filter(
      ({ timestamp }) => Math.abs(timestamp - circuits.events[1].timeMs) > 100_000,
    );

    expect(replayFixes(remainingFixes, context).flights).toMatchObject([
      { landingCount: 1, reviewReasons: ['recording-gap'] },
    ]);
  });

  it('include fixes less accurate than 50 m, which complete no landing', () => {
    const inaccurateFixes = getFixes('10:28:01', '10:35').map((fix) => ({ ...fix, hAccM: 51 }));
    const { state, events } = reduceFixes(getStateAt('10:28'), inaccurateFixes, context);

    expect(events).toEqual([]);
    expect(state).toMatchObject({ flightState: 'airborne', lastFixTimeMs: getTimeMs('10:35') });
  });

  it('do not count towards the duration of a landing', () => {
    const { state } = reduceFixes(getStateAt('10:29:16'), getFixes('10:29:50', '10:29:50'), context);

    expect(state.flightState).toBe('airborne');
  });
});

describe('ending a flight', () => {
  it('while airborne invents no landing', () => {
    const { events, unflownFlight } = endDetection(getStateAt('10:20'), getTimeMs('10:20:01'), context);

    expect(collectFlights(events)).toMatchObject([{ landing: null, blockOn: null, landingCount: 0 }]);
    expect(unflownFlight).toBeNull();
  });

  it('during the taxi to parking uses the time of the tap as block-on', () => {
    const { events } = endDetection(getStateAt('10:30'), getTimeMs('10:30:01'), context);

    expect(collectFlights(events)).toMatchObject([{ blockOn: getInstant('10:30:01'), reviewReasons: [] }]);
  });

  it('during the landing roll counts the landing', () => {
    const { events } = endDetection(getStateAt('10:29:10'), getTimeMs('10:29:10'), context);

    expect(collectFlights(events)).toMatchObject([{ arrIdent: 'EDML', landingCount: 1 }]);
  });

  it('without a take-off returns the leg to keep or discard', () => {
    const { events, unflownFlight } = endDetection(getStateAt('10:01:50'), getTimeMs('10:01:50'), context);

    expect(events).toEqual([]);
    expect(unflownFlight).toMatchObject({
      blockOff: getInstant('10:00:22'),
      blockOn: getInstant('10:01:26'),
    });
  });

  it('keeps a take-off after which GPS was lost at once', () => {
    const { events } = endDetection(getStateAt('10:02:30'), getTimeMs('11:00'), context);

    expect(collectFlights(events)).toMatchObject([{ depIdent: 'EDMA', landing: null, landingCount: 1 }]);
  });

  const laterMs = getTimeMs('10:20') + 3 * MS_PER_DAY;
  it.each([
    ['"End flight"', (state) => endDetection(state, laterMs, context)],
    ['a clock tick', (state) => reduceClockTick(state, laterMs, context)],
    ['a fix', (state) => reduceFix(state, { ...fixes[0], timestamp: laterMs }, context)],
  ])('days later through %s leaves the end unobserved', (_, resumeDetection) => {
    const result = resumeDetection(getStateAt('10:20'));

    expect(collectFlights(result.events)).toMatchObject([
      {
        arrIdent: null,
        landing: null,
        blockOn: null,
        unobservedInterval: { start: getInstant('10:20'), end: null },
      },
    ]);
    expect(getEventTypes(endDetection(result.state, laterMs, context))).toEqual([]);
  });
});
