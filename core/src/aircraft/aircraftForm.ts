import { DEFAULT_TEMPLATE_ID } from '@chockmark/core/checklists/templates';
import { z } from 'zod';

import { type Aircraft, aircraftSchema, normalizeTailNumber } from './aircraft';

const MAX_TAIL_NUMBER_LENGTH = 20;
const MAX_TYPE_LENGTH = 80;
const MAX_NOTES_LENGTH = 4000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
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
  });

/** The fields of an aircraft that the pilot types or selects. */
export type AircraftFields = z.infer<typeof aircraftFieldsSchema>;

const DEFAULT_FIELDS: AircraftFields = {
  tailNumber: '',
  type: '',
  category: DEFAULT_TEMPLATE_ID,
  notes: '',
  walkaroundEnabled: true,
  lowWing: false,
  tailwheel: false,
};

export function getAircraftFields(aircraft: AircraftFields = DEFAULT_FIELDS): AircraftFields {
  const { tailNumber, type, category, notes, walkaroundEnabled, lowWing, tailwheel } = aircraft;
  return { tailNumber, type, category, notes, walkaroundEnabled, lowWing, tailwheel };
}

/** Rejects a tail number that an aircraft in `aircraftList` other than `editedAircraftId` has. */
export function createAircraftFormSchema(
  aircraftList: readonly Aircraft[],
  editedAircraftId: string | null,
): z.ZodType<AircraftFields, AircraftFields> {
  return aircraftFieldsSchema.superRefine(({ tailNumber }, context) => {
    const key = normalizeTailNumber(tailNumber);
    const duplicate = aircraftList.find(
      (aircraft) => aircraft.id !== editedAircraftId && normalizeTailNumber(aircraft.tailNumber) === key,
    );
    if (!duplicate) return;
    const message = `${duplicate.tailNumber} is already one of your aircraft.`;
    context.addIssue({ code: 'custom', path: ['tailNumber'], message });
  });
}
