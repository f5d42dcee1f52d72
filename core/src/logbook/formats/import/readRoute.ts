import { isPlaceholderIdent, normalizeIdent } from '@chockmark/core/airfields/airfield';
import type { Flight } from '@chockmark/core/logbook/flight';

import { normalizeCell } from './cellValues';
import type { RowReader } from './rowReader';

type Route = Pick<Flight, 'depIdent' | 'depName' | 'arrIdent' | 'arrName' | 'viaIdents'>;

export const LOCAL_FLIGHT_PATTERN = /^(?:local|lcl|lokal)$/i;
/** Words of a route that name no location. */
const ROUTE_FILLER_PATTERN = /^(?:local|lcl|lokal|dct|direct|to|via)$/i;
/** Matches a database code such as `FR-0329`, whose hyphen is no separator. */
const DATABASE_IDENT_PATTERN = /^[a-z]{2}-\d{4,5}$/i;
/** A spreadsheet interprets a code such as `3E8` as a number, and saves it as `3.00E+08`. */
const NUMERIC_IDENT_PATTERN = /^(\d)[.,]00E\+0(\d)$/;

/** Returns the code in `EDMA`, `edma.`, `3O8` or `FR-0329`, and null for `Augsburg` or `North Farm`. */
function parseIdent(text: string): string | null {
  const code = normalizeCell(text.replace(NUMERIC_IDENT_PATTERN, '$1E$2')).replace(/\.$/, '');
  if (!/^[a-z0-9][a-z0-9-]{1,7}$/i.test(code) || isPlaceholderIdent(code)) return null;
  const ident = normalizeIdent(code);
  return code.length <= 4 || code === ident || /\d/.test(code) ? ident : null;
}

/** Also reads `EDOI Bienenfarm` and `Augsburg (EDMA)`. `statedName` marks an equal `text` as a name. */
function parseLocation(text: string, statedName: string): { ident: string | null; name: string | null } {
  const ident = text === statedName ? null : parseIdent(text);
  if (ident !== null || text === statedName || isPlaceholderIdent(text))
    return { ident, name: statedName || null };
  const match = /[a-z]/.test(text) ? /^([A-Z]{4})[\s,-]+|[\s,(-]{1,3}([A-Z]{4})\)?$/.exec(text) : null;
  if (!match) return { ident: null, name: text || statedName };
  return { ident: match[1] ?? match[2] ?? null, name: statedName || text.replace(match[0], '') };
}

function splitWords(text: string): string[] {
  if (text === '') return [];
  return text
    .split(/[\s,;>→–—/]/)
    .flatMap((word) => (DATABASE_IDENT_PATTERN.test(word) ? word : word.split('-')))
    .filter(Boolean);
}

/** Navaids have two or three letters, and reporting points five or more. */
function isWaypoint(word = ''): boolean {
  return /^(?:[a-z]{2,3}|[a-z]{5,})$/i.test(word);
}

/**
 * Distinguishes airfields from airways, navaids and procedures by their form. North American codes share
 * theirs with navaids (`LBX`) and airways (`T74`), so the flight's end points and the adjacent words decide.
 */
function isAirfieldWord(words: readonly string[], index: number, endPoints: readonly string[]): boolean {
  const word = words[index] ?? '';
  if (/^[a-z]{3}$/i.test(word))
    return (
      endPoints.some((endPoint) => endPoint.length === 3) &&
      !endPoints.some((endPoint) => /^[a-z]{4}$/i.test(endPoint))
    );
  if (/^[a-z]{1,2}\d+$/i.test(word)) {
    return (
      /^(?:[^vjq]|[a-z]{2})\d\d$/i.test(word) &&
      endPoints.some((endPoint) => /^[kpc]|^...$|\d/i.test(endPoint)) &&
      (endPoints.every((endPoint) => endPoint.length === 3) ||
        !isWaypoint(words[index - 1]) ||
        !isWaypoint(words[index + 1]))
    );
  }
  return /^\w{3,4}$/.test(word) || DATABASE_IDENT_PATTERN.test(word);
}

/** Removes one repetition of the departure from the start of `words`, and of the arrival from their end. */
function removeEndPoints(words: readonly string[], fromText: string, toText: string): string[] {
  const delimitWords = (sequence: readonly string[]): string => ` ${sequence.join(' ').toUpperCase()} `;
  const fromWords = splitWords(fromText);
  const toWords = splitWords(toText);
  const startIndex = delimitWords(words).startsWith(delimitWords(fromWords)) ? fromWords.length : 0;
  const endCount = delimitWords(words).endsWith(delimitWords(toWords)) ? toWords.length : 0;
  return words.slice(startIndex, words.length - endCount).filter((word) => !isPlaceholderIdent(word));
}

/** Returns the first and last location of `EDMA EDML` or `North Farm - Old Sarum`. */
function getEndPoints(routeText: string, words: readonly string[]): [string, string] {
  const names = routeText.split(/ (?:[-–—>→]|->|to) /);
  const locations = names.length > 1 && /[a-z]{3}/.test(routeText) ? names : words;
  return [locations[0] ?? '', locations.at(-1) ?? ''];
}

/** Chockmark writes an airfield without a code by name, and then lists the whole route's database keys. */
function readKeyedRoute(row: RowReader, keysText: string): Route {
  const idents = splitWords(keysText).map(parseIdent);
  row.discardCells('departure', 'arrival', 'via');
  return {
    depIdent: idents[0] ?? null,
    depName: row.getText('departureName') || null,
    arrIdent: idents.at(-1) ?? null,
    arrName: row.getText('arrivalName') || null,
    viaIdents: idents.slice(1, -1).filter((ident) => ident !== null),
  };
}

/** The route supplies the end points if their own cells are empty. It is retained if it names more than airfields. */
export function readRoute(row: RowReader): Route {
  const keysText = row.getText('airfieldKeys');
  if (keysText !== '') return readKeyedRoute(row, keysText);
  const routeText = row.getText('route');
  const allWords = splitWords(routeText);
  const words = allWords.filter((word) => !ROUTE_FILLER_PATTERN.test(word));
  let [fromText, toText] = [row.getText('departure'), row.getText('arrival')];
  if (fromText + toText === '') [fromText, toText] = getEndPoints(routeText, words);
  if (LOCAL_FLIGHT_PATTERN.test(toText)) toText = fromText || toText;

  const intermediateWords = words.length > 0 ? removeEndPoints(words, fromText, toText) : [];
  const airfieldWords = intermediateWords.filter((_, index) =>
    isAirfieldWord(intermediateWords, index, [fromText, toText]),
  );
  const viaWords = splitWords(row.getText('via'));
  const viaIdents = (viaWords.length > 0 ? viaWords : airfieldWords).flatMap(
    (word) => parseIdent(word) ?? [],
  );
  const hasProse = words.length < allWords.length || /[a-z]{3}/.test(routeText);
  if (hasProse || viaIdents.length !== intermediateWords.length) row.retainCells('route');
  if (viaIdents.length < viaWords.length) row.retainCells('via');

  const { ident: depIdent, name: depName } = parseLocation(fromText, row.getText('departureName'));
  const { ident: arrIdent, name: arrName } = parseLocation(toText, row.getText('arrivalName'));
  return { depIdent, depName, arrIdent, arrName, viaIdents };
}
