import { InputError } from '@chockmark/core/errors';
import type { GpsFix } from '@chockmark/core/geo/fix';
import type { ReportProgress } from '@chockmark/core/progress';
import { parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

export interface TrackFile {
  /** A format's reader sets an unreadable `timestamp`, `lat` or `lon` to NaN; `readTrackFile` removes those fixes. */
  fixes: GpsFix[];
  /** The registration that the file states. */
  tailNumber: string | null;
}

/** More than 13 hours at 10 fixes per second. */
export const MAX_TRACK_FIX_COUNT = 500_000;

const CHUNK_BYTE_COUNT = 65_536;
const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)([.,]\d+)?\s*(.*)$/;
const UTC_OFFSET_PATTERN = /^([+-]?)(\d\d?)(?::?(\d\d))?(?::00)?$/;

/**
 * Passes the text of `bytes` to `readChunk` in pieces. Only ASCII values are read from a track, so
 * invalid UTF-8, such as a Latin-1 name, is replaced instead of rejected.
 */
export async function readTextChunks(
  bytes: Uint8Array,
  reportProgress: ReportProgress | undefined,
  readChunk: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await reportProgress?.(offset / bytes.length);
    readChunk(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
}

/** Returns the number in `text`, which may have a decimal comma or grouped digits, times `unitFactor`; null if there is none. */
export function parseMeasurement(text: string | undefined, unitFactor = 1): number | null {
  if (!text?.trim()) return null;
  const plainValue = Number(text.replace(',', '.'));
  const value = Number.isFinite(plainValue) ? plainValue : parseDecimal(text);
  return value && value * unitFactor;
}

/** Parses `Z`, `+02:00` or `-0700`. Empty text is UTC, and any other text gives NaN. */
export function parseUtcOffsetMs(text: string): number {
  if (text === '' || text === 'Z' || text === 'UTC') return 0;
  const [, sign, hours, minutes = 0] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) * MS_PER_MINUTE;
}

/** Parses an ISO 8601 time, or returns NaN. Unlike `Date.parse`, it reads a time without an offset as UTC. */
export function parseInstantMs(text: string): number {
  const [, date, time, fraction, offset = ''] = INSTANT_PATTERN.exec(text) ?? [];
  const fractionMs = Math.round(parseMeasurement(fraction, MS_PER_SECOND) ?? 0);
  return Date.parse(`${date}T${time}Z`) + fractionMs - parseUtcOffsetMs(offset);
}

/** Returns a fix without a time, speed, course or accuracy. */
export function parsePosition(latText?: string, lonText?: string, altitudeText?: string): GpsFix {
  return {
    timestamp: NaN,
    lat: parseMeasurement(latText) ?? NaN,
    lon: parseMeasurement(lonText) ?? NaN,
    altitudeM: parseMeasurement(altitudeText),
    speedMps: null,
    courseDegTrue: null,
    hAccM: null,
    vAccM: null,
  };
}

export function appendFix(fixes: GpsFix[], fix: GpsFix): void {
  if (fixes.push(fix) > MAX_TRACK_FIX_COUNT)
    throw new InputError(`This track has too many positions. The limit is ${MAX_TRACK_FIX_COUNT}.`);
}
