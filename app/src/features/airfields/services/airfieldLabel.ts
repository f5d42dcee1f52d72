import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';

/** Returns `EDMA Augsburg`. */
export function getAirfieldLabel({ ident, name }: Airfield): string {
  return `${ident} ${getShortAirfieldName(name)}`;
}
