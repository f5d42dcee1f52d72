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
export type Airfield = z.infer<typeof airfieldSchema>;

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
