import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { RecorderHarness, startTestRecording } from '@chockmark/test/recording/recorderHarness';
import { EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createDeparture,
} from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import { selectSettings } from '@/storage/settingsRepository';
import { readTrack } from '@/storage/trackRepository';
import { CHECKPOINT_INTERVAL_MS } from './recordingPersistence';

jest.mock('@/utils/errors');

const OPTIONS = { startTimeMs: DEFAULT_START_TIME_MS };
const CIRCUITS = createCircuitScenario({ ...OPTIONS, touchAndGoCount: 1 });
const CROSS_COUNTRY = createCrossCountryScenario({ ...OPTIONS, arrival: EDMQ });
const CRUISE_FIX_INDEX = 540;

function throwStorageError() {
  throw new Error('Storage failure');
}

async function readComparableFlights(harness) {
  return (await harness.readLoggedFlights()).map(({ id, trackPath, ...storedFlight }) => storedFlight);
}

async function recordFixes(fixes, batchSize = 30) {
  const harness = await startTestRecording();
  await harness.services.location.replayFixes(fixes, batchSize);
  return harness;
}

describe('logged flight', () => {
  it('holds the detected flight, the aircraft, carried details, night time and a trimmed track', async () => {
    const details = { pilotFunction: 'dual', picName: 'Instructor' };
    const flights = [
      createTestFlight({ date: '2026-03-01', aircraftId: 'aircraft-D-ABCD', tailNumber: 'D-ABCD', details }),
    ];
    const harness = await startTestRecording({ flights });
    harness.services.clock.utcOffsetMinutes = 120;
    await harness.services.location.replayFixes(CROSS_COUNTRY.fixes, 5);

    const [, storedFlight] = await harness.readLoggedFlights();
    expect(storedFlight).toMatchObject({
      depIdent: 'EDMA',
      arrIdent: 'EDMQ',
      landingCount: 1,
      reviewReasons: [],
      tailNumber: 'D-ABCD',
      aircraftClass: 'single-engine-piston',
      utcOffsetMinutes: 120,
      details: { ...details, computedNight: { minutes: 0 } },
    });
    const expectedTimesMs = CROSS_COUNTRY.fixes
      .map(({ timestamp }) => timestamp)
      .filter(
        (timeMs) =>
          timeMs % 5000 === 0 &&
          timeMs >= Date.parse(storedFlight.blockOff) &&
          timeMs <= Date.parse(storedFlight.blockOn),
      );
    const points = await readTrack(harness.services, storedFlight.trackPath);
    expect(points.map(({ timestamp }) => timestamp).filter((timeMs) => timeMs % 5000 === 0)).toEqual(
      expectedTimesMs,
    );
    expect(selectSettings(harness.runtime.database.store.getState()).lastUsedAircraftId).toBe(
      storedFlight.aircraftId,
    );

    expect(await harness.recorder.endRecording()).toEqual([storedFlight]);
    expect([...harness.services.fileStore.files.keys()]).toEqual([storedFlight.trackPath]);
    expect(harness.services.location.getMode()).toBe('off');
    expect((await harness.relaunchApp()).getRecording()).toBeNull();
  });

  it('is identical for single fixes and for batches of 60', async () => {
    const expectedFlights = await readComparableFlights(await recordFixes(CIRCUITS.fixes, 1));
    expect(expectedFlights).toMatchObject([{ landingCount: 2 }]);
    expect(await readComparableFlights(await recordFixes(CIRCUITS.fixes, 60))).toEqual(expectedFlights);
  });

  it.each([MS_PER_HOUR, 365 * MS_PER_DAY])('is unaffected by a fix dated %d ms ahead', async (leadMs) => {
    const expectedFlights = await readComparableFlights(await recordFixes(CIRCUITS.fixes));
    const harness = await recordFixes(CIRCUITS.fixes.slice(0, 200));
    const futureFix = { ...CIRCUITS.fixes[200], timestamp: DEFAULT_START_TIME_MS + leadMs };
    await harness.services.location.deliverFixes([futureFix, futureFix]);
    await harness.services.location.replayFixes(CIRCUITS.fixes.slice(200), 30);
    expect(await readComparableFlights(harness)).toEqual(expectedFlights);
  });

  it.each([-MS_PER_HOUR, MS_PER_HOUR])(
    'has GPS times if the system clock is off by %d ms',
    async (offsetMs) => {
      const harness = await startTestRecording();
      const { clock, location } = harness.services;
      for (const fix of CIRCUITS.fixes) {
        clock.setNowMs(fix.timestamp + offsetMs);
        await location.deliverFixes([fix]);
        await harness.advanceTime(500);
      }
      const flights = await harness.readLoggedFlights();
      expect(flights).toMatchObject([{ landingCount: 2, reviewReasons: [] }]);
      expect(Math.abs(Date.parse(flights[0].blockOn) - CIRCUITS.blockOnMs)).toBeLessThan(5000);
    },
  );

  it('is written although every file write fails', async () => {
    const harness = await startTestRecording();
    harness.services.fileStore.beforeWrite = throwStorageError;
    await harness.services.location.replayFixes(CIRCUITS.fixes, 30);
    expect(await harness.readLoggedFlights()).toMatchObject([{ landingCount: 2, trackPath: null }]);
  });

  it('is written after a relaunch if its month could not be read', async () => {
    const harness = await startTestRecording({ flights: [createTestFlight({ date: '2026-05-01' })] });
    harness.services.keyValueStore.getItem = async () => throwStorageError();
    await harness.services.location.replayFixes(CIRCUITS.fixes, 30);
    await expect(harness.recorder.endRecording()).rejects.toThrow('Storage failure');

    const relaunched = await harness.relaunchApp();
    await relaunched.runtime.airfields.loadIndex();
    await relaunched.advanceTime(1000);
    expect(await relaunched.readLoggedFlights()).toMatchObject([{ date: '2026-05-01' }, { landingCount: 2 }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('without a take-off and keepsUnflownLeg %s exists %d times', async (keepsUnflownLeg, expectedCount) => {
    const harness = await recordFixes(CIRCUITS.fixes.slice(0, 60));
    expect(await harness.recorder.findEndQuestion()).toBe('unflown');
    await harness.recorder.endRecording({ keepsUnflownLeg });
    expect(await harness.readLoggedFlights()).toHaveLength(expectedCount);
  });

  it('flags the landing and block-on that happened while no fixes arrived', async () => {
    const harness = await recordFixes(CROSS_COUNTRY.fixes.slice(0, CRUISE_FIX_INDEX));
    const parkedFixes = CROSS_COUNTRY.fixes
      .slice(-140)
      .map((fix) => ({ ...fix, timestamp: fix.timestamp + 30 * MS_PER_MINUTE }));
    await harness.services.location.replayFixes(parkedFixes);
    await harness.recorder.endRecording();
    const reviewReasons = expect.arrayContaining(['landing-unobserved', 'block-on-unobserved']);
    expect(await harness.readLoggedFlights()).toMatchObject([
      { arrIdent: 'EDMQ', landing: null, landingCount: 1, reviewReasons },
    ]);
  });
});

describe('persistence', () => {
  it('writes one key of constant size per checkpoint interval in cruise', async () => {
    const { fixes } = createDeparture(OPTIONS).climbTo(4000).moveFor(2400).buildScenario();
    const harness = await recordFixes(fixes.slice(0, -1800));
    const writes = [];
    harness.services.keyValueStore.beforeWrite = (key, value) => {
      writes.push({ key, length: value.length, timeMs: harness.services.clock.getNowMs() });
    };
    await harness.services.location.replayFixes(fixes.slice(-1800));

    expect(new Set(writes.map(({ key }) => key)).size).toBe(1);
    const intervalsMs = writes.slice(1).map(({ timeMs }, index) => timeMs - writes[index].timeMs);
    expect(new Set(intervalsMs)).toEqual(new Set([CHECKPOINT_INTERVAL_MS]));
    const lengths = writes.map(({ length }) => length);
    expect(Math.max(...lengths) / Math.min(...lengths)).toBeLessThan(1.05);
  });

  it('logs the same flight after relaunches at arbitrary fixes', async () => {
    const [expected] = await (await recordFixes(CIRCUITS.fixes)).readLoggedFlights();
    const indexesArbitrary = fc.uniqueArray(fc.nat(CIRCUITS.fixes.length), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(fc.noBias(indexesArbitrary), async (indexes) => {
      let harness = await startTestRecording();
      let startIndex = 0;
      for (const endIndex of [...indexes.sort((first, second) => first - second), Infinity]) {
        await harness.services.location.replayFixes(CIRCUITS.fixes.slice(startIndex, endIndex), 3);
        harness = await harness.relaunchApp();
        startIndex = endIndex;
      }
      const flights = await harness.readLoggedFlights();
      expect(flights).toMatchObject([
        { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2, goAroundCount: 0 },
      ]);
      for (const name of ['blockOff', 'takeOff', 'landing', 'blockOn']) {
        const errorMs = Math.abs(Date.parse(flights[0][name]) - Date.parse(expected[name]));
        expect(errorMs).toBeLessThanOrEqual(CHECKPOINT_INTERVAL_MS);
      }
    });
    await fc.assert(property, { numRuns: 15 });
  });

  it('logs exactly one flight if the process dies at any write of the closing transaction', async () => {
    const harness = await recordFixes(CIRCUITS.fixes.slice(0, -60));
    const relaunches = [];
    harness.services.keyValueStore.beforeWrite = () => void relaunches.push(harness.relaunchApp());
    await harness.services.location.replayFixes(CIRCUITS.fixes.slice(-60), 60);
    await harness.recorder.endRecording();

    expect(relaunches.length).toBeGreaterThan(3);
    for (const relaunched of await Promise.all(relaunches)) {
      await relaunched.recorder.endRecording();
      expect(await relaunched.readLoggedFlights()).toMatchObject([{ landingCount: 2 }]);
    }
  });

  it('keeps a displayed prompt when the runtime restarts during the recording', async () => {
    const { services } = await startTestRecording();
    services.appVisibility.setVisible(false);
    await services.location.replayFixes(CROSS_COUNTRY.fixes.slice(0, CRUISE_FIX_INDEX), 30);
    await new RecorderHarness(services).recorder.waitUntilRestored();
    expect([...services.notifications.displayed.values()]).toMatchObject([
      { title: expect.stringContaining('Cruise') },
    ]);
  });

  it('restores the recording and restarts recording without loading the airfield table', async () => {
    const harness = await recordFixes(CROSS_COUNTRY.fixes.slice(0, CRUISE_FIX_INDEX));
    const cruise = harness.findChecklist('Cruise');
    harness.cockpit.session.dispatchAction({
      type: 'toggle',
      checklistId: cruise.id,
      itemId: cruise.items[0].id,
    });
    await flushPromises();

    const relaunched = await harness.relaunchApp();
    expect(relaunched.getRecording()).toEqual(harness.getRecording());
    expect(relaunched.services.location.getMode()).toBe('background');
    expect(relaunched.runtime.airfields.getIndex()).toBeNull();
  });
});

describe('starting from Nav', () => {
  it('continues from the fixes already seen, with their take-off time, track and tank timer', async () => {
    const [expectedFlight] = await readComparableFlights(await recordFixes(CROSS_COUNTRY.fixes));
    const harness = await startTestRecording();
    const { recorder, services } = harness;
    await recorder.endRecording();
    harness.runtime.location.addViewer();
    await flushPromises();
    await services.location.replayFixes(CROSS_COUNTRY.fixes.slice(0, 100), 30);
    expect(recorder.store.getState().hasUnrecordedFlight).toBe(false);
    await services.location.replayFixes(CROSS_COUNTRY.fixes.slice(100, CRUISE_FIX_INDEX), 30);
    expect(recorder.store.getState().hasUnrecordedFlight).toBe(true);

    await recorder.startRecording(expectedFlight.aircraftId);
    expect(harness.getRecording().tankTimer.startMs).toBe(Date.parse(expectedFlight.takeOff));
    await services.location.replayFixes(CROSS_COUNTRY.fixes.slice(CRUISE_FIX_INDEX), 30);
    expect(await readComparableFlights(harness)).toEqual([expectedFlight]);
    const [{ trackPath }] = await recorder.endRecording();
    expect((await readTrack(services, trackPath))[0].timestamp).toBeLessThan(
      CROSS_COUNTRY.blockOffMs + 10_000,
    );
  });
});
