import { mapFields } from '@chockmark/core/logbook/fields/fieldValues';
import { STARTING_TOTAL_NAMES, type StartingTotals } from '@chockmark/core/logbook/totals';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';
import { parseTotalDuration } from '@chockmark/core/time/parseDuration';
import { parseCount } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_HOUR } from '@chockmark/core/time/units';
import { z } from 'zod';

export type StartingTotalsForm = Record<keyof StartingTotals, string>;

/** The starting totals that are a part of the total time. */
export const PARTIAL_STARTING_TOTALS = [
  { name: 'basePicMinutes', label: 'PIC time' },
  { name: 'baseDualMinutes', label: 'Dual time' },
  { name: 'baseNightMinutes', label: 'Night time' },
  { name: 'baseIfrMinutes', label: 'IFR time' },
] as const;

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

export const startingTotalsFormSchema = z
  .object({
    ...mapFields(STARTING_TOTAL_NAMES, () => durationSchema),
    baseLandingCount: createTotalSchema(parseCount, MAX_LANDING_COUNT, 'Enter a whole number like 1512.'),
  })
  .superRefine((totals, context) => {
    const totalMinutes = Math.max(totals.baseBlockMinutes, totals.baseFlightMinutes);
    for (const { name } of PARTIAL_STARTING_TOTALS) {
      if (totals[name] > totalMinutes)
        context.addIssue({ code: 'custom', path: [name], message: 'That is more than your total time.' });
    }
  });

export function createStartingTotalsForm(totals: StartingTotals, format: DurationFormat): StartingTotalsForm {
  return {
    ...mapFields(STARTING_TOTAL_NAMES, (name) => formatDuration(totals[name], format)),
    baseLandingCount: String(totals.baseLandingCount),
  };
}
