import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import {
  ADJUSTABLE_THRESHOLDS,
  DEFAULT_DETECTION_SETTINGS,
  resolveDetectionSettings,
} from './detectionSettings';

describe('resolveDetectionSettings', () => {
  it('ignores unknown names, fixed thresholds and non-finite values', () => {
    expect(resolveDetectionSettings({ unknown: 1, taxiSpeedKt: 99, takeOffSpeedKt: NaN })).toEqual(
      DEFAULT_DETECTION_SETTINGS,
    );
  });

  it('clamps values and keeps the landing speed below the take-off speed', () => {
    expect(
      resolveDetectionSettings({ takeOffSpeedKt: 0, landingSpeedKt: 45, cruiseHeightFt: 1e6 }),
    ).toMatchObject({
      takeOffSpeedKt: 25,
      landingSpeedKt: 20,
      cruiseHeightFt: 5000,
    });
  });

  it.each(ADJUSTABLE_THRESHOLDS)('can step $name to its default and maximum', ({ name, min, max, step }) => {
    expect([(DEFAULT_DETECTION_SETTINGS[name] - min) % step, (max - min) % step]).toEqual([0, 0]);
  });

  it('yields settings that log an ordinary flight, for any overrides', () => {
    const { fixes } = createCircuitScenario({ startTimeMs: 0, touchAndGoCount: 1 });
    const context = createScenarioContext({ EDMA });
    const overrides = fc.record(
      Object.fromEntries(ADJUSTABLE_THRESHOLDS.map(({ name, max }) => [name, fc.nat(max + 10)])),
    );
    fc.assert(
      fc.property(overrides, (values) => {
        const { flights } = replayFixes(fixes, { ...context, settings: resolveDetectionSettings(values) });

        expect(flights).toMatchObject([{ landingCount: 2, reviewReasons: [] }]);
      }),
      { numRuns: 30 },
    );
  });
});
