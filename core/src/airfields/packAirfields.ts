import Flatbush from 'flatbush';

import type { Airfield } from './airfield';
import { type AirfieldData, CODE_WIDTH, encodeAirfieldRow } from './airfieldData';
import { createSearchLine, getSearchWords } from './searchText';

export interface SourceAirfield extends Airfield {
  /** Other codes that identify the airfield, such as `PAO` for `KPAO`. */
  aliases?: string[];
  /** Other names that the search matches, such as `München` for Munich. */
  keywords?: string;
}

const IATA_CODE_LENGTH = 3;
const MAX_ROW_COUNT = 2 ** 16;
/** A query evaluates every child of a node, so nodes smaller than flatbush's default of 16 are faster. */
const SPATIAL_NODE_SIZE = 6;

function packSpatialIndex(airfields: readonly Airfield[]): ArrayBufferLike {
  // flatbush rejects an empty index.
  if (airfields.length === 0) return new ArrayBuffer(0);
  // Single precision halves the time to decode the index.
  const spatialIndex = new Flatbush(airfields.length, SPATIAL_NODE_SIZE, Float32Array);
  for (const { lat, lon } of airfields) spatialIndex.add(lon, lat);
  spatialIndex.finish();
  return spatialIndex.data;
}

function packCodes(airfields: readonly SourceAirfield[]): Pick<AirfieldData, 'codes' | 'codeRowIndexes'> {
  const entries = airfields.flatMap(({ ident, aliases = [], size }, rowIndex) =>
    [ident, ...aliases].map((code) => {
      if (code.length > CODE_WIDTH) {
        throw new RangeError(`code must have at most ${CODE_WIDTH} characters, got "${code}"`);
      }
      // LAX means Los Angeles, not the airstrip with that local code. Other aliases may be obsolete codes.
      const isPreferred = code === ident || (code.length === IATA_CODE_LENGTH && size !== 'small');
      return { code: code.padEnd(CODE_WIDTH), rowIndex, isPreferred };
    }),
  );
  entries.sort(
    (first, second) =>
      Number(first.code > second.code) - Number(first.code < second.code) ||
      Number(second.isPreferred) - Number(first.isPreferred),
  );
  return {
    codes: entries.map(({ code }) => code).join(''),
    codeRowIndexes: Uint16Array.from(entries, ({ rowIndex }) => rowIndex),
  };
}

function packSearchText(
  airfields: readonly SourceAirfield[],
): Pick<AirfieldData, 'searchText' | 'searchLineOffsets'> {
  const lineOffsets = new Uint32Array(airfields.length);
  let searchText = '';
  airfields.forEach(({ ident, name, town, keywords = '' }, rowIndex) => {
    const text = `${ident} ${name} ${town} ${keywords}`;
    // Charts spell umlauts with an added e: Muenchen, Zuerich.
    const words = getSearchWords(`${text} ${text.replace(/[äöü]/gi, '$&e')}`);
    lineOffsets[rowIndex] = searchText.length;
    // A single non-ASCII character would make the engine store the whole text with two bytes per character.
    searchText += createSearchLine(words.filter((word) => /^[a-z0-9]+$/.test(word)));
  });
  return { searchText, searchLineOffsets: lineOffsets };
}

/** Packs `airfields` for `createAirfieldIndex`. Their order ranks equally good search results. */
export function packAirfields(airfields: readonly SourceAirfield[]): AirfieldData {
  if (airfields.length > MAX_ROW_COUNT) {
    throw new RangeError(`airfields.length must be at most ${MAX_ROW_COUNT}, got ${airfields.length}`);
  }
  return {
    rows: airfields.map(encodeAirfieldRow),
    spatialIndex: packSpatialIndex(airfields),
    ...packCodes(airfields),
    ...packSearchText(airfields),
  };
}
