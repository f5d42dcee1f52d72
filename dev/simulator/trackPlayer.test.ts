import fc from 'fast-check';

import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatorStore } from './simulatorStore';
import { createTrack } from './track';
import { TrackPlayer } from './trackPlayer';

const START_TIME_MS = Date.UTC(2026, 4, 2, 9);
/** Recorded years before the simulated time, at an interval that is no whole second. */
const TRACK = createTrack(
  'Test',
  Array.from({ length: 50 }, (_, index) => ({
    timestamp: Date.UTC(2019, 0) + index * 1300,
    lat: index,
    lon: 7,
    altitudeM: 500,
    speedMps: 40,
    courseDegTrue: 0,
    hAccM: 5,
    vAccM: 5,
  })),
);

async function launchSimulator(entries = new Map(), fixes = []) {
  const storage = {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => entries.set(key, value),
  };
  const store = createSimulatorStore(storage, START_TIME_MS);
  const device = createSimulatedDevice(store);
  const player = new TrackPlayer(store, device);
  player.restoreTrack(TRACK);
  device.services.location.setFixListener(async (batch) => void fixes.push(...batch));
  await device.services.location.setMode('background');
  return { device, player, fixes, reloadPage: () => launchSimulator(entries, fixes) };
}

describe('TrackPlayer', () => {
  it('delivers each fix once, in order and never from the future, across any steps and reloads', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(fc.nat(2000), fc.boolean())), async (steps) => {
        let simulator = await launchSimulator();
        simulator.player.play();
        for (const [realMs, shouldReload] of [...steps, [5000, false]]) {
          if (shouldReload) simulator = await simulator.reloadPage();
          await simulator.player.followRealTime(realMs);
          expect(simulator.fixes.at(-1)?.timestamp ?? 0).toBeLessThanOrEqual(
            simulator.device.services.clock.getNowMs(),
          );
        }
        const { fixes } = simulator;
        expect(fixes.filter((fix) => fix.speedMps > 0).map((fix) => fix.lat)).toEqual(
          TRACK.fixes.map((fix) => fix.lat),
        );
        expect(
          fixes.every((fix, index) => fix.timestamp > (fixes[index - 1]?.timestamp ?? START_TIME_MS)),
        ).toBe(true);
      }),
    ));

  it('stands at the last position after the track, and at the first position of the next track', async () => {
    const { player, fixes } = await launchSimulator();
    player.play();
    await player.followRealTime(20_000);
    expect(player.getPlaybackState().status).toBe('standing');
    expect(fixes.at(-1)).toMatchObject({ lat: 49, speedMps: 0 });
    player.loadTrack(TRACK);
    await player.followRealTime(1000);
    expect(fixes.at(-1)).toMatchObject({ lat: 0, speedMps: 0, timestamp: START_TIME_MS + 401_000 });
  });

  it('advances by exactly the given time without a track, and then stays paused', async () => {
    const { device, player, fixes } = await launchSimulator();
    player.restoreTrack(null);
    await player.advance(600_500);
    await player.followRealTime(1000);
    expect([device.services.clock.getNowMs() - START_TIME_MS, fixes.length]).toEqual([600_500, 600]);
  });

  it('delivers nothing for skipped time or during GPS loss, and degrades the accuracy on request', async () => {
    const { device, player, fixes } = await launchSimulator();
    player.skipTime(60_000);
    device.setSwitches({ isGpsLost: true });
    await player.advance(2000);
    expect(fixes).toEqual([]);
    device.setSwitches({ isGpsLost: false, isAccuracyPoor: true });
    await player.advance(1000);
    expect(fixes).toMatchObject([{ lat: 1, hAccM: 120 }]);
  });

  it('keeps an access that the app has requested across a reload', async () => {
    const { device, reloadPage } = await launchSimulator();
    device.setSwitches({ locationAccess: 'undetermined' });
    await device.services.location.requestAccess();
    expect(await (await reloadPage()).device.services.location.getAccess()).toBe('granted');
  });

  it('refuses to move the clock backwards', async () => {
    await expect((await launchSimulator()).player.advance(-1)).rejects.toThrow('simulatedMs');
  });
});
