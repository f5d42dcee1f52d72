import type { Airfield } from './airfield';

/**
 * The packed airfield table. Every index is prebuilt, so loading it neither sorts nor parses a row.
 * Binary columns are little-endian, like every platform that the app runs on.
 */
export interface AirfieldData {
  /** One encoded airfield per row, in descending order of importance. */
  rows: string[];
  /** Base64 of a flatbush buffer whose item ids are row indexes. */
  spatialIndex: string;
  /** Every code of every row, each padded to `CODE_WIDTH`, sorted. Equal codes are in order of preference. */
  codes: string;
  /** Base64 of a Uint16Array: the row index of each entry of `codes`. */
  codeRowIndexes: string;
  /** One search line per row. */
  searchText: string;
  /** Base64 of a Uint32Array: the offset of each line of `searchText`. */
  searchLineOffsets: string;
}

export const CODE_WIDTH = 8;

const FIELD_SEPARATOR = '|';
const SIZES: readonly Airfield['size'][] = ['small', 'medium', 'large'];

export function encodeAirfieldRow(airfield: Airfield): string {
  const { id, ident, name, town, country, lat, lon, elevationFt, size } = airfield;
  return [
    ident,
    id === ident ? '' : id,
    name,
    town,
    country,
    lat,
    lon,
    elevationFt ?? '',
    SIZES.indexOf(size),
  ]
    .map((field) => String(field).replaceAll(FIELD_SEPARATOR, '/'))
    .join(FIELD_SEPARATOR);
}

export function decodeAirfieldRow(row: string): Airfield {
  const [ident = '', id, name = '', town = '', country = '', lat, lon, elevationFt, sizeIndex] =
    row.split(FIELD_SEPARATOR);
  const size = SIZES[Number(sizeIndex)];
  if (size === undefined) throw new RangeError(`row must end with a size index, got "${row}"`);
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
  };
}
