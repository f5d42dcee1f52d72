import { normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import type { Flight, GroundPosition } from '@chockmark/core/logbook/flight';
import { foldText } from '@chockmark/core/text/foldText';

/** Ignores case, accents and the hyphen of a tail number. */
function normalizeSearchText(text: string): string {
  return foldText(text).replace(/-/g, '');
}

/** Returns a predicate for entries whose tail number or airfields (code, name, town) contain every word of `query`. */
export function createFlightMatcher(
  query: string,
  { findByIdent }: Pick<AirfieldIndex, 'findByIdent'>,
): (flight: Flight) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  const airfieldTexts = new Map<string, string>();

  function getAirfieldText(ident: string | null, position: GroundPosition | null): string {
    if (ident === null) return '';
    let text = airfieldTexts.get(ident);
    if (text === undefined) {
      const airfield = findByIdent(ident, position ?? undefined);
      text = normalizeSearchText([ident, airfield?.name, airfield?.town].join(' '));
      airfieldTexts.set(ident, text);
    }
    return text;
  }

  return (flight) => {
    const text = [
      normalizeSearchText([normalizeTailNumber(flight.tailNumber), flight.depName, flight.arrName].join(' ')),
      getAirfieldText(flight.depIdent, flight.depPosition),
      getAirfieldText(flight.arrIdent, flight.arrPosition),
      ...flight.viaIdents.map((ident) => getAirfieldText(ident, flight.depPosition)),
    ].join(' ');
    return words.every((word) => text.includes(word));
  };
}
