import { type Aircraft, normalizeTailNumber } from './aircraft';

/**
 * Returns the aircraft whose tail number or type contains `query`, sorted by tail number with
 * `preferredIds` first. Case, spaces and hyphens are ignored.
 */
export function searchAircraft(
  aircraftList: readonly Aircraft[],
  query: string,
  preferredIds: ReadonlySet<string>,
): Aircraft[] {
  const key = normalizeTailNumber(query);
  return aircraftList
    .filter(({ tailNumber, type }) =>
      [tailNumber, type].some((text) => normalizeTailNumber(text).includes(key)),
    )
    .sort(
      (first, second) =>
        Number(preferredIds.has(second.id)) - Number(preferredIds.has(first.id)) ||
        (first.tailNumber < second.tailNumber ? -1 : 1),
    );
}
