import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Position } from '../geo/position';
import type { Airfield } from './airfield';
import { type AirfieldData, CODE_WIDTH, decodeAirfieldRow } from './airfieldData';
import { findMatchingLines } from './searchText';

/** Without a JIT, the native `atob` and a copy take half the time of base64-js. */
function decodeBuffer(base64: string): ArrayBuffer {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < binaryText.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes.buffer;
}

/** Binary search: returns the first index below `length` for which `isBefore` is false, else `length`. */
function findLowerBound(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Queries packed airfield data. A row is decoded when it is first returned, and keeps its identity. */
export class AirfieldTable {
  private readonly data: AirfieldData;
  private readonly spatialIndex: KDBush;
  private readonly codeRowIndexes: Uint16Array;
  private readonly searchLineOffsets: Uint32Array;
  private readonly airfieldsByRowIndex = new Map<number, Airfield>();

  constructor(data: AirfieldData) {
    this.data = data;
    this.spatialIndex = KDBush.from(decodeBuffer(data.spatialIndex));
    this.codeRowIndexes = new Uint16Array(decodeBuffer(data.codeRowIndexes));
    this.searchLineOffsets = new Uint32Array(decodeBuffer(data.searchLineOffsets));
  }

  findNearest({ lat, lon }: Position, maxCount: number): Airfield[] {
    return around(this.spatialIndex, lon, lat, maxCount).map((rowIndex) => this.getAirfield(rowIndex));
  }

  /** Returns the airfields that have `code` as their ident or as an alias, the most probable first. */
  findByCode(code: string): Airfield[] {
    const paddedCode = code.padEnd(CODE_WIDTH);
    const start = findLowerBound(this.codeRowIndexes.length, (index) => this.getCode(index) < paddedCode);
    let end = start;
    while (this.getCode(end) === paddedCode) end++;
    return Array.from(this.codeRowIndexes.subarray(start, end), (rowIndex) => this.getAirfield(rowIndex));
  }

  /** Returns the first `maxCount` airfields whose search line contains all `patterns`. */
  findByPatterns(patterns: readonly string[], maxCount: number): Airfield[] {
    const offsets = this.searchLineOffsets;
    return findMatchingLines(this.data.searchText, patterns, maxCount).map((lineOffset) =>
      this.getAirfield(findLowerBound(offsets.length, (index) => (offsets[index] ?? 0) < lineOffset)),
    );
  }

  private getCode(index: number): string {
    return this.data.codes.slice(index * CODE_WIDTH, (index + 1) * CODE_WIDTH);
  }

  private getAirfield(rowIndex: number): Airfield {
    let airfield = this.airfieldsByRowIndex.get(rowIndex);
    if (airfield === undefined) {
      airfield = decodeAirfieldRow(this.data.rows[rowIndex] ?? '');
      this.airfieldsByRowIndex.set(rowIndex, airfield);
    }
    return airfield;
  }
}
