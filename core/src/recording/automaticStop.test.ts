import { getDestination } from '@chockmark/core/geo/position';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { SCENARIO_CONTEXT, startReplay } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, driveTo, flyLeg } from '@chockmark/test/scenarios/scenarios';

import { replayFixes } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T08:00:00Z');

/** Returns `fixes`, followed by one at the last position every 30 s for 4 hours. */
function appendRest(fixes, changes = {}) {
  const lastFix = { ...fixes.at(-1), speedMps: 0, ...changes };
  const createFix = (_, index) => ({ ...lastFix, timestamp: lastFix.timestamp + (index + 1) * 30_000 });
  return [...fixes, ...Array.from({ length: 480 }, createFix)];
}

describe('the automatic stop', () => {
  it.each([
    ['at the aircraft', (day) => appendRest(day.fixes)],
    ['indoors', (day) => appendRest(day.fixes, { hAccM: 65 })],
    [
      'after the drive home',
      (day) => appendRest(driveTo(day, getDestination(EDMQ, 0, 15), 40).stopFor(30).fixes),
    ],
  ])('comes 3 hours after block-on with the phone %s', (_, continueDay) => {
    const day = flyLeg(createParkedAircraft({ startTimeMs }), EDMQ, 600);
    const { blockOnMs } = day.buildScenario();
    const { flights, stoppedAtMs } = replayFixes(continueDay(day), SCENARIO_CONTEXT);

    expect(flights).toMatchObject([{ reviewReasons: [] }]);
    expect(Math.abs(stoppedAtMs - blockOnMs - 3 * MS_PER_HOUR)).toBeLessThan(MS_PER_MINUTE);
  });

  it('spares a wait of 150 minutes after a drive that paused at another airfield', () => {
    const day = createParkedAircraft({ startTimeMs, departure: { ...EDMA, ...getDestination(EDMQ, 0, 8) } });
    driveTo(driveTo(day, EDMQ, 35).stopFor(300), EDMA, 35).stopFor(9000);

    expect(replayFixes(flyLeg(day, EDMQ).fixes, SCENARIO_CONTEXT)).toMatchObject({
      stoppedAtMs: null,
      flights: [{ depIdent: 'EDMA', reviewReasons: [] }],
    });
  });

  it('needs a fix that shows the phone on the ground', () => {
    const { fixes } = flyLeg(createParkedAircraft({ startTimeMs }), EDMQ);
    const replay = startReplay(fixes);
    replay.applyAction({ type: 'tick' }, startTimeMs + MS_PER_DAY);

    expect(replay.recording.isStopped).toBe(false);
    expect(replayFixes(appendRest(fixes, { hAccM: 3000 }), SCENARIO_CONTEXT).stoppedAtMs).toBeNull();
  });
});
