import type { Airfield } from './airfield';

/** Military designations such as "Air Base" are not listed, because they matter to a pilot who diverts. */
const GENERIC_SUFFIX = / (?:(?:international|regional|municipal) )?(?:airport|airfield|airstrip|aerodrome)$/i;

/** Returns `name` without its generic suffix: `Augsburg Airport` gives `Augsburg`. */
export function getShortAirfieldName(name: string): string {
  return name.replace(GENERIC_SUFFIX, '');
}

/** Returns `EDMA Augsburg`. */
export function getAirfieldLabel({ ident, name }: Airfield): string {
  return `${ident} ${getShortAirfieldName(name)}`;
}
