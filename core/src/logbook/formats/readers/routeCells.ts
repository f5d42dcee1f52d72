import { isPlaceholderIdent, normalizeIdent } from '@chockmark/core/airfields/airfield';
import type { Flight } from '@chockmark/core/logbook/flight';

import { normalizeWidth, type RowReader } from './rowReader';

export type Route = Pick<Flight, 'depIdent' | 'depName' | 'arrIdent' | 'arrName' | 'viaIdents'>;

/** Words of a route that name no airfield. */
const ROUTE_FILLER_PATTERN = /^(?:local|lcl|dct|direct|to|via|-*)$/i;
/** Matches `EDMA-EDDM`, but not a database code such as `FR-0329`. */
const HYPHENATED_ROUTE_PATTERN = /^[a-z0-9]{3,4}-[a-z0-9]{3}/i;

/** A spreadsheet takes a code such as `3E8` for a number, and saves it as `3.00E+08`. */
const NUMERIC_IDENT_PATTERN = /^(\d)[.,]00E\+0(\d)$/;

/** Returns the code in `EDMA`, `edma.`, `3O8` or `FR-0329`, and null for `Augsburg` or `North Farm`. */
function parseIdent(text: string): string | null {
  const code = normalizeWidth(text).replace(/\.$/, '').replace(NUMERIC_IDENT_PATTERN, '$1E$2');
  if (!/^[a-z0-9][a-z0-9-]{1,7}$/i.test(code)) return null;
  const ident = normalizeIdent(code);
  return code.length <= 4 || code === ident || /\d/.test(code) ? ident : null;
}

/** `statedName` marks an equal `text` as a name, even if it looks like a code. */
export function parseLocation(text: string, statedName = ''): { ident: string | null; name: string | null } {
  if (isPlaceholderIdent(text)) return { ident: null, name: statedName || null };
  const ident = text === statedName ? null : parseIdent(text);
  return { ident, name: (ident === null && text) || statedName || null };
}

function splitRoute(text: string): string[] {
  return text
    .split(/[\s,;>→–]|->/)
    .flatMap((word) => (HYPHENATED_ROUTE_PATTERN.test(word) ? word.split('-') : word))
    .filter((word) => !ROUTE_FILLER_PATTERN.test(word));
}

export function parseViaIdents(text: string): string[] {
  return splitRoute(text).flatMap((word) => parseLocation(word).ident ?? []);
}

/** Removes one repetition of the departure from the start of `routeWords`, and of the arrival from their end. */
function removeEndPoints(routeWords: readonly string[], fromText: string, toText: string): string {
  const delimitWords = (words: readonly string[]): string => ` ${words.join(' ').toUpperCase()} `;
  const fromWords = splitRoute(fromText);
  const toWords = splitRoute(toText);
  const startIndex = delimitWords(routeWords).startsWith(delimitWords(fromWords)) ? fromWords.length : 0;
  const endCount = delimitWords(routeWords).endsWith(delimitWords(toWords)) ? toWords.length : 0;
  return routeWords.slice(startIndex, routeWords.length - endCount).join(' ');
}

/** Reads the columns `From`, `To` and `Route`. The route supplies the end points if both others are empty. */
export function readRoute(row: RowReader): Route {
  const routeWords = splitRoute(row.getText('Route'));
  const hasEndPoints = row.getFirstText('From', 'To') !== '';
  const fromText = hasEndPoints ? row.getText('From') : (routeWords[0] ?? '');
  const toText = hasEndPoints ? row.getText('To') : (routeWords.at(-1) ?? '');
  const { ident: depIdent, name: depName } = parseLocation(fromText);
  const { ident: arrIdent, name: arrName } = parseLocation(toText);
  const viaIdents =
    routeWords.length > 0 ? parseViaIdents(removeEndPoints(routeWords, fromText, toText)) : [];
  return { depIdent, depName, arrIdent, arrName, viaIdents };
}
