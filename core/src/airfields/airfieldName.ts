/** Military designations such as "Air Base" are not listed, because they matter to a pilot who diverts. */
const GENERIC_SUFFIX = / (?:(?:international|regional|municipal) )?(?:airport|airfield|airstrip|aerodrome)$/i;

/** Returns `name` without its generic suffix: `Augsburg Airport` gives `Augsburg`. */
export function getShortAirfieldName(name: string): string {
  return name.replace(GENERIC_SUFFIX, '');
}
