import { groupItems } from '@chockmark/core/groupItems';
import { z } from 'zod';

import type { Runway } from './airfield';
import { csvText, parseCsvRecords } from './ourAirportsCsv';

const rowSchema = z.object({
  airport_ident: csvText,
  length_ft: csvText,
  surface: csvText,
  closed: csvText,
  le_ident: csvText,
  he_ident: csvText,
});
type Row = z.infer<typeof rowSchema>;

/** A shorter "runway" is a helipad or an input error. */
const MIN_LENGTH_FT = 300;

/** The source is free text. Single letters are left unknown, because they differ by country. */
const SURFACE_PATTERNS: Record<string, RegExp> = {
  asphalt: /\b(?:asp|asf|bit|tar|mac)/i,
  concrete: /\b(?:con\b|conc|cement)/i,
  paved: /\b(?:paved|pem|per|cop|sealed)\b/i,
  grass: /\b(?:turf|gras|grs|sod|herb)/i,
  gravel: /\b(?:grav|grv|gvl|piç|crushed|cor\b|coral)/i,
  earth: /\b(?:dirt|earth|gre\b|cla|soil|ter\b|terra|ground|lat\b|laterite|silt)/i,
  sand: /\bsand?\b/i,
  snow: /\b(?:sno|ice\b)/i,
};

/** Returns the first-named material of `text`: `TURF-GRVL` gives `grass`. */
function parseSurface(text: string): string | null {
  const [firstMatch] = Object.entries(SURFACE_PATTERNS)
    .map(([surface, pattern]) => ({ surface, offset: text.search(pattern) }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset);
  return firstMatch?.surface ?? null;
}

/** Returns `07`, `07L` or a compass direction such as `NE`, and null for any other `text`. */
function parseRunwayEnd(text: string): string | null {
  if (/^[NESW]{1,3}$/.test(text)) return text;
  const [, digits, side = ''] = /^(\d\d?)(?:([LCR])|\D*)$/.exec(text) ?? [];
  return digits && Number(digits) >= 1 && Number(digits) <= 36 ? digits.padStart(2, '0') + side : null;
}

function isUsableRunway({ closed, le_ident, length_ft, surface }: Row): boolean {
  const isHelipad = /^H|\dH$/.test(le_ident) || (Number(length_ft) > 0 && Number(length_ft) < MIN_LENGTH_FT);
  return closed !== '1' && !isHelipad && !/^wat/i.test(surface);
}

function convertRow(row: Row): Omit<Runway, 'otherDesignators'> {
  return {
    designator: [row.le_ident, row.he_ident].flatMap((end) => parseRunwayEnd(end) ?? []).join('/') || null,
    lengthFt: Number(row.length_ft) || null,
    surface: parseSurface(row.surface),
  };
}

/** Returns the longest open land runway of each airport in OurAirports' `runways.csv`, by the airport's key. */
export function parseLongestRunways(csv: string): Map<string, Runway> {
  const runways = new Map<string, Runway>();
  const usableRows = parseCsvRecords(csv, rowSchema).filter(isUsableRunway);
  for (const [key, rows] of groupItems(usableRows, (row) => row.airport_ident)) {
    const [longestRunway, ...otherRunways] = rows
      .map(convertRow)
      .filter((runway) => Object.values(runway).some(Boolean))
      .sort((first, second) => (second.lengthFt ?? 0) - (first.lengthFt ?? 0));
    const otherDesignators = otherRunways.flatMap(({ designator }) => designator ?? []);
    if (longestRunway) runways.set(key, { ...longestRunway, otherDesignators });
  }
  return runways;
}
