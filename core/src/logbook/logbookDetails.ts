import { z } from 'zod';

export const PILOT_FUNCTIONS = ['pic', 'dual', 'instructor', 'co-pilot'] as const;
export type PilotFunction = (typeof PILOT_FUNCTIONS)[number];

/** The fields that an official logbook needs in addition to the recorded ones. Each has a default. */
export const logbookDetailsSchema = z.object({
  pilotFunction: z.enum(PILOT_FUNCTIONS).nullable().default(null),
  picName: z.string().default(''),
});
export type LogbookDetails = z.infer<typeof logbookDetailsSchema>;
