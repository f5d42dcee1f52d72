import Papa from 'papaparse';
import { z } from 'zod';

import { type Airfield, airfieldSchema, isPlaceholderIdent, normalizeIdent } from './airfield';
import { CODE_WIDTH } from './airfieldData';
import { roundCoordinate } from './coordinate';
import type { SourceAirfield } from './packAirfields';

const text = z.string().transform((value) => value.replace(/\s+/g, ' ').trim());

const rowSchema = z.object({
  ident: text,
  type: text,
  name: text,
  latitude_deg: text,
  longitude_deg: text,
  elevation_ft: text,
  iso_country: text,
  municipality: text,
  scheduled_service: text,
  icao_code: text,
  iata_code: text,
  gps_code: text,
  local_code: text,
  keywords: text,
});
type Row = z.infer<typeof rowSchema>;

const SIZES_BY_TYPE: Record<string, Airfield['size']> = {
  large_airport: 'large',
  medium_airport: 'medium',
  small_airport: 'small',
};
const TYPES_LARGEST_FIRST = Object.keys(SIZES_BY_TYPE);

/** Contributors flag a row for removal by tagging its name, as in `[Duplicate] Midland Airport`. */
const REMOVAL_TAG = /[[(](?:duplicate|deleted?|spam|closed)[\])]/i;

function compareImportance(first: Row, second: Row): number {
  return (
    TYPES_LARGEST_FIRST.indexOf(first.type) - TYPES_LARGEST_FIRST.indexOf(second.type) ||
    Number(second.scheduled_service === 'yes') - Number(first.scheduled_service === 'yes') ||
    Number(second.icao_code !== '') - Number(first.icao_code !== '') ||
    Number(second.gps_code !== '') - Number(first.gps_code !== '')
  );
}

function convertRow(row: Row): SourceAirfield {
  const codes = [row.icao_code, row.gps_code, row.local_code, row.ident, row.iata_code]
    .map(normalizeIdent)
    .filter((code) => code !== '' && code.length <= CODE_WIDTH && !isPlaceholderIdent(code));
  const [ident, ...aliases] = new Set(codes);
  const airfield = airfieldSchema.parse({
    id: row.ident,
    ident,
    name: row.name,
    town: row.municipality,
    country: row.iso_country,
    lat: roundCoordinate(Number.parseFloat(row.latitude_deg)),
    lon: roundCoordinate(Number.parseFloat(row.longitude_deg)),
    elevationFt: row.elevation_ft === '' ? null : Number(row.elevation_ft),
    size: SIZES_BY_TYPE[row.type],
    userAdded: false,
  });
  // Cities are listed under their English names; the keywords of their airports hold the local ones.
  return { ...airfield, aliases, keywords: airfield.size === 'small' ? '' : row.keywords };
}

/** Returns the small, medium and large airfields of OurAirports' `airports.csv`, most important first. */
export function parseOurAirports(csv: string): SourceAirfield[] {
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  const [error] = errors;
  if (error) throw new SyntaxError(`csv is malformed in row ${error.row}: ${error.message}`);
  return data
    .map((row) => rowSchema.parse(row))
    .filter((row) => TYPES_LARGEST_FIRST.includes(row.type) && !REMOVAL_TAG.test(row.name))
    .sort(compareImportance)
    .map(convertRow);
}
