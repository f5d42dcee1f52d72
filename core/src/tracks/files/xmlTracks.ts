import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { MPS_PER_KT } from '@chockmark/core/geo/units';
import type { ReportProgress } from '@chockmark/core/progress';
import { Parser } from 'htmlparser2';

import {
  appendFix,
  parseInstantMs,
  parseMeasurement,
  parsePosition,
  readTextChunks,
  type TrackFile,
} from './trackValues';

/** Real files nest about 10 deep. The parser's cost per element grows with the depth. */
const MAX_ELEMENT_DEPTH = 100;
const MAX_ATTRIBUTE_COUNT = 100;

/** Element names are in lower case and have no namespace prefix. */
interface XmlVisitor {
  openElement(name: string, attributes: Record<string, string>): void;
  /** `text` is the trimmed content of an element without children. */
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

/**
 * Streams the document through `visitor`. No entity is expanded and no DTD is read. A file that was cut
 * off ends without closing its open elements, so an incomplete value is never reported.
 */
function visitXml(bytes: Uint8Array, visitor: XmlVisitor, reportProgress?: ReportProgress): Promise<void> {
  const openNames: string[] = [];
  let text = '';
  let attributeCount = 0;
  const parser = new Parser(
    {
      onattribute() {
        if (++attributeCount > MAX_ATTRIBUTE_COUNT)
          throw new InputError(
            `This file is damaged: an element has more than ${MAX_ATTRIBUTE_COUNT} attributes.`,
          );
      },
      onopentag(qualifiedName, attributes) {
        attributeCount = 0;
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
        if (openNames.push(name) > MAX_ELEMENT_DEPTH)
          throw new InputError(
            `This file is damaged: its elements nest more than ${MAX_ELEMENT_DEPTH} deep.`,
          );
        text = '';
        visitor.openElement(name, attributes);
      },
      ontext(piece) {
        text += piece;
      },
      onclosetag() {
        visitor.closeElement(openNames.pop() ?? '', text.trim(), openNames.at(-1));
        text = '';
      },
    },
    { xmlMode: true, decodeEntities: false },
  );
  return readTextChunks(bytes, reportProgress, (chunk) => parser.write(chunk));
}

/** Reads the points of all tracks. Routes and waypoints are plans, even where they have times. */
export async function readGpx(bytes: Uint8Array, reportProgress?: ReportProgress): Promise<TrackFile> {
  const fixes: GpsFix[] = [];
  let fix: GpsFix | null = null;
  const visitor: XmlVisitor = {
    openElement(name, { lat, lon }) {
      if (name === 'trkpt') fix = parsePosition(lat, lon);
    },
    closeElement(name, text) {
      if (!fix) return;
      if (name === 'time') fix.timestamp = parseInstantMs(text);
      else if (name === 'ele') fix.altitudeM = parseMeasurement(text);
      else if (name === 'speed') fix.speedMps = parseMeasurement(text);
      else if (name === 'course') fix.courseDegTrue = parseMeasurement(text);
      else if (name === 'trkpt') {
        appendFix(fixes, fix);
        fix = null;
      }
    },
  };
  await visitXml(bytes, visitor, reportProgress);
  return { fixes, tailNumber: null };
}

/** The names of ForeFlight's `gx:SimpleArrayData`, each with its field and unit factor. */
const KML_ARRAYS = [
  ['speed_kts', 'speedMps', MPS_PER_KT],
  ['course', 'courseDegTrue', 1],
  ['acc_horiz', 'hAccM', 1],
  ['acc_vert', 'vAccM', 1],
] as const;

/** Reads every `gx:Track` or, if there is none, the placemarks that have a point and a time stamp. */
export async function readKml(bytes: Uint8Array, reportProgress?: ReportProgress): Promise<TrackFile> {
  const trackFixes: GpsFix[] = [];
  const trackTimestamps: number[] = [];
  const placemarkFixes: GpsFix[] = [];
  let placemark = { fix: parsePosition(), timestamp: NaN };
  const valuesByName = new Map<string, string[]>();
  let values: string[] = [];

  const visitor: XmlVisitor = {
    openElement(name, { name: dataName = '' }) {
      if (name === 'placemark') placemark = { fix: parsePosition(), timestamp: NaN };
      else if (name === 'simplearraydata' || name === 'data') {
        values = valuesByName.get(dataName) ?? [];
        valuesByName.set(dataName, values);
      }
    },
    closeElement(name, text, parentName) {
      if (name === 'value') values.push(text);
      else if (name === 'when' && parentName === 'track') trackTimestamps.push(parseInstantMs(text));
      else if (name === 'when') placemark.timestamp = parseInstantMs(text);
      else if (name === 'coord') appendFix(trackFixes, parseKmlPosition(text));
      else if (name === 'coordinates' && parentName === 'point') placemark.fix = parseKmlPosition(text);
      else if (name === 'placemark')
        appendFix(placemarkFixes, { ...placemark.fix, timestamp: placemark.timestamp });
      // Unequal counts in one track must not shift the times of the next.
      else if (name === 'track') trackTimestamps.length = trackFixes.length;
    },
  };
  await visitXml(bytes, visitor, reportProgress);

  for (const [index, fix] of trackFixes.entries()) fix.timestamp = trackTimestamps[index] ?? NaN;
  for (const [arrayName, field, unitFactor] of KML_ARRAYS) {
    const texts = valuesByName.get(arrayName);
    if (texts?.length !== trackFixes.length) continue;
    for (const [index, fix] of trackFixes.entries()) fix[field] = parseMeasurement(texts[index], unitFactor);
  }
  return {
    fixes: trackFixes.length > 0 ? trackFixes : placemarkFixes,
    tailNumber: valuesByName.get('tailNumber')?.[0] || null,
  };
}

function parseKmlPosition(text: string): GpsFix {
  const [lonText, latText, altitudeText] = text.split(/[\s,]+/, 3);
  return parsePosition(latText, lonText, altitudeText);
}
