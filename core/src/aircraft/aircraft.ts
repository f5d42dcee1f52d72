import { z } from 'zod';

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
