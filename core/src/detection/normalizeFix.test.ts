import { TrackBuilder } from '@chockmark/test/scenarios/trackBuilder';

import { normalizeFix } from './normalizeFix';

const { fixes } = new TrackBuilder({ lat: 48, lon: 11, timeMs: 0, altitudeFt: 3000, speedKt: 90 }).moveFor(
  40,
);

function normalizeFixes(input) {
  return input.reduce((samples, fix) => [...samples, normalizeFix(samples, fix)].filter(Boolean), []);
}

const normalizeLastFix = (fields) =>
  normalizeFix(normalizeFixes(fixes.slice(0, -1)), { ...fixes.at(-1), ...fields });

describe('normalizeFix', () => {
  it.each([null, -1, 0, NaN])('derives the speed from positions when speedMps is %s', (speedMps) => {
    expect(normalizeLastFix({ speedMps }).speedKt).toBeCloseTo(90, 0);
  });

  it.each([{ altitudeM: null }, { altitudeM: 0 }, { altitudeM: NaN }, { altitudeM: 1000 }, { vAccM: -1 }])(
    'discards the altitude for %j',
    (fields) => {
      expect(normalizeLastFix(fields)).toMatchObject({ altitudeFt: null, speedKt: 90 });
    },
  );

  it('accepts an altitude step that persists', () => {
    const samples = normalizeFixes(
      fixes.map((fix, index) => (index > 20 ? { ...fix, altitudeM: 1219.2 } : fix)),
    );

    expect(samples.slice(-3).map(({ altitudeFt }) => altitudeFt)).toEqual([4000, 4000, 4000]);
  });

  it.each([{ hAccM: 51 }, { hAccM: -1 }, { timestamp: 39_000 }])('drops a fix with %j', (fields) => {
    expect(normalizeLastFix(fields)).toBeNull();
  });
});
