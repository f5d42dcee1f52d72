import geoidGrid from '@chockmark/core/assets/generated/geoid.json';
import { toByteArray } from 'base64-js';

import { normalizeDegrees, type Position } from './position';

const decodedRows: (Int16Array | undefined)[] = [];

/** Decodes one parallel of the grid on first use; a flight touches only a few. */
function getGridRow(rowIndex: number): Int16Array {
  return (decodedRows[rowIndex] ??= new Int16Array(toByteArray(geoidGrid.rows[rowIndex] ?? '').buffer));
}

function interpolateSamples(index: number, getSample: (index: number) => number): number {
  const lowerIndex = Math.floor(index);
  const lowerSample = getSample(lowerIndex);
  return lowerSample + (getSample(Math.ceil(index)) - lowerSample) * (index - lowerIndex);
}

/** Returns the height of mean sea level (EGM96) above the WGS 84 ellipsoid. */
export function getGeoidHeightM({ lat, lon }: Position): number {
  const { spacingDeg, unitsPerMeter } = geoidGrid;
  const height = interpolateSamples((lat + 90) / spacingDeg, (rowIndex) => {
    const row = getGridRow(rowIndex);
    return interpolateSamples(normalizeDegrees(lon) / spacingDeg, (columnIndex) => row[columnIndex] ?? NaN);
  });
  return height / unitsPerMeter;
}

/** Converts a height above the WGS 84 ellipsoid to an altitude above mean sea level, both in metres. */
export function convertEllipsoidalToMsl(position: Position, ellipsoidalHeightM: number): number {
  return ellipsoidalHeightM - getGeoidHeightM(position);
}
