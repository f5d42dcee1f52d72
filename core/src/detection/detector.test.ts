import { getDestination } from '@chockmark/core/geo/position';
import { detectedFlightSchema } from '@chockmark/core/logbook/flight';
import { recordingCoreSchema } from '@chockmark/core/recording/recordingCore';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { AIRCRAFT_PERFORMANCE } from '@chockmark/test/scenarios/aircraftPerformance';
import { degradeFixes } from '@chockmark/test/scenarios/degradeFixes';
import { getEventTypes, getTimeErrorS, startReplay } from '@chockmark/test/scenarios/detectionResults';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createCircuitScenario, createDeparture } from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import { TAP_TYPES } from './timeline';

// Every generated flight crosses midnight.
const startTimeMs = Date.parse('2026-07-29T23:55:00Z');

const flightParameters = fc.record({
  aircraft: fc.constantFrom(...Object.values(AIRCRAFT_PERFORMANCE)),
  headwindKt: fc.integer({ min: -5, max: 18 }),
  runwayCourseDeg: fc.integer({ min: 0, max: 359 }),
  departure: fc.record({
    lat: fc.integer({ min: -70, max: 70 }).map((lat) => lat + 0.5),
    lon: fc.constantFrom(-179.995, -122, 11, 179.995),
    elevationFt: fc.integer({ min: -200, max: 9000 }),
  }),
  manoeuvres: fc.array(fc.constantFrom('touch-and-go', 'go-around', 'stop-and-go', 'taxi-back'), {
    maxLength: 3,
  }),
  receiver: fc.record({
    seed: fc.nat(),
    intervalS: fc.integer({ min: 1, max: 7 }),
    noiseLevel: fc.constantFrom(0, 0.5, 1),
    altitudeOffsetM: fc.integer({ min: -17, max: 17 }),
    reportsSpeed: fc.boolean(),
  }),
});

function generateFlight({ manoeuvres, receiver, ...options }) {
  const arrival = {
    ...getDestination(options.departure, 80, 20),
    elevationFt: options.departure.elevationFt + 400,
  };
  const flight = createDeparture({ ...options, startTimeMs });
  for (const manoeuvre of manoeuvres) {
    flight.flyCircuit();
    if (manoeuvre === 'touch-and-go') flight.flyTouchAndGo();
    if (manoeuvre === 'go-around') flight.flyGoAround();
    if (manoeuvre === 'stop-and-go') flight.flyFullStop().stopFor(5).flyTakeOff();
    if (manoeuvre === 'taxi-back') flight.flyFullStop().taxiToRunway(280).flyTakeOff();
  }
  const scenario = flight.flyTo(arrival).flyFullStop().taxiToParking().buildScenario();
  const context = createScenarioContext({ DEP: options.departure, ARR: arrival });
  return { scenario, context, fixes: degradeFixes(scenario.fixes, receiver) };
}

function expectOrderedTimes(flight) {
  const times = [flight.blockOff, ...flight.events.map(({ time }) => time), flight.blockOn].filter(Boolean);
  expect(times).toEqual(times.slice().sort());
}

function freezeDeeply(value) {
  if (typeof value === 'object' && value !== null && !Object.isFrozen(value)) {
    Object.values(Object.freeze(value)).forEach(freezeDeeply);
  }
  return value;
}

describe('detection on generated flights', () => {
  it('logs every event at its time, for any aircraft, wind, airfield and receiver', () => {
    fc.assert(
      fc.property(flightParameters, (parameters) => {
        const { scenario, context, fixes } = generateFlight(parameters);
        const { flights } = replayFixes(fixes, context);

        expect(flights).toMatchObject([
          { date: '2026-07-29', depIdent: 'DEP', arrIdent: 'ARR', viaIdents: [] },
        ]);
        const [flight] = flights;
        expect(getEventTypes(flight)).toEqual(getEventTypes(scenario));
        scenario.events.forEach(({ timeMs }, index) => {
          expect(getTimeErrorS(flight.events[index].time, timeMs)).toBeLessThanOrEqual(15);
        });
        expect(getTimeErrorS(flight.blockOff, scenario.blockOffMs)).toBeLessThanOrEqual(30);
        expect(getTimeErrorS(flight.blockOn, scenario.blockOnMs)).toBeLessThanOrEqual(30);
        expectOrderedTimes(flight);
      }),
      { numRuns: 60 },
    );
  });

  it('emits the same events for single fixes, batches with duplicates, and a restored state', () => {
    fc.assert(
      fc.property(flightParameters, fc.integer({ min: 1, max: 90 }), (parameters, batchSize) => {
        const { context, fixes } = generateFlight(parameters);
        const replay = startReplay([], context);
        for (let index = 0; index < fixes.length; index += batchSize) {
          const batch = fixes.slice(Math.max(0, index - 2), index + batchSize);
          replay.applyAction({ type: 'fixes', fixes: batch }, batch.at(-1).timestamp);
          replay.recording = recordingCoreSchema.parse(JSON.parse(JSON.stringify(replay.recording)));
        }
        const expected = startReplay(fixes, context);

        expect([replay.recording.detector, replay.events]).toEqual([
          expected.recording.detector,
          expected.events,
        ]);
      }),
      { numRuns: 10 },
    );
  });

  it('keeps its input unchanged and its flights valid under gaps, faulty values, taps and clock ticks', () => {
    const disturbance = fc.oneof(
      fc.record({ gapS: fc.integer({ min: 5, max: 1500 }) }),
      fc.record({ tap: fc.constantFrom(...TAP_TYPES) }),
      fc.record({
        field: fc.constantFrom('lat', 'lon', 'altitudeM', 'speedMps', 'hAccM'),
        value: fc.constantFrom(NaN, Infinity, -1, 0, 80, 1e9),
      }),
    );
    const disturbances = fc.array(fc.tuple(fc.nat(1000), disturbance), { maxLength: 12, size: 'max' });
    fc.assert(
      fc.property(flightParameters, disturbances, (parameters, entries) => {
        const { context, fixes } = generateFlight(parameters);
        const disturbancesByIndex = new Map(
          entries.map(([permille, entry]) => [Math.floor((permille * fixes.length) / 1000), entry]),
        );
        const replay = startReplay([], context);
        let gapEndMs = 0;
        fixes.forEach((fix, index) => {
          const { gapS, tap, field, value } = disturbancesByIndex.get(index) ?? {};
          if (gapS) gapEndMs = fix.timestamp + gapS * 1000;
          if (tap) replay.applyAction({ type: 'tap', tapType: tap }, fix.timestamp);
          if (fix.timestamp >= gapEndMs) replay.addFix(field ? { ...fix, [field]: value } : fix);
          freezeDeeply(replay.recording);
        });

        expect(recordingCoreSchema.parse(replay.recording)).toEqual(replay.recording);
        for (const { flight } of replay.endRecording()) {
          expect(detectedFlightSchema.parse(flight)).toEqual(flight);
          expect(flight.events[0].type).toBe('take-off');
          expectOrderedTimes(flight);
        }
      }),
      { numRuns: 30 },
    );
  });
});

describe('the detector state', () => {
  const context = createScenarioContext({ EDMA });

  it('stays under 15 kB after 30 circuits', () => {
    const { fixes } = createCircuitScenario({ startTimeMs, touchAndGoCount: 29 });
    const { recording } = startReplay(degradeFixes(fixes, { seed: 1 }), context);

    expect(recording.detector.timeline.filter(({ type }) => type === 'runway')).toHaveLength(31);
    expect(JSON.stringify(recording).length).toBeLessThan(15_000);
  });

  it('holds no more samples for a 10 Hz receiver than for a 1 Hz one', () => {
    const { fixes } = createCircuitScenario({ startTimeMs, touchAndGoCount: 0 });
    const fastFixes = fixes.flatMap((fix) =>
      Array.from({ length: 10 }, (_, index) => ({ ...fix, timestamp: fix.timestamp + index * 100 })),
    );
    const getSampleCount = (input) => startReplay(input, context).recording.detector.samples.length;

    expect(getSampleCount(fastFixes)).toBe(getSampleCount(fixes));
  });
});
