import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { convertEllipsoidalToMsl } from '@chockmark/core/geo/geoid';
import { getDistanceNm } from '@chockmark/core/geo/position';
import { METERS_PER_NM } from '@chockmark/core/geo/units';
import type { ReportProgress } from '@chockmark/core/progress';
import { decodeText } from '@chockmark/core/text/decodeText';
import { assertFileSize, BYTES_PER_MEGABYTE } from '@chockmark/core/text/fileSize';
import { describeBinaryFile } from '@chockmark/core/text/fileType';
import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { unzipSync } from 'fflate';

import { findCsvTrackHeader, FIX_LAYOUT, readCsvTrack } from './csvTracks';
import type { TrackFile } from './trackValues';
import { readGpx, readKml } from './xmlTracks';

export const ALTITUDE_DATUMS = ['msl', 'ellipsoidal'] as const;
export type AltitudeDatum = (typeof ALTITUDE_DATUMS)[number];

/** About 16 hours of a G3X log, the densest format. */
export const MAX_TRACK_BYTE_COUNT = 40 * BYTES_PER_MEGABYTE;

const LEADING_BYTE_COUNT = 16_384;
const XML_ROOT_PATTERN = /<(?:\w+:)?(gpx|kml)[\s>]/i;
const KMZ_PATTERN = /^PK.{10,250}\.kml/is;
const FORMATS_TEXT = 'Choose a GPX or KML file, or a CSV track log from ForeFlight or a Garmin G1000 or G3X.';

/** A clock that was never set gives a time outside these years. */
const MIN_TIMESTAMP = Date.UTC(1990, 0);
const MAX_TIMESTAMP = Date.UTC(2200, 0);
/** A faster logger than this would write fractions of a second. */
const MAX_FIXES_PER_TIMESTAMP = 30;
/** ForeFlight writes a missing altitude as -100000. */
const MIN_ALTITUDE_M = -1000;
/** Over this many fixes and above this speed, the jitter of times and positions is small against the distance. */
const SPEED_CHECK = { fixCount: 10, minSpeedMps: 15, maxRelativeError: 0.35 };

interface TrackFormat {
  readTrack(bytes: Uint8Array, reportProgress?: ReportProgress): Promise<TrackFile>;
  /** The fixes are a receiver's output, whose order and faults a replay must reproduce. */
  isVerbatim?: boolean;
}

function extractKml(archiveBytes: Uint8Array): Uint8Array {
  let entryCount = 0;
  try {
    const entries = unzipSync(archiveBytes, {
      filter({ name, originalSize }) {
        if (!/\.kml$/i.test(name) || entryCount++ > 0) return false;
        assertFileSize(originalSize, MAX_TRACK_BYTE_COUNT);
        return true;
      },
    });
    return Object.values(entries)[0] ?? new Uint8Array();
  } catch (cause) {
    throw cause instanceof InputError ? cause : new InputError('This KMZ file is damaged.', { cause });
  }
}

function findTrackFormat(bytes: Uint8Array): TrackFormat | null {
  const leadingText = new TextDecoder().decode(bytes.subarray(0, LEADING_BYTE_COUNT));
  if (KMZ_PATTERN.test(leadingText))
    return { readTrack: (archiveBytes, reportProgress) => readKml(extractKml(archiveBytes), reportProgress) };
  const rootName = XML_ROOT_PATTERN.exec(leadingText)?.[1]?.toLowerCase();
  if (rootName) return { readTrack: rootName === 'gpx' ? readGpx : readKml };
  const header = findCsvTrackHeader(leadingText);
  return (
    header && {
      readTrack: (csvBytes, reportProgress) => readCsvTrack(csvBytes, header, reportProgress),
      isVerbatim: header.layout === FIX_LAYOUT,
    }
  );
}

/** Tests the content, of which the first 16 kB suffice. */
export function isTrackFile(leadingBytes: Uint8Array): boolean {
  return findTrackFormat(leadingBytes) !== null;
}

function createUnknownFormatError(bytes: Uint8Array): InputError {
  if (bytes.length === 0) return new InputError('This file is empty.');
  const description = describeBinaryFile(bytes);
  // Throws for another encoding, in which no format can be recognised.
  if (!description) decodeText(bytes);
  return new InputError(`This file is ${description ? `${description}, ` : ''}not a track. ${FORMATS_TEXT}`);
}

/** False if the speeds contradict the positions, as they do when they are always 0 or in another unit. */
function hasCredibleSpeeds(fixes: readonly GpsFix[]): boolean {
  let agreementBalance = 0;
  for (let index = 0; ; index += SPEED_CHECK.fixCount) {
    const [start, middle, end] = [0, 0.5, 1].map((part) => fixes[index + part * SPEED_CHECK.fixCount]);
    if (!start || !middle || !end) return agreementBalance >= 0;
    const speedMps =
      (getDistanceNm(start, end) * METERS_PER_NM * MS_PER_SECOND) / (end.timestamp - start.timestamp);
    if (middle.speedMps !== null && speedMps > SPEED_CHECK.minSpeedMps)
      agreementBalance += Math.abs(middle.speedMps / speedMps - 1) < SPEED_CHECK.maxRelativeError ? 1 : -1;
  }
}

/** Orders `fixes` by time, and replaces each format's placeholders for a missing value by null. */
function normalizeFixes(fixes: GpsFix[]): GpsFix[] {
  fixes.sort((first, second) => first.timestamp - second.timestamp);
  const hasAltitudes = fixes.some(({ altitudeM }) => altitudeM);
  for (const fix of fixes) {
    if (!hasAltitudes || (fix.altitudeM ?? 0) < MIN_ALTITUDE_M) fix.altitudeM = null;
    for (const field of ['speedMps', 'courseDegTrue', 'hAccM', 'vAccM'] as const) {
      if ((fix[field] ?? 0) < 0) fix[field] = null;
    }
  }
  return hasCredibleSpeeds(fixes) ? fixes : fixes.map((fix) => ({ ...fix, speedMps: null }));
}

function selectTimedFixes(fixes: readonly GpsFix[]): GpsFix[] {
  const timedFixes = fixes.filter(
    ({ timestamp, lat, lon }) =>
      timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP && Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
  );
  if (timedFixes.length === 0 && fixes.some(({ timestamp, lat }) => Number.isFinite(timestamp + lat)))
    throw new InputError('The times in this file are not real dates, so it cannot give an entry.');
  if (timedFixes.length < 2) {
    throw new InputError(
      'This file has no positions with times. A planned route or a drawn line cannot give an entry: export the recorded track log instead.',
    );
  }
  const timestampCount = new Set(timedFixes.map(({ timestamp }) => timestamp)).size;
  if (timestampCount <= Math.max(1, timedFixes.length / MAX_FIXES_PER_TIMESTAMP)) {
    throw new InputError(
      'The times in this file were rounded away, as happens when a spreadsheet saves it. Use the original file.',
    );
  }
  return timedFixes;
}

interface ReadTrackOptions {
  /** No format states its datum. Defaults to mean sea level. */
  altitudeDatum?: AltitudeDatum;
  reportProgress?: ReportProgress;
}

/** Reads a track in any supported format. Throws an InputError that names why a file cannot be used. */
export async function readTrackFile(
  bytes: Uint8Array,
  { altitudeDatum = 'msl', reportProgress }: ReadTrackOptions = {},
): Promise<TrackFile> {
  assertFileSize(bytes.length, MAX_TRACK_BYTE_COUNT);
  const format = findTrackFormat(bytes);
  if (!format) throw createUnknownFormatError(bytes);
  const track = await format.readTrack(bytes, reportProgress);
  const fixes = format.isVerbatim
    ? track.fixes.filter(({ timestamp }) => !Number.isNaN(timestamp))
    : normalizeFixes(selectTimedFixes(track.fixes));
  if (altitudeDatum === 'ellipsoidal') {
    for (const fix of fixes) {
      // Android reports a missing altitude as 0, which detection must still recognise.
      if (fix.altitudeM) fix.altitudeM = convertEllipsoidalToMsl(fix, fix.altitudeM);
    }
  }
  return { ...track, fixes };
}
