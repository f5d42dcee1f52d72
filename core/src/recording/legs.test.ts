import { getDestination } from '@chockmark/core/geo/position';
import {
  getEventTypes,
  getTimeErrorS,
  SCENARIO_CONTEXT,
  startReplay,
} from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, driveTo, flyLeg } from '@chockmark/test/scenarios/scenarios';

import { getFlightState } from './recordingState';
import { detectFlights, replayFixes } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T08:00:00Z');
const TOWN = getDestination(EDMQ, 0, 6);

const flyFirstLeg = (parkedDurationS) => flyLeg(createParkedAircraft({ startTimeMs }), EDMQ, parkedDurationS);

function visitByCar(day, destination, speedKt, preflightDurationS) {
  const parking = day.current;
  driveTo(day.stopFor(540), destination, speedKt).stopFor(1900);
  return driveTo(day, parking, speedKt).stopFor(preflightDurationS);
}

describe('a day with two legs', () => {
  it.each([
    ['a fuel stop of 8 minutes', (day) => day.stopFor(480)],
    ['moving the aircraft before lunch', (day) => day.stopFor(840).taxiToParking(1900)],
    ['a car ride beside the airfield', (day) => visitByCar(day, getDestination(EDMQ, 0, 0.75), 18, 1900)],
    ['a car ride to town', (day) => visitByCar(day, TOWN, 35, 400)],
  ])('has the block times of each after %s', (_, spendStop) => {
    const day = flyFirstLeg(1);
    const { blockOnMs } = day.buildScenario();
    const blockOffMs = spendStop(day).current.timeMs;
    const { flights, stoppedAtMs } = replayFixes(flyLeg(day, EDMA).fixes, SCENARIO_CONTEXT);

    expect(flights).toMatchObject([
      { arrIdent: 'EDMQ', landingCount: 1, reviewReasons: [] },
      { depIdent: 'EDMQ', landingCount: 1, reviewReasons: [] },
    ]);
    expect(getTimeErrorS(flights[0].blockOn, blockOnMs)).toBeLessThan(5);
    expect(getTimeErrorS(flights[1].blockOff, blockOffMs)).toBeLessThan(5);
    expect(stoppedAtMs).toBeNull();
  });
});

describe('block-on', () => {
  it('follows 120 s at rest after a landing, but not a hold before the first take-off', () => {
    const tracks = [
      flyFirstLeg(110),
      flyFirstLeg(120),
      createParkedAircraft({ startTimeMs }).taxiToRunway(1200),
    ];

    expect(tracks.map(({ fixes }) => getFlightState(startReplay(fixes).recording))).toEqual([
      'taxiIn',
      'closed',
      'taxiOut',
    ]);
  });

  it('moves when the aircraft taxis on after less than 7 minutes', () => {
    const { fixes, blockOnMs } = flyFirstLeg(400).taxiToParking().buildScenario();
    const result = replayFixes(fixes, SCENARIO_CONTEXT);

    expect(getEventTypes(result).slice(-3)).toEqual(['block-on', 'block-on-retracted', 'block-on']);
    expect(result.flights).toHaveLength(1);
    expect(getTimeErrorS(result.flights[0].blockOn, blockOnMs)).toBeLessThan(5);
  });

  it.each([
    ['at rest', 2, 60],
    ['while taxiing', 1, -30],
  ])(
    'after a shutdown checklist %s, a take-off 4 minutes later gives %d flights',
    (_, flightCount, delayS) => {
      const day = flyFirstLeg(240);
      const shutdownIndex = day.fixes.length - 240 + delayS;
      const { fixes } = flyLeg(day, EDMA);
      const replay = startReplay(fixes.slice(0, shutdownIndex));
      replay.applyAction({ type: 'shutdown' });
      fixes.slice(shutdownIndex).forEach((fix) => replay.addFix(fix));

      expect(replay.endRecording()).toHaveLength(flightCount);
    },
  );

  it('is not moved by a stop at the gate on the way home', () => {
    const day = flyFirstLeg(330);
    const { blockOnMs } = day.buildScenario();
    driveTo(driveTo(day, getDestination(day.current, 0, 0.2), 12).stopFor(200), TOWN, 40);

    expect(
      getTimeErrorS(replayFixes(day.fixes, SCENARIO_CONTEXT).flights[0].blockOn, blockOnMs),
    ).toBeLessThan(5);
  });

  it('at the holding point after a taxi-back calls for the shutdown only after 7 minutes', () => {
    const day = createParkedAircraft({ startTimeMs }).taxiToRunway().flyTakeOff().flyCircuit().flyFullStop();
    const { events } = startReplay(day.taxiToRunway(1).taxiToRunway(500).fixes);

    expect(events.slice(-3)).toMatchObject([
      { type: 'taxi-back' },
      { type: 'block-on', isShutdownDue: false },
      { type: 'block-on', isShutdownDue: true },
    ]);
  });
});

it('gives no prompt when the pilot walks to a car and drives off', () => {
  const day = flyFirstLeg(600).setMotion({ speedKt: 3 }).moveFor(90).stopFor(30);
  const eventCount = startReplay(day.fixes).events.length;
  driveTo(driveTo(day, TOWN, 35).stopFor(600), getDestination(TOWN, 0, 2), 35);

  expect(startReplay(day.fixes).events.slice(eventCount)).toMatchObject([{ type: 'block-off-retracted' }]);
});

it('detects the flights of a track file beyond an automatic stop, with every fix near the runway', async () => {
  const { fixes, events } = flyLeg(flyFirstLeg(11_000), EDMA).buildScenario();
  const results = await detectFlights(fixes, SCENARIO_CONTEXT);
  const countPoints = (endMs) =>
    results[1].trackPoints.filter(({ timestamp }) => timestamp > endMs - 60_000 && timestamp <= endMs).length;

  expect(results.map(({ flight }) => flight.arrIdent)).toEqual(['EDMQ', 'EDMA']);
  expect([events[3].timeMs - 300_000, events[3].timeMs].map(countPoints)).toEqual([12, 60]);
});
