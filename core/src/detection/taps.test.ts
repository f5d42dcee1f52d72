import { getFlightState } from '@chockmark/core/recording/recordingState';
import {
  getEventTypes,
  getOfferedPhases,
  getTimeErrorS,
  startReplay,
} from '@chockmark/test/scenarios/detectionResults';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const { fixes, events } = createCircuitScenario({ startTimeMs, touchAndGoCount: 1 });
const [takeOffMs, touchAndGoMs, landingMs] = events.map(({ timeMs }) => timeMs);

const createTap = (tapType, timestamp) => ({
  action: tapType === 'undo' ? { type: 'undo-tap' } : { type: 'tap', tapType },
  timestamp,
});
const createTapSequence = (tapTypes, intervalMs = 600_000) =>
  tapTypes.map((tapType, index) => createTap(tapType, startTimeMs + index * intervalMs));

function applyInputs(inputs) {
  const replay = startReplay([]);
  for (const input of inputs.slice().sort((first, second) => first.timestamp - second.timestamp)) {
    if (input.action) replay.applyAction(input.action, input.timestamp);
    else replay.addFix(input);
  }
  return replay;
}

const listFlights = (replay, endTimeMs) => replay.endRecording(endTimeMs).map(({ flight }) => flight);

describe('taps without fixes', () => {
  it('log a flight with two landings', () => {
    const replay = applyInputs(
      createTapSequence(['block-off', 'take-off', 'landing', 'take-off', 'landing', 'block-on']),
    );

    expect(getOfferedPhases(replay)).toEqual(['afterTakeoff', 'afterTakeoff']);
    expect(listFlights(replay)).toMatchObject([
      {
        blockOff: '2026-05-02T10:00:00.000Z',
        takeOff: '2026-05-02T10:10:00.000Z',
        landing: '2026-05-02T10:40:00.000Z',
        blockOn: '2026-05-02T10:50:00.000Z',
        landingCount: 2,
        reviewReasons: ['airfield-unobserved'],
      },
    ]);
  });

  it('leave a forgotten block-on blank, at the end and before a take-off an hour later', () => {
    const replay = applyInputs(
      createTapSequence(['block-off', 'take-off', 'landing', 'take-off', 'landing'], 3_600_000),
    );
    const flight = {
      blockOn: null,
      landingCount: 1,
      reviewReasons: expect.arrayContaining(['block-on-unobserved']),
    };

    expect(listFlights(replay, startTimeMs + 4.1 * 3_600_000)).toMatchObject([flight, flight]);
  });

  it('are undone one by one', () => {
    const replay = applyInputs(
      createTapSequence(['block-off', 'take-off', 'landing', 'block-on'], 3_600_000),
    );
    const flightStates = Array.from({ length: 4 }, () => {
      replay.applyAction({ type: 'undo-tap' });
      return getFlightState(replay.recording);
    });

    expect(flightStates).toEqual(['taxiIn', 'airborne', 'taxiOut', 'idle']);
    expect(replay.recording.detector.timeline).toEqual([]);
    expect(replay.events.at(-1)).toMatchObject({ type: 'take-off-retracted', isFirstTakeOff: true });
  });
});

describe('taps among fixes', () => {
  it('count nothing twice when they are up to a minute early or late', () => {
    const offsetMs = fc.integer({ min: -60_000, max: 60_000 });
    fc.assert(
      fc.property(offsetMs, offsetMs, offsetMs, (takeOffOffsetMs, touchAndGoOffsetMs, landingOffsetMs) => {
        const replay = applyInputs([
          ...fixes,
          createTap('take-off', takeOffMs + takeOffOffsetMs),
          createTap('landing', touchAndGoMs + touchAndGoOffsetMs),
          createTap('take-off', touchAndGoMs + Math.max(0, touchAndGoOffsetMs) + 5000),
          createTap('landing', landingMs + landingOffsetMs),
        ]);
        const flights = listFlights(replay);

        expect(flights).toMatchObject([
          { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2, reviewReasons: [] },
        ]);
        expect(getTimeErrorS(flights[0].takeOff, takeOffMs)).toBeLessThan(5);
      }),
      { numRuns: 30, examples: [[-60_000, -60_000, -60_000]] },
    );
  });

  it.each([5000, 120_000])('leave no trace of a landing that is undone after %d ms', (delayMs) => {
    const taps = [createTap('landing', takeOffMs + 30_000), createTap('undo', takeOffMs + 30_000 + delayMs)];

    expect(listFlights(applyInputs([...fixes, ...taps]))).toEqual(listFlights(applyInputs(fixes)));
  });

  it('mark a landing for review, and resume the flight, if the fixes show none', () => {
    const tap = createTap('landing', takeOffMs + 30_000);
    const earlyFixes = fixes.filter(({ timestamp }) => timestamp < tap.timestamp + 100_000);

    expect(getFlightState(applyInputs([...earlyFixes, tap]).recording)).toBe('airborne');
    expect(listFlights(applyInputs([...fixes, tap]))).toMatchObject([{ reviewReasons: ['doubtful-event'] }]);
  });

  it('keep the take-off time when fixes start in the air', () => {
    const lateFixes = fixes.filter(({ timestamp }) => timestamp > touchAndGoMs + 60_000);
    const flights = listFlights(applyInputs([createTap('take-off', takeOffMs), ...lateFixes]));

    expect(flights.map(getEventTypes)).toEqual([['take-off', 'full-stop']]);
    expect(flights[0]).toMatchObject({ takeOff: new Date(takeOffMs).toISOString(), arrIdent: 'EDMA' });
  });

  it('get the arrival airfield from fixes that start after the landing', () => {
    const taxiFixes = fixes.filter(({ timestamp }) => timestamp > landingMs + 40_000);
    const replay = applyInputs([
      createTap('take-off', takeOffMs),
      createTap('landing', landingMs),
      ...taxiFixes,
    ]);

    expect(listFlights(replay)).toMatchObject([
      { arrIdent: 'EDMA', landing: new Date(landingMs).toISOString(), landingCount: 1 },
    ]);
  });
});
