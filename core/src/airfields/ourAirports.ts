import { z } from 'zod';

import { type Airfield, airfieldSchema, isPlaceholderIdent, normalizeIdent, type Runway } from './airfield';
import { CODE_WIDTH } from './airfieldData';
import { roundCoordinate } from './coordinate';
import { csvText, parseCsvRecords } from './ourAirportsCsv';
import type { SourceAirfield } from './packAirfields';

const rowSchema = z.object({
  ident: csvText,
  type: csvText,
  name: csvText,
  latitude_deg: csvText,
  longitude_deg: csvText,
  elevation_ft: csvText,
  iso_country: csvText,
  municipality: csvText,
  scheduled_service: csvText,
  icao_code: csvText,
  iata_code: csvText,
  gps_code: csvText,
  local_code: csvText,
  keywords: csvText,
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

/** Requires a word after "model", which also occurs in the names of farms. */
const MODEL_FIELD_NAME =
  /\bmodel (?:air(?:field|park|plane|craft)|aero|fly|club)|\bR\/C\b|radio.control|modellflug|a[eé]romod[eé]l/i;

/** True for a field for model aircraft, which the source lists as a small airport. */
export function isModelAircraftField({ name }: Airfield): boolean {
  return MODEL_FIELD_NAME.test(name);
}

function compareImportance(first: Row, second: Row): number {
  return (
    TYPES_LARGEST_FIRST.indexOf(first.type) - TYPES_LARGEST_FIRST.indexOf(second.type) ||
    Number(second.scheduled_service === 'yes') - Number(first.scheduled_service === 'yes') ||
    Number(second.icao_code !== '') - Number(first.icao_code !== '') ||
    Number(second.gps_code !== '') - Number(first.gps_code !== '')
  );
}

function convertRow(row: Row, runway: Runway | undefined): SourceAirfield {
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
  return { ...airfield, runway, aliases, keywords: airfield.size === 'small' ? '' : row.keywords };
}

/** Returns the small, medium and large airfields of OurAirports' `airports.csv`, most important first. */
export function parseOurAirports(csv: string, runwaysByKey: ReadonlyMap<string, Runway>): SourceAirfield[] {
  return parseCsvRecords(csv, rowSchema)
    .filter((row) => TYPES_LARGEST_FIRST.includes(row.type) && !REMOVAL_TAG.test(row.name))
    .sort(compareImportance)
    .map((row) => convertRow(row, runwaysByKey.get(row.ident)));
}
