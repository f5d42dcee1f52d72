import type { Position } from '@chockmark/core/geo/position';
import { z } from 'zod';

export const airfieldSchema = z.object({
  /** Unique key: the OurAirports `ident`, or a generated id for a user airfield. */
  id: z.string().min(1),
  /** The code that pilots use (ICAO, else GPS or local code). It is not unique worldwide. */
  ident: z.string().min(1),
  name: z.string(),
  town: z.string(),
  country: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevationFt: z.number().nullable(),
  size: z.enum(['small', 'medium', 'large']),
  userAdded: z.boolean(),
});

/** A value that the source does not state is null. */
export interface Runway {
  /** Both ends, as `07/25` or `N/S`. */
  designator: string | null;
  lengthFt: number | null;
  /** A lower-case word such as `grass`. */
  surface: string | null;
  /** The designators of the airfield's other open runways. */
  otherDesignators: string[];
}

export interface Airfield extends z.infer<typeof airfieldSchema> {
  /** The longest open runway. Only bundled airfields can have one. */
  runway?: Runway;
}

export interface NearbyAirfield {
  airfield: Airfield;
  distanceNm: number;
}

/** Returns at most `maxCount` airfields within `maxDistanceNm` (default: unlimited) of `position`, nearest first. */
export type FindNearestAirfields = (
  position: Position,
  maxCount: number,
  maxDistanceNm?: number,
) => NearbyAirfield[];

/** Returns the comparison key of a typed or imported airfield code. */
export function normalizeIdent(ident: string): string {
  return ident.trim().toUpperCase();
}

/** True for the flight plan codes that name no airfield: ZZZZ (no code assigned) and AFIL (filed in the air). */
export function isPlaceholderIdent(ident: string): boolean {
  return ['ZZZZ', 'AFIL'].includes(normalizeIdent(ident));
}

/** True for an OurAirports key such as `DE-0235`, which is on no chart. No real code contains a hyphen. */
export function isDatabaseKey(ident: string): boolean {
  return /^[A-Z]{1,2}-/.test(ident);
}
