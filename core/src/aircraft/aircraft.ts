import { z } from 'zod';

import { AIRSPEED_UNITS, SPEED_NAMES } from './speeds';

export const METER_KINDS = ['none', 'hobbs', 'tach'] as const;
export type MeterKind = (typeof METER_KINDS)[number];

export const METER_LABELS: Record<MeterKind, string> = { none: 'None', hobbs: 'Hobbs', tach: 'Tach' };

/** The values of a new aircraft, apart from its identity and category. */
export const AIRCRAFT_DEFAULTS = {
  photoPath: null,
  notes: '',
  walkaroundEnabled: true,
  lowWing: false,
  tailwheel: false,
  speeds: {},
  speedUnit: 'kt',
  glideRatio: null,
  voiceLanguage: 'en',
  meter: 'none',
  isMeterLoggedTotal: false,
  manualNoticeAcknowledged: false,
} as const;

export const aircraftSchema = z.object({
  id: z.string().min(1),
  tailNumber: z.string().min(1),
  type: z.string(),
  /** Id of a checklist template. It is a string, not an enum, so that a new template needs only data. */
  category: z.string().min(1),
  /** Path relative to the document directory, whose absolute path changes on iOS updates. */
  photoPath: z.string().nullable(),
  notes: z.string(),
  walkaroundEnabled: z.boolean(),
  lowWing: z.boolean(),
  tailwheel: z.boolean(),
  speeds: z.partialRecord(z.enum(SPEED_NAMES), z.number().positive()).default(AIRCRAFT_DEFAULTS.speeds),
  speedUnit: z.enum(AIRSPEED_UNITS).default(AIRCRAFT_DEFAULTS.speedUnit),
  /** Still-air distance per unit of height at the best-glide speed: 9 means 9:1. */
  glideRatio: z.number().positive().nullable().default(AIRCRAFT_DEFAULTS.glideRatio),
  /** ISO 639-1 code of the language in which the checklists are spoken. */
  voiceLanguage: z.string().min(1).default(AIRCRAFT_DEFAULTS.voiceLanguage),
  meter: z.enum(METER_KINDS).default(AIRCRAFT_DEFAULTS.meter),
  /** True if the difference of the meter readings is a flight's total time. False if `meter` is `none`. */
  isMeterLoggedTotal: z.boolean().default(AIRCRAFT_DEFAULTS.isMeterLoggedTotal),
  /** True once the pilot has acknowledged the notice to check the checklists against the flight manual. */
  manualNoticeAcknowledged: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;

/** Returns the comparison key of a registration: `d-abcd`, `D ABCD` and `DABCD` are equal. */
export function normalizeTailNumber(tailNumber: string): string {
  return tailNumber.toUpperCase().replace(/[\s-]/g, '');
}

/** Returns `D-ABCD · Piper PA-28`, or the tail number alone if the type is empty. */
export function getAircraftLabel({ tailNumber, type }: Pick<Aircraft, 'tailNumber' | 'type'>): string {
  return type ? `${tailNumber} · ${type}` : tailNumber;
}
