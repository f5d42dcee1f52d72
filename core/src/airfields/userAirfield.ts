import { InputError } from '@chockmark/core/errors';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { parseDecimal } from '@chockmark/core/time/parseNumber';
import { z } from 'zod';

import { type Airfield, isPlaceholderIdent, normalizeIdent } from './airfield';
import type { AirfieldIndex } from './airfieldIndex';
import { parseCoordinate, roundCoordinate } from './coordinate';

export type UserAirfieldFields = Pick<Airfield, 'ident' | 'name' | 'lat' | 'lon' | 'elevationFt'>;
export type UserAirfieldForm = Record<keyof UserAirfieldFields, string>;

export const MAX_AIRFIELD_NAME_LENGTH = 80;

const MIN_ELEVATION_FT = -1500;
const MAX_ELEVATION_FT = 20_000;
const ELEVATION_PATTERN = /^([+−–-]?)([\d.,’' ]*\d) ?(ft|feet|['’′]|m)?$/;

function parseIdent(text: string): string {
  const ident = normalizeIdent(text);
  if (!/^[A-Z0-9]{3,6}$/.test(ident)) throw new InputError('Enter a code of 3 to 6 letters or digits.');
  if (isPlaceholderIdent(ident)) {
    throw new InputError(`${ident} is reserved for flight plans. Choose a code of your own.`);
  }
  return ident;
}

function parseName(text: string): string {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name === '') throw new InputError('Enter the name of the airfield.');
  if (name.length > MAX_AIRFIELD_NAME_LENGTH) {
    throw new InputError(`Shorten the name to ${MAX_AIRFIELD_NAME_LENGTH} characters.`);
  }
  return name;
}

function parseElevationFt(text: string): number | null {
  if (text.trim() === '') return null;
  const [, sign, digits = '', unit] = ELEVATION_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  // No elevation is given in thousandths, so the separator in `1,487` and `1.487` groups thousands.
  const magnitude = parseDecimal(digits.trim().replace(/^([1-9]\d?)[.,](\d{3})$/, '$1$2'));
  if (magnitude === null) throw new InputError('Enter the elevation in feet, like 1487, or leave it empty.');
  const magnitudeFt = Math.round(unit === 'm' ? magnitude / METERS_PER_FOOT : magnitude);
  const elevationFt = sign && sign !== '+' ? 0 - magnitudeFt : magnitudeFt;
  if (elevationFt < MIN_ELEVATION_FT || elevationFt > MAX_ELEVATION_FT) {
    throw new InputError(`The elevation must be between ${MIN_ELEVATION_FT} and ${MAX_ELEVATION_FT} ft.`);
  }
  return elevationFt;
}

/** Returns a schema that applies `parseText` and reports its InputError as the issue of the field. */
function createFieldSchema<Value>(parseText: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  });
}

/** The ident must be unused, except by the airfield with the id `editedAirfieldId`. */
export function createUserAirfieldFormSchema(
  findByIdent: AirfieldIndex['findByIdent'],
  editedAirfieldId?: string,
): z.ZodType<UserAirfieldFields, UserAirfieldForm> {
  function parseUniqueIdent(text: string): string {
    const ident = parseIdent(text);
    const existingAirfield = findByIdent(ident);
    if (existingAirfield && existingAirfield.id !== editedAirfieldId) {
      throw new InputError(`${ident} is already the code of ${existingAirfield.name}.`);
    }
    return ident;
  }

  return z.object({
    ident: createFieldSchema(parseUniqueIdent),
    name: createFieldSchema(parseName),
    lat: createFieldSchema((text) => parseCoordinate(text, 'latitude')),
    lon: createFieldSchema((text) => parseCoordinate(text, 'longitude')),
    elevationFt: createFieldSchema(parseElevationFt),
  });
}

/** Returns the initial form text: empty, or from an edited airfield or the position of a landing. */
export function createUserAirfieldForm(fields: Partial<UserAirfieldFields> = {}): UserAirfieldForm {
  const { ident = '', name = '', lat, lon, elevationFt = null } = fields;
  return {
    ident,
    name,
    lat: lat === undefined ? '' : String(roundCoordinate(lat)),
    lon: lon === undefined ? '' : String(roundCoordinate(lon)),
    elevationFt: elevationFt === null ? '' : String(Math.round(elevationFt)),
  };
}

export function createUserAirfield(id: string, fields: UserAirfieldFields): Airfield {
  return { ...fields, id, town: '', country: '', size: 'small', userAdded: true };
}
