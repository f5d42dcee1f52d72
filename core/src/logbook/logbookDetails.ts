import { z } from 'zod';

export const PILOT_FUNCTIONS = ['pic', 'dual', 'instructor', 'co-pilot'] as const;
export type PilotFunction = (typeof PILOT_FUNCTIONS)[number];

export const PILOT_FUNCTION_LABELS: Record<PilotFunction, string> = {
  pic: 'PIC',
  dual: 'Dual',
  instructor: 'Instructor',
  'co-pilot': 'Co-pilot',
};

const optionalInteger = z.int().nonnegative().nullable().default(null);
const optionalMeterReading = z.number().nonnegative().nullable().default(null);
const count = z.int().nonnegative().default(0);

/**
 * The result of `applyNightCalculation`. The counts are the aircraft's, and include only what the times prove.
 * The `faa` counts cover the period from one hour after sunset to one hour before sunrise.
 */
const computedNightSchema = z.object({
  /** Null if a time or a position is missing. The counts are then unknown too. */
  minutes: optionalInteger,
  takeOffCount: count,
  landingCount: count,
  fullStopCount: count,
  faaTakeOffCount: count,
  faaFullStopCount: count,
});
export type ComputedNight = z.infer<typeof computedNightSchema>;

export const DEFAULT_COMPUTED_NIGHT: ComputedNight = computedNightSchema.parse({});

/** Values that the pilot typed or an imported file stated. The counts are the pilot's own. */
const manualNightSchema = z.object({
  minutes: optionalInteger,
  takeOffCount: optionalInteger,
  landingCount: optionalInteger,
  fullStopCount: optionalInteger,
  faaTakeOffCount: optionalInteger,
  faaFullStopCount: optionalInteger,
});
export type NightValues = z.infer<typeof manualNightSchema>;

export const NO_MANUAL_NIGHT: NightValues = manualNightSchema.parse({});

/**
 * The fields that an official logbook needs in addition to the recorded ones. Each has a default.
 * A non-null `manual` field overrides a derived value; logbookDetailsValues.ts returns the effective ones.
 */
export const logbookDetailsSchema = z.object({
  pilotFunction: z.enum(PILOT_FUNCTIONS).nullable().default(null),
  picName: z.string().default(''),
  /** Imported function times that do not follow from `pilotFunction` and the block time. */
  manualFunctionMinutes: z
    .partialRecord(z.enum(PILOT_FUNCTIONS), z.int().nonnegative())
    .nullable()
    .default(null),
  ifrMinutes: optionalInteger,
  hobbsStart: optionalMeterReading,
  hobbsEnd: optionalMeterReading,
  tachStart: optionalMeterReading,
  tachEnd: optionalMeterReading,
  /** The part of the entry's `landingCount` that another pilot flew. */
  otherPilotLandingCount: count,
  manualTakeOffCount: optionalInteger,
  manualFullStopCount: optionalInteger,
  computedNight: computedNightSchema.prefault({}),
  manualNight: manualNightSchema.prefault({}),
});
export type LogbookDetails = z.infer<typeof logbookDetailsSchema>;

/** Returns the details of a new entry: the function and PIC name of the aircraft's last flight, and defaults. */
export function carryOverDetails(lastFlightDetails: LogbookDetails | undefined): LogbookDetails {
  return logbookDetailsSchema.parse({
    pilotFunction: lastFlightDetails?.pilotFunction,
    picName: lastFlightDetails?.picName,
  });
}

/** A changed function applies to the whole block time, so it discards imported function times. */
export function setPilotFunction(
  details: LogbookDetails,
  pilotFunction: PilotFunction | null,
): LogbookDetails {
  return pilotFunction === details.pilotFunction
    ? details
    : { ...details, pilotFunction, manualFunctionMinutes: null };
}
