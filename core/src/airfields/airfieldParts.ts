import { fromByteArray } from 'base64-js';

import type { AirfieldData } from './airfieldData';

/**
 * One slice of every column of `AirfieldData`. The table is bundled as several parts, because a module
 * is evaluated in one task. Binary columns are little-endian, like every platform that the app runs on.
 */
interface AirfieldPart<Bytes> extends Pick<AirfieldData, 'rows' | 'codes' | 'searchText'> {
  spatialIndex: Bytes;
  codeRowIndexes: Bytes;
  searchLineOffsets: Bytes;
}

/** A part as it is bundled, with its binary columns in Base64. */
export type EncodedAirfieldPart = AirfieldPart<string>;
export type DecodedAirfieldPart = AirfieldPart<Uint8Array>;

export function splitAirfieldData(data: AirfieldData, partCount: number): EncodedAirfieldPart[] {
  return Array.from({ length: partCount }, (_, partIndex) => {
    const getRange = (length: number): [start: number, end: number] => [
      Math.floor((length * partIndex) / partCount),
      Math.floor((length * (partIndex + 1)) / partCount),
    ];
    const encodeSlice = (buffer: ArrayBufferLike): string =>
      fromByteArray(new Uint8Array(buffer).subarray(...getRange(buffer.byteLength)));
    return {
      rows: data.rows.slice(...getRange(data.rows.length)),
      codes: data.codes.slice(...getRange(data.codes.length)),
      searchText: data.searchText.slice(...getRange(data.searchText.length)),
      spatialIndex: encodeSlice(data.spatialIndex),
      codeRowIndexes: encodeSlice(data.codeRowIndexes.buffer),
      searchLineOffsets: encodeSlice(data.searchLineOffsets.buffer),
    };
  });
}

/** Without a JIT, the native `atob` and a copy take half the time of base64-js. */
function decodeBytes(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < binaryText.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

export function decodeAirfieldPart(part: EncodedAirfieldPart): DecodedAirfieldPart {
  return {
    ...part,
    spatialIndex: decodeBytes(part.spatialIndex),
    codeRowIndexes: decodeBytes(part.codeRowIndexes),
    searchLineOffsets: decodeBytes(part.searchLineOffsets),
  };
}

function joinBytes(slices: readonly Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(slices.reduce((length, slice) => length + slice.length, 0));
  let offset = 0;
  for (const slice of slices) {
    bytes.set(slice, offset);
    offset += slice.length;
  }
  return bytes.buffer;
}

export function joinAirfieldParts(parts: readonly DecodedAirfieldPart[]): AirfieldData {
  return {
    rows: ([] as string[]).concat(...parts.map(({ rows }) => rows)),
    codes: parts.map(({ codes }) => codes).join(''),
    searchText: parts.map(({ searchText }) => searchText).join(''),
    spatialIndex: joinBytes(parts.map(({ spatialIndex }) => spatialIndex)),
    codeRowIndexes: new Uint16Array(joinBytes(parts.map(({ codeRowIndexes }) => codeRowIndexes))),
    searchLineOffsets: new Uint32Array(joinBytes(parts.map(({ searchLineOffsets }) => searchLineOffsets))),
  };
}
