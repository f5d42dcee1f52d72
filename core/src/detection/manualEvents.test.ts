import { getEventTypes, getOfferedPhases } from '@chockmark/test/scenarios/detectionResults';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import { reduceFix } from './detector';
import { createDetectorState } from './detectorState';
import { applyManualEvent } from './manualEvents';
import { collectFlights } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA });
const scenario = createCircuitScenario({ startTimeMs, touchAndGoCount: 1 });
const [takeOffMs, touchAndGoMs, landingMs] = scenario.events.map(({ timeMs }) => timeMs);

const createTap = (type, timestamp) => ({ type, timestamp });
const createTapSequence = (types) =>
  types.map((type, index) => createTap(type, startTimeMs + index * 600_000));

function reduceInputs(inputs) {
  let state = createDetectorState();
  const events = [];
  for (const input of inputs.sort((first, second) => first.timestamp - second.timestamp)) {
    const result = input.type
      ? applyManualEvent(state, input.type, input.timestamp, context)
      : reduceFix(state, input, context);
    state = result.state;
    events.push(...result.events);
  }
  return { events, flights: collectFlights(events) };
}

describe('applyManualEvent', () => {
  it('logs a flight with two landings without any fix', () => {
    const result = reduceInputs(
      createTapSequence(['block-off', 'take-off', 'landing', 'take-off', 'landing', 'block-on']),
    );

    expect(result.flights).toMatchObject([
      {
        blockOff: '2026-05-02T10:00:00.000Z',
        takeOff: '2026-05-02T10:10:00.000Z',
        landing: '2026-05-02T10:40:00.000Z',
        blockOn: '2026-05-02T10:50:00.000Z',
        landingCount: 2,
        reviewReasons: ['airfield-unobserved'],
      },
    ]);
    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'ground', 'afterTakeoff', 'ground']);
  });

  it('leaves skipped times null, and starts a new leg after block-on', () => {
    const { flights } = reduceInputs(
      createTapSequence(['take-off', 'block-on', 'block-off', 'landing', 'block-on']),
    );

    expect(flights).toMatchObject([
      { blockOff: null, landing: null, landingCount: 1 },
      { blockOff: '2026-05-02T10:20:00.000Z', takeOff: null, landingCount: 1 },
    ]);
  });

  it('counts nothing twice when taps up to 40 s early or late accompany the fixes', () => {
    const offsetMs = fc.integer({ min: -40_000, max: 40_000 });
    fc.assert(
      fc.property(offsetMs, offsetMs, offsetMs, (takeOffOffsetMs, touchAndGoOffsetMs, landingOffsetMs) => {
        const { flights } = reduceInputs([
          ...scenario.fixes,
          createTap('take-off', takeOffMs + takeOffOffsetMs),
          createTap('landing', touchAndGoMs + touchAndGoOffsetMs),
          createTap('take-off', touchAndGoMs + Math.max(0, touchAndGoOffsetMs) + 5000),
          createTap('landing', landingMs + landingOffsetMs),
        ]);

        expect(flights).toMatchObject([
          { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2, goAroundCount: 0 },
        ]);
      }),
      { numRuns: 40 },
    );
  });

  it('detects the landing when fixes start after a tapped take-off', () => {
    const lateFixes = scenario.fixes.filter(({ timestamp }) => timestamp > touchAndGoMs + 60_000);
    const { flights } = reduceInputs([createTap('take-off', takeOffMs), ...lateFixes]);

    expect(flights.map(getEventTypes)).toEqual([['take-off', 'full-stop']]);
    expect(flights[0]).toMatchObject({ takeOff: new Date(takeOffMs).toISOString(), arrIdent: 'EDMA' });
  });

  it('fills in the arrival airfield when fixes start after a tapped landing', () => {
    const taxiFixes = scenario.fixes.filter(({ timestamp }) => timestamp > landingMs + 40_000);
    const { flights } = reduceInputs([
      createTap('take-off', takeOffMs),
      createTap('landing', landingMs),
      ...taxiFixes,
    ]);

    expect(flights).toMatchObject([{ arrIdent: 'EDMA', landingCount: 1 }]);
  });
});
