import { getAngleDifferenceDeg } from '@chockmark/core/geo/position';
import escapeHtml from 'escape-html';

import { splitTrackSegments, type TrackPoint } from './trackPoints';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** XML 1.0 cannot represent control characters or lone surrogates, even escaped. */
const NON_XML_CHARACTERS = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function writeTrackPoint({ timestamp, lat, lon, altitudeM, speedMps }: TrackPoint): string {
  // The GPX schema excludes a longitude of +180.
  const position = `lat="${lat.toFixed(5)}" lon="${getAngleDifferenceDeg(0, lon).toFixed(5)}"`;
  const elevation = altitudeM === null ? '' : `<ele>${Number(altitudeM.toFixed(1))}</ele>`;
  // GPX 1.1 has no speed element of its own.
  const extensions =
    typeof speedMps === 'number'
      ? `<extensions><tpx:TrackPointExtension><tpx:speed>${speedMps.toFixed(1)}</tpx:speed></tpx:TrackPointExtension></extensions>`
      : '';
  return `      <trkpt ${position}>${elevation}<time>${new Date(timestamp).toISOString()}</time>${extensions}</trkpt>`;
}

/** Returns a GPX 1.1 document with one track. Elevations are metres above mean sea level. */
export function writeGpx(trackName: string, points: readonly TrackPoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Chockmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">',
    '  <trk>',
    `    <name>${escapeHtml(trackName.replace(NON_XML_CHARACTERS, ' '))}</name>`,
    ...splitTrackSegments(points).flatMap((segment) => [
      '    <trkseg>',
      ...segment.map(writeTrackPoint),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
