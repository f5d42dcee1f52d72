import { z } from 'zod';

import type { Flight } from './flight';
import { getBlockMinutes, getFlightMinutes } from './flightTimes';
import { getPilotLandingCount } from './logbookDetailsValues';

const totalsSchema = z.object({
  entryCount: z.int(),
  flightMinutes: z.int(),
  blockMinutes: z.int(),
  landingCount: z.int(),
  /** Number of entries that contribute nothing to `flightMinutes`. */
  missingFlightTimeCount: z.int(),
  missingBlockTimeCount: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

const EMPTY_TOTALS: Totals = {
  entryCount: 0,
  flightMinutes: 0,
  blockMinutes: 0,
  landingCount: 0,
  missingFlightTimeCount: 0,
  missingBlockTimeCount: 0,
};

const TOTALS_FIELDS = totalsSchema.keyof().options;

export function sumTotals(subtotals: Iterable<Totals>): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const subtotal of subtotals) {
    for (const field of TOTALS_FIELDS) sum[field] += subtotal[field];
  }
  return sum;
}

export function getFlightTotals(flight: Flight): Totals {
  const flightMinutes = getFlightMinutes(flight);
  const blockMinutes = getBlockMinutes(flight);
  return {
    entryCount: 1,
    flightMinutes: flightMinutes ?? 0,
    blockMinutes: blockMinutes ?? 0,
    landingCount: getPilotLandingCount(flight),
    missingFlightTimeCount: Number(flightMinutes === null),
    missingBlockTimeCount: Number(blockMinutes === null),
  };
}

/** The pilot's totals from before the first entry. */
export interface StartingTotals {
  baseFlightMinutes: number;
  baseBlockMinutes: number;
  baseLandingCount: number;
}

export function addStartingTotals(totals: Totals, starting: StartingTotals): Totals {
  return {
    ...totals,
    flightMinutes: totals.flightMinutes + starting.baseFlightMinutes,
    blockMinutes: totals.blockMinutes + starting.baseBlockMinutes,
    landingCount: totals.landingCount + starting.baseLandingCount,
  };
}
