import type { StartingTotals } from '@chockmark/core/logbook/totals';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import { parseTotalDuration } from '@chockmark/core/time/parseDuration';
import { parseCount } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';
import { z } from 'zod';

export type StartingTotalsForm = Record<keyof StartingTotals, string>;

const MAX_HOURS = 99_999;
const MAX_LANDING_COUNT = 999_999;

/** An empty field means zero. */
function createTotalSchema(
  parseText: (text: string) => number | null,
  maxValue: number,
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseText(text)))
    .pipe(z.int(message).max(maxValue, 'That is more than a logbook can hold.'));
}

const durationSchema = createTotalSchema(
  parseTotalDuration,
  MAX_HOURS * MINUTES_PER_HOUR,
  'Enter hours and minutes like 1280:30, or decimal hours like 1280.5.',
);

export const startingTotalsFormSchema = z.object({
  baseFlightMinutes: durationSchema,
  baseBlockMinutes: durationSchema,
  baseLandingCount: createTotalSchema(parseCount, MAX_LANDING_COUNT, 'Enter a whole number like 1512.'),
});

export function createStartingTotalsForm(totals: StartingTotals, format: DurationFormat): StartingTotalsForm {
  return {
    baseFlightMinutes: formatDuration(totals.baseFlightMinutes, format),
    baseBlockMinutes: formatDuration(totals.baseBlockMinutes, format),
    baseLandingCount: String(totals.baseLandingCount),
  };
}
