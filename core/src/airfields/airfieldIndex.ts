import { getDistanceNm, type Position } from '@chockmark/core/geo/position';
import { foldText } from '@chockmark/core/text/foldText';

import { type Airfield, type FindNearestAirfields, type NearbyAirfield, normalizeIdent } from './airfield';
import type { AirfieldData } from './airfieldData';
import { AirfieldTable } from './airfieldTable';
import { containsPatterns, createSearchLine, getRankedPatterns, getSearchWords } from './searchText';

/** Queries over the bundled and the user's airfields. The functions can be passed on without binding. */
export interface AirfieldIndex {
  findNearest: FindNearestAirfields;
  /**
   * Returns the airfield with the code `ident`, in any case; local and IATA codes count too (`PAO` gives
   * KPAO). Codes are not unique: the match closest to `near` is returned. Without `near`, a user airfield
   * is preferred, then the largest one.
   */
  findByIdent: (ident: string, near?: Position) => Airfield | null;
  /**
   * Returns airfields whose code, name or town contain every word of `query`, ignoring case and accents.
   * Exact codes rank first, then whole words, word starts and other substrings; within a rank, a code or
   * name that starts with the query comes first, then user airfields, then larger airfields.
   */
  search: (query: string, maxCount: number) => Airfield[];
  /** Returns the line that `search` matches for `airfield`, which includes its local names. */
  getSearchLine: (airfield: Airfield) => string;
}

const tablesByData = new WeakMap<AirfieldData, AirfieldTable>();

function getTable(data: AirfieldData): AirfieldTable {
  const table = tablesByData.get(data) ?? new AirfieldTable(data);
  tablesByData.set(data, table);
  return table;
}

function sortByDistance(airfields: readonly Airfield[], position: Position): NearbyAirfield[] {
  return airfields
    .map((airfield) => ({ airfield, distanceNm: getDistanceNm(position, airfield) }))
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

/** Moves the airfields whose ident or name starts with `prefix` to the front. */
function sortByPrefix(airfields: readonly Airfield[], prefix: string): Set<Airfield> {
  const leadingAirfields = airfields.filter(
    ({ ident, name }) => ident.toLowerCase().startsWith(prefix) || foldText(name).startsWith(prefix),
  );
  return new Set([...leadingAirfields, ...airfields]);
}

function createUserSearchLine({ ident, name, town }: Airfield): string {
  return createSearchLine(getSearchWords(`${ident} ${name} ${town}`));
}

/** `data` is decoded once, so a further call with other `userAirfields` costs only their preparation. */
export function createAirfieldIndex(data: AirfieldData, userAirfields: readonly Airfield[]): AirfieldIndex {
  const table = getTable(data);
  const userSearchLines = userAirfields.map(createUserSearchLine);

  function findAllByIdent(ident: string): Airfield[] {
    const code = normalizeIdent(ident);
    return userAirfields.filter((airfield) => airfield.ident === code).concat(table.findByCode(code));
  }

  function findUserAirfields(patterns: readonly string[]): Airfield[] {
    return userAirfields.filter((_, index) => containsPatterns(userSearchLines[index] ?? '', patterns));
  }

  return {
    findNearest(position, maxCount, maxDistanceNm = Infinity) {
      const candidates = userAirfields.concat(table.findNearestCandidates(position, maxCount));
      return sortByDistance(candidates, position).filter(
        ({ distanceNm }, index) => index < maxCount && distanceNm <= maxDistanceNm,
      );
    },

    findByIdent(ident, near) {
      const matches = findAllByIdent(ident);
      return (near && matches.length > 1 ? sortByDistance(matches, near)[0]?.airfield : matches[0]) ?? null;
    },

    getSearchLine: (airfield) => table.findSearchLine(airfield) ?? createUserSearchLine(airfield),

    search(query, maxCount) {
      const results = new Set(findAllByIdent(query));
      const words = getSearchWords(query);
      const rankedPatterns = getRankedPatterns(words);
      const bundledMatches = table.findByPatterns(rankedPatterns, maxCount);
      for (const [rank, patterns] of rankedPatterns.entries()) {
        if (results.size >= maxCount) break;
        const matches = findUserAirfields(patterns).concat(bundledMatches[rank] ?? []);
        for (const airfield of sortByPrefix(matches, words[0] ?? '')) results.add(airfield);
      }
      return [...results].slice(0, maxCount);
    },
  };
}
