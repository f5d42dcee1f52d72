const PRODUCTION_ENTRY = '/app/index.ts';
/** Source map paths start at the repository root. */
const NON_PRODUCTION_PATTERN =
  /^\/(?:node_modules\/@chockmark\/)?(?:dev|test|server|scripts|bench)\/|^\/(?:app|core)\/.*\.test\.tsx?$/;

/** Returns the `sources` of a source map that must not be in a production bundle. */
export function findNonProductionSources(sources: readonly string[]): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  // Without this, a change of the path format would make every bundle pass.
  if (!paths.includes(PRODUCTION_ENTRY)) {
    throw new Error(
      `sources must include ${PRODUCTION_ENTRY}, got ${paths.length} paths such as ${paths.at(-1)}`,
    );
  }
  return paths.filter((path) => NON_PRODUCTION_PATTERN.test(path));
}
