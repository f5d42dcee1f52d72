import { findNonProductionSources } from './bundleSources';

describe('findNonProductionSources', () => {
  it('accepts app, core and library sources, also in a library directory named dev', () => {
    const sources = ['/app/index.ts', '/core/src/geo/fix.ts', '/node_modules/expo/src/dev/index.ts'];
    expect(findNonProductionSources(sources)).toEqual([]);
  });

  it.each([
    '/dev/testCredentials.ts',
    '/test/fakes/manualClock.ts',
    '/node_modules/@chockmark/test/fakes/manualClock.ts',
    '/server/src/main.ts',
    '/app/src/storage/database.test.ts',
  ])('reports %s', (source) => {
    expect(findNonProductionSources(['/app/index.ts', source])).toEqual([source]);
  });

  it('throws if the paths have an unknown format', () => {
    expect(() => findNonProductionSources(['index.ts', '../dev/index.ts'])).toThrow('/app/index.ts');
  });
});
