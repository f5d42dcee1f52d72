import { InputError } from '@chockmark/core/errors';

const AXES = {
  latitude: {
    maxDeg: 90,
    positive: 'N',
    negative: 'S',
    degreeDigitCount: 2,
    example: '48.354 or 48 21 14 N',
  },
  longitude: {
    maxDeg: 180,
    positive: 'E',
    negative: 'W',
    degreeDigitCount: 3,
    example: '11.786 or 11 47 10 E',
  },
} as const;
export type CoordinateAxis = keyof typeof AXES;

const SUBDIVISION_COUNT = 60;
const UNIT_SYMBOLS = /[°º˚'′’‘´`"″”“:]/g;
const MINUS_SIGNS = /[−–]/g;
/** An optional sign, then degrees, minutes and seconds, of which only the last may have decimals. */
const SIGNED_NUMBERS = /^([+-]?) ?((?:\d+[ -]){0,2}\d+(?:\.\d*)?)$/;

/** Replaces the first letter and all unit symbols with single spaces. */
function extractNumericText(text: string): string {
  return text
    .replace(/[a-z]/i, ' ')
    .replace(UNIT_SYMBOLS, ' ')
    .replace(MINUS_SIGNS, '-')
    .replace(',', '.')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Separates the compact notation of AIPs and flight plans: `482114` gives `48 21 14`. */
function expandCompactNotation(numbers: string, degreeDigitCount: number): string {
  const match = new RegExp(`^(\\d{${degreeDigitCount}})(\\d\\d)?(\\d\\d(?:\\.\\d*)?)$`).exec(numbers);
  return match ? match.slice(1).filter(Boolean).join(' ') : numbers;
}

/**
 * Parses decimal degrees, degrees and minutes, or degrees, minutes and seconds, with a sign or a
 * hemisphere letter and a decimal point or comma. Throws an InputError for any other `text`.
 */
export function parseCoordinate(text: string, axis: CoordinateAxis): number {
  const { maxDeg, positive, negative, degreeDigitCount, example } = AXES[axis];
  const [hemisphere] = text.toUpperCase().match(/[A-Z]/) ?? [];
  const [, sign, numbers] = SIGNED_NUMBERS.exec(extractNumericText(text)) ?? [];
  if (numbers === undefined) throw new InputError(`Enter the ${axis}, like ${example}.`);
  if (hemisphere !== undefined && hemisphere !== positive && hemisphere !== negative) {
    throw new InputError(`Use ${positive} or ${negative} for the ${axis}.`);
  }
  if ((sign === '-' && hemisphere === positive) || (sign === '+' && hemisphere === negative)) {
    throw new InputError(`The sign and the letter ${hemisphere} disagree. Use only one of them.`);
  }

  // Without a hemisphere letter, 4821 is more likely a decimal number that lacks its point.
  const parts = (hemisphere ? expandCompactNotation(numbers, degreeDigitCount) : numbers).split(/[ -]/);
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (Math.max(minutes, seconds) >= SUBDIVISION_COUNT) {
    throw new InputError(`Minutes and seconds must be below ${SUBDIVISION_COUNT}.`);
  }
  const magnitudeDeg = degrees + (minutes + seconds / SUBDIVISION_COUNT) / SUBDIVISION_COUNT;
  if (magnitudeDeg > maxDeg) {
    throw new InputError(`The ${axis} must be between ${maxDeg}° ${negative} and ${maxDeg}° ${positive}.`);
  }
  // Subtraction avoids -0, which JSON does not preserve.
  return sign === '-' || hemisphere === negative ? 0 - magnitudeDeg : magnitudeDeg;
}

/** Rounds to five decimal places, which resolve about one metre. */
export function roundCoordinate(coordinateDeg: number): number {
  return Number(coordinateDeg.toFixed(5));
}
