import { getFieldValue, mapFields } from './fields/fieldValues';
import { TOTAL_FIELD_NAMES, type TotalFieldName } from './fields/logbookFields';
import type { Flight } from './flight';
import { getBlockMinutes, getFlightMinutes, isSimulatorSession } from './flightTimes';
import { getPilotLandingCount } from './logbookDetailsValues';

export type Totals = Record<TotalFieldName, number> & {
  entryCount: number;
  flightMinutes: number;
  blockMinutes: number;
  landingCount: number;
  /** Number of flights that contribute nothing to `flightMinutes`. */
  missingFlightTimeCount: number;
  missingBlockTimeCount: number;
};

const EMPTY_TOTALS: Totals = {
  entryCount: 0,
  flightMinutes: 0,
  blockMinutes: 0,
  landingCount: 0,
  missingFlightTimeCount: 0,
  missingBlockTimeCount: 0,
  ...mapFields(TOTAL_FIELD_NAMES, () => 0),
};

const TOTALS_FIELDS = Object.keys(EMPTY_TOTALS) as (keyof Totals)[];

export function sumTotals(subtotals: Iterable<Totals>): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const subtotal of subtotals) {
    for (const field of TOTALS_FIELDS) sum[field] += subtotal[field];
  }
  return sum;
}

export function getFlightTotals(flight: Flight): Totals {
  if (isSimulatorSession(flight)) {
    const { simulatorMinutes, approachCount } = flight.details;
    return {
      ...EMPTY_TOTALS,
      entryCount: 1,
      simulatorMinutes: simulatorMinutes ?? 0,
      approachCount: approachCount ?? 0,
    };
  }
  const flightMinutes = getFlightMinutes(flight);
  const blockMinutes = getBlockMinutes(flight);
  return {
    entryCount: 1,
    flightMinutes: flightMinutes ?? 0,
    blockMinutes: blockMinutes ?? 0,
    landingCount: getPilotLandingCount(flight),
    missingFlightTimeCount: Number(flightMinutes === null),
    missingBlockTimeCount: Number(blockMinutes === null),
    ...mapFields(TOTAL_FIELD_NAMES, (name) => getFieldValue(flight, name) ?? 0),
  };
}

/** The pilot's totals from before the first flight. */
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
