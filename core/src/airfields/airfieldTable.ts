import { getDistanceNm, type Position } from '@chockmark/core/geo/position';
import Flatbush from 'flatbush';
import { around } from 'geoflatbush';

import type { Airfield } from './airfield';
import { type AirfieldData, CODE_WIDTH, decodeAirfieldRow } from './airfieldData';
import { findRankedLines } from './searchText';

/** The spatial index has single precision, so it may misorder airfields whose distances differ by less. */
const INDEX_TOLERANCE_NM = 0.002;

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

/** Queries packed airfield data. A row is decoded on first use, and keeps its identity. */
export class AirfieldTable {
  private spatialIndex?: Flatbush;
  private readonly airfieldsByRowIndex = new Map<number, Airfield>();

  constructor(private readonly data: AirfieldData) {}

  /** Returns a few airfields that include the `count` nearest ones. */
  findNearestCandidates(position: Position, count: number): Airfield[] {
    if (this.data.rows.length === 0 || count < 1) return [];
    this.spatialIndex ??= Flatbush.from(this.data.spatialIndex);
    for (let candidateCount = count + 1; ; candidateCount *= 2) {
      const rowIndexes = around(this.spatialIndex, position.lon, position.lat, candidateCount);
      const candidates = rowIndexes.map((rowIndex) => this.getAirfield(rowIndex));
      const lastRequired = candidates[count - 1];
      const lastCandidate = candidates[candidateCount - 1];
      if (!lastRequired || !lastCandidate) return candidates;
      const marginNm = getDistanceNm(position, lastCandidate) - getDistanceNm(position, lastRequired);
      if (marginNm > 2 * INDEX_TOLERANCE_NM) return candidates;
    }
  }

  /** Returns the airfields that have `code` as their ident or as an alias, the most probable first. */
  findByCode(code: string): Airfield[] {
    return Array.from(this.findRowIndexes(code), (rowIndex) => this.getAirfield(rowIndex));
  }

  /** Returns the packed search line of `airfield`, or null if it is not in the table. */
  findSearchLine({ id, ident }: Airfield): string | null {
    const { searchText, searchLineOffsets } = this.data;
    const rowIndex = this.findRowIndexes(ident).find((index) => this.getAirfield(index).id === id);
    return rowIndex === undefined
      ? null
      : searchText.slice(searchLineOffsets[rowIndex], searchLineOffsets[rowIndex + 1]);
  }

  /** Returns, per rank, the first `maxCount` airfields whose search line contains all patterns of that rank. */
  findByPatterns(rankedPatterns: readonly string[][], maxCount: number): Airfield[][] {
    const offsets = this.data.searchLineOffsets;
    const getAirfieldAt = (lineOffset: number): Airfield =>
      this.getAirfield(findLowerBound(offsets.length, (index) => (offsets[index] ?? 0) < lineOffset));
    return findRankedLines(this.data.searchText, rankedPatterns, maxCount).map((lineOffsets) =>
      lineOffsets.map(getAirfieldAt),
    );
  }

  private findRowIndexes(code: string): Uint16Array {
    const { codeRowIndexes } = this.data;
    const paddedCode = code.padEnd(CODE_WIDTH);
    const start = findLowerBound(codeRowIndexes.length, (index) => this.getCode(index) < paddedCode);
    let end = start;
    while (this.getCode(end) === paddedCode) end++;
    return codeRowIndexes.subarray(start, end);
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
