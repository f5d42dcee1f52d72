import type { Airfield } from './airfield';

/** The packed airfield table. Every index is prebuilt, so loading it neither sorts nor parses a row. */
export interface AirfieldData {
  /** One encoded airfield per row, in descending order of importance. */
  rows: string[];
  /** A flatbush buffer whose item ids are row indexes. */
  spatialIndex: ArrayBufferLike;
  /** Every code of every row, each padded to `CODE_WIDTH`, sorted. Equal codes are in order of preference. */
  codes: string;
  /** The row index of each entry of `codes`. */
  codeRowIndexes: Uint16Array;
  /** One search line per row. */
  searchText: string;
  /** The offset of each line of `searchText`. */
  searchLineOffsets: Uint32Array;
}

export const CODE_WIDTH = 8;

const FIELD_SEPARATOR = '|';
const SIZES: readonly Airfield['size'][] = ['small', 'medium', 'large'];

export function encodeAirfieldRow(airfield: Airfield): string {
  const { id, ident, name, town, country, lat, lon, elevationFt, size, runway } = airfield;
  return [
    ident,
    id === ident ? '' : id,
    name,
    town,
    country,
    lat,
    lon,
    elevationFt,
    SIZES.indexOf(size),
    ...(runway ? [runway.designator, runway.lengthFt, runway.surface, ...runway.otherDesignators] : []),
  ]
    .map((field) => String(field ?? '').replaceAll(FIELD_SEPARATOR, '/'))
    .join(FIELD_SEPARATOR);
}

export function decodeAirfieldRow(row: string): Airfield {
  const [
    ident = '',
    id,
    name = '',
    town = '',
    country = '',
    lat,
    lon,
    elevationFt,
    sizeIndex,
    ...runwayFields
  ] = row.split(FIELD_SEPARATOR);
  const size = SIZES[Number(sizeIndex)];
  if (size === undefined) throw new RangeError(`row must have a size index, got "${row}"`);
  const [designator, lengthFt, surface, ...otherDesignators] = runwayFields;
  return {
    id: id || ident,
    ident,
    name,
    town,
    country,
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: elevationFt ? Number(elevationFt) : null,
    size,
    userAdded: false,
    runway:
      runwayFields.length > 0
        ? {
            designator: designator || null,
            lengthFt: Number(lengthFt) || null,
            surface: surface || null,
            otherDesignators,
          }
        : undefined,
  };
}
