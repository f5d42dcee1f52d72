import namesByPrefix from '@chockmark/core/assets/generated/airfieldNames.json';

import { type Airfield, isDatabaseKey } from './airfield';

/** Military designations such as "Air Base" are not listed, because they matter to a pilot who diverts. */
const GENERIC_SUFFIX = / (?:(?:international|regional|municipal) )?(?:airport|airfield|airstrip|aerodrome)$/i;

/** Lines of `key|name`, each between line breaks, grouped by the country prefix of the key. */
type PackedNames = Partial<Record<string, string>>;

/** Separate from the airfield table, so that the log and its exports never wait for the table. */
const BUNDLED_NAMES: PackedNames = namesByPrefix;

function getKeyPrefix(key: string): string {
  return key.slice(0, key.indexOf('-'));
}

/** Returns `name` without its generic suffix: `Augsburg Airport` gives `Augsburg`. */
export function getShortAirfieldName(name: string): string {
  return name.replace(GENERIC_SUFFIX, '');
}

/** Packs the names of those `airfields` that have only a database key, for `formatIdent`. */
export function packAirfieldNames(airfields: readonly Airfield[]): PackedNames {
  const names: PackedNames = {};
  for (const { ident, name } of airfields.filter((airfield) => isDatabaseKey(airfield.ident))) {
    const prefix = getKeyPrefix(ident);
    names[prefix] = `${names[prefix] ?? '\n'}${ident}|${getShortAirfieldName(name)}\n`;
  }
  return names;
}

/** Returns `ident` as it is shown and printed: `EDMA` unchanged, but the airfield's name for a known database key. */
export function formatIdent(ident: string): string {
  const lines = isDatabaseKey(ident) ? BUNDLED_NAMES[getKeyPrefix(ident)] : undefined;
  if (lines === undefined) return ident;
  const lineStart = `\n${ident}|`;
  const offset = lines.indexOf(lineStart);
  return offset < 0 ? ident : lines.slice(offset + lineStart.length, lines.indexOf('\n', offset + 1));
}

/** Returns the code that pilots know `airfield` by, or null if it has only a database key. */
export function getAirfieldCode({ ident }: Airfield): string | null {
  return isDatabaseKey(ident) ? null : ident;
}

/** Returns `EDMA Augsburg`, or the name alone if `airfield` has no code. */
export function getAirfieldLabel(airfield: Airfield): string {
  return [getAirfieldCode(airfield), getShortAirfieldName(airfield.name)].filter(Boolean).join(' ');
}
