import { DEFAULT_TEMPLATE_ID } from '@chockmark/core/checklists/templates';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import {
  type Aircraft,
  AIRCRAFT_DEFAULTS,
  aircraftSchema,
  METER_KINDS,
  normalizeTailNumber,
} from './aircraft';
import { AIRSPEED_UNITS, SPEED_NAMES } from './speeds';

const MAX_TAIL_NUMBER_LENGTH = 20;
const MAX_TYPE_LENGTH = 80;
const MAX_NOTES_LENGTH = 4000;
/** Wide enough for every unit. */
const SPEED_RANGE = { min: 20, max: 500 };
const GLIDE_RATIO_RANGE = { min: 3, max: 70 };

/** By ISO 639-1 code. */
export const VOICE_LANGUAGE_LABELS: Record<string, string> = {
  en: 'English',
  cs: 'Czech',
  da: 'Danish',
  nl: 'Dutch',
  fi: 'Finnish',
  fr: 'French',
  de: 'German',
  hu: 'Hungarian',
  it: 'Italian',
  nb: 'Norwegian',
  pl: 'Polish',
  pt: 'Portuguese',
  es: 'Spanish',
  sv: 'Swedish',
};

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Parses a number with a decimal point or comma, after removing `ignoredPattern`. Empty text is null. */
function createNumberSchema(
  { min, max }: { min: number; max: number },
  ignoredPattern: RegExp | '' = '',
): z.ZodType<number | null, string> {
  const message = `Enter a number from ${min} to ${max}.`;
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text.replace(ignoredPattern, '').replace(',', '.'))))
    .pipe(z.number(message).min(min, message).max(max, message).nullable());
}

const aircraftFieldsSchema = aircraftSchema
  .pick({ category: true, walkaroundEnabled: true, lowWing: true, tailwheel: true })
  .extend({
    tailNumber: createTextSchema(MAX_TAIL_NUMBER_LENGTH)
      // A registration copied from a document often has a typographic dash.
      .transform((text) => text.toUpperCase().replace(/[\u2010-\u2015\u2212]/g, '-'))
      .refine((text) => normalizeTailNumber(text) !== '', 'Enter the tail number, such as D-ABCD or N123AB.'),
    type: createTextSchema(MAX_TYPE_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    speeds: z
      .record(z.enum(SPEED_NAMES), createNumberSchema(SPEED_RANGE))
      .transform((speeds): Aircraft['speeds'] =>
        Object.fromEntries(Object.entries(speeds).filter(([, speed]) => speed !== null)),
      ),
    speedUnit: z.enum(AIRSPEED_UNITS),
    // Manuals write a ratio as 9:1 or 1:9.
    glideRatio: createNumberSchema(GLIDE_RATIO_RANGE, /^1\s*:|:\s*1$/),
    voiceLanguage: z.string(),
    meter: z.enum(METER_KINDS),
    isMeterLoggedTotal: z.boolean(),
  });

/** The fields of an aircraft that the pilot types or selects. */
export type AircraftFields = z.infer<typeof aircraftFieldsSchema>;
/** `AircraftFields` with numbers as text. */
export type AircraftFormValues = z.input<typeof aircraftFieldsSchema>;

const DEFAULT_FIELDS: AircraftFields = {
  ...AIRCRAFT_DEFAULTS,
  tailNumber: '',
  type: '',
  category: DEFAULT_TEMPLATE_ID,
};
const FIELD_NAMES = aircraftFieldsSchema.keyof().options;
/** They describe one airframe, so a copy does not take them. */
const INDIVIDUAL_FIELD_NAMES: readonly string[] = ['tailNumber', 'notes'];

export function getAircraftFields(aircraft: AircraftFields = DEFAULT_FIELDS): AircraftFields {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, aircraft[name]])) as AircraftFields;
}

export function createAircraftFormValues(fields: Partial<AircraftFields> = {}): AircraftFormValues {
  const { speeds, glideRatio, ...otherFields } = getAircraftFields({ ...DEFAULT_FIELDS, ...fields });
  const speedTexts = Object.fromEntries(SPEED_NAMES.map((name) => [name, String(speeds[name] ?? '')]));
  return {
    ...otherFields,
    speeds: speedTexts as AircraftFormValues['speeds'],
    glideRatio: String(glideRatio ?? ''),
  };
}

/** Takes the category from `defaults`, and each other field that still has its value from `previousDefaults`. */
export function applyFormDefaults(
  values: AircraftFormValues,
  previousDefaults: AircraftFormValues,
  defaults: AircraftFormValues,
): AircraftFormValues {
  const isUnchanged = (name: keyof AircraftFields): boolean => isEqual(values[name], previousDefaults[name]);
  const appliedNames = FIELD_NAMES.filter((name) =>
    // Speeds are wrong in any unit but their own.
    name === 'speeds' || name === 'speedUnit'
      ? isUnchanged('speeds') && isUnchanged('speedUnit')
      : isUnchanged(name) && !INDIVIDUAL_FIELD_NAMES.includes(name),
  );
  return {
    ...values,
    ...Object.fromEntries(appliedNames.map((name) => [name, defaults[name]])),
    category: defaults.category,
  };
}

/** Rejects a tail number that an aircraft in `aircraftList` other than `editedAircraftId` has. */
export function createAircraftFormSchema(
  aircraftList: readonly Aircraft[],
  editedAircraftId: string | null,
): z.ZodType<AircraftFields, AircraftFormValues> {
  return aircraftFieldsSchema
    .superRefine(({ tailNumber }, context) => {
      const key = normalizeTailNumber(tailNumber);
      const duplicate = aircraftList.find(
        (aircraft) => aircraft.id !== editedAircraftId && normalizeTailNumber(aircraft.tailNumber) === key,
      );
      if (!duplicate) return;
      const message = `${duplicate.tailNumber} is already one of your aircraft.`;
      context.addIssue({ code: 'custom', path: ['tailNumber'], message });
    })
    .transform((fields) => ({
      ...fields,
      isMeterLoggedTotal: fields.isMeterLoggedTotal && fields.meter !== 'none',
    }));
}
